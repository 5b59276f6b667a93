/** Packages that are published as ES modules or with React Native syntax. */
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@hono',
  '@rapideditor',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'fast-check',
  'hono',
  'lucide-react-native',
  'pure-rand',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'suncalc',
  'uuid',
];

const sharedOptions = {
  modulePaths: ['<rootDir>'],
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      testMatch: ['**/__tests__/**/*.test.ts?(x)'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'contract',
      roots: ['<rootDir>/tests/contract'],
      testMatch: ['<rootDir>/tests/contract/*.test.ts'],
    },
  ],
};
