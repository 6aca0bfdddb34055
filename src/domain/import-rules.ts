import { type LibraryAsset, newScreenshot, type Screenshot } from './screenshot';
import { IMPORT_WINDOWS } from './settings';

const DAY_MS = 86_400_000;
const SHORTEST_WINDOW = Math.min(...IMPORT_WINDOWS);
const LONGEST_WINDOW = Math.max(...IMPORT_WINDOWS);

export function windowStart(now: number, days: number): number {
  return now - days * DAY_MS;
}

/**
 * Another name under a known id is a rename if the capture time is the same, and otherwise Android
 * reusing the id. A mark never passes to another name, since a wrong guess would delete a photo.
 */
function isRenamed(shot: Screenshot, asset: LibraryAsset): boolean {
  return shot.createdAt === asset.createdAt && shot.status !== 'pendingDeletion';
}

/** The record for a listed asset. It is `known` itself when nothing changed. */
export function recordFor(asset: LibraryAsset, known: Screenshot | undefined, now: number) {
  if (!known || known.status === 'deleted') return newScreenshot(asset, now);
  if (known.fileName !== asset.fileName) {
    return isRenamed(known, asset) ? { ...known, ...asset } : newScreenshot(asset, now);
  }
  const isEdited =
    known.createdAt !== asset.createdAt ||
    known.width !== asset.width ||
    known.height !== asset.height;
  return isEdited ? { ...known, ...asset } : known;
}

/**
 * Arrival counts, not capture, so one that syncs in late is still new. What a wider window brings
 * in was outside even the shortest one at the last visit, and is not.
 */
export function isNewSince(shot: Screenshot, lastVisit: number): boolean {
  return (
    shot.status === 'new' &&
    shot.importedAt > lastVisit &&
    shot.createdAt >= windowStart(lastVisit, SHORTEST_WINDOW)
  );
}

/** True once no window can list the screenshot again, and no mark or task still needs its record. */
export function isSpent(shot: Screenshot, now: number, hasTasks: (shot: Screenshot) => boolean) {
  if (shot.createdAt >= windowStart(now, LONGEST_WINDOW)) return false;
  return shot.status === 'deleted' || (shot.status !== 'pendingDeletion' && !hasTasks(shot));
}
