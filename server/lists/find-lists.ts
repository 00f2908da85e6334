import { notFound, type ListSummary } from '@form-approval/core';
import type { CompanyDb } from '../db';
import type { ListRow } from '../db/tables/lists';
import { JsonText } from '../http';

const SUMMARY_COLUMNS = ['id', 'name', 'revision', 'updatedAt', 'itemCount', 'columnNames', 'digest'] as const;

function summaryFrom(row: Omit<ListRow, 'items'>): ListSummary {
  return { ...row, columnNames: JSON.parse(row.columnNames) as string[] };
}

export async function listSummaries(db: CompanyDb): Promise<ListSummary[]> {
  const rows = await db.selectFrom('lists').select(SUMMARY_COLUMNS).execute();
  return rows.map(summaryFrom).sort((a, b) => a.name.localeCompare(b.name));
}

/** A `SharedList`, whose megabytes of items go out as they are stored. */
export function presentList(summary: ListSummary, itemsJson: string): JsonText {
  return new JsonText(`${JSON.stringify(summary).slice(0, -1)},"items":${itemsJson}}`);
}

export async function loadList(db: CompanyDb, id: string): Promise<JsonText> {
  const row = await db
    .selectFrom('lists')
    .select(SUMMARY_COLUMNS)
    .select('items')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('list');
  const { items, ...summary } = row;
  return presentList(summaryFrom(summary), items);
}
