const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/*.{ts,tsx}', 'test/!(fakes)/**'];

/** Directories of src/, outermost first. A layer imports only itself and later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['services'],
  ['stores', 'data'],
  ['gateways', 'constants'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  // navigation/routes.ts holds only the route types.
  except: ['./routes.ts'],
}));

const NETWORK_MESSAGE = 'The app makes no network request.';
const PUSH_FUNCTIONS = [
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
];

const bannedImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  { name: 'expo-notifications', importNames: PUSH_FUNCTIONS, message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Platform'], message: 'src/ targets iOS only.' },
];

const deviceImports = {
  paths: [
    ...bannedImports,
    {
      name: 'react-native',
      importNames: [
        'AccessibilityInfo',
        'Alert',
        'Appearance',
        'AppState',
        'Linking',
        'NativeModules',
        'Share',
        'useColorScheme',
      ],
      message: 'Use a gateway.',
    },
  ],
  patterns: [
    {
      group: [
        'expo',
        'expo-*',
        '!expo-font',
        '!expo-linear-gradient',
        '!expo-status-bar',
        '@bacons/*',
        '@kingstinct/*',
        '@react-native-community/*',
      ],
      message: 'Only src/gateways/ios imports a device capability.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'coverage', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // The x and y of SVG text are current, but inherit the deprecation of the transform props.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench', './e2e'] },
            {
              target: ['./src/!(gateways)/**', './src/gateways/*.ts', './src/*.tsx'],
              from: './src/gateways/ios',
            },
            {
              target: ['./src/navigation', './src/screens', './src/components', './src/hooks'],
              from: './src/data',
              except: ['./openDatabase.ts'],
              message: 'Use a service.',
            },
          ],
        },
      ],
      'no-restricted-imports': ['error', deviceImports],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map((name) => ({
              name,
              message: NETWORK_MESSAGE,
            })),
            ...['global', 'self', 'window'].map((name) => ({ name, message: 'Use globalThis.' })),
            { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
            { name: 'Intl', message: 'Hermes implements only part of Intl. Use dayjs.' },
            { name: 'crypto', message: 'Hermes has no crypto global. Use createUuid.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        { property: 'toSorted', message: 'Hermes may lack toSorted. Copy the array and sort it.' },
        {
          property: 'getTimezoneOffset',
          message: 'Hermes caches the time zone. Use the locale gateway.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression', message: 'A dynamic import evades the import rules.' },
      ],
    },
  },
  {
    files: ['src/gateways/ios/**', 'index.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: bannedImports }] },
  },
  {
    // The benchmark loads these layers in plain Node.
    files: ['src/{domain,data,stores,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...deviceImports.patterns,
            { group: ['react*', '@react*', 'expo-*', '@expo*'] },
          ],
        },
      ],
    },
  },
]);
