import fc from 'fast-check';
import { wholeOf } from './band';
import { needsTiles, rowsOfTile, sizeOfTile, tilesNear, tilesOver } from './tiles';

const long = { width: 1440, height: 30_000 };

test('tiles cover every row once', () => {
  const sides = fc.integer({ min: 1, max: 60_000 });
  fc.assert(
    fc.property(fc.record({ width: sides, height: sides }), image => {
      const tiles = tilesOver(image, wholeOf(image));
      const rows = tiles.map(tile => rowsOfTile(image, tile));
      expect([...rows.map(it => it.top), image.height]).toEqual([0, ...rows.map(it => it.bottom)]);
      expect(sizeOfTile(image, tiles.at(-1), 'rough').height).toBeGreaterThan(0);
    }),
  );
});

test('the tiles in view come before their neighbours', () => {
  expect(tilesNear(long, { top: 0, bottom: 2000 })).toEqual([0, 1]);
  expect(tilesNear(long, { top: 10_000, bottom: 12_000 })).toEqual([4, 5, 6, 3]);
  expect(tilesNear(long, { top: 29_000, bottom: 30_000 })).toEqual([14, 13]);
});

test('a long screenshot keeps all its pixels, and an ordinary one needs no tiles', () => {
  expect(sizeOfTile(long, 3, 'sharp')).toEqual({ width: 1440, height: 2048 });
  expect(needsTiles(long)).toBe(true);
  expect(needsTiles({ width: 1440, height: 3200 })).toBe(false);
});
