import { useEffect, useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '@/components/viewer/use-viewport';
import {
  autoScrollSpeed,
  draggedBand,
  type DragKind,
  type DragStart,
  isEdge,
  partAt,
  TAP_SLOP,
} from '@/domain/band-drag';
import { rowAtY } from '@/domain/picture-layout';
import type { Slicing } from './use-slicing';

const LONG_PRESS_MS = 350;
/** After a stall, scrolling carries on from where it was and doesn't leap. */
const LONGEST_FRAME_MS = 50;

interface Drag extends DragStart {
  /** The scroll offset, and the finger's height on the screen, at the start. */
  offset: number;
  screenY: number;
}

/** Moves, resizes and draws the band on the UI thread. The editor hears of start and end. */
export function useBandGestures(slicing: Slicing | null, viewport: Viewport) {
  const drag = useSharedValue<Drag | null>(null);
  /** How far the finger has gone down the screen. Null unless it is surely dragging. */
  const travel = useSharedValue<number | null>(null);

  // Leaving in the middle of a drag would keep its frame loop running.
  useEffect(() => () => drag.set(null), [drag]);

  return useMemo(() => {
    if (!slicing) {
      // The same shape as below: a detector that attaches twice in one tick throws.
      const idle = [Gesture.Pan(), Gesture.Pan(), Gesture.Tap()];
      return Gesture.Race(...idle.map(gesture => gesture.enabled(false)));
    }
    const { editor, shown, resting } = slicing;
    const { layout, offset, jumpTo } = viewport;
    const { hold, startDrag, endDrag, takeBlockAt } = editor;

    const begin = (kind: DragKind, touch: { y: number; absoluteY: number }) => {
      'worklet';
      const { y, absoluteY } = touch;
      drag.set({ kind, band: resting.get(), y, offset: offset.get(), screenY: absoluteY });
      scheduleOnRN(hold, kind);
    };

    const redraw = (start: Drag) => {
      'worklet';
      shown.set(draggedBand(layout, start, (travel.get() ?? 0) + offset.get() - start.offset));
    };

    const scrollNearEnds = (start: Drag) => {
      'worklet';
      const from = start.y - start.offset;
      let lastFrame: number | null = null;
      const onFrame = (now: number) => {
        if (drag.get() !== start) return;
        const speed = autoScrollSpeed(layout.frame.height, from, from + (travel.get() ?? 0));
        if (speed !== 0) {
          jumpTo(offset.get() + speed * Math.min(now - (lastFrame ?? now), LONGEST_FRAME_MS));
          redraw(start);
        }
        lastFrame = now;
        requestAnimationFrame(onFrame);
      };
      requestAnimationFrame(onFrame);
    };

    const follow = (touch: { absoluteY: number }) => {
      'worklet';
      const start = drag.get();
      if (!start) return;
      const distance = touch.absoluteY - start.screenY;
      if (travel.get() === null) {
        if (!isEdge(start.kind) && Math.abs(distance) <= TAP_SLOP) return;
        scheduleOnRN(startDrag);
        scrollNearEnds(start);
      }
      travel.set(distance);
      redraw(start);
    };

    const tapAt = (y: number) => {
      'worklet';
      scheduleOnRN(takeBlockAt, Math.floor(rowAtY(layout, y)));
    };

    const finish = (touch: { translationX: number }, wasLetGo: boolean) => {
      'worklet';
      const start = drag.get();
      drag.set(null);
      if (!start) return;
      if (travel.get() !== null) {
        travel.set(null);
        resting.set(shown.get());
        scheduleOnRN(endDrag, shown.get());
      } else if (wasLetGo && !isEdge(start.kind) && Math.abs(touch.translationX) <= 2 * TAP_SLOP) {
        tapAt(start.y);
      }
    };

    // It claims a touch on the band after one point, well before the scroll view would.
    const adjust = Gesture.Pan()
      .minDistance(1)
      .maxPointers(1)
      .onTouchesDown(({ changedTouches, numberOfTouches, pointerType }, gesture) => {
        const touch = changedTouches[0];
        if (!touch || numberOfTouches > 1 || travel.get() !== null) return;
        const part = pointerType !== PointerType.KEY && partAt(layout, resting.get(), touch);
        if (part) return begin(part, touch);
        drag.set(null);
        gesture.fail();
      })
      .onStart(follow)
      .onUpdate(follow)
      .onEnd(finish);

    const longPress = Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .maxPointers(1)
      .onStart(touch => {
        // Someone who pauses on the band before dragging it still means to drag it.
        if (!drag.get() && touch.pointerType !== PointerType.KEY) begin('draw', touch);
      })
      .onUpdate(follow)
      .onEnd(finish);

    const tap = Gesture.Tap()
      .maxDistance(2 * TAP_SLOP)
      .onStart(touch => {
        if (touch.pointerType !== PointerType.KEY && !isEdge(drag.get()?.kind)) tapAt(touch.y);
      });

    return Gesture.Race(adjust, longPress, tap);
  }, [slicing, viewport, drag, travel]);
}
