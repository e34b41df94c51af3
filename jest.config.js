const preset = require('@react-native/jest-preset');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@reduxjs',
  'uuid',
  'immer',
  'react-redux',
];

const sharedConfig = {
  fakeTimers: {enableGlobally: true, now: Date.UTC(2027, 0, 5, 8), doNotFake: ['nextTick']},
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  resolver: '<rootDir>/test/support/resolver.js',
  transform: {'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.js'],
  testMatch: ['<rootDir>/test/{acceptance,adapters,views}/**/*.test.js'],
});

// Tests expect local times, and a zone other than UTC exposes a missing conversion.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  // The first rendered test of a worker compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,i18n,native,protocol,redux,storage}/**/*.test.js'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
