import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Tests provide this API, but Hermes on the phone does not.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  // The type checker knows the browser's globals.
  { files: ['apps/server/public/**/*.js'], rules: { 'no-undef': 'off' } },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: false, jest: false, beforeEach: false },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    // Files in a dom/ directory run in a web view.
    ignores: [...TEST_FILES, '**/dom/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'echarts'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import a subpath: Metro bundles everything that the index exports.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'window', 'navigator', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
    },
  },
);
