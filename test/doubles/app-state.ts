import { AppState } from 'react-native';
import { freshState, isIos, later, subscribe } from './native';

const state = freshState(() => {
  AppState.currentState = 'active';
  return { listeners: new Set<(next: string) => void>() };
});

AppState.addEventListener = (event, listener) =>
  subscribe(event === 'change' ? state.listeners : new Set(), listener);

export const appState = {
  report(...states) {
    for (const next of states) {
      AppState.currentState = next;
      state.listeners.forEach(listener => listener(next));
    }
  },
  leave: () => (isIos ? appState.report('inactive', 'background') : appState.report('background')),
  comeBack: () => appState.report('active'),

  /** Android's dialogs are activities of their own, which pause the app's. */
  async showDialog() {
    await later();
    appState.report(isIos ? 'inactive' : 'background');
    await later();
    appState.report('active');
  },
};
