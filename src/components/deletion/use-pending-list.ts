import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/app-context';
import { useWhileInFront } from '@/components/use-while-in-front';
import type { Screenshot } from '@/domain/screenshot';
import { markedScreenshots } from '@/services/deletion/marks';

interface PendingList {
  state: 'blocked' | 'checking' | 'ready';
  listed: readonly Screenshot[];
  /** Marked, but hidden by limited access. */
  outOfReach: readonly Screenshot[];
}

/** The marked originals, split by whether the app can act on them. */
export function usePendingList(): PendingList {
  const { screenshots, library, deletion } = useApp();
  const markedIn = useShallow(markedScreenshots);
  const marked = useWhileInFront(screenshots.subscribe, () => markedIn(screenshots.getState()));
  const access = useStore(library, state => state.access);
  const hiddenIds = useStore(deletion.reach, reach =>
    reach.checkedUnder === 'limited' ? reach.hiddenIds : null,
  );

  return useMemo(() => {
    if (access === 'full') return { state: 'ready', listed: marked, outOfReach: [] };
    if (access !== 'limited') return { state: 'blocked', listed: [], outOfReach: [] };
    if (!hiddenIds) return { state: 'checking', listed: [], outOfReach: [] };
    return {
      state: 'ready',
      listed: marked.filter(shot => !hiddenIds.has(shot.assetId)),
      outOfReach: marked.filter(shot => hiddenIds.has(shot.assetId)),
    };
  }, [access, hiddenIds, marked]);
}
