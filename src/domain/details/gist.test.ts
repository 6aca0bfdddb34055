import dayjs from 'dayjs';

import { gistOf } from './index';

const context = { takenAt: new Date(2026, 9, 7, 10, 20), locale: 'en-GB' };
const formatDay = day => dayjs(day).format('D MMM');
const gist = (text, options) =>
  gistOf(text, context, { title: text.split('\n')[0], formatDay, dueIsSet: false, ...options });

const BILL = 'Fernbank Gas\n£61.40\nDue 19 October\nReference FB-77120 · fernbank.com/pay';
const GIG = 'Folk Night\nFri 16 Oct, 7:30 PM\n92 Larch Avenue';

test.each([
  [BILL, '£61.40 · due 19 Oct · FB-77120'],
  [GIG, '16 Oct, 7:30 PM · 92 Larch Avenue'],
  ['Your parcel is here\nLocker code 5512', 'Locker code 5512'],
  ['Plumber\n0113 496 0771', '0113 496 0771'],
  ['Gas bill due 19 October\n£61.40', '£61.40'],
  ['You owe £12\nPay by Friday', 'due 9 Oct'],
  ['Return the drill by tomorrow', 'due 8 Oct'],
])('%j gives %j', (text, expected) => expect(gist(text)).toBe(expected));

test('a due date that is set leaves out the day and keeps the time', () => {
  expect(gist(BILL, { dueIsSet: true })).toBe('£61.40 · FB-77120');
  expect(gist(GIG, { dueIsSet: true })).toBe('7:30 PM · 92 Larch Avenue');
});

describe('with no details', () => {
  test.each([
    [
      'Priya\nToday 9:12 AM\nonline\nTry the bakery by the canal\nIt is really very good',
      'Try the bakery by the canal',
    ],
    ['Shopping\nFlour', 'Flour'],
    ['Shopping\n| ® [| a Er', ''],
    ['Shopping', ''],
    ['', ''],
  ])('%j gives %j', (text, expected) => expect(gist(text)).toBe(expected));

  test('the line that the title was cut from is not repeated', () => {
    expect(gist('Try the bakery by the canal\nGreat rye', { title: 'Try the bakery' })).toBe(
      'Great rye',
    );
  });

  test("under a title of the user's own, the first line counts too", () => {
    expect(gist('Try the bakery by the canal', { title: 'Bread' })).toBe(
      'Try the bakery by the canal',
    );
  });
});
