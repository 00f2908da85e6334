import { randomUUID } from 'node:crypto';
import { resolveForm } from '@form-approval/core';
import { submitFilled } from '../server/testing/catalog';
import { expect, test } from './support';

/** As the browser's own Back and Forward do, without loading the app again. */
function goTo(page, path) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function expectLabels(page, title, fields) {
  const missing = async () => {
    const text = await page.locator('body').innerText();
    return [title, ...fields.map(({ label }) => label)].filter((label) => !text.includes(label));
  };
  await expect.poll(missing, { intervals: [20], message: title }).toEqual([]);
}

test('every ready-made template shows in Form Fill and in Form Detail', async ({ company, openApp }) => {
  test.slow();
  const { employee, manager } = company;
  // An admin who only stands in for a role is given no confidential form.
  await company.addPerson({ name: 'Hana Personnel', roles: ['hr', 'legal'] });
  const { items } = await employee.api.call('GET /templates', { query: {} });
  expect(items.length).toBeGreaterThanOrEqual(110);
  const records = await Promise.all(items.map((template) => submitFilled(employee.api, template, manager.id)));

  const page = await openApp(employee, { viewport: { width: 390, height: 2400 } });
  await expect(page.getByRole('tab', { name: 'New' })).toBeVisible();
  for (const { id, serialNo, template, values } of records) {
    await goTo(page, `/fill/${randomUUID()}?template=${template.id}`);
    await expectLabels(page, 'Save Draft', resolveForm(template.fields, {}).shown);
    await goTo(page, `/records/${id}`);
    await expectLabels(page, serialNo, resolveForm(template.fields, values).shown);
  }
});
