import { DEADLINES } from '../deadlines';
import { StoreUnavailableError } from '../engine';
import { FairQueue, type Waiter } from '../fair-queue';
import type { SqliteConnection } from './sqlite-connection';

/** A batch takes no further unit after this long, so that a crowd of writes holds up neither replies nor reads. */
const BATCH_MS = 10;
/** While units keep arriving, a batch waits this long for more. A sync costs far more than a unit does. */
const GATHER_MS = 10;

interface WaitingUnit extends Waiter {
  /** Does the work, and gives back how to hand its result over. */
  perform(): Promise<() => void>;
}

/**
 * Lets the units that arrive together share a transaction, and so one sync to disk. They run in turn, each in its own
 * savepoint, and none hears its outcome before the commit. Companies take turns.
 */
export class GroupCommit {
  readonly #connection: SqliteConnection;
  readonly #waiting = new FairQueue<WaitingUnit>(DEADLINES.turn);
  #draining?: Promise<void>;
  #openBatch?: Promise<void>;

  constructor(connection: SqliteConnection) {
    this.#connection = connection;
  }

  /** Settles when the transaction that is open now has ended. */
  get openBatch(): Promise<void> | undefined {
    return this.#openBatch;
  }

  submit<Result>(companyId: string, unit: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.add(companyId, { perform: () => unit().then((result) => () => resolve(result)), reject });
      this.#draining ??= this.#drain();
    });
  }

  async idle(): Promise<void> {
    await this.#draining;
  }

  async #drain(): Promise<void> {
    while (!this.#waiting.isEmpty) {
      await this.#waiting.gather(GATHER_MS);
      const first = this.#waiting.take();
      if (first) await (this.#openBatch = this.#commit(first).finally(() => (this.#openBatch = undefined)));
    }
    this.#draining = undefined;
  }

  async #commit(first: WaitingUnit): Promise<void> {
    const batch = [first];
    const closesAt = performance.now() + BATCH_MS;
    const connection = this.#connection;
    try {
      connection.command('begin immediate');
      const outcomes = [];
      for (const unit of batch) {
        outcomes.push(await this.#attempt(unit));
        const next = performance.now() < closesAt && this.#waiting.take();
        if (next) batch.push(next);
      }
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
