import { useStore } from 'zustand';
import type { Phone } from '../phone/start-phone';
import type { CalendarEvent } from '../stand-ins/calendar';
import { Section } from './section';

const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

function when({ start, end, allDay }: CalendarEvent): string {
  if (allDay) return `${new Date(start).toLocaleDateString(undefined, DAY)}, all day`;
  const format = new Intl.DateTimeFormat(undefined, { ...DAY, hour: 'numeric', minute: '2-digit' });
  return format.formatRange(new Date(start), new Date(end));
}

export function CalendarEvents({ phone }: { phone: Phone }) {
  const { events, calendars } = useStore(phone.calendar.state);
  const inOrder = [...events].sort((one, other) => one.start.localeCompare(other.start));

  return (
    <Section title="Calendar">
      {events.length === 0 && <p>No events yet. Add one from a task.</p>}
      <ul>
        {inOrder.map(event => (
          <li key={event.id} className="panel-row">
            <div title={event.notes}>
              <b>{event.title}</b>
              <p>
                {when(event)} · {calendars.find(({ id }) => id === event.calendarId)?.title}
              </p>
            </div>
            <button
              className="panel-button"
              aria-label={`Remove ${event.title}`}
              onClick={() => phone.handles.removeCalendarEvent(event.id)}>
              Remove
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
