import { JOB_ROLES } from '@form-approval/core';
import { expect, test } from 'vitest';
import { startServer, upload, type Person } from '../testing';

const server = await startServer();
const userOf = async (person: Person) => (await person.call('GET /me')).user;
const browsable = async (person: Person) =>
  (await person.call('GET /templates/browsable')).items.map(({ name }) => name);
const allBut = (...roles: string[]) => JOB_ROLES.filter((role) => !roles.includes(role));
const importStaff = (admin: Person, ...rows: string[]) =>
  admin.call('POST /users/import', { body: upload('staff.csv', ['name,email,roles', ...rows].join('\n')) });

test('the first admin stands in for every job role, and browses nothing', async () => {
  const { admin } = await server.addCompany();
  expect(admin.user).toMatchObject({ roles: ['employee', 'admin', ...JOB_ROLES], standsIn: JOB_ROLES });
  expect(await browsable(admin)).toEqual([]);
});

test('a role lapses for good once someone else holds it, however they came by it', async () => {
  const company = await server.addCompany();
  const { admin } = company;
  const ana = await company.addPerson('Ana', { roles: ['it'] });
  await admin.call('PATCH /users/:id', { params: ana, body: { roles: ['legal'] } });
  await importStaff(
    admin,
    'Admin,admin@example.com,admin',
    'Hana,hana@example.com,hr',
    'Finn,finn@example.com,finance',
  );

  const left = allBut('it', 'legal', 'hr', 'finance');
  const elsewhere = admin.on(await startServer({ sharing: server }));
  expect(await userOf(elsewhere)).toMatchObject({ roles: ['employee', 'admin', ...left], standsIn: left });
  expect(await admin.call('GET /setup')).toMatchObject({ rolesOnlyWithFirstAdmin: left, rolesWithoutHolder: ['it'] });
});

test.each([
  [
    'added',
    (admin: Person) => admin.call('PATCH /users/:id', { params: admin, body: { addRoles: ['finance'] } }),
    allBut('finance'),
  ],
  ['imported', (admin: Person) => importStaff(admin, 'Admin,admin@example.com,finance'), allBut('finance')],
  [
    'listed afresh',
    (admin: Person) => admin.call('PATCH /users/:id', { params: admin, body: { roles: ['admin', 'finance'] } }),
    [],
  ],
])('an admin really holds a role that is %s, and keeps it beside other holders', async (_way, give, standsIn) => {
  const company = await server.addCompany();
  await give(company.admin);
  await company.addPerson('Finn', { roles: ['finance'] });
  expect(await userOf(company.admin)).toMatchObject({ roles: expect.arrayContaining(['finance']), standsIn });
  expect(await browsable(company.admin)).toContain('Expense claim');
});

test('sending back the roles that were read, with one more or one less, grants nothing', async () => {
  const { admin } = await server.addCompany();
  const save = (roles: string[]) => admin.call('PATCH /users/:id', { params: admin, body: { roles } });
  expect((await save([...admin.user.roles, 'first aid'])).standsIn).toEqual(JOB_ROLES);
  expect((await save(admin.user.roles.filter((role) => role !== 'it'))).standsIn).toEqual(allBut('it'));
  expect(await browsable(admin)).toEqual([]);
});

test.each([[['hr']], [['hr', 'legal']]])(
  'with only %j left, a fresh list still gives a role and a copy does not',
  async (left) => {
    const company = await server.addCompany();
    const { admin } = company;
    await company.addPerson('Ana', { roles: allBut(...left) });
    const save = (roles: string[]) => admin.call('PATCH /users/:id', { params: admin, body: { roles } });
    expect((await save([...(await userOf(admin)).roles, 'first aid'])).standsIn).toEqual(left);
    expect(await save(['admin', 'hr'])).toMatchObject({ roles: ['employee', 'admin', 'hr'], standsIn: [] });
  },
);

test('the audit trail says when standing in lapses', async () => {
  const { admin } = await server.addCompany();
  await importStaff(admin, 'Hana,hana@example.com,hr', 'Finn,finn@example.com,finance');
  const lapses = (await admin.call('GET /audit')).items.filter(({ type }) => type === 'stand_in_lapsed');
  expect(lapses).toMatchObject([{ summary: expect.stringContaining('no longer stands in for Finance, HR') }]);
});
