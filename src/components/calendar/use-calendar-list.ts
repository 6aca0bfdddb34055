import { useAccessActions } from '@/components/access/use-access-actions';
import { useApp } from '@/components/app-context';
import { notifyFailure, useOverlays } from '@/components/ui';
import type { WritableCalendar } from '@/native/calendar';

/** Gets the calendars that can take an event. When there are none, the user has been told why. */
export function useCalendarList(): () => Promise<WritableCalendar[]> {
  const { calendarEvents } = useApp();
  const { ask, confirm } = useOverlays();
  const { openSettings } = useAccessActions();

  async function list(): Promise<WritableCalendar[]> {
    const calendars = await calendarEvents.calendars();
    if (calendars === 'denied') {
      const wantsSettings = await confirm({
        title: 'Calendar access is off',
        message: 'To add and remove events, give Tearoff full calendar access in Settings.',
        confirmTitle: 'Open Settings',
      });
      if (wantsSettings) openSettings();
      return [];
    }
    if (calendars.length === 0) {
      await ask({
        title: 'No calendar to add to',
        message: 'No calendar on this phone takes new events. Add one in your calendar app first.',
        answers: [],
        cancelTitle: 'OK',
      });
    }
    return calendars;
  }

  return () =>
    list().catch((error: unknown) => {
      notifyFailure("Couldn't read your calendars.", error);
      return [];
    });
}
