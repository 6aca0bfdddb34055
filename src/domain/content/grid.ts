import type { Band, Size } from '../geometry';
import type { Span } from './span';

/** Decoding is most of the cost, and this many cells a row still show words as texture. */
export const COLUMNS = 80;
/** About a point and a third a row, which resolves the gap between tightly set lines. */
const ROWS_PER_SCREEN_WIDTH = 300;
/** A whole number of JPEG blocks, and short enough to decode between two frames or so. */
const PIECE_ROWS = 160;
/** A wider image is from a tablet or a phone on its side, where type is no larger. */
const WIDEST_PHONE = 1440;
const COMMON_PHONE = 1170;

/** How an image maps to the narrow copy that is analysed. */
export interface Grid {
  source: Size;
  /** Source rows to one grid row. It is whole, so that pieces join exactly. */
  step: number;
  rows: number;
  /** A phone screen's width in grid rows. Sizes of type and spacing are shares of it. */
  unit: number;
}

/** Part of the narrow copy: the source's `rows`, scaled to `size`. */
export interface Piece extends Span {
  rows: Band;
  size: Size;
}

export function gridFor(source: Size): Grid {
  const screenWidth = source.width > WIDEST_PHONE ? COMMON_PHONE : source.width;
  const wanted = Math.round(screenWidth / ROWS_PER_SCREEN_WIDTH);
  const step = Math.max(1, Math.min(wanted, source.height));
  return { source, step, rows: Math.floor(source.height / step), unit: screenWidth / step };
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
