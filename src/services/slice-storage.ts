import type { Band } from '@/domain/geometry';
import { sliceFileName, thumbnailFileName } from '@/domain/slice-files';
import { thumbnailOf } from '@/domain/thumbnail';
import type { Files } from '@/native/files';
import type { OpenImage, RenderedImage } from '@/native/images';

const THUMBNAIL_QUALITY = 0.8;

/** A task can do without its thumbnail, so a failure here or in keeping it gives null. */
export function renderThumbnail(image: OpenImage, band: Band): Promise<RenderedImage | null> {
  const request = { ...thumbnailOf(band, image.size.width), quality: THUMBNAIL_QUALITY };
  return image.render(request).catch(() => null);
}

export async function keepThumbnail(files: Files, thumbnail: RenderedImage | null, id: string) {
  if (!thumbnail) return null;
  const name = thumbnailFileName(id);
  return files.slices.keep(thumbnail.uri, name).then(
    () => name,
    () => files.discard(thumbnail.uri).then(() => null),
  );
}

export async function removeSliceFiles(files: Files, id: string): Promise<void> {
  await files.slices.remove(sliceFileName(id));
  await files.slices.remove(thumbnailFileName(id));
}
