import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];
const mayNotImport = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default [
  { ignores: ['**/dist/', '**/.expo/', '*/android/', '*/ios/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['mobile/**', 'dev/app/**', 'dev/index*.js'].map((folder) => [folder, '**/*.js']),
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**', 'dev/app/*.test.js'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['domain/**/*.js'],
    ignores: TESTS,
    rules: mayNotImport('@outturn/*', '**/server/**', '**/mobile/**', '**/dev/**', 'node:*'),
  },
  {
    files: ['server/**/*.js', 'mobile/**/*.js'],
    ignores: TESTS,
    rules: mayNotImport('@outturn/dev', '**/dev/**'),
  },
];
