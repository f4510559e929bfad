import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'tests/**'];
const SERVER = ['@dermomap/server', '**/apps/server/**', '**/server/src/**'];
const APP = ['@dermomap/mobile', '**/apps/mobile/**', '**/mobile/src/**'];
const layer = (name) => [`@/${name}`, `@/${name}/**`, `**/../${name}/**`];

/** Imports run one way: routes, features, components, state, services, core; and server, core. */
const mayNotImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way. See docs/architecture.md.' }] },
    ],
  },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'apps/mobile/{ios,android}/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro and Jest load their configuration and assets with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  mayNotImport(['packages/core/**'], [...SERVER, ...APP, 'node:*', 'react', 'react-native', 'expo*']),
  mayNotImport(['apps/server/**'], APP),
  mayNotImport(['apps/mobile/app/**'], [...SERVER, ...layer('services')]),
  mayNotImport(['apps/mobile/src/features/**'], [...SERVER, ...layer('app')]),
  mayNotImport(['apps/mobile/src/{components,state}/**'], [...SERVER, ...layer('app'), ...layer('features')]),
  mayNotImport(
    ['apps/mobile/src/{services,constants}/**'],
    [...SERVER, ...['app', 'features', 'components', 'state'].flatMap(layer)],
  ),
);
