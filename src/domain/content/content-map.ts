import type { Band, Size } from '../geometry';
import { COLUMNS, gridFor, piecesOf, type Piece } from './grid';

export type Edge = 'top' | 'bottom';

/** What is known of an image's content, from the pieces added so far. Rows are source rows. */
export interface ContentMap {
  /** The pieces that answers about these rows rest on, the nearest first. */
  piecesFor(rows: Band): Piece[];
  /** Takes a piece's brightness, a byte a cell. Pieces may come in any order. */
  add(piece: Piece, luma: Uint8Array): void;
  /** The nearest gap for an edge let go on text; otherwise `row` itself. */
  snap(row: number, edge: Edge): number;
  /** The bubble, card, list row, paragraph or code at or near the row, with a margin. */
  blockAt(row: number): Band | null;
  /** The block in `view` that is most likely wanted, clear of the bands already `taken`. */
  likelyBlock(view: Band, taken: readonly Band[]): Band | null;
  /** A row among these that surely cuts no text. */
  gapWithin(rows: Band): number | null;
}

const REACH = 0.05;
const PARAGRAPH_GAP = 0.03;
const INK_CONTRAST = 12;

export function createContentMap(source: Size): ContentMap {
  const grid = gridFor(source);
  const pieces = piecesOf(grid);
  const inked = new Uint8Array(grid.rows);
  const isInked = (row: number) => inked[Math.floor(row / grid.step)] === 1;
  const reach = Math.floor(source.width * REACH);

  function nearest(row: number, limit: number, wanted: (row: number) => boolean) {
    for (let distance = 0; distance <= limit; distance++) {
      const found = [row - distance, row + distance].find(
        near => near >= 0 && near <= source.height && wanted(near),
      );
      if (found !== undefined) return found;
    }
    return null;
  }
  const isClear = (row: number) => !isInked(row - 1) && !isInked(row + 1);

  function blockAt(row: number): Band | null {
    const seed = nearest(Math.round(row), reach, isInked);
    if (seed === null) return null;
    const gap = Math.round(source.width * PARAGRAPH_GAP);
    let [top, bottom] = [seed, seed];
    for (let y = seed; y > top - gap; y--) if (isInked(y)) top = y;
    for (let y = seed; y < bottom + gap; y++) if (isInked(y)) bottom = y;
    const margin = Math.ceil(gap / 2);
    return { top: Math.max(0, top - margin), bottom: Math.min(source.height, bottom + margin) };
  }

  return {
    piecesFor: ({ top, bottom }) =>
      pieces.filter(({ rows }) => rows.bottom > top - reach && rows.top < bottom + reach),
    add(piece, luma) {
      for (let cell = 0; cell < luma.length; cell++) {
        if (cell % COLUMNS < 3 || cell % COLUMNS > COLUMNS - 4) continue;
        const ridge = (luma[cell]! - luma[cell - 1]!) * (luma[cell]! - luma[cell + 1]!);
        if (ridge > INK_CONTRAST ** 2) inked[piece.start + Math.floor(cell / COLUMNS)] = 1;
      }
    },
    snap: row => nearest(row, reach, isClear) ?? row,
    blockAt,
    likelyBlock(view, taken) {
      const block = blockAt((view.top + view.bottom) / 2);
      if (!block || block.top < view.top || block.bottom > view.bottom) return null;
      return taken.some(band => band.top < block.bottom && band.bottom > block.top) ? null : block;
    },
    gapWithin: ({ top, bottom }) =>
      nearest(Math.round((top + bottom) / 2), (bottom - top) / 2, isClear),
  };
}
