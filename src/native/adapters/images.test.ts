import { aPicture, fromJpeg, isIos, onAndroid, phone } from '../../../test/doubles';
import { files } from './files';
import { images } from './images';
import { photos } from './photos/photos';

const { disk, imaging, photoRoll } = phone;
const PAGE = aPicture({ height: 5000, lines: [{ text: 'Total', top: 1300, bottom: 1340 }] });
const BAND = { rows: { top: 1200, bottom: 1800 }, quality: 0.85 };

const openAsset = (picture = PAGE) => images.open(photos.uriOf(photoRoll.add({ picture })));
const outcomeOf = async uri => (await images.open(uri)).outcome;

beforeEach(() => {
  photoRoll.access = 'full';
});

test('decodes once, and crops each render from the whole image', async () => {
  const { image } = await openAsset();
  await image.render({ rows: { top: 100, bottom: 200 }, quality: 0.5 });
  const slice = await image.render(BAND);

  expect(image.size).toEqual({ width: 1170, height: 5000 });
  expect(slice).toEqual({ uri: expect.any(String), width: 1170, height: 600 });
  expect(fromJpeg(await files.read(slice.uri)).lines).toMatchObject([{ text: 'Total', top: 100 }]);
  expect(imaging.saves[1]).toEqual({ format: 'jpeg', compress: 0.85 });
  expect(imaging.decodes).toBe(1);
});

test.each([
  [10.6, 20.4, 9],
  [-30, 50, 50],
  [4900.4, 5200, 100],
  [5000, 5000, 1],
])('rows %d to %d give a height of %d', async (top, bottom, height) => {
  const { image } = await openAsset();
  expect(await image.render({ ...BAND, rows: { top, bottom } })).toMatchObject({ height });
});

test('scales to the size asked for, in whole pixels', async () => {
  const { image } = await openAsset();
  const scaled = size => image.render({ ...BAND, size });

  expect(await scaled({ width: 64, height: 900 })).toMatchObject({ width: 64, height: 900 });
  expect(await scaled({ width: 99.6, height: 0.2 })).toMatchObject({ width: 100, height: 1 });
});

onAndroid('shrinking a long way', () => {
  test('goes by halves, so that thin strokes survive', async () => {
    const { image } = await openAsset();
    await image.render({ ...BAND, size: { width: 64, height: 100 } });
    expect(imaging.steepestShrink).toBe(2);
  });
});

test('closing lets renders under way finish, frees every bitmap and refuses more', async () => {
  const { image } = await openAsset();
  const underWay = image.render(BAND);
  await Promise.all([image.close(), image.close()]);

  expect(imaging.held.size).toBe(0);
  expect(await underWay).toMatchObject({ height: 600 });
  await expect(image.render(BAND)).rejects.toThrow('closed');
});

test('a full disk fails the render, and leaves no file or bitmap behind', async () => {
  const { image } = await openAsset();
  imaging.diskIsFull = true;

  await expect(image.render(BAND)).rejects.toThrow('out of space');
  await image.close();
  expect([disk.paths('cache'), imaging.held.size]).toEqual([[], 0]);
});

test('tells an image that is gone from one that is broken', async () => {
  expect(await outcomeOf(photos.uriOf('404'))).toBe('unavailable');
  expect(await outcomeOf(files.slices.uriOf('gone.jpg'))).toBe('unavailable');
  expect(await outcomeOf(disk.write('cache/ImagePicker/1.jpg', 'text'))).toBe('unreadable');
  // On iOS, an asset that is in iCloud while offline looks just like this.
  expect(await openAsset(null)).toEqual({ outcome: isIos ? 'unavailable' : 'unreadable' });
  expect(imaging.held.size).toBe(0);
});

test('clears both display caches', async () => {
  await images.clearCaches();
  expect(imaging.clearedCaches).toEqual(['memory', 'disk']);
});
