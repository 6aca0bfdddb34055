import { isDay, isLong, nextToReview, underDays } from './candidates';

const at = (day, ...time) => new Date(2027, 2, day, ...time).getTime();
const shot = (assetId, createdAt) => ({ assetId, createdAt });

test('a heading starts each calendar day that has screenshots', () => {
  const shots = [
    shot('noon', at(29, 12)),
    shot('midnight', at(29)),
    shot('late', at(29) - 1),
    shot('older', at(14, 8)),
  ];
  expect(underDays(shots).map(item => (isDay(item) ? item : item.assetId))).toEqual([
    { startsAt: at(29), assetIds: ['noon', 'midnight'] },
    'noon',
    'midnight',
    { startsAt: at(28), assetIds: ['late'] },
    'late',
    { startsAt: at(14), assetIds: ['older'] },
    'older',
  ]);
});

test.each([
  [1170, 2532, false],
  [904, 2316, false],
  [2532, 1170, false],
  [0, 0, false],
  [1170, 5000, true],
])('%i×%i is long: %s', (width, height, expected) => {
  expect(isLong({ width, height })).toBe(expected);
});

describe('the next screenshot to review', () => {
  const [newest, twin, otherTwin, oldest] = [
    shot('a', 9),
    shot('b', 5),
    shot('c', 5),
    shot('d', 1),
  ];
  const all = [newest, twin, otherTwin, oldest];

  test('goes down the grid, and from its end back to the top', () => {
    expect(all.map(current => nextToReview(all, current))).toEqual([
      twin,
      otherTwin,
      oldest,
      newest,
    ]);
    expect(nextToReview(all, undefined)).toBe(newest);
  });

  test('carries on from one that has left the list', () => {
    expect(nextToReview([newest, oldest], twin)).toBe(oldest);
  });

  test('is never the current one', () => {
    expect(nextToReview([twin], twin)).toBeUndefined();
    expect(nextToReview([], twin)).toBeUndefined();
  });
});
