import { hash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { glob } from 'tinyglobby';
import { ROOT } from './paths';

const fromApp = createRequire(join(ROOT, 'mobile/package.json'));
/** Declares Inter in parts, of which a browser fetches only those whose characters it meets. */
const INTER = fromApp.resolve('@fontsource-variable/inter/wght.css');
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SPACE = 0x20;
const ICON_USERS = ['mobile/{app,components,constants,hooks,lib}/**/*.{ts,tsx}', 'catalog/**/*.ts'];

/** Gives the font's address. */
async function writeFont(web: string, name: string, font: Buffer): Promise<string> {
  const path = `/assets/fonts/${hash('sha256', font).slice(0, 16)}-${name}`;
  await mkdir(join(web, dirname(path)), { recursive: true });
  await writeFile(join(web, path), font);
  return path;
}

async function interRules(web: string): Promise<string> {
  let rules = await readFile(INTER, 'utf8');
  for (const source of rules.match(/\.\/files\/[\w-]+\.woff2/g) ?? []) {
    rules = rules.replace(source, await writeFont(web, basename(source), await readFile(join(dirname(INTER), source))));
  }
  return rules;
}

/** The code points of the icons whose names the app or the catalog quotes. One that this misses comes from the whole font. */
async function namedIcons(): Promise<number[]> {
  const files = await glob(ICON_USERS, { cwd: ROOT, absolute: true, ignore: ['**/node_modules/**', '**/*.test.*'] });
  const sources = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  const quoted = new Set(sources.join().match(/(?<=['"])[\w-]+(?=['"])/g));
  const glyphs = fromApp(`${ICON_SETS}/glyphmaps/MaterialIcons.json`) as Record<string, number>;
  return Object.entries(glyphs).flatMap(([name, codePoint]) => (quoted.has(name) ? [codePoint] : []));
}

/**
 * A small font holds the icons in use. A template made through the API may name any other, so the whole font is declared
 * too. The later rule wins, and a browser fetches the earlier font only for an icon outside the later one's range.
 */
async function iconRules(web: string): Promise<string> {
  const whole = await readFile(fromApp.resolve(`${ICON_SETS}/Fonts/MaterialIcons.ttf`));
  // A line takes its baseline from the first font that covers the space. With any other font's, icons sit too high.
  const icons = [SPACE, ...(await namedIcons())];
  const subset = await subsetFont(whole, String.fromCodePoint(...icons), { targetFormat: 'woff2' });
  const rule = (path: string, range: string): string =>
    `@font-face { font-family: material; font-display: block; src: url("${path}"); unicode-range: ${range}; }`;
  return (
    rule(await writeFont(web, 'all-icons.ttf', whole), 'U+E000-10FFFF') +
    rule(await writeFont(web, 'icons.woff2', subset), icons.map((icon) => `U+${icon.toString(16)}`).join())
  );
}

/**
 * Writes the fonts' files, and gives the tags that declare them. The links to those of the first screen lie idle in a
 * template until the app starts, so that they take nothing from the download of its code.
 */
export async function fontTags(web: string): Promise<string> {
  const rules = (await iconRules(web)) + (await interRules(web));
  const firstFonts = await glob('assets/fonts/*-{icons,inter-latin-wght-normal}.woff2', { cwd: web });
  const links = firstFonts.sort().map((path) => `<link rel="preload" as="font" crossorigin href="/${path}" />`);
  return `<style>${rules}</style><template id="first-fonts">${links.join('')}</template>`;
}
