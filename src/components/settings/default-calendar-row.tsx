import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { useCalendarList } from '@/components/calendar/use-calendar-list';
import { Disclosure, Row, useOverlays } from '@/components/ui';
import { preferredCalendar } from '@/domain/calendar-event';
import type { WritableCalendar } from '@/native/calendar';

export function DefaultCalendarRow() {
  const { settings, calendarEvents } = useApp();
  const { choose } = useOverlays();
  const listCalendars = useCalendarList();
  const chosenId = useStore(settings, state => state.calendarId);
  const [known, setKnown] = useState<WritableCalendar[]>([]);

  // Only for the name. A failure is reported when the row is tapped.
  useEffect(() => void calendarEvents.knownCalendars().then(setKnown, () => {}), [calendarEvents]);

  async function pick() {
    const calendars = await listCalendars();
    setKnown(calendars);
    const current = preferredCalendar(calendars, chosenId);
    if (!current) return;
    const calendarId = await choose({
      title: 'Default calendar',
      items: calendars.map(({ id, title, account }) => ({
        value: id,
        title,
        detail: account,
        checked: id === current.id,
      })),
    });
    if (calendarId) settings.update({ calendarId });
  }

  return (
    <Row
      icon="calendar-outline"
      title="Default calendar"
      detail={preferredCalendar(known, chosenId)?.title ?? "Your phone's default"}
      onPress={pick}>
      <Disclosure />
    </Row>
  );
}
