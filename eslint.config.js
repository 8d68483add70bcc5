const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const layerZones = [
  {
    target: './src/features/*/domain/**',
    from: ['./src/features/*/data/**', './src/features/*/presentation/**'],
    message: 'domain/ imports neither data/ nor presentation/.',
  },
  {
    target: './src/features/*/domain/**',
    from: ['./src/components/**', './src/infrastructure/**', './src/ledger/schema/**'],
    message: 'domain/ uses no React, database or device.',
  },
  {
    target: './src/features/*/data/**',
    from: ['./src/features/*/presentation/**', './src/components/**'],
    message: 'data/ imports no presentation code.',
  },
  {
    target: './src/features/*/presentation/**',
    from: './src/ledger/schema/**',
    message: 'SQL belongs in data/.',
  },
  {
    target: ['./src/ledger', './src/components', './src/infrastructure', './src/lib'],
    from: './src/features',
    message: 'Shared code imports no feature.',
  },
  {
    target: ['./src/*.tsx', './src/!(infrastructure)/**', './src/infrastructure/!(native)/**'],
    from: './src/infrastructure/native/**',
    message: 'Only index.ts imports the iOS adapters.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'The release contains nothing from dev/, test/ or scripts/.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', 'ios/', 'server/', '**/.expo/', 'src/infrastructure/api/generated/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    // Without import/ignore, the cycle check parses every package.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/no-nodejs-modules': 'error',
      // Hermes lacks these, which tests on Node would not reveal.
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'Buffer', 'document', '__DEV__'],
      'no-restricted-properties': ['error', { property: 'formatToParts' }],
    },
  },
  {
    files: ['src/features/*/{domain,data}/**', 'src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
