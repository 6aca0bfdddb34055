import type { KeyValueStorage } from '@/native/storage';

interface Values {
  texts: Map<string, string>;
  failed: string[];
}

/** One unreadable value fails a whole batch, so after a failure the keys are read one by one. */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<Values> {
  const values: Values = { texts: new Map(), failed: [] };

  async function read(batch: string[]) {
    for (const [key, text] of await storage.multiGet(batch)) {
      if (text !== null) values.texts.set(key, text);
    }
  }

  try {
    if (keys.length > 0) await read(keys);
  } catch {
    // In sequence, as AsyncStorage would merge parallel reads into one batch again.
    for (const key of keys) await read([key]).catch(() => values.failed.push(key));
  }
  return values;
}
