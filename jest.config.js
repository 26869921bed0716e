const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackagesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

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
    setupFilesAfterEnv: ['<rootDir>/test/setup/index.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a run also transforms the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
