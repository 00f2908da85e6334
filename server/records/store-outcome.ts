import { isCopied, lastEvent, SEGMENT_OF, type FlowContext, type Outcome } from '@form-approval/core';
import { prepared, type Placeholders, type Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import { announce } from './announce';
import { sendCopies } from './copies';
import { flowColumns } from './flow-summary';
import { participantWrites } from './participant-writes';
import { laterPosition, waitingPosition } from './positions';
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
  const after = { ...record, flow, commentCount, position: columns.position ?? record.position };
  const isStatusChanged = flow.status !== before.status;

  await tx.applyAll([
    updateRecord(tx, {
      id,
      version,
      commentCount,
      updatedAt: context.now,
      ...columns,
      // SQLite rewrites an index whenever its column is set, changed or not.
      ...(isStatusChanged && statusColumns(after, context)),
      ...(isFlowChanged && { ...flowColumns(flow), waitingPosition: waitingPosition(flow, context.directory) }),
    }),
    ...sideEvents.map((event) => sideEventWrite(tx, id, event)),
    ...(isFlowChanged ? taskWrites(tx, record, flow) : []),
    ...participantWrites(tx, record, flowEvents, context),
    ...announce(tx, record, outcome, context),
  ]);
  if (isStatusChanged && isCopied(flow, record.template)) await sendCopies(tx, after, context);
  return after;
}

function statusColumns({ flow, position }: StoredRecord, context: FlowContext): Partial<RecordRow> {
  const { status, closedAt } = flow;
  const started = status === 'approved' && lastEvent(flow, 'submitted');
  const approvedInMs = started && closedAt ? Date.parse(closedAt) - Date.parse(started.at) : null;
  const closedPosition = closedAt ? laterPosition(position, context) : null;
  return { status, segment: SEGMENT_OF[status], approvedInMs, closedPosition };
}
