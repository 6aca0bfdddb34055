// The small libraries, which only report a setting or pass a request on to the system.
import { NativeModules } from 'react-native';
import { freshState, isIos, subscribe } from './native';

export const shell = freshState(() => ({
  config: { version: '1.0.0', extra: {} },
  locale: {
    languageCode: 'en',
    languageScriptCode: null,
    languageRegionCode: 'US',
    regionCode: 'US',
  },
  uses24hourClock: false,
  launchUrl: null as string | null,
  urlListeners: new Set<(event: { url: string }) => void>(),
  sendLink: url => shell.urlListeners.forEach(listener => listener({ url })),
  opened: [] as string[],
  clipboard: '',
  shared: [] as object[],
  haptics: [] as string[],
  hapticsFail: false,
  splashIsHidden: false,
  /** The options of each Android date or time dialog that was opened. */
  dateDialogs: [],
  toasts: [] as string[],
}));

NativeModules.ToastAndroid = { getConstants: () => ({}), show: text => shell.toasts.push(text) };

jest.doMock('expo-constants', () => ({
  get expoConfig() {
    return shell.config;
  },
}));

jest.doMock('expo-localization', () => ({
  getLocales: () => [shell.locale],
  getCalendars: () => [{ uses24hourClock: shell.uses24hourClock }],
}));

jest.doMock('expo-linking', () => ({
  getInitialURL: async () => shell.launchUrl,
  getLinkingURL: () => shell.launchUrl,
  addEventListener: (_event, listener) => subscribe(shell.urlListeners, listener),
  openSettings: async () => void shell.opened.push('settings'),
  async openURL(url) {
    const hasApp = /^(https?|tel|mailto):/.test(url) || (!isIos && url.startsWith('geo:'));
    if (!hasApp) throw new Error(`Could not open URL '${url}'`);
    return shell.opened.push(url) > 0;
  },
}));

jest.doMock('expo-clipboard', () => ({
  setStringAsync: async text => Boolean(Object.assign(shell, { clipboard: text })),
}));

jest.doMock('expo-sharing', () => ({
  shareAsync: async (uri, options) => void shell.shared.push({ uri, ...options }),
}));

async function play(effect = 'selection') {
  if (shell.hapticsFail) throw new Error('A haptics engine is not available on this device');
  shell.haptics.push(effect);
}

jest.doMock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: play,
  impactAsync: play,
  notificationAsync: play,
  performAndroidHapticsAsync: play,
}));

jest.doMock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: () => void (shell.splashIsHidden = true),
}));

jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: options => shell.dateDialogs.push(options) },
}));
