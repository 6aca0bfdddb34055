import { useEffect, useState } from 'react';
import { useApp } from '@/components/app-context';

/** An event can be deleted in the calendar, or stay behind when a backup moves to another phone. */
export function useHasEvent(eventId: string | null): boolean {
  const { calendarEvents, device } = useApp();
  const [goneId, setGoneId] = useState<string | null>(null);

  useEffect(() => {
    if (!eventId) return;
    const look = async () => setGoneId((await calendarEvents.isGone(eventId)) ? eventId : null);
    void look();
    return device.lifecycle.onChange(look);
  }, [calendarEvents, device, eventId]);

  return eventId !== null && eventId !== goneId;
}
