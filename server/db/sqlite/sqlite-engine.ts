import type { CompiledQuery, QueryResult } from 'kysely';
import { Broadcast } from '../broadcast';
import {
  StoreSetupError,
  StoreUnavailableError,
  type CompanyLock,
  type Engine,
  type OpenTransaction,
  type RunQuery,
} from '../engine';
import { tryLockFile } from './file-lock';
import { GroupCommit } from './group-commit';
import { SqliteConnection } from './sqlite-connection';

export const IN_MEMORY = ':memory:';

export class SqliteEngine implements Engine {
  readonly flavor = 'sqlite';
  readonly broadcast = new Broadcast();
  readonly #file: string;
  readonly #main: SqliteConnection;
  readonly #writes: GroupCommit;
  #spareReader?: SqliteConnection;
  #stopServing?: () => void;

  constructor(file: string, main = new SqliteConnection(file)) {
    this.#file = file;
    this.#main = main;
    this.#writes = new GroupCommit(this.#main);
  }

  // The main connection has the warm page cache, but would show an open transaction's changes.
  async read(query: CompiledQuery): Promise<QueryResult<unknown>> {
    if (this.#main.inTransaction && this.#file !== IN_MEMORY) {
      return (this.#spareReader ??= new SqliteConnection(this.#file)).run(query);
    }
    while (this.#main.inTransaction) await this.#writes.openBatch;
    return this.#main.run(query);
  }

  transact<Result>(lock: CompanyLock | null, unit: (transaction: OpenTransaction) => Promise<Result>): Promise<Result> {
    return this.#writes.submit(lock?.companyId ?? '', async () =>
      unit({
        run: this.#runInTransaction,
        send: this.#runInTransaction,
        directoryVersion: lock ? this.#directoryVersion(lock.companyId) : 0,
      }),
    );
  }

  async snapshot<Result>(reader: (run: RunQuery) => Promise<Result>): Promise<Result> {
    if (this.#file === IN_MEMORY) return this.transact(null, ({ run }) => reader(run));
    const connection = new SqliteConnection(this.#file);
    try {
      connection.command('begin');
      return await reader((query) => connection.run(query));
    } finally {
      connection.close();
    }
  }

  startServing(): void {
    if (this.#file === IN_MEMORY) return;
    this.#stopServing = tryLockFile(`${this.#file}-serve.lock`);
    if (this.#stopServing) return;
    throw new StoreSetupError(
      `Another server is already using ${this.#file}. Stop it, or give this one another --data folder. ` +
        'Several servers need PostgreSQL.',
    );
  }

  listServers(): Promise<string[]> {
    return Promise.resolve([]);
  }

  async close(): Promise<void> {
    await this.#writes.idle();
    this.#spareReader?.close();
    this.#main.close();
    this.#stopServing?.();
  }

  #runInTransaction = (query: CompiledQuery): QueryResult<unknown> => {
    if (!this.#main.inTransaction) throw new StoreUnavailableError('SQLite dropped the transaction');
    return this.#main.run(query);
  };

  #directoryVersion(companyId: string): number {
    const { rows } = this.#main.run({
      sql: 'select "directoryVersion" from companies where "companyId" = ?',
      parameters: [companyId],
    });
    return (rows as { directoryVersion: number }[])[0]?.directoryVersion ?? 0;
  }
}
