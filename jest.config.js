// Packages that ship untranspiled or ESM-only code.
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@shopify/flash-list',
  'nativewind',
  'react-error-boundary',
  'standard-navigation',
];

const onPlatform = (platform, ignored = []) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', ...ignored],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest can't resolve chrono-node's per-language exports, so Node finds them.
    '^chrono-node/(\\w\\w)$': require.resolve('chrono-node/en').replace(/en(?=.index\.js$)/, '$$1'),
  },
  setupFiles: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  // With a cold cache, React Native is transpiled as the first test that renders reaches it.
  testTimeout: 240_000,
  // The pure rules and the checks of the source have no platform of their own, so they run once.
  projects: [
    onPlatform('ios'),
    onPlatform('android', ['<rootDir>/src/domain/', '<rootDir>/plugins/', 'worklets.test']),
  ],
};
