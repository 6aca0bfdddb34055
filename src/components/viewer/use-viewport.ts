import { useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '@/domain/band';
import type { Band } from '@/domain/geometry';
import { maxLeft, maxOffset, type PictureLayout, rowsInView } from '@/domain/picture-layout';

export type Viewport = ReturnType<typeof useViewport>;

/** Which part of a picture is in its frame. Its methods are worklets. */
export function useViewport(layout: PictureLayout, startOffset = 0) {
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollView, useSharedValue(startOffset));
  const left = useSharedValue(0);
  const zoom = useSharedValue(1);

  return useMemo(
    () => ({
      layout,
      startOffset,
      scrollView,
      /** The frame's top and left in the content, in points before the zoom. */
      offset,
      left,
      zoom,
      jumpTo: (y: number) => {
        'worklet';
        offset.set(clamp(y, 0, maxOffset(layout, zoom.get())));
        scrollTo(scrollView, 0, offset.get(), false);
      },
      shiftTo: (x: number) => {
        'worklet';
        left.set(clamp(x, 0, maxLeft(layout, zoom.get())));
      },
    }),
    [layout, startOffset, scrollView, offset, left, zoom],
  );
}

function widened({ top, bottom }: Band, grain: number): Band {
  'worklet';
  return { top: Math.floor(top / grain) * grain, bottom: Math.ceil(bottom / grain) * grain };
}

/** The rows in view, widened to multiples of `grain` so that scrolling seldom renders. */
export function useRowsInView({ layout, offset, startOffset }: Viewport, grain: number): Band {
  const [rows, setRows] = useState(() => widened(rowsInView(layout, startOffset), grain));
  useAnimatedReaction(
    () => widened(rowsInView(layout, offset.get()), grain),
    (now, before) => {
      if (now.top !== before?.top || now.bottom !== before.bottom) scheduleOnRN(setRows, now);
    },
  );
  return rows;
}
