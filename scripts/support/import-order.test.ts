import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findImportFaults } from './import-order';

/** Checks a project in which each of these files imports from the given module, if any. */
async function check(imports, clause = 'import { a }') {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'import-order-')));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [file, module] of Object.entries({ 'mobile/index.ts': '', 'server/routes.ts': '', ...imports })) {
    await mkdir(dirname(join(folder, file)), { recursive: true });
    await writeFile(join(folder, file), module && `${clause} from '${module}';`);
  }
  return findImportFaults(folder);
}

const PAIRS = [
  ['mobile/stores/a.ts', '@/stores/a', 'mobile/lib/api/index.ts', '@/lib/api'],
  ['mobile/lib/a.web.ts', '@/lib/a.web', 'mobile/components/ui/b.tsx', '@/components/ui/b'],
  ['mobile/components/fields/a.tsx', '../fields/a', 'mobile/components/drafts/b.ts', '../drafts/b'],
  ['server/records/lists/a.ts', '../records/lists/a', 'server/people/b.ts', '../../people/b'],
  ['server/http/a.ts', './http/a', 'server/routes.ts', '../routes'],
];

test.each(PAIRS)('%s (%s) can be imported by %s, and cannot import it', async (early, toEarly, late, toLate) => {
  expect(await check({ [early]: '', [late]: toEarly })).toBeUndefined();
  expect(await check({ [early]: toLate, [late]: '' }, 'import type { A }')).toContain('wrong-direction');
});

test.each([
  ['circle', { 'server/db/a.ts': './b', 'server/db/b.ts': './c', 'server/db/c.ts': './a' }],
  ['circle', { 'mobile/lib/a.ts': '@/lib/b', 'mobile/lib/b.ts': './a' }],
  ['circle', { 'mobile/lib/a.ts': './b', 'mobile/lib/b.ts': '', 'mobile/lib/b.web.ts': './a' }],
  ['unlisted-folder', { 'server/unheard-of/a.ts': '../db/a', 'server/db/a.ts': '' }],
  ['unlisted-folder', { 'mobile/app/a.tsx': '@/components/unheard-of/a', 'mobile/components/unheard-of/a.ts': '' }],
])('reports %s in %j', async (rule, imports) => {
  expect(await check(imports)).toContain(rule);
});

test('a web twin may take its types from the file that it replaces', async () => {
  expect(await check({ 'mobile/lib/a.ts': '', 'mobile/lib/a.web.ts': './a' }, 'import type { A }')).toBeUndefined();
});
