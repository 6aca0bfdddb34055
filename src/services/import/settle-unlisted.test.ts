import { createFakeDevice, DAY } from '../../../test/fake-device';
import { addAged, catchUp, listed } from '../../../test/importing';
import { idsOf } from '../../../test/marked-originals';
import { launch, settle, slice } from '../../../test/launch';

jest.useFakeTimers();

let device, photos, app, shot, other;
beforeEach(async () => {
  device = createFakeDevice();
  photos = device.photos;
  [shot, other] = addAged(device, 1, 2);
  app = await launch(device);
  app.decide([shot], 'dismissed');
});

const statusOf = ({ assetId }) => app.screenshots.get(assetId).status;
const skipInListing = () =>
  jest
    .spyOn(photos, 'listScreenshots')
    .mockResolvedValueOnce({ assets: [other], nextCursor: null });

async function setAccess(level, shared = []) {
  device.leaveApp();
  Object.assign(photos, { level, shared: new Set(idsOf(shared)) });
  device.returnToApp();
  await settle();
}

test('a screenshot deleted in Photos drops off, and is new if it is recovered', async () => {
  photos.removeElsewhere(shot.assetId);
  await catchUp();
  expect(statusOf(shot)).toBe('deleted');
  expect(listed(app, 'dismissed')).toEqual([]);

  photos.add(shot);
  await catchUp();
  expect(listed(app)).toEqual(idsOf([shot, other]));
});

describe('a decision outlasts', () => {
  test('a listing that skips the screenshot', async () => {
    skipInListing();
    await app.importer.scan();
    expect(listed(app, 'dismissed')).toEqual([shot.assetId]);
  });

  test('a look-up that fails', async () => {
    skipInListing();
    jest.spyOn(photos, 'lookUp').mockResolvedValue(new Map([[shot.assetId, { state: 'unknown' }]]));
    await app.importer.scan();
    expect(listed(app, 'dismissed')).toEqual([shot.assetId]);
  });

  test('limited access, which hides it, also after a restart', async () => {
    await setAccess('limited', [other]);
    expect(listed(app, 'dismissed')).toEqual([]);
    await app.stop();
    app = await launch(device);
    expect([listed(app), listed(app, 'dismissed')]).toEqual([[other.assetId], []]);

    await setAccess('full');
    expect(listed(app, 'dismissed')).toEqual([shot.assetId]);
  });

  test('access that was limited without the app hearing of it', async () => {
    photos.level = 'limited';
    await app.importer.scan();
    expect(statusOf(shot)).toBe('dismissed');
  });

  test.each([
    ['is limited', () => (photos.level = 'limited'), () => {}],
    ['goes and comes back', () => setAccess('limited'), () => setAccess('full')],
  ])('access that %s during the look-up', async (_, before, after) => {
    const { lookUp } = photos;
    skipInListing();
    jest.spyOn(photos, 'lookUp').mockImplementationOnce(async ids => {
      await before();
      return lookUp(ids).finally(after);
    });
    await app.importer.scan();
    expect(photos.lookUp).toHaveBeenCalledWith([shot.assetId]);
    expect(statusOf(shot)).toBe('dismissed');
  });
});

test('a tile goes when its id passes to a photo that is not a recent screenshot', async () => {
  photos.add({ assetId: other.assetId, fileName: 'IMG_1.jpg', createdAt: 0 });
  await catchUp();
  expect(listed(app)).toEqual([]);
});

test('Sliced lists what has slices and is still in the library, however old', async () => {
  await slice(app, shot, { markOriginal: true });
  await slice(app, other, { markOriginal: false });
  device.clock.time += 200 * DAY;
  await app.importer.scan();
  expect(listed(app, 'sliced')).toEqual(idsOf([shot, other]));

  app.importer.watchSliced();
  await setAccess('limited', [other]);
  expect(listed(app, 'sliced')).toEqual([other.assetId]);

  photos.removeElsewhere(other.assetId);
  await setAccess('full');
  expect(listed(app, 'sliced')).toEqual([shot.assetId]);
  expect(statusOf(shot)).toBe('pendingDeletion');
});
