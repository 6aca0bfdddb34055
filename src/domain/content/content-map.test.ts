import fc from 'fast-check';
import { analyse, createChat, createScreenshot, yCbCrOf } from '../../../test/synthetic-screenshot';
import { createContentMap } from './content-map';
import { gridFor, piecesOf } from './grid';

const chat = createChat();

function answersOf(map) {
  const rows = Array.from({ length: 16 }, (_, n) => n * 103);
  return {
    snaps: chat.lines.map(line => map.snap(line.top + 9, 'top')),
    blocks: rows.map(row => map.blockAt(row)),
    opening: map.likelyBlock(chat.all, []),
  };
}

test('answers depend neither on where the seams fall nor on the order of the pieces', () => {
  const expected = answersOf(analyse(chat));
  const shuffledPieces = fc.integer({ min: 5, max: 300 }).chain(rows => {
    const pieces = piecesOf(gridFor(chat.size), rows);
    return fc.shuffledSubarray(pieces, { minLength: pieces.length });
  });
  fc.assert(
    fc.property(shuffledPieces, pieces => {
      const map = createContentMap(chat.size);
      for (const piece of pieces) map.add(piece, yCbCrOf(chat, piece));
      expect(answersOf(map)).toEqual(expected);
    }),
    { numRuns: 10 },
  );
});

test('rows that are not read yet have no gaps and no blocks', () => {
  const map = createContentMap(chat.size);
  const row = chat.lines[4].top + 9;
  expect(map.snap(row, 'top')).toBe(row);
  expect([map.blockAt(row), map.likelyBlock(chat.all, []), map.gapWithin(chat.all)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a view of a long image needs only the pieces near it, its own first', () => {
  const view = { top: 20_000, bottom: 22_000 };
  const pieces = createContentMap({ width: 1440, height: 30_000 }).piecesFor(view);
  expect(pieces[0].rows).toEqual({ top: 20_800, bottom: 21_600 });
  expect(pieces.length).toBeLessThanOrEqual(10);
});

test('a card that differs from the page only in colour is found', () => {
  const [text, colour] = [createScreenshot(), createScreenshot()];
  text.paragraph(216, 1, 32, 300);
  text.paragraph(320, 1, 32, 300);
  const card = colour.fill(16, 200, 358, 150, 225, 14);
  const map = createContentMap(text.size);
  for (const piece of map.piecesFor(text.all)) {
    const blue = yCbCrOf(colour, piece);
    map.add(
      piece,
      yCbCrOf(text, piece).map((byte, at) => (at % 3 === 1 ? blue[at - 1] - 127 : byte)),
    );
  }
  const band = map.blockAt(text.px(220));
  expect(band.top <= card.top && band.bottom >= card.bottom).toBe(true);
});

test.each([
  [1, 1],
  [3000, 2],
  [20, 900],
])('a blank %i×%i image has no blocks', (width, height) => {
  const shot = createScreenshot({ width, height });
  const map = analyse(shot);
  expect([map.blockAt(0), map.blockAt(height), map.likelyBlock(shot.all, [])]).toEqual([
    null,
    null,
    null,
  ]);
});
