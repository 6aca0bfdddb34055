import fc from 'fast-check';
import { analyse, createChat, createScreenshot } from '../../../test/synthetic-screenshot';

function expectOpensOn(shot, block, taken = []) {
  const band = analyse(shot).likelyBlock(shot.all, taken);
  for (const margin of [block.top - band.top, band.bottom - block.bottom]) {
    expect(margin).toBeGreaterThanOrEqual(0);
    expect(margin).toBeLessThan(shot.px(30));
  }
}

test('a page opens on its body, not on its bars or a heading', () => {
  const shot = createScreenshot();
  shot.topBars();
  shot.paragraph(130, 1);
  expectOpensOn(shot, shot.paragraph(200, 4));
});

test('a ticket opens on its code', () => {
  const shot = createScreenshot();
  shot.card(110);
  expectOpensOn(shot, shot.qrCode(480, 180, 29));
});

test('a chat opens on its newest message, above the keyboard, then on the one before', () => {
  const shot = createScreenshot();
  shot.topBars();
  shot.keyboard();
  shot.bubble(150, 2, 'left');
  const [earlier, newest] = [shot.bubble(270, 2, 'right'), shot.bubble(390, 2, 'left')];
  expectOpensOn(shot, newest);
  expectOpensOn(shot, earlier, [newest]);
});

test("a chat opens on the other person's message rather than the reply", () => {
  const shot = createScreenshot();
  const received = shot.bubble(560, 2, 'left');
  shot.bubble(630, 2, 'right');
  expectOpensOn(shot, received);
});

test.each([
  ['a tablet', { width: 1640, height: 1400, scale: 2 }],
  ['a phone on its side', { width: 1792, height: 828, scale: 2 }],
])('%s opens just under its shallow bars', (_, screen) => {
  const shot = createScreenshot(screen);
  shot.paragraph(6, 2);
  expectOpensOn(shot, shot.paragraph(76, 1, 16, 120));
});

test('bars and a keyboard alone suggest nothing', () => {
  const shot = createScreenshot();
  shot.topBars();
  shot.keyboard();
  expect(analyse(shot).likelyBlock(shot.all, [])).toBeNull();
});

test('a cropped picture has no bars to keep clear of', () => {
  const shot = createScreenshot({ height: 300 });
  expectOpensOn(shot, shot.paragraph(14, 2));
});

test('the opening band is in view, and clear of what is sliced', () => {
  const map = analyse(createChat({ height: 5000 }));
  const bands = (min, max) =>
    fc
      .tuple(fc.nat(3500), fc.integer({ min, max }))
      .map(([top, height]) => ({ top, bottom: top + height }));
  fc.assert(
    fc.property(bands(1200, 1500), fc.array(bands(48, 200), { maxLength: 2 }), (view, taken) => {
      const { top, bottom } = map.likelyBlock(view, taken);
      expect(view.top <= top && top < bottom && bottom <= view.bottom).toBe(true);
      expect(taken.filter(band => band.top < bottom && top < band.bottom)).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
