import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';
import { importRules } from './import-rules';

function complaints(file, code) {
  const config = [{ ...tseslint.configs.base, files: ['**/*.{ts,tsx}'] }, ...importRules];
  return new Linter().verify(code, config, file).map(({ message }) => message);
}

test.each([
  ['mobile/lib/a.ts', '../../server/db', 'Only the server uses the server'],
  ['mobile/app/a.tsx', '@/../server', 'Only the server uses the server'],
  ['mobile/lib/a.ts', '@form-approval/catalog', 'Only the server loads'],
  ['mobile/lib/a.ts', '@form-approval/core/api', 'weigh the app down'],
  ['mobile/lib/a.ts', 'zod', 'weigh the app down'],
  ['mobile/lib/a.ts', 'date-fns', 'not tree-shaken'],
  ['mobile/lib/a.ts', '../../core/forms/values', 'by its package name'],
  ['mobile/lib/a.ts', '@/testing', 'tests or tools'],
  ['server/records/a.ts', '../../mobile/lib/api', 'Only the app uses the app'],
  ['server/db/a.ts', '@form-approval/mobile', 'Only the app uses the app'],
  ['server/records/a.ts', 'pg', 'Only server/db'],
  ['server/records/a.ts', '../../scripts/support/paths', 'tests or tools'],
  ['core/forms/a.ts', 'fs', 'does no I/O'],
  ['core/api/a.ts', 'node:fs', 'does no I/O'],
  ['catalog/a.ts', 'react', 'does no I/O'],
  ['core/forms/a.ts', '../../server', 'Only the server uses the server'],
  ['core/forms/a.ts', '../api/records', 'weigh the app down'],
])('%s may not load %s', (file, module, reason) => {
  for (const code of [`import { a } from '${module}';`, `await import('${module}');`]) {
    expect(complaints(file, code)).toEqual([expect.stringContaining(reason)]);
  }
});

test.each(['Date.now()', 'new Date()'])('core may not call %s', (code) => {
  expect(complaints('core/approval/a.ts', code)).toEqual([expect.stringContaining('never read the clock')]);
});

test.each([
  ['mobile/lib/a.ts', "import type { A } from '@form-approval/core/api';"],
  ['server/db/a.ts', "import pg from 'pg';"],
  ['core/api/a.ts', "import { z } from 'zod';"],
  ['core/approval/a.ts', 'new Date(at);'],
])('%s may have %s', (file, code) => {
  expect(complaints(file, code)).toEqual([]);
});
