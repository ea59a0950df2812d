import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

export default defineConfig(
  globalIgnores(['dist', '.cache', '.data', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      // The type checker and dependency-cruiser hold imports, far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['__tests__/**', 'e2e/**', 'i18n/**'], rules: { 'max-lines': 'off' } },
  // These run in Node, where nothing inlines the environment.
  {
    files: ['__tests__/**', 'bench/**', 'e2e/**', 'scripts/**', 'server/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright fixtures call a parameter named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from constants/theme.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text goes through i18next.' },
      ],
    },
  },
);
