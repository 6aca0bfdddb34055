import { useEffect, useMemo } from 'react';
import { useSelection } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';

/** Select mode over the list. `chosen` is null outside it, and holds only what is still listed. */
export function usePendingSelection(listed: readonly Screenshot[]) {
  const selection = useSelection();
  const { ids, end } = selection;
  const chosen = useMemo(() => ids && listed.filter(shot => ids.has(shot.assetId)), [ids, listed]);

  // After a cancel or a failure, what is left stays selected for another try.
  const isDealtWith = !!ids && chosen?.length === 0 && (ids.size > 0 || listed.length === 0);
  useEffect(() => {
    if (isDealtWith) end();
  }, [end, isDealtWith]);

  return { selection, chosen };
}
