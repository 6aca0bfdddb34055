import type { BandEdge } from '../band';
import type { Band, Size } from '../geometry';
import { codeBlock, findBlocks, TALLEST_BLOCK } from './blocks';
import { gridFor, piecesOf, type Piece } from './grid';
import { blankInk, measureRow, UPRIGHT_ROWS } from './ink';
import { layoutOf } from './layout';
import { widestGap } from './lines';
import { likelyRows } from './opening';
import { blankPicture, paint } from './picture';
import { snapRow } from './snap';
import {
  bestOf,
  clip,
  distanceTo,
  holds,
  lengthOf,
  middleOf,
  overlap,
  runAround,
  runsIn,
  spanAt,
  widen,
  type Span,
} from './span';

/** A tap this close to a block was meant for it. */
const NEAR_MISS = 0.06;

/** What is known of an image's content, from the pieces added so far. Rows are source rows. */
export interface ContentMap {
  /** The pieces that answers about these rows rest on, the nearest first. */
  piecesFor(rows: Band): Piece[];
  /** Takes a piece as JPEG holds it, three bytes a cell. Pieces may come in any order. */
  add(piece: Piece, yCbCr: Uint8Array): void;
  /** The nearest gap for an edge let go on text; otherwise `row` itself. */
  snap(row: number, edge: BandEdge): number;
  /** The bubble, card, list row, paragraph or code at or near the row, with a margin. */
  blockAt(row: number): Band | null;
  /** The block in `view` that is most likely wanted, clear of the bands already `taken`. */
  likelyBlock(view: Band, taken: readonly Band[]): Band | null;
  /** A row among these that surely cuts no text: in a wide gap, and as low as can be. */
  gapWithin(rows: Band): number | null;
}

export function createContentMap(source: Size): ContentMap {
  const grid = gridFor(source);
  const { step, unit } = grid;
  const pieces = piecesOf(grid);
  const picture = blankPicture(grid);
  const ink = blankInk(grid.rows);
  const everything = { start: 0, end: grid.rows };
  const added = new Uint8Array(grid.rows);
  const measured = new Uint8Array(grid.rows);

  const isMeasured = (row: number) => measured[row] === 1;
  const withContext = (span: Span) => clip(widen(span, TALLEST_BLOCK * unit), everything);
  const rowsOver = ({ top, bottom }: Band) => ({
    start: Math.floor(top / step),
    end: Math.ceil(bottom / step),
  });
  const rowsInside = ({ top, bottom }: Band) => ({
    start: Math.ceil(top / step),
    end: Math.floor(bottom / step),
  });
  const bandOf = ({ start, end }: Span) => ({ top: start * step, bottom: end * step });

  /** The measured rows around a source row that bear on it. */
  function windowAt(row: number): Span | null {
    const at = Math.min(Math.floor(row / step), grid.rows - 1);
    return isMeasured(at) ? runAround(at, withContext(spanAt(at)), isMeasured) : null;
  }

  return {
    piecesFor(rows) {
      const wanted = rowsOver(rows);
      const needed = widen(withContext(wanted), UPRIGHT_ROWS + 1);
      const distanceOf = (piece: Piece) => distanceTo(piece, middleOf(wanted));
      return pieces
        .filter(piece => overlap(piece, needed))
        .sort((a, b) => distanceOf(a) - distanceOf(b));
    },

    add(piece, yCbCr) {
      paint(picture, piece.start, yCbCr);
      added.fill(1, piece.start, piece.end);
      // A row waits for all the rows that its measure reads, so seams leave no trace.
      const present = runAround(
        piece.start,
        clip(widen(piece, 2 * UPRIGHT_ROWS), everything),
        row => added[row] === 1,
      );
      const start = present.start === 0 ? 0 : present.start + UPRIGHT_ROWS;
      const end = present.end === grid.rows ? grid.rows : present.end - UPRIGHT_ROWS;
      for (let row = start; row < end; row++) {
        measureRow(picture, row, ink);
        measured[row] = 1;
      }
    },

    snap(row, edge) {
      const known = windowAt(row);
      // The image's own ends cut nothing.
      if (!known || row <= 0 || row >= source.height) return row;
      return snapRow(picture, ink, known, row, edge);
    },

    blockAt(row) {
      const window = windowAt(row);
      if (!window) return null;
      const at = row / step;
      const layout = layoutOf(picture, ink, window);
      const code = layout.codes.find(rows => holds(rows, at));
      const block = code
        ? codeBlock(layout, code)
        : bestOf(findBlocks(layout, TALLEST_BLOCK * unit), rows => -distanceTo(rows, at));
      if (!block || distanceTo(block, at) > NEAR_MISS * unit) return null;
      const band = bandOf(block.outer);
      // The image's last few rows may be too few to make a row of the copy.
      return block.outer.end === grid.rows ? { ...band, bottom: source.height } : band;
    },

    likelyBlock(view, taken) {
      const inView = rowsInside(view);
      const window = bestOf(runsIn(withContext(inView), isMeasured), run =>
        lengthOf(clip(run, inView)),
      );
      const rows =
        window && likelyRows(layoutOf(picture, ink, window), inView, taken.map(rowsOver));
      return rows ? bandOf(rows) : null;
    },

    gapWithin(rows) {
      const gap = widestGap(ink, unit, runsIn(rowsInside(rows), isMeasured));
      return gap ? Math.round(middleOf(gap) * step) : null;
    },
  };
}
