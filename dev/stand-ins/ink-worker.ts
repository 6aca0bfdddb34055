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

// Answers on the port that came with the file: null for one that is no image.
self.onmessage = async ({ data, ports }: MessageEvent<Blob>) => {
  ports[0]?.postMessage(await redraw(data).catch(() => null));
};
