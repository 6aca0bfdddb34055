import { encode } from 'jpeg-js';
import { createContentMap } from '@/domain/content/content-map';
import type { Band, Size } from '@/domain/geometry';
import type { OpenImage } from '@/native/images';

// Jest makes each look-up of a global slow, and these run for every pixel.
const { abs, floor, hypot, max, min, round, sin, sqrt } = Math;

/** Everything is laid out in points, on a screen this wide. A wider picture has room to spare. */
const POINTS = 390;
const LINE_PITCH = 21;
const LINE_HEIGHT = 15;

type Shade = (x: number, y: number) => number;

const doodles: Shade = (x, y) =>
  abs(hypot((x % 47) - 20, ((y + floor(x / 47) * 17) % 41) - 20) - 13) < 0.7 ? 1 : 0;

export const THEMES = {
  light: { ground: () => 255, card: 232, ink: 20 },
  dark: { ground: () => 12, card: 44, ink: 230 },
  gradient: { ground: (x, y) => 170 + x / 12 + 15 * sin(y / 200), card: 252, ink: 20 },
  wallpaper: { ground: (x, y) => 226 - 30 * doodles(x, y), card: 255, ink: 20 },
} satisfies Record<string, { ground: Shade; card: number; ink: number }>;

export type Theme = keyof typeof THEMES;

/** The tones that codes come in. */
export const PRINTS = {
  black: { paper: 255, print: 0 },
  white: { paper: 12, print: 235 },
  whiteOnColour: { paper: 90, print: 255 },
  blackOnColour: { paper: 180, print: 0 },
};

interface Options extends Partial<Size> {
  theme?: Theme;
  seed?: number;
  /** Pixels to a point. */
  scale?: number;
  ground?: Shade;
  ink?: number;
}

/** A grey picture drawn in code. Each way of drawing takes points, and gives the rows it covered. */
export function createScreenshot({
  width = 780,
  height = 1688,
  theme = 'light',
  seed = 1,
  scale = width / POINTS,
  ground = THEMES[theme].ground,
  ink = THEMES[theme].ink,
}: Options = {}) {
  const { card } = THEMES[theme];
  const pixels = new Uint8Array(width * height);
  const lines: Band[] = [];
  const px = (points: number) => round(points * scale);
  const rowsOf = (y: number, tall: number) => ({ top: px(y), bottom: px(y + tall) });
  let state = seed * 7919 + 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = ground(x / scale, y / scale);
  }

  function fill(x: number, y: number, wide: number, tall: number, tone: number, radius = 0) {
    const rows = rowsOf(y, tall);
    for (let row = rows.top; row < rows.bottom; row++) {
      const depth = max(0, radius - min(row - rows.top, rows.bottom - 1 - row) / scale);
      const inset = radius - sqrt(radius ** 2 - depth ** 2);
      pixels.fill(tone, row * width + px(x + inset), row * width + px(x + wide - inset));
    }
    return rows;
  }

  /** Letters are stems and bowls, some with an ascender or a descender. */
  function line(x: number, y: number, wide: number) {
    for (let left = x, letter = 0; left < x + wide - 8; left += 7.5 + random() * 2, letter++) {
      if (letter > 1 && random() < 0.16) continue;
      const top = letter === 0 || random() < 0.3 ? 0 : 3;
      const bottom = letter === 1 || random() < 0.12 ? LINE_HEIGHT : 12;
      fill(left, y + top, 1.6, bottom - top, ink);
      if (random() < 0.6) fill(left + 4.5, y + 3, 1.6, 9, ink);
      fill(left, y + (random() < 0.5 ? 3 : 10.5), 6, 1.5, ink);
    }
    lines.push(rowsOf(y, LINE_HEIGHT));
  }

  const heightOf = (count: number) => (count - 1) * LINE_PITCH + LINE_HEIGHT;

  function paragraph(y: number, count: number, x = 16, wide = POINTS - 16 - x) {
    for (let n = 0; n < count; n++) line(x, y + n * LINE_PITCH, wide * (0.7 + random() * 0.3));
    return rowsOf(y, heightOf(count));
  }

  /** A heading and a body that are too far apart to pass for one paragraph. */
  function cardText(y: number, tall: number) {
    paragraph(y + 16, 1, 32, 200);
    paragraph(y + tall - 52, 2, 32, 320);
  }

  /** Averages the rows down to `size`, a byte a cell. */
  function shrink({ top, bottom }: Band, size: Size) {
    const xs = Array.from({ length: size.width + 1 }, (_, n) => floor((n * width) / size.width));
    const ys = Array.from(
      { length: size.height + 1 },
      (_, n) => top + floor((n * (bottom - top)) / size.height),
    );
    return new Uint8Array(size.width * size.height).map((_, cell) => {
      const column = cell % size.width;
      const row = (cell - column) / size.width;
      let sum = 0;
      let count = 0;
      for (let y = ys[row]!; y === ys[row] || y < ys[row + 1]!; y++) {
        for (let x = xs[column]!; x === xs[column] || x < xs[column + 1]!; x++, count++)
          sum += pixels[y * width + x]!;
      }
      return sum / count;
    });
  }

  return {
    size: { width, height },
    all: { top: 0, bottom: height },
    /** Every line of text drawn so far. */
    lines,
    px,
    fill,
    paragraph,
    shrink,

    topBars() {
      paragraph(16, 1, 30, 50);
      paragraph(60, 1, 60, 300);
      return rowsOf(0, 88);
    },

    bubble(y: number, count: number, side: 'left' | 'right', wide = 250) {
      const x = side === 'left' ? 14 : POINTS - 14 - wide;
      const rows = fill(x, y, wide, heightOf(count) + 22, card, 16);
      paragraph(y + 11, count, x + 13, wide - 26);
      return rows;
    },

    card(y: number, tall = 140) {
      const rows = fill(16, y, POINTS - 32, tall, card, 14);
      cardText(y, tall);
      return rows;
    },

    /** Like a card, but only a line this thick and this far from the ground's tone. */
    outlinedCard(y: number, tall: number, thickness: number, contrast: number) {
      const paper = ground(0, 0);
      const rows = fill(16, y, POINTS - 32, tall, paper + Math.sign(ink - paper) * contrast, 12);
      const [wide, high] = [POINTS - 32 - 2 * thickness, tall - 2 * thickness];
      fill(16 + thickness, y + thickness, wide, high, paper, 12 - thickness);
      cardText(y, tall);
      return rows;
    },

    listRow(y: number) {
      paragraph(y + 6, 2, 78);
      return fill(16, y, 48, 48, 128, 24);
    },

    divider: (y: number) => fill(16, y, POINTS - 32, 0.7, 128),

    barcode(y: number, { paper, print } = PRINTS.black, bar = 2) {
      fill(30, y - 16, 330, 122, paper);
      for (let x = 50; x < 336; x += bar) if (random() < 0.5) fill(x, y, bar, 90, print);
      return rowsOf(y, 90);
    },

    qrCode(y: number, side: number, modules: number, { paper, print } = PRINTS.black) {
      const [x, unit] = [(POINTS - side) / 2, side / modules];
      const square = (column: number, row: number, count: number, tone: number) =>
        fill(x + column * unit, y + row * unit, count * unit, count * unit, tone);
      fill(x - 16, y - 16, side + 32, side + 32, paper);
      for (let n = 0; n < modules ** 2; n++) {
        if (random() < 0.5) square(n % modules, floor(n / modules), 1, print);
      }
      for (const [column, row] of [
        [0, 0],
        [modules - 7, 0],
        [0, modules - 7],
      ] as const) {
        [paper, print, paper, print].forEach((tone, ring) =>
          square(column + ring - 1, row + ring - 1, 9 - 2 * ring, tone),
        );
      }
      return rowsOf(y, side);
    },

    keyboard() {
      const y = height / scale - 330;
      const rows = fill(0, y, POINTS, 330, 208);
      paragraph(y + 14, 1);
      [10, 9, 7].forEach((keys, row) => {
        for (let key = 0; key < keys; key++) {
          const x = (POINTS - keys * 38) / 2 + key * 38 + 3;
          fill(x, y + 50 + row * 54, 32, 42, 255, 5);
          fill(x + 12, y + 64 + row * 54, 8, 13, 0, 3);
        }
      });
      return rows;
    },
  };
}

export type SyntheticScreenshot = ReturnType<typeof createScreenshot>;

/** A chat that fills the picture, however tall. */
export function createChat(options?: Parameters<typeof createScreenshot>[0]) {
  const shot = createScreenshot(options);
  const bubbles: Band[] = [];
  shot.topBars();
  for (let y = 104, n = 0; shot.px(y + 130) < shot.size.height; n++) {
    const count = 1 + (n % 3);
    bubbles.push(shot.bubble(y, count, n % 2 ? 'right' : 'left'));
    y += count * LINE_PITCH + 26;
  }
  return { ...shot, bubbles };
}

function withChannels(grey: Uint8Array, channels: number, greyChannels: number) {
  const data = new Uint8Array(grey.length * channels).fill(128);
  grey.forEach((tone, cell) => data.fill(tone, cell * channels, cell * channels + greyChannels));
  return data;
}

export function yCbCrOf(shot: SyntheticScreenshot, { rows, size }: { rows: Band; size: Size }) {
  return withChannels(shot.shrink(rows, size), 3, 1);
}

export function analyse(shot: SyntheticScreenshot) {
  const map = createContentMap(shot.size);
  for (const piece of map.piecesFor(shot.all)) map.add(piece, yCbCrOf(shot, piece));
  return map;
}

/** Renders real JPEGs, and hands each to `save`, which gives its URI. */
export function openScreenshot(
  shot: SyntheticScreenshot,
  save: (jpeg: Uint8Array, rows: Band) => string,
): OpenImage {
  return {
    size: shot.size,
    async render({ rows, size = { ...shot.size, height: rows.bottom - rows.top }, quality }) {
      const data = withChannels(shot.shrink(rows, size), 4, 3);
      return { ...size, uri: save(encode({ ...size, data }, quality * 100).data, rows) };
    },
    async close() {},
  };
}
