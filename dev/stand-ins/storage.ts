import { storage } from '@/native/adapters/storage';
import type { KeyValueStorage } from '@/native/storage';
import type { Conditions } from '../phone/conditions';

/** The app's real storage, on a disk that can be full. */
export function createStorage(conditions: Conditions): KeyValueStorage {
  return {
    ...storage,
    async multiSet(entries) {
      conditions.throwIfFaulty('storageWrites');
      await storage.multiSet(entries);
    },
    async multiRemove(keys) {
      conditions.throwIfFaulty('storageWrites');
      await storage.multiRemove(keys);
    },
  };
}
