import {
  decide,
  expect,
  expectAccessible,
  publishTemplate,
  PURCHASE,
  PURCHASE_VALUES,
  saveDraft,
  submitForm,
  test,
} from './support';
import { button, drawSignature, input, landedRecordId, openSegment, shown, startForm } from './support/filling';
import { storedText } from './support/signing-in';

const REQUIRED = 'This field is required.';

async function fillPurchase(page, amount = '420') {
  await input(page, 'Item').fill('Standing desk');
  await input(page, 'Amount').fill(amount);
}

function watchWrites(page) {
  const writes = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && /\/api\/(records|attachments)/.test(request.url())) writes.push(request.url());
  });
  return writes;
}

test('Acceptance check 2: First form submitted', async ({ company, openApp }) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee, { path: '/new' });
  expect((await company.employee.api.call('GET /records', { query: {} })).items).toEqual([]);

  await page.getByRole('checkbox', { name: 'Finance' }).tap();
  await expect(page.getByRole('heading', { level: 2 }).filter({ visible: true })).toHaveText(['Finance']);
  await expectAccessible(page);
  await startForm(page, 'Team purchase');
  await fillPurchase(page);
  await page.getByRole('switch', { name: 'Urgent' }).tap();
  await button(page, 'Submit').tap();

  const id = await landedRecordId(page);
  await expect(shown(page, /FIN-\d{8}-0001/).first()).toBeVisible();
  await expect(shown(page, 'Pending').first()).toBeVisible();
  const record = await company.employee.api.call('GET /records/:id', { params: { id } });
  expect(record).toMatchObject({ urgent: true, approvals: [{ step: 1, decision: 'pending' }] });

  await button(page, 'Back').tap();
  await button(page, 'Clear search').tap();
  await expect(page.getByRole('heading', { level: 2 }).filter({ visible: true }).first()).toHaveText('Recently used');
  await openSegment(page, 'In Progress');
  await expect(button(page, new RegExp(`Team purchase.*${record.serialNo}`))).toBeVisible();
  await openSegment(page, 'Draft');
  await expect(shown(page, 'No drafts.')).toBeVisible();
});

test('Acceptance check 3: Required field enforced', async ({ company, openApp }) => {
  const notes = Array.from({ length: 30 }, (_, at) => ({ key: `note${at}`, label: `Note ${at}`, type: 'text' }));
  await publishTemplate(company.admin, { fields: [...notes, ...PURCHASE.fields] });
  const page = await openApp(company.employee, { path: '/new' });
  const writes = watchWrites(page);
  await startForm(page, 'Team purchase');

  await button(page, 'Submit').tap();
  await expect(page.getByRole('alert')).toHaveText([REQUIRED, REQUIRED]);
  await expect(input(page, 'Item')).toBeInViewport();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Standing desk');
  await button(page, 'Submit').tap();

  await expect(page.getByRole('alert')).toHaveText([REQUIRED]);
  await expect(input(page, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  expect(writes).toEqual([]);
});

test('Acceptance check 11: Location denied', async ({ company, openApp }) => {
  const fields = [...PURCHASE.fields, { key: 'place', label: 'Place', type: 'location' }];
  await publishTemplate(company.admin, { fields });
  // Granting some permissions denies the rest.
  const page = await openApp(company.employee, { path: '/new', permissions: ['camera'] });
  await startForm(page, 'Team purchase');

  await expect(shown(page, 'Location access is off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await fillPurchase(page);
  await button(page, 'Submit').tap();

  const record = await company.employee.api.call('GET /records/:id', { params: { id: await landedRecordId(page) } });
  expect(record.status).toBe('in_review');
  expect(record.values).toEqual({ item: 'Standing desk', amount: '420.00' });
});

test('Acceptance check 12: Money limit', async ({ company, openApp }) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee, { path: '/new' });
  const writes = watchWrites(page);
  await startForm(page, 'Team purchase');

  await fillPurchase(page, '60,000');
  await expect(page.getByRole('alert')).toHaveText('Out of range: must be at most 50,000.');
  await button(page, 'Submit').tap();
  await expect(input(page, 'Amount')).toHaveValue('60,000.00');
  expect(writes).toEqual([]);

  await input(page, 'Amount').fill('50,000');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a typed amount is read as it was meant, or refused, in German and in English', async ({ company, openApp }) => {
  await publishTemplate(company.admin);
  const readings = {
    'de-DE': { '12,50': '12,50', '1.234,56': '1.234,56', '1,234.56': '1.234,56', '1.234': '1.234,00' },
    'en-US': { '12,50': '12.50', '1.234,56': '1,234.56', '1,234.56': '1,234.56', '1,234': '1,234.00' },
  };
  for (const [locale, meant] of Object.entries(readings)) {
    const page = await openApp(company.employee, { path: '/new', locale });
    await startForm(page, 'Team purchase');
    const amount = input(page, 'Amount');
    for (const [typed, written] of Object.entries(meant)) {
      await amount.fill(typed);
      await amount.blur();
      await expect(amount).toHaveValue(written);
    }

    // Deleting back through the thousands separator must not turn it into a decimal mark.
    await amount.focus();
    for (const key of ['End', 'Backspace', 'Backspace', 'Backspace', 'Backspace']) await amount.press(key);
    await amount.blur();
    await expect(amount).toHaveValue(/^123[.,]00$/);

    await amount.fill(locale === 'de-DE' ? '1,234' : '1.234');
    await expect(page.getByRole('alert')).toHaveText('Use at most 2 decimals.');
    await amount.fill('1,2,3');
    await amount.blur();
    await expect(page.getByRole('alert')).toHaveText('Enter a number.');
    await expect(amount).toHaveValue('1,2,3');
  }
});

test('a signature is kept stroke by stroke, and a cleared one or a single dot is none', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin, { fields: [{ key: 'mark', label: 'Mark', type: 'signature', required: true }] });
  const page = await openApp(company.employee, { path: '/new' });
  const writes = watchWrites(page);
  await startForm(page, 'Team purchase');

  await button(page, 'Mark: Tap to sign').tap();
  await drawSignature(page);
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((stored) => stored.includes('"strokes"')));
  await page.reload();
  await button(page, 'Mark: Signed').tap();
  await button(page, 'Clear').tap();
  await button(page, 'Done').tap();
  await button(page, 'Submit').tap();
  await expect(page.getByRole('alert')).toHaveText(REQUIRED);

  await button(page, 'Mark: Tap to sign').tap();
  await page.getByRole('img', { name: 'Signature pad' }).tap();
  await expect(button(page, 'Clear')).toBeEnabled();
  await button(page, 'Done').tap();
  await button(page, 'Submit').tap();
  await expect(page.getByRole('alert')).toHaveText(REQUIRED);
  expect(writes).toEqual([]);
});

test('a form takes no typing while it is being submitted, and says that it arrived if it was left', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin, { fields: [...PURCHASE.fields, { key: 'day', label: 'Day', type: 'date' }] });
  const page = await openApp(company.employee, { path: '/new' });
  await startForm(page, 'Team purchase');
  await fillPurchase(page);
  const held = new Promise((hold) => void page.route('**/submit', hold, { times: 1 }));
  await button(page, 'Submit').tap();
  const submit = await held;

  for (const label of ['Item', 'Amount', 'Day']) await input(page, label).pressSequentially('01052027');
  await submit.abort();
  await expect(button(page, 'Retry')).toBeVisible();
  await input(page, 'Item').fill('Sitting desk');
  const retried = new Promise((hold) => void page.route('**/submit', hold));
  await button(page, 'Retry').tap();
  const lastTry = await retried;
  await button(page, 'Back').tap();
  await lastTry.continue();

  await expect(shown(page, 'Your form was submitted')).toBeVisible();
  const { items } = await company.employee.api.call('GET /records', { query: { view: 'mine' } });
  expect(items).toHaveLength(1);
  const { values } = await company.employee.api.call('GET /records/:id', { params: { id: items[0].id } });
  expect(values).toEqual({ item: 'Sitting desk', amount: '420.00' });
});

test('a position that never comes is given up on, and does not block an optional field', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin, { fields: [{ key: 'place', label: 'Place', type: 'location' }] });
  const page = await openApp(company.employee, {
    path: '/new',
    permissions: ['geolocation'],
    async prepare(blank) {
      await blank.clock.install();
      await blank.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
    },
  });
  await startForm(page, 'Team purchase');

  await button(page, 'Use my location for Place').tap();
  await expect(shown(page, 'Finding your position')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(shown(page, 'Your position could not be found')).toBeVisible();
  await button(page, 'Submit').tap();
  await landedRecordId(page);
});

test('a missing approver shows before anything is filled in, and an untouched form leaves no draft', async ({
  company,
  openApp,
}) => {
  const route = [{ approverType: 'role', approverRef: 'auditor', rule: 'any' }];
  await company.admin.api.call('PATCH /users/:id', {
    params: { id: company.manager.id },
    body: { roles: ['auditor'] },
  });
  await publishTemplate(company.admin, { route, description: 'Furniture and gadgets' });
  await company.admin.api.call('PATCH /users/:id', { params: { id: company.manager.id }, body: { roles: [] } });
  const page = await openApp(company.employee, { path: '/new' });

  await page.getByRole('searchbox', { name: 'Search forms' }).fill('GADGETS furniture');
  await shown(page.getByRole('region', { name: 'Forms matching' }), 'Team purchase').tap();
  await expect(page.getByRole('alert')).toHaveText(/No approver for step 1; contact your administrator\./);

  await button(page, 'Back').tap();
  await openSegment(page, 'Draft');
  await expect(shown(page, 'No drafts.')).toBeVisible();
});

test('a returned form opens with its reason, and the approver then sees what changed', async ({ company, openApp }) => {
  const columns = PURCHASE.fields.map((field, at) => ({ ...field, label: `Extra ${field.key}`, order: at + 1 }));
  const fields = [...PURCHASE.fields, { key: 'extras', label: 'Extras', type: 'table', columns }];
  const extras = [
    { item: 'Lamp', amount: '30.00' },
    { item: 'Mat', amount: '50.00' },
  ];
  const template = await publishTemplate(company.admin, { fields });
  const record = await submitForm(company.employee, template, { ...PURCHASE_VALUES, extras });
  await decide(company.manager, record, 'returned', 'Find a cheaper one.');
  const page = await openApp(company.employee, { path: `/fill/${record.id}` });

  await expect(shown(page, 'Returned by Marco Manager')).toBeVisible();
  await expect(shown(page, 'Find a cheaper one.')).toBeVisible();
  await button(page, /Mat/).tap();
  await input(page, 'Extra amount').fill('15');
  await input(page, 'Amount').fill('310');
  // The write follows the keystroke's paint, and a test can reload sooner than that.
  await expect.poll(() => storedText(page)).toContain('310.00');
  await page.reload();
  await expect(input(page, 'Amount')).toHaveValue('310.00');
  await button(page, 'Resubmit').tap();
  expect(await landedRecordId(page)).toBe(record.id);

  const approver = await openApp(company.manager, { path: `/records/${record.id}` });
  await expect(approver.getByRole('group', { name: 'Amount, changed' })).toHaveText(/Before\$420\.00Now\$310\.00/);
  await expect(approver.getByRole('group', { name: 'Extras, changed' })).toHaveText(
    /^[^$]*Lamp\$30\.00[^$]*Changed2Mat\$15\.00[^$]*Before[^$]*\$50\.00$/,
  );
});

test('in a very long form, Submit reaches an error that is far out of sight, in a row or in a field', async ({
  company,
  openApp,
}) => {
  const notes = Array.from({ length: 120 }, (_, at) => ({
    key: `note${at}`,
    label: `Note ${at}`,
    type: 'text',
    required: at === 100,
  }));
  const columns = [{ key: 'cost', label: 'Cost', type: 'money', required: true, order: 1 }];
  const fields = [{ key: 'lines', label: 'Lines', type: 'table', columns }, ...notes];
  const lines = Array.from({ length: 200 }, (_, at) => ({ cost: at === 149 ? '-1.00' : '1.00' }));
  const draft = await saveDraft(company.employee, await publishTemplate(company.admin, { fields }), { lines });
  const page = await openApp(company.employee, { path: `/fill/${draft.id}` });

  await button(page, 'Submit').tap();
  const cost = input(page.getByRole('group', { name: 'Row 150' }), 'Cost');
  await expect(cost).toBeInViewport();
  await cost.fill('7');
  await button(page, 'Submit').tap();
  await expect(input(page, 'Note 100')).toBeInViewport();
  await input(page, 'Note 100').fill('Found');
  await button(page, 'Submit').tap();

  const { values } = await company.employee.api.call('GET /records/:id', {
    params: { id: await landedRecordId(page) },
  });
  expect(values).toEqual({ lines: lines.with(149, { cost: '7.00' }), note100: 'Found' });
});
