import dayjs from 'dayjs';
import { hasTimeOfDay, type LocalTime, toLocalTime } from './local-time';
import type { Task } from './task';
import { cutText } from './text';

const NOTES_LIMIT = 1000;
const DEFAULT_DURATION_MINUTES = 30;
const TIMED_ALERT_MINUTES = 15;
/** 9:00 on the day before: counted back from midnight, a short lead would ring at night. */
const ALL_DAY_ALERT_MINUTES = 15 * 60;

/** What the user fills in. A start without a time of day makes an all-day event. */
export interface EventDraft {
  title: string;
  start: LocalTime;
  durationMinutes: number;
}

export function draftEvent(task: Task, suggestedDue: LocalTime | null, now: number): EventDraft {
  const nextHour = toLocalTime(dayjs(now).add(1, 'hour').startOf('hour').toDate(), true);
  return {
    title: task.title,
    start: task.dueAt ?? suggestedDue ?? nextHour,
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

export function eventOf(task: Task, draft: EventDraft) {
  return {
    ...draft,
    title: draft.title.trim(),
    notes: cutText(task.ocrText ?? '', NOTES_LIMIT),
    alertMinutesBefore: hasTimeOfDay(draft.start) ? TIMED_ALERT_MINUTES : ALL_DAY_ALERT_MINUTES,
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
