import { createDateFormats } from './date-formats';

const lateEvening = () => new Date(2027, 4, 4, 23, 50).getTime();
const formats = (locale, uses24HourClock = null) =>
  createDateFormats({ locale, uses24HourClock }, lateEvening);

test("dates follow the phone's region, and show the year only when it differs", () => {
  expect(formats('en-GB').day(new Date(2027, 4, 12))).toBe('12 May');
  expect(formats('en-US').day(new Date(2027, 4, 12))).toBe('May 12');
  expect(formats('de-DE').day(new Date(2028, 4, 12))).toBe('12. Mai 2028');
});

test("the phone's clock setting beats its region", () => {
  const afternoon = new Date(2027, 4, 12, 14, 30);
  expect(formats('en-US').time(afternoon)).toMatch(/^2:30\sPM$/);
  expect(formats('en-US', true).time(afternoon)).toBe('14:30');
  expect(formats('en-GB', false).time(afternoon)).toMatch(/^2:30\spm$/);
});

test('nearby days are counted by the calendar, not in 24 hours', () => {
  const { localTime } = formats('en-US', true);
  expect(localTime('2027-05-03')).toBe('Yesterday');
  expect(localTime('2027-05-04')).toBe('Today');
  expect(localTime('2027-05-05T10:05')).toBe('Tomorrow, 10:05');
  expect(localTime('2027-05-12')).toBe('Wed, May 12');
});
