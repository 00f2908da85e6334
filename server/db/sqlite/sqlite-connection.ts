import Database from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DEADLINES } from '../deadlines';
import { StoreUnavailableError } from '../engine';

const MAX_CACHED_SQL_LENGTH = 500_000;
const OUTAGE_CODES = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|NOMEM|READONLY)/;

export class SqliteConnection {
  readonly #database: Database.Database;
  readonly #statements = new LRUCache<string, Database.Statement>({
    maxSize: MAX_CACHED_SQL_LENGTH,
    sizeCalculation: (_statement, text) => text.length,
  });

  constructor(file: string) {
    this.#database = new Database(file, { timeout: DEADLINES.lock });
    this.#database.pragma('journal_mode = WAL');
    this.#database.pragma('synchronous = FULL');
    this.#database.pragma('temp_store = MEMORY');
    // Busy pages are rewritten many times between checkpoints, so fewer checkpoints copy less in all.
    this.#database.pragma('wal_autocheckpoint = 4000');
  }

  get inTransaction(): boolean {
    return this.#database.inTransaction;
  }

  run({ sql, parameters }: Pick<CompiledQuery, 'sql' | 'parameters'>): QueryResult<unknown> {
    try {
      const statement = this.#prepare(sql);
      // SQLite has no arrays. A list is bound as JSON, for `json_each`.
      const values = parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
      if (statement.reader) return { rows: statement.all(values) };
      return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    } catch (error) {
      const isOutage = error instanceof Database.SqliteError && OUTAGE_CODES.test(error.code);
      throw isOutage ? new StoreUnavailableError(error) : error;
    }
  }

  command(sql: string): void {
    this.run({ sql, parameters: [] });
  }

  close(): void {
    this.#database.close();
  }

  #prepare(sql: string): Database.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) this.#statements.set(sql, (statement = this.#database.prepare(sql)));
    return statement;
  }
}
