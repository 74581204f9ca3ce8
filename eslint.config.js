const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['context', 'hooks'],
  ['store'],
  ['i18n'],
  ['domain'],
  ['constants'],
];
const APP_FOLDERS = LAYERS.flat();
const APP_FILES = ['index.js', 'App.jsx', `{services,${APP_FOLDERS}}/**`];
const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**', 'bench/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layers.',
  })),
  ...readdirSync(`${__dirname}/features`).map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature],
    message: 'A feature imports no other feature. Move what they share to components/.',
  })),
  {
    target: ['App.jsx', ...APP_FOLDERS],
    from: 'services',
    message: 'Only an entry imports services, and hands them to App.',
  },
  {
    target: ['index.js', 'App.jsx', 'services', ...APP_FOLDERS],
    from: ['dev', 'tests', 'bench'],
    message: 'The app must work with these folders deleted.',
  },
];

// Node has these and Hermes does not, so tests would pass and phones would crash.
const missingFromHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not have it.' }));

const wholeLibraries = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  message: 'Import each part by its own path, or all of it ships.',
}));

module.exports = defineConfig([
  { ignores: ['dist', 'coverage', 'android', 'ios', '**/.expo'] },
  expo,
  {
    rules: {
      // With no type checker, this is what catches a misspelt import.
      'import/named': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
      'no-restricted-properties': ['error', ...missingFromHermes],
    },
  },
  {
    files: ['{domain,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: wholeLibraries,
          patterns: [
            {
              group: ['react*', '@react*', 'expo*'],
              message: 'The rules know nothing of the phone.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node, travelTo: 'readonly' } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
