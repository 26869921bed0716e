const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackagesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const SOURCE_DIRECTORIES = ['src', 'test', 'dev', 'scripts', 'plugins'];

/** The Android preset repeats the acceptance checks and the code that can differ by platform. */
const ANDROID_TEST_DIRECTORIES = [
  'test/acceptance',
  'src/services',
  'src/hooks',
  'src/runner/__tests__',
];

function createProject(platform, directories) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: SOURCE_DIRECTORIES.map((name) => `<rootDir>/${name}`),
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    // The d3 packages ship only ES modules.
    transformIgnorePatterns: [
      untransformedPackagesPattern.replace('(?!(', '(?!(d3-shape|d3-path|'),
      ...otherIgnorePatterns,
    ],
    // Looking up a global through Jest's sandbox is slow enough to dominate simulations.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/index.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', SOURCE_DIRECTORIES),
    createProject('android', ANDROID_TEST_DIRECTORIES),
  ],
  // The first screen test of a run also transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
