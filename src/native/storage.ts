/** The part of AsyncStorage that the app uses. Lists are never empty; a failure is one Error. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** One unreadable value fails the whole call. */
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** On iOS a failed call may have stored some of the entries. */
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}
