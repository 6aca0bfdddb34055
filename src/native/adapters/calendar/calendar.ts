import * as SystemCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { hasTimeOfDay, toDate } from '@/domain/local-time';
import type { Calendar, NewEvent } from '../../calendar';
import { withSystemDialog } from '../lifecycle';
import { androidCalendar } from './android-calendar';
import { iosCalendar } from './ios-calendar';
import type { EventTimes } from './platform-calendar';

const platform = Platform.OS === 'ios' ? iosCalendar : androidCalendar;

/** Android also saves into read-only, hidden and unsynced calendars, where no one sees the event. */
function showsNewEvents(calendar: SystemCalendar.Calendar): boolean {
  return (
    calendar.allowsModifications && calendar.isVisible !== false && calendar.isSynced !== false
  );
}

function timesOf({ start, durationMinutes }: NewEvent): EventTimes {
  if (!hasTimeOfDay(start)) return platform.allDayTimes(start);
  const startDate = toDate(start);
  const endDate = new Date(startDate.getTime() + durationMinutes * 60_000);
  return { startDate, endDate, allDay: false };
}

export const calendar: Calendar = {
  access: async () => (await SystemCalendar.getCalendarPermissionsAsync()).status,

  requestAccess: async () =>
    (await withSystemDialog(SystemCalendar.requestCalendarPermissionsAsync)).status,

  async writableCalendars() {
    // Without a type, iOS wants access to Reminders too.
    const all = await SystemCalendar.getCalendarsAsync(SystemCalendar.EntityTypes.EVENT);
    const writable = all.filter(showsNewEvents);
    const preferred = await platform.defaultAmong(writable);
    // Despite the types, Android can leave either name null.
    return writable.map(({ id, title, source }) => ({
      id,
      title: title ?? 'Calendar',
      account: source.name ?? '',
      isDefault: id === preferred?.id,
    }));
  },

  createEvent: event =>
    platform.createEvent(event.calendarId, {
      ...timesOf(event),
      title: event.title,
      notes: event.notes,
      alarms: [
        { relativeOffset: -event.alertMinutesBefore, method: SystemCalendar.AlarmMethod.ALERT },
      ],
    }),

  hasEvent: platform.hasEvent,
  removeEvent: platform.removeEvent,
};
