import { COLUMNS } from './grid';
import type { Ink } from './ink';
import type { Picture } from './picture';
import { encloses, holds, lengthOf, merged, runAround, runsIn, type Span } from './span';

/** More bars than a table has rules, on more rows than a headline's stems. */
const FEWEST_BARS = 12;
const SHORTEST_BARCODE = 0.05;

const SMALLEST_MATRIX = 0.12;
/** Codes are square or wide. */
const TALLEST_SHAPE = 1.3;
const MID_GREY = 140;
/** A code is about half dark, and changes between dark and light all the way across and down. */
const DARK_SHARE = { least: 0.33, most: 0.72 };
const FEWEST_FLIPS = { across: 5, down: 2 };
const PART_BELOW_SQUARES = { least: 0.55, most: 0.75 };
const SEED_COLUMNS_APART = 2;

interface Area {
  rows: Span;
  columns: Span;
}

/** The rows of each barcode and QR code that shows in `sought`, and may reach across `window`. */
export function findCodes(picture: Picture, ink: Ink, window: Span, sought = window): Span[] {
  const { unit } = picture;
  const barcodes = runsIn(sought, row => ink.bars[row]! >= FEWEST_BARS).filter(
    rows => lengthOf(rows) >= SHORTEST_BARCODE * unit,
  );
  const matrices = darkPatches(picture, ink, sought, window)
    .flatMap(patch => [patch, ...squaresOver(patch, unit)])
    .filter(area => encloses(window, area.rows) && isMatrix(picture, area));
  return merged([...barcodes, ...matrices.map(area => area.rows)]);
}

/** The blank line beside a small QR code's corner squares can run right across it. */
function squaresOver({ rows, columns }: Area, unit: number): Area[] {
  const side = Math.round((lengthOf(columns) / COLUMNS) * unit);
  const filled = lengthOf(rows) / side;
  if (filled < PART_BELOW_SQUARES.least || filled > PART_BELOW_SQUARES.most) return [];
  return [
    { columns, rows: { start: rows.end - side, end: rows.end } },
    { columns, rows: { start: rows.start, end: rows.start + side } },
  ];
}

/** Samples the rows closely enough to land several times on any code among them. */
function darkPatches({ luma, unit }: Picture, ink: Ink, rows: Span, window: Span): Area[] {
  const patches: Area[] = [];
  const apart = Math.ceil((SMALLEST_MATRIX * unit) / 3);
  for (let row = Math.ceil(rows.start / apart) * apart; row < rows.end; row += apart) {
    if (ink.hardEdges[row]! < FEWEST_FLIPS.across) continue;
    for (let column = 1; column < COLUMNS - 1; column += SEED_COLUMNS_APART) {
      if (luma[row * COLUMNS + column]! >= MID_GREY) continue;
      if (patches.some(patch => holds(patch.rows, row) && holds(patch.columns, column))) continue;
      const patch = patchAround(luma, row, column, window);
      if (patch && lengthOf(patch.rows) > apart) patches.push(patch);
      while (column < COLUMNS && luma[row * COLUMNS + column + 1]! < MID_GREY) column++;
    }
  }
  return patches;
}

/** Grows a rectangle until all around it is light. A dark ground runs off the side instead. */
function patchAround(luma: Uint8Array, row: number, column: number, window: Span): Area | null {
  let rows = { start: row, end: row + 1 };
  let columns = { start: column, end: column + 1 };

  function anyDark(first: number, count: number, stride: number) {
    for (let n = 0; n < count; n++) if (luma[first + n * stride]! < MID_GREY) return true;
    return false;
  }

  for (let width = 0; lengthOf(columns) > width;) {
    width = lengthOf(columns);
    rows = runAround(row, window, at => anyDark(at * COLUMNS + columns.start, width, 1));
    const height = lengthOf(rows);
    columns = runAround(column, { start: 0, end: COLUMNS }, at =>
      anyDark(rows.start * COLUMNS + at, height, COLUMNS),
    );
    if (columns.start === 0 || columns.end === COLUMNS) return null;
  }
  return { rows, columns };
}

function isMatrix({ luma, unit }: Picture, { rows, columns }: Area): boolean {
  const [height, width] = [lengthOf(rows) / unit, lengthOf(columns) / COLUMNS];
  if (height < SMALLEST_MATRIX || height > width * TALLEST_SHAPE) return false;
  // A photo may pass as a whole, but not part by part.
  const cutAt = (third: number) => Math.round(rows.start + (third * lengthOf(rows)) / 3);
  return [0, 1, 2].every(third =>
    isChequered(luma, { rows: { start: cutAt(third), end: cutAt(third + 1) }, columns }),
  );
}

function isChequered(luma: Uint8Array, { rows, columns }: Area): boolean {
  const [height, width] = [lengthOf(rows), lengthOf(columns)];
  let [dark, across, down] = [0, 0, 0];
  for (let row = rows.start; row < rows.end; row++) {
    for (let cell = row * COLUMNS + columns.start; cell < row * COLUMNS + columns.end; cell++) {
      if (luma[cell]! >= MID_GREY) continue;
      dark++;
      if (luma[cell - 1]! >= MID_GREY) across += 2;
      if (luma[cell - COLUMNS]! >= MID_GREY) down += 2;
    }
  }
  const share = dark / (height * width);
  return (
    share >= DARK_SHARE.least &&
    share <= DARK_SHARE.most &&
    across / height >= FEWEST_FLIPS.across &&
    down / width >= FEWEST_FLIPS.down
  );
}
