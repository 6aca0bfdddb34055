import { FAINTEST_BORDER } from './dividers';
import { COLUMNS } from './grid';
import type { Picture } from './picture';
import { inOrder, lengthOf, middleOf, runAround, type Span } from './span';

/** Taller than a letter, and shorter than the side of a one-line bubble. */
const SHORTEST_WALL = 0.05;
/** A rounded corner or a bubble's tail ends a wall this far short of the box's end. */
const CORNER = 0.045;
/** A shadow or a wallpaper's pattern carries a wall this far past it. */
const OVERSHOOT = 0.02;
const NARROWEST_BOX = 0.08 * COLUMNS;
/** The share of a box's width that is level at its top and bottom. The rest is corners. */
const LEVEL_SHARE = 0.5;
/** A flat colour varies this much after JPEG, or in a gentle gradient. */
const PLAIN_FILL = 10;
const HALF_GUTTER = 0.03 * COLUMNS;

/** A bubble, card, button, picture or avatar. */
export interface Box extends Span {
  columns: Span;
  contrast: number;
}

interface Wall extends Span {
  column: number;
  contrast: number;
}

/** One channel of the picture, within a window of rows. */
interface Plane {
  tones: Uint8Array;
  unit: number;
  breadth: number;
  window: Span;
}

/** A box that shows in both brightness and colour is found twice. */
export function findBoxes({ luma, saturation, unit, breadth }: Picture, window: Span): Box[] {
  return [luma, saturation].flatMap(tones => boxesIn({ tones, unit, breadth, window }));
}

/** Walls that start and end level with each other make a box, if borders close it. */
function boxesIn(plane: Plane): Box[] {
  const corner = CORNER * plane.unit;
  const boxes: Box[] = [];
  const walls = inOrder(findWalls(plane));
  const used = new Set<Wall>();
  const tallestFirst = [...walls.entries()].sort((a, b) => lengthOf(b[1]) - lengthOf(a[1]));
  for (const [index, wall] of tallestFirst) {
    if (used.has(wall)) continue;
    const level = runAround(
      index,
      { start: 0, end: walls.length },
      other => Math.abs(walls[other]!.start - wall.start) <= corner,
    );
    const sides = walls
      .slice(level.start, level.end)
      .filter(other => Math.abs(other.end - wall.end) <= corner && !used.has(other));
    const box = boxBetween(plane, wall, sides);
    if (!box) continue;
    boxes.push(box);
    for (const side of sides) used.add(side);
  }
  return boxes;
}

function findWalls(plane: Plane): Wall[] {
  const { tones, unit, window } = plane;
  const shortest = Math.ceil(SHORTEST_WALL * unit);
  const walls: Wall[] = [];
  for (let column = 1; column < COLUMNS - 1; column++) {
    // No wall fits between two of these probes.
    for (let row = window.start; row < window.end; row += shortest) {
      const edge = tones[row * COLUMNS + column + 1]! - tones[row * COLUMNS + column - 1]!;
      if (edge < FAINTEST_BORDER && edge > -FAINTEST_BORDER) continue;
      const high = column + Math.sign(edge);
      const low = column - Math.sign(edge);
      const rows = followWall(plane, row, high, low);
      if (lengthOf(rows) < shortest) continue;
      if (isPlain(tones, rows, high) || isPlain(tones, rows, low)) {
        walls.push({ start: rows.start, end: rows.end, column, contrast: Math.abs(edge) });
      }
      row = rows.end - 1;
    }
  }
  return walls;
}

/** The rows on which one column stays above the other. Plain loops, as a photo has thousands. */
function followWall({ tones, window }: Plane, row: number, high: number, low: number): Span {
  const faintest = FAINTEST_BORDER / 2;
  const first = window.start * COLUMNS;
  const last = window.end * COLUMNS;
  let above = row * COLUMNS;
  let below = above;
  while (above >= first && tones[above + high]! - tones[above + low]! >= faintest) above -= COLUMNS;
  while (below < last && tones[below + high]! - tones[below + low]! >= faintest) below += COLUMNS;
  return { start: above / COLUMNS + 1, end: below / COLUMNS };
}

/** A wall has a plain fill on one side at least, which the many edges in a photo have not. */
function isPlain(tones: Uint8Array, rows: Span, column: number): boolean {
  const cell = Math.floor(middleOf(rows)) * COLUMNS + column;
  const away = Math.floor(lengthOf(rows) / 5) * COLUMNS;
  return (
    Math.abs(tones[cell - away]! - tones[cell]!) <= PLAIN_FILL &&
    Math.abs(tones[cell + away]! - tones[cell]!) <= PLAIN_FILL
  );
}

function boxBetween(plane: Plane, rows: Span, sides: readonly Wall[]): Box | null {
  const places = sides.map(side => side.column);
  const columns = { start: Math.min(...places), end: Math.max(...places) };
  if (lengthOf(columns) * plane.breadth < NARROWEST_BOX) return null;
  const contrast = Math.max(...sides.map(side => side.contrast));
  for (const part of [columns, ...tilesIn(columns, places)]) {
    const top = borderNear(plane, rows.start, -1, part);
    const bottom = top === null ? null : borderNear(plane, rows.end - 1, 1, part);
    if (top !== null && bottom !== null) return { start: top, end: bottom + 1, columns, contrast };
  }
  return null;
}

/** Two tiles side by side have a gutter where one box would have its middle. */
function tilesIn(columns: Span, wallColumns: readonly number[]): Span[] {
  const middle = Math.round(middleOf(columns));
  const hasGutter = wallColumns.some(column => Math.abs(column - middle) <= HALF_GUTTER);
  if (!hasGutter || lengthOf(columns) < COLUMNS / 2) return [];
  return [
    { start: columns.start, end: middle },
    { start: middle, end: columns.end },
  ];
}

/** The box's last row in the given direction: the sharpest level change near its walls' end. */
function borderNear(
  { tones, unit, window }: Plane,
  from: number,
  way: 1 | -1,
  columns: Span,
): number | null {
  const middle = Math.round(middleOf(columns));
  let border: number | null = null;
  let sharpest = FAINTEST_BORDER;
  for (let away = -Math.round(OVERSHOOT * unit); away <= CORNER * unit; away++) {
    const row = from + away * way;
    if (row <= window.start || row >= window.end - 1) break;
    // Past the first border lies the next box's.
    if (border !== null && away > 0 && Math.abs(row - border) > 1) break;
    const inside = (row - way) * COLUMNS;
    const outside = (row + way) * COLUMNS;
    const change = Math.abs(tones[inside + middle]! - tones[outside + middle]!);
    if (change < sharpest || !isLevel(tones, inside, outside, columns, middle)) continue;
    border = row;
    sharpest = change;
  }
  return border;
}

/** Takes each row's first cell. The top of a line of text is level too, but not plain inside. */
function isLevel(
  tones: Uint8Array,
  inside: number,
  outside: number,
  columns: Span,
  middle: number,
): boolean {
  const fill = tones[inside + middle]!;
  const sign = fill > tones[outside + middle]! ? 1 : -1;
  let length = 1;
  for (let way = -1; way <= 1; way += 2) {
    for (let at = middle + way; at >= columns.start && at < columns.end; at += way, length++) {
      const tone = tones[inside + at]!;
      if (tone > fill + PLAIN_FILL || tone < fill - PLAIN_FILL) break;
      if ((tone - tones[outside + at]!) * sign < FAINTEST_BORDER / 2) break;
    }
  }
  // Walls are found up to a cell outside the box, which matters in a small, round bubble.
  return length >= LEVEL_SHARE * (columns.end - columns.start - 2);
}
