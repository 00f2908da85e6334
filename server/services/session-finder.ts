import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Store } from '../db';
import type { SessionRow } from '../db/tables/accounts';
import { COMPANY_COLUMNS, type CompanyColumns } from './company-row';

export type FoundSession = Pick<SessionRow, 'userId' | 'tokenHash' | 'createdAt' | 'lastUsedAt'> & CompanyColumns;

interface Lookup {
  tokenHashes: Set<string>;
  found: Promise<Map<string, FoundSession>>;
}

/**
 * Finds sessions with their companies. The calls that arrive in one turn of the event loop share a query. Nothing is
 * cached, so a suspension or a sign-out holds at once in every process.
 */
export class SessionFinder {
  readonly #store: Store;
  #gathering?: Lookup;

  constructor(store: Store) {
    this.#store = store;
  }

  async find(tokenHash: string): Promise<FoundSession | undefined> {
    const { tokenHashes, found } = (this.#gathering ??= this.#gather());
    tokenHashes.add(tokenHash);
    return (await found).get(tokenHash);
  }

  #gather(): Lookup {
    const tokenHashes = new Set<string>();
    const found = nextTurn().then(async () => {
      this.#gathering = undefined;
      const sessions = await this.#store.unscoped
        .selectFrom('sessions')
        .innerJoin('companies', 'companies.companyId', 'sessions.companyId')
        .select(['userId', 'tokenHash', 'sessions.createdAt', 'lastUsedAt', ...COMPANY_COLUMNS])
        .where(this.#store.isAmong('tokenHash', [...tokenHashes]))
        .execute();
      return new Map(sessions.map((session) => [session.tokenHash, session]));
    });
    return { tokenHashes, found };
  }
}
