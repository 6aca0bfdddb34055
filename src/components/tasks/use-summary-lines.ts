import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import type { DateFormats } from '@/domain/date-formats';
import { gistOf } from '@/domain/details';
import { toDate } from '@/domain/local-time';
import type { Task } from '@/domain/task';

function createSummaryLines(locale: string, dates: DateFormats) {
  const gists = new Map<string, { of: Task; gist: string }>();

  return (task: Task): string => {
    const { id, summary, ocrText, title, dueAt, ocrState } = task;
    if (summary) return summary;
    if (!ocrText) return ocrState === 'pending' ? 'Reading the text…' : '';

    const known = gists.get(id);
    if (known?.of.ocrText === ocrText && known.of.title === title && known.of.dueAt === dueAt) {
      return known.gist;
    }
    const gist = gistOf(
      ocrText,
      { takenAt: new Date(task.capturedAt), locale },
      { title, dueIsSet: dueAt !== null, formatDay: day => dates.day(toDate(day)) },
    );
    gists.set(id, { of: task, gist });
    return gist;
  };
}

/** Gives a task's summary or else its gist, which is kept, as finding it parses the whole text. */
export function useSummaryLines() {
  const { device, dates } = useApp();
  return useMemo(() => createSummaryLines(device.region.locale, dates), [device, dates]);
}
