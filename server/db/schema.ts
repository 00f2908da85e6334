import { sql, type ColumnDefinitionBuilder, type Kysely, type RawBuilder, type SqlBool } from 'kysely';
import { backfill, type BackfillOptions, type FillBatch } from './backfill';
import type { PlainTables } from './bulk-sql';
import { COMPANY_COLUMN } from './company-scope';
import type { SqlFlavor } from './compiler';
import type { RunStep } from './migration-log';

/** Times are ISO text, flags are 0 or 1 and JSON is text, so rows copy between the databases. `?` allows null. */
export type ColumnType = 'text' | 'text?' | 'integer' | 'integer?';

export interface TableOptions<Column extends string> {
  /** What follows the company in the primary key. */
  key: Column[];
  /** Rows often pass a few hundred bytes, so SQLite should keep them apart from the key's tree. */
  wideRows?: boolean;
}

export interface IndexOptions {
  unique?: boolean;
  /** Makes a partial index. A query uses it only if it repeats the condition with literals (`sql.lit`). */
  where?: RawBuilder<SqlBool>;
  /** Leaves the company out, for a look-up that starts without one. */
  acrossCompanies?: boolean;
}

export type Migration = (schema: Schema) => Promise<void>;

/**
 * What a migration may do. Tables and indexes lead with the company. Each call is a step, and an upgrade that was cut
 * short skips the steps that it has taken. So a migration makes the same calls in the same order every time.
 */
export class Schema {
  readonly flavor: SqlFlavor;
  readonly #db: Kysely<PlainTables>;
  readonly #isSqlite: boolean;
  readonly #step: RunStep;

  constructor(db: Kysely<PlainTables>, flavor: SqlFlavor, step: RunStep) {
    this.flavor = flavor;
    this.#db = db;
    this.#isSqlite = flavor === 'sqlite';
    this.#step = step;
  }

  async table<Column extends string>(
    name: string,
    columns: Record<Column, ColumnType>,
    { key, wideRows = false }: TableOptions<NoInfer<Column>>,
  ): Promise<void> {
    let table = this.#db.schema
      .createTable(name)
      .addPrimaryKeyConstraint(`${name}_key`, [COMPANY_COLUMN, ...key] as never[]);
    for (const [column, type] of Object.entries<ColumnType>({ [COMPANY_COLUMN]: 'text', ...columns })) {
      table = table.addColumn(column, this.#dataType(type), nullability(type));
    }
    if (this.#isSqlite) table = table.modifyEnd(wideRows ? sql`strict` : sql`strict, without rowid`);
    await this.#step(() => table.execute());
  }

  /** A column may be followed by ` desc`. */
  async index(name: string, table: string, columns: string[], options: IndexOptions = {}): Promise<void> {
    let index = this.#db.schema
      .createIndex(name)
      .on(table)
      .columns(options.acrossCompanies ? columns : [COMPANY_COLUMN, ...columns]);
    if (options.unique) index = index.unique();
    if (options.where) index = index.where(options.where);
    await this.#step(() => index.execute());
  }

  /** Takes no time on either database. Existing rows hold `initial`, which a column that allows no null must have. */
  addColumn(table: string, column: string, type: 'text?' | 'integer?'): Promise<void>;
  addColumn(table: string, column: string, type: ColumnType, initial: string | number): Promise<void>;
  addColumn(table: string, column: string, type: ColumnType, initial?: string | number): Promise<void> {
    const addition = this.#db.schema
      .alterTable(table)
      .addColumn(column, this.#dataType(type), (added) =>
        nullability(type)(initial === undefined ? added : added.defaultTo(initial)),
      );
    return this.#step(() => addition.execute());
  }

  /** Drop the indexes that name it first. SQLite rewrites the table. */
  dropColumn(table: string, column: string): Promise<void> {
    return this.#step(() => this.#db.schema.alterTable(table).dropColumn(column).execute());
  }

  dropIndex(name: string): Promise<void> {
    return this.#step(() => this.#db.schema.dropIndex(name).execute());
  }

  /** Runs any other statement, across all companies. */
  execute(statement: RawBuilder<unknown>): Promise<void> {
    return this.#step(() => statement.execute(this.#db));
  }

  /** Hands a table's rows to `fill`, a few of one company at a time. Each row's changes are committed exactly once. */
  backfill<Row extends object>(table: string, options: BackfillOptions<Row>, fill: FillBatch<Row>): Promise<void> {
    return this.#step((step) => backfill(step, table, options, fill));
  }

  #dataType(type: ColumnType): RawBuilder<unknown> {
    if (type.startsWith('integer')) return this.#isSqlite ? sql`integer` : sql`bigint`;
    // Byte order, as in SQLite, so that sorting and index ranges agree.
    return this.#isSqlite ? sql`text` : sql`text collate "C"`;
  }
}

function nullability(type: ColumnType): (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder {
  return (column) => (type.endsWith('?') ? column : column.notNull());
}
