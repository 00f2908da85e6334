import type { Migration } from '../schema';

export const accounts: Migration = async (schema) => {
  await schema.table(
    'companies',
    {
      code: 'text',
      codeKey: 'text',
      name: 'text',
      status: 'text',
      timeZone: 'text',
      currency: 'text',
      directoryVersion: 'integer',
      createdAt: 'text',
    },
    { key: [] },
  );
  await schema.index('companies_by_code', 'companies', ['codeKey'], { unique: true, acrossCompanies: true });

  await schema.table(
    'departments',
    { id: 'text', name: 'text', parentId: 'text?', headId: 'text?', directoryVersion: 'integer' },
    { key: ['id'] },
  );

  await schema.table(
    'users',
    {
      id: 'text',
      email: 'text',
      name: 'text',
      phone: 'text?',
      departmentId: 'text',
      managerId: 'text?',
      roles: 'text',
      status: 'text',
      away: 'text?',
      notificationSettings: 'text?',
      passwordHash: 'text?',
      createdAt: 'text',
      directoryVersion: 'integer',
    },
    { key: ['id'] },
  );
  await schema.index('users_by_email', 'users', ['email'], { unique: true });
  await schema.index('users_by_version', 'users', ['directoryVersion']);

  await schema.table('invitations', { userId: 'text', codeHash: 'text', expiresAt: 'text' }, { key: ['userId'] });

  await schema.table(
    'sessions',
    { userId: 'text', tokenHash: 'text', createdAt: 'text', lastUsedAt: 'text', pushId: 'text?', platform: 'text?' },
    { key: ['userId', 'tokenHash'] },
  );
  await schema.index('sessions_by_token', 'sessions', ['tokenHash'], { unique: true, acrossCompanies: true });

  await schema.table('signInFailures', { email: 'text', count: 'integer', lastAt: 'text' }, { key: ['email'] });

  await schema.table(
    'auditEntries',
    { id: 'text', at: 'text', type: 'text', actorId: 'text?', summary: 'text' },
    { key: ['id'] },
  );
};
