import fc from 'fast-check';
import {
  analyse,
  createChat,
  createScreenshot,
  PRINTS,
  THEMES,
} from '../../../test/synthetic-screenshot';

/** Wherever it is tapped, each block comes whole, with no more than a margin. */
function expectBlocks(shot, blocks, [least, most] = [0, 14]) {
  const map = analyse(shot);
  for (const { top, bottom } of blocks) {
    for (const share of [0.15, 0.5, 0.85]) {
      const band = map.blockAt(top + share * (bottom - top));
      for (const margin of [top - band.top, band.bottom - bottom]) {
        expect(margin).toBeGreaterThanOrEqual(shot.px(least));
        expect(margin).toBeLessThanOrEqual(shot.px(most));
      }
    }
  }
}

describe.each(Object.keys(THEMES))('on a %s ground, a tap takes', theme => {
  test('a whole bubble', () => {
    const chat = createChat({ theme });
    expectBlocks(chat, chat.bubbles);
  });

  test('a whole card, however its text is spread', () => {
    const shot = createScreenshot({ theme });
    expectBlocks(shot, [shot.card(100), shot.card(252, 300)]);
  });

  test('a whole paragraph', () => {
    const shot = createScreenshot({ theme });
    expectBlocks(shot, [shot.paragraph(100, 5), shot.paragraph(220, 3), shot.paragraph(298, 8)]);
  });

  test('a barcode with its quiet zone', () => {
    const shot = createScreenshot({ theme });
    expectBlocks(shot, [shot.barcode(300)], [16, 44]);
  });
});

describe.each(['light', 'dark'])('on a %s ground, a hairline', theme => {
  test.each([
    [1, 16],
    [0.5, 40],
  ])('%d points thick and %d tones strong makes a card', (thickness, contrast) => {
    const shot = createScreenshot({ theme });
    const cards = [100, 258, 424].map(y => shot.outlinedCard(y, 150, thickness, contrast));
    shot.divider(470);
    expectBlocks(shot, cards, [0, 16]);
  });

  test('above and below, with no sides, makes none', () => {
    const shot = createScreenshot({ theme });
    [100, 400].forEach(shot.divider);
    expectBlocks(shot, [shot.paragraph(130, 3), shot.paragraph(280, 3)]);
  });
});

test('a list row comes with its avatar', () => {
  const shot = createScreenshot();
  expectBlocks(shot, [100, 168, 236].map(shot.listRow));
});

test('list rows stay apart where their photos nearly touch', () => {
  const shot = createScreenshot();
  const rows = [100, 157, 214].map(y => {
    for (let down = 0; down < 48; down += 4) shot.fill(30 + (down % 12), y + down, 5, 4, 0);
    shot.paragraph(y + 6, 2, 78);
    return { top: shot.px(y), bottom: shot.px(y + 48) };
  });
  expectBlocks(shot, rows);
});

describe.each([
  ['a tablet', { width: 2048, height: 800, scale: 2 }],
  ['a phone on its side', { width: 1792, height: 828, scale: 2 }],
])('on %s, a tap takes', (_, screen) => {
  test('one paragraph, or one short bubble', () => {
    const shot = createScreenshot(screen);
    const paragraphs = [shot.paragraph(20, 3), shot.paragraph(93, 3)];
    expectBlocks(shot, [...paragraphs, shot.bubble(200, 1, 'left', 64)]);
  });

  test('a whole QR code', () => {
    const shot = createScreenshot(screen);
    expectBlocks(shot, [shot.qrCode(80, 200, 29)], [16, 44]);
  });
});

describe.each(Object.entries(PRINTS))('printed %s straight on the page', (_, print) => {
  const createPage = () => createScreenshot({ height: 800, ground: () => print.paper });

  test.each([1, 2])('a barcode with %d point bars keeps its quiet zone', bar => {
    const shot = createPage();
    expectBlocks(shot, [shot.barcode(100, print, bar)], [16, 44]);
  });

  test('a QR code keeps its quiet zone, and an edge just inside it comes out', () => {
    const shot = createPage();
    const code = shot.qrCode(100, 120, 25, print);
    expectBlocks(shot, [code], [16, 44]);
    expect(analyse(shot).snap(code.top + 32, 'bottom')).toBeLessThanOrEqual(code.top);
  });
});

test('a block at the very end of the image loses no row', () => {
  const shot = createScreenshot({ height: 311 });
  expectBlocks(shot, [shot.paragraph(119.5, 2)]);
});

test('what lies between two dividers is one row, also on a card', () => {
  const shot = createScreenshot();
  shot.fill(10, 100, 370, 320, 236, 12);
  const rows = [100, 180, 260, 340].map(y => {
    if (y > 100) shot.divider(y);
    return {
      top: shot.paragraph(y + 11, 1, 30, 300).top,
      bottom: shot.paragraph(y + 54, 1, 30, 300).bottom,
    };
  });
  expectBlocks(shot, rows);
});

test('tiles side by side come as one row', () => {
  const shot = createScreenshot();
  const rows = [100, 232].map(y => {
    for (const x of [16, 201]) {
      shot.fill(x, y, 173, 120, 200, 12);
      shot.paragraph(y + 90, 1, x + 12, 140);
    }
    return { top: shot.px(y), bottom: shot.px(y + 120) };
  });
  expectBlocks(shot, rows);
});

test('a one-word bubble is a block of its own', () => {
  const shot = createScreenshot();
  expectBlocks(shot, [shot.bubble(200, 1, 'left', 56), shot.bubble(243, 1, 'right', 56)]);
});

test('a QR code of any size and density comes whole, with its quiet zone', () => {
  const codes = fc.record({
    side: fc.integer({ min: 80, max: 300 }),
    version: fc.integer({ min: 1, max: 10 }),
    theme: fc.constantFrom('light', 'dark'),
    seed: fc.nat(1000),
  });
  fc.assert(
    fc.property(codes, ({ side, version, theme, seed }) => {
      const shot = createScreenshot({ theme, seed, height: 1000 });
      expectBlocks(shot, [shot.qrCode(100, side, 17 + 4 * version)], [16, 44]);
    }),
    { numRuns: 25 },
  );
});

test('a tap just beside a block takes it, and one far from any takes nothing', () => {
  const shot = createScreenshot();
  const paragraph = shot.paragraph(200, 3);
  const map = analyse(shot);
  expect(map.blockAt(paragraph.bottom + 30).top).toBeLessThan(paragraph.top);
  expect(map.blockAt(paragraph.bottom + 300)).toBeNull();
});

test('text that runs on for screens is taken in parts, between lines', () => {
  const shot = createScreenshot({ height: 5000 });
  shot.paragraph(20, 115);
  const { top, bottom } = analyse(shot).blockAt(2500);
  expect(bottom - top).toBeLessThan(1688);
  const isCut = line => [top, bottom].some(row => row > line.top + 1 && row < line.bottom - 1);
  expect(shot.lines.filter(isCut)).toEqual([]);
});
