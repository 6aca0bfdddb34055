import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import { findingsIn } from '@/domain/details';
import type { Task } from '@/domain/task';

/** What can be acted on in a task's recognized text. */
export function useFindings({ ocrText, capturedAt }: Pick<Task, 'ocrText' | 'capturedAt'>) {
  const { locale } = useApp().device.region;
  return useMemo(() => {
    if (!ocrText) return { details: [], suggestedDue: null };
    return findingsIn(ocrText, { takenAt: new Date(capturedAt), locale });
  }, [ocrText, capturedAt, locale]);
}
