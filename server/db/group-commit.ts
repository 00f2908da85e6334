import { setImmediate as nextTurn } from 'node:timers/promises';
import { StoreUnavailableError } from './engine';
import type { SqliteConnection } from './sqlite-connection';

interface WaitingUnit {
  /** Does the work, and gives back how to hand its result over. */
  perform(): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * Lets the units that arrive in one turn of the event loop share a transaction, and so one sync to disk. They run in
 * turn, each in its own savepoint, and none hears its outcome before the commit.
 */
export class GroupCommit {
  readonly #connection: SqliteConnection;
  #waiting: WaitingUnit[] = [];
  #draining?: Promise<void>;
  #openBatch?: Promise<void>;

  constructor(connection: SqliteConnection) {
    this.#connection = connection;
  }

  /** Settles when the transaction that is open now has ended. */
  get openBatch(): Promise<void> | undefined {
    return this.#openBatch;
  }

  submit<Result>(unit: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ perform: () => unit().then((result) => () => resolve(result)), reject });
      this.#draining ??= this.#drain();
    });
  }

  async idle(): Promise<void> {
    await this.#draining;
  }

  async #drain(): Promise<void> {
    while (this.#waiting.length > 0) {
      await nextTurn();
      await (this.#openBatch = this.#commit(this.#waiting.splice(0)).finally(() => (this.#openBatch = undefined)));
    }
    this.#draining = undefined;
  }

  async #commit(batch: WaitingUnit[]): Promise<void> {
    const connection = this.#connection;
    try {
      connection.command('begin immediate');
      const outcomes = [];
      for (const unit of batch) outcomes.push(await this.#attempt(unit));
      connection.command('commit');
      for (const announce of outcomes) announce();
    } catch (error) {
      for (const unit of batch) unit.reject(error);
      if (connection.inTransaction) connection.command('rollback');
    }
  }

  async #attempt(unit: WaitingUnit): Promise<() => void> {
    const connection = this.#connection;
    connection.command('savepoint unit');
    const announce = await unit.perform().catch((error: unknown) => {
      // On some errors, a full disk among them, SQLite drops the whole transaction.
      if (!connection.inTransaction) throw new StoreUnavailableError(error);
      connection.command('rollback to unit');
      return () => unit.reject(error);
    });
    connection.command('release unit');
    return announce;
  }
}
