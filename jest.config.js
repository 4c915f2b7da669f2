const androidPreset = require('jest-expo/android/jest-preset');

// These packages ship untranspiled modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@expo',
  'expo',
  'lucide-react-native',
  'nanoid',
  'nativewind'
];

module.exports = {
  // With a cold cache, the first render also transforms the app's modules.
  testTimeout: 300_000,
  projects: [
    {
      // Plain TypeScript: no React Native environment, so it starts quickly.
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!expo/)']
    },
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      globalSetup: '<rootDir>/tests/support/compile-stylesheet.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/tests/support/set-up-native-modules.ts'
      ],
      moduleNameMapper: {
        // Metro uses the source. The CommonJS build's worklets capture all of react-native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
        '\\.css$': '<rootDir>/tests/support/inject-stylesheet.ts'
      },
      transform: {
        '\\.mjs$': androidPreset.transform['\\.[jt]sx?$']
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`
      ]
    }
  ]
};
