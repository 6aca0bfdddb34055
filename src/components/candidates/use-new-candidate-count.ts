import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';

export function useNewCandidateCount(): number {
  const { screenshots, settings } = useApp();
  const lastVisit = useStore(settings, state => state.lastCandidatesVisit);
  return useStore(
    screenshots,
    state =>
      screenshots.sorted(state).filter(shot => shot.status === 'new' && shot.importedAt > lastVisit)
        .length,
  );
}
