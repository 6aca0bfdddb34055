import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import type { Haptic, System } from '../system';

const MAP_SEARCH = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

const IOS_HAPTICS: Record<Haptic, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** These exist on every version, follow the user's touch-feedback setting, and need no permission. */
const ANDROID_HAPTICS: Record<Haptic, Haptics.AndroidHaptics> = {
  tick: Haptics.AndroidHaptics.Clock_Tick,
  press: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Virtual_Key,
};

export const system: System = {
  openSettings: () => Linking.openSettings(),

  async openLink(url) {
    await Linking.openURL(url);
  },

  openMap: async address => system.openLink(MAP_SEARCH + encodeURIComponent(address)),

  async copy(text) {
    await Clipboard.setStringAsync(text);
  },

  share: (fileUri, mimeType) => Sharing.shareAsync(fileUri, { mimeType }),

  haptic(kind) {
    const played =
      Platform.OS === 'ios'
        ? IOS_HAPTICS[kind]()
        : Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
    // Nothing depends on the user feeling it.
    played.catch(() => {});
  },

  hideSplash: () => SplashScreen.hide(),
};
