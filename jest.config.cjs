// Screen tests, on the native code path. Everything without a screen runs under `node --test`.
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/screens/resolver.cjs',
  testMatch: ['<rootDir>/test/screens/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/bench'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/device.js'],
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  // Many of the app's libraries ship only ES modules; these big ones need no compiling.
  transformIgnorePatterns: [
    'node_modules/(better-sqlite3|moment|lodash|react-test-renderer|react-dom)/',
  ],
  testTimeout: 120_000,
  maxWorkers: 2,
};
