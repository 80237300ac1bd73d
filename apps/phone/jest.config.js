const preset = require('jest-expo/jest-preset');

const SHIPPED_AS_MODULES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@rnmapbox|victory-native|d3-|internmap|supercluster|kdbush|lucide-react-native|uuid|@exodus';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  // The first test of a file also pays for compiling the app, on a machine that may be busy.
  testTimeout: 120_000,
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: './jest.env.js',
  setupFiles: [
    './jest.setup.js',
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./jest.after-env.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_MODULES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
