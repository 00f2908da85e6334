import type { TemplateDefinition } from '@form-approval/core';
import type { BackfillDb } from '../backfill';

export interface OnTemplate {
  templateId: string;
  templateVersion: number;
}

/** Gives a backfill each record's version of its template. It holds one company's versions at a time. */
export function templateReader(): (db: BackfillDb, record: OnTemplate) => Promise<TemplateDefinition> {
  let held = { companyId: '', versions: new Map<string, TemplateDefinition>() };
  return async (db, { templateId, templateVersion }) => {
    if (held.companyId !== db.companyId) held = { companyId: db.companyId, versions: new Map() };
    const key = `${templateId} ${templateVersion}`;
    let template = held.versions.get(key);
    if (!template) {
      const { definition } = await db
        .selectFrom('templateVersions')
        .select('definition')
        .where('templateId', '=', templateId)
        .where('version', '=', templateVersion)
        .executeTakeFirstOrThrow();
      template = JSON.parse(String(definition)) as TemplateDefinition;
      held.versions.set(key, template);
    }
    return template;
  };
}
