import { describeReport, emptyReport, fellShort } from './deletion-report';

it.each([
  [{ deleted: 12, failed: 2 }, "12 deleted. 2 couldn't be deleted.", true],
  [{ deleted: 1, alreadyGone: 2 }, '1 deleted. 2 were already gone.', false],
  [{ stopped: true }, '', false],
  [{ deleted: 1000, stopped: true }, '1000 deleted. The rest are still here.', false],
  [{ replaced: 1 }, '1 is no longer the file you marked and was left alone.', true],
  [{ sliceMissing: 1 }, "1 was kept because its slice couldn't be found.", true],
  [{ unverified: 2 }, "2 couldn't be checked afterwards and stay marked.", true],
])('puts %j into words', (counts, words, isShort) => {
  const report = { ...emptyReport(), ...counts };
  expect(describeReport(report)).toBe(words);
  expect(fellShort(report)).toBe(isShort);
});
