const path = require('node:path');

const packageFolder = (name) => path.dirname(require.resolve(`${name}/package.json`));

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'uqr',
  // Its check for bare strings reads a `const` early, which works only once transpiled.
  '@testing-library/react-native',
];

const on = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFiles: ['<rootDir>/test/support/hermes.js', '<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/cleanUp.js'],
  moduleNameMapper: {
    // The preset's fetch is a stub, so axios must use Node's own HTTP.
    '^axios$': path.join(packageFolder('axios'), 'dist/node/axios.cjs'),
    '^ws$': require.resolve('ws'),
    '^lucide-react-native/icons/(.*)$': path.join(
      path.dirname(require.resolve('lucide-react-native')),
      'icons/$1.js',
    ),
    '^@react-native-vector-icons/material-design-icons$': '<rootDir>/src/theme/PaperIcon.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 180_000,
  // Tests under test/screens run as both phones, but for those that reach nothing of an iPhone's own.
  projects: [
    on('android', ['<rootDir>/test/**/*.test.js']),
    on('ios', ['<rootDir>/test/screens/!(account|channelHealth|sheetBack|teamwork).test.js']),
  ],
};
