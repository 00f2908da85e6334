import { invalidField, normalizeEmail } from '@form-approval/core';
import type { Parsed, SignedIn } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import { requireActiveCompany } from '../companies/find-company';
import type { CompanyDb } from '../db';
import { changePeople, requirePerson } from '../people/change-people';
import { deleteInvitation, findInvitation } from '../people/invitations';
import type { Services } from '../services';
import { deleteSessions, startSession } from '../sessions/sessions';
import { forgetFailures } from './lockout';
import { hashPassword } from './passwords';
import { describeSession } from './profile';

/** Uses up an invitation to set a password: a first one, or a new one that ends the person's sessions. */
export async function register(services: Services, input: Parsed<'POST /auth/register', 'body'>): Promise<SignedIn> {
  const company = await requireActiveCompany(services, input.companyCode);
  const email = normalizeEmail(input.email);
  const invitedUser = (db: CompanyDb): Promise<string> =>
    requireInvitation(db, email, input.invitationCode, services.clock());
  const userId = await invitedUser(services.store.read(company.id));
  const passwordHash = await hashPassword(company.id, input.password);

  const token = await changePeople(
    services,
    { company, user: { id: userId } },
    async ({ tx, now, directory, save, audit }) => {
      // Again under the lock, so that it works once.
      const before = requirePerson(directory, await invitedUser(tx));
      if (before.status === 'active') {
        await audit({ type: 'password_reset', data: { person: audited(before) } });
      } else {
        const joined = { ...before, name: input.name ?? before.name, status: 'active' as const };
        await save({ people: [joined] });
        await audit({ type: 'user_joined', data: { person: audited(joined) } });
      }
      await forgetFailures(tx, email);
      await tx.applyAll([
        tx.updateTable('users').set({ passwordHash }).where('id', '=', before.id),
        deleteInvitation(tx, before.id),
        deleteSessions(tx, before.id),
      ]);
      return startSession(tx, before.id, now);
    },
  );
  return describeSession(services, token);
}

async function requireInvitation(db: CompanyDb, email: string, code: string, now: Date): Promise<string> {
  const invitation = await findInvitation(db, email, code);
  if (!invitation) {
    throw invalidField(
      'invitationCode',
      'This code does not fit this e-mail address, or it was already used. If you have set a password, sign in.',
    );
  }
  if (invitation.expiresAt <= now.toISOString()) {
    throw invalidField('invitationCode', 'This invitation has expired. Ask your administrator for a new one.');
  }
  return invitation.userId;
}
