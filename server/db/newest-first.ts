import type { Page } from '@form-approval/core/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables';

/** One page of rows whose ids come from `orderedId`. */
export async function newestFirst<Table extends keyof Tables, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: { cursor?: string; limit: number },
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const remaining = cursor ? query.where(sql<boolean>`id < ${cursor}`) : query;
  const rows = await remaining
    .orderBy(sql`id`, 'desc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit) as Row[];
  return { items: page.map(present), nextCursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null };
}
