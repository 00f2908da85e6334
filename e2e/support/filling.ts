// Fills in forms as a user does.
import { expect, type Locator, type Page } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const input = (page: Page | Locator, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens that were left stay in the page, hidden, so text is looked for among what shows. */
export const shown = (page: Page | Locator, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

/** One of the chips of a choice in Form Fill. */
export const chip = (page: Page | Locator, label: string, option: string): Locator =>
  page.getByRole('radiogroup', { name: label, exact: true }).getByRole('radio', { name: option, exact: true });

export async function choosePerson(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('radio', { name }).click();
}

/** From any tab, finds a template in New and opens it. */
export async function startForm(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'New' }).tap();
  await page.getByRole('searchbox', { name: 'Search forms' }).fill(name);
  await page
    .getByRole('region', { name: `Forms matching ${name}` })
    .getByText(name, { exact: true })
    .filter({ visible: true })
    .tap();
  await expect(button(page, 'Save Draft')).toBeVisible();
}

/** From any tab, opens a segment of My Forms. */
export async function openSegment(page: Page, segment: string): Promise<void> {
  await page.getByRole('tab', { name: 'My Forms' }).tap();
  await page.getByRole('tab', { name: segment }).tap();
}

/** Waits for Form Detail, and gives the record's id. */
export async function landedRecordId(page: Page): Promise<string> {
  await expect(page).toHaveURL(/\/records\/[\w-]+/);
  return new URL(page.url()).pathname.replace('/records/', '');
}

export async function attachFiles(page: Page, label: string, ...files: TestFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Attach a file to ${label}`).tap();
  await (await chooser).setFiles(files);
}

/** The browser's context needs the `camera` permission. */
export async function takePhoto(page: Page, label: string): Promise<void> {
  await button(page, `Take a photo for ${label}`).tap();
  await pressShutter(page);
}

export async function pressShutter(page: Page): Promise<void> {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await button(page, 'Take photo').tap();
  await expect(button(page, /^Open Photo /)).toBeVisible();
}

/** Draws on the open signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  if (!pad) throw new Error('The signature pad is not open.');
  const moveTo = (x: number, y: number): Promise<void> =>
    page.mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);
  await moveTo(0.1, 0.5);
  await page.mouse.down();
  for (let step = 1; step <= 16; step++) await moveTo(0.1 + step * 0.05, 0.5 - 0.3 * Math.sin(step * 1.1));
  await page.mouse.up();
}

/** A JPEG that looks like a receipt, drawn by the browser. */
export async function receiptPhoto(page: Page, name: string, width = 600, height = 800): Promise<TestFile> {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      if (!pen) throw new Error('The browser cannot draw.');
      pen.fillStyle = '#efe9dc';
      pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = '#6b665c';
      for (let line = 2; line < 18; line += 2) {
        pen.fillRect(
          size.width * 0.15,
          (size.height * line) / 20,
          size.width * (0.3 + (line % 3) / 5),
          size.height / 50,
        );
      }
      return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
    },
    { width, height },
  );
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Lets the next such call reach the server, and loses its reply. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      const request = route.request();
      await fetch(request.url(), { method: request.method(), headers: request.headers(), body: request.postData() });
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
