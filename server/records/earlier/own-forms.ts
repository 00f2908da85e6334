import type { RecordStatus } from '@form-approval/core';
import type { CompanyDb } from '../../db';

interface OwnForms {
  applicantId: string;
  templateId: string;
  statuses: readonly RecordStatus[];
  count: number;
}

/** The ids of someone's forms of one template, newest first. */
export async function latestFormIds(
  db: CompanyDb,
  { applicantId, templateId, statuses, count }: OwnForms,
): Promise<string[]> {
  const rows = await db
    .selectFrom('records')
    .select('id')
    .where('applicantId', '=', applicantId)
    .where('templateId', '=', templateId)
    .where('status', 'in', statuses)
    .orderBy('position', 'desc')
    .limit(count)
    .execute();
  return rows.map(({ id }) => id);
}
