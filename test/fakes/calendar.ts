import type { Calendar, CalendarAccess, NewEvent } from '@/native/calendar';

export function createFakeCalendar() {
  let lastId = 0;
  const calendar = {
    level: 'undetermined' as CalendarAccess,
    answerToAccessPrompt: 'granted' as CalendarAccess,
    calendars: [
      { id: 'work', title: 'Work', account: 'Office', isDefault: false },
      { id: 'home', title: 'Home', account: 'iCloud', isDefault: true },
    ],
    events: new Map<string, NewEvent>(),

    access: async () => calendar.level,
    requestAccess: async () => (calendar.level = calendar.answerToAccessPrompt),
    writableCalendars: async () => calendar.calendars,
    async createEvent(event: NewEvent) {
      calendar.events.set(`event-${++lastId}`, event);
      return `event-${lastId}`;
    },
    hasEvent: async (id: string) => calendar.events.has(id),
    removeEvent: async (id: string) => void calendar.events.delete(id),
  };
  return calendar satisfies Calendar;
}
