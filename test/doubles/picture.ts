import { encode } from 'jpeg-js';

/** What the doubles know of an image: its size, and the rows that each line of its text covers. */
export interface Picture {
  width: number;
  height: number;
  lines: { text: string; top: number; bottom: number }[];
}

/** Only small images are ever decoded in JavaScript, and painting a large one is slow. */
const MOST_PAINTED_PIXELS = 1_000_000;

export const aPicture = (overrides: Partial<Picture> = {}): Picture => ({
  width: 1170,
  height: 2532,
  lines: [],
  ...overrides,
});

function paint({ width, height, lines }: Picture) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (const { top, bottom } of lines) {
    for (let row = Math.round(top); row < Math.round(bottom); row++) {
      data.fill(0, (row * width + (width >> 2)) * 4, (row * width + (width >> 1)) * 4);
    }
  }
  return { width, height, data };
}

/** A real JPEG, with a bar for each line, that carries its description in a comment. */
export function toJpeg(picture: Picture): Uint8Array {
  const isLarge = picture.width * picture.height > MOST_PAINTED_PIXELS;
  const pixels = paint(isLarge ? aPicture({ width: 8, height: 8 }) : picture);
  const comments = [`<<${encodeURIComponent(JSON.stringify(picture))}>>`];
  return new Uint8Array(encode({ ...pixels, comments }, 80).data);
}

export function fromJpeg(bytes: Uint8Array): Picture | null {
  const [, description] = /<<(.+?)>>/.exec(Buffer.from(bytes).toString('latin1')) ?? [];
  return description ? JSON.parse(decodeURIComponent(description)) : null;
}
