import { useCallback, useSyncExternalStore } from 'react';
import { useApp } from '@/components/app-context';
import type { CandidateFilter } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';

/** The screenshots under a filter, newest first. */
export function useCandidates(filter: CandidateFilter): readonly Screenshot[] {
  const { lists } = useApp().importer;
  return useSyncExternalStore(
    useCallback(onChange => lists.subscribe(filter, onChange), [lists, filter]),
    () => lists.get(filter),
  );
}
