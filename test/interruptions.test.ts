import { killable } from './killable';
import { launch, launchWithTasks, settle, slice } from './launch';

const titlesOf = app =>
  app.tasks
    .getState()
    .inOrder.map(task => task.title)
    .join(' ');

/** Each change, from tasks titled "A B C". */
const CHANGES = {
  save: { make: (app, { spare }) => slice(app, spare), gives: 'New A B C' },
  edit: { make: (app, { tasks }) => app.taskEditing.setTitle(tasks[1].id, 'X'), gives: 'A X C' },
  reorder: {
    make: (app, { tasks }) => app.taskEditing.move(tasks[2].id, tasks[1].id),
    gives: 'A C B',
  },
  'delete a task': { make: (app, { tasks }) => app.taskRemoval.remove(tasks[1].id), gives: 'A C' },
  wipe: { make: app => app.wipe(), gives: '' },
};

const needsSpace = write => /^(set|keep) /.test(write);

/** Which writes fail, given how far past the chosen one they are. Each entry of a multiSet is one. */
const FAULTS = {
  'the app is killed at': (past, _write, kill) => past >= 0 && (kill(), true),
  'there is one failure at': past => past === 0,
  'the disk is full from': (past, write) => past >= 0 && needsSpace(write),
};

async function interrupt(change, fault, atWrite) {
  const { device, app: setUp, tasks } = await launchWithTasks(['A', 'B', 'C']);
  await setUp.stop();
  const spare = device.photos.add({ text: { 500: 'New' } });
  const { device: mortal, kill } = killable(device);
  const app = await launch(mortal);

  let writes = 0;
  device.writes.fails = write => fault(writes++ - atWrite, write, kill);
  let isShownAsDone = false;
  Promise.resolve(change.make(app, { tasks, spare })).then(
    () => (isShownAsDone = true),
    () => {},
  );
  await settle();

  // An app that still runs gets its room back, and retries.
  device.writes.fails = () => false;
  device.leaveApp();
  await settle();
  kill();
  return {
    restarted: await launch(device),
    device,
    spare,
    isShownAsDone,
    wasHit: writes > atWrite,
  };
}

describe.each(Object.entries(CHANGES))('%s', (name, change) => {
  test.each(Object.entries(FAULTS))('loses nothing when %s any write', async (when, fault) => {
    for (let atWrite = 0; ; atWrite++) {
      const { restarted, device, spare, isShownAsDone, wasHit } = await interrupt(
        change,
        fault,
        atWrite,
      );
      const tasks = restarted.tasks.getState().inOrder;

      // A keystroke or a drag shows at once, so a kill inside its one write can still undo it.
      const mayBeUndone =
        !isShownAsDone || (wasHit && when.includes('killed') && /edit|reorder/.test(name));
      expect(mayBeUndone ? ['A B C', change.gives] : [change.gives]).toContain(titlesOf(restarted));

      const files = tasks.flatMap(task => [task.sliceUri, task.thumbUri]).filter(Boolean);
      expect(new Set(device.files.kept.keys())).toEqual(new Set(files));
      expect(tasks.filter(task => task.ocrState !== 'done')).toEqual([]);
      if (restarted.screenshots.get(spare.assetId).status === 'pendingDeletion') {
        expect(tasks.map(task => task.sourceAssetId)).toContain(spare.assetId);
      }

      if (wasHit) continue;
      expect([atWrite > 0, titlesOf(restarted)]).toEqual([true, change.gives]);
      return;
    }
  });
});
