import type { Band, Size } from '../geometry';
import { isWithin, type Span } from './span';

/** Decoding is most of the cost, and this many cells a row still show words as texture. */
export const COLUMNS = 80;
/** About a point and a third a row, which resolves the gap between tightly set lines. */
const ROWS_PER_SCREEN_WIDTH = 300;
/** A whole number of JPEG blocks, and short enough to decode between two frames or so. */
const PIECE_ROWS = 160;
/** A wider image is from a tablet, or from a phone on its side. */
const WIDEST_PHONE = 1440;
const PHONE_SHAPE = { least: 1.7, most: 2.4 };
/** Tablets have two pixels to a point, so their type is that of a phone this wide. */
const PHONE_ON_TABLET = 800;

/** How an image maps to the narrow copy that is analysed. */
export interface Grid {
  source: Size;
  /** Source rows to one grid row. It is whole, so that pieces join exactly. */
  step: number;
  rows: number;
  /** A phone screen's width in grid rows. Sizes of type and spacing are shares of it. */
  unit: number;
  /** How many phone screens wide the image is. Columns divide its whole width. */
  breadth: number;
}

/** Part of the narrow copy: the source's `rows`, scaled to `size`. */
export interface Piece extends Span {
  rows: Band;
  size: Size;
}

export function gridFor(source: Size): Grid {
  const screenWidth = phoneWidthIn(source);
  const wanted = Math.round(screenWidth / ROWS_PER_SCREEN_WIDTH);
  const step = Math.max(1, Math.min(wanted, source.height));
  const rows = Math.floor(source.height / step);
  return { source, step, rows, unit: screenWidth / step, breadth: source.width / screenWidth };
}

function phoneWidthIn({ width, height }: Size): number {
  if (width <= WIDEST_PHONE) return width;
  const isOnItsSide = height <= WIDEST_PHONE && isWithin(PHONE_SHAPE, width / height);
  return isOnItsSide ? height : PHONE_ON_TABLET;
}

export function piecesOf({ rows, step }: Grid, pieceRows = PIECE_ROWS): Piece[] {
  return Array.from({ length: Math.ceil(rows / pieceRows) }, (_, index) => {
    const start = index * pieceRows;
    const end = Math.min(rows, start + pieceRows);
    return {
      start,
      end,
      rows: { top: start * step, bottom: end * step },
      size: { width: COLUMNS, height: end - start },
    };
  });
}
