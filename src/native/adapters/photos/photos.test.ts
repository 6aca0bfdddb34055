import { isIos, onAndroid, onIos, phone, setSystemVersion } from '../../../../test/doubles';
import { photos } from './photos';

const roll = phone.photoRoll;
const remaining = () => [...roll.assets.keys()];
const statesOf = async ids => [...(await photos.lookUp(ids)).values()].map(({ state }) => state);

beforeEach(() => {
  roll.access = 'full';
});

describe('access', () => {
  test.each(['undetermined', 'full', 'limited', 'denied'])(
    '%s is read unprompted',
    async access => {
      roll.access = access;
      expect(await photos.access()).toBe(access);
      expect(roll.prompts).toEqual([]);
    },
  );

  test.each(['full', 'limited', 'denied'])('a request can end in %s', async accessAnswer => {
    Object.assign(roll, { access: 'undetermined', accessAnswer });
    expect(await photos.requestAccess()).toBe(accessAnswer);
  });

  test('choosing more asks for photos only', async () => {
    await photos.chooseMore();
    expect(roll.prompts).toEqual(['chooseMore']);
  });
});

test('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = photos.onChange(listener);
  roll.add();
  unsubscribe();
  roll.add();

  expect(listener.mock.calls).toEqual([[]]);
});

describe('looking up', () => {
  test('gives the name that an id has now and, where ids are reused, its capture time', async () => {
    const id = roll.add();
    Object.assign(roll.assets.get(id), {
      filename: 'IMG_7.jpg',
      isScreenshot: false,
      creationTime: 5000,
    });

    expect(await photos.lookUp([id])).toEqual(
      new Map([
        [id, { state: 'present', fileName: 'IMG_7.jpg', createdAt: isIos ? undefined : 5000 }],
      ]),
    );
  });

  test('a file without a capture date has the time that a listing gives it', async () => {
    const id = roll.add({ creationTime: 0, modificationTime: 7000 });

    expect((await photos.lookUp([id])).get(id).createdAt).toBe(isIos ? undefined : 7000);
  });

  test('a deleted, unshared or foreign id is not visible', async () => {
    const [deleted, unshared] = [roll.add({ isShared: true }), roll.add()];
    roll.remove(deleted);
    roll.access = 'limited';

    expect(await statesOf([deleted, unshared, 'other-phone'])).toEqual(Array(3).fill('notVisible'));
  });

  test('an asset without a name is never taken for deleted', async () => {
    expect(await statesOf([roll.add({ filename: null })])).toEqual([isIos ? 'present' : 'unknown']);
  });

  test.each([{ queriesFail: true }, { access: 'denied' }, { access: 'undetermined' }])(
    'with %j nothing is known, and nothing prompts',
    async trouble => {
      Object.assign(roll, trouble);
      expect(await statesOf([roll.add()])).toEqual(['unknown']);
      expect(roll.prompts).toEqual([]);
    },
  );

  test('2,500 ids cost 2,500 rows, however large the library', async () => {
    const ids = Array.from({ length: 10_000 }, () => roll.add()).slice(0, 2500);

    expect(await statesOf(ids)).toEqual(Array(2500).fill('present'));
    expect(roll.rowsRead).toBe(2500);
  });
});

describe('deleting', () => {
  test('only iOS can bring a screenshot back', () => {
    expect(photos.deletion).toEqual({ systemConfirms: true, recoverable: isIos });
  });

  test('takes one prompt, skips what is gone and leaves the rest', async () => {
    const [one, other, gone, kept] = [roll.add(), roll.add(), roll.add(), roll.add()];
    roll.remove(gone);

    expect(await photos.deleteAssets([one, other, gone])).toBe('finished');
    expect(remaining()).toEqual([kept]);
    expect(roll.prompts).toEqual(['delete']);
  });

  test('a cancel is no failure', async () => {
    roll.deleteAnswer = 'deny';
    const id = roll.add();

    expect(await photos.deleteAssets([id])).toBe('cancelled');
    expect(remaining()).toEqual([id]);
  });

  test('a failure is no cancel', async () => {
    const ids = [roll.add(), roll.add({ isUndeletable: true }), roll.add()];

    expect(await photos.deleteAssets(ids)).toBe('failed');
    expect(remaining()).toEqual(isIos ? ids : ids.slice(1));
  });

  test('revoked access is a failure, and so is an empty list', async () => {
    expect(await photos.deleteAssets([])).toBe('failed');
    roll.access = 'denied';
    expect(await photos.deleteAssets([roll.add()])).toBe('failed');
  });

  onIos('in another language', () => {
    test.each(['(PHPhotosErrorDomain-Fehler 3072.)', '（PHPhotosErrorDomain错误3072。）'])(
      '%s is a cancel',
      async cancelText => {
        Object.assign(roll, { deleteAnswer: 'deny', cancelText });
        expect(await photos.deleteAssets([roll.add()])).toBe('cancelled');
      },
    );
  });

  onAndroid('an id that is not a row number', () => {
    test('never reaches the system', async () => {
      const ids = [roll.add(), roll.add()];

      expect(await photos.deleteAssets([ids.join()])).toBe('failed');
      expect(remaining()).toEqual(ids);
    });
  });

  onAndroid('on Android 10', () => {
    beforeEach(() => setSystemVersion(29));

    test('the system asks nothing, and the adapter says so', async () => {
      expect(photos.deletion.systemConfirms).toBe(false);
      expect(await photos.deleteAssets([roll.add()])).toBe('finished');
      expect([roll.prompts, remaining()]).toEqual([[], []]);
    });

    test('a failure leaves the files after it', async () => {
      const ids = [roll.add(), roll.add({ isUndeletable: true }), roll.add()];

      expect(await photos.deleteAssets(ids)).toBe('failed');
      expect(remaining()).toEqual(ids.slice(1));
    });
  });
});
