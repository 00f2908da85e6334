import { expect, publishTemplate, PURCHASE, saveDraft, test } from './support';
import { addField, choose, openPart, publish, rows } from './support/building';
import { button, chip, input, loseNextReply, shown } from './support/filling';

const published = ({ admin }, id) => admin.api.call('GET /templates/:id', { params: { id } });

test('no limit, browse list, column, heading or draft’s answer is lost to an edit', async ({ company, openApp }) => {
  const template = await publishTemplate(company.admin, {
    fields: [
      { key: 'tax', label: 'Tax', type: 'text', section: 'Trip' },
      { key: 'hours', label: 'Hours', type: 'number' },
      { key: 'way', label: 'Way', type: 'select', options: ['Air', 'Rail'] },
      { key: 'legs', label: 'Legs', type: 'table', columns: [{ key: 'to', label: 'To', type: 'text', order: 1 }] },
    ],
  });
  const draft = await saveDraft(company.employee, template, { tax: '5%', way: 'Rail' });
  const page = await openApp(company.admin, { path: `/admin/templates/${template.id}` });

  await button(page, /^Hours/).tap();
  await input(page, 'Maximum').pressSequentially('10h');
  await button(page, 'Done').tap();
  await button(page, 'Publish').tap();
  await expect(shown(page, 'To save or publish, fix what is marked in Fields.')).toBeVisible();
  await button(page, /^Hours.*The maximum cannot be read/).tap();
  await expect(input(page, 'Maximum')).toHaveValue('10h');
  await input(page, 'Maximum').fill('10');
  await button(page, 'Done').tap();

  await button(page, /^Legs/).tap();
  await choose(page, 'Type', 'Text');
  await expect(shown(page, 'Its 1 column will be removed.')).toBeVisible();
  await button(page, 'Cancel').tap();
  await expect(input(page, 'Type')).toHaveValue('table');
  await button(page, 'Done').tap();

  await button(page, /^Way/).tap();
  await input(page, 'Options').fill('Air\nTrain');
  await button(page, 'Done').tap();
  await button(page, /^Trip\s*Tax/).tap();
  await button(page, 'Remove Tax').tap();
  await button(page, 'Remove').tap();
  await button(page, 'Move Hours down').tap();
  await expect(rows(page)).toHaveText([/Trip\s*Way/, /Hours/, /Legs.*1 column/]);

  await openPart(page, 'Access');
  await page.getByRole('switch', { name: 'Confidential' }).tap();
  await expect(shown(page, 'Who may browse it')).toBeHidden();
  await page.getByRole('switch', { name: 'Confidential' }).tap();
  await publish(page, 2);
  await page.reload();
  await addField(page, 'Tax');
  await publish(page, 3);
  expect(await published(company, template.id)).toMatchObject({
    browseScope: PURCHASE.browseScope,
    fields: [{ key: 'way', section: 'Trip' }, { max: 10 }, { columns: [{ key: 'to' }] }, { key: 'tax_2' }],
  });

  const employee = await openApp(company.employee, { path: `/fill/${draft.id}` });
  await expect(shown(employee, '“Rail” is now called “Train” in “Way”.')).toBeVisible();
  await expect(chip(employee, 'Way', 'Train')).toBeChecked();
  await expect(input(employee, 'Tax')).toHaveValue('');
});

test('a lost reply is no conflict, and unfinished work does not come back with a retired template', async ({
  company,
  openApp,
}) => {
  const { id } = await publishTemplate(company.admin);
  const page = await openApp(company.admin, { path: `/admin/templates/${id}` });
  await addField(page, 'Supplier');
  await loseNextReply(page, `**/templates/${id}`);
  await button(page, 'Save').tap();
  await expect(shown(page, "Can't reach server").first()).toBeVisible();
  await addField(page, 'Colour');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Version 1 · Saved, not published')).toBeVisible();

  await company.admin.api.call('POST /templates/:id/retire', { params: { id } });
  await page.reload();
  await expect(shown(page, 'Retired · Saved, not published')).toBeVisible();
  await button(page, 'Publish').tap();
  await button(page, 'Bring back version 1').tap();
  await expect(shown(page, 'Version 1 · Saved, not published')).toBeVisible();
  expect(await published(company, id)).toMatchObject({ status: 'published', fields: PURCHASE.fields });
  await expect(rows(page)).toHaveText([/Item/, /Amount/, /Supplier/, /Colour/]);
});

test('an untouched blank template leaves nothing behind, and a name in use is marked', async ({ company, openApp }) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.admin, { path: '/admin/templates' });
  await button(page, 'Start blank').tap();
  await expect(input(page, 'Name')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(shown(page, /Version 1/).first()).toBeVisible();
  await expect(shown(page, 'Untitled template')).toHaveCount(0);

  await page.getByRole('searchbox').fill(PURCHASE.name);
  await button(page, /Team purchase.*Version 1/).tap();
  await openPart(page, 'Details');
  await input(page, 'Name').fill('Expense claim');
  await button(page, 'Publish').tap();
  await expect(shown(page, /Another template is called “Expense claim”/)).toBeVisible();
  await input(page, 'Name').fill('Expense claim, Berlin');
  await publish(page, 2);
});
