import { referencesIn, type Values } from '@form-approval/core';
import type { RelatedForm } from '@form-approval/core/api';
import type { CompanyDb } from '../../db';
import type { Services } from '../../services';
import { rowsAt } from '../lists/page';
import { isVisible, RECORD_COLUMNS, recordFrom, type StoredRecord, type Viewer } from '../stored-record';

export interface RelatedRecord extends StoredRecord {
  canOpen: boolean;
}

export function relatedIdsIn({ template }: StoredRecord, values: Values = {}): string[] {
  return [...new Set(referencesIn(template.fields, values, 'record').map(({ id }) => id))];
}

/** Takes ids or positions. It locks nothing, so two forms that name each other can be submitted at the same moment. */
export async function readRelated(
  services: Services,
  db: CompanyDb,
  viewer: Viewer,
  ids: string[],
): Promise<RelatedRecord[]> {
  const related = [];
  for (const row of await rowsAt(db, ids, ['id', ...RECORD_COLUMNS])) {
    const record = await recordFrom(services, db, row);
    related.push({ ...record, canOpen: await isVisible(services, db, viewer, record) });
  }
  return related;
}

/** A confidential form's template is itself a secret from those who cannot open it. */
export function presentRelated({ flow, template, serialNo, canOpen }: RelatedRecord): RelatedForm {
  const title = template.confidential && !canOpen ? 'Confidential form' : template.name;
  return { id: flow.id, title, serialNo, status: flow.status, canOpen };
}
