import { createApp } from '@/services/create-app';
import { yieldToScreen } from '@/domain/turns';
import { withStatus } from '@/domain/screenshot';
import { launch, settle, slice } from '../../../test/launch';
import {
  idsOf,
  launchWithMarked,
  limitTo,
  markedIn,
  noAnswers,
  statusesIn,
  tapDelete,
  whileAway,
} from '../../../test/marked-originals';

const LONG_AGO = { createdAt: new Date(2027, 2, 1).getTime() };

describe('marks', () => {
  it('are listed with the latest first', async () => {
    const { app, device, shots } = await launchWithMarked(3);
    device.clock.time += 1000;
    app.decide([shots[1]!], 'new');
    app.decide([shots[1]!], 'pendingDeletion');

    expect(idsOf(markedIn(app))[0]).toBe('2');
  });

  it('outlast the import window, and go when the photo does', async () => {
    const { app, device, photos, shots } = await launchWithMarked(3, LONG_AGO);
    await whileAway(device, () => photos.removeElsewhere('1'));
    expect(statusesIn(app, shots)).toEqual(['deleted', 'pendingDeletion', 'pendingDeletion']);

    await app.stop();
    photos.removeElsewhere('2');
    expect(idsOf(markedIn(await launch(device)))).toEqual(['3']);
  });

  it.each(['full', 'limited'])('are dropped from a reused id under %s access', async level => {
    const { app, device, photos, shots } = await launchWithMarked(1, LONG_AGO);
    if (level === 'limited') limitTo(device, shots);
    await whileAway(device, () => photos.add({ assetId: '1', fileName: 'Cat.jpg', ...LONG_AGO }));

    expect(markedIn(app)).toEqual([]);
    expect(photos.assets.get('1')?.fileName).toBe('Cat.jpg');
  });

  it('are kept but out of reach while limited access hides them', async () => {
    const { app, device, shots } = await launchWithMarked(2);
    const { reach } = app.deletion;

    await whileAway(device, () => limitTo(device, [shots[0]!]));
    expect(reach.getState()).toEqual({ checkedUnder: 'limited', hiddenIds: new Set(['2']) });
    expect(markedIn(app)).toHaveLength(2);

    const restore = app.decide([shots[1]!], 'new');
    await whileAway(device, () => limitTo(device, shots));
    restore.undo();
    await settle();
    expect(reach.getState().hiddenIds).toEqual(new Set());
  });

  it.each(['denied access', 'no answer', 'access narrowing', 'access narrowing and widening'])(
    'survive %s during the look-up',
    async trouble => {
      const { app, device, photos } = await launchWithMarked(1, LONG_AGO);
      const { lookUp } = photos;
      const troubled = jest.spyOn(photos, 'lookUp').mockImplementationOnce(async ids => {
        if (trouble === 'no answer') return noAnswers(ids);
        photos.level = trouble === 'denied access' ? 'denied' : 'limited';
        const misses = await lookUp(ids);
        if (trouble.endsWith('widening')) void whileAway(device, () => (photos.level = 'full'));
        return misses;
      });

      await whileAway(device, () => {});
      expect(troubled).toHaveBeenNthCalledWith(1, ['1']);
      expect(markedIn(app)).toHaveLength(1);
    },
  );

  it('follow a change that comes in the middle of a look-up', async () => {
    const { app, device, photos } = await launchWithMarked(1, LONG_AGO);
    const { lookUp } = photos;
    jest.spyOn(photos, 'lookUp').mockImplementationOnce(async ids => {
      const stale = await lookUp(ids);
      photos.assets.delete('1');
      await app.photoAccess.refresh();
      return stale;
    });

    await whileAway(device, () => {});
    expect(markedIn(app)).toEqual([]);
  });
});

describe('what is saved', () => {
  it('is unknown until the tasks and the folder are read, and then goes by the files', async () => {
    const { app, device, shots } = await launchWithMarked(2);
    const kept = await slice(app, shots[0]!);
    const lost = await slice(app, shots[0]!);
    await app.stop();
    device.files.kept.delete(lost.sliceUri);

    const next = createApp(device);
    await next.open();
    const saved = () => shots.map(shot => next.deletion.sliceAudit.savedFrom(shot));
    expect(saved()).toEqual([null, null]);
    await next.deletion.sliceAudit.run();
    expect(saved()).toMatchObject([[{ id: kept.id }], []]);
  });

  it('is unknown again for a new task, and when the folder cannot be read', async () => {
    const { app, device, shots } = await launchWithMarked(2);
    const audit = app.deletion.sliceAudit;
    await audit.run();
    await slice(app, shots[0]!);
    expect(shots.map(audit.savedFrom)).toEqual([null, []]);

    jest.spyOn(device.files.slices, 'names').mockRejectedValueOnce(new Error('I/O error'));
    await audit.run();
    expect(audit.result.getState()).toEqual({ hasFile: null, failure: 'I/O error.' });
    await audit.run();
    expect(audit.result.getState().failure).toBeNull();
    expect(audit.savedFrom(shots[0]!)).toHaveLength(1);
  });
});

describe('image caches', () => {
  it('are cleared whenever an original turns out deleted, and only then', async () => {
    const { app, device, photos, shots } = await launchWithMarked(3, LONG_AGO);
    const clearCaches = jest.spyOn(device.images, 'clearCaches');
    const clears = () => yieldToScreen().then(() => clearCaches.mock.calls.length);

    app.decide([shots[2]!], 'dismissed');
    expect(await clears()).toBe(0);
    await tapDelete(app, [shots[0]!]);
    expect(await clears()).toBe(1);
    await whileAway(device, () => photos.removeElsewhere('2'));
    expect(await clears()).toBe(2);
  });

  it('are cleared after a finding of the importer too, and again if that fails', async () => {
    const { app, device, photos } = await launchWithMarked(1);
    const clearCaches = jest.spyOn(device.images, 'clearCaches').mockRejectedValueOnce('busy');

    photos.assets.delete('1');
    app.screenshots.put([withStatus(markedIn(app)[0]!, 'deleted', device.now())]);
    await yieldToScreen();
    await whileAway(device, () => {});
    await yieldToScreen();
    expect(clearCaches).toHaveBeenCalledTimes(2);
  });
});

describe("a task's original", () => {
  it('is present, unknown or gone, as far as the library can prove', async () => {
    const { app, device, photos, shots } = await launchWithMarked(1);
    const task = await slice(app, shots[0]!);
    const state = async () => (await app.deletion.originalOf(task)).state;

    expect(await app.deletion.originalOf(task)).toEqual({
      state: 'present',
      shot: markedIn(app)[0],
    });
    limitTo(device, []);
    expect(await state()).toBe('unknown');
    photos.level = 'full';
    photos.add({ assetId: '1', fileName: 'Cat.jpg', createdAt: device.now() + 1 });
    expect(await state()).toBe('gone');
    photos.removeElsewhere('1');
    expect(await state()).toBe('gone');
  });

  it('stays gone without access, and is new again when it comes back', async () => {
    const { app, photos, shots } = await launchWithMarked(1, LONG_AGO);
    const task = await slice(app, shots[0]!);
    await tapDelete(app, shots);

    photos.level = 'denied';
    expect(await app.deletion.originalOf(task)).toMatchObject({ state: 'gone' });
    photos.level = 'full';
    photos.add(shots[0]);
    expect(await app.deletion.originalOf(task)).toMatchObject({
      state: 'present',
      shot: { status: 'new', markedAt: null },
    });
  });

  it('is none for an image from the picker', async () => {
    const { app } = await launchWithMarked(0);
    const picked = { sourceAssetId: null, sourceFileName: null };
    expect(await app.deletion.originalOf(picked)).toEqual({ state: 'none', shot: null });
  });
});

describe('at the last moment, an original is held back', () => {
  it('when another photo has both its id and its name', async () => {
    const { app, photos } = await launchWithMarked(1, { ...LONG_AGO, fileName: 'screenshot.png' });
    photos.add({ assetId: '1', fileName: 'screenshot.png', createdAt: LONG_AGO.createdAt + 1 });

    expect(await tapDelete(app, markedIn(app))).toMatchObject({ deleted: 0, replaced: 1 });
    expect(photos.deleteRequests).toEqual([]);
  });

  it('when its slice file turns out empty', async () => {
    const { app, device, photos, shots } = await launchWithMarked(1);
    device.files.kept.set((await slice(app, shots[0]!)).sliceUri, new Uint8Array());

    expect(await tapDelete(app, markedIn(app))).toMatchObject({ deleted: 0, sliceMissing: 1 });
    expect(photos.deleteRequests).toEqual([]);
  });
});
