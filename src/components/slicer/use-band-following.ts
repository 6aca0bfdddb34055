import { useLayoutEffect } from 'react';
import { Easing, useReducedMotion, withTiming } from 'react-native-reanimated';
import type { Viewport } from '@/components/viewer/use-viewport';
import { GRIP } from '@/domain/band-drag';
import type { Band } from '@/domain/geometry';
import { offsetShowing } from '@/domain/picture-layout';
import type { Slicing } from './use-slicing';

const GLIDE = { duration: 160, easing: Easing.out(Easing.cubic) };
/** Shows what a nudged edge is heading for, and leaves its grip clear of where drags scroll. */
const ROOM_AROUND_EDGE = 120;

/** Draws the band wherever the editor puts it, and scrolls to keep it in view. */
export function useBandFollowing(slicing: Slicing | null, viewport: Viewport): void {
  const mayAnimate = !useReducedMotion();

  useLayoutEffect(() => {
    if (!slicing) return;
    const { editor, shown, resting } = slicing;
    const { layout, offset, scrollView } = viewport;

    function reveal(rows: Band, room: number, animated = false) {
      const y = offsetShowing(layout, offset.get(), rows, room);
      if (y === offset.get()) return;
      // The next key press may come before the scroll view has reported back.
      if (!animated) offset.set(y);
      scrollView.current?.scrollTo({ y, animated });
    }

    return editor.state.subscribe(({ band, cause, edge }, before) => {
      // A drag has drawn the band itself, and the next one may have begun by now.
      if (band === before.band || cause === 'drag') return;
      resting.set(band);
      shown.set(cause === 'nudge' || cause === 'opening' ? band : withTiming({ ...band }, GLIDE));
      if (cause === 'nudge') reveal({ top: band[edge], bottom: band[edge] }, ROOM_AROUND_EDGE);
      else if (cause === 'choice') reveal(band, GRIP.height, mayAnimate);
      // The notice of a save or a decision covers the foot of the picture.
      else if (cause !== 'snap') reveal(band, ROOM_AROUND_EDGE, mayAnimate && cause === 'next');
    });
  }, [slicing, viewport, mayAnimate]);
}
