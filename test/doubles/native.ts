import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

export function setSystemVersion(version: string | number) {
  Object.defineProperty(Platform, 'Version', { configurable: true, value: version });
}
const resetSystemVersion = () => setSystemVersion(isIos ? '26.0' : 35);
resetSystemVersion();
beforeEach(resetSystemVersion);

/** For what only one platform does. It isn't listed as skipped on the other. */
export const onIos = isIos ? describe : () => {};
export const onAndroid = isIos ? () => {} : describe;

const { setImmediate: realSetImmediate } = jest.requireActual('node:timers');

/** Native work ends on a later turn, so a missing `await` shows. */
export const later = () => new Promise(resolve => realSetImmediate(resolve));

/** Android's codes come from class names, which minifying changes. */
export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code: isIos ? code : 'ERR_A' });

/** A double's state, which starts afresh for each test. */
export function freshState<State extends object>(create: () => State): State {
  const state = create();
  beforeEach(() => void Object.assign(state, create()));
  return state;
}

export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
