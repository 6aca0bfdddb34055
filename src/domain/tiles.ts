import type { Band, Size } from './geometry';

export const TILE_ROWS = 2048;
/** Every phone's graphics chip takes a texture of this side. */
const LARGEST_TEXTURE = 4096;

/** A sharp copy is for reading. A rough one fills the overview, and gaps in a fast scroll. */
export type TileGrade = 'sharp' | 'rough';

const WIDEST = { sharp: 2048, rough: 128 };

export function needsTiles({ width, height }: Size): boolean {
  return Math.max(width, height) > LARGEST_TEXTURE;
}

export function rowsOfTile(image: Size, tile: number): Band {
  return { top: tile * TILE_ROWS, bottom: Math.min(image.height, (tile + 1) * TILE_ROWS) };
}

export function sizeOfTile(image: Size, tile: number, grade: TileGrade): Size {
  const { top, bottom } = rowsOfTile(image, tile);
  const width = Math.min(image.width, WIDEST[grade]);
  return { width, height: Math.ceil(((bottom - top) * width) / image.width) };
}

/** The tiles that hold any of these rows, from the top. */
export function tilesOver(image: Size, rows: Band): number[] {
  const first = Math.floor(Math.max(0, rows.top) / TILE_ROWS);
  const end = Math.ceil(Math.min(image.height, rows.bottom) / TILE_ROWS);
  return Array.from({ length: end - first }, (_, index) => first + index);
}

/** The tiles in view, then the one below and the one above. */
export function tilesNear(image: Size, { top, bottom }: Band): number[] {
  const downwards = tilesOver(image, { top, bottom: bottom + TILE_ROWS });
  return [...new Set([...downwards, ...tilesOver(image, { top: top - TILE_ROWS, bottom })])];
}
