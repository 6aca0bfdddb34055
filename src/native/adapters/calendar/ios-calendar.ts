import { createEventAsync, deleteEventAsync, getDefaultCalendarAsync } from 'expo-calendar/legacy';
import { toDate } from '@/domain/local-time';
import { findEvent } from './find-event';
import type { PlatformCalendar } from './platform-calendar';

export const iosCalendar: PlatformCalendar = {
  // A phone without a default calendar rejects.
  defaultAmong: () => getDefaultCalendarAsync().catch(() => undefined),

  // iOS reads both dates in the phone's zone, and includes the day of the end.
  allDayTimes: day => ({ startDate: toDate(day), endDate: toDate(`${day}T23:59`), allDay: true }),

  createEvent: (calendarId, details) => createEventAsync(calendarId, details),
  hasEvent: async eventId => (await findEvent(eventId)) !== null,
  removeEvent: eventId => deleteEventAsync(eventId),
};
