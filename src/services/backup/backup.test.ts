import { strToU8, unzipSync, zipSync } from 'fflate';
import { createFakeDevice, DAY } from '../../../test/fake-device';
import { listed } from '../../../test/importing';
import { launch, launchWithTasks, settle } from '../../../test/launch';

async function exportFrom(app) {
  const share = jest.spyOn(app.device.system, 'share');
  await app.backup.share();
  expect(share).toHaveBeenLastCalledWith('file:///cache/tearoff-2027-05-04.zip', 'application/zip');
  return app.device.files.read(share.mock.lastCall[0]);
}

function importInto(app, bytes) {
  const uri = app.device.files.addTemporary('picked', bytes);
  app.device.pickers.pickFile = async () => ({ uri, name: 'mine.zip' });
  return app.backup.pickAndImport();
}

const zipOf = manifest => zipSync({ 'tearoff-backup.json': strToU8(JSON.stringify(manifest)) });

test('export, wipe and import gives the same tasks and bytes, and no deletion marks', async () => {
  const { app, device, tasks, sources } = await launchWithTasks(['Café 😀', 'B', 'C']);
  // Bytes that a zip reader could take for the end of an entry.
  device.files.kept.set(
    tasks[1].sliceUri,
    strToU8('..PK\x07\x08..PK\x03\x04..PK\x05\x06'.repeat(9)),
  );
  const files = new Map(device.files.kept);
  const backup = await exportFrom(app);
  await app.wipe();

  expect(await importInto(await launch(device), backup)).toEqual({ added: 3, alreadyHere: 0 });
  expect(device.files.kept).toEqual(files);
  expect(device.files.temporary.size).toBe(0);
  const restarted = await launch(device);
  expect(restarted.tasks.getState().inOrder).toEqual(tasks);
  expect(restarted.screenshots.get(sources[0].assetId).status).toBe('new');
});

test('an import finds the originals that are too old for a scan', async () => {
  const { app, device, sources } = await launchWithTasks(2);
  const backup = await exportFrom(app);
  await app.wipe();
  device.clock.time += 200 * DAY;
  device.photos.removeElsewhere(sources[1].assetId);

  const restored = await launch(device);
  await importInto(restored, backup);
  await settle();
  expect(listed(restored, 'sliced')).toEqual([sources[0].assetId]);
  expect(restored.screenshots.getState().inOrder).toMatchObject([{ status: 'sliced' }]);
});

test('an empty file is left out, like a missing one', async () => {
  const { app, device, tasks } = await launchWithTasks(1);
  device.files.kept.set(tasks[0].sliceUri, new Uint8Array());
  expect(Object.keys(unzipSync(await exportFrom(app)))).toEqual([
    'tearoff-backup.json',
    `slices/${tasks[0].thumbUri}`,
  ]);
});

test('a backup that another tool packed again imports the same', async () => {
  const { app, device, tasks } = await launchWithTasks(2);
  const other = await launch(createFakeDevice());
  await importInto(other, zipSync(unzipSync(await exportFrom(app))));
  expect(other.tasks.getState().inOrder).toEqual(tasks);
  expect(other.device.files.kept).toEqual(device.files.kept);
});

test('an import adds lost tasks and files, and overwrites nothing', async () => {
  const { app, device, tasks } = await launchWithTasks(4);
  device.files.kept.delete(tasks[3].sliceUri);
  const backup = await exportFrom(app);
  app.tasks.update(tasks[0].id, { note: 'Newer' });
  device.files.kept.set(tasks[0].sliceUri, strToU8('newer'));
  const expected = new Map(device.files.kept);
  await app.taskRemoval.remove(tasks[1].id);
  device.files.kept.delete(tasks[2].sliceUri);
  device.files.kept.set(tasks[2].thumbUri, new Uint8Array());

  expect(await importInto(app, backup)).toEqual({ added: 1, alreadyHere: 3 });
  expect(app.tasks.get(tasks[0].id).note).toBe('Newer');
  expect(device.files.kept).toEqual(expected);
});

test('after the store came back empty, an import gives recovered tasks their records back', async () => {
  const { app, device, tasks } = await launchWithTasks(2);
  tasks.forEach(task => app.taskEditing.setNote(task.id, 'From the backup'));
  const backup = await exportFrom(app);
  await app.stop();
  device.storage.values.clear();

  const recovered = await launch(device);
  recovered.taskEditing.setNote(tasks[1].id, 'Typed since');
  expect(await importInto(recovered, backup)).toEqual({ added: 1, alreadyHere: 1 });
  expect(tasks.map(task => recovered.tasks.get(task.id).note)).toEqual([
    'From the backup',
    'Typed since',
  ]);
});

test('text that is recognized during an import does not undo it', async () => {
  const { app, device, tasks } = await launchWithTasks(1);
  const [{ id }] = tasks;
  app.taskEditing.setNote(id, 'From the backup');
  const backup = await exportFrom(app);
  await app.stop();
  device.storage.values.clear();

  const recovered = await launch(device);
  const { multiSet } = device.storage;
  jest.spyOn(device.storage, 'multiSet').mockImplementationOnce(entries => {
    recovered.tasks.update(id, { ocrText: 'Read meanwhile' });
    return multiSet(entries);
  });
  await importInto(recovered, backup);
  await recovered.stop();
  expect((await launch(device)).tasks.get(id).note).toBe('From the backup');
});

function withLastSliceAltered(backup) {
  const altered = backup.slice();
  altered[Buffer.from(backup).lastIndexOf('"width"')] ^= 1;
  return altered;
}

test.each([
  ["isn't a zip file, or is incomplete", () => new Uint8Array()],
  ["isn't a zip file, or is incomplete", () => strToU8('Shopping list: '.repeat(9))],
  ["isn't a zip file, or is incomplete", backup => backup.slice(0, -30)],
  ["isn't a Tearoff backup", () => zipSync({ 'holiday.jpg': strToU8('sun') })],
  ['is from a newer version of Tearoff', () => zipOf({ format: 2 })],
  ['is damaged', withLastSliceAltered],
  ['is damaged', (_, task) => zipOf({ format: 1, tasks: [{ ...task, note: 'n'.repeat(2001) }] })],
  ['is damaged', backup => backup.slice(40)],
  ['is damaged', (_, task) => zipOf({ format: 1, tasks: [task, task] })],
  ['is damaged', (_, task) => zipOf({ format: 1, tasks: [{ ...task, sliceUri: '../a-b.jpg' }] })],
  ['is damaged', (_, task) => zipOf({ format: 1, tasks: [{ ...task, sliceUri: 'not-mine.jpg' }] })],
])('a file that %s is refused by name, and nothing changes (%#)', async (reason, spoil) => {
  const { app, tasks } = await launchWithTasks(2);
  const bytes = spoil(await exportFrom(app), tasks[0]);
  const other = await launch(createFakeDevice());
  other.device.writes.log.length = 0;

  await expect(importInto(other, bytes)).rejects.toThrow(`“mine.zip” ${reason}.`);
  expect(other.device.writes.log).toEqual([]);
  expect(other.device.files.temporary.size).toBe(0);
});

test('an oversized file is refused without being read', async () => {
  const app = await launch(createFakeDevice());
  const reader = { size: 5e9, read: jest.fn(), close: jest.fn() };
  app.device.files.openReader = async () => reader;
  await expect(importInto(app, strToU8('x'))).rejects.toThrow(
    '“mine.zip” is over the limit of 4 GB',
  );
  expect(reader.read).not.toHaveBeenCalled();
  expect(reader.close).toHaveBeenCalled();
});

test('an import that runs out of space takes back what it added', async () => {
  const backup = await exportFrom((await launchWithTasks(3)).app);
  const app = await launch(createFakeDevice());
  app.device.writes.fails = write => write.startsWith('set ');
  await expect(importInto(app, backup)).rejects.toThrow('ENOSPC');
  expect([app.tasks.getState().inOrder.length, app.device.files.kept.size]).toEqual([0, 0]);
});

// When Android recreates the activity, the next run opens the store without waiting for this one.
test('an import whose run has ended adds nothing', async () => {
  const backup = await exportFrom((await launchWithTasks(1)).app);
  const app = await launch(createFakeDevice());
  const { files, writes } = app.device;
  const { openReader } = files;
  files.openReader = uri => (void app.stop(), openReader(uri));
  writes.log.length = 0;

  await expect(importInto(app, backup)).rejects.toThrow('The app is restarting');
  expect([writes.log, files.temporary.size]).toEqual([[], 0]);
});

function whileFilesMoveIn({ device: { files } }, interrupt) {
  const { keep } = files.slices;
  files.slices.keep = (uri, name) => (interrupt(), keep(uri, name));
}

test('a run that ends as the files move in stores no tasks, and leaves them to recovery', async () => {
  const backup = await exportFrom((await launchWithTasks(1)).app);
  const app = await launch(createFakeDevice());
  whileFilesMoveIn(app, () => void app.stop());

  await expect(importInto(app, backup)).rejects.toThrow('The app is restarting');
  expect([app.tasks.getState().inOrder, app.device.files.kept.size]).toEqual([[], 2]);
});

test('a note typed into a recovered task during an import stays', async () => {
  const { app, device, tasks } = await launchWithTasks(2);
  const backup = await exportFrom(app);
  await app.stop();
  device.storage.values.clear();
  device.files.kept.delete(tasks[1].sliceUri);
  const recovered = await launch(device);
  whileFilesMoveIn(recovered, () => recovered.taskEditing.setNote(tasks[0].id, 'Mine'));

  await importInto(recovered, backup);
  expect(recovered.tasks.get(tasks[0].id).note).toBe('Mine');
});
