import {
  DummyDriver,
  PostgresAdapter,
  PostgresIntrospector,
  SqliteAdapter,
  SqliteIntrospector,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import type { CompanyScope } from './company-scope';
import { Compiler, type SqlFlavor } from './compiler';
import type { RunQuery } from './engine';

/** Hands Kysely's queries to an engine, which owns the connections and the transactions. */
class EngineDriver extends DummyDriver {
  readonly #connection: DatabaseConnection;

  constructor(run: RunQuery) {
    super();
    this.#connection = { executeQuery: run as DatabaseConnection['executeQuery'], streamQuery: unsupported };
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve(this.#connection);
  }

  override beginTransaction(): never {
    return unsupported();
  }
}

function unsupported(): never {
  throw new Error('Use store.write for a transaction, and pages in place of a stream');
}

export function dialectOver(run: RunQuery, flavor: SqlFlavor, scope?: CompanyScope): Dialect {
  const isSqlite = flavor === 'sqlite';
  return {
    createDriver: () => new EngineDriver(run),
    createQueryCompiler: () => new Compiler(flavor, scope),
    createAdapter: () => (isSqlite ? new SqliteAdapter() : new PostgresAdapter()),
    createIntrospector: (db) => (isSqlite ? new SqliteIntrospector(db) : new PostgresIntrospector(db)),
  };
}
