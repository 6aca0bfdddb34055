import type { Band, Size } from './geometry';

// Drags call these rules on the UI thread, where a worklet can only use those defined above it.

const MIN_BAND_HEIGHT = 48;

export type BandEdge = keyof Band;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

export function heightOf(band: Band): number {
  'worklet';
  return band.bottom - band.top;
}

export function wholeOf(image: Size): Band {
  return { top: 0, bottom: image.height };
}

/** Keeps the band's height, and stops at the image's ends. */
export function moveBand(band: Band, rows: number, image: Size): Band {
  'worklet';
  const height = heightOf(band);
  const top = clamp(Math.round(band.top + rows), 0, image.height - height);
  return { top, bottom: top + height };
}

/** Leaves the other edge where it is, and stops short of it. */
export function moveEdge(band: Band, edge: BandEdge, row: number, image: Size): Band {
  'worklet';
  const least = Math.min(MIN_BAND_HEIGHT, image.height);
  return edge === 'top'
    ? { top: clamp(Math.round(row), 0, band.bottom - least), bottom: band.bottom }
    : { top: band.top, bottom: clamp(Math.round(row), band.top + least, image.height) };
}

/** The nearest proper band to any rows. Too few rows grow evenly at both ends. */
export function fitBand(rows: Band, image: Size): Band {
  'worklet';
  const top = clamp(Math.round(rows.top), 0, image.height);
  const bottom = clamp(Math.round(rows.bottom), top, image.height);
  const height = Math.max(bottom - top, Math.min(MIN_BAND_HEIGHT, image.height));
  return moveBand({ top, bottom: top + height }, (bottom - top - height) / 2, image);
}

/** A band drawn from one row to another, upwards or downwards. */
export function drawBand(from: number, to: number, image: Size): Band {
  'worklet';
  return fitBand(
    to < from
      ? { top: Math.min(to, from - MIN_BAND_HEIGHT), bottom: from }
      : { top: from, bottom: Math.max(to, from + MIN_BAND_HEIGHT) },
    image,
  );
}

/** Where the band waits until the content is known: below a title bar, and above a keyboard. */
export function startingBand(image: Size): Band {
  const middle = Math.min(image.height / 2, image.width * 0.55);
  const reach = image.width * 0.15;
  return fitBand({ top: middle - reach, bottom: middle + reach }, image);
}

/** Slides edges to their gaps. One that would squeeze the band below its least height stays. */
export function snapEdges(
  band: Band,
  edges: readonly BandEdge[],
  gapNear: (row: number, edge: BandEdge) => number,
  image: Size,
): Band {
  const slides = edges.map(edge => {
    const row = clamp(Math.round(gapNear(band[edge], edge)), 0, image.height);
    return { edge, row, growth: edge === 'top' ? band.top - row : row - band.bottom };
  });
  // An edge that slides outwards makes room for the other.
  slides.sort((one, other) => other.growth - one.growth);
  return slides.reduce((snapped, { edge, row }) => {
    const moved = moveEdge(snapped, edge, row, image);
    return moved[edge] === row ? moved : snapped;
  }, band);
}
