/** Name prefixes of the packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.ts'],
    // The preset omits `engine`, so Babel would apply the slower transforms for old engines, which Metro does not.
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
      '/node_modules/react-native-(svg|screens)/lib/commonjs/',
    ],
  };
}

module.exports = {
  // The first render transforms the whole app.
  testTimeout: 300_000,
  // One worker per platform.
  maxWorkers: 2,
  projects: ['ios', 'android'].map(createProject),
};
