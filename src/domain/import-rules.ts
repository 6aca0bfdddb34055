import { type LibraryAsset, newScreenshot, type Screenshot } from './screenshot';
import { IMPORT_WINDOWS } from './settings';

const DAY_MS = 86_400_000;
const SHORTEST_WINDOW = Math.min(...IMPORT_WINDOWS);
const LONGEST_WINDOW = Math.max(...IMPORT_WINDOWS);

export function windowStart(now: number, days: number): number {
  return now - days * DAY_MS;
}

/**
 * The record for a listed asset, which is `known` itself when nothing changed. A new name alone is a
 * rename and a new time alone an edit, while both mean that Android reused the id. A mark passes to
 * none of these, since a wrong guess would delete a photo.
 */
export function recordFor(asset: LibraryAsset, known: Screenshot | undefined, now: number) {
  if (!known || known.status === 'deleted') return newScreenshot(asset, now);
  const hasSameName = known.fileName === asset.fileName;
  const hasSameTime = known.createdAt === asset.createdAt;
  if (hasSameName && hasSameTime) {
    return known.width === asset.width && known.height === asset.height
      ? known
      : { ...known, ...asset };
  }
  const isLikelySame = (hasSameName || hasSameTime) && known.status !== 'pendingDeletion';
  return isLikelySame ? { ...known, ...asset } : newScreenshot(asset, now);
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
