import { expect, publishTemplate, PURCHASE, test } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';
import { PHONE_INSETS } from './support/safe-area';

test('with a notch and a home bar, a toast covers only itself and a sheet ends above the bar', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee);
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('Label printer');
  await input(page, 'Amount').fill('80');

  await button(page, 'Save Draft').tap();
  const toast = await page.getByRole('status').filter({ hasText: 'Draft saved' }).boundingBox();
  // The toast library adds the notch's height by itself, which must not count twice.
  expect(toast.y).toBeGreaterThan(PHONE_INSETS.top);
  expect(toast.y).toBeLessThanOrEqual(PHONE_INSETS.top + 60);

  await button(page, 'Submit').tap();
  await landedRecordId(page);
  await button(page, 'More actions').tap();
  const lastAction = page.getByRole('dialog').getByRole('button').last();
  await lastAction.tap({ trial: true });
  const { y, height } = await lastAction.boundingBox();
  expect(y + height).toBeLessThanOrEqual(page.viewportSize().height - PHONE_INSETS.bottom);
});

test('a browser whose language is no language tag can fill in an amount', async ({ company, openApp }) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee, {
    prepare: (blank) => blank.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'C' })),
  });
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('Label printer');
  await input(page, 'Amount').fill('1250.5');
  await button(page, 'Submit').tap();
  await landedRecordId(page);
  await expect(shown(page, '$1,250.50')).toBeVisible();
});
