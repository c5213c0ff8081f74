import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import testingLibrary from 'eslint-plugin-testing-library';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { boundaryConfigs } from './eslint.boundaries.mjs';

export default defineConfig(
  globalIgnores(['android/', 'build/', 'ios/', 'vendor/']),
  eslint.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { perfectionist, unicorn },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-object-types': 'error',
      'perfectionist/sort-objects': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/consistent-function-scoping': [
        'error',
        { checkArrowFunctions: false },
      ],
      'unicorn/no-useless-spread': 'error',
      'unicorn/numeric-separators-style': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-number-properties': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
  },
  {
    extends: [typescript.configs.strictTypeCheckedOnly],
    files: ['{bench,dev,scripts,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'tsconfig.tools.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    extends: [
      jest.configs['flat/recommended'],
      testingLibrary.configs['flat/react'],
    ],
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'jest/consistent-test-it': [
        'error',
        { fn: 'test', withinDescribe: 'test' },
      ],
    },
    // renderApp returns the stand-ins, not a render result.
    settings: { 'testing-library/custom-renders': 'off' },
  },
  {
    // The control panel exists to change the stand-ins that it is given.
    files: ['dev/panel/*.tsx'],
    rules: { 'react-hooks/immutability': 'off' },
  },
  boundaryConfigs,
);
