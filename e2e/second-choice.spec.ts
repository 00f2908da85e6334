import { expect, publishTemplate, submitForm, test } from './support';
import { choose, openPart, publish } from './support/building';
import { button, input, shown } from './support/filling';

test('a confidential step for one person is explained when stuck, and needs a second choice', async ({
  company,
  openApp,
}) => {
  const { admin, employee, finance } = company;
  const route = [{ name: 'Ombud', approverType: 'user', approverRef: finance.id, rule: 'any' }];
  const template = await publishTemplate(admin, { confidential: true, route });
  await submitForm(employee, template);
  await admin.api.call('PATCH /users/:id', { params: { id: finance.id }, body: { status: 'deactivated' } });
  const page = await openApp(admin, { path: '/admin/waiting' });
  await expect(shown(page, 'This step has nobody to ask')).toBeVisible();

  await page.goto(`/admin/templates/${template.id}`);
  await openPart(page, 'Details');
  await input(page, 'Name').fill('Staff concern');
  await button(page, 'Publish').tap();
  await button(page, /^1\. Ombud.*Choose a second-choice role/).tap();
  await choose(page, 'Second-choice role', 'Legal');
  await button(page, 'Done').tap();
  await publish(page, 2);
});
