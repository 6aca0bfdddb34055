import { COLUMNS } from './grid';
import type { Picture } from './picture';
import { hullOf, lengthOf, runAround, type Span } from './span';

/** A white card on a pale page, or the shadow around it. */
export const FAINTEST_BORDER = 5;
/** Less than a border needs, since no ripple keeps up across the screen. */
const FAINTEST_DIVIDER = 3;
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
  columns: Span;
}

/** The rows between two neighbouring dividers. */
interface Stretch extends Span {
  /** One of the two is a hairline. */
  ruled: boolean;
  columns: Span;
}

export function stretchesBetween(dividers: readonly Divider[]): Stretch[] {
  return dividers.slice(1).map((below, index) => {
    const above = dividers[index]!;
    const columns = hullOf([above.columns, below.columns]);
    return { start: above.end, end: below.start, ruled: above.thin || below.thin, columns };
  });
}

export function listRowsOf(dividers: readonly Divider[], unit: number): Stretch[] {
  return stretchesBetween(dividers).filter(rows => lengthOf(rows) <= TALLEST_LIST_ROW * unit);
}

export function findDividers({ luma }: Picture, window: Span): Divider[] {
  const toneAt = (row: number, column = MIDDLE) => luma[row * COLUMNS + column]!;
  const dividers: Divider[] = [];
  for (let row = window.start + 1; row < window.end; row++) {
    const change = toneAt(row) - toneAt(row - 1);
    if (Math.abs(change) < FAINTEST_DIVIDER) continue;
    const columns = runAround(MIDDLE, { start: 0, end: COLUMNS }, column => {
      const here = toneAt(row, column) - toneAt(row - 1, column);
      return here * change > 0 && Math.abs(here - change) <= DIVIDER_WOBBLE + Math.abs(change) / 4;
    });
    if (lengthOf(columns) < SHORTEST_DIVIDER) continue;
    // A change lies between two rows. With both, the two sides of a hairline join up.
    const upper =
      (dividers.at(-1)?.end ?? -1) >= row - 1 ? dividers.pop()! : { start: row - 1, columns };
    dividers.push({
      start: upper.start,
      end: row + 1,
      thin: Math.abs(toneAt(upper.start) - toneAt(row)) < FAINTEST_BORDER,
      columns: hullOf([upper.columns, columns]),
    });
  }
  return dividers;
}
