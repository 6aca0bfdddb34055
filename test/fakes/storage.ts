import type { KeyValueStorage } from '@/native/storage';
import type { Writes } from './writes';

export function createFakeStorage(writes: Writes) {
  const storage = {
    values: new Map<string, string>(),
    /** Keys that fail any read that includes them, as an oversized Android row does. */
    unreadable: new Set<string>(),

    getAllKeys: async () => [...storage.values.keys()],
    async multiGet(keys: string[]) {
      if (keys.some(key => storage.unreadable.has(key))) throw new Error('Row too big');
      return keys.map(key => [key, storage.values.get(key) ?? null] as const);
    },
    /** Like iOS: each entry is its own write, and a failed one doesn't stop the rest. */
    async multiSet(entries: [string, string][]) {
      if (entries.length === 0) throw new Error('multiSet needs entries');
      const failures: unknown[] = [];
      for (const [key, value] of entries) {
        await writes
          .perform(`set ${key}`, () => storage.values.set(key, value))
          .catch(error => failures.push(error));
      }
      if (failures.length > 0) throw failures[0];
    },
    async multiRemove(keys: string[]) {
      if (keys.length === 0) throw new Error('multiRemove needs keys');
      for (const key of keys)
        await writes.perform(`unset ${key}`, () => storage.values.delete(key));
    },
  };
  return storage satisfies KeyValueStorage;
}
