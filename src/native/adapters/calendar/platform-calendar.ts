import type { Calendar as SystemCalendar, Event } from 'expo-calendar/legacy';
import type { LocalTime } from '@/domain/local-time';
import type { Calendar } from '../../calendar';

export interface EventTimes extends Partial<Pick<Event, 'timeZone' | 'endTimeZone'>> {
  startDate: Date;
  endDate: Date;
  allDay: boolean;
}

type EventDetails = EventTimes & Pick<Event, 'title' | 'notes' | 'alarms'>;

/** The part of the calendar that iOS and Android do differently. */
export interface PlatformCalendar extends Pick<Calendar, 'hasEvent' | 'removeEvent'> {
  defaultAmong(calendars: SystemCalendar[]): Promise<SystemCalendar | undefined>;
  allDayTimes(day: LocalTime): EventTimes;
  createEvent(calendarId: string, details: EventDetails): Promise<string>;
}
