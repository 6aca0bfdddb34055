import { hasTimeOfDay, toDate, toLocalTime } from './local-time';

test('a day without a time is local midnight of that day', () => {
  expect(toDate('2027-05-12')).toEqual(new Date(2027, 4, 12));
  expect(hasTimeOfDay('2027-05-12')).toBe(false);
});

test('a date is written with or without its time of day', () => {
  const date = new Date(2027, 4, 12, 23, 30);
  expect(toLocalTime(date, false)).toBe('2027-05-12');
  expect(toLocalTime(date, true)).toBe('2027-05-12T23:30');
  expect(toDate('2027-05-12T23:30')).toEqual(date);
});
