import { type EventDraft, eventOf } from '@/domain/calendar-event';
import type { Task } from '@/domain/task';
import { takeTurns } from '@/domain/turns';
import type { WritableCalendar } from '@/native/calendar';
import type { Core } from './core';

export function createCalendarEvents({ device: { calendar, now }, tasks }: Core) {
  // One change at a time, so that a second tap finds the first one's event.
  const inTurn = takeTurns();

  /** True for no event, and false when in doubt, so that none is added twice. Never prompts. */
  async function isGone(eventId: string | null): Promise<boolean> {
    if (!eventId) return true;
    try {
      return (await calendar.access()) === 'granted' && !(await calendar.hasEvent(eventId));
    } catch {
      return false;
    }
  }

  return {
    isGone,

    /** The calendars that can take an event. Asks for access on first use. */
    async calendars(): Promise<WritableCalendar[] | 'denied'> {
      const isGranted =
        (await calendar.access()) === 'granted' || (await calendar.requestAccess()) === 'granted';
      return isGranted ? calendar.writableCalendars() : 'denied';
    },

    /** The same without asking: none until access has been given. */
    async knownCalendars(): Promise<WritableCalendar[]> {
      return (await calendar.access()) === 'granted' ? calendar.writableCalendars() : [];
    },

    add: ({ id }: Pick<Task, 'id'>, draft: EventDraft, calendarId: string): Promise<void> =>
      inTurn(async () => {
        const task = tasks.get(id);
        if (!task || !(await isGone(task.calendarEventId))) return;
        const event = { ...eventOf(task, draft, now()), calendarId };
        const calendarEventId = await calendar.createEvent(event);
        tasks.update(id, { calendarEventId, calendarEventStart: draft.start });
      }),

    /** Also works for a task that has just been deleted. */
    remove: ({ id, calendarEventId }: Pick<Task, 'id' | 'calendarEventId'>): Promise<void> =>
      inTurn(async () => {
        if (!calendarEventId) return;
        await calendar.removeEvent(calendarEventId);
        if (tasks.get(id)?.calendarEventId !== calendarEventId) return;
        tasks.update(id, { calendarEventId: null, calendarEventStart: null });
      }),
  };
}
