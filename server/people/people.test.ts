import { JOB_ROLES } from '@form-approval/core';
import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { changePeople } from './change-people';

const server = await startServer();

test('people are found by any part of their name or address, a page at a time', async () => {
  const { admin } = await server.addCompany();
  const names = ['Zoë Müller', 'bo 100%', 'Ana Silva', '王小明', 'Ana Silva'];
  for (const [index, name] of names.entries())
    await admin.call('POST /users', { body: { name, email: `p${index}@example.com` } });
  const search = async (q: string) => (await admin.call('GET /users', { query: { q } })).items.map(({ name }) => name);
  expect(await Promise.all(['MULLER zoe', '小明', '%', 'p1@'].map(search))).toEqual([
    ['Zoë Müller'],
    ['王小明'],
    ['bo 100%'],
    ['bo 100%'],
  ]);

  const pages = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call('GET /users', { query: { limit: 2, cursor } });
    pages.push(page.items.map(({ name }) => name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(pages).toEqual([
    ['Admin', 'Ana Silva'],
    ['Ana Silva', 'bo 100%'],
    ['Zoë Müller', '王小明'],
  ]);
});

test('only admins list deactivated people', async () => {
  const company = await server.addCompany();
  const [ana, bo] = [await company.addPerson('Ana'), await company.addPerson('Bo')];
  await company.admin.call('PATCH /users/:id', { params: bo, body: { status: 'deactivated' } });
  const query = { status: 'deactivated' } as const;
  expect((await ana.call('GET /users')).items).toHaveLength(2);
  expect((await ana.call('GET /users', { query })).items).toEqual([]);
  expect((await company.admin.call('GET /users', { query })).items).toMatchObject([{ id: bo.id }]);
});

test('a taken address and a loop of managers are refused', async () => {
  const company = await server.addCompany();
  const ana = await company.addPerson('Ana');
  const bo = await company.addPerson('Bo', { managerId: ana.id });
  const cy = await company.addPerson('Cy', { managerId: bo.id });
  const change = async (body: object) =>
    (await company.admin.refusal('PATCH /users/:id', { params: ana, body })).fields;
  expect(await change({ managerId: cy.id })).toEqual({ managerId: expect.stringMatching(/own manager/) });
  expect(await change({ managerId: ana.id })).toEqual({ managerId: expect.stringMatching(/own manager/) });
  expect(await change({ email: ' BO@example.com' })).toEqual({ email: 'Bo already has this address.' });
  expect(await company.admin.call('PATCH /users/:id', { params: bo, body: { managerId: null } })).not.toHaveProperty(
    'managerId',
  );
});

test('departments form one tree', async () => {
  const { admin } = await server.addCompany();
  const [root] = (await admin.call('GET /departments')).items;
  const sales = await admin.call('POST /departments', { body: { name: 'Sales' } });
  const east = await admin.call('POST /departments', { body: { name: 'East', parentId: sales.id, headId: admin.id } });
  expect([root.headName, sales.parentId]).toEqual(['Admin', root.id]);

  for (const params of [root, sales, east]) {
    expect(
      (await admin.refusal('PATCH /departments/:id', { params, body: { parentId: east.id } })).fields,
    ).toHaveProperty('parentId');
  }
  expect((await admin.refusal('POST /departments', { body: { name: 'SALES' } })).fields).toHaveProperty('name');
  const moved = await admin.call('PATCH /departments/:id', { params: east, body: { parentId: null, headId: null } });
  expect([moved.parentId, moved.headId]).toEqual([root.id, undefined]);
});

test('the last active admin stays, even when two step down at once', async () => {
  const company = await server.addCompany();
  const { admin } = company;
  await admin.call('POST /users', { body: { name: 'Not joined', email: 'later@example.com', roles: ['admin'] } });
  for (const body of [{ roles: [] }, { status: 'deactivated' }]) {
    expect(JSON.stringify(await admin.refusal('PATCH /users/:id', { params: admin, body }))).toMatch(
      /last active administrator/,
    );
  }
  const leaving = await admin.refusal('PATCH /users/:id', { params: admin, body: { status: 'deactivated' } });
  expect(leaving.message).toMatch(/last active administrator/);

  const second = (await company.addPerson('Second', { roles: ['Admin'] })).on(await startServer({ sharing: server }));
  const race = await Promise.all(
    [admin, second].map((person) => person.attempt('PATCH /users/:id', { params: person, body: { roles: [] } })),
  );
  expect(race.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('the set-up list names what would block or misroute a form', async () => {
  const company = await server.addCompany();
  const { admin } = company;
  expect(await admin.call('GET /setup')).toMatchObject({
    rolesOnlyWithFirstAdmin: JOB_ROLES,
    withoutManager: { count: 0 },
  });

  const headless = await admin.call('POST /departments', { body: { name: 'Plant' } });
  const ana = await company.addPerson('Ana', { departmentId: headless.id, roles: ['finance', 'first aid'] });
  await admin.call('POST /users', {
    body: { name: 'Bo', email: 'bo@example.com', departmentId: headless.id, managerId: ana.id },
  });
  await admin.call('PATCH /users/:id', {
    params: admin,
    body: { roles: ['admin', ...JOB_ROLES.filter((role) => role !== 'legal')] },
  });

  expect(await admin.call('GET /setup')).toEqual({
    withoutManager: { count: 1, people: [{ id: ana.id, name: 'Ana' }] },
    rolesWithoutHolder: ['legal'],
    rolesWithGaps: [],
    rolesOnlyWithFirstAdmin: JOB_ROLES.filter((role) => role !== 'legal' && role !== 'finance'),
    notJoined: 1,
  });
  expect((await admin.call('GET /roles')).items).toContainEqual({ name: 'first aid', holders: 1 });
});

test('a change holds at once on another server, and one that was rolled back is never seen', async () => {
  const company = await server.addCompany();
  const ana = (await company.addPerson('Ana', { roles: ['admin'] })).on(await startServer({ sharing: server }));
  await ana.call('GET /audit');

  const abandoned = changePeople(server.services, { company }, async ({ save }) => {
    await save({ people: [{ ...company.admin.user, name: 'Never' }] });
    throw new Error('abandoned');
  });
  await expect(abandoned).rejects.toThrow('abandoned');
  await company.admin.call('PATCH /users/:id', { params: ana, body: { roles: [] } });

  expect((await ana.refusal('GET /audit')).error).toBe('forbidden');
  expect((await company.admin.call('GET /me')).user.name).toBe('Admin');
});

test('the audit trail says who did what, newest first, and holds no secrets', async () => {
  const company = await server.addCompany();
  const { admin } = company;
  const { user, invitationCode } = await admin.call('POST /users', { body: { name: 'Ana', email: 'ana@example.com' } });
  await admin.call('PATCH /users/:id', { params: user, body: { roles: ['finance'], managerId: admin.id } });
  await server.stranger.refusal('POST /auth/login', {
    body: { companyCode: company.code, email: 'my secret phrase', password: 'x' },
  });

  const first = await admin.call('GET /audit', { query: { limit: 2 } });
  const rest = await admin.call('GET /audit', { query: { cursor: first.nextCursor! } });
  expect(first.items[1]).toMatchObject({
    actor: { name: 'Admin' },
    summary: 'Changed Ana (ana@example.com): manager to Admin; roles to employee, finance.',
  });
  expect([...first.items, ...rest.items].map(({ type }) => type)).toEqual([
    'sign_in_failed',
    'user_changed',
    'stand_in_lapsed',
    'user_added',
    'user_joined',
    'company_created',
  ]);
  expect(JSON.stringify([first, rest])).not.toMatch(new RegExp(`secret|${invitationCode}`));
});
