import { createFakeDevice, DAY } from '../../test/fake-device';
import { addAged, catchUp, listed } from '../../test/importing';
import { idsOf } from '../../test/marked-originals';
import { launch, settle, slice } from '../../test/launch';
import { createApp } from './create-app';

jest.useFakeTimers();

let device;
let photos;
beforeEach(() => {
  device = createFakeDevice();
  photos = device.photos;
});

/** Runs `happening` once that page has been read, before the app gets it. */
function duringPage(number, happening) {
  const list = photos.listScreenshots;
  let pages = 0;
  return jest.spyOn(photos, 'listScreenshots').mockImplementation(async (...query) => {
    const page = await list(...query);
    if (++pages === number) await happening();
    return page;
  });
}

describe('a scan runs', () => {
  test('at launch, and lists the window newest first', async () => {
    const [older, newer] = addAged(device, 29, 0, 31);
    expect(listed(await launch(device))).toEqual(idsOf([newer, older]));
  });

  test('on return to the app, which also moves the window on', async () => {
    const [ageing] = addAged(device, 29);
    const app = await launch(device);
    device.clock.time += 2 * DAY;
    const taken = photos.add();
    device.returnToApp();
    await settle();
    expect(listed(app)).toEqual([taken.assetId]);
    expect(app.screenshots.get(ageing.assetId).status).toBe('new');
  });

  test('once for the several events of one capture', async () => {
    const app = await launch(device);
    const list = jest.spyOn(photos, 'listScreenshots');
    const taken = photos.add();
    photos.changes.emit();
    photos.changes.emit();
    await catchUp();
    expect(listed(app)).toEqual([taken.assetId]);
    expect(list).toHaveBeenCalledTimes(1);
  });

  test('when the window changes, and for no other setting', async () => {
    const shots = addAged(device, 1, 20, 80);
    const app = await launch(device);
    const list = jest.spyOn(photos, 'listScreenshots');
    app.settings.update({ lastCandidatesVisit: device.now() });
    await settle();
    expect(list).not.toHaveBeenCalled();

    app.settings.update({ importDays: 90 });
    await settle();
    expect(listed(app)).toEqual(idsOf(shots));
    app.settings.update({ importDays: 7 });
    expect(listed(app)).toEqual([shots[0].assetId]);
  });

  test('alone, and once more for all that changed meanwhile', async () => {
    const app = await launch(device);
    let finishPage;
    const list = duringPage(1, () => new Promise(resolve => (finishPage = resolve)));
    void app.importer.scan();
    await settle();
    for (const age of [2, 1]) {
      addAged(device, age);
      await catchUp();
    }
    expect(list).toHaveBeenCalledTimes(1);

    finishPage();
    await settle();
    expect(list).toHaveBeenCalledTimes(2);
    expect(listed(app)).toHaveLength(2);
  });

  test('never without access', async () => {
    photos.level = 'denied';
    const list = jest.spyOn(photos, 'listScreenshots');
    const app = await launch(device);
    expect(list).not.toHaveBeenCalled();
    expect(app.importer.scans.getState().failure).toBeNull();
  });
});

describe('over several pages', () => {
  let shots;
  beforeEach(() => {
    photos.pageSize = 2;
    shots = addAged(device, 1, 2, 3, 4, 5, 6, 7);
  });

  test('the first shows while the rest are read', async () => {
    duringPage(2, () => new Promise(() => {}));
    const app = await launch(device);
    expect(listed(app)).toEqual(idsOf(shots.slice(0, 2)));
    expect(app.importer.scans.getState().isImportingMore).toBe(true);
  });

  test('the stored grid shows before any of them', async () => {
    await (await launch(device)).stop();
    const app = createApp(device);
    await app.open();
    expect(listed(app)).toEqual(idsOf(shots));
  });

  test('a lost cursor starts the listing again', async () => {
    duringPage(1, () => photos.removeElsewhere(shots[1].assetId));
    const app = await launch(device);
    expect(listed(app)).toContain(shots[6].assetId);
    expect(app.importer.scans.getState()).toMatchObject({ failure: null, isImportingMore: false });
  });

  test('a cursor that is always lost ends in a failure, not a loop', async () => {
    jest.spyOn(photos, 'listScreenshots').mockResolvedValue('cursorLost');
    const app = await launch(device);
    expect(app.importer.scans.getState().failure).toBe('The photo library kept changing.');
  });

  test('a bad asset is left out, and one of size 0×0 is not', async () => {
    shots[2].height = NaN;
    Object.assign(shots[3], { width: 0, height: 0 });
    expect(listed(await launch(device))).toEqual(idsOf(shots.filter(shot => shot !== shots[2])));
  });

  test('a failure keeps what was found and says why, until a scan succeeds', async () => {
    duringPage(4, () => Promise.reject(new Error('The library is busy')));
    const app = await launch(device);
    expect(listed(app)).toEqual(idsOf(shots.slice(0, 6)));
    expect(app.importer.scans.getState().failure).toBe('The library is busy.');

    await app.importer.scan();
    expect(listed(app)).toEqual(idsOf(shots));
    expect(app.importer.scans.getState().failure).toBeNull();
  });

  test('a decision stands, also when the scan brings an edit of that file', async () => {
    const app = await launch(device);
    shots[4].height = 900;
    duringPage(4, () => app.decide([shots[4]], 'dismissed'));
    await app.importer.scan();
    expect(app.screenshots.get(shots[4].assetId)).toMatchObject({
      status: 'dismissed',
      height: 900,
    });
  });

  test('a page from before a deletion does not bring that screenshot back', async () => {
    const app = await launch(device);
    app.decide([shots[0]], 'pendingDeletion');
    const everListed = new Set();
    app.importer.lists.subscribe('toReview', () => listed(app).forEach(id => everListed.add(id)));
    duringPage(1, () => {
      photos.removeElsewhere(shots[0].assetId);
      return catchUp();
    });
    await app.importer.scan();
    expect(app.screenshots.get(shots[0].assetId).status).toBe('deleted');
    expect([...everListed]).toEqual(idsOf(shots.slice(1)));
  });

  test('nothing is stored once the data has been wiped', async () => {
    const app = await launch(device);
    photos.add();
    duringPage(1, app.wipe);
    await app.importer.scan();
    await settle();
    expect(device.storage.values.size).toBe(0);
  });
});

test('records past 90 days are dropped, unless a mark or a task needs them', async () => {
  const [untouched, dismissed, pending, sliced, deleted, younger] = addAged(
    device,
    2,
    2,
    2,
    2,
    2,
    0,
  );
  const first = await launch(device);
  first.decide([dismissed, younger], 'dismissed');
  first.decide([pending], 'pendingDeletion');
  await slice(first, sliced, { markOriginal: false });
  await slice(first, deleted, { markOriginal: false });
  photos.removeElsewhere(deleted.assetId);
  await catchUp();
  await first.stop();

  device.clock.time += 89.5 * DAY;
  const [recent] = addAged(device, 1.25);
  const app = createApp(device);
  await app.open();
  await app.importer.scan();
  // Until the tasks have loaded, any record may have one.
  expect(app.screenshots.get(untouched.assetId)).toBeDefined();

  await app.start();
  await app.stop();
  const kept = app.screenshots.getState().inOrder.map(shot => shot.assetId);
  expect(kept.sort()).toEqual(idsOf([pending, sliced, younger, recent]));
});

test('decisions outlast a clock that is set far ahead and back', async () => {
  const shots = addAged(device, 0, 29);
  const app = await launch(device);
  app.decide(shots, 'dismissed');

  device.clock.time += 400 * DAY;
  const takenMeanwhile = photos.add();
  await app.importer.scan();
  device.clock.time -= 400 * DAY;
  await app.importer.scan();
  expect(listed(app, 'dismissed')).toEqual(idsOf(shots));
  expect(listed(app)).toEqual([takenMeanwhile.assetId]);
});

test('7,000 screenshots are stored in a few batches, and a scan that finds nothing new writes nothing', async () => {
  addAged(device, ...Array.from({ length: 7000 }, (_, index) => index / 250));
  const app = createApp(device);
  await app.open();
  const batches = [];
  app.screenshots.subscribe(({ inOrder }) => batches.push(inOrder.length));
  await app.start();
  await settle();
  const grid = app.importer.lists.get('toReview');
  expect(grid).toHaveLength(7000);
  expect(batches).toEqual([200, 400, 800, 1600, 3200, 6400, 7000]);

  device.writes.log.length = 0;
  const lookUp = jest.spyOn(photos, 'lookUp');
  device.clock.time += 60_000;
  await app.importer.scan();
  await settle();
  expect(device.writes.log).toEqual([]);
  expect(lookUp).not.toHaveBeenCalled();
  expect(app.importer.lists.get('toReview')).toBe(grid);
});
