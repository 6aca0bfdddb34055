import dayjs from 'dayjs';
import { appState } from './app-state';
import { freshState, isIos, later, nativeError } from './native';

export const aCalendar = (id, overrides = {}) => ({
  id,
  title: `Calendar ${id}`,
  source: { name: 'Home account' },
  allowsModifications: true,
  ...(!isIos && { isPrimary: false, isVisible: true, isSynced: true }),
  ...overrides,
});

const state = freshState(() => ({
  access: 'undetermined',
  accessAnswer: 'granted',
  /** `isPrimary` also stands for iOS's default calendar. */
  calendars: [aCalendar('1', { isPrimary: true })],
  events: new Map(),
  lastRow: 0,
  deletingFails: false,
}));

export const agenda = Object.assign(state, {
  /** The first and last day that the phone's calendar app shows for an all-day event. */
  daysShown({ startDate, endDate }) {
    if (isIos) return [startDate, endDate].map(date => dayjs(date).format('YYYY-MM-DD'));
    const dayBeforeEnd = new Date(Date.parse(endDate.slice(0, 10)) - 1).toISOString();
    return [startDate.slice(0, 10), dayBeforeEnd.slice(0, 10)];
  },
});

const withAccess =
  call =>
  async (...args) => {
    await later();
    if (state.access !== 'granted') {
      throw nativeError('E_MISSING_PERMISSIONS', 'CALENDAR permission is required.');
    }
    return call(...args);
  };

jest.doMock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  AlarmMethod: { ALERT: 'alert' },
  getCalendarPermissionsAsync: async () => ({ status: state.access }),

  async requestCalendarPermissionsAsync() {
    if (state.access === 'undetermined') {
      await appState.showDialog();
      state.access = state.accessAnswer;
    }
    return { status: state.access };
  },

  getCalendarsAsync: withAccess(type => {
    if (isIos && type !== 'event') throw new Error('REMINDERS permission is required.');
    return state.calendars.map(calendar =>
      isIos ? { ...calendar, isPrimary: undefined } : calendar,
    );
  }),

  getDefaultCalendarAsync: withAccess(() => {
    const calendar = isIos && state.calendars.find(({ isPrimary }) => isPrimary);
    if (!calendar) throw new Error('Could not find the default calendar');
    return calendar;
  }),

  createEventAsync: withAccess((calendarId, details) => {
    if (!state.calendars.some(({ id }) => id === calendarId)) {
      throw new Error(`Couldn't find calendar with given id: ${calendarId}`);
    }
    const id = isIos ? `EK-${++state.lastRow}` : String(++state.lastRow);
    state.events.set(id, JSON.parse(JSON.stringify({ ...details, calendarId })));
    return id;
  }),

  getEventAsync: withAccess(id => {
    if (state.events.has(id)) return state.events.get(id);
    throw nativeError('E_EVENT_NOT_FOUND', `Event with id ${id} could not be found`);
  }),

  deleteEventAsync: withAccess(id => {
    // Android says the same of an event that is already gone as of a real failure.
    if (state.deletingFails || (!state.events.delete(id) && !isIos)) {
      throw nativeError('E_EVENT_NOT_DELETED', `Event with id '${id}' could not be deleted`);
    }
  }),
}));
