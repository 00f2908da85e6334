import { invalidField } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { auditEntry } from '../audit/audit-entry';
import { deleteInvitation } from '../people/invitations';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { deleteSessions } from '../sessions/sessions';
import { withRightPassword } from './check-password';
import { hashPassword, refuseCommonPassword } from './passwords';

export async function changePassword(
  services: Services,
  { user, tokenHash }: Caller,
  { currentPassword, newPassword }: Parsed<'POST /auth/password', 'body'>,
): Promise<void> {
  await refuseCommonPassword('newPassword', newPassword);
  const passwordHash = await hashPassword(user.companyId, newPassword);
  const changed = await withRightPassword(
    services,
    { companyId: user.companyId, email: user.email, password: currentPassword },
    async (tx, _account, now) => {
      await tx.applyAll([
        tx.updateTable('users').set({ passwordHash }).where('id', '=', user.id),
        deleteSessions(tx, user.id).where('tokenHash', '!=', tokenHash),
        deleteInvitation(tx, user.id),
        auditEntry(tx, now, { type: 'password_changed', data: { email: user.email }, actorId: user.id }),
      ]);
      return true;
    },
    // No sign-in with the old password may slip in beside this.
    { exclusive: true },
  );
  if (!changed) throw invalidField('currentPassword', 'This is not your current password.');
}
