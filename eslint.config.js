const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, top to bottom. Each imports only from those after it. */
const LAYERS = [
  'app',
  'features',
  'runner',
  'components',
  'theme',
  'hooks',
  'state',
  'data',
  'services',
  'domain',
  'core',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `${layer}/ imports only from the layers below it.`,
}));
const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature imports no other feature. Move a shared view to components/.',
}));
const productionZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'Production code imports no development or test code.',
  },
  {
    target: ['./src/!(services)/**', './src/*.tsx', './dev/**'],
    from: './src/services/**/*.device.*',
    message: 'Only index.ts imports device adapters. Use the injected Services.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...productionZones] },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'domain/ and core/ import nothing from React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
