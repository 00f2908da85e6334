import { Client } from '../server/testing/client';
import { expect, publishTemplate, PURCHASE, submitForm, test } from './support';
import { attachFiles, button, input, openSegment, receiptPhoto, shown, startForm } from './support/filling';
import { signInAs } from './support/signing-in';

const WITH_QUOTE = { fields: [...PURCHASE.fields, { key: 'quote', label: 'Quote', type: 'attachment' }] };

/** The browser's local storage, and the keys of its files. */
function everythingStored(page) {
  return page.evaluate(async () => {
    const resultOf = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = await resultOf(indexedDB.open('keyval-store'));
    const fileKeys = await resultOf(files.transaction('keyval').objectStore('keyval').getAllKeys());
    return JSON.stringify([Object.entries(localStorage), fileKeys]);
  });
}

async function startDraft(page, item) {
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill(item);
  await attachFiles(page, 'Quote', await receiptPhoto(page, 'quote.jpg'));
  await expect(button(page, 'Remove quote.jpg')).toBeVisible();
  await button(page, 'Back').tap();
}

async function tapSignOut(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await button(page, 'Sign out').tap();
}

async function expectNothingOf(page, { id, name }, ...words) {
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => everythingStored(page))
    .not.toMatch(new RegExp([id, name, PURCHASE.name, ...words].join('|')));
}

test('signing out stores drafts on the server, and leaves nothing of the user behind', async ({ company, openApp }) => {
  const { admin, employee } = company;
  const record = await submitForm(employee, await publishTemplate(admin, WITH_QUOTE));
  const page = await openApp(employee, { path: `/records/${record.id}` });
  await page.getByRole('textbox', { name: /comment/i }).fill('Between us');
  await button(page, 'Back').tap();
  await startDraft(page, 'Back brace');
  expect(await everythingStored(page)).toMatch(/(?=.*Between us)(?=.*Back brace)(?=.*draft-file)/);

  await tapSignOut(page);
  await expectNothingOf(page, employee, 'Between us', 'Back brace');
  const { items } = await employee.api.call('GET /records', { query: { segment: 'draft' } });
  expect(await employee.api.call('GET /records/:id', { params: items[0] })).toMatchObject({
    values: { item: 'Back brace' },
    attachments: [{ fileName: 'quote.jpg' }],
  });
});

test('signing out with no server asks about the drafts, and ends the session later', async ({
  company,
  openApp,
  server,
}) => {
  const { admin, employee } = company;
  await publishTemplate(admin, WITH_QUOTE);
  const page = await openApp(employee, { path: '/me', serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await startDraft(page, 'Back brace');
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  const sessionStatus = async () => (await new Client(server.url, token).attempt('GET /me')).status;

  await page.context().setOffline(true);
  await tapSignOut(page);
  await expect(shown(page, `Draft: ${PURCHASE.name}`)).toBeVisible();
  await button(page, 'Keep and sign out').tap();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => everythingStored(page)).not.toContain(token);
  expect(await sessionStatus()).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(sessionStatus).toBe(401);

  await signInAs(page, employee);
  await openSegment(page, 'Draft');
  await button(page, /Back brace/).tap();
  await expect(button(page, /^Open quote\.jpg/).locator('img')).toBeVisible();
  await button(page, 'Back').tap();

  await page.context().setOffline(true);
  await tapSignOut(page);
  await button(page, 'Erase and sign out').tap();
  await expectNothingOf(page, employee, 'Back brace');
});
