import type { Band } from '../geometry';

/** Recognizers overlook text that is small beside the image's height, so strips stay this short. */
const TALLEST_STRIP = 1200;
/** Far above the 32 px that ML Kit refuses, and enough for a few lines of context. */
const SHORTEST_STRIP = 400;
/** Taller than a line of large type, so a line cut by one strip is whole in the other. */
const OVERLAP = 160;

export interface StripText {
  rows: Band;
  lines: string[];
}

/** Where a strip that starts at `top` may end, or null if it can take all that is left. */
export function seamRange(top: number, height: number): Band | null {
  if (height - top <= TALLEST_STRIP) return null;
  return {
    top: top + SHORTEST_STRIP,
    bottom: Math.min(top + TALLEST_STRIP, height - SHORTEST_STRIP),
  };
}

/** Where one strip ends and the next starts: at the gap, or overlapping if there is none. */
export function seamAt(range: Band, gap: number | null): { end: number; next: number } {
  return gap === null
    ? { end: range.bottom, next: range.bottom - OVERLAP }
    : { end: gap, next: gap };
}

export function joinStrips(strips: readonly StripText[]): string[] {
  return strips.flatMap(({ rows, lines }, index) => {
    const above = strips[index - 1];
    if (!above || above.rows.bottom <= rows.top) return lines;
    return lines.slice(lines.slice(0, 4).indexOf(above.lines.at(-1) ?? '') + 1);
  });
}
