import { createApp } from '@/services/create-app';
import { DAY } from '../../test/fake-device';
import { launch, launchWithTasks, settle } from '../../test/launch';

test('when the store comes back empty, every slice becomes a task again', async () => {
  const { device, app, tasks } = await launchWithTasks(25);
  await app.stop();
  const files = new Set(device.files.kept.keys());
  device.storage.values.clear();
  device.files.kept.delete(tasks[0].thumbUri);
  device.clock.time += DAY;

  const restarted = await launch(device);
  expect(restarted.recovery.report.getState().recovered).toBe(25);
  for (const { id, title, ocrText, createdAt, sliceHeight, thumbUri } of tasks) {
    expect(restarted.tasks.get(id)).toMatchObject({
      title,
      ocrText,
      createdAt,
      sliceHeight,
      thumbUri,
    });
  }
  expect(new Set(device.files.kept.keys())).toEqual(files);
  expect(device.images.opened.size).toBe(0);
  expect((await launch(device)).recovery.report.getState().recovered).toBe(0);
});

test('a slice that cannot be opened is left where it is', async () => {
  const { device } = await launchWithTasks(0);
  device.files.kept.set('abc-123.jpg', new Uint8Array([1, 2, 3]));
  expect((await launch(device)).tasks.getState().inOrder.length).toBe(0);
  expect(device.files.kept.has('abc-123.jpg')).toBe(true);
});

test('a task whose files are gone keeps its text', async () => {
  const { device, tasks } = await launchWithTasks(1);
  device.files.kept.clear();
  expect((await launch(device)).tasks.get(tasks[0].id)).toEqual(tasks[0]);
});

test('an empty thumbnail is made again', async () => {
  const { device, app, tasks } = await launchWithTasks(1);
  await app.stop();
  device.storage.values.clear();
  device.files.kept.set(tasks[0].thumbUri, new Uint8Array());

  await launch(device);
  expect(device.files.slices.hasBytes(tasks[0].thumbUri)).toBe(true);
});

test.each([0, 20])('text is read while recovery has got no further than %i slices', async count => {
  const { device, app, tasks } = await launchWithTasks(25);
  app.tasks.update(tasks[0].id, { ocrState: 'pending' });
  app.tasks.remove(tasks.slice(1).map(task => task.id));
  await app.stop();
  const { open } = device.images;
  let opens = 0;
  device.images.open = uri =>
    opens++ < count ? settle().then(() => open(uri)) : new Promise(() => {});

  const restarted = createApp(device);
  await restarted.open();
  void restarted.start();
  while (opens <= count) await settle();
  await settle();
  const states = restarted.tasks.getState().inOrder.map(task => task.ocrState);
  expect(states).toEqual(Array(count + 1).fill('done'));
  void restarted.stop();
});
