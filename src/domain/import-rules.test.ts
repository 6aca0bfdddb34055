import { isNewSince, recordFor } from './import-rules';
import { newScreenshot, withStatus } from './screenshot';

const DAY = 86_400_000;
const NOW = 1000 * DAY;
const asset = { assetId: '7', fileName: 'a.png', createdAt: NOW - DAY, width: 1080, height: 2400 };
const known = status => withStatus(newScreenshot(asset, NOW - DAY), status, NOW - DAY);

describe.each(['new', 'dismissed', 'sliced', 'pendingDeletion'])('a %s screenshot', status => {
  const shot = known(status);

  test('is the very same record when it is listed again', () => {
    expect(recordFor({ ...asset }, shot, NOW)).toBe(shot);
  });

  test('keeps its status through an edit', () => {
    const edit = { height: 900 };
    expect(recordFor({ ...asset, ...edit }, shot, NOW)).toEqual({ ...shot, ...edit });
  });

  test('leaves nothing to another file that gets its id', () => {
    const other = { ...asset, fileName: 'b.png', createdAt: NOW };
    expect(recordFor(other, shot, NOW)).toEqual(newScreenshot(other, NOW));
  });
});

test.each([
  ['dismissed', 'dismissed'],
  ['sliced', 'sliced'],
  ['pendingDeletion', 'new'],
])('a %s screenshot is %s once its name or its time has changed', (before, status) => {
  for (const change of [{ fileName: 'bill.png' }, { createdAt: NOW }]) {
    const record = recordFor({ ...asset, ...change }, known(before), NOW);
    expect(record).toMatchObject({ ...change, status, markedAt: null });
  }
});

test('a deleted screenshot that reappears is new again', () => {
  expect(recordFor(asset, known('deleted'), NOW)).toEqual(newScreenshot(asset, NOW));
});

test.each([
  ['taken since the visit', { createdAt: NOW + 1, importedAt: NOW + 2 }, true],
  ['taken before it, but synced since', { createdAt: NOW - DAY, importedAt: NOW + 2 }, true],
  ['brought in by a wider window', { createdAt: NOW - 8 * DAY, importedAt: NOW + 2 }, false],
  ['seen at the visit', { createdAt: NOW - 1, importedAt: NOW }, false],
  ['seen, with a date in the future', { createdAt: NOW + DAY, importedAt: NOW }, false],
  ['decided already', { createdAt: NOW + 1, importedAt: NOW + 2, status: 'dismissed' }, false],
])('New, for a screenshot %s', (_, fields, expected) => {
  expect(isNewSince({ ...known('new'), ...fields }, NOW)).toBe(expected);
});
