const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['.dev', '**/.venv', '**/build', 'android', 'backend', 'ios', '**/*.gen.ts'] },
  ...reactNativeConfig,
  {
    // The project has no Flow, and eslint-plugin-ft-flow does not run on ESLint 9.
    files: ['**/*.js'],
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro bundles the whole index.',
          })),
          patterns: [
            { regex: '(^|/)dev/', message: 'The app must build without dev/.' },
            { group: ['react-dom', 'react-native-web'], message: 'The app runs on a phone.' },
          ],
        },
      ],
    },
  },
  {
    // The preview also renders DOM elements, to which StyleSheet does not apply.
    files: ['dev/preview/**'],
    rules: { 'react-native/no-inline-styles': 'off' },
  },
  {
    // Playwright requires a fixture's first parameter to be a destructuring pattern.
    files: ['tests/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
];
