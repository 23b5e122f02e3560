const {readdirSync} = require('node:fs');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const {defineConfig} = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

const UNSUPPORTED_ON_HERMES = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
  {object: 'crypto', property: 'randomUUID'},
  {property: 'toSorted'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

const SOURCE_IMPORT_RESTRICTIONS = [
  {
    group: ['@dev/*', '**/dev/**', '**/server/**'],
    message: 'The app ships without dev/ and server/.',
  },
  {
    group: ['**/adapters/native/**'],
    message: 'Only index.js imports the native adapters.',
  },
  {
    regex: '^@solar-icons/react-native(/[^/]+)?$',
    message: 'Import each icon by its own path.',
  },
];

const VIEW_IMPORT_RESTRICTIONS = [
  {
    group: ['@/services/api/**', 'axios', '@tanstack/react-query'],
    allowTypeImports: true,
    message: 'Screens and components reach data through hooks.',
  },
];

const SCREENS_DIRECTORY = path.join(__dirname, 'src/screens');
const SCREEN_ZONES = readdirSync(SCREENS_DIRECTORY).map(name => ({
  target: path.join(SCREENS_DIRECTORY, name),
  from: SCREENS_DIRECTORY,
  except: [name],
  message: 'What two screen directories use belongs in components/ or hooks/.',
}));

function restrictImports(patterns) {
  return {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]};
}

module.exports = defineConfig([
  {
    ignores: [
      'server',
      'android',
      'ios',
      '**/.cache',
      '**/.expo',
      '**/dist',
      'src/services/api/generated',
    ],
  },
  expo,
  {
    // These rules parse every dependency to check what `tsc` already checks.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  // Playwright requires a fixture's first parameter to be an object pattern.
  {files: ['e2e/**'], rules: {'no-empty-pattern': 'off'}},
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(SOURCE_IMPORT_RESTRICTIONS),
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {zones: SCREEN_ZONES}],
      'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES],
    },
  },
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports([
      ...SOURCE_IMPORT_RESTRICTIONS,
      ...VIEW_IMPORT_RESTRICTIONS,
    ]),
  },
  {
    files: [...TEST_FILES, 'dev/testing/jestSetup.js'],
    extends: [jest.configs['flat/recommended']],
  },
]);
