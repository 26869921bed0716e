const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackagesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

/** These import nothing from React Native, so one preset covers them. */
const PLATFORM_INDEPENDENT_PATTERN =
  '<rootDir>/(src/(core|domain|data)|scripts|test/(faults|timeZones))/';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['src', 'test', 'dev', 'scripts', 'plugins'].map((name) => `<rootDir>/${name}`),
    testMatch: ['**/*.test.ts?(x)'],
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
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: [PLATFORM_INDEPENDENT_PATTERN] },
  ],
  // The first screen test of a run also transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
