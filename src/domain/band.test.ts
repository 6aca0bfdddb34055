import fc from 'fast-check';
import { fitBand, heightOf, moveEdge, snapEdges, startingBand, wholeOf } from './band';
import { autoScrollSpeed, draggedBand, GRIP, partAt } from './band-drag';
import { bandRefusal, imageRefusal } from './band-limits';
import { layOut, maxOffset, offsetShowing, yOfRow } from './picture-layout';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const images = fc.record({
  width: fc.integer({ min: 1, max: 6000 }),
  height: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 60_000 })),
});
const frames = fc.record({ width: between(280, 1400), height: between(200, 1400) });
const edges = fc.constantFrom('top', 'bottom');

/** A proper band on any image, shown at any scale. */
const scenes = fc
  .tuple(images, frames, between(0, 1), between(0, 1))
  .map(([image, frame, ...ends]) => {
    const [top, bottom] = [Math.min(...ends), Math.max(...ends)].map(end => end * image.height);
    const band = fitBand({ top, bottom }, image);
    return { image, band, layout: layOut(image, frame, GRIP.height) };
  });

const holds = (...parts) => fc.assert(fc.property(...parts), { numRuns: 300 });

function expectProper(band, image) {
  expect([band.top, band.bottom].every(Number.isInteger)).toBe(true);
  expect(band.top).toBeGreaterThanOrEqual(0);
  expect(band.bottom).toBeLessThanOrEqual(image.height);
  expect(heightOf(band)).toBeGreaterThanOrEqual(Math.min(48, image.height));
}

describe('at any display scale', () => {
  test('any run of drags leaves whole pixels, at least 48 high, inside the image', () => {
    const drags = fc.record({
      kind: fc.constantFrom('top', 'bottom', 'move', 'draw'),
      at: between(0, 1),
      travel: fc.oneof(between(-300, 300), between(-1e5, 1e5)),
    });
    holds(scenes, fc.array(drags, { maxLength: 6 }), ({ image, layout }, run) => {
      let band = startingBand(image);
      expectProper(band, image);
      for (const { kind, at, travel } of run) {
        band = draggedBand(layout, { kind, band, y: at * layout.contentHeight }, travel);
        expectProper(band, image);
      }
    });
  });

  test('an edge dragged to where a row is shown lands on that row, and the other stays', () => {
    holds(scenes, edges, ({ image, band: target, layout }, kind) => {
      const band = wholeOf(image);
      const travel = yOfRow(layout, target[kind]) - yOfRow(layout, band[kind]);
      const dragged = draggedBand(layout, { kind, band, y: 0 }, travel);
      expect(dragged).toEqual({ ...band, [kind]: target[kind] });
    });
  });

  test('moving keeps the height', () => {
    holds(scenes, between(-1e5, 1e5), ({ band, layout }, travel) => {
      const moved = draggedBand(layout, { kind: 'move', band, y: 0 }, travel);
      expect(heightOf(moved)).toBe(heightOf(band));
    });
  });

  test('drawing over some rows gives those rows, upwards or downwards', () => {
    holds(scenes, fc.boolean(), ({ image, band, layout }, upwards) => {
      const rows = upwards ? [band.bottom, band.top] : [band.top, band.bottom];
      const [from, to] = rows.map(row => yOfRow(layout, row));
      const start = { kind: 'draw', band: wholeOf(image), y: from };
      expect(draggedBand(layout, start, to - from)).toEqual(band);
    });
  });

  test('both grips can be grabbed over all their height, inside what scrolls', () => {
    holds(scenes, between(0.01, 43.99), ({ band, layout }, away) => {
      const x = layout.frame.width / 2;
      const [above, below] = [yOfRow(layout, band.top) - away, yOfRow(layout, band.bottom) + away];
      expect(partAt(layout, band, { x, y: above })).toBe('top');
      expect(partAt(layout, band, { x, y: below })).toBe('bottom');
      expect(above).toBeGreaterThan(0);
      expect(below).toBeLessThan(layout.contentHeight);
    });
  });

  test('wherever the view is, a touch near one of its ends scrolls', () => {
    holds(scenes, between(0, 1), ({ band, layout }, scrolled) => {
      const offset = scrolled * maxOffset(layout, 1);
      const touches = [offset + 40, offset + layout.frame.height - 40];
      expect(touches.map(y => partAt(layout, band, { x: 20, y }))).toContain(null);
    });
  });

  test('an edge can always be brought into view with its grip', () => {
    holds(scenes, edges, between(0, 1), ({ band, layout }, edge, scrolled) => {
      const rows = { top: band[edge], bottom: band[edge] };
      const offset = offsetShowing(layout, scrolled * maxOffset(layout, 1), rows, GRIP.height);
      const inFrame = yOfRow(layout, band[edge]) - offset;
      expect(Math.min(inFrame, layout.frame.height - inFrame)).toBeGreaterThan(GRIP.height - 0.01);
      expect(offsetShowing(layout, offset, rows, GRIP.height)).toBe(offset);
    });
  });
});

describe('snapping', () => {
  const image = { width: 1170, height: 2532 };

  test('puts each edge in its gap or leaves it, and keeps the band proper', () => {
    const slide = fc.integer({ min: -60, max: 60 });
    holds(scenes, fc.record({ top: slide, bottom: slide }), ({ image, band }, slides) => {
      const gapNear = (row, edge) => Math.min(Math.max(row + slides[edge], 0), image.height);
      const snapped = snapEdges(band, ['top', 'bottom'], gapNear, image);
      expectProper(snapped, image);
      for (const edge of ['top', 'bottom']) {
        expect([band[edge], gapNear(band[edge], edge)]).toContain(snapped[edge]);
      }
    });
  });

  test.each([-20, 20])('slides both edges of the smallest band by %i', rows => {
    const snapped = snapEdges({ top: 100, bottom: 148 }, ['top', 'bottom'], r => r + rows, image);
    expect(snapped).toEqual({ top: 100 + rows, bottom: 148 + rows });
  });
});

test('an edge stops 48 rows short of the other', () => {
  const [band, image] = [
    { top: 1200, bottom: 1800 },
    { width: 1170, height: 5000 },
  ];
  expect(moveEdge(band, 'top', 4000, image)).toEqual({ top: 1752, bottom: 1800 });
  expect(moveEdge(band, 'bottom', 0, image)).toEqual({ top: 1200, bottom: 1248 });
});

test('a drag scrolls only when it heads for an end, and faster the nearer it gets', () => {
  expect(autoScrollSpeed(600, 300, 500)).toBe(0);
  expect(autoScrollSpeed(600, 590, 580)).toBe(0);
  expect(autoScrollSpeed(600, 10, 14)).toBe(0);
  expect(autoScrollSpeed(600, 300, 10)).toBeLessThan(0);
  expect(autoScrollSpeed(600, 300, 570)).toBeGreaterThan(0);
  expect(autoScrollSpeed(600, 300, 599)).toBeGreaterThan(autoScrollSpeed(600, 300, 570));
});

test('the limits let in what people bring, and name what they refuse', () => {
  expect(imageRefusal({ width: 1440, height: 60_000 })).toBeNull();
  expect(imageRefusal({ width: 8064, height: 6048 })).toBeNull();
  expect(imageRefusal({ width: 0, height: 0 })).toBeNull();
  expect(imageRefusal({ width: 100, height: 60_001 })).toMatch('100 × 60,001 px');
  expect(imageRefusal({ width: 12_000, height: 9000 })).toMatch('90 megapixels');
  expect(bandRefusal({ top: 1, bottom: 16_001 })).toBeNull();
  expect(bandRefusal({ top: 0, bottom: 16_001 })).toMatch('16,000 px');
});
