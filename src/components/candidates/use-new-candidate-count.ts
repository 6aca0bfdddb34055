import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { isNewSince } from '@/domain/import-rules';
import { useCandidates } from './use-candidates';

export function useNewCandidateCount(): number {
  const lastVisit = useStore(useApp().settings, state => state.lastCandidatesVisit);
  const toReview = useCandidates('toReview');
  return useMemo(
    () => toReview.filter(shot => isNewSince(shot, lastVisit)).length,
    [toReview, lastVisit],
  );
}
