import readWorkbook from 'read-excel-file/node';
import { decide, expect, publishTemplate, saveDraft, test } from './support';
import { openPart, publish } from './support/building';
import { button, input, shown } from './support/filling';
import { submitTripClaim, TRIP_CLAIM } from './support/trip-claim';

const rowsOn = (page) => button(page, /^Trip claim/);

async function searchFor(page, words) {
  await button(page, 'Search this list').tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(words);
}

test('a decided form is found under Handled and Copied, and finance closes the month', async ({ company, openApp }) => {
  const { admin, employee, manager, finance } = company;
  const template = await publishTemplate(admin, TRIP_CLAIM);
  const builder = await openApp(admin, { path: `/admin/templates/${template.id}` });
  await openPart(builder, 'Access');
  await button(builder, 'Copy approved forms to others').tap();
  await button(builder, 'Add person').last().tap();
  await builder.getByRole('dialog').getByText(finance.name).tap();
  await publish(builder, 2);
  await builder.close();

  const lisbon = await submitTripClaim(employee, template, 'Lisbon');
  await decide(manager, await submitTripClaim(employee, template, '上海'));
  const page = await openApp(finance, {
    prepare: (blank) => blank.addInitScript(() => (window.print = () => undefined)),
  });
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();
  await openPart(page, 'Copied');
  await expect(rowsOn(page)).toHaveText([/上海/]);

  await saveDraft(manager, template, { place: 'Oslo' });
  await saveDraft(manager, template, { place: 'Évora' });
  const approver = await openApp(manager);
  await rowsOn(approver).tap();
  await expect(approver.getByText(lisbon.snapshot.departmentName, { exact: true })).toBeVisible();
  await button(approver, 'Approve').tap();
  await expect(rowsOn(page)).toHaveCount(2);
  await button(approver, 'Back').tap();
  await openPart(approver, 'Handled');
  await expect(rowsOn(approver)).toHaveText([/Lisbon/, /上海/]);
  await searchFor(approver, '上海 1,234.50');
  await expect(rowsOn(approver)).toHaveText([/上海/]);
  await openPart(approver, 'My Forms');
  await searchFor(approver, 'evora');
  await expect(shown(approver, 'No form under “In Progress” matches.')).toBeVisible();
  await openPart(approver, 'Draft');
  await expect(rowsOn(approver)).toHaveText([/Évora/]);

  await rowsOn(page).filter({ hasText: 'Lisbon' }).tap();
  await button(page, 'More actions').tap();
  await button(page, /Print/).tap();
  const paper = page.frameLocator('iframe');
  await expect(paper.locator('figcaption')).toHaveText('Costs, line 1, Receipt: hotel.jpg');
  await expect(paper.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await expect(paper.locator('li')).toHaveText('Costs, line 2, Receipt: taxi.pdf');

  await page.goto('/browse');
  await button(page, 'Export').tap();
  await button(page, /^Template:/).tap();
  await page.getByRole('searchbox', { name: 'Search options' }).fill('Trip claim');
  await page.getByRole('radio', { name: 'Trip claim' }).tap();
  await page.getByRole('checkbox', { name: 'This month' }).tap();
  await openPart(page, 'By day closed');
  await input(page, 'Rows').selectOption({ label: 'One for each line of Costs' });
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export Excel').tap()]);
  expect(file.suggestedFilename()).toMatch(/^Trip claim lines closed from [\d-]+ to [\d-]+\.xlsx$/);
  const [{ data }] = await readWorkbook(await file.path());
  const column = (heading) => data.slice(1).map((row) => row[data[0].indexOf(heading)]);
  expect(column('Amount')).toEqual([1234.5, 18, 1234.5, 18]);
  expect(column('Approvers')).toEqual(Array(4).fill(manager.name));
});
