import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import { findDetails, suggestDue } from '@/domain/details';
import type { Task } from '@/domain/task';

/** What can be acted on in a task's recognized text. */
export function useFindings({ ocrText, capturedAt }: Pick<Task, 'ocrText' | 'capturedAt'>) {
  const { locale } = useApp().device.region;
  return useMemo(() => {
    if (!ocrText) return { details: [], suggestedDue: null };
    const context = { takenAt: new Date(capturedAt), locale };
    return { details: findDetails(ocrText, context), suggestedDue: suggestDue(ocrText, context) };
  }, [ocrText, capturedAt, locale]);
}
