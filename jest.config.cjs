const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/seedProperties.ts',
    '<rootDir>/__tests__/phone/support/setup.ts',
  ],
  // These packages reach React Native as ES modules only.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|supercluster|kdbush|flatbush|flatqueue|'),
  ),
  // The first test of a file also compiles whatever React Native requires lazily.
  testTimeout: 300_000,
  // The app keeps timers, such as the query cache's, that would hold a run on one core open.
  forceExit: true,
};
