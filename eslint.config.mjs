import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { PACKAGE_CONFIGS, RESTRICTED_PATHS } from './eslint/importRules.mjs';
import {
  APP_SYNTAX,
  PURE_SYNTAX,
  RESTRICTED_GLOBALS,
  RESTRICTED_PROPERTIES,
  UI_SYNTAX,
} from './eslint/syntaxRules.mjs';

const TEST_FILES = ['test/**', '**/__tests__/**'];
const APP_FILES = ['src/**', 'App.tsx', 'index.js'];

function restrictSyntax(files, selectors) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-syntax': ['error', ...selectors] } };
}

function forbidFiles(files, message) {
  return { files, rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message }] } };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'screenshots', 'test-results', 'vendor']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: [...APP_FILES, 'server/**'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', RESTRICTED_PATHS],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  PACKAGE_CONFIGS.map((config) => ({ ...config, ignores: TEST_FILES })),
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
    },
  },
  restrictSyntax(APP_FILES, APP_SYNTAX),
  restrictSyntax(['src/{types,data,engine,graphics}/**'], [...APP_SYNTAX, ...PURE_SYNTAX]),
  restrictSyntax(
    ['src/{design-system,components,features,screens,app,navigation}/**', 'App.tsx'],
    [...APP_SYNTAX, ...UI_SYNTAX],
  ),
  forbidFiles(['src/**/*.web.*'], 'The app has no browser variants. Preview code belongs in dev/.'),
  forbidFiles(['**/{shared,common,utils}/**'], 'Name the directory after what its files do.'),
);
