import dayjs from 'dayjs';
import { hasPassed, hasTimeOfDay, type LocalTime, toDate, toLocalTime } from './local-time';
import type { Task } from './task';
import { cutText } from './text';

const NOTES_LIMIT = 1000;
const DEFAULT_DURATION_MINUTES = 30;

/** In minutes before the start: the usual alert, and the later ones for when its time has passed. */
const TIMED_ALERTS = { usual: 15, later: [5, 0] };
/** 9:00 on the day before, as a short lead would ring at night. Then 9:00 to 23:00, and 23:59. */
const ALL_DAY_ALERTS = {
  usual: 15 * 60,
  later: [...Array.from({ length: 15 }, (_, hours) => -(9 + hours) * 60), -(23 * 60 + 59)],
};

/** What the user fills in. A start without a time of day makes an all-day event. */
export interface EventDraft {
  title: string;
  start: LocalTime;
  durationMinutes: number;
}

/** An overdue task starts from the next hour, as an event in the past would remind no one. */
export function draftEvent(task: Task, suggestedDue: LocalTime | null, now: number): EventDraft {
  const due = task.dueAt ?? suggestedDue;
  const nextHour = dayjs(now).add(1, 'hour').startOf('hour').toDate();
  return {
    title: task.title,
    start: due && !hasPassed(due, toLocalTime(now, true)) ? due : toLocalTime(nextHour, true),
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

function alertMinutesBefore(start: LocalTime, now: number): number {
  const { usual, later } = hasTimeOfDay(start) ? TIMED_ALERTS : ALL_DAY_ALERTS;
  const minutesLeft = (toDate(start).getTime() - now) / 60_000;
  return [usual, ...later].find(minutes => minutes < minutesLeft) ?? usual;
}

export function eventOf(task: Task, draft: EventDraft, now: number) {
  return {
    ...draft,
    title: draft.title.trim(),
    notes: cutText(task.ocrText ?? '', NOTES_LIMIT),
    alertMinutesBefore: alertMinutesBefore(draft.start, now),
  };
}

/** The user's choice while it is still there, else the system's default, else the first. */
export function preferredCalendar<Calendar extends { id: string; isDefault: boolean }>(
  calendars: readonly Calendar[],
  chosenId: string | null,
): Calendar | undefined {
  return (
    calendars.find(({ id }) => id === chosenId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  );
}
