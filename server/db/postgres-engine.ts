import { crc32 } from 'node:zlib';
import type { CompiledQuery, QueryResult } from 'kysely';
import pg from 'pg';
import type { CompanyLock, Engine, OpenTransaction, RunQuery } from './engine';
import { PostgresBroadcast } from './postgres-broadcast';
import { connectionConfig, LOCK_SPACE } from './postgres-config';
import { ignore, rethrowAsOutage, rethrowClassified } from './postgres-errors';

const POOL_SIZE = 16;
const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 200;

export class PostgresEngine implements Engine {
  readonly flavor = 'postgres';
  readonly broadcast: PostgresBroadcast;
  readonly #pool: pg.Pool;
  readonly #statementNames = new Map<string, string>();

  constructor(url: string) {
    const config = connectionConfig(url);
    // Idle connections stay, since they hold the prepared statements.
    this.#pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 0, pipeline: true });
    // A lost connection fails its queries and leaves the pool. Unheard, the event would end the process too.
    this.#pool.on('error', ignore);
    this.#pool.on('connect', (client) => client.on('error', ignore));
    this.broadcast = new PostgresBroadcast(config, this.#pool);
  }

  read: RunQuery = async (query) => {
    const client = await this.#pool.connect().catch(rethrowAsOutage);
    try {
      return await this.#run(client, query);
    } finally {
      client.release();
    }
  };

  transact<Result>(lock: CompanyLock | null, unit: (transaction: OpenTransaction) => Promise<Result>): Promise<Result> {
    return this.#inTransaction(`begin; ${lockStatements(lock)}`, unit);
  }

  snapshot<Result>(reader: (run: RunQuery) => Promise<Result>): Promise<Result> {
    return this.#inTransaction('begin isolation level repeatable read read only', ({ run }) => reader(run));
  }

  async close(): Promise<void> {
    await this.broadcast.close();
    await this.#pool.end();
  }

  async #inTransaction<Result>(
    begin: string,
    unit: (transaction: OpenTransaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.#pool.connect().catch(rethrowAsOutage);
    const run = (query: CompiledQuery): Promise<QueryResult<unknown>> => this.#run(client, query);
    let sendFailure: unknown;
    let isBroken = false;
    const send = (query: CompiledQuery): void => {
      holdWrites(client);
      run(query).catch((error: unknown) => (sendFailure ??= error));
    };
    try {
      const opened = [await client.query<{ directoryVersion?: number }>(begin).catch(rethrowClassified)].flat();
      const result = await unit({ run, send, directoryVersion: opened[2]?.rows[0]?.directoryVersion ?? 0 });
      // After a failed statement, PostgreSQL answers a commit by rolling back.
      const { command } = await client.query('commit').catch(rethrowClassified);
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw sendFailure ?? error;
    } finally {
      client.release(isBroken);
    }
  }

  async #run(client: pg.PoolClient, query: CompiledQuery): Promise<QueryResult<unknown>> {
    const { rows, rowCount, command } = await client
      .query({ name: this.#nameOf(query), text: query.sql, values: query.parameters as unknown[] })
      .catch(rethrowClassified);
    return { rows, numAffectedRows: command === 'SELECT' ? undefined : BigInt(rowCount ?? 0) };
  }

  /** A named statement is parsed and planned once a connection, which then holds it for good. */
  #nameOf({ sql: text, parameters }: CompiledQuery): string | undefined {
    const names = this.#statementNames;
    const isWorthNaming = parameters.length > 0 && parameters.length <= MAX_NAMED_PARAMETERS;
    if (isWorthNaming && names.size < MAX_NAMED_STATEMENTS && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }
}

/** Literals, not parameters, so that these travel with BEGIN. Each statement sees what committed before it began. */
function lockStatements(lock: CompanyLock | null): string {
  if (!lock) return `select pg_advisory_xact_lock(${LOCK_SPACE.database}, 0)`;
  const acquire = lock.exclusive ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared';
  return `select ${acquire}(${LOCK_SPACE.company}, ${crc32(lock.companyId) >>> 1});
    select "directoryVersion" from companies where "companyId" = ${pg.escapeLiteral(lock.companyId)}`;
}

/** Lets the statements that are issued next leave in the same packet. */
function holdWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}
