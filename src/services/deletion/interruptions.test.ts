import type { App } from '@/services/create-app';
import { killable } from '../../../test/killable';
import { launch, settle, slice } from '../../../test/launch';
import { idsOf, launchWithMarked, markedIn, tapDelete } from '../../../test/marked-originals';

/** Four marked originals, two of them sliced, and a fifth that was restored. */
async function prepare() {
  const { app: first, device, photos, shots } = await launchWithMarked(5);
  await slice(first, shots[0]!);
  await slice(first, shots[1]!);
  first.decide([shots[4]!], 'new');
  await settle();
  await first.stop();

  const process = killable(device);
  const app = await launch(process.device);
  const taskIds = app.tasks.getState().inOrder.map(task => task.id);
  const slices = new Map(device.files.kept);
  device.writes.log.length = 0;

  /** Exactly the photos that are left are still marked, and every slice is as it was. */
  function expectSettled(running: App) {
    const left = [...photos.assets.keys()];
    expect(left).toContain('5');
    expect(idsOf(markedIn(running)).sort()).toEqual(left.filter(id => id !== '5'));
    expect(running.tasks.getState().inOrder.map(task => task.id)).toEqual(taskIds);
    expect(device.files.kept).toEqual(slices);
  }

  async function expectRecovery() {
    device.writes.fails = () => false;
    photos.confirmsDeletion = async () => true;
    const requests = photos.deleteRequests.length;
    const next = await launch(device);
    expectSettled(next);
    expect(photos.deleteRequests).toHaveLength(requests);

    await tapDelete(next, markedIn(next));
    expect([...photos.assets.keys()]).toEqual(['5']);
    expectSettled(next);
  }

  const deleteAll = () => tapDelete(app, markedIn(app));
  return { app, device, photos, kill: process.kill, deleteAll, expectSettled, expectRecovery };
}

async function everyWrite() {
  const { device, deleteAll } = await prepare();
  await deleteAll();
  await settle();
  const { log } = device.writes;
  expect(log.filter(write => write.startsWith('delete photo'))).toHaveLength(4);
  expect(log.filter(write => write.includes('screenshots/'))).toHaveLength(4);
  return [...log.keys()];
}

it('settles every mark after a kill at any write', async () => {
  for (const index of await everyWrite()) {
    // The system may or may not go on deleting once the app is dead.
    for (const systemCarriesOn of [true, false]) {
      const { device, kill, deleteAll, expectRecovery } = await prepare();
      let attempts = 0;
      device.writes.fails = write => {
        if (attempts++ < index) return false;
        kill();
        return !(systemCarriesOn && write.startsWith('delete photo'));
      };

      void deleteAll();
      await settle();
      expect(attempts).toBeGreaterThan(index);
      await expectRecovery();
    }
  }
});

it.each([true, false])('settles every mark after a kill at the prompt, answered %s', async yes => {
  const { photos, kill, deleteAll, expectRecovery } = await prepare();
  photos.confirmsDeletion = async () => kill() ?? yes;

  void deleteAll();
  await settle();
  expect(photos.assets.size).toBe(yes ? 1 : 5);
  await expectRecovery();
});

// Android drops the answer only when it destroys the activity, which also ends the run.
it('can delete again in the run after a request that is never answered', async () => {
  const { app, photos, deleteAll, expectRecovery } = await prepare();
  photos.confirmsDeletion = () => new Promise(() => {});

  void deleteAll();
  await settle();
  expect(photos.deleteRequests).toHaveLength(1);
  await app.stop();
  await expectRecovery();
});

it.each(['once', 'from then on'])('reports the truth when any write fails %s', async how => {
  for (const index of await everyWrite()) {
    const { app, device, photos, kill, deleteAll, expectSettled, expectRecovery } = await prepare();
    let attempts = 0;
    device.writes.fails = () => (how === 'once' ? attempts++ === index : attempts++ >= index);

    const report = await deleteAll();
    await settle();
    const failed = photos.assets.size - 1;
    expect(report).toMatchObject({ deleted: 4 - failed, failed });
    expectSettled(app);

    kill();
    await expectRecovery();
  }
});
