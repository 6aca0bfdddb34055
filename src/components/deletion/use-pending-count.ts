import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';

export function usePendingCount(): number {
  const { screenshots } = useApp();
  return useStore(
    screenshots,
    state => screenshots.sorted(state).filter(shot => shot.status === 'pendingDeletion').length,
  );
}
