import { expect, publishTemplate, PURCHASE, PURCHASE_VALUES, submitForm, test } from './support';
import { button, input, landedRecordId, openSegment, shown, startForm } from './support/filling';
import { checkCompany, signInAs, storedText } from './support/signing-in';

test('a link waits for sign-in, and a wrong password or a locked account is named', async ({
  openApp,
  company,
  server,
}) => {
  const { employee, finance, code } = company;
  const record = await submitForm(employee, await publishTemplate(company.admin));
  const guess = { companyCode: code, email: finance.email, password: 'not the password' };
  for (let tries = 0; tries < 10; tries++) await server.api.attempt('POST /auth/login', { body: guess });

  const page = await openApp(null, { path: `/records/${record.id}` });
  await checkCompany(page, code);
  await signInAs(page, { ...employee, password: guess.password });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(shown(page, 'Your session has ended.')).toHaveCount(0);
  await signInAs(page, finance);
  await expect(page.getByRole('alert')).toContainText('This account is locked');

  await signInAs(page, employee);
  expect(await landedRecordId(page)).toBe(record.id);
  await expect(shown(page, PURCHASE_VALUES.item)).toBeVisible();
});

test('a session that ends in the middle of a draft returns to that draft', async ({ openApp, company }) => {
  const { employee } = company;
  await publishTemplate(company.admin);
  // With no stream to bring the news, it is Submit that meets the 401.
  const page = await openApp(employee, { prepare: (blank) => blank.route('**/api/events', () => undefined) });
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('会议室白板');
  await input(page, 'Amount').fill('120');
  await page.route(
    '**/api/records',
    async (route) => {
      await employee.api.call('POST /auth/logout-others');
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Submit').tap();

  await expect(shown(page, 'Your session has ended.')).toBeVisible();
  await expect(input(page, 'Work e-mail')).toHaveValue(employee.email);
  await signInAs(page, employee);
  await expect(input(page, 'Item')).toHaveValue('会议室白板');
  await button(page, 'Submit').tap();
  const id = await landedRecordId(page);
  expect((await employee.api.call('GET /records/:id', { params: { id } })).values).toEqual({
    item: '会议室白板',
    amount: '120.00',
  });
});

test('nothing of a user who signed out while a list was loading reaches the next user', async ({
  openApp,
  company,
}) => {
  const { employee, finance } = company;
  const { serialNo } = await submitForm(employee, await publishTemplate(company.admin));
  const page = await openApp(employee);
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('A private draft');
  await button(page, 'Back').tap();

  let deliver!: () => void;
  const held = new Promise<void>((resolve) => (deliver = resolve));
  const delivered = new Promise<void>((resolve) => {
    void page.route(
      /segment=in_progress/,
      async (route) => {
        const json = await employee.api.call('GET /records', { query: { view: 'mine', segment: 'in_progress' } });
        await held;
        await route.fulfill({ json }).catch(() => undefined);
        resolve();
      },
      { times: 1 },
    );
  });
  await Promise.all([page.waitForRequest(/segment=in_progress/), openSegment(page, 'In Progress')]);
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await button(page, 'Sign out').tap();
  await expect(input(page, 'Work e-mail')).toBeEmpty();
  await signInAs(page, finance);
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();
  deliver();
  await delivered;

  for (const segment of ['In Progress', 'Draft']) {
    await openSegment(page, segment);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page.getByText(PURCHASE.name)).toHaveCount(0);
  }
  expect(await storedText(page)).not.toContain(serialNo);
});

test('the app opens with no network, and offers Retry while the server is down', async ({
  openApp,
  company,
  server,
}) => {
  await submitForm(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.manager, { serviceWorkers: 'allow' });
  await expect(shown(page, PURCHASE.name)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await server.stop();
  await page.reload();
  await expect(shown(page, PURCHASE.name)).toBeVisible();
  await expect(shown(page, "Can't reach server")).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.context().setOffline(true);
  await page.goto('/');
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(shown(page, PURCHASE.name)).toBeVisible();

  await server.start();
  await page.context().setOffline(false);
  await openSegment(page, 'Done');
  await expect(shown(page, /^Offline$|Can't reach server/)).toHaveCount(0);
});

test('Me saves notification settings and changes the password, which signs out other devices', async ({
  openApp,
  company,
  server,
}) => {
  const { employee } = company;
  const page = await openApp(employee, { path: '/me', colorScheme: 'dark' });
  await expect(shown(page, company.manager.name)).toBeVisible();
  await page.getByRole('switch', { name: 'Comments' }).press('Space');
  await expect.poll(async () => (await employee.api.call('GET /me')).notificationSettings.comments).toBe(false);

  const password = 'seven amber kites ashore';
  await button(page, 'Change password').tap();
  await input(page, 'Current password').fill('not the password');
  await input(page, 'New password').fill(password);
  await button(page, 'Change').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await input(page, 'Current password').fill(employee.password);
  await button(page, 'Change').tap();
  await expect(shown(page, 'Password changed.')).toBeVisible();
  expect((await employee.api.attempt('GET /me')).status).toBe(401);
  await server.api.call('POST /auth/login', { body: { companyCode: company.code, email: employee.email, password } });

  await page.goto('/admin/people');
  await expect(page).toHaveURL(/\/me$/);
});
