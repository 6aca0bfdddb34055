import type { Band, Size } from '@/domain/geometry';
import type { RenderRequest } from '@/native/images';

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
  // As on iOS, what is transparent turns white in a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, source.width, height);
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

const bitmaps = new Map<string, ImageBitmap>();

const jobs = {
  async open(id: string, file: Blob): Promise<Size> {
    const bitmap = await createImageBitmap(file);
    bitmaps.set(id, bitmap);
    return { width: bitmap.width, height: bitmap.height };
  },
  async render(id: string, request: RenderRequest) {
    const rows = crop(bitmaps.get(id)!, request.rows);
    const canvas = scale(rows, request.size ?? rows);
    const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: request.quality });
    return { file, width: canvas.width, height: canvas.height };
  },
  async close(id: string) {
    bitmaps.get(id)?.close();
    bitmaps.delete(id);
  },
};

export type ImageJobs = typeof jobs;

self.onmessage = ({
  data: [name, args],
  ports: [port],
}: MessageEvent<[keyof ImageJobs, unknown[]]>) => {
  const job: Promise<unknown> = Reflect.apply(jobs[name], null, args);
  job.then(
    result => port?.postMessage({ result }),
    (error: unknown) => port?.postMessage({ error }),
  );
};
