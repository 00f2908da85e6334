import { expect, test } from 'vitest';
import { findEndedSessions } from '../sessions/authenticate';
import { hashSecret } from '../sessions/secrets';
import { PASSWORD, startServer } from '../testing';
import { createCompany, inviteAdmin, listCompanies, setCompanyStatus } from '.';

const server = await startServer();
const { services, stranger } = server;
const check = (code: string) => stranger.attempt('POST /company/check', { body: { code } });

test('the check forgives letter case, spaces, dashes and full-width letters', async () => {
  await server.addCompany({ code: 'North-Star7' });
  for (const typed of ['NORTHSTAR7', ' north star–7 ', 'ＮＯＲＴＨ－ＳＴＡＲ７'])
    expect((await check(typed)).body).toEqual({ active: true });
  for (const typed of ['NORTHSTAR', '', '%', 'a\0b']) expect((await check(typed)).body).toEqual({ active: false });
});

test('a suspended company looks like an unknown one, and comes back as it was', async () => {
  const [company, other] = [await server.addCompany(), await server.addCompany()];
  const email = 'ana@example.com';
  const { invitationCode } = await company.admin.call('POST /users', { body: { name: 'Ana', email } });
  const tryToEnter = async (companyCode: string) => [
    await check(companyCode),
    await stranger.attempt('POST /auth/login', {
      body: { companyCode, email: 'admin@example.com', password: PASSWORD },
    }),
    await stranger.attempt('POST /auth/register', { body: { companyCode, email, invitationCode, password: PASSWORD } }),
  ];
  const provider = (await startServer({ sharing: server })).services;

  await setCompanyStatus(provider, company.code, 'suspended');
  const whileSuspended = await tryToEnter(company.code);
  expect(whileSuspended.map(({ status }) => status)).toEqual([200, 403, 403]);
  expect(whileSuspended).toEqual(await tryToEnter('UNKNOWN'));
  expect(await company.admin.refusal('GET /me')).toMatchObject({ status: 403, error: 'company_suspended' });
  const ended = await findEndedSessions(services, [company.admin.token, other.admin.token, 'gone'].map(hashSecret));
  expect([...ended.values()].map(({ code }) => code)).toEqual(['company_suspended', 'unauthenticated']);

  await setCompanyStatus(provider, company.code, 'active');
  const { items } = await company.admin.call('GET /audit', { query: { limit: 2 } });
  expect(items.map(({ type }) => type)).toEqual(['company_reactivated', 'company_suspended']);
  expect((await tryToEnter(company.code)).map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a company needs a free code, a real time zone and a real currency', async () => {
  await server.addCompany({ code: 'TAKEN-1' });
  const before = await listCompanies(services);
  for (const fault of [
    { code: 'taken 1' },
    { code: '--' },
    { timeZone: 'Mars/Base' },
    { currency: 'ABC' },
    { adminEmail: 'nobody' },
    { name: ' ' },
  ]) {
    const creating = createCompany(services, { name: 'New', adminEmail: 'a@example.com', ...fault });
    await expect(creating).rejects.toHaveProperty(['details', 'fields', Object.keys(fault)[0]]);
  }
  expect(await listCompanies(services)).toEqual(before);
});

test('the provider can make a new or a deactivated person an admin', async () => {
  const company = await server.addCompany();
  const ana = await company.addPerson('Ana');
  await company.admin.call('PATCH /users/:id', { params: ana, body: { status: 'deactivated' } });
  for (const email of ['new@example.com', ana.user.email]) {
    const { invitationCode } = await inviteAdmin(services, company.code, { email });
    const { user } = await stranger.call('POST /auth/register', {
      body: { companyCode: company.code, email, invitationCode, password: PASSWORD },
    });
    expect(user).toMatchObject({ status: 'active', roles: ['employee', 'admin'] });
  }
  expect((await listCompanies(services)).find(({ id }) => id === company.id)).toMatchObject({
    status: 'active',
    people: 3,
  });
  await expect(inviteAdmin(services, 'UNKNOWN', { email: 'a@example.com' })).rejects.toThrow(
    'No company has the code UNKNOWN',
  );
});
