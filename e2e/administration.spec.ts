import { expect, PASSWORD, test } from './support';
import { button, input, shown } from './support/filling';
import { signIn } from './support/company';

test('a first admin confirms the time zone and currency, and takes one role for real', async ({ server, openApp }) => {
  const email = 'it@example.com';
  const created = await server.cli('company', 'create', '--name', 'Mori', '--admin-email', email, '--json');
  const { code: companyCode, invitationCode } = JSON.parse(created);
  const credentials = { companyCode, email, password: PASSWORD };
  await server.api.call('POST /auth/register', { body: { ...credentials, invitationCode } });
  const admin = await signIn(server.url, credentials);

  // A link opens at once, although nothing is confirmed yet.
  const page = await openApp(admin, { path: `/admin/people/${admin.id}`, timezoneId: 'Asia/Tokyo' });
  await expect(shown(page, /^Stands in for Finance, HR, IT, Office/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'IT', exact: true }).tap();
  await button(page, 'Save').tap();
  await page.getByRole('tab', { name: 'Me' }).tap();
  await expect(shown(page, 'Admin, IT')).toBeVisible();
  await expect(shown(page, /^For Finance, HR, Office/)).toBeVisible();

  await page.getByRole('tab', { name: 'To Do' }).tap();
  await button(page, 'Check them').tap();
  await button(page, /zone, Asia\/Tokyo/).tap();
  await button(page, /^Currency: USD/).tap();
  await input(page, 'Search options').fill('yen japan');
  await page.getByRole('radio', { name: /JPY/ }).tap();
  await button(page, 'Confirm').tap();
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();
  await expect(button(page, 'Check them')).toBeHidden();
  expect((await admin.api.call('GET /me')).company).toMatchObject({ timeZone: 'Asia/Tokyo', currency: 'JPY' });
});

test('saving in an editor keeps what was changed elsewhere since it opened', async ({ company, openApp }) => {
  const { admin, manager } = company;
  const noor = await company.addPerson({ name: 'Noor Haddad', roles: ['admin'] });
  const page = await openApp(admin, { path: `/admin/people/${noor.id}` });
  await input(page, 'Phone').fill('555 0100');
  await page.getByRole('checkbox', { name: 'Legal' }).tap();
  const params = { id: noor.id };
  await admin.api.call('PATCH /users/:id', { params, body: { roles: [], managerId: manager.id } });
  await button(page, 'Save').tap();
  await expect
    .poll(() => admin.api.call('GET /users/:id', { params }))
    .toMatchObject({ phone: '555 0100', roles: ['employee', 'legal'], managerId: manager.id });

  const plant = await admin.api.call('POST /departments', { body: { name: 'Plant' } });
  await page.goto('/admin/departments');
  await button(page, /Plant/).tap();
  await input(page, 'Name').fill('Works');
  await admin.api.call('PATCH /departments/:id', { params: { id: plant.id }, body: { headId: manager.id } });
  await button(page, 'Save').tap();
  await expect(button(page, /^Works.*Head: Marco Manager/)).toBeVisible();

  await Promise.all([page.waitForResponse('**/api/me'), page.goto('/me')]);
  await admin.api.call('PATCH /me', { body: { notificationSettings: { results: false } } });
  await page.getByRole('switch', { name: /Comments/ }).tap();
  await expect
    .poll(async () => (await admin.api.call('GET /me')).notificationSettings)
    .toEqual({ tasks: true, results: false, comments: false });
});
