import { createStore } from 'zustand/vanilla';
import { sourceOf } from '@/domain/task';
import type { Core } from '../core';
import { lookUpFiles } from '../import/look-up-files';
import type { Recognition } from '../recognition';
import { exportBackup } from './export-backup';
import { importBackup, type ImportCounts } from './import-backup';
import type { OnProgress } from './progress';

export type BackupJob = 'export' | 'import';

export function createBackup(core: Core, recognition: Recognition) {
  const { files, pickers, system } = core.device;
  const activity = createStore<{ job: BackupJob | null; share: number }>(() => ({
    job: null,
    share: 0,
  }));
  const onProgress: OnProgress = share => {
    // The next run may have opened the store by now, and this one would write over its changes.
    core.lifetime.throwIfEnded();
    activity.setState({ share });
  };

  function running<Result>(job: BackupJob, work: () => Promise<Result>): Promise<Result> {
    activity.setState({ job, share: 0 });
    return work().finally(() => activity.setState({ job: null }));
  }

  /** The zip stays until the next launch, as the app that takes it may read it later. */
  async function exportAndShare(): Promise<void> {
    const uri = await core.withSlices(() => exportBackup(core, onProgress));
    await system.share(uri, 'application/zip');
  }

  /** A backup holds no screenshot records, and a scan brings back only the recent ones. */
  function findOriginals(): void {
    const sources = core.tasks.getState().inOrder.flatMap(task => sourceOf(task) ?? []);
    const unrecorded = sources.filter(file => !core.screenshots.get(file.assetId));
    void lookUpFiles(core, unrecorded);
  }

  async function pickAndImport(): Promise<ImportCounts | null> {
    const picked = await pickers.pickFile();
    if (!picked) return null;
    try {
      const counts = await core.withSlices(() => importBackup(core, picked, onProgress));
      recognition.resume();
      findOriginals();
      return counts;
    } finally {
      await files.discard(picked.uri);
    }
  }

  return {
    activity,
    share: () => running('export', exportAndShare),
    /** Null if the user picked nothing. */
    pickAndImport: () => running('import', pickAndImport),
  };
}
