import { toInkOnWhite } from './ink';

async function redraw(file: Blob): Promise<Blob> {
  const image = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(image, 0, 0);
  image.close();
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  toInkOnWhite(pixels);
  context.putImageData(pixels, 0, 0);
  return canvas.convertToBlob();
}

// Answers null for a file that is no image.
self.onmessage = async ({ data }: MessageEvent<Blob>) => {
  self.postMessage(await redraw(data).catch(() => null));
};
