import fc from 'fast-check';
import { analyse, createChat, createScreenshot, THEMES } from '../../../test/synthetic-screenshot';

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

test('a list row comes with its avatar', () => {
  const shot = createScreenshot();
  expectBlocks(shot, [100, 168, 236].map(shot.listRow));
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
