import { onAndroid, onIos, phone } from '../../../../test/doubles';
import { photos } from './photos';

const roll = phone.photoRoll;
const SINCE = Date.UTC(2027, 4, 1);
const CAMERA = { isScreenshot: false, path: '/storage/emulated/0/DCIM/Camera/IMG_1.jpg' };

const addMany = (count, details) =>
  Array.from({ length: count }, (_, index) => roll.add(details(index)));

async function scan(cursor = null) {
  const { assets, nextCursor } = await photos.listScreenshots(SINCE, cursor);
  return nextCursor === null ? assets : [...assets, ...(await scan(nextCursor))];
}

const scanIds = async () => (await scan()).map(asset => asset.assetId);

beforeEach(() => {
  roll.access = 'full';
});

test('lists only screenshots in the window, newest first', async () => {
  const onTheEdge = roll.add({ takenAt: SINCE });
  const newest = roll.add({ takenAt: SINCE + 5000, filename: 'new.png' });
  roll.add({ takenAt: SINCE - 1 });
  roll.add({ takenAt: SINCE - 1000, modificationTime: SINCE + 9000 });
  roll.add({ takenAt: SINCE, ...CAMERA });
  roll.add({ takenAt: SINCE, mediaType: 'video', path: '/sdcard/Screenshots/Record_1.mp4' });

  expect(await scan()).toEqual([
    { assetId: newest, fileName: 'new.png', createdAt: SINCE + 5000, width: 1170, height: 2532 },
    expect.objectContaining({ assetId: onTheEdge }),
  ]);
});

test('pages through any number, each once, past pages of other photos', async () => {
  const ids = addMany(700, index => ({ takenAt: SINCE + index }));
  addMany(700, () => ({ takenAt: SINCE + 1000, ...CAMERA }));

  expect(await scanIds()).toEqual(ids.reverse());
});

test('leaves the years before the window unread', async () => {
  addMany(3000, index => ({ takenAt: SINCE - 1000 - index }));
  const recent = roll.add({ takenAt: SINCE });

  expect(await scanIds()).toEqual([recent]);
  expect(roll.rowsRead).toBeLessThanOrEqual(300);
});

test('an asset with broken details appears with plain ones, beside the rest', async () => {
  roll.add({ takenAt: SINCE + 2.25, filename: null, width: -1, height: -1 });
  roll.add({ takenAt: SINCE + 1, width: 0, height: 0 });
  roll.add({ takenAt: SINCE });

  expect(await scan()).toMatchObject([
    { fileName: '', createdAt: SINCE + 2, width: 0, height: 0 },
    { width: 0, height: 0 },
    { width: 1170, height: 2532 },
  ]);
});

test('limited access lists what was shared', async () => {
  roll.access = 'limited';
  roll.add({ takenAt: SINCE });
  const shared = roll.add({ takenAt: SINCE, isShared: true });

  expect(await scanIds()).toEqual([shared]);
});

test('a failed query rejects instead of looking empty', async () => {
  roll.queriesFail = true;
  await expect(scan()).rejects.toThrow('Could not get asset');
});

onIos('when the last asset of a page is deleted', () => {
  test('the cursor is reported lost', async () => {
    addMany(400, index => ({ takenAt: SINCE + index }));
    const { assets, nextCursor } = await photos.listScreenshots(SINCE, null);
    roll.remove(assets.at(-1).assetId);

    expect(await photos.listScreenshots(SINCE, nextCursor)).toBe('cursorLost');
  });
});

onAndroid('a screenshot with no capture date', () => {
  test("takes its file's date", async () => {
    const assetId = roll.add({ creationTime: 0, modificationTime: SINCE + 1000 });
    expect(await scan()).toMatchObject([{ assetId, createdAt: SINCE + 1000 }]);
  });
});
