import type { Device } from '@/native/device';
import { KEY_PREFIX, WIPE_KEY } from '@/stores/persistence/keys';

/**
 * Erases everything that the app holds. The marker goes first and is lifted last, so a launch after
 * an interrupted wipe finishes it instead of recovering what was left. The widget is cleared by the
 * launch that follows.
 */
export async function wipeData({ storage, files, images }: Device): Promise<void> {
  // On a full disk the marker can't be stored, and wiping is how the user makes room.
  await storage.multiSet([[WIPE_KEY, 'true']]).catch(() => {});
  await files.slices.removeAll();

  const keys = (await storage.getAllKeys()).filter(
    key => key.startsWith(KEY_PREFIX) && key !== WIPE_KEY,
  );
  if (keys.length > 0) await storage.multiRemove(keys);

  await files.sweepTemporary();
  await images.clearCaches();
  await storage.multiRemove([WIPE_KEY]);
}
