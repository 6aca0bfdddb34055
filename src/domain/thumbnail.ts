import type { Band, Size } from './geometry';

/** Wide enough to read in a list row, and small enough for a widget's memory. */
const MAX_WIDTH = 720;
const MAX_HEIGHT_PER_WIDTH = 0.5;

/** A thumbnail shows the top of a tall slice, since all of it would be too small to read. */
export function thumbnailOf(band: Band, sourceWidth: number): { rows: Band; size: Size } {
  const height = Math.min(band.bottom - band.top, Math.ceil(sourceWidth * MAX_HEIGHT_PER_WIDTH));
  const width = Math.min(sourceWidth, MAX_WIDTH);
  return {
    rows: { top: band.top, bottom: band.top + height },
    size: { width, height: Math.ceil((height * width) / sourceWidth) },
  };
}
