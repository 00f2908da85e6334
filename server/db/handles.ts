import { setImmediate as nextTurn } from 'node:timers/promises';
import { Kysely, type Compilable, type Insertable, type RawBuilder } from 'kysely';
import { bulkUpsert, isAmong, isAmongUnindexed, type PlainRow, type TextList } from './bulk-sql';
import { CompanyScope } from './company-scope';
import { dialectOver } from './dialect';
import type { SqlFlavor } from './compiler';
import type { Engine, OpenTransaction, RunQuery } from './engine';
import type { Tables } from './tables';

const BATCH_ROWS = 500;

/** Kysely, confined to one company: every query, join and subquery gets its `companyId` without being asked. */
export class CompanyDb extends Kysely<Tables> {
  readonly companyId: string;
  /** The version of the company's people when this handle was made, where that is known. */
  readonly directoryVersion?: number | Promise<number>;
  readonly flavor: SqlFlavor;
  readonly run: RunQuery;

  constructor(flavor: SqlFlavor, run: RunQuery, companyId: string, directoryVersion?: number | Promise<number>) {
    super({ dialect: dialectOver(run, flavor, new CompanyScope(companyId)) });
    this.companyId = companyId;
    this.directoryVersion = directoryVersion;
    this.flavor = flavor;
    this.run = run;
  }

  isAmong(column: string, values: TextList): RawBuilder<boolean> {
    return isAmong(this.flavor, column, values);
  }

  isAmongUnindexed(column: string, values: readonly string[]): RawBuilder<boolean> {
    return isAmongUnindexed(this.flavor, column, values);
  }
}

/** A company's handle inside a write unit. Lock rows with `.forUpdate()`, which works on both databases. */
export class Tx extends CompanyDb {
  readonly #engine: Engine;
  readonly #send: OpenTransaction['send'];
  readonly #commitHooks: (() => void)[];

  constructor(engine: Engine, companyId: string, transaction: OpenTransaction, commitHooks: (() => void)[]) {
    super(engine.flavor, transaction.run, companyId, transaction.directoryVersion);
    this.#engine = engine;
    this.#send = transaction.send;
    this.#commitHooks = commitHooks;
  }

  /**
   * Runs writes in order, along with the unit's next query or its commit, so they cost no round trip of their own. If
   * one fails, so does the unit.
   */
  applyAll(writes: readonly Compilable[]): Promise<void> {
    for (const write of writes) this.#send(write.compile());
    return Promise.resolve();
  }

  /** Writes any number of rows, a batch at a time. Other calls' reads go on between the batches. */
  async inBatches<Row>(rows: readonly Row[], write: (batch: Row[]) => Compilable): Promise<void> {
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      if (start > 0) await nextTurn();
      await this.executeQuery(write(rows.slice(start, start + BATCH_ROWS)));
    }
  }

  /** Adds any number of rows, which all have the same columns. Where `key` is taken, it replaces those columns. */
  upsertAll<Table extends keyof Tables>(
    table: Table,
    key: keyof Tables[Table] & string,
    rows: readonly Insertable<Tables[Table]>[],
  ): Promise<void> {
    const db = this as unknown as Kysely<Record<string, PlainRow>>;
    return this.inBatches(rows as readonly PlainRow[], (batch) =>
      bulkUpsert(db, this.flavor, { table, key, rows: batch }),
    );
  }

  /** Runs `hook`, which must not throw, once this unit's changes are durable. */
  afterCommit(hook: () => void): void {
    this.#commitHooks.push(hook);
  }

  /** Sends a message to every server process, once this unit's changes are durable. */
  broadcast(message: string): void {
    this.afterCommit(() => this.#engine.broadcast.publish(message));
  }
}
