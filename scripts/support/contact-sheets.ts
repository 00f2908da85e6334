import { join } from 'node:path';
import type { Browser } from '@playwright/test';

export interface Picture {
  caption: string;
  png: Buffer;
  width: number;
}

const SHEET_WIDTH = 1540;
const ROWS_TO_A_SHEET = 2;
const GAP = 8;
/** A tablet or a desktop is shown smaller, so that more of them fit. */
const WIDEST_PICTURE = 650;

const shownWidth = ({ width }: Picture): number => Math.min(width, WIDEST_PICTURE);

function rowsOf(pictures: Picture[]): Picture[][] {
  const rows: Picture[][] = [];
  let room = 0;
  for (const picture of pictures) {
    if (shownWidth(picture) > room) {
      rows.push([]);
      room = SHEET_WIDTH;
    }
    rows.at(-1)?.push(picture);
    room -= shownWidth(picture) + GAP;
  }
  return rows;
}

/** Lays the pictures out side by side with their captions, and gives the paths of the sheets. */
export async function writeContactSheets(browser: Browser, pictures: Picture[], folder: string): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  const rows = rowsOf(pictures);
  const paths: string[] = [];
  while (rows.length > 0) {
    const sheet = rows.splice(0, ROWS_TO_A_SHEET).flat();
    const figures = sheet.map((picture) => {
      const image = `<img width="${shownWidth(picture)}" src="data:image/png;base64,${picture.png.toString('base64')}">`;
      return `<div style="width:${shownWidth(picture)}px"><p style="margin:4px;height:2.4em"></p>${image}</div>`;
    });
    const style = `margin:0;display:flex;flex-wrap:wrap;gap:${GAP}px;background:#888;font:15px sans-serif`;
    await page.setContent(`<body style="${style}">${figures.join('')}</body>`);
    await page.locator('p').evaluateAll(
      (lines, captions) => lines.forEach((line, index) => line.append(String(captions[index]))),
      sheet.map(({ caption }) => caption),
    );
    const path = join(folder, `sheet-${paths.length + 1}.png`);
    await page.screenshot({ path, fullPage: true });
    paths.push(path);
  }
  await page.close();
  return paths;
}
