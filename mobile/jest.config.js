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
    // Without Metro's last two caller options, Babel would transform for old engines and skip the React Compiler.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true } },
      ],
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
