import { createEventAsync, deleteEventAsync } from 'expo-calendar/legacy';
import { findEvent } from './find-event';
import type { PlatformCalendar } from './platform-calendar';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Android's own id is a row number, which names an unrelated event once the app's data has moved to
 * another phone. Ours is "row/start/title", so that the event can be recognized before it is removed.
 */
const EVENT_ID = /^(\d+)\/(-?\d+)\/([\s\S]*)$/;

async function rowOf(eventId: string): Promise<string | null> {
  const [, row, start, title] = EVENT_ID.exec(eventId) ?? [];
  const event = row && (await findEvent(row));
  if (!event) return null;
  // Either will do, since the user may have renamed or moved the event.
  const isOurs = event.title === title || new Date(event.startDate).getTime() === Number(start);
  return isOurs ? row : null;
}

export const androidCalendar: PlatformCalendar = {
  // Each account has a primary calendar.
  defaultAmong: async calendars => calendars.find(calendar => calendar.isPrimary),

  // Android wants UTC midnights: a local one lands a day early east of UTC.
  allDayTimes(day) {
    const startDate = new Date(`${day}T00:00:00Z`);
    const endDate = new Date(startDate.getTime() + DAY_MS);
    return { startDate, endDate, allDay: true, timeZone: 'UTC', endTimeZone: 'UTC' };
  },

  async createEvent(calendarId, details) {
    const row = await createEventAsync(calendarId, details);
    return `${row}/${details.startDate.getTime()}/${details.title}`;
  },

  hasEvent: async eventId => (await rowOf(eventId)) !== null,

  async removeEvent(eventId) {
    const row = await rowOf(eventId);
    if (row) await deleteEventAsync(row);
  },
};
