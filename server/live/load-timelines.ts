import {
  canViewRecord,
  takesPart,
  type Directory,
  type Flow,
  type RecordEvent,
  type Template,
} from '@form-approval/core';
import type { CompanyDb } from '../db';
import type { Services } from '../services';
import { findCurrent, mayBrowse } from '../templates/find-templates';

export interface TimelineRequest {
  userId: string;
  recordId: string;
}

/**
 * For each request, the record's timeline, or nothing if it is gone or the user may not see it. The records take one
 * query, which leaves their values unread, and each browsed template one more.
 */
export async function loadTimelines(
  services: Services,
  companyId: string,
  requests: readonly TimelineRequest[],
): Promise<(RecordEvent[] | undefined)[]> {
  const db = services.store.read(companyId);
  const rows = await db
    .selectFrom('records')
    .select(['id', 'templateId', 'browsable', 'flow'])
    .where(db.isAmong('id', [...new Set(requests.map(({ recordId }) => recordId))]))
    .execute();
  const records = new Map(rows.map((row) => [row.id, { ...row, flow: JSON.parse(row.flow) as Flow }]));
  const isInBrowseScope = browseCheck(services, db);

  return Promise.all(
    requests.map(async ({ userId, recordId }) => {
      const record = records.get(recordId);
      if (!record) return undefined;
      const { flow, templateId, browsable } = record;
      const inBrowseScope = !takesPart(flow, userId) && (await isInBrowseScope(templateId, userId));
      return canViewRecord(flow, userId, { inBrowseScope, confidential: !browsable }) ? flow.timeline : undefined;
    }),
  );
}

/** Loads the directory and each template once, and only if asked. */
function browseCheck(services: Services, db: CompanyDb): (templateId: string, userId: string) => Promise<boolean> {
  const templates = new Map<string, Promise<Template | undefined>>();
  let people: Promise<Directory> | undefined;
  return async (templateId, userId) => {
    if (!templates.has(templateId)) templates.set(templateId, findCurrent(services, db, templateId));
    const [current, directory] = await Promise.all([
      templates.get(templateId),
      (people ??= services.directories.of(db)),
    ]);
    const user = directory.present(userId);
    return current !== undefined && user !== undefined && mayBrowse(current, user, directory);
  };
}
