import dayjs from 'dayjs';
import { type LocalTime, toLocalTime } from './local-time';
import type { Task } from './task';
import { DAYS_THAT_ARE_SOON, isOverdue } from './task-due';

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
