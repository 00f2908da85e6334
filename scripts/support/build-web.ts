import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { expoExport } from './expo-export';
import { DIST } from './paths';

const WEB = join(DIST, 'web');
// The two levels above it save a few per cent and take twenty times as long.
const BROTLI_QUALITY = 9;

async function precompress(path: string): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

export async function buildWeb(): Promise<void> {
  await rm(WEB, { recursive: true, force: true });
  expoExport(['web'], WEB);
  const compressible = await glob('**/*.{html,js,css,json,svg,ttf,ico}', { cwd: WEB, absolute: true });
  await Promise.all(compressible.map(precompress));
}
