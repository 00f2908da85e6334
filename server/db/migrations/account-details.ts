import { normalizeEmail } from '@form-approval/core';
import type { Migration } from '../schema';

export const accountDetails: Migration = async (schema) => {
  await schema.addColumn('companies', 'settingsConfirmedAt', 'text?');
  await schema.addColumn('auditEntries', 'data', 'text?');

  // Sign-in tidies the typed address, so an address that was stored as it was pasted has to be tidied too.
  await schema.backfill<{ id: string; email: string }>('users', { key: ['id'], read: ['email'] }, async (users, db) => {
    for (const user of users) {
      const email = normalizeEmail(user.email);
      if (email === user.email) continue;
      const isTaken = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
      if (!isTaken) await db.updateAll('users', ['id'], [{ id: user.id, email }]);
    }
  });
};
