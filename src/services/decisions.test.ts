import { createFakeDevice, DAY } from '../../test/fake-device';
import { launch } from '../../test/launch';

test('undo puts back only what has not been decided again since', async () => {
  const device = createFakeDevice();
  const [one, other] = [device.photos.add(), device.photos.add()];
  const { decide, screenshots } = await launch(device);
  const markedAt = device.now();
  decide([one, other], 'pendingDeletion');
  device.clock.time += 1000;

  const { undo } = decide([one, other], 'new');
  decide([other], 'dismissed');
  undo();
  expect(screenshots.get(one.assetId)).toMatchObject({ status: 'pendingDeletion', markedAt });
  expect(screenshots.get(other.assetId)).toMatchObject({ status: 'dismissed', markedAt: null });
});

test('a decision about one file never lands on another with the same id', async () => {
  const device = createFakeDevice();
  const { assetId } = device.photos.add();
  const { decide, screenshots } = await launch(device);
  decide([{ assetId, fileName: 'an earlier file.png' }], 'pendingDeletion');
  expect(screenshots.get(assetId).status).toBe('new');
});

test('undo brings a mark back even if a scan has dropped its old record', async () => {
  const device = createFakeDevice();
  const shot = device.photos.add();
  const { decide, importer, screenshots } = await launch(device);
  decide([shot], 'pendingDeletion');
  device.clock.time += 100 * DAY;

  const { undo } = decide([shot], 'new');
  await importer.scan();
  expect(screenshots.get(shot.assetId)).toBeUndefined();
  undo();
  expect(screenshots.get(shot.assetId).status).toBe('pendingDeletion');
});
