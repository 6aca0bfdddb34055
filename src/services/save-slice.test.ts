import { createFakeDevice, DAY } from '../../test/fake-device';
import { launch, settle, slice } from '../../test/launch';

async function withScreenshot() {
  const device = createFakeDevice();
  const source = device.photos.add({ createdAt: device.now() - DAY });
  const app = await launch(device);
  return { device, source, app, status: () => app.screenshots.get(source.assetId).status };
}

test('the file is stored first, then the task, and the original is marked last', async () => {
  const { device, app, source, status } = await withScreenshot();
  device.writes.log.length = 0;
  const task = await slice(app, source, { band: { top: 1200, bottom: 1800 } });
  await settle();

  expect(device.writes.log.slice(0, 4)).toEqual([
    `keep ${task.sliceUri}`,
    `keep ${task.thumbUri}`,
    expect.stringContaining('set tearoff/tasks/'),
    expect.stringContaining('set tearoff/screenshots/'),
  ]);
  expect(task).toMatchObject({
    sourceAssetId: source.assetId,
    sourceFileName: source.fileName,
    capturedAt: source.createdAt,
    sliceWidth: 1170,
    sliceHeight: 600,
    title: 'Screenshot task 4 May 2027',
    status: 'open',
  });
  expect(status()).toBe('pendingDeletion');
});

test('the slice is the whole band at quality 0.85, and a picked image marks nothing', async () => {
  const { device, app, source, status } = await withScreenshot();
  const { image } = await device.images.open(device.photos.uriOf(source.assetId));
  const render = jest.spyOn(image, 'render');
  const band = { top: 100, bottom: 2100 };
  const task = await app.saveSlice({ image, band, source: null, markOriginal: true });

  expect(render.mock.calls).toEqual([
    [{ rows: band, quality: 0.85 }],
    [{ rows: { top: 100, bottom: 685 }, size: { width: 720, height: 360 }, quality: 0.8 }],
  ]);
  expect(task.sourceAssetId).toBeNull();
  expect(status()).toBe('new');
});

test('the toggle at the latest save decides, and each new task goes on top', async () => {
  const { app, source, status } = await withScreenshot();
  const first = await slice(app, source, { markOriginal: true });
  const second = await slice(app, source, { markOriginal: false });
  expect(status()).toBe('sliced');
  expect(app.screenshots.get(source.assetId).markedAt).toBeNull();
  expect(app.tasks.getState().inOrder.map(task => task.id)).toEqual([second.id, first.id]);
});

test.each(['keep ', 'set tearoff/tasks/'])(
  'a save that fails at "%s" leaves nothing behind',
  async failing => {
    const { device, app, source, status } = await withScreenshot();
    const shown = jest.fn();
    app.tasks.subscribe(shown);
    device.writes.fails = write => write.startsWith(failing);

    await expect(slice(app, source)).rejects.toThrow('ENOSPC');
    expect(shown).not.toHaveBeenCalled();
    expect(status()).toBe('new');
    expect([device.files.kept.size, device.files.temporary.size]).toEqual([0, 0]);
  },
);
