import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const DIST = join(ROOT, 'dist');
export const BUILT_CLI = join(DIST, 'cli.js');
