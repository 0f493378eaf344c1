import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const EFFECT_EVENT_HOOKS =
  /^use(EffectEvent|ActionListener|AttachmentUploads|CatchUp|Form|\w*Draft|RefetchOnReturn)$/;

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.cache', '.data', 'test-results']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300 }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'web/**', 'rules/**', 'server/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['src/**', 'web/**', 'dev/web/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.name="memo"] CallExpression[callee.name=${EFFECT_EVENT_HOOKS}]`,
          message: 'React 19.2 never updates a useEffectEvent callback inside memo().',
        },
      ],
    },
  },
  {
    // This code also runs on Hermes, which lacks these browser APIs.
    files: ['src/**', 'rules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'],
        ...['crypto', 'structuredClone', 'TextDecoder', 'ReadableStream'],
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
        })),
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'AbortSignal', property: 'any' },
      ],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
