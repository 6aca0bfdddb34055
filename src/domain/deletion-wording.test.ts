import { describeDeletion, describeLoss, describeRestore } from './deletion-wording';

it.each([
  [1, 0, 'What you sliced from it is kept.'],
  [1, 1, 'It has nothing saved.'],
  [3, 0, 'Each has a saved slice, which is kept.'],
  [3, 1, '1 has nothing saved.'],
  [3, 3, '3 have nothing saved.'],
])('says what deleting %i with %i unsaved loses', (count, unsaved, words) => {
  expect(describeLoss(count, unsaved)).toBe(words);
});

it('promises Recently Deleted only where there is one', () => {
  expect(describeDeletion(3, true)).toMatch(/them all to Recently Deleted.*iCloud.*they leave/);
  expect(describeDeletion(1, false)).toBe("Deletes it permanently. This can't be undone.");
});

it.each([
  [1, 0, 'Restored to Candidates.'],
  [4, 0, '4 restored to Candidates.'],
  [1, 1, 'Restored. It is older than 7 days, so it stays in Photos but not in Candidates.'],
  [4, 1, '4 restored. 1 is older than 7 days, so it stays in Photos but not in Candidates.'],
  [4, 4, '4 restored. They are older than 7 days, so they stay in Photos but not in Candidates.'],
])('says where %i restored go when %i are too old', (count, tooOld, words) => {
  expect(describeRestore(count, tooOld, 7)).toBe(words);
});
