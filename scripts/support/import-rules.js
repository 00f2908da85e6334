// Which part of the product may use what. ESLint holds these rules, and import-rules.test.ts shows that each fires.

export const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', '**/__{tests,mocks}__/**', 'vitest.config.ts'];

/** @typedef {{ regex: string, message: string, allowTypeImports?: boolean }} Ban */

/** A part, by its package's name or by a path that climbs to it. @type {(part: string) => string} */
const part = (name) => `^(@form-approval|(@/)?\\.\\.(/\\.\\.)*)/${name}(/|$)`;

const NO_MOBILE = { regex: part('mobile'), message: 'Only the app uses the app. Move what is shared to core.' };
const NO_SERVER = { regex: part('server'), message: 'Only the server uses the server. Move what is shared to core.' };
const NO_CATALOG = { regex: part('catalog'), message: 'Only the server loads the ready-made templates.' };
const NO_INSIDES = {
  regex: '^(@/)?\\.\\.(/\\.\\.)*/(core|catalog)(/|$)',
  message: 'Import it by its package name, which gives only what it exports.',
};
const NO_TOOLS = {
  regex: `${part('(e2e|bench|scripts)')}|^[.@].*/testing(/|$)`,
  message: 'The product does not use its tests or tools.',
};
const NO_IO = {
  regex: '^(?!\\.|@form-approval/|(big\\.js|crc-32|date-fns|fraction\\.js|zod)(/|$))',
  message: 'The phone and the server both run this code, so it does no I/O and uses no framework.',
};
const NO_DRIVERS = { regex: '^(pg|better-sqlite3)(/|$)', message: 'Only server/db knows which database is in use.' };
const NO_SCHEMAS = {
  regex: '^zod|^@form-approval/core/api',
  allowTypeImports: true,
  message: 'The schemas would weigh the app down. Use `import type`.',
};
const NO_SCHEMA_FILES = { ...NO_SCHEMAS, regex: '^\\..*/(api(/.*)?|schema|schema-parts)$' };
const NO_BARRELS = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'The app bundle is not tree-shaken. Import the one module by its path.',
};
const NO_CLOCK = {
  selector: "NewExpression[callee.name='Date'][arguments.length=0], [object.name='Date'][property.name='now']",
  message: 'The rules are given the time, and never read the clock.',
};

/** @type {(files: string[], bans: Ban[], otherSyntax?: object[]) => import('eslint').Linter.Config} */
function restrict(files, bans, otherSyntax = []) {
  // The rule for imports does not see `import()`. A slash would end a selector's pattern.
  const onDemand = bans.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2f')}/]`,
    message,
  }));
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: bans }],
      'no-restricted-syntax': ['error', ...onDemand, ...otherSyntax],
    },
  };
}

const PURE = [NO_MOBILE, NO_SERVER, NO_CATALOG, NO_TOOLS, NO_IO];
const SERVER = [NO_MOBILE, NO_INSIDES, NO_TOOLS];

/** A later entry replaces an earlier one for the files that both name. */
export const importRules = [
  restrict(['core/**/*.ts'], [...PURE, NO_SCHEMAS, NO_SCHEMA_FILES, NO_BARRELS], [NO_CLOCK]),
  restrict(['core/api/**/*.ts', 'core/**/schema*.ts', 'catalog/**/*.ts'], PURE, [NO_CLOCK]),
  restrict(['server/**/*.ts'], [...SERVER, NO_DRIVERS]),
  restrict(['server/db/**/*.ts'], SERVER),
  restrict(['mobile/**/*.{ts,tsx}'], [NO_SERVER, NO_CATALOG, NO_INSIDES, NO_TOOLS, NO_SCHEMAS, NO_BARRELS]),
];
