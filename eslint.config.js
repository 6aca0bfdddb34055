const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run down this list, never up.
const LAYERS = ['app', 'src/components', 'src/services', 'src/stores', 'src/native', 'src/domain'];
const TOOLING = ['dev', 'test', 'e2e', 'bench'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run from app/ down to src/domain/, never up.',
  })),
  { target: ['app', 'src', 'index.ts'], from: TOOLING, message: 'The app ships without tooling.' },
  {
    target: LAYERS.filter(layer => layer !== 'src/native'),
    from: 'src/native/adapters',
    message: 'The entry point hands adapters in.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', 'test-results/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"]',
          message: 'The app never asks whether it runs in a browser.',
        },
        {
          selector:
            'JSXOpeningElement:not([name.name=/^(View|Text|TextInput|Pressable|ScrollView|Label|Touchable|Spoken)$/]) > JSXAttribute[name.name=/[cC]lassName$/]',
          message: "On a phone, classes reach only React Native's own components. Use style.",
        },
        {
          selector: 'JSXAttribute:matches([name.name="aria-live"], [value.value="alert"])',
          message: 'A phone announces nothing for this. Use Spoken.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regex flag v.' },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|groupBy|Segmenter|RelativeTimeFormat|PluralRules|ListFormat|Locale)$/]',
          message: 'Hermes lacks this API.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand'] },
      ],
    },
  },
  {
    files: TESTS.map(pattern => [pattern, '**/*.{ts,tsx}']),
    // Jest's module factories can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/details/libraries.ts'],
    // An inline require keeps a large library out of the app's launch.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
