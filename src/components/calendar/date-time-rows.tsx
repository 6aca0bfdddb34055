import dayjs from 'dayjs';
import { useState } from 'react';
import { useApp } from '@/components/app-context';
import { PillButton, Row, RowGroup, Toggle } from '@/components/ui';
import { hasTimeOfDay, type LocalTime, toDate, toLocalTime } from '@/domain/local-time';

const MORNING = '09:00';

interface DateTimeRowsProps {
  value: LocalTime;
  onChange(value: LocalTime): void;
}

/** A card that picks a day, with or without a time of day. */
export function DateTimeRows({ value, onChange }: DateTimeRowsProps) {
  const { device, dates } = useApp();
  const [timeBeforeAllDay, setTimeBeforeAllDay] = useState(MORNING);
  const date = toDate(value);
  const isTimed = hasTimeOfDay(value);

  function setAllDay(isAllDay: boolean) {
    if (!isAllDay) return onChange(`${value}T${timeBeforeAllDay}`);
    setTimeBeforeAllDay(dayjs(date).format('HH:mm'));
    onChange(toLocalTime(date, false));
  }

  const fieldRow = (mode: 'date' | 'time', label: string, text: string) => (
    <Row title={label}>
      <device.DateField
        mode={mode}
        label={label}
        value={date}
        onChange={picked => onChange(toLocalTime(picked, isTimed))}
        renderButton={open => (
          <PillButton
            compact
            look="neutral"
            title={text}
            aria-label={`${label}, ${text}`}
            onPress={open}
          />
        )}
      />
    </Row>
  );

  return (
    <RowGroup>
      {fieldRow('date', 'Date', dates.weekdayAndDay(date))}
      <Row title="All day">
        <Toggle label="All day" value={!isTimed} onChange={setAllDay} />
      </Row>
      {isTimed && fieldRow('time', 'Time', dates.time(date))}
    </RowGroup>
  );
}
