import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { maxLeft, maxOffset } from '@/domain/picture-layout';
import type { Viewport } from './use-viewport';

/** A scroll view claims a drag after 8 to 10 points. These fall on either side of that. */
const SLOP = { beforeScrollView: 4, afterScrollView: 12 };
/** A coasting picture this far from where it was put has been scrolled by something else. */
const STRAY = 2;

/**
 * Pans the picture where its scroll view doesn't: in both directions once it is zoomed, and for any
 * drag that the scroll view leaves unclaimed, such as a mouse's.
 */
export function usePicturePan({ layout, offset, left, zoom, jumpTo, shiftTo }: Viewport) {
  const start = useSharedValue({ x: 0, y: 0, left: 0, offset: 0 });
  const wasOffered = useSharedValue(false);
  const coast = useSharedValue(0);
  /** Where the finger was last, and its latest step along each axis. */
  const finger = useSharedValue({ x: 0, y: 0, stepX: 0, stepY: 0 });

  useAnimatedReaction(
    () => coast.get(),
    (now, before) => {
      if (before === null || now === before) return;
      const at = offset.get();
      if (Math.min(Math.abs(at - before), Math.abs(at - now)) > STRAY) cancelAnimation(coast);
      else jumpTo(now);
    },
  );

  return useMemo(
    () =>
      Gesture.Pan()
        .manualActivation(true)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => {
          cancelAnimation(coast);
          cancelAnimation(left);
          wasOffered.set(false);
          start.set({ x: absoluteX, y: absoluteY, left: left.get(), offset: offset.get() });
          finger.set({ x: absoluteX, y: absoluteY, stepX: 0, stepY: 0 });
        })
        .onTouchesMove(({ allTouches, pointerType }, gesture) => {
          const touch = allTouches[0];
          if (!touch || allTouches.length > 1) return;
          const { x, y } = start.get();
          if (zoom.get() > 1) {
            const travel = Math.hypot(touch.absoluteX - x, touch.absoluteY - y);
            if (travel > SLOP.beforeScrollView) gesture.activate();
          } else if (Math.abs(touch.absoluteY - y) > SLOP.afterScrollView) {
            // A flick passes both slops in one move, and the scroll view should still have it.
            if (wasOffered.get() || pointerType === PointerType.MOUSE) gesture.activate();
            wasOffered.set(true);
          }
        })
        .onUpdate(({ absoluteX: x, absoluteY: y }) => {
          const [from, last] = [start.get(), finger.get()];
          shiftTo(from.left - (x - from.x) / zoom.get());
          jumpTo(from.offset - (y - from.y) / zoom.get());
          coast.set(offset.get());
          finger.set({ x, y, stepX: x - last.x || last.stepX, stepY: y - last.y || last.stepY });
        })
        .onEnd(({ velocityX, velocityY, pointerType }, wasLetGo) => {
          if (!wasLetGo || pointerType === PointerType.MOUSE) return;
          const scale = zoom.get();
          const { stepX, stepY } = finger.get();
          const slowTo = (end: number, speed: number) =>
            end > 0 ? withDecay({ velocity: -speed / scale, clamp: [0, end] }) : 0;
          // The velocity comes from a fitted curve, which points backwards after a sudden stop.
          if (velocityY * stepY > 0) coast.set(slowTo(maxOffset(layout, scale), velocityY));
          if (velocityX * stepX > 0) left.set(slowTo(maxLeft(layout, scale), velocityX));
        }),
    [layout, offset, left, zoom, jumpTo, shiftTo, start, wasOffered, coast, finger],
  );
}
