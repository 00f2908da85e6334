import {
  canViewRecord,
  hasTakenPart,
  routingOf,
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

interface FollowedRecord {
  flow: Flow;
  templateId: string;
  templateVersion: number;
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
    .select(['id', 'templateId', 'templateVersion', 'browsable', 'flow'])
    .where(db.isAmong('id', [...new Set(requests.map(({ recordId }) => recordId))]))
    .execute();
  const records = new Map(rows.map((row) => [row.id, { ...row, flow: JSON.parse(row.flow) as Flow }]));
  const mayView = viewCheck(services, db);

  return Promise.all(
    requests.map(async ({ userId, recordId }) => {
      const record = records.get(recordId);
      if (!record) return undefined;
      const { flow, browsable } = record;
      // The usual follower needs neither the directory nor a template.
      const isAllowed = (browsable === 1 && hasTakenPart(flow, userId)) || (await mayView(record, userId));
      return isAllowed ? flow.timeline : undefined;
    }),
  );
}

/** Loads the directory and each template once, and only if asked. */
function viewCheck(services: Services, db: CompanyDb): (record: FollowedRecord, userId: string) => Promise<boolean> {
  const templates = new Map<string, Promise<Template | undefined>>();
  let people: Promise<Directory> | undefined;
  return async ({ flow, templateId, templateVersion }, userId) => {
    if (!templates.has(templateId)) templates.set(templateId, findCurrent(services, db, templateId));
    const [current, directory] = await Promise.all([
      templates.get(templateId),
      (people ??= services.directories.of(db)),
    ]);
    const user = directory.present(userId);
    if (!current || !user) return false;
    const routing = routingOf(flow, await services.templates.version(db, templateId, templateVersion), directory);
    return canViewRecord(flow, userId, routing, mayBrowse(current, user, directory));
  };
}
