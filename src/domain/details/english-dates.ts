import type { Chrono, Parser } from 'chrono-node';
import dayjs, { type Dayjs } from 'dayjs';

import { englishChrono } from './libraries';
import { pattern, words } from './text';

export const WEEKDAY = words('(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?');
export const END_OF_DAY = /\b(?:eod|end of (?:the )?day|close of business)\b/i;
/** Most lines name no day, and this is far quicker than letting every parser try them. */
export const MAY_NAME_DAY = pattern`\d(?:[-./ ]\d| ?[dhmnqrstwy])|
  jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec|day|night|noon|
  \b(?:mon|tue|wed|thu|fri|sat|sun|to[mn]|tm|eo[dw]|net|business|morning|evening|week|year|hour|min)`;

/** Ways to give a deadline that chrono-node lacks. */
const DEADLINE_PARSERS = [
  // "Due on the 1st" and "Friday 14th", but not "on the 3rd floor".
  parser(
    pattern`\b([12]?\d|3[01])(?:st|nd|rd|th)\b
      (?<=(?:${words('on by due before until till for to is')} the|${WEEKDAY}[,. ]?(?: the)?) \w{3,4})
      (?! (?!${words('at or and so please from by if to but')})[a-z])`,
    nextDayOfMonth,
  ),
  parser(END_OF_DAY, today => today),
  parser(/\b(?:eow|end of (?:the |this )?week)\b/i, today =>
    today.add((12 - today.day()) % 7, 'day'),
  ),
  parser(/\b(\d\d?) days? (?:left|remaining|to(?<=have \d\d? days to))\b/i, (today, days) =>
    today.add(days, 'day'),
  ),
  parser(/\b(\d\d?) days?(?= overdue| past due)/i, (today, days) => today.subtract(days, 'day')),
  parser(/\bnet ?(?<=terms:?\snet ?)(\d\d?)\b/i, (today, days) => today.add(days, 'day')),
  parser(/\b(?:with)?in (?:\d ?(?:-|to) ?)?(\d\d?) (?:business|working) days?\b/i, addWorkingDays),
  parser(/\b(?:to|2)nite\b/i, today => today),
  parser(/\b(?:2morr?ow?|2mrw|tmw|tomoz)\b/i, today => today.add(1, 'day')),
];

function parser(regex: RegExp, toDay: (today: Dayjs, number: number) => Dayjs | undefined): Parser {
  return {
    pattern: () => regex,
    extract: ({ refDate }, match) => {
      const day = toDay(dayjs(refDate), Number(match[1]));
      return day ? { year: day.year(), month: day.month() + 1, day: day.date() } : null;
    },
  };
}

function nextDayOfMonth(today: Dayjs, date: number): Dayjs | undefined {
  return [0, 1, 2]
    .map(months => today.add(months, 'month').date(date))
    .find(day => day.date() === date && !day.isBefore(today));
}

function addWorkingDays(today: Dayjs, count: number): Dayjs {
  let days = 0;
  for (let left = count; left > 0;) {
    days += 1;
    const weekday = (today.day() + days) % 7;
    if (weekday !== 0 && weekday !== 6) left -= 1;
  }
  return today.add(days, 'day');
}

let extended: Chrono | undefined;

/** Built on first use. It reads 05/06 month first. */
export function englishDates(): Chrono {
  if (!extended) {
    extended = englishChrono().casual.clone();
    extended.parsers.push(...DEADLINE_PARSERS);
  }
  return extended;
}
