import { sql, type Kysely } from 'kysely';
import type { PlainTables } from './bulk-sql';
import { MIGRATIONS_TABLE } from './migration-log';
import { openStore } from './open-store';
import { pagesOf } from './pages';
import type { UnscopedDb } from './store';

interface TableShape {
  name: string;
  key: string[];
  columns: string[];
}

/**
 * Read from an empty database, so that a new table is copied without being listed. The search index, and the `rowid`
 * by which SQLite's finds its entries, are left out: the target indexes the entries as they arrive.
 */
async function tableShapes(): Promise<TableShape[]> {
  const blank = await openStore({ kind: 'memory' });
  const { rows } = await sql<{ shape: string }>`
    select json_object(
      'name', tables.name,
      'key', json((
        select json_group_array(parts.name order by parts.seqno)
        from pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as parts
        where indexes.origin in ('pk', 'u'))),
      'columns', json((select json_group_array(name) from pragma_table_info(tables.name) where name <> 'rowid'))
    ) as shape
    from pragma_table_list as tables
    where tables.type = 'table' and tables.name not like 'sqlite%' and tables.name <> ${MIGRATIONS_TABLE}`.execute(
    blank.unscoped,
  );
  await blank.close();
  return rows.map(({ shape }) => JSON.parse(shape) as TableShape);
}

/** Copies every row between two fully migrated databases of either kind, a page at a time. */
export async function copyDatabase(source: UnscopedDb, target: UnscopedDb): Promise<void> {
  const [from, to] = [source, target] as unknown as [Kysely<PlainTables>, Kysely<PlainTables>];
  for (const { name, key, columns } of await tableShapes()) {
    const pages = pagesOf(from.selectFrom(name).select(columns), key);
    for await (const page of pages) await to.insertInto(name).values(page).execute();
  }
}
