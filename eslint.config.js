const js = require('@eslint/js');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');
const jestPlugin = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const SOURCE_FILES = ['**/src/**/*.{ts,tsx}', '**/index.tsx'];
const PHONE_FILES = ['domain/src/**', 'locales/src/**', 'mobile/src/**'];
const MISSING_INTL_APIS = ['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'];

const noDevelopmentCode = {
  regex: '(^|/)(dev|dev-server|preview|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const noAdapters = { regex: '/adapters/', message: 'Only an entry point imports adapters.' };
const noServer = { regex: '(@plant-safety|\\.\\.)/server/', message: 'Only the server imports server code.' };
const noMobile = { regex: '(@plant-safety|\\.\\.)/mobile/', message: 'Only the app imports app code.' };
const noIconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>.',
};
const onlyZod = { regex: '^(?!\\.|zod$)', message: 'The domain depends on zod only.' };

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [noDevelopmentCode, ...patterns] }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/output/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    plugins: { 'import-x': importPlugin },
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.server.json', 'tsconfig.mobile.json', 'bench/tsconfig.phone.json'],
        tsconfigRootDir: __dirname,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['domain/src/**'], [onlyZod]),
  restrictImports(['locales/src/**'], [noServer, noMobile]),
  restrictImports(['server/src/**'], [noMobile]),
  restrictImports(['server/src/**'], [noMobile, noAdapters], ['server/src/main.ts']),
  restrictImports(['mobile/index.tsx'], [noServer]),
  restrictImports(['mobile/src/**'], [noServer, noAdapters, noIconIndex]),
  {
    files: PHONE_FILES,
    ignores: ['mobile/src/adapters/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'crypto', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Date', property: 'now', message: 'Use the injected clock.' },
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes lacks Intl.${property}.`,
        })),
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/ui/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Colours come from the theme.' },
        { selector: 'Literal[value="web"]', message: 'The preview injects its own services.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error' },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
