import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const AT_REST = { scale: 1, x: 0, y: 0 };

/** Zooms a picture inside its frame, about the fingers. Once it is zoomed, a drag moves it. */
export function usePinchZoom() {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue(AT_REST);

  const gesture = useMemo(() => {
    const show = (scale: number, x: number, y: number) => {
      'worklet';
      const slackX = (frame.get().width * (scale - 1)) / 2;
      const slackY = (frame.get().height * (scale - 1)) / 2;
      view.set({ scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
    };
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (numberOfPointers < 2) return;
        const { scale, x, y } = view.get();
        const next = clamp(scale * scaleChange, 1, MAX_SCALE);
        const atX = focalX - frame.get().width / 2;
        const atY = focalY - frame.get().height / 2;
        show(next, atX + ((x - atX) * next) / scale, atY + ((y - atY) * next) / scale);
      })
      .onEnd(() => {
        scheduleOnRN(setIsZoomed, view.get().scale > 1);
      });
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        show(scale, x + changeX, y + changeY);
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [frame, view, isZoomed]);

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    isZoomed,
    measure: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
    reset() {
      view.set(AT_REST);
      setIsZoomed(false);
    },
  };
}
