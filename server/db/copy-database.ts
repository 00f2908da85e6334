import { sql, type Kysely } from 'kysely';
import type { PlainTables } from './bulk-sql';
import { MIGRATIONS_TABLE } from './migration-log';
import { openStore } from './open-store';
import { pagesOf } from './pages';
import type { UnscopedDb } from './store';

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

/** Copies every row between two fully migrated databases of either kind, a page at a time. */
export async function copyDatabase(source: UnscopedDb, target: UnscopedDb): Promise<void> {
  const [from, to] = [source, target] as unknown as [Kysely<PlainTables>, Kysely<PlainTables>];
  for (const [table, key] of await primaryKeys()) {
    const pages = pagesOf(from.selectFrom(table).selectAll(), key);
    for await (const page of pages) await to.insertInto(table).values(page).execute();
  }
}
