import dayjs from 'dayjs';
import type { DateFormats } from './date-formats';
import { hasPassed, hasTimeOfDay, type LocalTime, toDate, toLocalTime } from './local-time';
import type { Task } from './task';

/** Up to here a weekday's name can mean only one day. */
const DAYS_THAT_ARE_SOON = 6;

export type Urgency = 'overdue' | 'soon' | 'calm';

export function isOverdue({ dueAt, status }: Pick<Task, 'dueAt' | 'status'>, now: LocalTime) {
  return status === 'open' && dueAt !== null && hasPassed(dueAt, now);
}

/** Today alone will do unless the task is due today, so most rows needn't follow the minutes. */
export function momentThatMatters({ dueAt }: Pick<Task, 'dueAt'>, now: LocalTime): LocalTime {
  const [today = now] = now.split('T');
  return dueAt?.startsWith(`${today}T`) ? now : today;
}

/** A due date as short as a list row needs it: "14:30", "Tomorrow", "Sat" or "12 May". */
export function briefDue(
  task: Pick<Task, 'dueAt' | 'status'>,
  now: LocalTime,
  dates: DateFormats,
): { due: string; urgency: Urgency } {
  if (task.dueAt === null) return { due: '', urgency: 'calm' };
  const date = toDate(task.dueAt);
  const days = dates.daysFromToday(date);
  if (task.status === 'done' || days > DAYS_THAT_ARE_SOON) {
    return { due: dates.day(date), urgency: 'calm' };
  }

  const urgency = isOverdue(task, now) ? 'overdue' : 'soon';
  if (days === 0 && hasTimeOfDay(task.dueAt)) return { due: dates.time(date), urgency };
  if (Math.abs(days) <= 1) return { due: dates.relativeDay(date), urgency };
  return { due: days > 0 ? dates.weekday(date) : dates.day(date), urgency };
}

/** "Wed 12 May, 14:30". Never "Tomorrow", which in the slice's own text may mean another day. */
export function spelledOut(time: LocalTime, dates: DateFormats): string {
  const day = dates.weekdayAndDay(toDate(time));
  const unbrokenClock = dates.time(toDate(time)).replace(/ /g, '\u00a0');
  return hasTimeOfDay(time) ? `${day}, ${unbrokenClock}` : day;
}

/** "3 open · 1 overdue · 1 due this week", where the week starts today. */
export function tallyOf(open: readonly Task[], now: LocalTime): string {
  const nextWeek = dayjs(now).add(DAYS_THAT_ARE_SOON + 1, 'day');
  const end = toLocalTime(nextWeek.toDate(), false);
  const pressing = open.filter(task => task.dueAt !== null && task.dueAt < end);
  const overdue = pressing.filter(task => isOverdue(task, now)).length;
  const soon = pressing.length - overdue;
  return [`${open.length} open`, overdue && `${overdue} overdue`, soon && `${soon} due this week`]
    .filter(Boolean)
    .join(' · ');
}
