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

/**
 * The records, given newest first, that no window can list again and that no mark or task needs. The
 * clock may be set ahead and back, so a decision's age counts from the latest screenshot instead:
 * one over a day old, which wasn't just taken under that same clock.
 */
export function spentAmong(
  shots: readonly Screenshot[],
  now: number,
  hasTasks: (shot: Screenshot) => boolean,
): Screenshot[] {
  const provenTime = shots.find(shot => shot.createdAt < now - DAY_MS)?.createdAt ?? 0;
  const since = windowStart(now, LONGEST_WINDOW);
  const provenSince = windowStart(provenTime, LONGEST_WINDOW);
  return shots.filter(shot => {
    if (shot.createdAt >= since || shot.status === 'pendingDeletion') return false;
    if (shot.status === 'deleted') return true;
    return (shot.status === 'new' || shot.createdAt < provenSince) && !hasTasks(shot);
  });
}
