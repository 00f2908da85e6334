import { sql, type Compilable, type InsertQueryBuilder, type InsertResult, type Kysely, type RawBuilder } from 'kysely';
import type { SqlFlavor } from './compiler';
import { Placeholder } from './placeholder';

export type PlainRow = Record<string, string | number | null>;
export type PlainTables = Record<string, PlainRow>;
export type TextList = readonly string[] | Placeholder<readonly string[]>;

/** An `in` whose list is one parameter, so that any length is one prepared statement. */
export function isAmong(flavor: SqlFlavor, column: string, values: TextList): RawBuilder<boolean> {
  const reference = sql.ref(column);
  if (!(values instanceof Placeholder) && values.length === 1) return sql`${reference} = ${values[0]}`;
  return flavor === 'sqlite'
    ? sql`${reference} in (select value from json_each(${sql.val(values)}))`
    : sql`${reference} = any(${sql.val(values)})`;
}

/** An `in` that no index serves, so that it cannot draw the planner away from the index that a query is meant for. */
export function isAmongUnindexed(flavor: SqlFlavor, column: string, values: readonly string[]): RawBuilder<boolean> {
  const reference = sql.ref(column);
  // Under `is true`, PostgreSQL hashes the list once, and does not make a join of it.
  return flavor === 'sqlite'
    ? sql`+${reference} in (select value from json_each(${sql.val(values)}))`
    : sql`(${reference} in (select unnest(${sql.val(values)}::text[]))) is true`;
}

/** The rows travel as one JSON parameter, which is several times quicker than a parameter for each value. */
export function bulkInsert(
  db: Kysely<PlainTables>,
  flavor: SqlFlavor,
  { table, rows }: { table: string; rows: readonly PlainRow[] },
): InsertQueryBuilder<PlainTables, string, InsertResult> {
  const isSqlite = flavor === 'sqlite';
  const columns = Object.keys(rows[0] ?? {});
  const json = JSON.stringify(rows);
  const source = isSqlite ? sql`jsonb_each(${json})` : sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
  const values = db
    .selectFrom(source.as('given'))
    .select(columns.map((column) => (isSqlite ? sql`value ->> ${sql.lit(column)}` : sql.ref(column)).as(column)))
    // Without a `where`, SQLite reads an `on conflict` that follows as part of a join.
    .where(sql.lit(true));
  return db.insertInto(table).columns(columns).expression(values);
}

export function bulkUpsert(
  db: Kysely<PlainTables>,
  flavor: SqlFlavor,
  { table, key, rows }: { table: string; key: string; rows: PlainRow[] },
): Compilable {
  const replaced = Object.keys(rows[0] ?? {})
    .filter((column) => column !== key)
    .map((column) => [column, sql.ref<string>(`excluded.${column}`)] as const);
  return bulkInsert(db, flavor, { table, rows }).onConflict((conflict) =>
    conflict.column(key).doUpdateSet(Object.fromEntries(replaced)),
  );
}
