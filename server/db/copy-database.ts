import { sql, type Kysely } from 'kysely';
import { MIGRATIONS_TABLE } from './migrate';
import { openStore } from './open-store';
import type { UnscopedDb } from './store';

type Row = Record<string, string | number | null>;
type AnyDb = Kysely<Record<string, Row>>;

/** Times the widest table's columns, it stays under both databases' limits on parameters. */
const ROWS_A_PAGE = 250;

/** Each table's primary key, read from an empty database, so that a new table is copied without being listed. */
async function primaryKeys(): Promise<Map<string, string[]>> {
  const blank = await openStore({ kind: 'memory' });
  const { rows } = await sql<{ name: string; key: string }>`
    select tables.name, json_group_array(columns.name order by columns.pk) as key
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name <> ${MIGRATIONS_TABLE} and columns.pk > 0
    group by tables.name`.execute(blank.unscoped);
  await blank.close();
  return new Map(rows.map(({ name, key }) => [name, JSON.parse(key) as string[]]));
}

async function* pagesOf(db: AnyDb, table: string, key: string[]): AsyncGenerator<Row[]> {
  const keyColumns = sql.join(key.map((column) => sql.id(column)));
  const first = db.selectFrom(table).selectAll().orderBy(keyColumns).limit(ROWS_A_PAGE);
  let page = await first.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    const lastKey = sql.join(key.map((column) => last[column]));
    page = await first.where(sql<boolean>`(${keyColumns}) > (${lastKey})`).execute();
  }
}

/** Copies every row between two fully migrated databases of either kind, a page at a time. */
export async function copyDatabase(source: UnscopedDb, target: UnscopedDb): Promise<void> {
  const [from, to] = [source, target] as unknown as [AnyDb, AnyDb];
  for (const [table, key] of await primaryKeys()) {
    for await (const page of pagesOf(from, table, key)) await to.insertInto(table).values(page).execute();
  }
}
