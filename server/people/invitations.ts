import { normalizeCode, type User } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { milliseconds } from 'date-fns/milliseconds';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { CompanyDb, Tables, Tx } from '../db';
import { hashSecret, randomCode } from '../sessions/secrets';

const LIFETIME_MS = milliseconds({ days: 14 });

export interface PreparedInvitations {
  invitations: Invitation[];
  /** A person has one invitation at most, so saving a fresh one ends the last. */
  save: (tx: Tx) => Promise<void>;
}

/** Thousands of codes take a while to make, so this can be done before the write unit. */
export function prepareInvitations(people: readonly User[], now: Date): PreparedInvitations {
  const expiresAt = new Date(now.getTime() + LIFETIME_MS).toISOString();
  const invitations = people.map(({ id, name, email }) => ({
    userId: id,
    name,
    email,
    invitationCode: randomCode(3),
    expiresAt,
  }));
  const rows = invitations.map(({ userId, invitationCode }) => ({
    userId,
    codeHash: hashCode(invitationCode),
    expiresAt,
  }));
  return { invitations, save: (tx) => tx.upsertAll('invitations', 'userId', rows) };
}

export async function issueInvitations(tx: Tx, people: readonly User[], now: Date): Promise<Invitation[]> {
  const { invitations, save } = prepareInvitations(people, now);
  await save(tx);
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

/** Its code stops working. Unlike a revoked invitation, it is replaced when everyone's are reissued. */
export async function expireInvitation(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx
    .updateTable('invitations')
    .set({ codeHash: '', expiresAt: now.toISOString() })
    .where('userId', '=', userId)
    .execute();
}

function hashCode(code: string): string {
  return hashSecret(normalizeCode(code));
}
