import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Band, Size } from '@/domain/geometry';
import type { RenderedImage, RenderRequest } from '../images';
import { files } from './files';

/** A context holds its own bitmap, and releasing it any earlier cancels the work on Android. */
export function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** The library checks neither fractions nor a crop that runs past the last row. */
function cropOf(rows: Band, { width, height }: Size) {
  const top = Math.min(Math.max(Math.round(rows.top), 0), height - 1);
  const bottom = Math.min(Math.max(Math.round(rows.bottom), top + 1), height);
  return { originX: 0, originY: top, width, height: bottom - top };
}

/** Android blends only neighbouring pixels, so shrinking by more than half at once drops strokes. */
function resizeSteps(from: Size, to: Size): Size[] {
  const half = {
    width: Math.max(Math.ceil(from.width / 2), to.width),
    height: Math.max(Math.ceil(from.height / 2), to.height),
  };
  const isLast = Platform.OS === 'ios' || (half.width === to.width && half.height === to.height);
  return isLast ? [to] : [half, ...resizeSteps(half, to)];
}

function inWholePixels({ width, height }: Size): Size {
  return { width: Math.max(Math.round(width), 1), height: Math.max(Math.round(height), 1) };
}

async function hasJpegEnd(uri: string): Promise<boolean> {
  const reader = await files.openReader(uri);
  const end = await reader.read(Math.max(reader.size - 2, 0), 2).finally(reader.close);
  return end[0] === 0xff && end[1] === 0xd9;
}

export async function renderJpeg(source: ImageRef, request: RenderRequest): Promise<RenderedImage> {
  const crop = cropOf(request.rows, source);
  const steps = request.size ? resizeSteps(crop, inWholePixels(request.size)) : [];
  // Crops add up on a context, so each render has its own, which shares the decoded pixels.
  const context = ImageManipulator.manipulate(source).crop(crop);
  for (const step of steps) context.resize(step);

  const image = await renderAndRelease(context);
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: request.quality })
    .finally(() => image.release());

  // Android reports success even when its encoder stopped half way.
  if (Platform.OS === 'android' && !(await hasJpegEnd(uri))) {
    await files.discard(uri);
    throw new Error('The image was only partly written. The phone may be out of space.');
  }
  return { uri, width, height };
}
