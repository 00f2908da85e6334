import { Refusal, type Company, type Directory, type User } from '@form-approval/core';
import { milliseconds } from 'date-fns/milliseconds';
import { companyFrom, COMPANY_COLUMNS, type CompanyColumns } from '../companies/find-company';
import { StoreUnavailableError, type CompanyDb, type UnscopedDb } from '../db';
import type { SessionRow } from '../db/tables/accounts';
import type { Services } from '../services';
import { hashSecret } from './secrets';
import { hasExpired } from './sessions';

/** Idle time is counted in days, so noting a use once an hour is enough. */
const TOUCH_INTERVAL_MS = milliseconds({ hours: 1 });
const RECHECK_BATCH = 500;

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

type FoundSession = Omit<SessionRow, 'pushId' | 'platform'> & CompanyColumns;

/** One query, and no session is cached, so a suspension or a sign-out holds at once in every process. */
export async function authenticate(services: Services, token: string | undefined): Promise<Caller> {
  if (!token) throw signedOut();
  const tokenHash = hashSecret(token);
  const now = services.clock();
  const [session] = await findSessions(services.store.unscoped, [tokenHash]);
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
  { store, clock }: Services,
  tokenHashes: Iterable<string>,
): Promise<Map<string, Refusal>> {
  const unchecked = [...new Set(tokenHashes)];
  const ended = new Map<string, Refusal>();
  while (unchecked.length > 0) {
    const batch = unchecked.splice(0, RECHECK_BATCH);
    const sessions = new Map(
      (await findSessions(store.unscoped, batch)).map((session) => [session.tokenHash, session]),
    );
    for (const tokenHash of batch) {
      const refusal = refusalOf(sessions.get(tokenHash), clock());
      if (refusal) ended.set(tokenHash, refusal);
    }
  }
  return ended;
}

function findSessions(db: UnscopedDb, tokenHashes: string[]): Promise<FoundSession[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('companies', 'companies.companyId', 'sessions.companyId')
    .select(['userId', 'tokenHash', 'sessions.createdAt', 'lastUsedAt', ...COMPANY_COLUMNS])
    .where('tokenHash', 'in', tokenHashes)
    .execute();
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
