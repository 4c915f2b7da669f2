const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A feature imports only the features before it, so there is no cycle between them.
const FEATURES = [
  'preferences',
  'trigger',
  'gauges',
  'graph',
  'pids',
  'sampling',
  'connection',
  'logs',
  'analysis',
  'logging',
  'review',
  'dashboard',
  'settings'
];
const SHARED_DIRECTORIES = [
  'components',
  'db',
  'lib',
  'navigation',
  'platform',
  'protocol',
  'theme'
];
const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-linking',
  'expo-screen-orientation',
  'expo-sharing',
  'expo-sqlite',
  'react-native-background-actions',
  'react-native-ble-plx'
];

const RESTRICTED_PATHS = [
  { target: 'src', from: ['dev', 'tests'] },
  { target: 'src/features', from: ['src/app', 'src/platform/phone'] },
  ...SHARED_DIRECTORIES.map(directory => ({
    target: `src/${directory}`,
    from: ['src/features', 'src/app']
  })),
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: `src/features/${feature}`,
    from: FEATURES.slice(index + 1).map(other => `src/features/${other}`)
  }))
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'src/db/migrations',
    'test-results'
  ]),
  expoConfig,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_PATHS }]
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/phone/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'document',
        'fetch',
        'process',
        'WebSocket',
        'window',
        'XMLHttpRequest'
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: DEVICE_MODULES.map(name => ({
            name,
            message: 'Use the services in src/platform.'
          })),
          patterns: ['node:*']
        }
      ]
    }
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } }
]);
