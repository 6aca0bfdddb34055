import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';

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
