// Packages that publish only ES modules or JSX, which Babel must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'd3-',
  'internmap',
  'uuid',
];

const shared = {
  transform: { '\\.m?jsx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,bench}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
      setupFiles: ['<rootDir>/test/support/setUpTests.js'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,test}/**/*.test.jsx'],
      transform: {
        ...shared.transform,
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setUpTests.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
    },
    {
      ...shared,
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.mjs',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.mjs',
    },
  ],
};
