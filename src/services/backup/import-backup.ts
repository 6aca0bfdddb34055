import { fileNamesOf } from '@/domain/backup-manifest';
import { withoutPendingSummary } from '@/domain/summary';
import { isBareRecovery, type Task } from '@/domain/task';
import type { PickedFile } from '@/native/pickers';
import type { Core } from '../core';
import { openBackupFile } from './backup-file';
import { forEachFile, type OnProgress } from './progress';

export interface ImportCounts {
  added: number;
  alreadyHere: number;
}

/**
 * Adds the tasks and files that this phone lacks. Everything is unpacked and checked before the
 * first of them moves in, so a bad backup changes nothing.
 */
export async function importBackup(
  { device: { files }, tasks, removals, lifetime }: Core,
  picked: PickedFile,
  onProgress: OnProgress,
): Promise<ImportCounts> {
  const unpacked = new Map<string, string>();

  function isLacking({ id }: Task): boolean {
    const own = tasks.get(id);
    return !own || isBareRecovery(own);
  }

  async function unpack(name: string, bytes: Uint8Array): Promise<void> {
    const writer = await files.createTemporary(name);
    unpacked.set(name, writer.uri);
    try {
      writer.write(bytes);
    } finally {
      await writer.close();
    }
  }

  async function moveIn(added: Task[]): Promise<void> {
    // An unfinished deletion of the same task would otherwise remove it again.
    const addedIds = new Set(added.map(task => task.id));
    removals.update({ taskIds: removals.getState().taskIds.filter(id => !addedIds.has(id)) });
    const replacing = added.filter(task => tasks.get(task.id));
    try {
      for (const [name, uri] of unpacked) await files.slices.keep(uri, name);
      lifetime.throwIfEnded();
      await tasks.insert(added.filter(task => !tasks.get(task.id)));
    } catch (error) {
      // The next run may have recovered these files by now.
      if (lifetime.hasEnded()) throw error;
      for (const name of unpacked.keys()) await files.slices.remove(name);
      throw error;
    }
    unpacked.clear();
    // At once: while an insert waits, recognition would store the recovered record over these.
    tasks.put(replacing.filter(isLacking));
  }

  const reader = await files.openReader(picked.uri);
  try {
    const backup = await openBackupFile(reader, picked.name);
    await forEachFile(backup.tasks.flatMap(fileNamesOf), onProgress, async name => {
      if (files.slices.hasBytes(name)) return;
      const bytes = await backup.readFile(name);
      if (bytes) await unpack(name, bytes);
    });

    const added = backup.tasks.filter(isLacking).map(withoutPendingSummary);
    await moveIn(added);
    return { added: added.length, alreadyHere: backup.tasks.length - added.length };
  } finally {
    reader.close();
    for (const uri of unpacked.values()) await files.discard(uri);
  }
}
