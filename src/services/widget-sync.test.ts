import { launch, launchWithTasks, settle } from '../../test/launch';

test('the widget follows the top open task, down to "All clear"', async () => {
  const { app, device, tasks } = await launchWithTasks(['A', 'B']);
  expect(device.widget.snapshot).toEqual({
    taskId: tasks[0].id,
    title: 'A',
    thumbUri: tasks[0].thumbUri,
    updatedAt: new Date(device.now()).toISOString(),
  });

  app.tasks.update(tasks[0].id, { status: 'done' });
  await settle();
  expect(device.widget.snapshot.title).toBe('B');

  await app.taskRemoval.remove(tasks[1].id);
  await settle();
  expect(device.widget.snapshot).toMatchObject({
    taskId: null,
    title: 'All clear',
    thumbUri: null,
  });
});

test('typing redraws once, at the latest when the user leaves the app', async () => {
  const { app, device, tasks } = await launchWithTasks(1);
  const publish = jest.spyOn(device.widget, 'publish');
  for (const title of ['P', 'Pa', 'Pay'])
    app.tasks.update(tasks[0].id, { title, titleEdited: true });
  device.leaveApp();
  await settle();
  expect(publish.mock.calls.map(([snapshot]) => snapshot.title)).toEqual(['Pay']);
});

test('a launch rewrites it, and never says "All clear" on the way', async () => {
  const { device } = await launchWithTasks(['A']);
  const publish = jest.spyOn(device.widget, 'publish');
  await launch(device);
  expect(publish.mock.calls.map(([snapshot]) => snapshot.title)).toEqual(['A']);
});

test('a lost thumbnail leaves the title, and a broken widget fails no change', async () => {
  const { app, device, tasks } = await launchWithTasks(['A', 'B']);
  const publish = jest.spyOn(device.widget, 'publish').mockRejectedValueOnce(new Error('No file'));
  await app.taskRemoval.remove(tasks[0].id);
  await settle();
  expect(device.widget.snapshot).toMatchObject({ title: 'B', thumbUri: null });

  publish.mockRejectedValue(new Error('No app group'));
  await app.taskRemoval.remove(tasks[1].id);
  expect((await launch(device)).tasks.getState().inOrder.length).toBe(0);
});
