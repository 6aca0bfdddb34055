import type { FileIdentity } from '@/domain/screenshot';
import type { Core } from './core';
import type { Decide } from './decisions';
import { removeSliceFiles } from './slice-storage';

export function createTaskRemoval(
  { device, disk, tasks, removals, withSlices }: Core,
  decide: Decide,
) {
  const begun = () => removals.getState().taskIds;

  /** What fails here stays noted, and is tried again at the next launch. */
  async function finish(id: string): Promise<void> {
    tasks.remove([id]);
    try {
      await removeSliceFiles(device.files, id);
      await disk.flush();
    } catch {
      return;
    }
    // A value that can't be read today may bring the task back tomorrow.
    if (disk.hasUnreadable()) return;
    removals.update({ taskIds: begun().filter(other => other !== id) });
  }

  return {
    /** Deletes a task and its files. A restore is stored first, so no fault can cost both copies. */
    remove: (id: string, originalToRestore: FileIdentity | null = null): Promise<void> =>
      withSlices(async () => {
        if (originalToRestore) {
          decide([originalToRestore], 'new');
          await disk.flush();
        }
        removals.update({ taskIds: [...begun(), id] });
        // On a full disk the note can't be stored, and deleting is how the user makes room.
        await disk.flush().catch(() => {});
        await finish(id);
      }),
    finishInterrupted: (): Promise<void> =>
      withSlices(async () => {
        for (const id of begun()) await finish(id);
      }),
  };
}
