import { countOf, Refusal } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { deleteInvitation, issueInvitation, issueInvitations } from '../accounts/invitations';
import type { Services } from '../services';
import { changePeople, nameAndAddress, requirePerson, type Actor } from './change-people';

export function inviteAgain(services: Services, actor: Actor, userId: string): Promise<Invitation> {
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const person = requirePerson(directory, userId);
    if (person.status === 'deactivated')
      throw new Refusal('conflict', `Reactivate ${person.name} before inviting them.`);
    const purpose = person.status === 'active' ? 'to set a new password' : 'again';
    await audit('invitation_issued', `Invited ${nameAndAddress(person)} ${purpose}.`);
    return issueInvitation(tx, person, now);
  });
}

export function inviteAllWaiting(services: Services, actor: Actor): Promise<Invitation[]> {
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const waiting = [...directory.people.values()].filter((person) => person.status === 'invited');
    waiting.sort((a, b) => a.name.localeCompare(b.name));
    await audit(
      'invitation_issued',
      `Issued ${countOf(waiting.length, 'fresh invitation')} to those who have not joined.`,
    );
    return issueInvitations(tx, waiting, now);
  });
}

export function revokeInvitation(services: Services, actor: Actor, userId: string): Promise<void> {
  return changePeople(services, actor, async ({ tx, directory, audit }) => {
    const person = requirePerson(directory, userId);
    const { numDeletedRows } = await deleteInvitation(tx, userId).executeTakeFirstOrThrow();
    if (numDeletedRows > 0) await audit('invitation_revoked', `Revoked the invitation of ${nameAndAddress(person)}.`);
  });
}
