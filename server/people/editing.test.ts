import { expect, test } from 'vitest';
import { PASSWORD, startServer, upload } from '../testing';

const server = await startServer();

test('a change to one role or one notification switch leaves the others as they are', async () => {
  const company = await server.addCompany();
  const ana = await company.addPerson('Ana', { roles: ['admin', 'it'] });
  const bodies = [{ removeRoles: ['admin', 'employee'] }, { addRoles: ['Legal'] }];
  await Promise.all(bodies.map((body) => company.admin.call('PATCH /users/:id', { params: ana, body })));
  const switches = [{ tasks: false }, { comments: false }];
  await Promise.all(switches.map((notificationSettings) => ana.call('PATCH /me', { body: { notificationSettings } })));
  expect(await ana.call('GET /me')).toMatchObject({
    user: { roles: ['employee', 'it', 'legal'] },
    notificationSettings: { tasks: false, results: true, comments: false },
  });
});

test.each([
  ['direction marks', '\u202aana@example.com\u202c\u200e', 'ana@example.com'],
  ['a link', ' MAILTO:Ana@example.com', 'ana@example.com'],
  ['a curly apostrophe', 'o’dowd@example.com', "o'dowd@example.com"],
  ['a full-width sign and a dash', 'mei–lin＠example.com', 'mei-lin@example.com'],
])('someone whose address was pasted with %s can join', async (_fault, pasted, email) => {
  const { admin, code } = await server.addCompany();
  const { invitationCode } = await admin.call('POST /users', { body: { name: 'Ana', email: pasted } });
  const body = { companyCode: code, invitationCode, email, password: PASSWORD };
  expect((await server.stranger.call('POST /auth/register', { body })).user.email).toBe(email);
});

test('an address that cannot be tidied is refused', async () => {
  const { admin } = await server.addCompany();
  for (const email of [
    'smtp:ana@example.com',
    "'ana@example.com'",
    'mailto:ana@example.com?subject=Hi',
    'ana@example..com',
  ]) {
    expect((await admin.refusal('POST /users', { body: { name: 'Ana', email } })).fields, email).toHaveProperty(
      'email',
    );
  }
});

test('reissuing for everyone leaves out a revoked invitation, until that person is invited again', async () => {
  const { admin } = await server.addCompany();
  const invite = async (name: string) =>
    (await admin.call('POST /users', { body: { name, email: `${name}@example.com` } })).user;
  const reissue = async () => (await admin.call('POST /invitations')).invitations.map(({ name }) => name);
  const [ana, bo] = [await invite('Ana'), await invite('Bo')];
  await admin.call('DELETE /users/:id/invitation', { params: ana });
  for (const person of [ana, bo]) {
    await admin.call('PATCH /users/:id', { params: person, body: { email: `new.${person.email}` } });
  }
  expect(await reissue()).toEqual(['Bo']);
  await admin.call('POST /users/:id/invitation', { params: ana });
  expect(await reissue()).toEqual(['Ana', 'Bo']);
});

test('another server loads a company of several pages whole, and lists an edited person in their new place', async () => {
  const { admin } = await server.addCompany();
  const rows = Array.from({ length: 2100 }, (_, n) => `Weiß ${1000 + n},p${n}@example.com`);
  await admin.call('POST /users/import', { body: upload('staff.csv', ['name,email', ...rows].join('\n')) });
  const elsewhere = admin.on(await startServer({ sharing: server }));
  const firstThree = async () => (await elsewhere.call('GET /users', { query: { q: 'WEISS', limit: 3 } })).items;
  expect((await elsewhere.call('GET /setup')).notJoined).toBe(2100);

  await admin.call('PATCH /users/:id', { params: (await firstThree())[0], body: { name: 'Weiß 1001b' } });
  expect((await firstThree()).map(({ name }) => name)).toEqual(['Weiß 1001', 'Weiß 1001b', 'Weiß 1002']);
});
