import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { notify } from '@/components/ui';
import { windowStart } from '@/domain/import-rules';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';
import type { Choice } from './choices';

const OUTCOMES: Record<Choice['value'], string> = {
  dismissed: 'dismissed',
  pendingDeletion: 'marked for deletion',
  new: 'put back',
};

/** Records a choice and says so, with an Undo. */
export function useApplyChoice() {
  const { device, decide, settings } = useApp();
  return useCallback(
    (shots: readonly Screenshot[], decision: Choice['value']): void => {
      const { undo } = decide(shots, decision);
      const { importDays } = settings.getState();
      const since = windowStart(device.now(), importDays);
      const staysOut = decision === 'new' && shots.some(shot => shot.createdAt < since);
      const caveat = staysOut ? `. To review shows only the last ${importDays} days.` : '';
      notify(`${countOf(shots.length, 'screenshot')} ${OUTCOMES[decision]}${caveat}`, {
        title: 'Undo',
        onPress: undo,
      });
    },
    [decide, device, settings],
  );
}
