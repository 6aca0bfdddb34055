import type { ParsedComponents } from 'chrono-node';
import dayjs, { type Dayjs } from 'dayjs';

import { toLocalTime } from '../local-time';
import { findConversationDates } from './conversation-list';
import { findMentions, isNumbered, isWeekdayOnly, type Mention } from './date-mentions';
import { isNoise } from './date-noise';
import { roleOf, type DateRole } from './date-roles';
import type { Found } from './detail';
import { END_OF_DAY } from './english-dates';
import type { Locale } from './locale';
import { around, oneLine, pattern, rankBy, words, type Surroundings } from './text';
import { findLoneTime, ODD_MINUTE, timeOf } from './times';

export interface FoundDate extends Found {
  role: DateRole;
  /** The time of day as written, or ''. */
  clock: string;
  /** How well it would serve as the due date: 0 for not at all. */
  fitness: number;
}

const FITNESS: Record<DateRole, number> = { due: 10, limit: 8, event: 6, plain: 4, record: 0 };
/** With no year, a day further back than this is more likely the coming one. */
const MONTHS_BACK: Record<DateRole, number> = { due: 4, limit: 3, event: 2, plain: 3, record: 12 };
/** A limit that passed longer ago than this is history. */
const MAX_DAYS_LATE = 90;

const LAST = pattern`${words('last past letzten? vergangenen dernier pasado afgelopen vorige scors[oa] passad[oa] förra')}`;
const LASTS_UNTIL = pattern`${words('valid gültig valable v[áa]lido geldig')}`;
// chrono-node reads only the "tomorrow" of "pasado mañana".
const DAY_AFTER = /\b(?:pasado mañana|après-demain|depois de amanhã)/i;
const TERM = pattern`^${words('within net innerhalb innert binnen sous entro')}`;
const WITHIN_MINUTES = /\b(min|se[ck]|segund)/i;

/** Dates, the best due date first. */
export function findDates(text: string, takenAt: Date, locale: Locale): FoundDate[] {
  const today = dayjs(takenAt).startOf('day');
  const dates: FoundDate[] = [];
  const mentions = findMentions(text, takenAt, locale);
  const conversationDates = findConversationDates(text, mentions);

  for (const [index, mention] of mentions.entries()) {
    const near = around(text, mention);
    const role = roleOf(near, mention.start - (dates[dates.length - 1]?.end ?? 0));
    if (isNoise(mention, near, role, takenAt) || conversationDates.includes(mention)) continue;

    const { start, end } = mention;
    const day = dayOf(mention, near, role, today).subtract(daysRun(mention, dates, today), 'day');
    // A time past the next date belongs to that one.
    const following = text.slice(end, Math.min(end + 200, mentions[index + 1]?.start ?? Infinity));
    const [after = '', ...linesBelow] = following.split('\n', 4);
    const time = timeOf(mention, { ...near, after, below: linesBelow[0] ?? '' }, linesBelow);
    dates.push({
      kind: 'date',
      value: toLocalTime(
        (time ? day.hour(time.hour).minute(time.minute) : day).toDate(),
        time !== null,
      ),
      text: oneLine(mention.text),
      start,
      end,
      role,
      clock: time?.text ?? '',
      fitness: fitnessOf(mention, role, day.diff(today, 'day'), time !== null),
    });
  }
  const isToday = ({ first }: Mention) => asWritten(first).isSame(today);
  if (dates.length === 0 && mentions.every(isToday)) return laterToday(text, takenAt);
  shareColumnHeadings(text, dates);
  return rankBy(dates, date => date.fitness);
}

/** "Within 14 days" runs from the date of the letter, where it gives one. */
function daysRun(term: Mention, earlier: FoundDate[], today: Dayjs): number {
  if (!TERM.test(term.text) || term.first.isCertain('hour')) return 0;
  const ages = earlier
    .filter(date => date.fitness === 0)
    .map(date => today.diff(date.value.slice(0, 10), 'day'))
    .filter(age => age >= 0 && age <= MAX_DAYS_LATE);
  return ages.length > 0 ? Math.min(...ages) : 0;
}

function laterToday(text: string, takenAt: Date): FoundDate[] {
  const time = findLoneTime(text);
  if (!time) return [];
  const { start, end, hour, minute } = time;
  const moment = dayjs(takenAt).hour(hour).minute(minute).toDate();
  const role = roleOf(around(text, time), start);
  if (role === 'record' || moment <= takenAt) return [];
  return [
    {
      kind: 'date',
      value: toLocalTime(moment, true),
      text: time.text,
      start,
      end,
      role,
      clock: time.text,
      fitness: 1,
    },
  ];
}

function fitnessOf(mention: Mention, role: DateRole, daysAhead: number, hasTime: boolean): number {
  const { text, first, last } = mention;
  // A code that "expires in 10 minutes" is over before a due date could help.
  if (WITHIN_MINUTES.test(text) && first.isCertain('second')) return 0;
  // It means today only where no other day is named.
  if (END_OF_DAY.test(text)) return role === 'plain' ? 0 : 1;
  // "Booked 14 May" can't be a record while that day is still to come.
  if (role === 'record') return daysAhead > 0 && !last ? 2 : 0;
  // An overdue bill stays overdue, but an event that is over leaves nothing to do.
  if (daysAhead < 0 && role !== 'due')
    return Number(role === 'limit' && daysAhead > -MAX_DAYS_LATE);
  // Today's date with nothing said about it heads a receipt, a letter or the lock screen.
  if (role === 'plain' && daysAhead === 0 && !hasTime && !last && isNumbered(mention)) return 0;
  const isExact = hasTime || /\d/.test(text);
  return FITNESS[role] + Number(isExact) - (daysAhead < 0 ? 0.5 : 0);
}

/** Under "Issued  Due" stand two dates with no word between them, and the later one is due. */
function shareColumnHeadings(text: string, dates: FoundDate[]): void {
  dates.forEach((left, index) => {
    const right = dates[index + 1];
    if (!right || left.role !== 'due' || /\S/.test(text.slice(left.end, right.start))) return;
    if (right.value <= left.value) return;
    Object.assign(right, { role: 'due', fitness: FITNESS.due + 1 });
    Object.assign(left, { role: 'record', fitness: 0 });
  });
}

function dayOf(mention: Mention, near: Surroundings, role: DateRole, today: Dayjs): Dayjs {
  const { first, last, text } = mention;
  const day = asWritten(first);
  const isBygone =
    role === 'record' || LAST.test(text) || /\b(was due|overdue|expired)\b/i.test(near.lead);

  if (isWeekdayOnly(mention)) {
    if (isBygone) return day.isAfter(today) ? day.subtract(1, 'week') : day;
    return day.isBefore(today) ? day.add(1, 'week') : day;
  }
  if (DAY_AFTER.test(near.before.slice(-10) + text) && !DAY_AFTER.test(text))
    return day.add(1, 'day');
  if (last) {
    const isUnderWay = day.isBefore(today) && !asWritten(last).isBefore(today);
    if (isUnderWay || LASTS_UNTIL.test(near.lead)) return asWritten(last);
  }
  if (first.isCertain('year')) return day;
  if (isBygone) return day.isAfter(today.add(1, 'month')) ? day.subtract(1, 'year') : day;
  if (role === 'plain' && ODD_MINUTE.test(text + near.after)) return day;
  const weekdayAgrees = first.isCertain('weekday') && first.get('weekday') === day.day();
  return !weekdayAgrees && day.isBefore(today.subtract(MONTHS_BACK[role], 'month'))
    ? day.add(1, 'year')
    : day;
}

/** `date()` would shift the day by a time zone that the text names. */
function asWritten(day: ParsedComponents): Dayjs {
  return dayjs(new Date(day.get('year') ?? 0, (day.get('month') ?? 1) - 1, day.get('day') ?? 1));
}
