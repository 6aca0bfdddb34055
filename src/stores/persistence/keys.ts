export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'tearoff/';
export const FORMAT_KEY = `${KEY_PREFIX}format`;
/** Present from the start of "Delete all app data" to its end. */
export const WIPE_KEY = `${KEY_PREFIX}wiping`;

export function damagedKey(key: string, now: number): string {
  return `${KEY_PREFIX}damaged/${now}/${key.slice(KEY_PREFIX.length)}`;
}

/** Stands in for a key that can't be read, and so may not be written over. */
export function spareKey(key: string): string {
  return `${key}+`;
}
