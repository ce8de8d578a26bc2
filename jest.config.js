const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // Jest 29 cannot resolve this wildcard export.
  moduleNameMapper: {
    '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
  },
};
