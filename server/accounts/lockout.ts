import { countOf, Refusal } from '@form-approval/core';
import { milliseconds } from 'date-fns/milliseconds';
import { auditEntry } from '../audit/audit-entry';
import type { AuditFact, TriedAccount } from '../audit/wording';
import type { Tx, UnscopedDb } from '../db';

const MAX_FAILURES = 10;
const LOCK_MINUTES = 15;
const LOCK_MS = milliseconds({ minutes: LOCK_MINUTES });

export interface PasswordAttempt {
  email: string;
  isRight: boolean;
  /** How the audit trail names the account. */
  account: TriedAccount;
}

/**
 * Counts a try at a password, and throws if its address is locked. The count is taken under a row lock after the
 * password was compared, so guesses sent in parallel, to any number of servers, still get ten answers in all.
 */
export async function countAttempt(tx: Tx, { email, isRight, account }: PasswordAttempt, now: Date): Promise<void> {
  const lastAt = now.toISOString();
  const earlier = await tx
    .insertInto('signInFailures')
    .values({ email, count: 0, lastAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['count', 'lastAt'])
    .executeTakeFirstOrThrow();
  const remainingMs = Date.parse(earlier.lastAt) + LOCK_MS - now.getTime();
  // Failures that were counted while the clock was ahead must not lock the account until it catches up.
  const failures = remainingMs > 0 && remainingMs < 2 * LOCK_MS ? earlier.count : 0;
  if (failures >= MAX_FAILURES) {
    const wait = countOf(Math.min(Math.ceil(remainingMs / 60_000), LOCK_MINUTES), 'minute');
    throw new Refusal('account_locked', `This account is locked after too many failed tries. Try again in ${wait}.`);
  }
  if (isRight) return forgetFailures(tx, email);

  const count = failures + 1;
  const event: AuditFact =
    count < MAX_FAILURES
      ? { type: 'sign_in_failed', data: account }
      : { type: 'account_locked', data: { ...account, minutes: LOCK_MINUTES, failures: count } };
  await tx.applyAll([
    tx.updateTable('signInFailures').set({ count, lastAt }).where('email', '=', email),
    auditEntry(tx, now, event),
  ]);
}

export async function forgetFailures(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom('signInFailures').where('email', '=', email).execute();
}

export async function sweepFailures(db: UnscopedDb, now: Date): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('lastAt', '<', new Date(now.getTime() - LOCK_MS).toISOString())
    .execute();
}
