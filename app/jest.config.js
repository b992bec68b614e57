const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@gorhom', 'supercluster', 'kdbush', 'uuid'];

// These draw no screen and reach no code that asks for the platform, so one run of them is enough.
const PLATFORM_NEUTRAL = ['queue', 'simulation'].map((name) => `/test/${name}.test.js`);

const SCRIPTS = '\\.[jt]sx?$';
const babelOptions = (platform) => require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  transform: { [SCRIPTS]: ['<rootDir>/test/build/jestTransformer.js', babelOptions(platform)] },
  testMatch: [
    '<rootDir>/test/*.test.js',
    ...(process.env.SCREEN_TESTS ? ['<rootDir>/test/together.js'] : []),
  ],
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
});

// react-query leaves its clean-up timers running after the last screen has gone.
module.exports = {
  projects: [phone('ios'), { ...phone('android'), testPathIgnorePatterns: PLATFORM_NEUTRAL }],
  testTimeout: 120_000,
  forceExit: true,
};
