import { expect, publishTemplate, submitForm, test } from './support';
import { button, input, shown, startForm } from './support/filling';
import { keptTemplateNames, untilTemplatesKept, withLongLists } from './support/kept-templates';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('New works offline with 35 templates of 500 options, and names one that is too large to keep', async ({
  company,
  openApp,
}) => {
  const names = Array.from({ length: 35 }, (_, index) => `Site order ${index + 1}`);
  const [first] = await Promise.all(names.map((name) => publishTemplate(company.admin, withLongLists(name))));
  await publishTemplate(company.admin, withLongLists('Stocktake', 70));
  const page = await openApp(company.employee, { serviceWorkers: 'allow' });
  await untilTemplatesKept(page, 'Leave request', ...names);

  const unchanged = page.waitForResponse('**/api/templates/summaries');
  await tab(page, 'New').tap();
  expect((await unchanged).status()).toBe(304);
  await expect(page.getByRole('checkbox', { name: 'Finance' })).toBeVisible();

  // A new version is the only thing that is fetched again.
  await publishTemplate(company.admin, { id: first.id, name: 'Simple order' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const fetched = page.waitForRequest(/\/api\/templates\?/);
  await page.goto('/');
  expect(new URL((await fetched).url()).searchParams.get('ids')).toBe(first.id);
  await untilTemplatesKept(page, 'Simple order');

  await page.context().setOffline(true);
  await page.goto('/');
  await startForm(page, 'Site order 35');
  await expect(shown(page, 'Cost centre 1')).toBeVisible();
  await button(page, 'Back').tap();
  await startForm(page, 'Simple order');
  await expect(input(page, 'Item')).toBeVisible();
  await button(page, 'Back').tap();

  await page.getByRole('searchbox', { name: 'Search forms' }).fill('Stocktake');
  await shown(page, 'Not on this device. Connect to open it.').tap();
  await expect(shown(page, 'This is not saved on your device. Connect to see it.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Save Draft')).toBeVisible();

  await button(page, 'Back').tap();
  await tab(page, 'Me').tap();
  await button(page, /^Sign out$/i).tap();
  await expect.poll(() => keptTemplateNames(page)).toEqual([]);
});

test('To Do needs neither the code of forms nor the whole icon font, which comes for a rare icon', async ({
  company,
  openApp,
}) => {
  const { serialNo } = await submitForm(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.manager);
  await expect(shown(page, serialNo)).toBeVisible();
  const fonts = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => /fonts\/\w+-(.+)$/.exec(name)?.[1] ?? [])
        .sort(),
    );
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(fonts).toEqual(['icons.woff2', 'inter-latin-wght-normal.woff2']);

  const firstCode = await page.evaluate(async () => {
    const scripts = [...document.querySelectorAll<HTMLScriptElement>('script[defer]')];
    return (await Promise.all(scripts.map(async ({ src }) => (await fetch(src)).text()))).join();
  });
  const names = ['restoreSession', 'putDraft', 'checkTemplate', 'resolveForm', 'parseFormula', 'startTemplate'];
  expect(names.filter((name) => firstCode.includes(name))).toEqual(['restoreSession']);

  const { id } = await publishTemplate(company.admin, { name: 'Kayak hire', icon: 'kayaking' });
  await submitForm(company.employee, { id });
  await expect.poll(fonts).toContain('all-icons.ttf');
});
