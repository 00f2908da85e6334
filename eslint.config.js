import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { importRules, TESTS } from './scripts/support/import-rules.js';

/** @type {(project: string, files: string[]) => Parameters<typeof defineConfig>[0]} */
const typedSource = (project, files) => ({
  files,
  ignores: TESTS,
  extends: [tseslint.configs.strictTypeChecked],
  languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
  rules: {
    '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    // `import { type A }` alone would still load the module.
    '@typescript-eslint/no-import-type-side-effects': 'error',
    // An async function without an await still turns a throw into a rejection.
    '@typescript-eslint/require-await': 'off',
    '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'mobile/{ios,android}/', 'mobile/expo-env.d.ts']),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['mobile/**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [expo],
    // The compiler checks imports, and knows the platform twins and path aliases.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },

  typedSource('tsconfig.json', ['{core,catalog,server}/**/*.ts']),
  typedSource('tsconfig.tools.json', ['{scripts,bench,e2e/support,e2e/tour}/**/*.ts', 'playwright.config.ts']),
  typedSource('mobile/tsconfig.json', ['mobile/**/*.{ts,tsx}']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    // Metro takes pictures and fonts by require().
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|otf)$'] }] },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    // TypeScript's libraries cannot leave these out, as mobile/tsconfig.json does the rest of what Hermes lacks.
    rules: {
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
          (property) => ({ object: 'Intl', property, message: "Hermes, the phones' engine, lacks it." }),
        ),
      ],
    },
  },

  importRules,

  {
    files: TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, which may be empty.
  { files: ['e2e/**/*.ts'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['scripts/*.js'], rules: { 'no-undef': 'off' } },
);
