const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/*.{ts,tsx}', 'test/!(fakes)/**'];

/** Directories of src/, outermost first. A layer imports only itself and later layers. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['stores', 'services'],
  ['data', 'gateways'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const NETWORK_MESSAGE = 'The app makes no network request.';
const PUSH_FUNCTIONS = [
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
];

const bannedImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-notifications', importNames: PUSH_FUNCTIONS, message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Platform'], message: 'src/ targets iOS only.' },
];

const deviceImports = {
  paths: [
    ...bannedImports,
    {
      name: 'react-native',
      importNames: ['AccessibilityInfo', 'Alert', 'Appearance', 'AppState', 'Linking', 'Share'],
      message: 'Use a gateway.',
    },
  ],
  patterns: [
    {
      group: [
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
            { target: ['./src/!(gateways)/**', './src/*.tsx'], from: './src/gateways/ios' },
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
      ],
    },
  },
  {
    files: ['src/gateways/ios/**', 'index.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: bannedImports }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo', 'expo-*', '@expo*'] },
      ],
    },
  },
]);
