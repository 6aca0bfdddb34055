import { clamp } from './band';
import type { Band, Size } from './geometry';

/** Stretched to the full width, a sliver of an image would be millions of points tall. */
const MAX_POINTS_PER_PIXEL = 4;
/** No phone's screen is this tall for its width. */
const LONG_ASPECT = 2.5;

/** How an image lies in a scrolling frame. Lengths are points, before any zoom. */
export interface PictureLayout {
  /** In source pixels. */
  image: Size;
  frame: Size;
  /** Points per source pixel. */
  scale: number;
  /** Clear space above the picture, and the same below. */
  margin: number;
  /** The picture with both margins. */
  contentHeight: number;
}

export function layOut(image: Size, frame: Size, margin: number): PictureLayout {
  const scale = Math.min(frame.width / image.width, MAX_POINTS_PER_PIXEL);
  return { image, frame, scale, margin, contentHeight: image.height * scale + 2 * margin };
}

/** Whether this is a scrolling screenshot, and not a single screen. */
export function spansScreens(image: Size): boolean {
  return image.height > image.width * LONG_ASPECT;
}

/** How far down the scrolling content a source row lies. */
export function yOfRow(layout: PictureLayout, row: number): number {
  'worklet';
  return layout.margin + row * layout.scale;
}

export function rowAtY(layout: PictureLayout, y: number): number {
  'worklet';
  return (y - layout.margin) / layout.scale;
}

export function maxOffset(layout: PictureLayout, zoom: number): number {
  'worklet';
  return Math.max(0, layout.contentHeight - layout.frame.height / zoom);
}

export function maxLeft(layout: PictureLayout, zoom: number): number {
  'worklet';
  return layout.frame.width * (1 - 1 / zoom);
}

/** The space above content that is too short to fill the frame, in points on the screen. */
export function centringGap(layout: PictureLayout, zoom: number): number {
  'worklet';
  return Math.max(0, (layout.frame.height - layout.contentHeight * zoom) / 2);
}

export function rowsInView(layout: PictureLayout, offset: number): Band {
  'worklet';
  const { height } = layout.image;
  return {
    top: clamp(Math.ceil(rowAtY(layout, offset)), 0, height),
    bottom: clamp(Math.floor(rowAtY(layout, offset + layout.frame.height)), 0, height),
  };
}

/**
 * The offset nearest to this one that shows the rows, with as much of `room` around them as fits.
 * Rows taller than the frame fill it.
 */
export function offsetShowing(layout: PictureLayout, offset: number, rows: Band, room: number) {
  const [top, bottom] = [yOfRow(layout, rows.top), yOfRow(layout, rows.bottom)];
  const around = clamp((layout.frame.height - (bottom - top)) / 2, 0, room);
  const ends = [top - around, bottom + around - layout.frame.height];
  return clamp(clamp(offset, Math.min(...ends), Math.max(...ends)), 0, maxOffset(layout, 1));
}

/** The offset that puts the rows mid-frame, or their top at its top if they are taller. */
export function offsetCentring(layout: PictureLayout, rows: Band): number {
  return offsetShowing(layout, 0, rows, Infinity);
}
