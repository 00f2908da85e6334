import { expect, publishTemplate, PURCHASE, saveDraft, submitForm, test } from './support';
import {
  attachFiles,
  button,
  chip,
  input,
  landedRecordId,
  loseNextReply,
  openSegment,
  receiptPhoto,
  shown,
  startForm,
  takePhoto,
} from './support/filling';
import { untilTemplatesKept } from './support/kept-templates';
import { CLAIM } from './support/sample-forms';

async function recordsOf(person, segment) {
  const { items } = await person.api.call('GET /records', { query: { view: 'mine', segment } });
  return Promise.all(items.map(({ id }) => person.api.call('GET /records/:id', { params: { id } })));
}

/** Ends the app with no chance to tidy up, and starts it again on the same device. */
async function killAndRestart(page) {
  await page.close({ runBeforeUnload: false });
  const restarted = await page.context().newPage();
  await restarted.goto('/');
  return restarted;
}

test('Acceptance check 10: Offline behavior', async ({ company, openApp }) => {
  const { serialNo } = await submitForm(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.employee, { serviceWorkers: 'allow' });
  await openSegment(page, 'In Progress');
  await expect(shown(page, serialNo)).toBeVisible();
  // New has not been opened, yet its templates reach the device.
  await untilTemplatesKept(page, PURCHASE.name);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.goto('/');
  await openSegment(page, 'In Progress');
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(shown(page, serialNo)).toBeVisible();

  await startForm(page, 'Team purchase');
  await input(page, 'Item').fill('Desk lamp');
  await input(page, 'Amount').fill('35');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(shown(page, 'Connect to submit.')).toBeVisible();
  await button(page, 'Save Draft').tap();
  await expect(shown(page, 'Draft saved on this device')).toBeVisible();
  await button(page, 'Back').tap();
  await openSegment(page, 'Draft');
  await button(page, /Desk lamp/).tap();
  await expect(input(page, 'Amount')).toHaveValue('35.00');

  await page.context().setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
  expect(await recordsOf(company.employee, 'draft'), 'nothing was queued').toEqual([]);
});

test('a claim of six receipts survives a kill, an ended session and a bad connection', async ({
  company,
  openApp,
  server,
}) => {
  const { employee } = company;
  await publishTemplate(company.admin, CLAIM);
  let page = await openApp(employee, { path: '/new', permissions: ['camera'] });
  await startForm(page, CLAIM.name);
  await input(page, 'Purpose').fill('Trade fair');

  async function describeLine(line) {
    if (line > 1) await button(page, 'Add row to Expenses').tap();
    await input(page, 'What for').fill(`Taxi ${line}`);
    await input(page, 'Cost').fill(`${line}0.10`);
  }
  async function addLine(line) {
    await describeLine(line);
    await attachFiles(page, 'Receipt', await receiptPhoto(page, `receipt-${line}.jpg`));
    await expect(button(page, `Remove receipt-${line}.jpg`)).toBeVisible();
  }

  await test.step('the app is killed while the camera is open', async () => {
    await button(page, 'Submit').tap();
    await expect(page.getByRole('alert')).toHaveCount(3);
    for (const line of [1, 2]) await addLine(line);
    await describeLine(3);
    await expect(page.getByRole('alert'), 'a new row starts with no errors').toHaveCount(0);
    await button(page, 'Take a photo for Receipt').tap();
    await expect(button(page, 'Take photo')).toBeVisible();
    page = await killAndRestart(page);
    await openSegment(page, 'Draft');
    await button(page, /Trade fair/).tap();
    await button(page, /Taxi 3.*Receipt: This field is required/).tap();
    await takePhoto(page, 'Receipt');
    for (const line of [4, 5, 6]) await addLine(line);
  });

  await test.step('Submit meets an ended session', async () => {
    const endSession = async (route) => {
      const { authorization } = route.request().headers();
      await server.api.call('POST /auth/logout', { headers: { authorization } });
      await route.continue();
    };
    await page.route('**/api/records', endSession, { times: 1 });
    await button(page, 'Submit').tap();
    await input(page, 'Password').fill(employee.password);
    await button(page, 'Sign in').tap();
    await expect(input(page, 'Total: $210.60')).toBeVisible();
  });

  let uploads = 0;
  await test.step('the fourth upload breaks off, and then the reply to the submit is lost', async () => {
    await page.route('**/api/attachments', (route) => (++uploads === 4 ? route.abort() : route.continue()));
    await loseNextReply(page, '**/api/records/*/submit');
    await button(page, 'Submit').tap();
    await expect(shown(page, "Can't reach server")).toBeVisible();
    expect(await recordsOf(employee, 'in_progress'), 'a form with a file missing').toEqual([]);

    const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/submit'));
    await button(page, 'Retry').tap();
    await lost;
    await button(page, 'Retry').tap();
  });

  const id = await landedRecordId(page);
  const [record, ...others] = await recordsOf(employee);
  expect(others).toEqual([]);
  expect(uploads, 'six files, and the broken one again').toBe(7);
  expect(record).toMatchObject({
    id,
    round: 1,
    serialNo: expect.stringMatching(/-0001$/),
    values: { total: '210.60' },
  });
  const receipts = record.values.lines.map(({ receipt }) => record.attachments.find((file) => file.id === receipt[0]));
  expect(receipts.map(({ fileName, mime }) => [fileName.replace(/^Photo .*/, 'camera'), mime])).toEqual(
    [1, 2, 3, 4, 5, 6].map((line) => [line === 3 ? 'camera' : `receipt-${line}.jpg`, 'image/jpeg']),
  );
  await expect(button(page, /^Open .*\.jpg/).locator('img')).toHaveCount(6);
  const leftOnDevice = () => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('draft/')));
  await expect.poll(leftOnDevice).toEqual([]);
});

test('a draft follows its template to a new version, and stays when the template is retired', async ({
  company,
  openApp,
}) => {
  const { admin, employee } = company;
  const colour = (options) => ({ key: 'colour', label: 'Colour', type: 'select', options });
  const reason = { key: 'reason', label: 'Reason', type: 'text', required: true };
  const { id } = await publishTemplate(admin, { fields: [...PURCHASE.fields, colour(['Oak', 'White'])] });
  const draft = await saveDraft(employee, { id }, { item: 'Desk', amount: '420.00', colour: 'Oak' });
  await publishTemplate(admin, { id, fields: [...PURCHASE.fields, colour(['White']), reason] });

  const page = await openApp(employee, { path: `/fill/${draft.id}` });
  await expect(shown(page, '“Oak” is no longer an option for “Colour”.')).toBeVisible();
  await expect(shown(page, '“Reason” is new and required.')).toBeVisible();
  await expect(input(page, 'Item')).toHaveValue('Desk');
  await expect(chip(page, 'Colour', 'White')).not.toBeChecked();
  await button(page, 'Got it').tap();
  await input(page, 'Reason').fill('Back pain');

  await publishTemplate(admin, { id, fields: [...PURCHASE.fields, reason] });
  await button(page, 'Submit').tap();
  await expect(shown(page, '“Colour” was removed.')).toBeVisible();
  await expect(input(page, 'Reason')).toHaveValue('Back pain');

  await admin.api.call('POST /templates/:id/retire', { params: { id } });
  await button(page, 'Submit').tap();
  await expect(page.getByRole('alert')).toHaveText(/retired/);
  expect(await recordsOf(employee)).toMatchObject([{ status: 'draft', values: { reason: 'Back pain' } }]);
});

test('a lost reply is no conflict, while two devices’ changes are both kept', async ({ company, openApp }) => {
  const { employee } = company;
  await publishTemplate(company.admin, {
    fields: [...PURCHASE.fields, { key: 'quote', label: 'Quote', type: 'attachment' }],
  });
  async function save(device, item) {
    await input(device, 'Item').fill(item);
    await button(device, 'Save Draft').tap();
  }
  const phone = await openApp(employee, { path: '/new' });
  await startForm(phone, 'Team purchase');
  await loseNextReply(phone, '**/api/records');
  await save(phone, 'De');
  await expect(shown(phone, "Can't reach server")).toBeVisible();
  await save(phone, 'Desk');
  await expect(shown(phone, 'Draft saved')).toBeVisible();
  expect(await recordsOf(employee)).toMatchObject([{ values: { item: 'Desk' } }]);

  const tablet = await openApp(employee);
  await openSegment(tablet, 'Draft');
  await button(tablet, /Desk/).tap();
  await attachFiles(tablet, 'Quote', await receiptPhoto(tablet, 'quote.jpg'));
  await expect(button(tablet, 'Remove quote.jpg')).toBeVisible();
  await input(phone, 'Amount').fill('99');
  await save(tablet, 'Desk from the tablet');
  await expect(shown(tablet, 'Draft saved')).toBeVisible();
  await save(phone, 'Desk from the phone');
  await expect(shown(phone, 'also changed on another device').first()).toBeVisible();
  await expect(shown(phone, 'Draft saved')).toBeVisible();

  const copies = (await recordsOf(employee)).map(({ values, attachments }) => [values.item, attachments.length]);
  expect(copies.sort()).toEqual([
    ['Desk from the phone', 0],
    ['Desk from the tablet', 1],
  ]);

  await button(phone, 'Delete draft').tap();
  await button(phone, 'Delete').tap();
  await openSegment(phone, 'Draft');
  await expect(button(phone, /Desk from/)).toHaveText([/Desk from the tablet/]);
  expect(await recordsOf(employee)).toHaveLength(1);
});

test('a copied form is a private draft, and one that cannot be written never shows as saved', async ({
  company,
  openApp,
}) => {
  const { employee, manager } = company;
  const record = await submitForm(employee, await publishTemplate(company.admin));
  const page = await openApp(employee, { path: `/records/${record.id}` });
  await button(page, 'More actions').tap();
  await button(page, 'Use as a new form').tap();
  await expect(shown(page, `Copied from ${record.serialNo}`)).toBeVisible();
  await expect(input(page, 'Item')).toHaveValue('Standing desk');
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  const draftAddress = page.url();

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await input(page, 'Item').fill('Second desk');
  await expect(page.getByRole('alert')).toHaveText(/Not saved on this device/);
  await expect(shown(page, /^Saved/)).toHaveCount(0);

  await page.goto('/me');
  await button(page, 'Sign out').tap();
  await input(page, 'Work e-mail').fill(manager.email);
  await input(page, 'Password').fill(manager.password);
  await button(page, 'Sign in').tap();
  await openSegment(page, 'Draft');
  await expect(shown(page, 'No drafts.')).toBeVisible();
  await page.goto(draftAddress);
  await expect(shown(page, 'That form was not found.')).toBeVisible();
});
