import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { fontTags } from './build-web-fonts';
import { addCompileHints, routeListTag } from './build-web-start';
import { expoExport } from './expo-export';
import { DIST } from './paths';

const WEB = join(DIST, 'web');
const PAGE = join(WEB, 'index.html');
// The best level saves a tenth and takes twenty times as long, so it is for the code that the first screen waits for.
const BROTLI_QUALITY = { usual: 9, firstScreen: 11 };

async function precompress(name: string, page: string): Promise<void> {
  const path = join(WEB, name);
  const content = await readFile(path);
  const quality = name.endsWith('.js') && page.includes(name) ? BROTLI_QUALITY.firstScreen : BROTLI_QUALITY.usual;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

/** Tells the service worker which files make up this build. */
async function completeServiceWorker(page: string): Promise<void> {
  const worker = 'service-worker.js';
  const names = await glob(['**/*.{html,js,css,ttf,woff2}', 'icon.png'], { cwd: WEB, ignore: [worker] });
  const files = names.sort().map((name) => encodeURI(`/${name}`));
  // The page's name holds no hash of its content.
  const version = createHash('sha256').update(files.join()).update(page).digest('hex');
  const script = await readFile(join(WEB, worker), 'utf8');
  await writeFile(join(WEB, worker), `const BUILD = ${JSON.stringify({ version, files })};\n${script}`);
}

export async function buildWeb(): Promise<void> {
  await rm(WEB, { recursive: true, force: true });
  await expoExport(['web'], WEB);
  const tags = (await fontTags(WEB)) + (await routeListTag());
  const page = (await readFile(PAGE, 'utf8')).replace('</head>', `${tags}</head>`);
  await writeFile(PAGE, page);
  await addCompileHints(WEB);
  await completeServiceWorker(page);
  const compressible = await glob('**/*.{html,js,css,json,svg,ttf,ico}', { cwd: WEB });
  await Promise.all(compressible.map((name) => precompress(name, page)));
}
