import { aTask } from '../../test/a-task';
import { createDateFormats } from './date-formats';
import { toDate } from './local-time';
import { briefDue, momentThatMatters, spelledOut, tallyOf } from './task-due';

const NOW = '2027-05-04T09:41';
const dates = createDateFormats({ locale: 'en-GB', uses24HourClock: true }, () =>
  toDate(NOW).getTime(),
);

it.each([
  ['2026-12-31', '31 Dec 2026', 'overdue'],
  ['2027-05-03T23:59', 'Yesterday', 'overdue'],
  ['2027-05-04T09:40', expect.stringMatching(/^0?9:40$/), 'overdue'],
  ['2027-05-04T14:30', '14:30', 'soon'],
  ['2027-05-04', 'Today', 'soon'],
  ['2027-05-05T08:00', 'Tomorrow', 'soon'],
  ['2027-05-10', 'Mon', 'soon'],
  ['2027-05-11', '11 May', 'calm'],
  [null, '', 'calm'],
])('on Tuesday 4 May, shows %s briefly', (dueAt, due, urgency) => {
  expect(briefDue({ dueAt, status: 'open' }, momentThatMatters({ dueAt }, NOW), dates)).toEqual({
    due,
    urgency,
  });
});

it('never calls a finished task overdue', () => {
  const brief = briefDue({ dueAt: '2027-05-01', status: 'done' }, NOW, dates);
  expect(brief).toEqual({ due: '1 May', urgency: 'calm' });
});

it('spells out a day even when it is tomorrow', () => {
  expect(spelledOut('2027-05-05', dates)).toMatch(/^Wed,? 5 May$/);
  expect(spelledOut('2027-05-12T14:30', dates)).toMatch(/^Wed,? 12 May, 14:30$/);
});

it('counts what is overdue and what is due within the week', () => {
  const dues = [null, '2027-05-03', '2027-05-04', '2027-05-10T23:59', '2027-05-11'];
  const open = dues.map(dueAt => aTask({ dueAt }));
  expect(tallyOf(open, NOW)).toBe('5 open · 1 overdue · 2 due this week');
  expect(tallyOf([], NOW)).toBe('0 open');
});
