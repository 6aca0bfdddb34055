import { COLUMNS } from './grid';
import type { Picture } from './picture';
import type { Span } from './span';

/** Above JPEG's ripples, and below a thin grey letter once it is averaged into a cell. */
const FAINTEST_EDGE = 10;
/** Past this, more contrast is no more likely to be text. */
const FULL_CONTRAST = 64;
/** Black against white, even where both fall partly in one cell. */
const HARD_EDGE = 70;
/** Bars finer than a cell blur to greys, which differ this much from each cell to the next. */
const BLURRED_BAR = 16;
/** Opposite edges this many cells apart are a letter's stroke. Further apart, a shape's sides. */
const WIDEST_STROKE = 4;
/** Strokes side by side are a word and not an icon, so each counts more than the last, up to this. */
const LONGEST_WORD = 4;
/** The outline of an avatar or a bubble is better left whole too, but letters come first. */
const OUTLINE_WEIGHT = 0.3;
/** An edge that runs on unchanged for more rows than a letter is a border, a timeline or a bar. */
export const UPRIGHT_ROWS = 14;
const UPRIGHT_WOBBLE = 9;

/** The amount in a row through the middle of one short word. */
export const WORD_OF_INK = 3;

/** What each row of the narrow copy holds. */
export interface Ink {
  /** How much a cut along the row would sever. Zero in clear space. */
  amount: Float32Array;
  /** The contrast of the row's boldest stroke. */
  boldest: Uint8Array;
  hardEdges: Uint8Array;
  /** The upright edges that may be a barcode's. */
  bars: Uint8Array;
}

export function blankInk(rows: number): Ink {
  return {
    amount: new Float32Array(rows),
    boldest: new Uint8Array(rows),
    hardEdges: new Uint8Array(rows),
    bars: new Uint8Array(rows),
  };
}

/** Some rows measured afresh, to count fainter edges than usual or only bolder ones. */
export function inkIn(picture: Picture, { start, end }: Span, faintest: number): Ink {
  const ink = blankInk(picture.rows);
  for (let row = start; row < end; row++) measureRow(picture, row, ink, faintest);
  return ink;
}

/**
 * Looks only at changes along the row, so themes, gradients and dividers count for nothing.
 * Reads `UPRIGHT_ROWS` rows either side. It runs for every cell, hence the plain loop.
 */
export function measureRow(
  { luma }: Picture,
  row: number,
  ink: Ink,
  faintest = FAINTEST_EDGE,
): void {
  let amount = 0;
  let boldest = 0;
  let hardEdges = 0;
  let bars = 0;
  let inWord = 0;
  let lastEdge = 0;
  let lastCell = 0;
  let lastUpright = 0;
  // The outermost cells hold scroll bars and the screen's rounded corners.
  const end = (row + 1) * COLUMNS - 1;
  let left = luma[row * COLUMNS + 1]!;
  for (let cell = row * COLUMNS + 2; cell < end; cell++) {
    const edge = luma[cell]! - left;
    left += edge;
    const contrast = edge < 0 ? -edge : edge;
    if (contrast < faintest) continue;
    if (contrast >= HARD_EDGE) hardEdges++;
    if (isUpright(luma, cell, edge)) {
      if (contrast >= (cell === lastUpright + 1 ? BLURRED_BAR : HARD_EDGE)) bars++;
      lastUpright = cell;
      continue;
    }
    const opposite = edge < 0 ? lastEdge : -lastEdge;
    if (opposite > 0 && cell - lastCell <= WIDEST_STROKE) {
      const stroke = contrast < opposite ? contrast : opposite;
      if (stroke > boldest) boldest = stroke;
      if (inWord < LONGEST_WORD) inWord++;
      amount += (stroke < FULL_CONTRAST ? stroke : FULL_CONTRAST) * inWord;
    } else {
      if (cell - lastCell > WIDEST_STROKE) inWord = 0;
      amount += (contrast < FULL_CONTRAST ? contrast : FULL_CONTRAST) * OUTLINE_WEIGHT;
    }
    lastEdge = edge;
    lastCell = cell;
  }
  ink.amount[row] = amount / FULL_CONTRAST;
  ink.boldest[row] = boldest;
  ink.hardEdges[row] = hardEdges;
  ink.bars[row] = bars;
}

function isUpright(luma: Uint8Array, cell: number, edge: number): boolean {
  let rows = 1;
  for (let at = cell - COLUMNS; at > 0 && rows < UPRIGHT_ROWS; at -= COLUMNS, rows++) {
    const change = luma[at]! - luma[at - 1]! - edge;
    if (change > UPRIGHT_WOBBLE || change < -UPRIGHT_WOBBLE) break;
  }
  for (let at = cell + COLUMNS; at < luma.length && rows < UPRIGHT_ROWS; at += COLUMNS, rows++) {
    const change = luma[at]! - luma[at - 1]! - edge;
    if (change > UPRIGHT_WOBBLE || change < -UPRIGHT_WOBBLE) break;
  }
  return rows === UPRIGHT_ROWS;
}
