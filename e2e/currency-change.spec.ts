import { expect, publishTemplate, saveDraft, test } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';

test('an open draft hears of a new currency, and says that its amounts were not converted', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee);
  await startForm(page, 'Team purchase');
  await input(page, 'Amount').fill('500');
  await company.admin.api.call('PATCH /company', { body: { currency: 'JPY' } });
  await expect(shown(page, 'Amounts are now in JPY, not USD.')).toBeVisible();
  await button(page, 'Got it').tap();
  await expect(shown(page, 'USD')).toHaveCount(0);
  await expect(input(page, 'Amount')).toHaveValue(/^500/);
});

test('a draft saved before a new currency says so on another device, and can then be filed', async ({
  company,
  openApp,
}) => {
  const { id } = await saveDraft(company.employee, await publishTemplate(company.admin));
  await company.admin.api.call('PATCH /company', { body: { currency: 'JPY' } });
  const page = await openApp(company.employee, { path: `/fill/${id}` });
  await expect(shown(page, 'Amounts are now in JPY, not USD.')).toBeVisible();
  await button(page, 'Submit').tap();
  expect(await landedRecordId(page)).toBe(id);
});
