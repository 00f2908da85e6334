import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type * as Inspector from './inspector';

declare global {
  /** In a page that has run `inspectorScript`. */
  const inspector: typeof Inspector;
}

let script: string | undefined;

export function inspectorScript(): string {
  return (script ??= String(
    buildSync({
      entryPoints: [join(import.meta.dirname, 'inspector.ts')],
      globalName: 'inspector',
      // Playwright runs it inside a function.
      footer: { js: 'globalThis.inspector = inspector;' },
      bundle: true,
      minify: true,
      write: false,
    }).outputFiles[0]?.text,
  ));
}

/** Fails, naming each element, if axe finds a WCAG 2.2 AA violation. For a state that the tour does not reach. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(inspectorScript());
  await expect.poll(() => page.evaluate(() => inspector.stillness().then(inspector.wcag))).toEqual([]);
}
