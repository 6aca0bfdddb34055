import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { IncomingLinks } from '../system';

export const links: IncomingLinks = {
  // Android's process outlives its screen, so only the current screen's intent is fresh.
  initial: async () => (Platform.OS === 'ios' ? Linking.getLinkingURL() : Linking.getInitialURL()),

  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
