import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { useWhileInFront } from '@/components/use-while-in-front';
import type { CandidateFilter } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';

/** The screenshots under a filter, newest first. */
export function useCandidates(filter: CandidateFilter): readonly Screenshot[] {
  const { lists } = useApp().importer;
  return useWhileInFront(
    useCallback(onChange => lists.subscribe(filter, onChange), [lists, filter]),
    () => lists.get(filter),
  );
}
