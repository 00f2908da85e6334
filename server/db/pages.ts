import { sql, type SelectQueryBuilder } from 'kysely';
import type { PlainRow, PlainTables } from './bulk-sql';

/** Times the widest table's columns, it stays under both databases' limits on parameters. */
const ROWS_A_PAGE = 250;

export type KeyValues = PlainRow[string][];

export function keyOf(row: PlainRow, key: readonly string[]): KeyValues {
  return key.map((column) => row[column] ?? null);
}

/** Reads any number of rows in flat memory, in the order of a unique `key` that the query selects. */
export async function* pagesOf(
  query: SelectQueryBuilder<PlainTables, string, PlainRow>,
  key: readonly string[],
  startAfter?: KeyValues,
): AsyncGenerator<PlainRow[]> {
  const keyColumns = sql.join(key.map((column) => sql.id(column)));
  const first = query.orderBy(keyColumns).limit(ROWS_A_PAGE);
  const pageAfter = (values?: KeyValues): Promise<PlainRow[]> =>
    (values ? first.where(sql<boolean>`(${keyColumns}) > (${sql.join(values)})`) : first).execute();

  let page = await pageAfter(startAfter);
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await pageAfter(keyOf(last, key));
  }
}
