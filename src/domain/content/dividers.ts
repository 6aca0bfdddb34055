import { COLUMNS } from './grid';
import type { Picture } from './picture';
import { lengthOf, merged, runAround, runsIn, type Span } from './span';

/** A white card on a pale page, or the shadow around it. */
export const FAINTEST_BORDER = 5;
/** Dividers are often inset past an avatar. At this length they always cross the middle. */
export const SHORTEST_DIVIDER = 0.6 * COLUMNS;
/** A divider is as strong all along, which the top of a line of text is not. */
const DIVIDER_WOBBLE = 6;
const TALLEST_LIST_ROW = 0.36;
const MIDDLE = COLUMNS / 2;

/** A level line across most of the width. */
export interface Divider extends Span {
  /** A hairline with the same ground on both sides, rather than a change of ground. */
  thin: boolean;
}

/** The stretches between neighbouring dividers that are as short as a row of a list. */
export function listRowsOf(
  dividers: readonly Divider[],
  unit: number,
): (Span & { ruled: boolean })[] {
  return dividers.flatMap((above, index) => {
    const below = dividers[index + 1];
    if (!below || below.start - above.end > TALLEST_LIST_ROW * unit) return [];
    return { start: above.end, end: below.start, ruled: above.thin || below.thin };
  });
}

export function findDividers({ luma }: Picture, window: Span): Divider[] {
  const toneAt = (row: number, column = MIDDLE) => luma[row * COLUMNS + column]!;

  function changesAcross(row: number) {
    const change = toneAt(row) - toneAt(row - 1);
    if (Math.abs(change) < FAINTEST_BORDER) return false;
    const alike = runAround(MIDDLE, { start: 0, end: COLUMNS }, column => {
      const here = toneAt(row, column) - toneAt(row - 1, column);
      return here * change > 0 && Math.abs(here - change) <= DIVIDER_WOBBLE + Math.abs(change) / 4;
    });
    return lengthOf(alike) >= SHORTEST_DIVIDER;
  }

  // A change lies between two rows. With both, the two sides of a hairline join up.
  const changes = runsIn({ start: window.start + 1, end: window.end }, changesAcross);
  return merged(changes.map(({ start, end }) => ({ start: start - 1, end }))).map(rows => ({
    ...rows,
    thin: Math.abs(toneAt(rows.start) - toneAt(rows.end - 1)) < FAINTEST_BORDER,
  }));
}
