import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { nextToReview } from '@/domain/candidates';
import { useCandidates } from './use-candidates';

/** Finds the asset id of the screenshot to review after a given one; null when no other is left. */
export function useNextCandidate(): (after: string | null) => string | null {
  const { screenshots } = useApp();
  const toReview = useCandidates('toReview');
  return useCallback(
    after => {
      const current = after === null ? undefined : screenshots.get(after);
      return nextToReview(toReview, current)?.assetId ?? null;
    },
    [screenshots, toReview],
  );
}
