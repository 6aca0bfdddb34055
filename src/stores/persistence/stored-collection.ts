import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import { withChanges } from '@/domain/sorted-list';
import { inBatches, yieldToScreen } from '@/domain/turns';
import type { Codec, Disk } from './disk';
import { KEY_PREFIX } from './keys';

export interface CollectionState<Item> {
  loaded: boolean;
  /** A record keeps its identity until it changes, so untouched rows don't render. */
  inOrder: readonly Item[];
  /** The records that the latest change replaced or removed. */
  outdated: readonly Item[];
}

interface CollectionOptions<Item> {
  name: string;
  shardCount: number;
  /** How many shards are parsed between two frames. */
  shardsPerRead: number;
  schema: ZodType<Item>;
  idOf(item: Item): string;
  compare(one: Item, other: Item): number;
  /** A record that holds nothing of the user's gives way when the one it stood in for turns up. */
  isPlaceholder(item: Item): boolean;
}

/**
 * Records spread over a fixed number of keys. Android can't read back one large value, and iOS
 * rewrites all small ones together, so neither one key nor one key per record would last.
 */
export function createStoredCollection<Item>(disk: Disk, options: CollectionOptions<Item>) {
  const { name, shardCount, shardsPerRead, schema, idOf, compare, isPlaceholder } = options;
  const { setState, ...store } = createStore<CollectionState<Item>>(() => ({
    loaded: false,
    inOrder: [],
    outdated: [],
  }));
  // Outside the state, where copying it would be most of the cost of a change.
  const byId = new Map<string, Item>();
  const shards = new Map<string, Map<string, Item>>();
  const loadedFrom = new Map<string, string>();

  const shardKey = (index: number) => `${KEY_PREFIX}${name}/${index}`;

  function shardAt(key: string): Map<string, Item> {
    const shard = shards.get(key) ?? new Map<string, Item>();
    shards.set(key, shard);
    return shard;
  }

  const codec: Codec = {
    take(json, key) {
      if (!Array.isArray(json)) return { rejected: 'all' };
      const shard = shardAt(key);
      const rejected: unknown[] = [];
      for (const record of json) {
        const { success, data: item } = schema.safeParse(record);
        if (!success) rejected.push(record);
        if (!success || (shard.has(idOf(item)) && isPlaceholder(item))) continue;
        shard.set(idOf(item), item);
        loadedFrom.set(idOf(item), key);
      }
      return { rejected };
    },
    give: key => [...shardAt(key).values()],
  };

  function shardToChange(id: string): Map<string, Item> {
    const key = loadedFrom.get(id) ?? shardKey(hashOf(id) % shardCount);
    disk.save(key, codec);
    return shardAt(key);
  }

  function stage(items: readonly Item[]): void {
    // A shard that is written before it is read would lose its other records.
    if (!store.getState().loaded) throw new Error(`The ${name} have not loaded yet`);
    items.forEach(item => shardToChange(idOf(item)).set(idOf(item), item));
  }

  function unstage(ids: readonly string[]): void {
    ids.forEach(id => shardToChange(id).delete(id));
  }

  function show(items: readonly Item[], removedIds: readonly string[] = []): void {
    if (items.length + removedIds.length === 0) return;
    const ids = [...new Set([...items.map(idOf), ...removedIds])];
    const affected = () => ids.flatMap(id => byId.get(id) ?? []);

    const outdated = affected();
    items.forEach(item => byId.set(idOf(item), item));
    removedIds.forEach(id => byId.delete(id));
    const inOrder = withChanges(store.getState().inOrder, outdated, affected(), compare);
    setState({ inOrder, outdated });
  }

  async function readShards(): Promise<void> {
    const keys = Array.from({ length: shardCount }, (_, index) => shardKey(index));
    for (const [index, batch] of inBatches(keys.filter(disk.hadKey), shardsPerRead).entries()) {
      if (index > 0) await yieldToScreen();
      await disk.load(batch, codec);
    }
    const items = [...shards.values()].flatMap(shard => [...shard.values()]).sort(compare);
    items.forEach(item => byId.set(idOf(item), item));
    setState({ loaded: true, inOrder: items });
  }

  let loading: Promise<void> | undefined;

  return {
    ...store,
    /** Reads the records on the first call; any call resolves once they are in. */
    load: () => (loading ??= readShards()),
    get: (id: string) => byId.get(id),
    /** Shows the records at once, and stores them in the background. */
    put(items: readonly Item[]): void {
      stage(items);
      show(items);
    },
    /** Shows new records only once they are stored. If that fails, they are dropped. */
    async insert(items: readonly Item[]): Promise<void> {
      stage(items);
      try {
        await disk.flush();
      } catch (error) {
        unstage(items.map(idOf));
        throw error;
      }
      show(items);
    },
    remove(ids: readonly string[]): void {
      const known = ids.filter(id => byId.has(id));
      unstage(known);
      show([], known);
    },
  };
}

/** 32-bit FNV-1a. */
function hashOf(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
