import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { DIST, ROOT } from './paths';

/**
 * Bundles the server with all that it imports but the package's `dependencies`, which are installed with it. Kysely and
 * date-fns are `devDependencies` so as to be bundled: Node is slow to load their hundreds of small modules.
 */
export async function buildServer(): Promise<void> {
  await rm(join(DIST, 'server'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/cli/main.ts', 'server/thumbnail-worker': 'server/attachments/thumbnail-worker.js' },
    outdir: DIST,
    chunkNames: 'server/[name]-[hash]',
    bundle: true,
    // Each command loads only the code that it needs.
    splitting: true,
    external: Object.keys(manifest.dependencies),
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    logLevel: 'warning',
  });
}
