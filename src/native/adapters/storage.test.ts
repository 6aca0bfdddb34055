import { isIos, onAndroid, phone } from '../../../test/doubles';
import { storage } from './storage';

test('stores, lists and removes values, and gives null for a missing one', async () => {
  await storage.multiSet(Object.entries({ a: '1', b: '2' }));
  await storage.multiRemove(['b']);

  expect(await storage.getAllKeys()).toEqual(['a']);
  expect(await storage.multiGet(['a', 'b'])).toEqual(Object.entries({ a: '1', b: null }));
  expect(await storage.multiGet(['b'])).toEqual([['b', null]]);
});

test('a failed change is one Error, and on iOS may be half applied', async () => {
  phone.store.failingKeys = ['b'];

  await expect(storage.multiSet(Object.entries({ a: '1', b: '2' }))).rejects.toThrow(
    'disk is full',
  );
  await expect(storage.multiRemove(['b'])).rejects.toBeInstanceOf(Error);
  expect(await storage.getAllKeys()).toEqual(isIos ? ['a'] : []);
});

onAndroid('a value too large to read', () => {
  test('fails a batch, but not the single reads made beside it', async () => {
    await storage.multiSet(Object.entries({ good: '1', huge: 'x'.repeat(3_000_000) }));

    await expect(storage.multiGet(['good', 'huge'])).rejects.toThrow('too big');
    const reads = await Promise.allSettled([['good'], ['huge']].map(storage.multiGet));
    expect(reads).toMatchObject([{ value: [['good', '1']] }, { status: 'rejected' }]);
  });
});
