import type { Band } from '../geometry';

/** Recognizers overlook text that is small beside the image's height, so strips stay this short. */
const TALLEST_STRIP = 1200;
/** Far above the 32 px that ML Kit refuses, and enough for a few lines of context. */
const SHORTEST_STRIP = 400;
/** Taller than a line of large type, so a line cut by one strip is whole in the other. */
const OVERLAP = 160;

/** Where a strip that starts at `top` may end, or null if it can take all that is left. */
export function seamRange(top: number, height: number): Band | null {
  if (height - top <= TALLEST_STRIP) return null;
  return {
    top: top + SHORTEST_STRIP,
    bottom: Math.min(top + TALLEST_STRIP, height - SHORTEST_STRIP),
  };
}

/** The rows that two strips share: none at a gap, and an overlap where there is no gap. */
export function seamAt(range: Band, gap: number | null): Band {
  return { top: gap ?? range.bottom - OVERLAP, bottom: gap ?? range.bottom };
}
