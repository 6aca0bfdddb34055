// Only the native half is replaced, so the library's own batching and error lists are in play.
import { NativeModules } from 'react-native';
import { freshState, isIos, later } from './native';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

export const store = freshState(() => ({
  values: new Map<string, string>(),
  /** Writing or removing one of these fails. */
  failingKeys: [] as string[],
}));

/** Android's change is one transaction; iOS carries on past an error. */
function change(entries, apply) {
  const fails = ([key]) => store.failingKeys.includes(key);
  const errors = entries.filter(fails).map(([key]) => ({ key, message: 'disk is full' }));
  if (isIos || errors.length === 0) entries.filter(entry => !fails(entry)).forEach(apply);
  return isIos ? errors : errors[0];
}

function read(keys) {
  const rows = keys.map(key => [key, store.values.get(key) ?? null]);
  const tooBig = !isIos && rows.some(([, value]) => value?.length > ANDROID_ROW_LIMIT);
  return tooBig ? [{ message: 'Row too big to fit into CursorWindow' }] : [null, rows];
}

NativeModules.RNCAsyncStorage = {
  getAllKeys: done => later().then(() => done(null, [...store.values.keys()])),
  multiGet: (keys, done) => later().then(() => done(...read(keys))),
  multiSet: (entries, done) =>
    later().then(() => done(change(entries, ([key, value]) => store.values.set(key, value)))),
  multiRemove(keys, done) {
    const entries = keys.map(key => [key]);
    later().then(() => done(change(entries, ([key]) => store.values.delete(key))));
  },
};
