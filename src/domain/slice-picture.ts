import type { Task } from './task';
import { thumbnailOf } from './thumbnail';

/** The longest side that every phone can draw as one texture. */
const LONGEST_SIDE = 4096;
/** Width to height. A ticket with its barcode fits; more would push the due date off the screen. */
const TALLEST_WHOLE = 3 / 4;
const TOP_OF_TALL = 3 / 2;

type Slice = Pick<Task, 'sliceUri' | 'thumbUri' | 'sliceWidth' | 'sliceHeight'>;

export interface SlicePicture {
  fileName: string;
  aspectRatio: number;
  fit: 'cover' | 'contain';
  /** There is more to see, or to make out, than this shows. */
  isPartial: boolean;
}

export function thumbnailAspectRatio({ sliceWidth, sliceHeight }: Slice): number {
  const { size } = thumbnailOf({ top: 0, bottom: sliceHeight }, sliceWidth);
  return size.width / size.height;
}

/** What stands for a slice above its task: all of it, or else its top, and never a huge bitmap. */
export function pictureOf(slice: Slice): SlicePicture {
  const { sliceUri, thumbUri, sliceWidth, sliceHeight } = slice;
  const isPartial = sliceWidth / sliceHeight < TALLEST_WHOLE;
  const aspectRatio = isPartial ? TOP_OF_TALL : sliceWidth / sliceHeight;
  if (Math.max(sliceWidth, sliceHeight) <= LONGEST_SIDE) {
    return { fileName: sliceUri, aspectRatio, fit: 'cover', isPartial };
  }
  return thumbUri
    ? {
        fileName: thumbUri,
        aspectRatio: thumbnailAspectRatio(slice),
        fit: 'cover',
        isPartial: true,
      }
    : { fileName: sliceUri, aspectRatio, fit: 'contain', isPartial: true };
}
