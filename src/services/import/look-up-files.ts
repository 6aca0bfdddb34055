import { recordFor } from '@/domain/import-rules';
import { type FileIdentity, newScreenshot, type Screenshot } from '@/domain/screenshot';
import type { Sighting } from '@/native/photo-library';
import { tasksSlicedFrom } from '@/stores/tasks';
import type { Core } from '../core';

/** Gives tasks the new name of a renamed original. A file that only got its id has another time. */
export function followRenames({ screenshots, tasks }: Core): void {
  if (!tasks.getState().loaded) return;
  const relinked = tasks.getState().inOrder.flatMap(task => {
    const shot = screenshots.get(task.sourceAssetId ?? '');
    const isRenamed = shot?.createdAt === task.capturedAt && shot.fileName !== task.sourceFileName;
    return isRenamed ? { ...task, sourceFileName: shot.fileName } : [];
  });
  tasks.put(relinked);
}

/** As much of an original's record as its task can tell. */
function rebuiltRecord({ device, tasks }: Core, file: FileIdentity): Screenshot | null {
  const [task] = tasksSlicedFrom(tasks.getState(), file);
  if (!task) return null;
  const asset = { ...file, createdAt: task.capturedAt, width: 0, height: 0 };
  return { ...newScreenshot(asset, device.now()), status: 'sliced' };
}

function changeFor(core: Core, file: FileIdentity, sighting: Sighting | undefined): Screenshot[] {
  if (sighting?.state !== 'present') return [];
  const { fileName, createdAt } = sighting;
  const known = core.screenshots.get(file.assetId);
  const shot = known ?? rebuiltRecord(core, file);
  if (!shot) return [];
  const hasSameTime = createdAt === shot.createdAt;
  if (fileName !== shot.fileName) {
    return hasSameTime ? [recordFor({ ...shot, fileName }, shot, core.device.now())] : [];
  }
  return !known && (hasSameTime || createdAt === undefined) ? [shot] : [];
}

/**
 * Looks files up by id. No listing reaches those past the import window, so this also stores their
 * renames, and gives a record back to a task's original that has none.
 */
export async function lookUpFiles(core: Core, files: readonly FileIdentity[]) {
  const { device, screenshots, lifetime } = core;
  const before = files.map(file => screenshots.get(file.assetId));
  const sightings = await device.photos.lookUp(files.map(file => file.assetId));

  const changes = files
    // A record that changed meanwhile may be newer than the answer.
    .filter((file, index) => screenshots.get(file.assetId) === before[index])
    .flatMap(file => changeFor(core, file, sightings.get(file.assetId)));
  if (changes.length > 0 && !lifetime.hasEnded()) {
    screenshots.put(changes);
    followRenames(core);
  }
  return sightings;
}
