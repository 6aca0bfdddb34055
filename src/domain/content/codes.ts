import { COLUMNS } from './grid';
import type { Ink } from './ink';
import type { Picture } from './picture';
import {
  encloses,
  holds,
  isWithin,
  lengthOf,
  merged,
  overlap,
  runAround,
  runsIn,
  spanAt,
  type Span,
} from './span';

/** More bars than a table has rules, on more rows than a headline's stems. */
const FEWEST_BARS = 12;
const SHORTEST_BARCODE = 0.05;

const SMALLEST_MATRIX = 0.12;
/** Codes are square or wide. */
const TALLEST_SHAPE = 1.3;
/** Modules are the cells this far from the quiet zone's tone towards black, or towards white. */
const MODULE_DEPTH = 0.45;
const WHITE = 255;
/** A code is about half modules, and flips between them and the ground all the way across and down. */
const MODULE_SHARE = { least: 0.33, most: 0.72 };
const FEWEST_FLIPS = { across: 5, down: 2 };
/** In an image wider than a phone, each cell blurs more modules together. */
const fewestAcross = ({ breadth }: Picture) => FEWEST_FLIPS.across / Math.sqrt(breadth);
const PART_BELOW_SQUARES = { least: 0.55, most: 0.75 };

interface Area {
  rows: Span;
  columns: Span;
  /** 1 for modules that are darker than their ground, and -1 for lighter ones. */
  sign: number;
  /** A cell is a module if its tone times the sign is under this. */
  limit: number;
}

/** The rows of each barcode and QR code that shows in `sought`, and may reach across `window`. */
export function findCodes(picture: Picture, ink: Ink, window: Span, sought = window): Span[] {
  const { unit } = picture;
  const barcodes = runsIn(sought, row => ink.bars[row]! >= FEWEST_BARS).filter(
    rows => lengthOf(rows) >= SHORTEST_BARCODE * unit,
  );
  const matrices = patchesIn(picture, ink, sought, window)
    .flatMap(patch => [patch, ...squaresOver(picture, patch)])
    .filter(area => encloses(window, area.rows) && isMatrix(picture, area));
  return merged([...barcodes, ...matrices.map(area => area.rows)]);
}

/** As a share of a phone screen's width. */
const widthOf = ({ breadth }: Picture, { columns }: Area) =>
  (breadth * lengthOf(columns)) / COLUMNS;

/** The blank line beside a small QR code's corner squares can run right across it. */
function squaresOver(picture: Picture, area: Area): Area[] {
  const { start, end } = area.rows;
  const side = Math.round(widthOf(picture, area) * picture.unit);
  if (!isWithin(PART_BELOW_SQUARES, (end - start) / side)) return [];
  return [
    { ...area, rows: { start: end - side, end } },
    { ...area, rows: { start, end: start + side } },
  ];
}

/** Samples the rows closely enough to land several times on any code among them. */
function patchesIn(picture: Picture, ink: Ink, rows: Span, window: Span): Area[] {
  const { luma, unit } = picture;
  const patches: Area[] = [];
  const apart = Math.ceil((SMALLEST_MATRIX * unit) / 3);
  for (let row = Math.ceil(rows.start / apart) * apart; row < rows.end; row += apart) {
    if (ink.hardEdges[row]! < fewestAcross(picture)) continue;
    for (const seed of seedsIn(luma, row)) {
      const covers = (patch: Area) =>
        patch.sign === seed.sign && holds(patch.rows, row) && overlap(patch.columns, seed.columns);
      const patch = patches.some(covers) ? null : patchAround(luma, seed, window);
      if (patch && lengthOf(patch.rows) > apart) patches.push(patch);
    }
  }
  return patches;
}

/** The cells that may be a code's first module: those that follow two cells of quiet zone. */
function seedsIn(luma: Uint8Array, row: number): Area[] {
  const seeds: Area[] = [];
  for (let column = 2, cell = row * COLUMNS + 2; column < COLUMNS - 1; column++, cell++) {
    const ground = luma[cell - 2]!;
    const sign = ground > WHITE / 2 ? 1 : -1;
    const limit = sign * ground - MODULE_DEPTH * (sign > 0 ? ground : WHITE - ground);
    if (sign * luma[cell]! >= limit || sign * luma[cell - 1]! < limit) continue;
    seeds.push({ rows: spanAt(row), columns: spanAt(column), sign, limit });
  }
  return seeds;
}

/** Grows a rectangle until no module lies beside it. A page's own ground runs off the side. */
function patchAround(luma: Uint8Array, seed: Area, window: Span): Area | null {
  const { sign, limit } = seed;
  let { rows, columns } = seed;

  function anyModule(first: number, count: number, stride: number) {
    for (let n = 0; n < count; n++) if (sign * luma[first + n * stride]! < limit) return true;
    return false;
  }

  for (let width = 0; lengthOf(columns) > width;) {
    width = lengthOf(columns);
    rows = runAround(seed.rows.start, window, at =>
      anyModule(at * COLUMNS + columns.start, width, 1),
    );
    const height = lengthOf(rows);
    columns = runAround(seed.columns.start, { start: 0, end: COLUMNS }, at =>
      anyModule(rows.start * COLUMNS + at, height, COLUMNS),
    );
    if (columns.start === 0 || columns.end === COLUMNS) return null;
  }
  return { rows, columns, sign, limit };
}

function isMatrix(picture: Picture, area: Area): boolean {
  const { rows } = area;
  const height = lengthOf(rows) / picture.unit;
  if (height < SMALLEST_MATRIX || height > widthOf(picture, area) * TALLEST_SHAPE) return false;
  // A photo may pass as a whole, but not part by part.
  const cutAt = (third: number) => Math.round(rows.start + (third * lengthOf(rows)) / 3);
  return [0, 1, 2].every(third =>
    isChequered(picture, { ...area, rows: { start: cutAt(third), end: cutAt(third + 1) } }),
  );
}

function isChequered(picture: Picture, { rows, columns, sign, limit }: Area): boolean {
  const { luma } = picture;
  const [height, width] = [lengthOf(rows), lengthOf(columns)];
  let [modules, across, down] = [0, 0, 0];
  for (let row = rows.start; row < rows.end; row++) {
    for (let cell = row * COLUMNS + columns.start; cell < row * COLUMNS + columns.end; cell++) {
      if (sign * luma[cell]! >= limit) continue;
      modules++;
      if (sign * luma[cell - 1]! >= limit) across += 2;
      if (sign * luma[cell - COLUMNS]! >= limit) down += 2;
    }
  }
  return (
    isWithin(MODULE_SHARE, modules / (height * width)) &&
    across / height >= fewestAcross(picture) &&
    down / width >= FEWEST_FLIPS.down
  );
}
