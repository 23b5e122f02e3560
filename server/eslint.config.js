import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import {importX} from 'eslint-plugin-import-x';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  js.configs.recommended,
  typescript.configs.strict,
  importX.flatConfigs.typescript,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', '**/test/**', '**/bench/**']},
      ],
    },
  },
  {files: ['**/*.test.ts'], extends: [vitest.configs.recommended]},
);
