import type { Band, Size } from '@/domain/geometry';
import type { Images, OpenImage, RenderedImage, RenderRequest } from '@/native/images';
import { parseUri } from '../phone/blobs';
import type { Conditions } from '../phone/conditions';
import type { PhoneFiles } from './files';
import type { PhonePhotos } from './photo-library';

function newContext(width: number, height: number) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The image is too large for a canvas');
  return context;
}

function crop(source: ImageBitmap, rows: Band): OffscreenCanvas {
  const top = Math.max(0, Math.round(rows.top));
  const height = Math.min(source.height, Math.round(rows.bottom)) - top;
  if (!(height > 0)) throw new Error('The rows lie outside the image');
  const context = newContext(source.width, height);
  context.drawImage(source, 0, -top);
  return context.canvas;
}

/** Shrinks by halves: in one step that changes the aspect, a canvas blurs rows and drops columns. */
function scale(source: OffscreenCanvas, size: Size): OffscreenCanvas {
  const width = Math.max(Math.round(size.width), Math.ceil(source.width / 2));
  const height = Math.max(Math.round(size.height), Math.ceil(source.height / 2));
  if (width === source.width && height === source.height) return source;
  const context = newContext(width, height);
  // High quality filters both ways, which would smear an axis that keeps its size.
  context.imageSmoothingQuality =
    width === source.width || height === source.height ? 'low' : 'high';
  context.drawImage(source, 0, 0, width, height);
  return scale(context.canvas, size);
}

export function createImages(photos: PhonePhotos, files: PhoneFiles, conditions: Conditions) {
  const open = new Set<OpenImage>();

  function hold(source: ImageBitmap): OpenImage {
    const renders: Promise<RenderedImage>[] = [];

    async function render(request: RenderRequest): Promise<RenderedImage> {
      if (!open.has(image)) throw new Error('The image is closed');
      conditions.throwIfFaulty('rendering');
      const rows = crop(source, request.rows);
      const canvas = scale(rows, request.size ?? rows);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: request.quality });
      const uri = files.addTemporary(blob, `${crypto.randomUUID()}.jpg`);
      return { uri, width: canvas.width, height: canvas.height };
    }

    const image: OpenImage = {
      size: { width: source.width, height: source.height },
      render(request) {
        const rendering = render(request);
        renders.push(rendering);
        return rendering;
      },
      async close() {
        open.delete(image);
        await Promise.allSettled(renders);
        source.close();
      },
    };
    open.add(image);
    return image;
  }

  const standIn: Images = {
    async open(uri) {
      const { place, name } = parseUri(uri);
      const blob = place === 'photos' ? photos.original(name) : files.find(uri);
      if (!blob) return { outcome: 'unavailable' };
      const source = await createImageBitmap(blob).catch(() => null);
      return source ? { outcome: 'opened', image: hold(source) } : { outcome: 'unreadable' };
    },
    // A deleted file's URL is revoked with it, so the browser keeps no copy.
    async clearCaches() {},
  };

  return { standIn, handles: { openImages: async () => open.size } };
}
