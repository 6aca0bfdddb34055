import { emptyReport } from '@/domain/deletion-report';
import { settle, slice } from '../../../test/launch';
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

const only = (counts: object) => ({ ...emptyReport(), ...counts });
const ANDROID_10 = { systemConfirms: false, recoverable: false };

describe('one request', () => {
  it('deletes what was listed, and no other marked screenshot', async () => {
    const { app, photos, shots } = await launchWithMarked(3);

    expect(await tapDelete(app, shots.slice(0, 2))).toEqual(only({ deleted: 2 }));
    expect(photos.deleteRequests).toEqual([['1', '2']]);
    expect(statusesIn(app, shots)).toEqual(['deleted', 'deleted', 'pendingDeletion']);
  });

  it('changes nothing when the prompt is cancelled', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    const before = markedIn(app);
    photos.confirmsDeletion = async () => false;

    expect(await tapDelete(app, shots)).toEqual(only({ stopped: true }));
    expect(markedIn(app)).toEqual(before);
  });

  it.each(['finished', 'failed', 'a crash'] as const)(
    'takes the result from the library, not from the system saying %s',
    async outcome => {
      const { app, photos, shots } = await launchWithMarked(2);
      photos.deleteAssets = async () => {
        photos.removeElsewhere('1');
        if (outcome === 'a crash') throw new Error('The activity was destroyed');
        return outcome;
      };

      expect(await tapDelete(app, shots)).toEqual(only({ deleted: 1, failed: 1 }));
      expect(statusesIn(app, shots)).toEqual(['deleted', 'pendingDeletion']);
    },
  );

  it('keeps the marks if the library gives no answer afterwards, until it does', async () => {
    const { app, device, photos, shots } = await launchWithMarked(1);
    const lookUp = jest.spyOn(photos, 'lookUp');
    photos.confirmsDeletion = async () => !!lookUp.mockImplementation(noAnswers);

    expect(await tapDelete(app, shots)).toEqual(only({ unverified: 1 }));
    expect(statusesIn(app, shots)).toEqual(['pendingDeletion']);
    await whileAway(device, () => lookUp.mockRestore());
    expect(statusesIn(app, shots)).toEqual(['deleted']);
  });

  it('goes ahead if Stop comes after it was made', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    photos.confirmsDeletion = async () => app.deletion.stop() ?? true;

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 2 }));
  });

  it('is never made twice at once', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    let answer = (_: boolean) => {};
    photos.confirmsDeletion = () => new Promise(resolve => (answer = resolve));

    const first = tapDelete(app, shots.slice(0, 1));
    await settle();
    expect(await tapDelete(app, shots)).toBeNull();
    answer(true);
    expect(await first).toEqual(only({ deleted: 1 }));
    expect(photos.deleteRequests).toEqual([['1']]);
  });
});

describe('what is never sent', () => {
  it('an empty list, or one in which nothing is left to delete', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    app.decide([shots[0]!], 'new');
    photos.assets.delete('2');

    expect(await tapDelete(app, [])).toEqual(emptyReport());
    expect(await tapDelete(app, shots)).toEqual(only({ alreadyGone: 1 }));
    expect(photos.deleteRequests).toEqual([]);
  });

  it('an id that now names another file, whose mark is dropped', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    photos.add({ assetId: '1', fileName: 'Wedding.jpg' });

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 1, replaced: 1 }));
    expect(photos.deleteRequests).toEqual([['2']]);
    expect(markedIn(app)).toEqual([]);
  });

  it('an id that the library gives no answer for', async () => {
    const { app, photos, shots } = await launchWithMarked(1);
    photos.lookUp = noAnswers;

    expect(await tapDelete(app, shots)).toEqual(only({ failed: 1 }));
    expect(photos.deleteRequests).toEqual([]);
    expect(markedIn(app)).toHaveLength(1);
  });

  it('an original that was shown as saved, once its slice file is lost', async () => {
    const { app, device, shots } = await launchWithMarked(2);
    const task = await slice(app, shots[0]!);
    await app.deletion.sliceAudit.run();
    device.files.kept.delete(task.sliceUri);

    const report = await app.deletion.deleteOriginals(shots, async () => true);
    expect(report).toEqual(only({ deleted: 1, sliceMissing: 1 }));
    // The list now says "Nothing saved", so a second tap is an informed one.
    expect(await tapDelete(app, markedIn(app))).toEqual(only({ deleted: 1 }));
  });

  it.each(['a restore', 'the end of the run'])('anything after %s in mid-check', async event => {
    const { app, photos, shots } = await launchWithMarked(1);
    const { lookUp } = photos;
    jest.spyOn(photos, 'lookUp').mockImplementationOnce(async ids => {
      await (event === 'a restore' ? app.decide(shots, 'new') : app.stop());
      return lookUp(ids);
    });

    await tapDelete(app, shots);
    expect(photos.deleteRequests).toEqual([]);
  });
});

describe('under limited access', () => {
  it('sends only what is visible, and takes its disappearance as proof', async () => {
    const { app, device, photos, shots } = await launchWithMarked(2);
    limitTo(device, [shots[0]!]);

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 1, failed: 1 }));
    expect(photos.deleteRequests).toEqual([['1']]);
    expect(statusesIn(app, shots)).toEqual(['deleted', 'pendingDeletion']);
  });

  it.each(['full', 'limited'])('claims nothing if %s access narrows at the prompt', async level => {
    const { app, device, photos, shots } = await launchWithMarked(1);
    if (level === 'limited') await whileAway(device, () => limitTo(device, shots));
    photos.confirmsDeletion = () => whileAway(device, () => limitTo(device, [])).then(() => true);

    expect(await tapDelete(app, shots)).toEqual(only({ unverified: 1 }));
    expect(photos.assets.has('1')).toBe(true);
    expect(statusesIn(app, shots)).toEqual(['pendingDeletion']);
  });

  it('is not assumed just because the user left at the prompt', async () => {
    const { app, device, photos, shots } = await launchWithMarked(2);
    photos.confirmsDeletion = () =>
      whileAway(device, () => photos.removeElsewhere('1')).then(() => true);

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 2 }));
  });
});

describe('2,500 originals', () => {
  it('go in three batches, with progress', async () => {
    const { app, photos, shots } = await launchWithMarked(2500);
    const seen: unknown[] = [];
    photos.confirmsDeletion = async ids =>
      !!seen.push([ids.length, app.deletion.activity.getState().progress]);

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 2500 }));
    expect(seen).toEqual([
      [1000, { done: 0, total: 2500 }],
      [1000, { done: 1000, total: 2500 }],
      [500, { done: 2000, total: 2500 }],
    ]);
    expect(app.deletion.activity.getState().progress).toBeNull();
  });

  it.each(['a cancel', 'Stop'])('go no further after %s', async way => {
    const { app, photos, shots } = await launchWithMarked(2500);
    photos.confirmsDeletion = async () => {
      if (way === 'Stop') app.deletion.stop();
      return photos.deleteRequests.length === 1;
    };

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 1000, stopped: true }));
    expect(photos.deleteRequests).toHaveLength(way === 'Stop' ? 1 : 2);
    expect(markedIn(app)).toHaveLength(1500);
  });

  it('are checked again batch by batch', async () => {
    const { app, photos, shots } = await launchWithMarked(2500);
    const task = await slice(app, shots[2400]!);
    jest.spyOn(photos, 'confirmsDeletion').mockImplementationOnce(async () => {
      app.decide([shots[1200]!], 'new');
      photos.add({ assetId: shots[1300]!.assetId, fileName: 'Wedding.jpg' });
      await app.taskRemoval.remove(task.id);
      return true;
    });

    expect(await tapDelete(app, shots)).toMatchObject({ deleted: 2497, sliceMissing: 1 });
    expect([...photos.assets.keys()]).toEqual(idsOf([shots[1200]!, shots[1300]!, shots[2400]!]));
  });
});

describe('on a system that shows no prompt', () => {
  it('waits for our own confirmation', async () => {
    const { app, photos, shots } = await launchWithMarked(2);
    photos.deletion = ANDROID_10;

    expect(await tapDelete(app, shots, false)).toEqual(only({ stopped: true }));
    expect(photos.deleteRequests).toEqual([]);
    expect(await tapDelete(app, shots, true)).toEqual(only({ deleted: 2 }));
  });

  it('carries on past a file that it gave up at', async () => {
    const { app, device, photos, shots } = await launchWithMarked(5);
    photos.deletion = ANDROID_10;
    device.writes.fails = write => write === 'delete photo 2';

    expect(await tapDelete(app, shots)).toEqual(only({ deleted: 4, failed: 1 }));
    expect(idsOf(markedIn(app))).toEqual(['2']);
  });
});
