import type { Core } from '../core';
import type { Recognition } from '../recognition';
import { exportBackup } from './export-backup';
import { importBackup, type ImportCounts } from './import-backup';
import type { OnProgress } from './progress';

export function createBackup(core: Core, recognition: Recognition) {
  const { files, pickers, system } = core.device;

  return {
    /** The zip stays until the next launch, as the app that takes it may read it later. */
    async share(onProgress: OnProgress): Promise<void> {
      const uri = await core.withSlices(() => exportBackup(core, onProgress));
      await system.share(uri, 'application/zip');
    },

    /** Null if the user picked nothing. */
    async pickAndImport(onProgress: OnProgress): Promise<ImportCounts | null> {
      const picked = await pickers.pickFile();
      if (!picked) return null;
      try {
        const counts = await core.withSlices(() => importBackup(core, picked, onProgress));
        recognition.resume();
        return counts;
      } finally {
        await files.discard(picked.uri);
      }
    },
  };
}
