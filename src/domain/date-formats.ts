import dayjs from 'dayjs';
import { hasTimeOfDay, type LocalTime, toDate } from './local-time';
import type { Region } from './region';

type Moment = Date | number;

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export type DateFormats = ReturnType<typeof createDateFormats>;

/** Dates and times in the phone's own format. The examples are British. */
export function createDateFormats({ locale, uses24HourClock }: Region, now: () => number) {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  // A formatter is slow to build, and keeps the time zone that it was built in.
  function format(moment: Moment, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options) + new Date(now()).getTimezoneOffset();
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formatters.set(key, formatter);
    return formatter.format(moment);
  }

  function day(moment: Moment, options?: Intl.DateTimeFormatOptions): string {
    const isThisYear = new Date(moment).getFullYear() === new Date(now()).getFullYear();
    const year = isThisYear ? undefined : 'numeric';
    return format(moment, { day: 'numeric', month: 'short', year, ...options });
  }

  function time(moment: Moment): string {
    const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
    return format(moment, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  const daysFromToday = (moment: Moment) =>
    dayjs(moment).startOf('day').diff(dayjs(now()).startOf('day'), 'day');
  const weekdayAndDay = (moment: Moment) => day(moment, { weekday: 'short' });
  const relativeDay = (moment: Moment) =>
    NEARBY_DAYS[daysFromToday(moment)] ?? weekdayAndDay(moment);

  return {
    /** Calendar days; negative in the past. */
    daysFromToday,
    /** "14:30" */
    time,
    /** "Wed" */
    weekday: (moment: Moment) => format(moment, { weekday: 'short' }),
    /** "12 May", with the year if it isn't this one. */
    day: (moment: Moment) => day(moment),
    /** "12 May 2027" */
    dayWithYear: (moment: Moment) => day(moment, { year: 'numeric' }),
    /** "Wed 12 May" */
    weekdayAndDay,
    /** "Today", "Yesterday", "Tomorrow" or "Wed 12 May". */
    relativeDay,
    /** "Tomorrow" or "Wed 12 May, 14:30". */
    localTime(value: LocalTime): string {
      const date = toDate(value);
      return hasTimeOfDay(value) ? `${relativeDay(date)}, ${time(date)}` : relativeDay(date);
    },
  };
}
