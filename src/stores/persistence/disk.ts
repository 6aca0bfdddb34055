import { createStore } from 'zustand/vanilla';
import { causeOf } from '@/domain/failure';
import { parseJson } from '@/domain/json';
import { takeTurns } from '@/domain/turns';
import type { Device } from '@/native/device';
import { damagedKey, FORMAT_KEY, FORMAT_VERSION, spareKey } from './keys';
import { readValues } from './read-values';

const RETRY_AFTER_MS = 3000;

interface DiskHealth {
  /** Why the last write failed; null once one succeeds. */
  writeFailure: string | null;
  foundDamage: boolean;
}

/** How a store's contents go to and from its keys. */
export interface Codec {
  /** Takes in what is valid, and gives back the rest. */
  take(json: unknown, key: string): { rejected: unknown[] | 'all' };
  give(key: string): unknown;
}

export type Disk = ReturnType<typeof createDisk>;

/** Reads and writes the stores' values, so that nothing stored is ever written over unread. */
export function createDisk({ storage, now }: Pick<Device, 'storage' | 'now'>) {
  const health = createStore<DiskHealth>(() => ({ writeFailure: null, foundDamage: false }));
  const inTurn = takeTurns();
  const changed = new Map<string, Codec>();
  /** Stored before any change is: the format version, and copies of damaged values. */
  const prerequisites = new Map<string, string>();
  const unreadable = new Set<string>();
  let keysAtLaunch = new Set<string>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function open(): Promise<'opened' | 'newerFormat'> {
    const [keys, [format]] = await Promise.all([
      storage.getAllKeys(),
      storage.multiGet([FORMAT_KEY]),
    ]);
    keysAtLaunch = new Set(keys);
    const version = Number(format?.[1]);
    if (version > FORMAT_VERSION) return 'newerFormat';
    if (version !== FORMAT_VERSION) prerequisites.set(FORMAT_KEY, String(FORMAT_VERSION));
    return 'opened';
  }

  function withSpares(key: string): string[] {
    return keysAtLaunch.has(key) ? [key, ...withSpares(spareKey(key))] : [];
  }

  function writableKey(key: string): string {
    return unreadable.has(key) ? writableKey(spareKey(key)) : key;
  }

  async function load(keys: string[], codec: Codec): Promise<void> {
    const { texts, failed } = await readValues(storage, keys.flatMap(withSpares));
    failed.forEach(key => unreadable.add(key));

    for (const key of keys) {
      const sources = withSpares(key);
      const isMerge = sources.filter(source => texts.has(source)).length > 1;
      // Once it has a spare, the user has been told.
      let isDamaged = unreadable.has(sources.at(-1) ?? key);

      for (const source of sources) {
        const text = texts.get(source);
        if (text === undefined) continue;
        const { rejected } = codec.take(parseJson(text), key);
        if (rejected.length === 0 && !isMerge) continue;
        isDamaged ||= rejected.length > 0;
        const keptAside = isMerge || rejected === 'all' ? text : JSON.stringify(rejected);
        prerequisites.set(damagedKey(source, now()), keptAside);
      }
      if (isDamaged) health.setState({ foundDamage: true });
      if (isDamaged || isMerge) save(key, codec);
    }
  }

  function save(key: string, codec: Codec): void {
    if (changed.size === 0) flushInBackground();
    changed.set(key, codec);
  }

  async function write(batch: [string, Codec][]): Promise<void> {
    const first = [...prerequisites];
    if (first.length > 0) await storage.multiSet(first);
    first.forEach(([key]) => prerequisites.delete(key));

    await storage.multiSet(
      batch.map(([key, codec]) => [writableKey(key), JSON.stringify(codec.give(key))]),
    );

    const mergedSpares = batch.flatMap(([key]) => withSpares(spareKey(writableKey(key))));
    if (mergedSpares.length > 0) await storage.multiRemove(mergedSpares);
    mergedSpares.forEach(key => keysAtLaunch.delete(key));
  }

  /** Resolves once every change so far is stored. After a failure they are kept, and retried. */
  function flush(): Promise<void> {
    return inTurn(async () => {
      clearTimeout(retry);
      if (isClosed) throw new Error('The store is closed');
      const batch = [...changed];
      if (batch.length === 0) return;
      changed.clear();
      try {
        await write(batch);
        health.setState({ writeFailure: null });
      } catch (error) {
        batch.forEach(([key, codec]) => changed.set(key, codec));
        health.setState({ writeFailure: causeOf(error) });
        retry = setTimeout(flushInBackground, RETRY_AFTER_MS);
        throw error;
      }
    });
  }

  /** A failure shows in `health`. */
  function flushInBackground(): void {
    flush().catch(() => {});
  }

  /** Once this resolves, nothing more is written. */
  function close(): Promise<void> {
    flushInBackground();
    return inTurn(async () => {
      isClosed = true;
      clearTimeout(retry);
    });
  }

  const hadKey = (key: string) => keysAtLaunch.has(key);
  const hasUnreadable = () => unreadable.size > 0;

  return { health, open, hadKey, hasUnreadable, load, save, flush, flushInBackground, close };
}
