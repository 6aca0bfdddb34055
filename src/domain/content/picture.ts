import { COLUMNS, type Grid } from './grid';

const NO_COLOUR = 128;

/** The narrow copy, a byte a cell, row by row. */
export interface Picture extends Grid {
  luma: Uint8Array;
  /** Tells a coloured bubble from a ground that is just as bright. */
  saturation: Uint8Array;
}

export function blankPicture(grid: Grid): Picture {
  const cells = grid.rows * COLUMNS;
  return { ...grid, luma: new Uint8Array(cells), saturation: new Uint8Array(cells) };
}

/** Fills rows from Y, Cb and Cr bytes. JPEG keeps one colour for two cells, and so does this. */
export function paint({ luma, saturation }: Picture, firstRow: number, yCbCr: Uint8Array): void {
  const { length } = yCbCr;
  for (let at = 0, cell = firstRow * COLUMNS; at < length; at += 6, cell += 2) {
    const blue = yCbCr[at + 1]! - NO_COLOUR;
    const red = yCbCr[at + 2]! - NO_COLOUR;
    luma[cell] = yCbCr[at]!;
    luma[cell + 1] = yCbCr[at + 3]!;
    saturation[cell] = saturation[cell + 1] = (blue < 0 ? -blue : blue) + (red < 0 ? -red : red);
  }
}
