import fc from 'fast-check';
import { analyse, createChat, createScreenshot, THEMES } from '../../../test/synthetic-screenshot';

const isInside = (row, { top, bottom }) => row > top + 1 && row < bottom - 1;
const rowsOf = ({ top, bottom }, apart = 3) =>
  Array.from({ length: Math.ceil((bottom - top) / apart) }, (_, n) => top + n * apart);

function stillCutting(shot) {
  const map = analyse(shot);
  return shot.lines
    .flatMap(line => rowsOf(line))
    .filter(row => shot.lines.some(line => isInside(map.snap(row, 'top'), line)));
}

describe.each(Object.keys(THEMES))('on a %s ground', theme => {
  test('an edge let go on a message slides off its text', () => {
    expect(stillCutting(createChat({ theme }))).toEqual([]);
  });

  test('avatars and a timeline beside the text hide no gap', () => {
    const shot = createScreenshot({ theme });
    shot.fill(39, 0, 2, 844, 128);
    for (let y = 100; y < 700; y += 50) shot.listRow(y);
    expect(stillCutting(shot)).toEqual([]);
  });
});

test('pale text on a gradient is text all the same', () => {
  const shot = createScreenshot({ ground: x => 180 + x / 12, ink: 150 });
  for (let y = 100; y < 700; y += 60) shot.paragraph(y, 1, 16, 200);
  expect(stillCutting(shot)).toEqual([]);
});

test('the streets of a map hide no gap between its labels', () => {
  const { abs, sin } = Math;
  const isStreet = (x, y) => abs(sin(x / 5 + 3 * sin(y / 9))) < 0.3 + 0.3 * sin(y / 5);
  const shot = createScreenshot({ ground: (x, y) => (isStreet(x, y) ? 250 : 234), ink: 110 });
  for (let y = 100; y < 700; y += 53) shot.paragraph(y, 1, y / 3, 60);
  expect(stillCutting(shot)).toEqual([]);
});

test.each([640, 1080, 1440])('a paragraph %i px wide has gaps between its lines', width => {
  const shot = createScreenshot({ width, height: width });
  shot.paragraph(40, 12);
  expect(stillCutting(shot)).toEqual([]);
});

test('an edge takes the nearer gap, and leaves breathing room', () => {
  const shot = createScreenshot();
  const line = shot.paragraph(200, 1);
  const map = analyse(shot);
  expect(map.snap(line.top + 6, 'bottom')).toBeLessThan(line.top - 8);
  expect(map.snap(line.bottom - 6, 'top')).toBeGreaterThan(line.bottom + 8);
});

test('from the middle of a line, either edge keeps the line in the band', () => {
  const shot = createScreenshot();
  const line = shot.paragraph(201, 1);
  const [map, middle] = [analyse(shot), (line.top + line.bottom) / 2];
  expect(map.snap(middle, 'top')).toBeLessThan(line.top);
  expect(map.snap(middle, 'bottom')).toBeGreaterThan(line.bottom);
});

test.each(['light', 'dark', 'gradient'])('an edge in clear space stays put (%s)', theme => {
  const shot = createScreenshot({ theme });
  shot.card(100);
  shot.fill(39, 260, 2, 300, 128);
  const map = analyse(shot);
  const clear = [
    [20, 95],
    [137, 182],
    [280, 540],
  ].flatMap(([from, to]) => rowsOf({ top: shot.px(from), bottom: shot.px(to) }));
  expect(clear.map(row => map.snap(row, 'top'))).toEqual(clear);
});

test("a wallpaper's pattern seldom moves an edge", () => {
  const shot = createScreenshot({ theme: 'wallpaper' });
  const [map, rows] = [analyse(shot), rowsOf(shot.all, 7)];
  expect(rows.filter(row => map.snap(row, 'top') !== row).length).toBeLessThan(rows.length / 4);
});

test('an edge on a caption never slides into the barcode, and one just inside comes out', () => {
  const shot = createScreenshot();
  const code = shot.barcode(200);
  const caption = shot.paragraph(292, 1, 120, 150);
  const map = analyse(shot);
  const rests = [...rowsOf(caption), code.top + 20].map(row => map.snap(row, 'top'));
  expect(rests.filter(row => isInside(row, code))).toEqual([]);
});

test('an edge rests on a whole row of the image, at most 5% of its width away', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 1, max: 1600 }),
    height: fc.integer({ min: 1, max: 900 }),
  });
  fc.assert(
    fc.property(sizes, fc.constantFrom('top', 'bottom'), (size, edge) => {
      const shot = createScreenshot(size);
      shot.paragraph(0, 30);
      const map = analyse(shot);
      for (const row of [...rowsOf(shot.all, 13), size.height - 1, size.height]) {
        const rest = map.snap(row, edge);
        expect(Number.isInteger(rest) && rest >= 0 && rest <= size.height).toBe(true);
        expect(Math.abs(rest - row)).toBeLessThanOrEqual(size.width * 0.05);
      }
    }),
    { numRuns: 25 },
  );
});
