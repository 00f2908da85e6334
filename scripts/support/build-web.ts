import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { addFonts } from './build-web-fonts';
import { speedUpStart } from './build-web-start';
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

/** Tells the service worker which files make up this build. */
async function completeServiceWorker(): Promise<void> {
  const worker = 'service-worker.js';
  const names = await glob(['**/*.{html,js,css,ttf,woff2}', 'icon.png'], { cwd: WEB, ignore: [worker] });
  const files = names.sort().map((name) => encodeURI(`/${name}`));
  // The page's name holds no hash of its content.
  const page = await readFile(join(WEB, 'index.html'));
  const version = createHash('sha256').update(files.join()).update(page).digest('hex');
  const script = await readFile(join(WEB, worker), 'utf8');
  await writeFile(join(WEB, worker), `const BUILD = ${JSON.stringify({ version, files })};\n${script}`);
}

export async function buildWeb(): Promise<void> {
  await rm(WEB, { recursive: true, force: true });
  await expoExport(['web'], WEB);
  await addFonts(WEB);
  await speedUpStart(WEB);
  await completeServiceWorker();
  const compressible = await glob('**/*.{html,js,css,json,svg,ttf,ico}', { cwd: WEB, absolute: true });
  await Promise.all(compressible.map(precompress));
}
