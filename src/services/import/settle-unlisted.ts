import { isSameFile, type Screenshot, withStatus } from '@/domain/screenshot';
import type { Core } from '../core';
import { lookUpFiles } from './look-up-files';

/**
 * A listing can skip a row, so stored screenshots that it left out are looked up by id. Marks those
 * that are proven deleted, and gives the others that are out of sight.
 */
export async function settleUnlisted(core: Core, unlisted: Screenshot[]): Promise<Screenshot[]> {
  const { device, library, screenshots, lifetime } = core;
  if (unlisted.length === 0) return [];
  const hasFullAccess = async () => (await device.photos.access()) === 'full';

  const { revision } = library.getState();
  const beganWithFullAccess = await hasFullAccess();
  const sightings = await lookUpFiles(core, unlisted);
  // A new revision may mean that access went and came back meanwhile. It also brings another scan.
  const isProof =
    beganWithFullAccess && (await hasFullAccess()) && library.getState().revision === revision;

  const isMissing = (shot: Screenshot) => sightings.get(shot.assetId)?.state === 'notVisible';

  function hasOtherName({ assetId }: Screenshot): boolean {
    const sighting = sightings.get(assetId);
    return (
      sighting?.state === 'present' && sighting.fileName !== screenshots.get(assetId)?.fileName
    );
  }

  /** The deletion service settles the pending ones. */
  function asDeleted(missing: Screenshot): Screenshot[] {
    const shot = screenshots.get(missing.assetId);
    if (!shot || !isSameFile(shot, missing) || shot.status === 'pendingDeletion') return [];
    return [withStatus(shot, 'deleted', device.now())];
  }

  if (isProof && !lifetime.hasEnded()) {
    screenshots.put(unlisted.filter(isMissing).flatMap(asDeleted));
  }
  return unlisted.filter(shot => isMissing(shot) || hasOtherName(shot));
}
