import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT } from './paths';

/** Declares Inter in parts, of which a browser fetches only those whose characters it meets. */
const INTER = createRequire(join(ROOT, 'mobile/package.json')).resolve('@fontsource-variable/inter/wght.css');

async function interRules(web: string): Promise<string> {
  let rules = await readFile(INTER, 'utf8');
  await mkdir(join(web, 'assets/fonts'));
  for (const source of rules.match(/\.\/files\/[\w-]+\.woff2/g) ?? []) {
    const font = await readFile(join(dirname(INTER), source));
    const path = `/assets/fonts/${createHash('sha256').update(font).digest('hex').slice(0, 16)}-${basename(source)}`;
    await writeFile(join(web, path), font);
    rules = rules.replace(source, path);
  }
  return rules;
}

/** Declares the fonts in the page, so that they load beside the scripts and the first screen is laid out only once. */
export async function addFonts(web: string): Promise<void> {
  const [iconFile] = await glob('assets/**/MaterialIcons.*.ttf', { cwd: web });
  if (!iconFile) throw new Error('The export holds no icon font.');
  const icons = encodeURI(`/${iconFile}`);
  const iconRule = `@font-face { font-family: material; font-display: block; src: url("${icons}"); }`;
  const tags = `<link rel="preload" as="font" crossorigin href="${icons}" /><style>${iconRule}${await interRules(web)}</style>`;
  const page = join(web, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));
}
