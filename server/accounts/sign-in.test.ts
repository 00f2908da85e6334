import { describe, expect, test } from 'vitest';
import { Client, PASSWORD, startServer } from '../testing';

const server = await startServer();
const { stranger, clock } = server;
const logIn = (companyCode: string, email: string, password = PASSWORD, client = stranger) =>
  client.attempt('POST /auth/login', { body: { companyCode, email, password } });

describe('signing in', () => {
  test('forgives how the code and the address are typed, and keeps one address apart in two companies', async () => {
    const [acme, other] = [await server.addCompany({ code: 'ACME-01' }), await server.addCompany()];
    const { body } = await logIn(' ac me01 ', '  Admin@Example.COM ');
    expect(body.user.id).toBe(acme.admin.id);
    expect((await new Client(server.origin, body.token).call('GET /me')).company).toMatchObject({
      id: acme.id,
      code: 'ACME-01',
    });
    expect((await logIn(other.code, 'admin@example.com')).body.user.id).toBe(other.admin.id);
  });

  test('answers an unknown address and a wrong password alike', async () => {
    const { code } = await server.addCompany();
    const wrong = await logIn(code, 'admin@example.com', 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { error: 'invalid_credentials' } });
    expect(await logIn(code, 'nobody@example.com')).toEqual(wrong);
  });

  test.each(['admin@example.com', 'nobody@example.com'])(
    'locks %s for 15 minutes after ten failures, however they are spread over servers',
    async (email) => {
      const { code } = await server.addCompany();
      const second = await startServer({ sharing: server });
      const guesses = await Promise.all(
        Array.from({ length: 14 }, (_, index) =>
          logIn(code, email, `guess ${index}`, index % 2 ? stranger : second.stranger),
        ),
      );
      expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
      clock.advance({ minutes: 14 });
      expect(await logIn(code, email)).toMatchObject({ status: 403, body: { error: 'account_locked' } });
      clock.advance({ minutes: 1 });
      expect((await logIn(code, email)).status).toBe(email === 'admin@example.com' ? 200 : 401);
    },
  );

  test('a success starts the count again', async () => {
    const { code } = await server.addCompany();
    for (let round = 0; round < 2; round++) {
      for (let failure = 0; failure < 6; failure++) await logIn(code, 'admin@example.com', 'wrong');
      expect((await logIn(code, 'admin@example.com')).status).toBe(200);
    }
  });

  test('tells a deactivated person that the account is locked, but only with the right password', async () => {
    const company = await server.addCompany();
    const ana = await company.addPerson('Ana');
    await company.admin.call('PATCH /users/:id', { params: ana, body: { status: 'deactivated' } });
    expect((await ana.refusal('GET /me')).status).toBe(401);
    expect((await logIn(company.code, ana.user.email)).body.error).toBe('account_locked');
    expect((await logIn(company.code, ana.user.email, 'wrong')).body.error).toBe('invalid_credentials');

    await company.admin.call('PATCH /users/:id', { params: ana, body: { status: 'active' } });
    expect((await ana.refusal('GET /me')).status).toBe(401);
    expect((await logIn(company.code, ana.user.email)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends after 14 idle days, or 30 in all', async () => {
    const company = await server.addCompany();
    const [idle, busy] = [company.admin, await company.signIn(company.admin)];
    clock.advance({ days: 13 });
    await busy.call('GET /me');
    clock.advance({ days: 1 });
    expect(await idle.refusal('GET /me')).toMatchObject({ status: 401, error: 'unauthenticated' });
    clock.advance({ days: 12 });
    await busy.call('GET /me');
    clock.advance({ days: 4 });
    expect((await busy.refusal('GET /me')).status).toBe(401);
  });

  test('ends by signing out here, or from another device', async () => {
    const company = await server.addCompany();
    const [phone, tablet, laptop] = [
      company.admin,
      await company.signIn(company.admin),
      await company.signIn(company.admin),
    ];
    const statuses = () =>
      Promise.all([phone, tablet, laptop].map(async (device) => (await device.attempt('GET /me')).status));
    await phone.call('POST /auth/logout');
    expect(await statuses()).toEqual([401, 200, 200]);
    await tablet.call('POST /auth/logout-others');
    expect(await statuses()).toEqual([401, 200, 401]);
  });

  test('outlives a change of password only on the device that made it', async () => {
    const company = await server.addCompany();
    const [phone, tablet] = [company.admin, await company.signIn(company.admin)];
    const newPassword = 'crème brûlée engine';
    const change = (body: object) =>
      phone.attempt('POST /auth/password', { body: { currentPassword: PASSWORD, newPassword, ...body } });

    expect(await change({ currentPassword: 'wrong' })).toMatchObject({
      status: 422,
      body: { fields: { currentPassword: expect.any(String) } },
    });
    expect((await change({ newPassword: 'Password1234' })).body.fields.newPassword).toMatch(/common/);
    expect((await change({})).status).toBe(204);

    await phone.call('GET /me');
    expect((await tablet.refusal('GET /me')).status).toBe(401);
    expect((await logIn(company.code, 'admin@example.com')).status).toBe(401);
    expect((await logIn(company.code, 'admin@example.com', newPassword.normalize('NFD'))).status).toBe(200);
  });

  test('is stored hashed, beside an argon2id password', async () => {
    const { id, admin } = await server.addCompany();
    const db = server.services.store.read(id);
    expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(admin.token);
    expect(await db.selectFrom('users').select('passwordHash').execute()).toEqual([
      { passwordHash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
  });
});

test('a person keeps their notification settings and away dates', async () => {
  const company = await server.addCompany();
  const ana = await company.addPerson('Ana', { managerId: company.admin.id });
  const notificationSettings = { tasks: true, results: false, comments: false };
  const away = { from: '2040-01-04', to: '2040-01-08', delegateId: company.admin.id };

  const refused = await ana.refusal('PATCH /me', { body: { away: { ...away, to: '2040-01-01', delegateId: ana.id } } });
  expect(Object.keys(refused.fields)).toEqual(['away.to', 'away.delegateId']);

  await ana.call('PATCH /me', { body: { notificationSettings, away } });
  expect(await ana.call('GET /me')).toMatchObject({
    notificationSettings,
    user: { away },
    delegateName: 'Admin',
    managerName: 'Admin',
    departmentName: 'Acme',
  });
  const back = await ana.call('PATCH /me', { body: { away: null } });
  expect([back.user.away, back.notificationSettings]).toEqual([undefined, notificationSettings]);
});
