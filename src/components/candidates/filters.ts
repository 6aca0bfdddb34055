import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import type { CandidateFilter } from '@/domain/candidates';

export const FILTERS: { value: CandidateFilter; title: string }[] = [
  { value: 'toReview', title: 'To review' },
  { value: 'sliced', title: 'Sliced' },
  { value: 'dismissed', title: 'Dismissed' },
];

/** "5 to review · last 30 days". During a long import the count rises, as its quiet progress. */
export function useFilterSummary(filter: CandidateFilter, count: number): string {
  const { importer, settings } = useApp();
  const importDays = useStore(settings, state => state.importDays);
  const isImportingMore = useStore(importer.scans, scans => scans.isImportingMore);
  const period = `last ${importDays} days`;
  return {
    toReview: `${count} to review · ${isImportingMore ? 'finding more…' : period}`,
    sliced: `${count} sliced · still in Photos`,
    dismissed: `${count} dismissed · ${period}`,
  }[filter];
}
