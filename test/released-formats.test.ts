import { createFakeDevice } from './fake-device';
import formatOne from './fixtures/store-format-1.json';
import { launch } from './launch';

// A fixture is what users have on their phones. Never edit one: add a migration.

const recordsOf = name =>
  Object.entries(formatOne).flatMap(([key, value]) => (key.includes(`/${name}/`) ? value : []));

test('a store of format 1 opens whole', async () => {
  const device = createFakeDevice();
  for (const [key, value] of Object.entries(formatOne)) {
    device.storage.values.set(key, JSON.stringify(value));
  }
  for (const { assetId, fileName, createdAt, width, height, status } of recordsOf('screenshots')) {
    if (status !== 'deleted') device.photos.add({ assetId, fileName, createdAt, width, height });
  }

  const { tasks, screenshots, settings, disk } = await launch(device);
  expect(tasks.getState().inOrder).toMatchObject(recordsOf('tasks'));
  expect(screenshots.getState().inOrder).toMatchObject(recordsOf('screenshots'));
  expect(settings.getState()).toMatchObject(formatOne['tearoff/settings']);
  expect(disk.health.getState().foundDamage).toBe(false);
});
