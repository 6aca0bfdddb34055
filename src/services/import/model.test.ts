import fc from 'fast-check';
import { createFakeDevice, DAY } from '../../../test/fake-device';
import { catchUp, listed } from '../../../test/importing';
import { idsOf } from '../../../test/marked-originals';
import { killable } from '../../../test/killable';
import { launch, settle } from '../../../test/launch';

jest.useFakeTimers();

/** Android's cursor is an offset into a query that is run again, so a change skips or repeats rows. */
function pageByOffset(photos) {
  const list = photos.listScreenshots;
  const { pageSize } = photos;
  photos.pageSize = Infinity;
  photos.listScreenshots = async (since, cursor) => {
    const { assets } = await list(since, null);
    const end = Number(cursor) + pageSize;
    return {
      assets: assets.slice(Number(cursor), end),
      nextCursor: end < assets.length ? String(end) : null,
    };
  };
}

/** A phone whose library answers only when told to, and a record of what its user decided. */
async function createWorld(isAndroid) {
  const phone = createFakeDevice();
  const { photos } = phone;
  const waiting = [];
  /** By capture time, which is different for every file here. */
  const decisions = new Map();
  let fault = null;
  let serial = 0;
  let app, kill;

  function slowDown(call, failed) {
    const answer = photos[call];
    const turn = () => new Promise(resolve => waiting.push(resolve));
    photos[call] = async (...args) => {
      await turn();
      return (fault === call ? failed : answer)(...args).finally(turn);
    };
  }
  photos.pageSize = 2;
  if (isAndroid) pageByOffset(photos);
  slowDown('listScreenshots', () => Promise.reject(new Error('The library is busy')));
  slowDown('lookUp', async ids => new Map(ids.map(id => [id, { state: 'unknown' }])));

  const files = () => [...photos.assets.values()].sort((a, b) => b.createdAt - a.createdAt);
  const pick = (items, n) => items[n % items.length];
  const onFile = change => n => photos.assets.size > 0 && change(pick(files(), n));
  const decisionOn = file => decisions.get(file.createdAt) ?? 'new';
  const isWithin = (days, file) => file.createdAt >= phone.now() - days * DAY;
  const freshFile = age => ({
    fileName: `${++serial}.png`,
    createdAt: phone.now() - age * DAY - serial,
  });

  function whileAway(errand) {
    phone.leaveApp();
    errand();
    phone.returnToApp();
  }

  const steps = {
    capture: n => photos.add(freshFile(pick([0, 0, 3, 20, 60], n))),
    remove: onFile(file => photos.removeElsewhere(file.assetId)),
    reuseId: onFile(({ assetId }) => photos.add({ assetId, ...freshFile(0) })),
    edit: onFile(file => photos.add({ ...file, height: file.height - 1 })),
    // A rename lifts a mark on purpose, so the two are kept apart here.
    rename: onFile(
      file =>
        decisionOn(file) !== 'pendingDeletion' &&
        photos.add({ ...file, fileName: `${++serial}.png` }),
    ),
    decide(n) {
      const { lists } = app.importer;
      const shot = pick(['toReview', 'dismissed', 'sliced'].flatMap(lists.get), n >> 2);
      if (!shot) return;
      const decision = pick(['dismissed', 'sliced', 'pendingDeletion', 'new'], n);
      const file = files().find(({ createdAt }) => createdAt === shot.createdAt);
      if (decision === 'pendingDeletion' && file && file.fileName !== shot.fileName) return;
      app.decide([shot], decision);
      decisions.set(shot.createdAt, decision);
    },
    changeAccess: n =>
      whileAway(() => {
        photos.level = pick(['full', 'limited', 'full', 'denied', 'limited'], n);
        photos.shared = new Set(idsOf(files().filter((_, index) => (n >> index) & 1)));
      }),
    changeWindow: n => app.settings.update({ importDays: pick([90, 30, 7], n) }),
    passDays: n => whileAway(() => (phone.clock.time += pick([1, 5, 35], n) * DAY)),
    setFault: n => (fault = pick([null, 'listScreenshots', null, 'lookUp'], n)),
    async answer(n) {
      for (let left = n % 8; left >= 0; left--) {
        waiting.shift()?.();
        await catchUp();
      }
    },
    async restart() {
      kill?.();
      const run = killable(phone);
      kill = run.kill;
      app = await launch(run.device);
    },
  };

  function expectNoDecisionLost() {
    for (const file of files().filter(file => decisionOn(file) !== 'new')) {
      if (!isWithin(90, file) && decisionOn(file) !== 'pendingDeletion') continue;
      expect(app.screenshots.get(file.assetId)?.status).toBe(decisionOn(file));
    }
  }

  /** Asks for no scan of its own, so a missed change shows. */
  async function expectNothingMissed() {
    do await steps.answer(0);
    while (waiting.length > 0);

    const visible = files().filter(
      file =>
        isWithin(app.settings.getState().importDays, file) &&
        (photos.level === 'limited' ? photos.shared.has(file.assetId) : photos.level === 'full'),
    );
    const decided = status => idsOf(visible.filter(file => decisionOn(file) === status));
    expect(listed(app)).toEqual(decided('new'));
    expect(listed(app, 'dismissed')).toEqual(decided('dismissed'));
    expectNoDecisionLost();
  }

  function retry() {
    fault = null;
    void app.importer.scan();
  }

  for (let n = 0; n < 6; n++) steps.capture(n);
  await steps.restart();
  return { steps, retry, expectNoDecisionLost, expectNothingMissed };
}

const step = fc.tuple(
  fc.constantFrom(
    ...['capture', 'remove', 'reuseId', 'edit', 'rename', 'restart', 'passDays', 'setFault'],
    ...['changeWindow', 'changeAccess', 'changeAccess'],
    ...Array(4).fill('decide'),
    ...Array(6).fill('answer'),
  ),
  fc.nat(1023),
);

test('in any order of events, no decision is lost and no visible screenshot is missed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(step, { maxLength: 60, size: 'max' }),
      async (isAndroid, events) => {
        const world = await createWorld(isAndroid);
        for (const [name, n] of events) {
          await world.steps[name](n);
          await settle();
          world.expectNoDecisionLost();
        }
        if (events.some(([name]) => name === 'setFault')) world.retry();
        await world.expectNothingMissed();

        // Full access and the widest window.
        world.steps.changeAccess(0);
        world.steps.changeWindow(0);
        await world.expectNothingMissed();
      },
    ),
  ));
