import { decide, expect, publishTemplate, submitForm, test } from './support';
import { choose, openPart, publish } from './support/building';
import { button, input, landedRecordId, shown, startForm } from './support/filling';
import { stop, untilLive } from './support/form-detail';
import { storedText } from './support/signing-in';

const setRoles = ({ admin }, { id }, roles) => admin.api.call('PATCH /users/:id', { params: { id }, body: { roles } });

test('a confidential form goes to its second choice, waits for a holder and moves on', async ({ company, openApp }) => {
  await company.addPerson({ name: 'Hana Personnel', roles: ['hr'] });
  const lena = await company.addPerson({ name: 'Lena Legal', roles: ['legal'] });
  const template = await publishTemplate(company.admin, {
    name: 'Staff concern',
    confidential: true,
    fields: [{ key: 'about', label: 'About', type: 'user' }],
    route: [{ name: 'Hearing', approverType: 'role', approverRef: 'hr', rule: 'any' }],
  });

  const admin = await openApp(company.admin, { path: `/admin/templates/${template.id}` });
  await openPart(admin, 'Route');
  await button(admin, /^1\. Hearing/).tap();
  await admin.getByRole('switch', { name: 'Second choice' }).tap();
  await choose(admin, 'Second-choice role', 'Legal');
  await expect(input(admin, 'Second-choice role')).toHaveValue('legal');
  await button(admin, 'Done').tap();
  await publish(admin, 2);

  const employee = await openApp(company.employee);
  await startForm(employee, 'Staff concern');
  const route = employee.getByRole('list', { name: 'Who will be asked' });
  await expect(route).toContainText('Hana Personnel');
  await button(employee, 'About: Choose a person').tap();
  await employee.getByRole('radio', { name: 'Hana Personnel' }).tap();
  await expect(route).toContainText('Lena Legal');
  await button(employee, 'Submit').tap();
  const approver = await openApp(lena, { path: `/records/${await landedRecordId(employee)}` });
  await expect(shown(approver, 'Hana Personnel').first()).toBeVisible();
  await expect.poll(() => storedText(employee)).toContain('GET /records/:id');
  expect(await storedText(approver)).not.toContain('GET /records/:id');
  await button(approver, 'Back').tap();
  await expect(button(approver, /Staff concern/)).toBeVisible();
  await expect.poll(() => storedText(approver)).toMatch(/view\W+todo/);
  expect(await storedText(approver)).not.toContain('keyValues');

  await setRoles(company, lena, []);
  const step = stop(employee, 'Step 1, Hearing');
  await expect(step).toContainText(/Lena Legal no longer holds the role.*This step needs an approver/);
  await admin.goto(new URL('/notifications', admin.url()).href);
  await button(admin, /^Unread\. HR needs a holder/).tap();
  await expect(shown(admin, 'Confidential form')).toBeVisible();
  await expect(admin.getByText(/Staff concern|Emma|Hearing|FIN-/)).toHaveCount(0);
  await expect.poll(() => company.admin.api.call('GET /notifications')).toMatchObject({ items: [{ read: true }] });

  await button(admin, 'Back').tap();
  await expect(button(admin, /HR needs a holder/)).toBeVisible();
  await setRoles(company, company.finance, ['hr']);
  await expect(step).toContainText('It went to Fiona Finance');
  await expect(button(admin, /HR needs a holder/)).toHaveCount(0);
});

test('Browse and a closed form empty on screen when the right to browse goes', async ({ company, openApp }) => {
  const record = await submitForm(company.employee, await publishTemplate(company.admin));
  await decide(company.manager, record, 'rejected', 'No');
  const page = await openApp(company.finance);
  await untilLive(page);
  await page.getByRole('tab', { name: 'Browse' }).tap();
  await button(page, /Team purchase/).tap();
  await expect(shown(page, 'Rejected by Marco Manager')).toBeVisible();

  await setRoles(company, company.finance, []);
  await expect(shown(page, 'This form was not found.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('GET /records/:id');
  await button(page, 'Back').tap();
  await expect(shown(page, 'No records to browse.')).toBeVisible();
});
