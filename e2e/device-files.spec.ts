import { readFile } from 'node:fs/promises';
import { expect, PASSWORD, publishTemplate, test, type Page } from './support';
import { launchBrowser, openAppIn } from './support/browser';
import { attachFiles, button, input, landedRecordId, receiptPhoto, shown, startForm } from './support/filling';
import { chooseStaffList } from './support/staff-list';

const RECEIPTS = {
  name: 'Receipts only',
  fields: [{ key: 'receipts', label: 'Receipts', type: 'attachment', required: true } as const],
};

async function saveWith(page: Page, label: string): Promise<{ name: string; content: Buffer }> {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).tap()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

/** Rewrites each draft's file as version 0.1.0 kept it, and gives how many there were. */
async function storeFilesAsBlobs() {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const store = (await done(indexedDB.open('keyval-store'))).transaction('keyval', 'readwrite').objectStore('keyval');
  const keys = (await done(store.getAllKeys())).filter((key) => key.startsWith('draft-file/'));
  for (const key of keys) {
    const { bytes, type } = await done(store.get(key));
    store.put(new Blob([bytes], { type }), key);
  }
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  return keys.length;
}

test('a refused camera says how to allow it, and a file does instead', async ({ company, server }) => {
  await publishTemplate(company.admin, RECEIPTS);
  const browser = await launchBrowser('--use-fake-ui-for-media-stream=deny');
  try {
    const page = await openAppIn(browser, server.url, company.employee);
    await startForm(page, RECEIPTS.name);
    await button(page, 'Take a photo for Receipts').tap();
    await expect(shown(page, 'Camera access is off')).toBeVisible();
    await expect(button(page, 'Take photo')).toHaveCount(0);
    await button(page, 'Open settings').tap();
    await expect(shown(page, /allow it under the site’s permissions/)).toBeVisible();

    await attachFiles(page, 'Receipts', await receiptPhoto(page, 'taxi.jpg'));
    await expect(button(page, /^Open taxi\.jpg/)).toBeVisible();
    await button(page, 'Submit').tap();
    await landedRecordId(page);
  } finally {
    await browser.close();
  }
});

test('a photo that the first version kept with a draft is submitted, and the approver saves it whole', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin, RECEIPTS);
  const page = await openApp(company.employee);
  await page.route('**/api/attachments', (route) => route.abort());
  await startForm(page, RECEIPTS.name);
  const picture = { name: 'Quittung 收據.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await attachFiles(page, 'Receipts', picture);
  await expect(button(page, /^Open Quittung/)).toBeVisible();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  expect(await page.evaluate(storeFilesAsBlobs)).toBe(1);

  await page.reload();
  await page.unroute('**/api/attachments');
  await expect(
    button(page, /^Open Quittung/)
      .locator('img')
      .first(),
  ).toHaveJSProperty('naturalWidth', 390);
  await button(page, 'Submit').tap();

  const approver = await openApp(company.manager, { path: `/records/${await landedRecordId(page)}` });
  await button(approver, /^Open Quittung/).tap();
  expect(await saveWith(approver, 'Share or save')).toEqual({ name: picture.name, content: picture.buffer });
});

test('the sample staff list imports as it was saved, and a shared invitation lets its reader join', async ({
  company,
  openApp,
}) => {
  const admin = await openApp(company.admin, {
    path: '/admin/import',
    // A headless browser has no share sheet.
    prepare: (blank) => blank.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text))),
  });
  const sample = await saveWith(admin, 'Get a sample file');
  expect(sample.name).toBe('Sample staff list.csv');
  await chooseStaffList(admin, sample.content.toString());
  await button(admin, 'Import').tap();
  await expect(button(admin, 'Save as CSV')).toBeVisible();

  await admin.goto('/admin/invitations');
  await button(admin, 'Reissue').first().tap();
  await button(admin, 'Issue').tap();
  await button(admin, 'Share').tap();

  const newcomer = await openApp(null);
  await input(newcomer, 'Company code').fill(await admin.evaluate(() => window.shared));
  await input(newcomer, 'Password').fill(PASSWORD);
  await button(newcomer, 'Join').tap();
  await expect(shown(newcomer, 'Nothing waiting for you.')).toBeVisible();
});
