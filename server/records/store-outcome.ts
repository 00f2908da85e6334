import { lastEvent, SEGMENT_OF, type Flow, type FlowContext, type Outcome } from '@form-approval/core';
import { prepared, type Placeholders, type Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import { announce } from './announce';
import { flowColumns } from './flow-summary';
import { participantWrites } from './participant-writes';
import { waitingPosition } from './positions';
import { isSideEvent, sideEventWrite } from './side-events';
import type { StoredRecord } from './stored-record';
import { taskWrites } from './task-writes';

const updateRecord = prepared((db, { id, ...columns }: Placeholders<Partial<RecordRow> & { id: string }>) =>
  db.updateTable('records').set(columns).where('id', '=', id),
);

/**
 * Writes all that an action changed, in one round trip. `record` has the flow as it was before the action, and
 * `columns` is whatever else the action sets on its row.
 */
export async function storeOutcome(
  tx: Tx,
  record: StoredRecord,
  outcome: Outcome,
  context: FlowContext,
  columns: Partial<RecordRow> = {},
): Promise<StoredRecord> {
  const before = record.flow;
  const { id, version } = outcome.flow;
  const sideEvents = outcome.events.filter(isSideEvent);
  const flowEvents = outcome.events.filter((event) => !isSideEvent(event));
  const isFlowChanged = flowEvents.length > 0;
  const flow = isFlowChanged
    ? { ...outcome.flow, timeline: [...before.timeline, ...flowEvents] }
    : { ...before, version };
  const commentCount = record.commentCount + sideEvents.filter(({ type }) => type === 'commented').length;

  await tx.applyAll([
    updateRecord(tx, {
      id,
      version,
      commentCount,
      updatedAt: context.now,
      ...columns,
      // SQLite rewrites an index whenever its column is set, changed or not.
      ...(flow.status !== before.status && statusColumns(flow)),
      ...(isFlowChanged && { ...flowColumns(flow), waitingPosition: waitingPosition(flow, context.directory) }),
    }),
    ...sideEvents.map((event) => sideEventWrite(tx, id, event)),
    ...(isFlowChanged ? taskWrites(tx, record, flow) : []),
    ...participantWrites(tx, record, flowEvents),
    ...announce(tx, record, outcome, context),
  ]);
  return { ...record, flow, commentCount };
}

function statusColumns(flow: Flow): Partial<RecordRow> {
  const { status, closedAt } = flow;
  const started = status === 'approved' && lastEvent(flow, 'submitted');
  const approvedInMs = started && closedAt ? Date.parse(closedAt) - Date.parse(started.at) : null;
  return { status, segment: SEGMENT_OF[status], approvedInMs };
}
