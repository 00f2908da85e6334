import { expect, publishTemplate, test } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';
import { untilListKept } from './support/kept-templates';
import { createList, pasteItems, saveSuppliers } from './support/lists';

test('an admin pastes a list, edits an item beside a colleague, and imports a newer file', async ({
  company,
  openApp,
}) => {
  const { api } = company.admin;
  const page = await openApp(company.admin, { path: '/admin/lists' });
  await createList(page, 'Vehicles');
  await pasteItems(page, 'Name; Rate\nCar; 0.45\nVan; 0.6\nHorse');
  await button(page, 'Import').tap();
  await button(page, /^Car/).tap();

  const params = { id: page.url().split('/').at(-1) };
  const saved = () => api.call('GET /lists/:id', { params });
  await api.call('PUT /lists/:id', {
    params,
    body: { name: 'Vehicles', items: [...(await saved()).items, { name: 'Boat' }] },
  });
  await input(page, 'Rate').fill('0.5');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Rate: 0.5')).toBeVisible();
  await expect(shown(page, 'Boat')).toBeVisible();

  await button(page, 'Paste or import').tap();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  await (
    await choosing
  ).setFiles({
    name: 'rates.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('name;rate\r\nCar;0,52\r\nVan;1,125\r\nBoat;\r\n'),
  });
  await page.getByRole('switch', { name: 'Make the other items inactive' }).tap();
  await button(page, 'Import').tap();
  await expect(shown(page, 'Inactive')).toBeVisible();
  expect((await saved()).items).toEqual([
    { name: 'Car', active: true, columns: { Rate: 0.52 } },
    { name: 'Van', active: true, columns: { Rate: 1.125 } },
    { name: 'Horse', active: false },
    { name: 'Boat', active: true },
  ]);
});

test('a list of 20,000 is searched and looked up offline, and the form follows when it changes', async ({
  company,
  openApp,
}) => {
  const { admin, employee } = company;
  const list = await saveSuppliers(admin, 20_000);
  await publishTemplate(admin, {
    name: 'Supplier order',
    fields: [
      { key: 'supplier', label: 'Supplier', type: 'select', listId: list.id },
      {
        key: 'limit',
        label: 'Limit',
        type: 'money',
        computed: { op: 'formula', formula: 'LOOKUP({supplier}, "limit")' },
      },
    ],
  });
  const page = await openApp(employee, { path: '/new' });
  await untilListKept(page, list.id);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  async function chooseSupplier(number: number): Promise<void> {
    await button(page, /^Supplier: (Choose|Sample)/).tap();
    await page.getByRole('searchbox', { name: 'Search options' }).fill(String(number));
    await page.getByRole('radio', { name: `Sample supplier ${number}` }).tap();
  }
  await startForm(page, 'Supplier order');
  await chooseSupplier(19_876);
  await expect(shown(page, /19,876\.00/)).toBeVisible();

  const items = list.items.map((item) => ({ ...item, active: item.name !== 'Sample supplier 19876' }));
  await admin.api.call('PUT /lists/:id', { params: list, body: { name: list.name, items } });
  await page.unroute('**/api/**');
  await button(page, 'Submit').tap();
  await expect(shown(page, /“Sample supplier 19876” cannot be chosen/)).toBeVisible();
  await chooseSupplier(19_877);
  await button(page, 'Submit').tap();
  const { values } = await employee.api.call('GET /records/:id', { params: { id: await landedRecordId(page) } });
  expect(values).toEqual({ supplier: 'Sample supplier 19877', limit: '19877.00' });
});
