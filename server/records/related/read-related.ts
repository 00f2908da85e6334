import { referencesIn, type Template, type Values } from '@form-approval/core';
import type { RelatedForm } from '@form-approval/core/api';
import type { CompanyDb } from '../../db';
import type { Services } from '../../services';
import { largeRowsAt } from '../lists/page';
import { flowFrom, isVisible, type StoredRecord, type Viewer } from '../stored-record';

const COLUMNS = ['id', 'templateId', 'templateVersion', 'serialNo', 'version', 'flow'] as const;

export interface RelatedRecord extends Omit<RelatedForm, 'title'> {
  template: Template;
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
  for await (const row of largeRowsAt(db, ids, COLUMNS)) {
    const flow = flowFrom(row);
    const template = await services.templates.version(db, row.templateId, row.templateVersion);
    const canOpen = await isVisible(services, db, viewer, { flow, template });
    related.push({ id: row.id, template, serialNo: row.serialNo ?? undefined, status: flow.status, canOpen });
  }
  return related;
}

/** A confidential form's template is itself a secret from those who cannot open it. */
export function presentRelated({ template, ...related }: RelatedRecord): RelatedForm {
  return { ...related, title: template.confidential && !related.canOpen ? 'Confidential form' : template.name };
}
