import { Kysely, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Broadcast } from './broadcast';
import { isAmong } from './bulk-sql';
import type { SqlFlavor } from './compiler';
import { dialectOver } from './dialect';
import type { CompanyLock, Engine, OpenTransaction, RunQuery } from './engine';
import { CompanyDb, Tx } from './handles';
import type { Tables } from './tables';

/** Sees every company. For the few jobs that must: the company check, sessions, the command line and sweeps. */
export type UnscopedDb = Kysely<Tables>;

export interface WriteOptions {
  /** Waits for the company's other write units and keeps new ones out. */
  exclusive?: boolean;
}

export class Store {
  readonly flavor: SqlFlavor;
  readonly broadcast: Broadcast;
  /** Names this process in `listServers`, where the database allows several servers. */
  readonly serverId?: string;
  /** For reads. */
  readonly unscoped: UnscopedDb;
  readonly #engine: Engine;

  constructor(engine: Engine) {
    this.#engine = engine;
    this.flavor = engine.flavor;
    this.broadcast = engine.broadcast;
    this.serverId = engine.serverId;
    this.unscoped = this.#unscopedOver((query) => engine.read(query));
  }

  /** For reads. Inside a write unit use its `tx`: this handle would wait for the unit to end. */
  read(companyId: string, directoryVersion?: number): CompanyDb {
    return new CompanyDb(this.flavor, (query) => this.#engine.read(query, companyId), companyId, directoryVersion);
  }

  /**
   * Commits all of `unit` or none. On SQLite every other write waits for it, so await nothing in it but `tx`. If its
   * connection proves dead before `tx` has answered anything, it is started again.
   */
  async write<Result>(
    companyId: string,
    unit: (tx: Tx) => Promise<Result>,
    { exclusive = false }: WriteOptions = {},
  ): Promise<Result> {
    let commitHooks: (() => void)[] = [];
    const result = await this.#transact({ companyId, exclusive }, (transaction) =>
      unit(new Tx(this.#engine, companyId, transaction, (commitHooks = []))),
    );
    for (const hook of commitHooks) hook();
    return result;
  }

  /** One at a time across all processes. */
  writeUnscoped<Result>(unit: (db: UnscopedDb) => Promise<Result>): Promise<Result> {
    return this.#transact(null, ({ run }) => unit(this.#unscopedOver(run)));
  }

  /** Reads everything as of one moment, while writes go on. */
  snapshot<Result>(reader: (db: UnscopedDb) => Promise<Result>): Promise<Result> {
    return this.#engine.snapshot((run) => reader(this.#unscopedOver(run)));
  }

  isAmong(column: string, values: readonly string[]): RawBuilder<boolean> {
    return isAmong(this.flavor, column, values);
  }

  /** Makes this process one of the database's servers, or says why it cannot be. */
  async startServing(): Promise<void> {
    await this.#engine.startServing();
  }

  listServers(): Promise<string[]> {
    return this.#engine.listServers();
  }

  close(): Promise<void> {
    return this.#engine.close();
  }

  #transact<Result>(
    lock: CompanyLock | null,
    unit: (transaction: OpenTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.#engine.transact(lock, async ({ run, send, directoryVersion }) => {
      let isOpen = true;
      // A straggler must not land in the next transaction on the same connection.
      const whileOpen =
        <Answer>(act: (query: CompiledQuery) => Answer) =>
        (query: CompiledQuery): Answer => {
          if (!isOpen) throw new Error('This write unit has ended');
          return act(query);
        };
      try {
        return await unit({ run: whileOpen(run), send: whileOpen(send), directoryVersion });
      } finally {
        isOpen = false;
      }
    });
  }

  #unscopedOver(run: RunQuery): UnscopedDb {
    return new Kysely({ dialect: dialectOver(run, this.flavor) });
  }
}
