import { JOB_ROLES } from '@form-approval/core';
import { expect, test } from 'vitest';
import { hashPassword } from '../accounts/passwords';
import { openStore } from '../db';
import { migrations } from '../db/migrations';
import { PASSWORD, startServer, temporaryFolder } from '../testing';
import { Client } from '../testing/client';
import { testLocation } from '../testing/test-location';
import { TestClock } from '../testing/test-server';

const EVERYTHING = ['admin', ...JOB_ROLES];
const OLD_ENTRY = { id: '0', at: '2027-01-01T00:00:00.000Z', type: 'user_joined', summary: 'Ada joined.' };

/** A company as 0.1.0 stored it, with these roles by address, on a server that has upgraded it. */
async function upgradeCompany(rolesByEmail: Record<string, string[]>) {
  const location = await testLocation();
  const store = await openStore(location, { migrations: Object.fromEntries(Object.entries(migrations).slice(0, 6)) });
  const common = { status: 'active', createdAt: OLD_ENTRY.at, directoryVersion: 1 } as const;
  const passwordHash = await hashPassword('old', PASSWORD);
  const users = Object.entries(rolesByEmail).map(([email, roles]) => ({
    ...common,
    id: email,
    name: email,
    email,
    passwordHash,
    departmentId: 'root',
    roles: JSON.stringify(['employee', ...roles]),
  }));
  await store.write('old', (tx) =>
    tx.applyAll([
      tx
        .insertInto('companies')
        .values({ ...common, code: 'OLD', codeKey: 'OLD', name: 'Old', timeZone: 'UTC', currency: 'JPY' }),
      tx.insertInto('departments').values({ id: 'root', name: 'Old', directoryVersion: 1 }),
      tx.insertInto('users').values(users),
      tx.insertInto('auditEntries').values(OLD_ENTRY),
    ]),
  );
  await store.close();

  const server = await startServer({ sharing: { location, filesFolder: temporaryFolder(), clock: new TestClock() } });
  return async function signIn(email: string) {
    const me = await server.stranger.call('POST /auth/login', {
      body: { companyCode: 'OLD', email, password: PASSWORD },
    });
    return { ...me, api: new Client(server.origin, me.token) };
  };
}

test('an admin who held every job role stands in for those that nobody holds, and is told once', async () => {
  const signIn = await upgradeCompany({
    'ada@example.com': [...EVERYTHING, 'first aid'],
    'bo@example.com': EVERYTHING,
    'hana@example.com': ['admin', 'hr'],
  });
  const standsIn = JOB_ROLES.filter((role) => role !== 'hr');
  const ada = await signIn('ada@example.com');
  expect(ada).toMatchObject({
    user: { roles: ['employee', 'admin', ...standsIn, 'first aid'], standsIn },
    company: { settingsConfirmed: false },
    standInNotice: true,
  });
  expect((await signIn('bo@example.com')).user.standsIn).toEqual(standsIn);
  expect(await signIn('hana@example.com')).toMatchObject({
    user: { roles: ['employee', 'admin', 'hr'], standsIn: [] },
    standInNotice: false,
  });
  expect((await ada.api.call('PATCH /me', { body: { standInNotice: false } })).standInNotice).toBe(false);

  const { items } = await ada.api.call('GET /audit');
  expect(items).toContainEqual(OLD_ENTRY);
  expect(items.filter(({ summary }) => summary.includes('held every job role'))).toHaveLength(2);
});

test('an address that was stored as it was pasted still signs in, and never takes the place of another', async () => {
  const signIn = await upgradeCompany({ 'o’dowd@example.com': [], 'mailto:bo@example.com': [], 'bo@example.com': [] });
  expect((await signIn('o’dowd@example.com')).user.email).toBe("o'dowd@example.com");
  expect((await signIn('bo@example.com')).user.id).toBe('bo@example.com');
});
