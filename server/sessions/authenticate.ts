import { Refusal, type Company, type Directory, type User } from '@form-approval/core';
import { milliseconds } from 'date-fns/milliseconds';
import { StoreUnavailableError, type CompanyDb } from '../db';
import type { Services } from '../services';
import { companyFrom } from '../services/company-row';
import type { FoundSession } from '../services/session-finder';
import { hashSecret } from './secrets';
import { hasExpired } from './sessions';

/** Idle time is counted in days, so noting a use once an hour is enough. */
const TOUCH_INTERVAL_MS = milliseconds({ hours: 1 });

/** A person and their company, as they were when the call arrived. */
export interface Caller {
  user: User;
  company: Company;
  /** For reads. A write unit takes its own from `services.directories.of(tx)`. */
  directory: Directory;
  /** For reads. */
  db: CompanyDb;
  /** Names the session. */
  tokenHash: string;
}

export async function authenticate(services: Services, token: string | undefined): Promise<Caller> {
  if (!token) throw signedOut();
  const tokenHash = hashSecret(token);
  const now = services.clock();
  const session = await services.sessions.find(tokenHash);
  const refusal = refusalOf(session, now);
  if (!session || refusal) throw refusal ?? signedOut();

  const db = services.store.read(session.companyId, session.directoryVersion);
  const directory = await services.directories.of(db);
  const user = directory.present(session.userId);
  if (!user) throw signedOut();
  if (now.getTime() - Date.parse(session.lastUsedAt) > TOUCH_INTERVAL_MS) await touch(services, session, now);
  return { user, company: companyFrom(session), directory, db, tokenHash };
}

/** For open streams: which of these sessions no longer hold, and why. Deactivating a user deletes theirs. */
export async function findEndedSessions(
  { sessions, clock }: Services,
  tokenHashes: Iterable<string>,
): Promise<Map<string, Refusal>> {
  const ended = new Map<string, Refusal>();
  await Promise.all(
    Array.from(tokenHashes, async (tokenHash) => {
      const refusal = refusalOf(await sessions.find(tokenHash), clock());
      if (refusal) ended.set(tokenHash, refusal);
    }),
  );
  return ended;
}

function refusalOf(session: FoundSession | undefined, now: Date): Refusal | undefined {
  if (session?.status === 'suspended') {
    return new Refusal('company_suspended', "Your company's access is suspended. Contact your administrator.");
  }
  return !session || hasExpired(session, now) ? signedOut() : undefined;
}

function signedOut(): Refusal {
  return new Refusal('unauthenticated', 'Your session has ended. Sign in again.');
}

async function touch({ store }: Services, { companyId, tokenHash }: FoundSession, now: Date): Promise<void> {
  try {
    await store.write(companyId, (tx) =>
      tx.updateTable('sessions').set({ lastUsedAt: now.toISOString() }).where('tokenHash', '=', tokenHash).execute(),
    );
  } catch (error) {
    // People can still read while the disk is full.
    if (!(error instanceof StoreUnavailableError)) throw error;
  }
}
