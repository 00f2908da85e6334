import { sql, type RawBuilder } from 'kysely';
import type { CompanyDb } from './handles';

/** The index puts this much of the company's id before each word, so that a search reads no other company's words. */
const TAG_LENGTH = 8;

/** Whether each of these words starts one of a search entry's. It reads the entry, and uses no index. */
export function hasWords({ flavor }: CompanyDb, words: readonly string[]): RawBuilder<boolean> {
  // A word holds only letters, marks and digits, so none is special in a pattern.
  if (flavor === 'postgres') return sql`words like all(${words.map((word) => `% ${word}%`)})`;
  const tests = words.map((word) => sql`instr(words, ${` ${word}`})`);
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** The positions of all the entries that have these words, in no order, or nothing if there are `limit` or more. */
export async function lookUpWords(
  db: CompanyDb,
  words: readonly string[],
  limit: number,
): Promise<string[] | undefined> {
  const tagged = words.map((word) => db.companyId.slice(0, TAG_LENGTH) + word);
  // Each hit is read through the scoped table, because two companies may have the same tag.
  const entries = db.selectFrom('searchEntries').select('position');
  let hits: { position: string | null }[];
  if (db.flavor === 'postgres') {
    const query = tagged.map((word) => `'${word}':*`).join(' & ');
    hits = await entries
      .where(sql<boolean>`"searchVector"("companyId", words) @@ ${query}::tsquery`)
      .limit(limit)
      .execute();
  } else {
    const query = tagged.map((word) => `"${word}"*`).join(' ');
    hits = await db
      .selectFrom(sql`"searchIndex"(${query})`.as('hit'))
      .select(entries.where(sql<boolean>`"searchEntries".rowid = hit.rowid`).as('position'))
      .limit(limit)
      .execute();
  }
  return hits.length < limit ? hits.flatMap(({ position }) => position ?? []) : undefined;
}
