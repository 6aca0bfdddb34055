import fc from 'fast-check';
import type { FileIdentity } from '@/domain/screenshot';
import { createFakeDevice, DAY } from '../../../test/fake-device';
import { killable } from '../../../test/killable';
import { launch, settle, slice } from '../../../test/launch';
import { markedIn, whileAway } from '../../../test/marked-originals';

const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length];
const someOf = <Item>(items: readonly Item[], n: number) =>
  items.filter((_, index) => n % 3 === 0 || (n >> (index % 8)) & 1);

/** The app on a fake phone, beside a model of what its user has asked for. Files go by name. */
async function createWorld(systemConfirms: boolean) {
  const device = createFakeDevice();
  const { photos } = device;
  photos.deletion = { systemConfirms, recoverable: false };
  const marked = new Set<string>();
  const confirmed = new Set<string>();
  /** Every photo that the user hasn't removed in another app. */
  const taken = new Set<string>();
  const slices = new Map<string, Uint8Array>();
  const taskIds: string[] = [];
  let undoRestore = () => {};

  const inLibrary = () => [...photos.assets.values()];
  const exists = (name: string) => inLibrary().some(asset => asset.fileName === name);
  const take = (given = {}) => taken.add(photos.add(given).fileName);
  const known = () => app.screenshots.getState().inOrder.filter(shot => shot.status !== 'deleted');
  const note = (files: readonly FileIdentity[], isMarked: boolean) =>
    files.forEach(({ fileName }) => (isMarked ? marked.add(fileName) : marked.delete(fileName)));

  for (let count = 0; count < 6; count++) take();
  let process = killable(device);
  let app = await launch(process.device);

  function changeElsewhere(n: number, reuseId: boolean) {
    const asset = pick(inLibrary(), n);
    if (!asset) return;
    taken.delete(asset.fileName);
    photos.removeElsewhere(asset.assetId);
    if (reuseId) take({ assetId: asset.assetId });
  }

  async function restart() {
    process.kill();
    process = killable(device);
    app = await launch(process.device);
    undoRestore = () => {};
  }

  async function saveSlice(n: number, markOriginal: boolean) {
    const source = pick(
      known().filter(shot => exists(shot.fileName)),
      n,
    );
    if (!source) return;
    const task = await slice(app, source, { markOriginal });
    note([source], markOriginal);
    taskIds.push(task.id);
    for (const name of [task.sliceUri, task.thumbUri!])
      slices.set(name, device.files.kept.get(name)!);
  }

  async function tapDelete(n: number, answer: () => boolean) {
    // The screen may be stale, so the list holds unmarked screenshots as well.
    const listed = someOf(known(), n);
    const ask = async () => {
      const yes = answer();
      const wanted = listed.filter(({ fileName }) => yes && marked.has(fileName));
      wanted.forEach(({ fileName }) => confirmed.add(fileName));
      return yes;
    };
    photos.confirmsDeletion = systemConfirms ? ask : async () => true;
    await app.deletion.sliceAudit.run();
    void app.deletion.deleteOriginals(listed, ask);
    await settle();
  }

  const moves = {
    mark(n: number) {
      const files = someOf(known(), n);
      app.decide(files, 'pendingDeletion');
      note(files, true);
    },
    restore(n: number) {
      const files = someOf(markedIn(app), n);
      const { undo } = app.decide(files, 'new');
      note(files, false);
      undoRestore = () => {
        const untouched = known().filter(shot => shot.status === 'new');
        note(
          files.filter(file => untouched.some(shot => shot.fileName === file.fileName)),
          true,
        );
        undo();
      };
    },
    undo: () => undoRestore(),
    sliceAndMark: (n: number) => saveSlice(n, true),
    sliceAndKeep: (n: number) => saveSlice(n, false),
    delete: (n: number) => tapDelete(n, () => true),
    cancel: (n: number) => tapDelete(n, () => false),
    killAtPrompt: (n: number) => tapDelete(n, () => process.kill() ?? n % 2 === 0).then(restart),
    takeScreenshot: () => whileAway(device, take),
    // Neither is noticed until a later move, as when the change event is still on its way.
    removeElsewhere: (n: number) => changeElsewhere(n, false),
    reuseId: (n: number) => changeElsewhere(n, true),
    changeAccess: (n: number) =>
      whileAway(device, () => {
        photos.level = pick(['full', 'limited', 'limited', 'denied'] as const, n)!;
        photos.shared = new Set(someOf([...photos.assets.keys()], n >> 2));
      }),
    waitWeeks: () => whileAway(device, () => (device.clock.time += 20 * DAY)),
    restart,
  };

  function checkRules() {
    const deleted = [...taken].filter(name => !exists(name));
    expect(deleted.filter(name => !confirmed.has(name))).toEqual([]);
    // A confirmation is good for its own request only.
    confirmed.forEach(name => exists(name) && confirmed.delete(name));
    expect(photos.deleteRequests).not.toContainEqual([]);

    expect(device.files.kept).toEqual(slices);
    expect(
      app.tasks
        .getState()
        .inOrder.map(task => task.id)
        .sort(),
    ).toEqual([...taskIds].sort());

    const stillMarked = markedIn(app).map(shot => shot.fileName);
    expect(stillMarked.filter(exists).sort()).toEqual([...marked].filter(exists).sort());
    return { deleted, stale: stillMarked.filter(name => !exists(name)) };
  }

  return { moves, checkRules };
}

// Time stands still, so that a run depends on its seed alone.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it('never deletes what is unmarked or unconfirmed, and never touches a slice', async () => {
  const { moves } = await createWorld(true);
  const names = Object.keys(moves) as (keyof typeof moves)[];
  const step = fc.tuple(fc.constantFrom(...names, 'mark', 'delete'), fc.nat(1023));
  const steps = fc.array(step, { maxLength: 30, size: 'max' });
  let deletions = 0;

  await fc.assert(
    fc.asyncProperty(fc.boolean(), steps, async (systemConfirms, script) => {
      const world = await createWorld(systemConfirms);
      for (const [name, n] of script) {
        await world.moves[name](n);
        await settle();
        world.checkRules();
      }

      await world.moves.changeAccess(0);
      const { deleted, stale } = world.checkRules();
      expect(stale).toEqual([]);
      deletions += deleted.length;
    }),
    { numRuns: 80 },
  );
  expect(deletions).toBeGreaterThan(50);
});
