const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@gorhom', 'supercluster', 'kdbush', 'uuid'];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.js'],
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
});

// react-query leaves its clean-up timers running after the last screen has gone.
module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000, forceExit: true };
