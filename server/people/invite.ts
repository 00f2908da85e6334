import { Refusal } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import type { Services } from '../services';
import { changePeople, requirePerson, type Actor } from './change-people';
import { deleteInvitation, issueInvitation, issueInvitations } from './invitations';

export function inviteAgain(services: Services, actor: Actor, userId: string): Promise<Invitation> {
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const person = requirePerson(directory, userId);
    if (person.status === 'deactivated')
      throw new Refusal('conflict', `Reactivate ${person.name} before inviting them.`);
    const purpose = person.status === 'active' ? 'password' : 'join';
    await audit({ type: 'invitation_issued', data: { person: audited(person), purpose } });
    return issueInvitation(tx, person, now);
  });
}

/** Someone whose invitation was revoked has none to replace, and is left out. */
export function inviteAllWaiting(services: Services, actor: Actor): Promise<Invitation[]> {
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const invitations = await tx.selectFrom('invitations').select('userId').execute();
    const waiting = invitations
      .map(({ userId }) => requirePerson(directory, userId))
      .filter((person) => person.status === 'invited')
      .sort((a, b) => a.name.localeCompare(b.name));
    await audit({ type: 'invitation_issued', data: { purpose: 'all', count: waiting.length } });
    return issueInvitations(tx, waiting, now);
  });
}

export function revokeInvitation(services: Services, actor: Actor, userId: string): Promise<void> {
  return changePeople(services, actor, async ({ tx, directory, audit }) => {
    const person = requirePerson(directory, userId);
    const { numDeletedRows } = await deleteInvitation(tx, userId).executeTakeFirstOrThrow();
    if (numDeletedRows > 0) await audit({ type: 'invitation_revoked', data: { person: audited(person) } });
  });
}
