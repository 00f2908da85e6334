import type { Flow, Template } from '@form-approval/core';
import type { Page } from '@form-approval/core/api';
import type { CompanyDb } from '../../db';
import type { RecordRow } from '../../db/tables/forms';
import type { Services } from '../../services';
import { recordIdAt } from '../positions';

const LISTED_COLUMNS = [
  'id',
  'templateId',
  'templateVersion',
  'serialNo',
  'urgent',
  'revision',
  'updatedAt',
  'keyValues',
  'flow',
] as const;

/** A record without its values. */
export interface ListedRecord {
  row: Pick<RecordRow, (typeof LISTED_COLUMNS)[number]>;
  flow: Flow;
  template: Template;
}

/** Some columns of the records at these positions, in their order. */
export async function rowsAt<Column extends keyof RecordRow>(
  db: CompanyDb,
  positions: string[],
  columns: readonly (Column | 'id')[],
): Promise<Pick<RecordRow, Column | 'id'>[]> {
  const ids = positions.map(recordIdAt);
  if (ids.length === 0) return [];
  const query = db.selectFrom('records').select(columns).where(db.isAmong('id', ids));
  const rows = await query.$castTo<Pick<RecordRow, Column | 'id'>>().execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** `positions` holds one more than `limit` when there is a next page. */
export async function pageAt<Item>(
  { templates }: Services,
  db: CompanyDb,
  positions: string[],
  limit: number,
  present: (listed: ListedRecord) => Item,
): Promise<Page<Item>> {
  const items: Item[] = [];
  for (const row of await rowsAt(db, positions.slice(0, limit), LISTED_COLUMNS)) {
    const template = await templates.version(db, row.templateId, row.templateVersion);
    items.push(present({ row, flow: JSON.parse(row.flow) as Flow, template }));
  }
  return { items, nextCursor: positions.length > limit ? (positions[limit - 1] ?? null) : null };
}
