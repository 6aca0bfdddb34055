import type { Box } from './boxes';
import { FAINTEST_BORDER, stretchesBetween, type Divider } from './dividers';
import { COLUMNS } from './grid';
import type { Picture } from './picture';
import {
  clip,
  holds,
  hullOf,
  isWithin,
  lengthOf,
  merged,
  overlap,
  placesIn,
  widen,
  type Span,
} from './span';

const SHORTEST_SIDE = 0.05;
/** The rows that a level hairline blurs into. */
const BORDER_ROWS = 3;
/** From the end of the top, round a corner, to the ground beyond the side. */
const CORNER_CELLS = 6;
/** A column's tone is the middle one of this many samples, which sets text and corners aside. */
const SAMPLES = 11;
/** Any fainter is a ripple of JPEG. Any bolder is a frame, or the wall of an ordinary box. */
const SIDE_CONTRAST = { least: 2, most: 24 };
/** A field's name is often set into its top border. */
const TALLEST_LABEL = 0.04;

/**
 * Cards and fields that are only a hairline. A cell is far wider than it is tall, so their top and
 * bottom show as dividers, while their sides all but vanish and have to be looked for.
 */
export function findOutlines(
  picture: Picture,
  dividers: readonly Divider[],
  lines: readonly Span[],
): Box[] {
  const { luma, unit } = picture;
  const parts = stretchesBetween(dividers)
    .filter(rows => rows.ruled && lengthOf(rows) >= SHORTEST_SIDE * unit)
    .filter(({ columns }) => columns.start > 0 && columns.end < COLUMNS)
    .filter(rows => [rows.columns.start, rows.columns.end].every(end => hasSide(luma, rows, end)));
  const labels = lines.filter(line => lengthOf(line) <= TALLEST_LABEL * unit);
  // Parts with a single hairline between them are a card's heading and its body.
  return merged(parts.map(part => widen(part, BORDER_ROWS))).map(rows => ({
    start: labels.find(label => holds(label, rows.start))?.start ?? rows.start,
    end: rows.end,
    columns: hullOf(parts.filter(part => overlap(part, rows)).map(part => part.columns)),
    contrast: FAINTEST_BORDER,
  }));
}

/** Whether an upright hairline, with the same ground on either side, stands near a column. */
function hasSide(luma: Uint8Array, rows: Span, column: number): boolean {
  const near = clip(widen({ start: column, end: column }, CORNER_CELLS), {
    start: 0,
    end: COLUMNS,
  });
  const tones = placesIn(near).map(at => usualTone(luma, rows, at));
  // The line may straddle two cells.
  return tones.slice(3).some((after, index) => {
    const [before, first, second] = [tones[index]!, tones[index + 1]!, tones[index + 2]!];
    const contrast = Math.abs(first + second - before - after);
    return isWithin(SIDE_CONTRAST, contrast) && Math.abs(after - before) < contrast / 3;
  });
}

function usualTone(luma: Uint8Array, rows: Span, column: number): number {
  const samples = new Uint8Array(SAMPLES).map((_, index) => {
    const row = Math.floor(rows.start + ((index + 0.5) * lengthOf(rows)) / SAMPLES);
    return luma[row * COLUMNS + column]!;
  });
  return samples.sort()[(SAMPLES - 1) / 2]!;
}
