import { heightOf } from './band';
import type { Band, Size } from './geometry';

/** Twice the longest scrolling screenshots, and within what a JPEG can hold. */
const MAX_IMAGE_SIDE = 60_000;
/** Decoded, this many take 360 MB. */
const MAX_IMAGE_MEGAPIXELS = 90;
/** About six screens. Android's encoder can fail on much more without saying so. */
const MAX_BAND_HEIGHT = 16_000;

const grouped = (count: number) => count.toLocaleString('en-US');

/** Why an image of this size won't be opened, or null if it will. */
export function imageRefusal({ width, height }: Size): string | null {
  const fits =
    Math.max(width, height) <= MAX_IMAGE_SIDE && width * height <= MAX_IMAGE_MEGAPIXELS * 1e6;
  return fits
    ? null
    : `It is ${grouped(width)} × ${grouped(height)} px. Tearoff opens images of up to ${grouped(MAX_IMAGE_SIDE)} px a side and ${MAX_IMAGE_MEGAPIXELS} megapixels. Crop it in Photos first.`;
}

/** Why this band won't be saved, or null if it will. */
export function bandRefusal(band: Band): string | null {
  return heightOf(band) <= MAX_BAND_HEIGHT
    ? null
    : `${grouped(heightOf(band))} px is too tall for one slice. The limit is ${grouped(MAX_BAND_HEIGHT)} px, so save it in parts.`;
}
