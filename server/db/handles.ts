import { setImmediate as nextTurn } from 'node:timers/promises';
import { Kysely, sql, type Compilable, type Insertable, type RawBuilder } from 'kysely';
import { bulkUpsert, type PlainRow } from './bulk-upsert';
import { CompanyScope } from './company-scope';
import { dialectOver } from './dialect';
import type { Engine, OpenTransaction, RunQuery } from './engine';
import type { Tables } from './tables';

const BATCH_ROWS = 500;

/** Kysely, confined to one company: every query, join and subquery gets its `companyId` without being asked. */
export class CompanyDb extends Kysely<Tables> {
  readonly companyId: string;
  /** The version of the company's people when this handle was made, where that is known. */
  readonly directoryVersion?: number;
  readonly #isSqlite: boolean;

  constructor(engine: Engine, run: RunQuery, companyId: string, directoryVersion?: number) {
    super({ dialect: dialectOver(run, engine.flavor, new CompanyScope(companyId)) });
    this.companyId = companyId;
    this.directoryVersion = directoryVersion;
    this.#isSqlite = engine.flavor === 'sqlite';
  }

  /** An `in` whose list is one parameter, so that any length is one prepared statement. */
  isAmong(column: string, values: readonly string[]): RawBuilder<boolean> {
    const reference = sql.ref(column);
    if (values.length === 1) return sql`${reference} = ${values[0]}`;
    return this.#isSqlite
      ? sql`${reference} in (select value from json_each(${JSON.stringify(values)}))`
      : sql`${reference} = any(${sql.val(values)})`;
  }
}

/** A company's handle inside a write unit. Lock rows with `.forUpdate()`, which works on both databases. */
export class Tx extends CompanyDb {
  readonly #engine: Engine;
  readonly #commitHooks: (() => void)[];

  constructor(engine: Engine, companyId: string, transaction: OpenTransaction, commitHooks: (() => void)[]) {
    super(engine, transaction.run, companyId, transaction.directoryVersion);
    this.#engine = engine;
    this.#commitHooks = commitHooks;
  }

  /** Runs writes in one round trip. None may depend on another's effect, or touch the same row. */
  applyAll(writes: readonly Compilable[]): Promise<void> {
    return this.#engine.applyAll(this, writes);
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
      bulkUpsert(db, this.#engine.flavor, { table, key, rows: batch }),
    );
  }

  /** Runs `hook`, which must not throw, once this unit's changes are durable. */
  afterCommit(hook: () => void): void {
    this.#commitHooks.push(hook);
  }
}
