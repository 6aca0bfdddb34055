import { useRef } from 'react';
import { useApp } from '@/components/app-context';
import { Disclosure, notify, notifyFailure, PillButton, Row, useOverlays } from '@/components/ui';
import { draftEvent, preferredCalendar } from '@/domain/calendar-event';
import type { LocalTime } from '@/domain/local-time';
import type { Task } from '@/domain/task';
import { EventForm } from './event-form';
import { useCalendarList } from './use-calendar-list';
import { useHasEvent } from './use-has-event';

interface CalendarRowProps {
  task: Pick<Task, 'id' | 'calendarEventId' | 'calendarEventStart'>;
  suggestedDue: LocalTime | null;
}

export function CalendarRow({ task, suggestedDue }: CalendarRowProps) {
  const { calendarEvents, settings, tasks, dates, device } = useApp();
  const { sheet } = useOverlays();
  const listCalendars = useCalendarList();
  const hasEvent = useHasEvent(task.calendarEventId);
  // Outlives the sheet, so that a stray swipe doesn't lose what was typed.
  const typedTitle = useRef('');

  async function add() {
    const calendar = preferredCalendar(await listCalendars(), settings.getState().calendarId);
    const latest = tasks.get(task.id);
    if (!calendar || !latest) return;
    const draft = draftEvent(latest, suggestedDue, device.now());
    await sheet('Add to Calendar', close => (
      <EventForm
        draft={{ ...draft, title: typedTitle.current || draft.title }}
        calendarName={calendar.title}
        onTitleEdit={title => (typedTitle.current = title)}
        onSubmit={event => calendarEvents.add(task, event, calendar.id).then(close)}
      />
    ));
  }

  function remove() {
    calendarEvents.remove(task).then(
      () => notify('Event removed'),
      (error: unknown) => notifyFailure("Couldn't remove the event.", error),
    );
  }

  if (!hasEvent) {
    const detail = task.calendarEventId ? "Its earlier event can't be found" : undefined;
    return (
      <Row
        icon="calendar-outline"
        title="Add to Calendar"
        detail={detail}
        aria-label="Add to Calendar"
        accessibilityHint={detail}
        onPress={add}>
        <Disclosure />
      </Row>
    );
  }
  return (
    <Row
      icon="calendar"
      title="In your calendar"
      detail={task.calendarEventStart ? dates.localTime(task.calendarEventStart) : undefined}>
      <PillButton
        compact
        look="neutral"
        title="Remove"
        aria-label="Remove from Calendar"
        onPress={remove}
      />
    </Row>
  );
}
