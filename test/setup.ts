import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';
import { View } from 'react-native';

fc.configureGlobal({ seed: 20270504 });

jest.mock('@/styles/global.css', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no native side to end a modal's animation or to report its dismissal.
jest.mock('react-native-modal', () => require('./instant-modal'));
// Nor any layout, so every view is about a screen in size, and a list shows all of its rows.
View.prototype.getBoundingClientRect = () => ({ width: 390, height: 600 });
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('react-native').FlatList,
}));
