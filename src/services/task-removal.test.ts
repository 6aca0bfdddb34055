import { launch, launchWithTasks } from '../../test/launch';

test("a slice outlives a restore of its original that couldn't be stored", async () => {
  const { app, device, tasks, sources } = await launchWithTasks(1);
  device.writes.fails = write => write.startsWith('set ');
  await expect(app.taskRemoval.remove(tasks[0].id, sources[0])).rejects.toThrow('ENOSPC');
  expect(device.files.kept.has(tasks[0].sliceUri)).toBe(true);

  device.writes.fails = () => false;
  await app.taskRemoval.remove(tasks[0].id, sources[0]);
  expect((await launch(device)).screenshots.get(sources[0].assetId).status).toBe('new');
  expect(device.files.kept.size).toBe(0);
});
