import { get, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand';

export interface Saved<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Takes effect at once, and resolves when it would survive a reload. */
  save(change: Partial<State>): Promise<void>;
}

/** State of the phone's own. It stays out of localStorage, which is the app's AsyncStorage. */
export async function loadSaved<State extends object>(
  key: string,
  initial: State,
): Promise<Saved<State>> {
  const stored = await get<State>(key);
  const { setState, ...store } = createStore<State>(() => ({ ...initial, ...stored }));
  return {
    ...store,
    save(change) {
      setState(change);
      return set(key, store.getState());
    },
  };
}
