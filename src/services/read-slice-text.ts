import { joinStrips, seamAt, seamRange, type StripText } from '@/domain/content/strips';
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
    const texts: StripText[] = [];
    for (const rows of await planStrips(opened.image, device.files)) {
      texts.push({ rows, lines: await recognizeRows(device, opened.image, rows) });
    }
    return joinStrips(texts);
  } finally {
    await opened.image.close();
  }
}

async function planStrips(image: OpenImage, files: Files): Promise<Band[]> {
  const { height } = image.size;
  const content = createContentReader(image, files);
  const strips: Band[] = [];
  let top = 0;
  for (let range = seamRange(top, height); range; range = seamRange(top, height)) {
    await content.read(range);
    const seam = seamAt(range, content.gapWithin(range));
    strips.push({ top, bottom: seam.end });
    top = seam.next;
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
