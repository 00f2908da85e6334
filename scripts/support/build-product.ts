import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';
import { npmSucceeds, succeeds } from './commands';
import { BUILT_CLI, DIST, ROOT } from './paths';

const PARTS = {
  server: { sources: ['server', 'core', 'catalog'], output: BUILT_CLI, build: buildServer },
  web: { sources: ['mobile', 'core', 'catalog'], output: join(DIST, 'web/index.html'), build: buildWeb },
};
const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/support/{build-*,expo-export}.ts'];
const NOT_INPUTS = ['**/{node_modules,dist,testing,__tests__}/**', '**/*.test.*', 'mobile/{ios,android,*-env.d.ts}'];

type Part = keyof typeof PARTS;

async function fingerprint(sources: string[]): Promise<string> {
  const hash = createHash('sha256');
  const paths = await glob([...sources, ...SHARED_INPUTS], { cwd: ROOT, ignore: NOT_INPUTS });
  for (const path of paths.sort()) hash.update(path).update(await readFile(join(ROOT, path)));
  return hash.digest('hex');
}

async function bringUpToDate(part: Part): Promise<void> {
  const { sources, output, build } = PARTS[part];
  const stamp = join(DIST, `.${part}-inputs`);
  const inputs = await fingerprint(sources);
  if (existsSync(output) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputs) return;

  console.error(`Building the ${part === 'web' ? 'web app' : part}…`);
  await rm(stamp, { force: true });
  await build();
  await writeFile(stamp, inputs);
}

/** SQLite is a native module, which suits only the Node version that it was built for. */
async function setUpSqlite(): Promise<void> {
  if (await succeeds(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'], { stdio: 'ignore' })) return;
  console.error('Setting up SQLite. Where it must be compiled, this takes a minute or two…');
  if (!(await npmSucceeds(['rebuild', 'better-sqlite3'], { env: { JOBS: 'max' } }))) {
    throw new Error('SQLite could not be set up. Compiling it needs Python, make and a C++ compiler.');
  }
}

/** Brings `dist/` up to date and ready to run, leaving alone each part whose inputs have not changed. */
export async function buildProduct(parts: Part[] = ['server', 'web']): Promise<void> {
  await Promise.all([setUpSqlite(), ...parts.map(bringUpToDate)]);
}
