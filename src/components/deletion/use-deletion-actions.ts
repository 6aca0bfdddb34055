import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import { clearNotice, notify, notifyFailure, useOverlays } from '@/components/ui';
import { describeReport, fellShort } from '@/domain/deletion-report';
import { describeDeletion, describeLoss, describeRestore } from '@/domain/deletion-wording';
import { windowStart } from '@/domain/import-rules';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';

/** Restore and Delete, each with the words that tell the user what came of it. */
export function useDeletionActions() {
  const { decide, deletion, device, settings } = useApp();
  const { confirm } = useOverlays();

  return useMemo(() => {
    function unmark(shots: readonly Screenshot[], message: string): void {
      notify(message, { title: 'Undo', onPress: decide(shots, 'new').undo });
    }

    function restore(shots: readonly Screenshot[]): void {
      const { importDays } = settings.getState();
      const since = windowStart(device.now(), importDays);
      const tooOld = shots.filter(shot => shot.createdAt < since);
      unmark(shots, describeRestore(shots.length, tooOld.length, importDays));
    }

    async function deleteOriginals(shots: readonly Screenshot[], unsaved: number): Promise<void> {
      const { recoverable } = device.photos.deletion;
      clearNotice();
      const report = await deletion.deleteOriginals(shots, () =>
        confirm({
          title: `Delete ${countOf(shots.length, 'screenshot')}?`,
          message: `${describeLoss(shots.length, unsaved)}\n${describeDeletion(shots.length, recoverable)}`,
          confirmTitle: 'Delete',
          destructive: true,
        }),
      );
      const message = report && describeReport(report);
      if (!message) return;
      if (fellShort(report)) return notifyFailure(message);
      device.system.haptic('success');
      notify(message);
    }

    return { unmark, restore, deleteOriginals };
  }, [confirm, decide, deletion, device, settings]);
}
