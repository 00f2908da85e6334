import { CompiledQuery, SelectQueryNode, type QueryResult } from 'kysely';
import type pg from 'pg';
import { StoreSetupError, type CompanyLock, type Engine, type OpenTransaction, type RunQuery } from '../engine';
import { PostgresBroadcast, SERVER_NAME_PREFIX } from './postgres-broadcast';
import { PostgresConnections } from './postgres-connections';
import { ignore } from './postgres-errors';
import { lockStatements } from './postgres-locks';

const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 200;
/** A snapshot holds up no write, and a backup leaves it idle while it copies the files. */
const BEGIN_SNAPSHOT =
  'begin isolation level repeatable read read only; set local idle_in_transaction_session_timeout = 0';

export class PostgresEngine implements Engine {
  readonly flavor = 'postgres';
  readonly broadcast: PostgresBroadcast;
  readonly serverId: string;
  readonly #connections: PostgresConnections;
  readonly #statementNames = new Map<string, string>();

  constructor(url: string) {
    this.#connections = new PostgresConnections(url);
    this.broadcast = new PostgresBroadcast(this.#connections);
    this.serverId = this.broadcast.origin;
  }

  // A company's reads have a lane apart from its writes, so its people can read while its writes are stuck.
  read(query: CompiledQuery, companyId = ''): Promise<QueryResult<unknown>> {
    return this.#connections.use(
      `read ${companyId}`,
      (client) => this.#run(client, query),
      () => true,
    );
  }

  transact<Result>(lock: CompanyLock | null, unit: (transaction: OpenTransaction) => Promise<Result>): Promise<Result> {
    let hasBegun = false;
    const attempt = (client: pg.PoolClient): Promise<Result> => {
      const begun = this.#control(client, `begin; ${lockStatements(lock)}`).then((results) => {
        hasBegun = true;
        return [results].flat()[2]?.rows[0]?.directoryVersion ?? 0;
      });
      return this.#inTransaction(client, begun, async (transaction) => {
        // A unit that shares its lock starts at once, so that its first reads travel with BEGIN.
        if (!lock || lock.exclusive) await begun;
        return unit({ ...transaction, directoryVersion: begun });
      });
    };
    return this.#connections.use(`write ${lock?.companyId ?? ''}`, attempt, () => !hasBegun);
  }

  snapshot<Result>(reader: (run: RunQuery) => Promise<Result>): Promise<Result> {
    return this.#connections.use('snapshot', (client) =>
      this.#inTransaction(client, this.#control(client, BEGIN_SNAPSHOT), ({ run }) => reader(run)),
    );
  }

  async startServing(): Promise<void> {
    if (await this.broadcast.hearsItself()) return;
    throw new StoreSetupError(
      'LISTEN does not work through this --database-url, so live updates would be lost. ' +
        'Connect to PostgreSQL directly, or put the pooler in session mode.',
    );
  }

  async listServers(): Promise<string[]> {
    const text = `select application_name as name from pg_stat_activity
      where datname = current_database() and starts_with(application_name, '${SERVER_NAME_PREFIX}')`;
    const { rows } = await this.read(CompiledQuery.raw(text));
    return (rows as { name: string }[]).map(({ name }) => name.slice(SERVER_NAME_PREFIX.length));
  }

  async close(): Promise<void> {
    await this.broadcast.close();
    await this.#connections.close();
  }

  /** Runs `unit` in the transaction that `begun` opens. Its statements leave in order, and wait for no answers. */
  async #inTransaction<Result>(
    client: pg.PoolClient,
    begun: Promise<unknown>,
    unit: (transaction: Pick<OpenTransaction, 'run' | 'send'>) => Promise<Result>,
  ): Promise<Result> {
    // The statements after a failed one fail too, and do not say why.
    let firstFailure: unknown;
    const noteFailure = (error: unknown): void => void (firstFailure ??= error);
    const answered = begun.catch(noteFailure);
    let hasWritten = false;
    const run = (query: CompiledQuery): Promise<QueryResult<unknown>> => {
      // Behind a BEGIN that failed, a write would commit on its own.
      hasWritten ||= !SelectQueryNode.is(query.query);
      return hasWritten ? begun.then(() => this.#run(client, query)) : this.#run(client, query);
    };
    try {
      const result = await unit({ run, send: (query) => void run(query).catch(noteFailure) });
      await begun;
      // After a failed statement, PostgreSQL answers a commit by rolling back.
      const { command } = await this.#control(client, 'commit');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement');
      return result;
    } catch (error) {
      await answered;
      await this.#control(client, 'rollback').catch(ignore);
      throw firstFailure ?? error;
    }
  }

  #control(client: pg.PoolClient, text: string): Promise<pg.QueryResult<{ directoryVersion?: number }>> {
    return this.#connections.query(client, text);
  }

  async #run(client: pg.PoolClient, query: CompiledQuery): Promise<QueryResult<unknown>> {
    const statement = { name: this.#nameOf(query), text: query.sql, values: query.parameters as unknown[] };
    const { rows, rowCount, command } = await this.#connections.query(client, statement);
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
