import dayjs from 'dayjs';
import { hasTimeOfDay } from '@/domain/local-time';
import type { Calendar, CalendarAccess, NewEvent, WritableCalendar } from '@/native/calendar';
import type { Conditions } from '../phone/conditions';
import { loadSaved } from '../phone/saved';
import { askCalendarAccess } from '../system-ui/prompts';
import type { PhoneLifecycle } from './lifecycle';

export interface CalendarEvent extends Omit<NewEvent, 'start' | 'durationMinutes'> {
  id: string;
  /** ISO 8601 instants. An all-day event runs from local midnight to the next. */
  start: string;
  end: string;
  allDay: boolean;
}

interface State {
  access: CalendarAccess;
  calendars: WritableCalendar[];
  events: CalendarEvent[];
}

function toEvent({ start, durationMinutes, ...details }: NewEvent): CalendarEvent {
  const allDay = !hasTimeOfDay(start);
  const from = dayjs(start);
  const to = allDay ? from.add(1, 'day') : from.add(durationMinutes, 'minute');
  const id = crypto.randomUUID();
  return { ...details, id, start: from.toISOString(), end: to.toISOString(), allDay };
}

export async function loadCalendar(conditions: Conditions, lifecycle: PhoneLifecycle) {
  const state = await loadSaved<State>('calendar', {
    access: 'undetermined',
    calendars: [
      { id: 'personal', title: 'Personal', account: 'On this phone', isDefault: true },
      { id: 'work', title: 'Work', account: 'work@example.com', isDefault: false },
    ],
    events: [],
  });

  function requireAccess() {
    if (state.getState().access !== 'granted') throw new Error('Calendar access is not granted');
  }

  const remove = (eventId: string) =>
    state.save({ events: state.getState().events.filter(event => event.id !== eventId) });

  const standIn: Calendar = {
    access: async () => state.getState().access,
    async requestAccess() {
      if (state.getState().access === 'undetermined') {
        await state.save({ access: await askCalendarAccess() });
      }
      return state.getState().access;
    },
    async writableCalendars() {
      requireAccess();
      return state.getState().calendars;
    },
    async createEvent(details) {
      requireAccess();
      conditions.throwIfFaulty('calendar');
      const { calendars, events } = state.getState();
      if (!calendars.some(({ id }) => id === details.calendarId)) {
        throw new Error(`No such calendar: ${details.calendarId}`);
      }
      const event = toEvent(details);
      await state.save({ events: [...events, event] });
      return event.id;
    },
    async hasEvent(eventId) {
      requireAccess();
      return state.getState().events.some(event => event.id === eventId);
    },
    async removeEvent(eventId) {
      requireAccess();
      conditions.throwIfFaulty('calendar');
      await remove(eventId);
    },
  };

  return {
    standIn,
    state,
    handles: {
      calendarEvents: async () => state.getState().events,
      removeCalendarEvent: remove,
      setCalendars: (calendars: WritableCalendar[]) => state.save({ calendars }),
      setCalendarAccess: (access: CalendarAccess) =>
        lifecycle.whileAway(() => state.save({ access })),
    },
  };
}

export type PhoneCalendar = Awaited<ReturnType<typeof loadCalendar>>;
