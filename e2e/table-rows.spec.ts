import { expect, publishTemplate, submitForm, test } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';

test('an empty row is not submitted, and a box left unticked in a row reads No', async ({ company, openApp }) => {
  const columns = [
    { key: 'what', label: 'What', type: 'text', order: 1 },
    { key: 'billable', label: 'Billable', type: 'checkbox', order: 2 },
  ] as const;
  const template = await publishTemplate(company.admin, {
    fields: [{ key: 'items', label: 'Items', type: 'table', columns: [...columns] }],
  });
  const page = await openApp(company.employee);
  await startForm(page, 'Team purchase');
  await button(page, 'Add row to Items').tap();
  await button(page, 'Add row to Items').tap();
  await input(page, 'What').fill('Taxi');
  await button(page, 'Submit').tap();
  const { values } = await company.employee.api.call('GET /records/:id', {
    params: { id: await landedRecordId(page) },
  });
  expect(values).toEqual({ items: [{ what: 'Taxi', billable: false }] });

  // Older forms, and those sent through the API, hold no value for such a box.
  const { id } = await submitForm(company.employee, template, { items: [{ what: 'Taxi' }] });
  await page.goto(`/records/${id}`);
  await expect(shown(page, /^Billable\s*No$/).first()).toBeVisible();
});
