import dayjs from 'dayjs';
import { useState } from 'react';
import type { DateFieldProps } from '@/native/date-field';

export function DateField({ mode, label, value, onChange }: DateFieldProps) {
  // A half-typed date is no value yet, and must not be replaced under the user's fingers.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function change(input: HTMLInputElement) {
    if (!input.validity.valid) return setUnfinished(input.value);
    const next = { ...parts, [mode]: input.value };
    setUnfinished(null);
    onChange(dayjs(`${next.date}T${next.time}`).toDate());
  }

  return (
    <input
      className="system-date-field"
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && { min: '1000-01-01', max: '9999-12-31' })}
      value={unfinished ?? parts[mode]}
      onChange={event => change(event.target)}
      onBlur={() => setUnfinished(null)}
    />
  );
}
