import { launch, launchWithTasks, settle, slice } from '../../test/launch';

test('a wipe clears the store, slices, caches and widget, and leaves photos and events', async () => {
  const { app, device, tasks } = await launchWithTasks(2);
  await app.calendarEvents.add(tasks[0], { title: 'Pay', start: '2027-05-12' }, 'home');
  app.settings.update({ importDays: 7 });
  device.storage.values.set('tearoff/damaged/1/tasks/3', 'private text');
  device.files.addTemporary('tile.jpg', new Uint8Array([1]));
  const clearCaches = jest.spyOn(device.images, 'clearCaches');

  await app.wipe();
  expect([...device.storage.values, ...device.files.kept, ...device.files.temporary]).toEqual([]);
  expect(clearCaches).toHaveBeenCalled();
  expect(device.widget.snapshot.title).toBe('All clear');

  const fresh = await launch(device);
  expect(fresh.settings.getState().importDays).toBe(30);
  expect([device.photos.assets.size, device.calendar.events.size]).toEqual([2, 1]);
});

test('work that is still in flight writes nothing afterwards', async () => {
  const { app, device, tasks, sources } = await launchWithTasks(1);
  let answer;
  device.recognizer.recognize = () => new Promise(resolve => (answer = resolve));
  app.recognition.recognize(tasks[0].id);
  await settle();

  await Promise.allSettled([slice(app, sources[0]), app.wipe()]);
  const publish = jest.spyOn(device.widget, 'publish');
  answer(['Late text']);
  device.photos.add();
  device.returnToApp();
  await expect(slice(app, sources[0])).rejects.toThrow('restarting');
  await settle();

  expect([...device.storage.values, ...device.files.kept]).toEqual([]);
  expect(publish).not.toHaveBeenCalled();
});

test('a cache that will not clear is reported, and the app still opens', async () => {
  const { app, device } = await launchWithTasks(1);
  jest.spyOn(device.files, 'sweepTemporary').mockRejectedValue(new Error('Busy'));
  await expect(app.wipe()).rejects.toThrow('Busy');
  expect((await launch(device)).tasks.getState().inOrder.length).toBe(0);
});
