import type { CompiledQuery, QueryResult } from 'kysely';
import type { Broadcast } from './broadcast';
import type { SqlFlavor } from './compiler';

export type RunQuery = (query: CompiledQuery) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

export interface CompanyLock {
  companyId: string;
  exclusive: boolean;
}

export interface OpenTransaction {
  run: RunQuery;
  /** Runs a query in its turn, without waiting for its result. If it fails, so does the transaction. */
  send: (query: CompiledQuery) => void;
  /** Read once the company's lock is held. 0 for a company that does not exist yet. */
  directoryVersion: number | Promise<number>;
}

/** What a database must provide. The store builds everything else on top. */
export interface Engine {
  readonly flavor: SqlFlavor;
  readonly broadcast: Broadcast;
  /** Names this process in `listServers`. A database that allows only one server has none. */
  readonly serverId?: string;
  /** Sees committed data only. The company decides whose turn it takes. */
  read(query: CompiledQuery, companyId?: string): Promise<QueryResult<unknown>>;
  /** Resolves once the commit is durable. Without a company, it excludes the other company-less transactions. */
  transact<Result>(lock: CompanyLock | null, unit: (transaction: OpenTransaction) => Promise<Result>): Promise<Result>;
  snapshot<Result>(reader: (run: RunQuery) => Promise<Result>): Promise<Result>;
  /** Makes this process one of the database's servers. It refuses where the servers would miss each other's events. */
  startServing(): void | Promise<void>;
  listServers(): Promise<string[]>;
  close(): Promise<void>;
}

/** The database is down, full or busy for too long. The same call may work later. */
export class StoreUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
    this.name = 'StoreUnavailableError';
  }
}

/** The database cannot be used as it is set up. The message tells the operator what to change. */
export class StoreSetupError extends Error {
  override name = 'StoreSetupError';
}

const UNIQUE_VIOLATIONS = new Set(['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY']);

/** A failed statement spoils a PostgreSQL transaction, so catch this outside the write unit. */
export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && UNIQUE_VIOLATIONS.has(String(error.code));
}
