import { normalizeCode, type User } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { milliseconds } from 'date-fns/milliseconds';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { CompanyDb, Tables, Tx } from '../db';
import { hashSecret, randomCode } from './secrets';

const LIFETIME_MS = milliseconds({ days: 14 });

/** A person has one invitation at most, so a fresh one ends the last. */
export async function issueInvitations(tx: Tx, people: readonly User[], now: Date): Promise<Invitation[]> {
  const expiresAt = new Date(now.getTime() + LIFETIME_MS).toISOString();
  const invitations = people.map(({ id, name, email }) => ({
    userId: id,
    name,
    email,
    invitationCode: randomCode(3),
    expiresAt,
  }));
  await tx.inBatches(invitations, (batch) =>
    tx
      .insertInto('invitations')
      .values(batch.map(({ userId, invitationCode }) => ({ userId, codeHash: hashCode(invitationCode), expiresAt })))
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((eb) => ({ codeHash: eb.ref('excluded.codeHash'), expiresAt })),
      ),
  );
  return invitations;
}

export async function issueInvitation(tx: Tx, person: User, now: Date): Promise<Invitation> {
  return (await issueInvitations(tx, [person], now))[0] as Invitation;
}

export function findInvitation(
  db: CompanyDb,
  email: string,
  code: string,
): Promise<{ userId: string; expiresAt: string } | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('invitations', 'invitations.userId', 'users.id')
    .select(['userId', 'expiresAt'])
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(code))
    .executeTakeFirst();
}

export function deleteInvitation(tx: Tx, userId: string): DeleteQueryBuilder<Tables, 'invitations', DeleteResult> {
  return tx.deleteFrom('invitations').where('userId', '=', userId);
}

function hashCode(code: string): string {
  return hashSecret(normalizeCode(code));
}
