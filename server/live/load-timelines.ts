import { hasTakenPart, type Directory, type Flow, type RecordEvent, type Template } from '@form-approval/core';
import type { CompanyDb } from '../db';
import { loadSideEvents, withSideEvents, type StoredHistory } from '../records/side-events';
import { flowFrom, mayView } from '../records/stored-record';
import type { Services } from '../services';
import { findCurrent } from '../templates/find-templates';

export interface TimelineRequest {
  userId: string;
  recordId: string;
  seenSeq: number;
}

interface FollowedRecord {
  flow: Flow;
  templateId: string;
  templateVersion: number;
}

/**
 * For each request, the end of the record's timeline from `seenSeq` or earlier, or nothing if the record is gone or the
 * user may not see it. The records take one query, which leaves their values unread, and each browsed template one more.
 */
export async function loadTimelines(
  services: Services,
  companyId: string,
  requests: readonly TimelineRequest[],
): Promise<(RecordEvent[] | undefined)[]> {
  const db = services.store.read(companyId);
  const rows = await db
    .selectFrom('records')
    .select(['id', 'templateId', 'templateVersion', 'browsable', 'version', 'commentCount', 'flow'])
    .where(db.isAmong('id', [...new Set(requests.map(({ recordId }) => recordId))]))
    .execute();
  const records = new Map(rows.map((row) => [row.id, { ...row, flow: flowFrom(row) }]));
  const mayView = viewCheck(services, db);
  const timelines = new Map<string, RecordEvent[]>();
  // The follower who is furthest behind decides how much is read.
  for (const { recordId, seenSeq } of [...requests].sort((a, b) => a.seenSeq - b.seenSeq)) {
    const record = records.get(recordId);
    if (record && !timelines.has(recordId)) timelines.set(recordId, await eventsAfter(db, record, seenSeq));
  }

  return Promise.all(
    requests.map(async ({ userId, recordId }) => {
      const record = records.get(recordId);
      if (!record) return undefined;
      const { flow, browsable } = record;
      // The usual follower needs neither the directory nor a template.
      const isAllowed = (browsable === 1 && hasTakenPart(flow, userId)) || (await mayView(record, userId));
      return isAllowed ? timelines.get(recordId) : undefined;
    }),
  );
}

async function eventsAfter(db: CompanyDb, record: StoredHistory, afterSeq: number): Promise<RecordEvent[]> {
  const { flow } = record;
  const timeline = flow.timeline.filter(({ seq }) => seq > afterSeq);
  if (afterSeq + timeline.length >= flow.version) return timeline;
  return withSideEvents({ ...flow, timeline }, await loadSideEvents(db, record, { afterSeq })).timeline;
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
    const template = await services.templates.version(db, templateId, templateVersion);
    return mayView({ user, directory }, { flow, template }, current);
  };
}
