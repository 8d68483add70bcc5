const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// These packages publish ES modules or untranspiled source only.
const transpiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/scripts'],
  transformIgnorePatterns: [`/node_modules/(?!${transpiledPackages.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setupProperties.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.ts'],
    },
  ],
};
