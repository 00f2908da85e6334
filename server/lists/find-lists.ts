import { notFound, type ListItem, type ListSummary, type SharedList } from '@form-approval/core';
import type { CompanyDb } from '../db';
import type { ListRow } from '../db/tables/lists';

const SUMMARY_COLUMNS = ['id', 'name', 'revision', 'updatedAt', 'itemCount', 'columnNames', 'digest'] as const;

function summaryFrom(row: Omit<ListRow, 'items'>): ListSummary {
  return { ...row, columnNames: JSON.parse(row.columnNames) as string[] };
}

export async function listSummaries(db: CompanyDb): Promise<ListSummary[]> {
  const rows = await db.selectFrom('lists').select(SUMMARY_COLUMNS).execute();
  return rows.map(summaryFrom).sort((a, b) => a.name.localeCompare(b.name));
}

export async function loadList(db: CompanyDb, id: string): Promise<SharedList> {
  const row = await db
    .selectFrom('lists')
    .select(SUMMARY_COLUMNS)
    .select('items')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('list');
  return { ...summaryFrom(row), items: JSON.parse(row.items) as ListItem[] };
}
