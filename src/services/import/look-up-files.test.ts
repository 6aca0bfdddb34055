import { tasksSlicedFrom } from '@/stores/tasks';
import { createFakeDevice, DAY } from '../../../test/fake-device';
import { listed } from '../../../test/importing';
import { launch, settle, slice } from '../../../test/launch';
import { launchWithMarked, markedIn, tapDelete, whileAway } from '../../../test/marked-originals';

jest.useFakeTimers();

async function launchWithOriginal(daysOld, markOriginal = false) {
  const device = createFakeDevice();
  const original = device.photos.add();
  const app = await launch(device);
  const task = await slice(app, original, { markOriginal });
  await whileAway(device, () => (device.clock.time += daysOld * DAY));
  const change = changes => device.photos.add({ ...original, ...changes });
  const taskCount = () =>
    tasksSlicedFrom(app.tasks.getState(), device.photos.assets.get(original.assetId)).length;
  return { device, app, original, task, change, taskCount };
}

const RENAME = { fileName: 'Bill.png' };

describe.each([1, 200])('an original that is %i days old', daysOld => {
  test.each([false, true])('keeps its tasks through a rename (marked: %s)', async isMarked => {
    const { device, app, change, taskCount } = await launchWithOriginal(daysOld, isMarked);
    await whileAway(device, () => change(RENAME));
    app.importer.watchSliced();
    await settle();

    expect([taskCount(), listed(app, 'sliced'), markedIn(app)]).toEqual([1, ['1'], []]);
  });

  test('is found from its task after a rename while the app was closed', async () => {
    const { device, app, task, change } = await launchWithOriginal(daysOld);
    await app.stop();
    change(RENAME);
    const { deletion, tasks } = await launch(device);

    expect(await deletion.originalOf(tasks.get(task.id))).toMatchObject({
      state: 'present',
      shot: { ...RENAME, status: 'sliced' },
    });
    expect(tasks.get(task.id).sourceFileName).toBe(RENAME.fileName);
  });

  test('is not deleted if it was renamed just before the tap', async () => {
    const { device, app, change } = await launchWithOriginal(daysOld, true);
    change(RENAME);

    expect(await tapDelete(app, markedIn(app))).toMatchObject({ deleted: 0, replaced: 1 });
    expect(device.photos.deleteRequests).toEqual([]);
  });

  test('leaves no task to a file that gets its id', async () => {
    const { device, app, original, task, change, taskCount } = await launchWithOriginal(daysOld);
    await whileAway(device, () => change({ ...RENAME, createdAt: original.createdAt + 1 }));

    expect((await app.deletion.originalOf(task)).state).toBe('gone');
    expect(taskCount()).toBe(0);
  });
});

test('a dismissed screenshot stays dismissed through a rename', async () => {
  const { device, app, original, change } = await launchWithOriginal(1);
  app.decide([original], 'dismissed');
  await whileAway(device, () => change(RENAME));

  expect([listed(app), listed(app, 'dismissed')]).toEqual([[], ['1']]);
});

test('a marked screenshot whose time changes is up for review again at once', async () => {
  const { device, app, shots } = await launchWithMarked(1);
  await whileAway(device, () => device.photos.add({ ...shots[0], createdAt: device.now() + 1 }));

  expect([listed(app), markedIn(app)]).toEqual([['1'], []]);
});

test.each([
  ['the same file', {}, { status: 'sliced', markedAt: null }],
  ['a renamed file', RENAME, { status: 'sliced', ...RENAME }],
  ['no other file with its id and name', { createdAt: 5 }, null],
])("an old original's lost record is rebuilt for %s", async (_, changes, shot) => {
  const { app, task, change } = await launchWithOriginal(200);
  app.screenshots.remove(['1']);
  change(changes);

  expect(await app.deletion.originalOf(task)).toMatchObject({ shot });
});
