import { expect, publishTemplate, PURCHASE, submitForm, test } from './support';
import { addField, choose, openMoreSettings, publish } from './support/building';
import { button, input, landedRecordId, shown, startForm } from './support/filling';
import { fillVisitClaim, VISIT_CLAIM } from './support/visit-claim';

test('times, formats, a note, a related form and a chosen currency are filled in, read and printed', async ({
  company,
  openApp,
}) => {
  const { admin, employee, manager, finance } = company;
  const tripForm = await publishTemplate(admin, { name: 'Site trip', route: PURCHASE.route.slice(1) });
  const trip = await submitForm(employee, tripForm);
  const claimForm = await publishTemplate(admin, VISIT_CLAIM);

  // In Berlin the clocks skip the time that is filled in.
  const page = await openApp(employee, { timezoneId: 'Europe/Berlin' });
  await startForm(page, VISIT_CLAIM.name);
  await expect(page.getByRole('note')).toContainText('Claim within 30 days');
  await button(page, 'Trip: Choose a form').tap();
  await page.getByRole('radio', { name: trip.serialNo }).tap();
  await fillVisitClaim(page);
  await expect(input(page, 'Account')).toHaveValue('DE89 3704 0044 0532 0130 00');
  await expect(input(page, 'Host')).toHaveAttribute('inputmode', 'email');
  await expect(input(page, 'Nights')).toHaveAttribute('inputmode', 'numeric');

  const code = input(page, 'Cost code');
  await expect(code).toHaveAttribute('inputmode', 'numeric');
  await code.clear();
  await code.pressSequentially('1245');
  for (const key of ['ArrowLeft', 'ArrowLeft', '3']) await code.press(key);
  await expect(code).toHaveValue('12345');
  await expect(code).toHaveJSProperty('selectionStart', 3);
  await code.blur();
  await expect(code).toHaveValue('12-345');
  await button(page, 'Submit').tap();

  const id = await landedRecordId(page);
  await button(page, /^Site trip.*In review/).tap();
  await expect(shown(page, 'Later forms')).toBeVisible();
  await button(page, /^Visit claim.*In review/).tap();
  await expect(page).toHaveURL(new RegExp(id));

  const approver = await openApp(manager, {
    prepare: (blank) => blank.addInitScript(() => (window.print = () => undefined)),
  });
  await button(approver, /Visit claim.*£90\.50/).tap();
  await expect(shown(approver, `${trip.serialNo} · In review`)).toBeVisible();
  await expect(button(approver, /^Site trip/)).toHaveCount(0);
  await expect(approver.getByRole('link', { name: 'host@example.com' })).toBeVisible();
  await button(approver, 'More actions').tap();
  await button(approver, /Print/).tap();
  const printed = await approver.locator('iframe').getAttribute('srcdoc');
  for (const text of ['Claim within 30 days', `Site trip ${trip.serialNo}`, '28 Mar 2027, 02:30', '18:45', '£90.50']) {
    expect(printed).toContain(text);
  }

  const csv = await (await finance.api.send('GET /records/export', { query: { templateId: claimForm.id } })).text();
  expect(csv).toContain('Closed,Trip,Left,Back at,Nights,Paid in,Cost,Cost (currency),Account,Host,Cost code');
  expect(csv).toContain(
    `${trip.serialNo},2027-03-28 02:30,18:45,2,GBP,90.5,GBP,DE89370400440532013000,host@example.com,'12-345`,
  );
});

test('the Builder sets formats, patterns, decimals, currencies, notes and related forms', async ({
  company,
  openApp,
}) => {
  const { admin } = company;
  const tripForm = await publishTemplate(admin, { name: 'Site trip' });
  const { id } = await publishTemplate(admin, { fields: VISIT_CLAIM.fields.filter(({ key }) => key === 'paidIn') });
  const page = await openApp(admin, { path: `/admin/templates/${id}` });
  async function add(label, type, setUp) {
    await addField(page, label, type);
    if (type !== 'Note') {
      await button(page, new RegExp(`^${label}`)).tap();
      await openMoreSettings(page);
    }
    await setUp();
    await button(page, 'Back').tap();
  }

  await add('Terms', 'Note', () => input(page, 'Text').fill('Claim within 30 days.'));
  await add('Cost', 'Money', () => choose(page, 'Currency', 'As chosen in Paid in'));
  await add('Nights', 'Number', () => choose(page, 'Decimals', 'None: a whole number'));
  await add('Account', 'Text', () => choose(page, 'Format', 'IBAN'));
  await add('Plate', 'Text', async () => {
    await choose(page, 'Format', 'A pattern, such as AA-####');
    await input(page, 'Pattern').fill('AA ###');
    await expect(shown(page, /For example: AA 123/)).toBeVisible();
  });
  await add('Trip', 'Related form', async () => {
    await button(page, 'Forms to choose from: Any form').tap();
    await page.getByRole('searchbox').fill('Site trip');
    await page.getByRole('checkbox', { name: /^Site trip/ }).tap();
    await button(page.getByRole('dialog'), 'Close').tap();
  });
  await publish(page, 2);

  expect((await admin.api.call('GET /templates/:id', { params: { id } })).fields.slice(1)).toMatchObject([
    { type: 'note', help: 'Claim within 30 days.', required: false },
    { currencyField: 'paidIn' },
    { decimals: 0 },
    { format: 'iban' },
    { mask: 'AA ###' },
    { type: 'record', templateIds: [tripForm.id] },
  ]);
});
