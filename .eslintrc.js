const HERMES_MESSAGE = 'Hermes does not provide this API.';
const NETWORK_MESSAGE = 'The app makes no network call.';

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const NETWORK_GLOBALS = ['EventSource', 'WebSocket', 'XMLHttpRequest', 'fetch'];
const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-share',
];
const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code imports nothing from dev/ or test/.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_MODULES, '**/native/*'],
  message: 'Use the adapter that the entry point passes to App.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/coverage/', '/screenshots/', '!.*.js'],
  env: { es2021: true },
  rules: {
    'no-empty': 'error',
    'no-nested-ternary': 'error',
    'no-undef': 'error',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parserOptions: {
        ecmaVersion: 'latest',
        ecmaFeatures: { jsx: true },
        sourceType: 'module',
      },
    },
    {
      files: ['src/**', 'App.jsx', './index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name="signDisplay"]',
            message: HERMES_MESSAGE,
          },
        ],
        'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      },
    },
    {
      files: ['src/**', 'App.jsx'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEVELOPMENT_IMPORTS, NATIVE_IMPORTS] },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['bench/**', 'dev/**', 'scripts/**', 'test/e2e/**'],
      env: { browser: true, node: true },
    },
  ],
};
