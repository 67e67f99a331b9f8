const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['__tests__/**', 'e2e/**', 'benchmarks/**'];

/** A layer imports only from the layers listed after it. */
const LAYERS = [
  ['__tests__', 'e2e', 'benchmarks', 'scripts'],
  ['dev'],
  ['index.ts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['database'],
  ['api', 'device'],
  ['locales', 'constants'],
  ['core'],
];
const UI_DIRECTORIES = ['app', 'components', 'hooks', 'context'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layer table in docs/architecture.md.',
  })),
  {
    target: ['index.ts', ...UI_DIRECTORIES],
    from: 'database',
    message: 'Only services/ imports database/.',
  },
  {
    target: [...UI_DIRECTORIES, 'services', 'database'],
    from: ['api', 'device'],
    message: 'Only the entry points and tests import api/ and device/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{app,components,device}/**/*.tsx'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', '(sub)?title', 'message', 'placeholder'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the tokens in constants/.',
        },
      ],
    },
  },
  {
    files: ['{core,services,database}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer is plain TypeScript.' }] },
      ],
    },
  },
  {
    files: ['__tests__/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
