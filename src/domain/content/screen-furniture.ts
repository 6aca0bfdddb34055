import { COLUMNS } from './grid';
import type { Picture } from './picture';
import type { Layout } from './layout';
import { hullOf, isWithin, lengthOf, middleOf, runsIn, type Span } from './span';

/** A shorter image has been cropped, and has no bars to speak of. */
const SHORTEST_SCREEN = { upright: 1.6, wide: 0.95 };
/** Screens this tall have a notch, and so a deeper status bar. */
const NOTCHED_SCREEN = 2.05;
/** The status bar and the app bar under it. */
const TOP_BARS = { upright: 0.19, notched: 0.23, wide: 0.15 };
const NAVIGATION_BAR = 0.11;

const TALLEST_KEYBOARD = 1;
const KEY_PITCH = { least: 0.1, most: 0.18 };
/** From the middle of the first row of keys to the top of the suggestions above them. */
const ABOVE_KEYS = 0.19;
const KEY_LABEL_CONTRAST = 48;
const WIDEST_KEY_LABEL = 0.14 * COLUMNS;

/** The rows between the bars at the top and the keyboard or navigation bar at the bottom. */
export function contentArea(layout: Layout): Span {
  const { breadth, rows, unit } = layout.picture;
  const shape = breadth > 1 ? 'wide' : 'upright';
  if (rows < SHORTEST_SCREEN[shape] * unit) return { start: 0, end: rows };
  const bars = TOP_BARS[shape === 'upright' && rows >= NOTCHED_SCREEN * unit ? 'notched' : shape];
  return {
    start: Math.round(bars * unit),
    end: Math.round(keyboardTop(layout) ?? rows - NAVIGATION_BAR * unit),
  };
}

/** A keyboard or number pad is three rows of evenly spread labels, a key's height apart. */
function keyboardTop({ picture, lines }: Layout): number | null {
  const { rows, unit } = picture;
  const keyRows = lines
    .filter(line => line.start > rows - TALLEST_KEYBOARD * unit && isKeyRow(picture, line))
    .map(middleOf);
  const rowsUnder = (above: number) =>
    keyRows.filter(row => isWithin(KEY_PITCH, (row - above) / unit));
  const first = keyRows.find(row => rowsUnder(row).flatMap(rowsUnder).length > 0);
  return first === undefined ? null : first - ABOVE_KEYS * unit;
}

function isKeyRow(picture: Picture, line: Span): boolean {
  const marked = Array.from({ length: COLUMNS }, (_, column) => isMarked(picture, line, column));
  const labels = runsIn({ start: 0, end: COLUMNS }, column =>
    marked.slice(column, column + 3).includes(true),
  );
  if (labels.length < 3 || labels.some(label => lengthOf(label) > WIDEST_KEY_LABEL)) return false;
  const pitches = labels.slice(1).map((label, index) => middleOf(label) - middleOf(labels[index]!));
  // A thin letter may fall between two cells, which doubles one pitch.
  return lengthOf(hullOf(labels)) > COLUMNS / 2 && Math.max(...pitches) < 3 * Math.min(...pitches);
}

function isMarked({ luma }: Picture, line: Span, column: number): boolean {
  const toneAt = (row: number) => luma[row * COLUMNS + column]!;
  return (
    runsIn(line, row => Math.abs(toneAt(row) - toneAt(line.start)) >= KEY_LABEL_CONTRAST).length > 0
  );
}
