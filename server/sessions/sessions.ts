import { milliseconds } from 'date-fns/milliseconds';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { Tables, Tx, UnscopedDb } from '../db';
import type { SessionRow } from '../db/tables/accounts';
import { hashSecret, randomToken } from './secrets';

const IDLE_LIMIT_MS = milliseconds({ days: 14 });
const LIFETIME_MS = milliseconds({ days: 30 });

/** Gives the token, of which only a hash is kept. */
export async function startSession(tx: Tx, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  const at = now.toISOString();
  await tx
    .insertInto('sessions')
    .values({ userId, tokenHash: hashSecret(token), createdAt: at, lastUsedAt: at })
    .execute();
  return token;
}

export function deleteSessions(tx: Tx, userId: string): DeleteQueryBuilder<Tables, 'sessions', DeleteResult> {
  return tx.deleteFrom('sessions').where('userId', '=', userId);
}

export function hasExpired(session: Pick<SessionRow, 'createdAt' | 'lastUsedAt'>, now: Date): boolean {
  const end = Math.min(Date.parse(session.createdAt) + LIFETIME_MS, Date.parse(session.lastUsedAt) + IDLE_LIMIT_MS);
  return now.getTime() >= end;
}

export async function sweepSessions(db: UnscopedDb, now: Date): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('createdAt', '<', new Date(now.getTime() - LIFETIME_MS).toISOString())
    .execute();
}
