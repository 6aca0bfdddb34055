import { snapshotOf } from '@/domain/widget-snapshot';
import type { Device } from '@/native/device';
import { KEY_PREFIX, WIPE_KEY } from '@/stores/persistence/keys';

/**
 * Erases everything that the app holds. A marker is stored first, so a launch after an interrupted
 * wipe finishes it instead of recovering what was left.
 */
export async function wipeData({ storage, files, images, widget, now }: Device): Promise<void> {
  // On a full disk the marker can't be stored, and wiping is how the user makes room.
  await storage.multiSet([[WIPE_KEY, 'true']]).catch(() => {});
  await files.slices.removeAll();

  const keys = (await storage.getAllKeys()).filter(
    key => key.startsWith(KEY_PREFIX) && key !== WIPE_KEY,
  );
  if (keys.length > 0) await storage.multiRemove(keys);

  await widget.publish(snapshotOf(undefined, now()), null).catch(() => {});
  await storage.multiRemove([WIPE_KEY]);

  // After the marker, so that a cache that won't clear can't keep the app from opening.
  await files.sweepTemporary();
  await images.clearCaches();
}
