import { readFile } from 'node:fs/promises';
import { decide, expect, publishTemplate, submitForm, test } from './support';
import { button, input, shown } from './support/filling';

test('Browse is filtered, searched and exported', async ({ company, openApp }) => {
  const { admin, employee, manager, finance } = company;
  const purchase = await publishTemplate(admin);
  const rejected = await submitForm(employee, purchase, { item: '=1+1', amount: '7.00' });
  await decide(manager, rejected, 'rejected', 'No');
  await submitForm(manager, purchase, { item: '辦公桌', amount: '420.00' });
  await submitForm(employee, await publishTemplate(admin, { name: 'Team lunch' }));

  const page = await openApp(finance, { path: '/browse' });
  const rows = button(page, /FIN-\d{8}-\d{4}/);
  const search = page.getByRole('searchbox', { name: 'Answer, applicant or serial number' });
  await expect(rows).toHaveCount(3);
  await search.fill('marco');
  await expect(rows).toHaveText([/辦公桌/]);
  await search.fill(rejected.serialNo!);
  await expect(rows).toHaveText([/=1\+1/]);
  await search.fill('公桌 420');
  await expect(rows).toHaveText([/辦公桌/]);
  await search.clear();

  await button(page, 'Filters').tap();
  await input(page, 'Status').selectOption({ label: 'In review' });
  await input(page, 'Submitted from').fill('2020-01-02');
  await input(page, 'Submitted to').fill('2020-01-01');
  await expect(button(page, 'Show records')).toBeDisabled();
  await input(page, 'Submitted to').fill('2020-01-31');
  await button(page, 'Show records').tap();
  await expect(shown(page, 'No record matches.')).toBeVisible();
  await button(page, 'Remove filter: To 31 Jan 2020').tap();
  await expect(rows).toHaveCount(2);
  await button(page, 'Remove filter: In review').tap();

  await button(page, 'Export').tap();
  await button(page, /^Template:/).tap();
  await page.getByRole('searchbox', { name: 'Search options' }).fill('Team purchase');
  await page.getByRole('radio', { name: 'Team purchase' }).tap();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').tap();
  const file = await downloading;
  const csv = await readFile(await file.path(), 'utf8');
  expect(file.suggestedFilename()).toBe('Team purchase from 2020-01-02.csv');
  expect(csv.trim().split('\n')).toHaveLength(3);
  expect(csv).toMatch(/^\uFEFF/);
  expect(csv).toContain('辦公桌');
  expect(csv).toContain("'=1+1");
  await expect(rows).toHaveCount(2);

  const summary = page.getByRole('dialog').getByRole('status');
  await search.fill('marco');
  await button(page, 'Export').tap();
  await input(page, 'Status').selectOption({ label: 'In review' });
  await expect(summary).toContainText(/1 record.*Team purchase · In review · From 2 Jan 2020 · Matching “marco”/);
  const [part] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').tap()]);
  expect(part.suggestedFilename()).toBe('Team purchase in review from 2020-01-02 matching marco.csv');
  await button(page, 'Remove filter: In review').tap();
  await button(page, 'Export').tap();
  await button(page, 'Remove filter: Matching “marco”').tap();
  await expect(summary).toContainText('2 records');
  const [whole] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').tap()]);
  expect(await readFile(await whole.path(), 'utf8')).toBe(csv);
  await expect(rows).toHaveCount(2);

  await button(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Last month' }).tap();
  const [from, to] = await Promise.all(['from', 'to'].map((end) => input(page, `Submitted ${end}`).inputValue()));
  await button(page, 'Show records').tap();
  await expect(shown(page, 'No record matches.')).toBeVisible();
  await button(page, 'Export').tap();
  await expect(summary).toContainText(/Nothing to export.*Team purchase · From 1 \w+ \d+ · To \d+/);
  await expect(button(page, 'Export CSV')).toBeDisabled();
  await button(page, 'Close').tap();
  expect([from, new Date(Date.parse(to) + 86_400_000).getUTCDate()]).toEqual([`${to.slice(0, 8)}01`, 1]);
  await button(page, /^Remove filter: To/).tap();

  await rows.first().tap();
  await expect(shown(page, '辦公桌').first()).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);

  const outsider = await openApp(employee, { path: '/browse' });
  await expect(shown(outsider, 'No records to browse.')).toBeVisible();
});
