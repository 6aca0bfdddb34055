import { AppState, Platform } from 'react-native';
import type { AppPresence, Lifecycle } from '../system';

/** Stands for the request whose dialog may be covering the app. */
let dialogRequest: symbol | null = null;

/** Android reports 'background' for a permission or delete dialog, though the user hasn't left. */
export async function withSystemDialog<T>(request: () => Promise<T>): Promise<T> {
  if (Platform.OS === 'android') dialogRequest = Symbol();
  try {
    return await request();
  } finally {
    dialogRequest = null;
  }
}

export const lifecycle: Lifecycle = {
  onChange(listener) {
    let presence: AppPresence =
      AppState.currentState === 'background' ? 'background' : 'foreground';
    // A request from before Android recreated the activity never settles, and has had its pause.
    let excused = dialogRequest;

    const subscription = AppState.addEventListener('change', state => {
      // iOS is 'inactive' under a system prompt, Control Center or the app switcher.
      if (state !== 'active' && state !== 'background') return;
      // A request excuses one pause only, as it may never settle.
      if (state === 'background' && dialogRequest && dialogRequest !== excused) {
        excused = dialogRequest;
        return;
      }
      const next = state === 'active' ? 'foreground' : 'background';
      if (next === presence) return;
      presence = next;
      listener(next);
    });
    return () => subscription.remove();
  },
};
