import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Codec, Disk } from './disk';
import { KEY_PREFIX } from './keys';

/** A small store that is kept whole under one key. */
export function createStoredObject<State extends object>(
  disk: Disk,
  name: string,
  schema: ZodType<State>,
  defaults: State,
) {
  const key = KEY_PREFIX + name;
  const { setState, ...store } = createStore<State>(() => defaults);

  const codec: Codec = {
    take(json) {
      const { success, data } = schema.safeParse(json);
      if (success) setState(data);
      return { rejected: success ? [] : 'all' };
    },
    give: () => store.getState(),
  };

  return {
    ...store,
    load: () => disk.load([key], codec),
    update(changes: Partial<State>): void {
      disk.save(key, codec);
      setState(changes);
    },
  };
}
