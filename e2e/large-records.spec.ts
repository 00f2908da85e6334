import { decide, expect, publishTemplate, submitForm, test } from './support';
import { button, shown } from './support/filling';
import { headline, stop, untilLive } from './support/form-detail';
import { submitWithLongHistory } from './support/long-history';

test('a long history opens short, grows on request and prints whole', async ({ company, openApp }) => {
  const id = await submitWithLongHistory(company);
  const page = await openApp(company.employee, {
    path: `/records/${id}`,
    prepare: (blank) => blank.addInitScript(() => (window.print = () => undefined)),
  });
  await expect(headline(page)).toContainText(/and 11 others.*0 of 12 approved/);

  const holders = stop(page, 'Step 2, Audit').getByText('Not opened yet');
  await expect(holders).toHaveCount(4);
  await button(page, 'Show all 12').tap();
  await expect(holders).toHaveCount(12);

  await button(page, /^Round 1/).tap();
  await expect(shown(page, 'Oak desk')).toBeVisible();

  const comments = page.getByRole('log', { name: 'Comments' }).getByText(/has come in/);
  await expect(comments).toHaveCount(20);
  await button(page, 'Show earlier comments (5)').tap();
  await expect(comments).toHaveCount(25);
  await company.manager.api.call('POST /records/:id/comments', { params: { id }, body: { body: 'Mine has come in.' } });
  await expect(comments).toHaveCount(26);

  await button(page, 'More actions').tap();
  await button(page, 'Print or save as PDF').tap();
  const printout = page.frameLocator('iframe').locator('body');
  await expect(printout.getByText(/^Auditor/)).toHaveCount(12);
});

test('To Do and its badge follow other people without fetching a list', async ({ company, openApp }) => {
  const { admin, employee, manager } = company;
  const template = await publishTemplate(admin);
  const submit = (item, options?) => submitForm(employee, template, { item, amount: '1.00' }, options);
  const desk = await submit('Desk');
  const page = await openApp(manager, { path: '/todo' });
  const rows = button(page, /FIN-\d{8}-\d{4}/);
  // The list reuses its cells, so their order in the page is not their order on the screen.
  const itemsFromTop = () =>
    rows.evaluateAll((cells) =>
      cells
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((cell) => /Desk|Lamp|Fuse/.exec(cell.textContent)[0]),
    );
  await untilLive(page);
  await expect(rows).toHaveText([/Desk/]);

  // From here on no list is ever answered.
  await page.route(/\/api\/(records\?|records\/counts|notifications)/, () => undefined);
  await submit('Lamp');
  await submit('Fuse', { urgent: true });
  await expect.poll(itemsFromTop).toEqual(['Fuse', 'Desk', 'Lamp']);
  await decide(manager, desk);
  await expect.poll(itemsFromTop).toEqual(['Fuse', 'Lamp']);
  await expect(page.getByRole('tab', { name: /To Do/ })).toContainText('2');
});
