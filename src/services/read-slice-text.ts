import { joinLines } from '@/domain/content/join-lines';
import { seamAt, seamRange } from '@/domain/content/strips';
import type { Band, Size } from '@/domain/geometry';
import type { Device } from '@/native/device';
import type { Files } from '@/native/files';
import type { OpenImage } from '@/native/images';
import { createContentReader } from './content-reader';

/** The slice is a JPEG already, and a second round of loss would blur small type. */
const STRIP_QUALITY = 0.95;

type TextDevice = Pick<Device, 'images' | 'files' | 'recognizer'>;

/** A slice's lines, from the top. Rejects if any part fails, since part of a text misleads. */
export async function readSliceText(
  device: TextDevice,
  uri: string,
  size: Size,
): Promise<string[]> {
  if (!seamRange(0, size.height)) return device.recognizer.recognize(uri);

  const opened = await device.images.open(uri);
  if (opened.outcome !== 'opened') throw new Error(`The slice is ${opened.outcome}.`);
  try {
    return await readStrips(device, opened.image);
  } finally {
    await opened.image.close();
  }
}

async function readStrips(device: TextDevice, image: OpenImage): Promise<string[]> {
  let lines: string[] = [];
  let readTo = 0;
  for (const strip of await planStrips(image, device.files)) {
    const shared =
      strip.top < readTo
        ? await recognizeRows(device, image, { top: strip.top, bottom: readTo })
        : [];
    lines = joinLines(lines, shared, await recognizeRows(device, image, strip));
    readTo = strip.bottom;
  }
  return lines;
}

async function planStrips(image: OpenImage, files: Files): Promise<Band[]> {
  const { height } = image.size;
  const content = createContentReader(image, files);
  const strips: Band[] = [];
  let top = 0;
  for (let range = seamRange(top, height); range; range = seamRange(top, height)) {
    await content.read(range);
    const seam = seamAt(range, content.gapWithin(range));
    strips.push({ top, bottom: seam.bottom });
    top = seam.top;
  }
  return [...strips, { top, bottom: height }];
}

async function recognizeRows(device: TextDevice, image: OpenImage, rows: Band): Promise<string[]> {
  const strip = await image.render({ rows, quality: STRIP_QUALITY });
  try {
    return await device.recognizer.recognize(strip.uri);
  } finally {
    await device.files.discard(strip.uri);
  }
}
