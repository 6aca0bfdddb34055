import type { Band, Size } from '@/domain/geometry';
import { sliceFileName, thumbnailFileName } from '@/domain/slice-files';
import { thumbnailOf } from '@/domain/thumbnail';
import type { Files } from '@/native/files';
import type { OpenImage, RenderRequest } from '@/native/images';

const SLICE_QUALITY = 0.85;
const THUMBNAIL_QUALITY = 0.8;

async function keep(files: Files, image: OpenImage, request: RenderRequest, name: string) {
  const rendered = await image.render(request);
  try {
    await files.slices.keep(rendered.uri, name);
  } catch (error) {
    await files.discard(rendered.uri);
    throw error;
  }
  return rendered;
}

export function keepSlice(files: Files, image: OpenImage, band: Band, id: string): Promise<Size> {
  return keep(files, image, { rows: band, quality: SLICE_QUALITY }, sliceFileName(id));
}

export function keepThumbnail(files: Files, image: OpenImage, band: Band, id: string) {
  const request = { ...thumbnailOf(band, image.size.width), quality: THUMBNAIL_QUALITY };
  const name = thumbnailFileName(id);
  // A task can do without its thumbnail.
  return keep(files, image, request, name).then(
    () => name,
    () => null,
  );
}

export async function removeSliceFiles(files: Files, id: string): Promise<void> {
  await files.slices.remove(sliceFileName(id));
  await files.slices.remove(thumbnailFileName(id));
}
