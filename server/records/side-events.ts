import type { EventOfType, Flow, RecordEvent } from '@form-approval/core';
import type { Compilable } from 'kysely';
import { prepared, type CompanyDb, type Placeholders, type Tx } from '../db';
import type { TaskViewRow } from '../db/tables/forms';
import type { StoredRecord } from './stored-record';

// Comments and views move no form, and there may be thousands of them. So each is a row beside the flow, which is
// written without rewriting the flow and read only when it is wanted.

type SideEvent = EventOfType<'commented'> | EventOfType<'viewed'>;
export type StoredHistory = Pick<StoredRecord, 'flow' | 'commentCount'>;

interface Selection {
  afterSeq?: number;
  latestComments?: number;
  /** The tasks whose views are wanted. */
  approvalIds?: string[];
}

export function isSideEvent(event: RecordEvent): event is SideEvent {
  return event.type === 'commented' || event.type === 'viewed';
}

const insertView = prepared((db, row: Placeholders<TaskViewRow>) => db.insertInto('taskViews').values(row));

export function sideEventWrite(tx: Tx, recordId: string, event: SideEvent): Compilable {
  const row = { recordId, seq: event.seq, event: JSON.stringify(event) };
  return event.type === 'viewed'
    ? insertView(tx, { ...row, approvalId: event.approvalId })
    : tx.insertInto('comments').values({ ...row, id: event.commentId, authorId: event.actorId });
}

const eventFrom = (row: { event: string }): SideEvent => JSON.parse(row.event) as SideEvent;

/** By default, all of them up to the record's version. A record that has none costs no query. */
export async function loadSideEvents(
  db: CompanyDb,
  { flow, commentCount }: StoredHistory,
  { afterSeq = 0, latestComments = commentCount, approvalIds }: Selection = {},
): Promise<SideEvent[]> {
  const viewCount = flow.version - flow.timeline.length - commentCount;
  const select = async (table: 'comments' | 'taskViews', limit: number, ids?: string[]): Promise<SideEvent[]> => {
    if (limit === 0) return [];
    const query = db
      .selectFrom(table)
      .select('event')
      .where('recordId', '=', flow.id)
      .where((eb) => eb.between('seq', afterSeq + 1, flow.version));
    const wanted = ids ? query.where(db.isAmong('approvalId', ids)) : query;
    return (await wanted.orderBy('seq', 'desc').limit(limit).execute()).map(eventFrom);
  };
  const loaded = await Promise.all([
    select('comments', Math.min(latestComments, commentCount)),
    select('taskViews', viewCount, approvalIds),
  ]);
  return loaded.flat();
}

/** What a new comment depends on: any earlier one with its id, and one by each author, since they are told of it. */
export async function loadCommentContext(
  tx: Tx,
  { flow, commentCount }: StoredHistory,
  commentId: string,
): Promise<SideEvent[]> {
  if (commentCount === 0) return [];
  const thread = tx.selectFrom('comments').where('recordId', '=', flow.id);
  const wanted = thread
    .select((eb) => eb.fn.max('seq').as('seq'))
    .groupBy('authorId')
    .unionAll(thread.select('seq').where('id', '=', commentId));
  return (await thread.select('event').where('seq', 'in', wanted).execute()).map(eventFrom);
}

/** The flow with these events in their places on its timeline. */
export function withSideEvents(flow: Flow, events: SideEvent[]): Flow {
  if (events.length === 0) return flow;
  const viewTimes = new Map(events.flatMap((event) => (event.type === 'viewed' ? [[event.approvalId, event.at]] : [])));
  return {
    ...flow,
    approvals: flow.approvals.map((task) =>
      viewTimes.has(task.id) ? { ...task, viewedAt: viewTimes.get(task.id) } : task,
    ),
    timeline: [...flow.timeline, ...events].sort((a, b) => a.seq - b.seq),
  };
}
