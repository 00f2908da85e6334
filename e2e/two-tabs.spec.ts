import { expect, publishTemplate, saveDraft, submitForm, test } from './support';
import { newPhonePage } from './support/browser';
import { button, input, landedRecordId } from './support/filling';

async function secondTab(page) {
  const tab = await newPhonePage(page.context());
  await tab.goto(page.url());
  return tab;
}

test('two tabs on one draft show each other’s answers, and both leave it once it is submitted', async ({
  company: { admin, employee },
  openApp,
}) => {
  const { id } = await saveDraft(employee, await publishTemplate(admin));
  const first = await openApp(employee, { path: `/fill/${id}` });
  const second = await secondTab(first);
  await expect(input(second, 'Item')).toHaveValue('Standing desk');

  await input(first, 'Item').fill('Oak desk');
  await expect(input(second, 'Item')).toHaveValue('Oak desk');
  await input(second, 'Amount').fill('900');
  await expect(input(first, 'Amount')).toHaveValue('900.00');

  await button(first, 'Submit').tap();
  await expect(button(second, 'Save Draft')).toBeHidden();
  expect(await landedRecordId(first)).toBe(id);
  const { values } = await employee.api.call('GET /records/:id', { params: { id } });
  expect(values).toEqual({ item: 'Oak desk', amount: '900.00' });
  expect((await employee.api.call('GET /records')).items).toHaveLength(1);
});

test('two tabs share an unsent comment, and signing out of one with no server closes the other', async ({
  company: { admin, employee },
  openApp,
}) => {
  const { id } = await submitForm(employee, await publishTemplate(admin));
  const first = await openApp(employee, { path: `/records/${id}` });
  const second = await secondTab(first);
  await expect(input(second, 'Write a comment')).toHaveValue('');
  await input(first, 'Write a comment').fill('Between us');
  await expect(input(second, 'Write a comment')).toHaveValue('Between us');

  await first.context().route('**/api/auth/*', (route) => route.abort());
  await first.goto('/me');
  await button(first, 'Sign out').tap();
  for (const tab of [first, second]) await expect(button(tab, 'Sign in')).toBeVisible();
  await expect
    .poll(() => second.evaluate(() => JSON.stringify(Object.entries(localStorage))))
    .not.toMatch(new RegExp(`${employee.id}|Between us`));
});
