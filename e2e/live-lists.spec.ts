import { decide, expect, publishTemplate, submitForm, test } from './support';
import { button } from './support/filling';
import { untilLive } from './support/form-detail';
import { submitWithLongHistory } from './support/long-history';

test('the bell follows another device, and a search lets go of a form whose values change', async ({
  company,
  openApp,
}) => {
  const { admin, employee, manager, finance } = company;
  const template = await publishTemplate(admin);
  const { id } = await submitForm(employee, template, { item: 'Oak desk', amount: '5.00' });
  await submitForm(employee, template, { item: 'Lamp', amount: '5.00' });
  await decide(manager, { id });
  const page = await openApp(finance);
  await untilLive(page);

  const unreadBell = button(page, /^Notifications.*unread/i);
  await expect(unreadBell).toBeVisible();
  await finance.api.call('POST /notifications/read', { body: {} });
  await expect(unreadBell).toHaveCount(0);

  await page.getByRole('tab', { name: 'Browse' }).tap();
  const rows = button(page, /Oak desk|Steel desk|Lamp/);
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox').fill('oak');
  await expect(rows).toHaveCount(1);
  await decide(finance, { id }, 'returned', 'Find a cheaper one.');
  const values = { item: 'Steel desk', amount: '4.00' };
  await employee.api.call('POST /records', { body: { id, templateId: template.id, values } });
  await employee.api.call('POST /records/:id/submit', { params: { id } });
  await expect(rows).toHaveCount(0);
});

test("the admins' waiting list unfolds a large step", async ({ company, openApp }) => {
  await submitWithLongHistory(company);
  const page = await openApp(company.admin, { path: '/admin/waiting' });
  await expect(button(page, /^Reassign /)).toHaveCount(3);
  await button(page, 'Show all 12').tap();
  await expect(button(page, /^Reassign /)).toHaveCount(12);
});
