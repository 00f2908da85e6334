import { expect, test } from 'vitest';
import { PASSWORD, startServer, type TestCompany } from '../testing';

const server = await startServer();
const email = 'ana@example.com';
const invite = ({ admin }: TestCompany) => admin.call('POST /users', { body: { name: 'Ana', email } });
const register = ({ code }: TestCompany, invitationCode: string, overrides = {}) =>
  server.stranger.attempt('POST /auth/register', {
    body: { companyCode: code, invitationCode, email, password: PASSWORD, ...overrides },
  });
const REFUSED = { status: 422, body: { fields: { invitationCode: expect.any(String) } } };

test('an invitation works once, for its own address and company, however it is typed', async () => {
  const [company, other] = [await server.addCompany(), await server.addCompany()];
  const { invitationCode } = await invite(company);
  await invite(other);
  expect(await register(company, invitationCode, { email: 'admin@example.com' })).toMatchObject(REFUSED);
  expect(await register(other, invitationCode)).toMatchObject(REFUSED);

  const typed = ` ${invitationCode.toLowerCase().replaceAll('-', ' ')} `;
  const race = await Promise.all(
    [1, 2, 3].map(() => register(company, typed, { email: ' ANA@example.com', name: 'Ana Silva' })),
  );
  expect(race.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  expect(race.find(({ status }) => status === 200)?.body.user).toMatchObject({
    name: 'Ana Silva',
    status: 'active',
    roles: ['employee'],
  });
});

test('an invitation lasts 14 days', async () => {
  const company = await server.addCompany();
  const { invitationCode } = await invite(company);
  server.clock.advance({ days: 14 });
  expect((await register(company, invitationCode)).body.message).toMatch(/expired/);
});

test('a weak password is refused without using up the invitation', async () => {
  const company = await server.addCompany();
  const { invitationCode } = await invite(company);
  for (const password of [
    'eleven char',
    'x'.repeat(129),
    'password1234',
    'PasswordPassword',
    '123456789012',
    'aaaaaaaaaaaa',
  ]) {
    expect(await register(company, invitationCode, { password }), password).toMatchObject({
      status: 422,
      body: { fields: { password: expect.any(String) } },
    });
  }
  expect((await register(company, invitationCode, { password: '只有小写也可以的很长密码' })).status).toBe(200);
});

test.each([
  ['reissuing', 'POST /users/:id/invitation', undefined],
  ['reissuing to all', 'POST /invitations', undefined],
  ['revoking', 'DELETE /users/:id/invitation', undefined],
  ['deactivating', 'PATCH /users/:id', { status: 'deactivated' }],
  ['changing the address', 'PATCH /users/:id', { email: 'new@example.com' }],
] as const)('%s ends an invitation', async (_action, name, body) => {
  const company = await server.addCompany();
  const { user, invitationCode } = await invite(company);
  await company.admin.call(name, { params: user, body });
  expect(await register(company, invitationCode)).toMatchObject(REFUSED);
  expect(await register(company, invitationCode, { email: 'new@example.com' })).toMatchObject(REFUSED);
});

test('admins see who has not joined, and get a sheet of fresh codes for them alone', async () => {
  const company = await server.addCompany();
  const bo = await company.addPerson('Bo');
  const { user, expiresAt } = await invite(company);
  const waiting = await company.admin.call('GET /users', { query: { status: 'invited' } });
  expect(waiting.items).toMatchObject([{ id: user.id, invitationExpiresAt: expiresAt }]);
  expect((await bo.call('GET /users/:id', { params: user })).invitationExpiresAt).toBeUndefined();

  const { invitations } = await company.admin.call('POST /invitations');
  expect(invitations).toMatchObject([{ email }]);
  expect((await register(company, invitations[0].invitationCode)).status).toBe(200);
});

test('a fresh invitation resets a password, ends the sessions, lifts a lock and is audited', async () => {
  const company = await server.addCompany();
  const ana = await company.addPerson('Ana');
  const logIn = (password: string) =>
    server.stranger.attempt('POST /auth/login', { body: { companyCode: company.code, email, password } });
  for (let failure = 0; failure < 10; failure++) await logIn('forgotten');

  const { invitationCode } = await company.admin.call('POST /users/:id/invitation', { params: ana });
  await ana.call('GET /me');
  await register(company, invitationCode, { password: 'a whole new phrase' });
  expect((await ana.refusal('GET /me')).status).toBe(401);
  expect([(await logIn(PASSWORD)).status, (await logIn('a whole new phrase')).status]).toEqual([401, 200]);

  const { items } = await company.admin.call('GET /audit', { query: { limit: 5 } });
  expect(items.map(({ type }) => type)).toEqual([
    'signed_in',
    'sign_in_failed',
    'password_reset',
    'invitation_issued',
    'account_locked',
  ]);
});
