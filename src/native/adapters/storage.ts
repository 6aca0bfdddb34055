import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** A failed write rejects with a list of errors, one for each key that failed. */
function rethrowFirst(failure: unknown): never {
  throw Array.isArray(failure) ? failure[0] : failure;
}

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async multiGet(keys) {
    const [only, ...others] = keys;
    // The library merges simultaneous multiGet calls, so one bad value would fail its neighbours.
    if (only !== undefined && others.length === 0) {
      return [[only, await AsyncStorage.getItem(only)]];
    }
    return AsyncStorage.multiGet(keys);
  },

  multiSet: entries => AsyncStorage.multiSet(entries).catch(rethrowFirst),
  multiRemove: keys => AsyncStorage.multiRemove(keys).catch(rethrowFirst),
};
