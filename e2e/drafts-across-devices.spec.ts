import { randomUUID } from 'node:crypto';
import { decide, expect, publishTemplate, PURCHASE, PURCHASE_VALUES, saveDraft, submitForm, test } from './support';
import { button, input, landedRecordId, openSegment, shown, startForm } from './support/filling';

/** The user's other device, which needs no screen. */
function otherDevice({ api }) {
  return {
    save: ({ id, templateId }, changes) =>
      api.call('POST /records', { body: { id, templateId, values: { ...PURCHASE_VALUES, ...changes } } }),
    submit: ({ id, round }) => api.call('POST /records/:id/submit', { params: { id }, body: { round: round + 1 } }),
    remove: ({ id }) => api.call('DELETE /records/:id', { params: { id } }),
    read: ({ id }) => api.call('GET /records/:id', { params: { id } }),
  };
}

test('a slow position changes only its own field, and Submit waits for it', async ({ company, openApp }) => {
  const places = ['From', 'To'].map((label) => ({ key: label.toLowerCase(), label, type: 'location' }));
  await publishTemplate(company.admin, { fields: [...PURCHASE.fields, ...places] });
  const page = await openApp(company.employee, {
    path: '/new',
    permissions: ['geolocation'],
    prepare: (blank) =>
      blank.addInitScript(() => {
        const position = { coords: { latitude: 25, longitude: 121, accuracy: 9 }, timestamp: Date.now() };
        window.searches = [];
        navigator.geolocation.getCurrentPosition = (succeed, fail) =>
          window.searches.push((isFound) => (isFound ? succeed(position) : fail(new Error('No signal'))));
      }),
  });
  async function endSearch(isFound) {
    await page.waitForFunction(() => window.searches.length > 0);
    await page.evaluate((found) => window.searches.shift()(found), isFound);
  }

  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('Taxi');
  await input(page, 'Amount').fill('100');
  await button(page, 'Use my location for From').tap();
  await button(page, 'Back').tap();
  await openSegment(page, 'Draft');
  await button(page, /Taxi/).tap();
  await input(page, 'Amount').fill('900');
  await endSearch(true);
  await expect(button(page, 'Clear From')).toBeVisible();

  for (const isFound of [false, true]) {
    await button(page, 'Use my location for To').tap();
    await button(page, 'Submit').tap();
    await expect(shown(page, 'Waiting for “To”')).toBeVisible();
    await endSearch(isFound);
    if (!isFound) await expect(shown(page, 'Your position could not be found')).toBeVisible();
  }
  const { values } = await otherDevice(company.employee).read({ id: await landedRecordId(page) });
  expect(values).toMatchObject({ amount: '900.00', from: { lat: 25 }, to: { lat: 25 } });
});

test('Submit stops at what another device has saved, and shows both', async ({ company, openApp }) => {
  const other = otherDevice(company.employee);
  const draft = await saveDraft(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.employee, { path: `/fill/${draft.id}` });
  await input(page, 'Amount').fill('99');
  await other.save(draft, { amount: '500.00' });
  await button(page, 'Submit').tap();

  await expect(page.getByRole('group', { name: /in both versions/ })).toHaveText([/Amount.*99\.00.*500\.00/]);
  expect(await other.read(draft)).toMatchObject({ status: 'draft', values: { amount: '500.00' } });
  await button(page, 'Keep the other').tap();
  await expect(input(page, 'Amount')).toHaveValue('500.00');

  await input(page, 'Amount').fill('98');
  await other.save(draft, { amount: '600.00' });
  await button(page, 'Submit').tap();
  await button(page, 'Keep this one').tap();
  await button(page, 'Submit').tap();
  await landedRecordId(page);
  expect(await other.read(draft)).toMatchObject({ status: 'in_review', values: { amount: '98.00' } });
  expect((await company.employee.api.call('GET /records')).items).toHaveLength(1);
});

test('the Draft list follows another device, and keeps only real changes to what it submits', async ({
  company,
  openApp,
}) => {
  const { admin, employee, manager } = company;
  const other = otherDevice(employee);
  const template = await publishTemplate(admin);
  const returned = await decide(manager, await submitForm(employee, template), 'returned', 'Which desk?');
  const page = await openApp(employee);
  await openSegment(page, 'Draft');
  await expect(shown(page, /^Live$/)).toBeVisible();

  await test.step('a draft is saved, changed and deleted there', async () => {
    const draft = await saveDraft(employee, template, { item: 'Kettle' });
    await expect(button(page, /Kettle/)).toBeVisible();
    await other.save(draft, { item: 'Toaster' });
    await expect(button(page, /Toaster/)).toBeVisible();
    await other.remove(draft);
    await expect(shown(page, 'No drafts.')).toBeVisible();
  });

  await test.step('a letter is typed and deleted here, and the form is submitted there', async () => {
    const draft = await saveDraft(employee, template, { ...PURCHASE_VALUES, item: 'Shelf' });
    await button(page, /Shelf/).tap();
    for (const text of ['Shelfs', 'Shelf']) await input(page, 'Item').fill(text);
    await button(page, 'Back').tap();
    await other.submit(draft);
    await expect(shown(page, 'No drafts.')).toBeVisible();
  });

  await test.step('a returned form is changed here, and resubmitted there', async () => {
    await openSegment(page, 'Returned');
    await shown(page, returned.serialNo).tap();
    await input(page, 'Item').fill('Oak desk');
    await button(page, 'Back').tap();
    await other.submit(returned);
    await openSegment(page, 'Draft');
    await button(page, /Oak desk/).tap();
    await expect(shown(page, `${returned.serialNo} was submitted without them`)).toBeVisible();
  });
});

test('a missing file, a deleted draft and a retired template are each named at once', async ({ company, openApp }) => {
  const { admin, employee } = company;
  const template = await publishTemplate(admin, {
    fields: [
      ...PURCHASE.fields,
      { key: 'quote', label: 'Quote', type: 'attachment' },
      { key: 'agreed', label: 'All of this is true', type: 'checkbox', required: true },
    ],
  });
  const record = await submitForm(employee, template, { ...PURCHASE_VALUES, agreed: true });
  const draft = await saveDraft(employee, template, { item: 'Kettle', quote: [randomUUID()] });
  const page = await openApp(employee, { prepare: (blank) => blank.route('**/api/events', () => undefined) });
  await openSegment(page, 'Draft');
  await button(page, /Kettle/).tap();
  await button(page, 'Save Draft').tap();
  await expect(shown(page, 'A file was not saved')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/A file in “Quote” is neither on the server nor on this device/);
  await expect(shown(page, /Draft saved|^Saved$/)).toHaveCount(0);

  await otherDevice(employee).remove(draft);
  await page.reload();
  await expect(shown(page, 'This draft was deleted on another device.')).toBeVisible();

  await admin.api.call('POST /templates/:id/retire', { params: { id: template.id } });
  await page.goto(`/records/${record.id}`);
  await button(page, 'More actions').tap();
  await button(page, 'Use as a new form').tap();
  await expect(page.getByRole('alert')).toHaveText(/has been retired/);
  await expect(page.getByRole('checkbox', { name: /All of this is true/ })).not.toBeChecked();
});

test('the address of a new form leads to what has been saved or submitted under it', async ({ company, openApp }) => {
  const template = await publishTemplate(company.admin);
  const draft = await saveDraft(company.employee, template);
  const page = await openApp(company.employee, { path: `/fill/${draft.id}?template=${template.id}` });
  await expect(input(page, 'Item')).toHaveValue(PURCHASE_VALUES.item);

  await otherDevice(company.employee).submit(draft);
  await page.reload();
  expect(await landedRecordId(page)).toBe(draft.id);
});
