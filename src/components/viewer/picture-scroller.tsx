import { type ReactNode, useMemo, useRef } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { centringGap } from '@/domain/picture-layout';
import { usePicturePan } from './use-picture-pan';
import type { Viewport } from './use-viewport';

interface PictureScrollerProps extends ScrollViewProps {
  viewport: Viewport;
  /** Recognized on the frame, which neither scrolls nor zooms. */
  gesture?: ComposedGesture;
  children: ReactNode;
}

/**
 * The system's scroll view around a picture. A zoom scales that view, which is only as large as the
 * frame however tall the picture is. A picture shorter than the frame is centred.
 */
export function PictureScroller({ viewport, gesture, ...props }: PictureScrollerProps) {
  const { layout, scrollView, startOffset, left, zoom } = viewport;
  const pan = usePicturePan(viewport);
  const gestures = useMemo(
    () => (gesture ? Gesture.Simultaneous(gesture, pan) : pan),
    [gesture, pan],
  );

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: -left.get() * zoom.get() },
      { translateY: centringGap(layout, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  const hasStarted = useRef(startOffset === 0);
  function goToStart() {
    if (!hasStarted.current) scrollView.current?.scrollTo({ y: startOffset, animated: false });
    hasStarted.current = true;
  }

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1, transformOrigin: 'left top' }, placement]}>
          <Animated.ScrollView
            ref={scrollView}
            alwaysBounceVertical={false}
            onContentSizeChange={goToStart}
            {...props}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
