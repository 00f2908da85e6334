import { sql, type ColumnDefinitionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { COMPANY_COLUMN } from './company-scope';
import type { SqlFlavor } from './compiler';
import type { UnscopedDb } from './store';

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

/** What a migration may do. Tables and indexes lead with the company. */
export class Schema {
  readonly #db: UnscopedDb;
  readonly #isSqlite: boolean;

  constructor(db: UnscopedDb, flavor: SqlFlavor) {
    this.#db = db;
    this.#isSqlite = flavor === 'sqlite';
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
    await table.execute();
  }

  /** A column may be followed by ` desc`. */
  async index(name: string, table: string, columns: string[], options: IndexOptions = {}): Promise<void> {
    let index = this.#db.schema
      .createIndex(name)
      .on(table)
      .columns(options.acrossCompanies ? columns : [COMPANY_COLUMN, ...columns]);
    if (options.unique) index = index.unique();
    if (options.where) index = index.where(options.where);
    await index.execute();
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
