import { lastEvent, SEGMENT_OF, type Flow, type FlowContext, type Outcome } from '@form-approval/core';
import { prepared, type Placeholders, type Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import { announce } from './announce';
import { waitingPosition } from './positions';
import type { StoredRecord } from './stored-record';
import { taskWrites } from './task-writes';

const updateRecord = prepared((db, { id, ...columns }: Placeholders<Partial<RecordRow> & { id: string }>) =>
  db.updateTable('records').set(columns).where('id', '=', id),
);

/**
 * Writes all that an action changed, in one round trip. `record` is as it was before the action, and `columns` is
 * whatever else the action sets on its row.
 */
export async function storeOutcome(
  tx: Tx,
  record: StoredRecord,
  outcome: Outcome,
  context: FlowContext,
  columns: Partial<RecordRow> = {},
): Promise<StoredRecord> {
  const before = record.flow;
  const { flow } = outcome;
  await tx.applyAll([
    updateRecord(tx, {
      id: flow.id,
      ...columns,
      // SQLite rewrites an index whenever its column is set, changed or not.
      ...(flow.status !== before.status && statusColumns(flow)),
      waitingPosition: waitingPosition(flow, context.directory),
      updatedAt: context.now,
      flow: JSON.stringify(flow),
    }),
    ...taskWrites(tx, record, flow),
    ...announce(tx, record, outcome, context),
  ]);
  return { ...record, flow };
}

function statusColumns(flow: Flow): Partial<RecordRow> {
  const { status, closedAt } = flow;
  const started = status === 'approved' && lastEvent(flow, 'submitted');
  const approvedInMs = started && closedAt ? Date.parse(closedAt) - Date.parse(started.at) : null;
  return { status, segment: SEGMENT_OF[status], approvedInMs };
}
