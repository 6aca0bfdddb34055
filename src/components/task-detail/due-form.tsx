import dayjs from 'dayjs';
import { useState } from 'react';
import { useApp } from '@/components/app-context';
import { DateTimeRows } from '@/components/calendar/date-time-rows';
import { Chips, PillButton } from '@/components/ui';
import { type LocalTime, toLocalTime } from '@/domain/local-time';

const DAYS_AHEAD = { Today: 0, Tomorrow: 1, 'In a week': 7 };

interface DueFormProps {
  /** Null starts from today. */
  start: LocalTime | null;
  onSave(due: LocalTime): void;
}

/** Holds a draft until Save, as a picker that is left untouched reports nothing. */
export function DueForm({ start, onSave }: DueFormProps) {
  const { now } = useApp().device;
  const inDays = (days: number) => toLocalTime(dayjs(now()).add(days, 'day').toDate(), false);
  const [due, setDue] = useState(start ?? inDays(0));
  const [day = due] = due.split('T');

  return (
    <>
      <Chips
        label="Day"
        options={Object.entries(DAYS_AHEAD).map(([title, days]) => ({
          title,
          value: inDays(days),
        }))}
        value={day}
        onChange={chosen => setDue(due.replace(day, chosen))}
      />
      <DateTimeRows value={due} onChange={setDue} />
      <PillButton title="Save" onPress={() => onSave(due)} />
    </>
  );
}
