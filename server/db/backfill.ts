import { CompiledQuery, Kysely, sql, type RawBuilder, type SqlBool } from 'kysely';
import { bulkInsert, type PlainRow, type PlainTables } from './bulk-sql';
import { COMPANY_COLUMN, CompanyScope } from './company-scope';
import { dialectOver } from './dialect';
import type { MigrationConnection, Step } from './migration-log';
import { keyOf, pagesOf } from './pages';

export interface BackfillOptions<Row> {
  /** What follows the company in the table's primary key. */
  key: (keyof Row & string)[];
  /** The other columns to read. */
  read: (keyof Row & string)[];
  where?: RawBuilder<SqlBool>;
  /** What the progress report calls the rows, if not by their table's name. */
  label?: string;
}

type Connection = Pick<MigrationConnection, 'flavor' | 'run'>;

export type FillBatch<Row> = (rows: Row[], db: BackfillDb) => Promise<unknown>;

/** One company's handle in a migration. It has no table types, since those describe only the latest schema. */
export class BackfillDb extends Kysely<PlainTables> {
  readonly companyId: string;
  readonly #connection: Connection;

  constructor(connection: Connection, companyId: string) {
    super({ dialect: dialectOver(connection.run, connection.flavor, new CompanyScope(companyId)) });
    this.companyId = companyId;
    this.#connection = connection;
  }

  /** The rows all have the same columns. */
  async insertAll(table: string, rows: readonly PlainRow[]): Promise<void> {
    const [first] = rows;
    if (!first) return;
    const { flavor, run } = this.#connection;
    if (flavor === 'postgres') {
      await bulkInsert(this, flavor, { table, rows }).execute();
      return;
    }
    // SQLite has no round trips to save, and binds a wide row faster than it reads one from JSON.
    const columns = Object.keys(first);
    const insert = this.insertInto(table).values(first).compile();
    for (const row of rows) await run({ ...insert, parameters: [this.companyId, ...keyOf(row, columns)] });
  }

  /** Finds each row by its `key` columns, and sets its other columns. The rows all have the same columns. */
  async updateAll(table: string, key: readonly string[], rows: readonly PlainRow[]): Promise<void> {
    const changed = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
    if (changed.length === 0) return;
    const { flavor, run } = this.#connection;
    const valueOf = (column: string): string => (flavor === 'sqlite' ? '?' : `given."${column}"`);
    const update = `update "${table}" set ${changed.map((column) => `"${column}" = ${valueOf(column)}`).join()}`;
    const matches = key.map((column) => ` and "${table}"."${column}" = ${valueOf(column)}`).join('');
    const company = `"${table}"."${COMPANY_COLUMN}"`;

    if (flavor === 'postgres') {
      const text = `${update} from json_populate_recordset(null::"${table}", $1) as given where ${company} = $2${matches}`;
      await run(CompiledQuery.raw(text, [JSON.stringify(rows), this.companyId]));
      return;
    }
    const text = `${update} where ${company} = ?${matches}`;
    for (const row of rows)
      await run(CompiledQuery.raw(text, [...keyOf(row, changed), this.companyId, ...keyOf(row, key)]));
  }
}

export async function backfill<Row>(
  { connection, db, resumeFrom, checkpoint }: Step,
  table: string,
  { key, read, where = sql.lit(true), label = table }: BackfillOptions<Row>,
  fill: FillBatch<Row>,
): Promise<void> {
  const wanted = db.selectFrom(table).where(sql<SqlBool>`(${where})`);
  const { total } = await wanted.select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow();
  if (total === 0) return;
  // Without statistics, as after a restore, PostgreSQL may scan the whole table for each batch.
  if (connection.flavor === 'postgres') await sql`analyze ${sql.table(table)}`.execute(db);

  const wholeKey = [COMPANY_COLUMN, ...key];
  const columns: string[] = [...new Set([...wholeKey, ...read])];
  let rowsDone = resumeFrom?.rowsDone ?? 0;
  for await (const page of pagesOf(wanted.select(columns), wholeKey, resumeFrom?.lastKey)) {
    for (const companyId of new Set(page.map((row) => String(row[COMPANY_COLUMN])))) {
      const rows = page.filter((row) => row[COMPANY_COLUMN] === companyId);
      await fill(rows as Row[], new BackfillDb(connection, companyId));
    }
    rowsDone += page.length;
    const progress = `${rowsDone} of ${Math.max(total, rowsDone)} ${label}`;
    await checkpoint({ lastKey: keyOf(page.at(-1) ?? {}, wholeKey), rowsDone }, progress);
  }
}
