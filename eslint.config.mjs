import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/__tests__/**'];

const PURE_LAYERS = ['graphics', 'engine', 'data', 'types'];
const FEATURE_IMPORTS = [
  'store',
  'services',
  'components',
  'design-system',
  'i18n',
  ...PURE_LAYERS,
];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  data: ['types'],
  engine: ['data', 'types'],
  graphics: ['engine', 'data', 'types'],
  services: PURE_LAYERS,
  api: ['services', ...PURE_LAYERS],
  store: ['api', 'services', ...PURE_LAYERS],
  i18n: PURE_LAYERS,
  'design-system': ['i18n', ...PURE_LAYERS],
  components: ['design-system', 'i18n', ...PURE_LAYERS],
  features: FEATURE_IMPORTS,
  screens: ['features', ...FEATURE_IMPORTS],
  app: ['features', ...FEATURE_IMPORTS],
  navigation: ['screens', 'features', ...FEATURE_IMPORTS],
};

const DEV_IMPORT = {
  regex: '^(\\.{1,2}/)+(dev|test|server|scripts|benchmarks)/',
  message: 'The app must not import tooling.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  message: 'Import icons one by one; the index adds 1.9 MB.',
};
const NATIVE_IMPORT = {
  regex:
    '^(react-native-(fs|share|view-shot|image-picker|sqlite-storage|localize|haptic-feedback|linear-gradient)|@react-native-(community|camera-roll|async-storage)/.*)$',
  message: 'Only src/services/native may import a native-only library.',
};
const PACKAGE_IMPORT = {
  regex: '^(?!\\.|valibot$)',
  message: 'The engine imports no package except the schema library.',
};

function createImportRule(directory, allowedDirectories) {
  const forbiddenDirectories = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== directory && !allowedDirectories.includes(name),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|(?<=design-system)$)`,
      message: `src/${directory} may import only: ${allowedDirectories.join(', ')}.`,
    },
    DEV_IMPORT,
    ICON_INDEX_IMPORT,
    ...(directory === 'services' ? [] : [NATIVE_IMPORT]),
    ...(directory === 'engine' ? [PACKAGE_IMPORT] : []),
  ];
  const paths = [{ name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' }];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder', 'window', 'document', 'localStorage'].map(
      (name) => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
      (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
    ),
    ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
};

const TEXT_PROPS =
  '/^(label|title|subtitle|message|description|detail|placeholder|error|aria-label|accessibilityLabel|accessibilityHint|confirmLabel|cancelLabel)$/';
const LITERAL_TEXT_MESSAGE = 'Text that users see must come from a translation key.';
const RESTRICTED_SYNTAX = [
  { selector: "Property[key.name='notation'][value.value='compact']", message: HERMES_MESSAGE },
  { selector: "BinaryExpression[right.value='web']", message: 'The app has no browser branch.' },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: LITERAL_TEXT_MESSAGE },
  {
    selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
    message: LITERAL_TEXT_MESSAGE,
  },
  { selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`, message: LITERAL_TEXT_MESSAGE },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > Literal[value=/[A-Za-z]/][raw=/^['"]/]`,
    message: LITERAL_TEXT_MESSAGE,
  },
];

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
    files: ['src/**', 'App.tsx'],
    ignores: TEST_FILES,
    rules: { ...HERMES_RULES, 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
  {
    files: ['App.tsx', 'index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }] },
  },
  {
    files: ['server/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(dev/|test/|src/(?!(types|data|engine)/))',
              message: 'The server may import only src/types, src/data and src/engine.',
            },
          ],
        },
      ],
    },
  },
  Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) =>
    createImportRule(directory, allowedDirectories),
  ),
);
