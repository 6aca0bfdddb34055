import type { LocalTime } from '@/domain/local-time';

export type CalendarAccess = 'undetermined' | 'granted' | 'denied';

export interface WritableCalendar {
  id: string;
  title: string;
  /** The account that holds it, such as "iCloud". */
  account: string;
  /** The system's default or primary calendar. There may be none. */
  isDefault: boolean;
}

export interface NewEvent {
  calendarId: string;
  title: string;
  notes: string;
  /** A day without a time makes an all-day event. */
  start: LocalTime;
  /** Not used for an all-day event. */
  durationMinutes: number;
  /** Negative for an alert during an all-day event. */
  alertMinutesBefore: number;
}

export interface Calendar {
  /** Never prompts. */
  access(): Promise<CalendarAccess>;
  /** Asks for full access: write-only can neither list calendars nor remove an event. */
  requestAccess(): Promise<CalendarAccess>;
  writableCalendars(): Promise<WritableCalendar[]>;
  /** Gives the event's id. */
  createEvent(event: NewEvent): Promise<string>;
  hasEvent(eventId: string): Promise<boolean>;
  /** An event that is already gone is no error. */
  removeEvent(eventId: string): Promise<void>;
}
