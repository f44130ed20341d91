const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_DIRECTORIES = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'platform',
  'constants',
  'i18n',
  'editor',
  'modules',
];
const ALL_DIRECTORIES = [...SHIPPED_DIRECTORIES, 'dev', 'test', 'bench'];

/** The directories that each shipped directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', 'platform', 'constants', 'i18n', 'editor'],
  components: ['hooks', 'store', 'services', 'platform', 'constants', 'i18n', 'editor'],
  hooks: ['store', 'services', 'platform', 'constants', 'i18n', 'editor'],
  store: ['services', 'platform', 'constants'],
  services: ['platform', 'editor'],
  platform: ['modules'],
  modules: ['platform'],
  editor: ['services', 'constants'],
  i18n: ['constants'],
  constants: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: ALL_DIRECTORIES.filter(
    (other) => other !== directory && !allowedDirectories.includes(other),
  ),
  message: `${directory}/ may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
}));

const boundaryZones = [
  ...layerZones,
  { target: 'index.ts', from: ['dev', 'test', 'bench'] },
  {
    target: ['app', 'components', 'hooks', 'store', 'services', 'dev'],
    from: 'platform/expo',
    message: 'Use the DevicePlatform interface; only index.ts imports the iOS adapters.',
  },
  {
    target: ['app', 'components', 'hooks', 'services'],
    from: 'editor',
    except: ['messages.ts', 'generated'],
    message: 'The host uses only the message types and the built page of the editor.',
  },
  { target: 'editor', from: 'services', except: ['markdown'] },
];

const MISSING_IN_HERMES = 'Hermes, the JavaScript engine on the device, does not provide this.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'editor/generated', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks namespace members, and this rule misreads expo-audio's default export.
      'import/namespace': 'off',
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: boundaryZones }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', `{${SHIPPED_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`],
    ignores: ['editor/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'window', 'document', 'localStorage'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Use the HttpClient of the platform.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toBase64', 'fromBase64'].map((property) => ({
          property,
          message: MISSING_IN_HERMES,
        })),
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'Segmenter',
          'ListFormat',
          'DisplayNames',
          'DurationFormat',
          'Locale',
        ].map((property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES })),
        {
          object: 'Platform',
          property: 'OS',
          message: 'Pass the difference in from the entry point.',
        },
      ],
    },
  },
  {
    files: ['services/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react($|-|/)|@react-|expo($|-|/)|@expo/|zustand$|node:)',
              message: 'Services are plain TypeScript; use an interface from platform/.',
            },
          ],
        },
      ],
    },
  },
]);
