import { expect, expectAccessible, publishTemplate, PURCHASE, submitForm, test } from './support';
import { button, input, landedRecordId, openSegment, shown, startForm } from './support/filling';
import { checkCompany, signInAs, storedText } from './support/signing-in';

const NOT_REGISTERED = 'Your company is not registered for this service.';
const UNREACHABLE = "Can't reach server";

test('Acceptance check 1: Unknown company blocked', async ({ openApp }) => {
  const page = await openApp(null);
  await checkCompany(page, 'NOSUCH');
  await expect(shown(page, NOT_REGISTERED)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toHaveCount(0);

  for (const path of ['/sign-in', '/register', '/admin/people', '/records/some-id']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Find your company' })).toBeVisible();
    await expect(input(page, 'Password')).toHaveCount(0);
  }
  await page.goto('/join#company=NOSUCH&email=a%40example.com&code=ABC');
  await expect(shown(page, NOT_REGISTERED)).toBeVisible();
  await expect(input(page, 'Password')).toHaveCount(0);
  await button(page, 'Go on without this invitation').tap();
  await expect(input(page, 'Company code')).toBeVisible();
});

test('a pasted invitation passes the check, and a used one leads to Sign-in with its address', async ({
  openApp,
  company,
}) => {
  const { email, password } = company.employee;
  const codes = new URLSearchParams({ company: company.code, email, code: 'BCDF-GHJK-MNPQ' });
  const page = await openApp(null);
  await input(page, 'Company code').fill(`Join us: https://forms.example.com/join#${codes} and say hello`);
  await input(page, 'Password').fill(password);
  await button(page, 'Join').tap();
  await expect(shown(page, /already used/)).toBeVisible();

  await button(page, 'I already have a password').tap();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(input(page, 'Work e-mail')).toHaveValue(email);
  await input(page, 'Work e-mail').press('Enter');
  await page.keyboard.type(`${password}\n`);
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();

  await page.goto(`/join#${codes}`);
  await button(page, 'Stay signed in').tap();
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();
});

test('the check tells offline, unreachable, timed out and too many tries from not registered', async ({
  openApp,
  company,
  startServer,
}) => {
  const page = await openApp(null, { prepare: (blank) => blank.clock.install() });
  await input(page, 'Company code').fill(` ${company.code.toLowerCase().replace('-', ' ')} `);
  await page.context().setOffline(true);
  await expect(shown(page, 'Connect to check your company.')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route('**/api/company/check', (route) => route.abort(), { times: 1 });
  await button(page, 'Continue').tap();
  await expect(shown(page, UNREACHABLE)).toBeVisible();

  // The next call is never answered.
  await page.route('**/api/company/check', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/api/company/check'), button(page, 'Retry').tap()]);
  await expect(button(page, 'Continue')).toHaveAttribute('aria-busy', 'true');
  await expect(shown(page, UNREACHABLE)).toHaveCount(0);
  await page.clock.fastForward(30_000);
  await expect(shown(page, UNREACHABLE)).toBeVisible();
  await expect(shown(page, NOT_REGISTERED)).toHaveCount(0);

  await button(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await button(page, 'Change company').tap();
  await expect(input(page, 'Company code')).toBeEmpty();

  const busy = await startServer({ args: ['--memory'] });
  for (let tries = 0; tries < 100; tries++) await busy.api.attempt('POST /company/check', { body: { code: 'NOSUCH' } });
  const limited = await openApp(null, { baseURL: busy.url });
  await checkCompany(limited, 'NOSUCH');
  await expect(shown(limited, /Try again in \d+ minutes/)).toBeVisible();
  await expect(shown(limited, NOT_REGISTERED)).toHaveCount(0);
});

test('suspension signs out an idle app with a form open, and reactivation brings everything back', async ({
  openApp,
  company,
  server,
}) => {
  const { serialNo } = await submitForm(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.employee);
  await openSegment(page, 'In Progress');
  await expect.poll(() => storedText(page)).toContain(serialNo);
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('Label printer');

  await server.cli('company', 'suspend', company.code);
  await expect(shown(page, /Its service is suspended/)).toBeVisible({ timeout: 40_000 });
  await expect.poll(() => storedText(page)).not.toContain(serialNo);
  await expectAccessible(page);
  await button(page, 'Continue').tap();
  await expect(page.getByRole('alert').getByText(NOT_REGISTERED)).toBeVisible();

  await server.cli('company', 'activate', company.code);
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  await expect(input(reopened, 'Company code')).toHaveValue(company.code);
  await reopened.close();
  await button(page, 'Continue').tap();
  await signInAs(page, company.employee);
  await expect(input(page, 'Item')).toHaveValue('Label printer');
  await input(page, 'Amount').fill('80');
  await button(page, 'Submit').tap();
  await landedRecordId(page);
  await button(page, 'Back').tap();
  await openSegment(page, 'In Progress');
  await expect(shown(page, PURCHASE.name)).toHaveCount(2);
});
