import {
  lastEvent,
  pendingApprovals,
  SEGMENT_OF,
  type Approval,
  type Flow,
  type FlowContext,
  type Outcome,
} from '@form-approval/core';
import type { Compilable } from 'kysely';
import type { Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import { announce } from '../live/announce';
import { taskPosition, waitingPosition } from './positions';
import type { StoredRecord } from './stored-record';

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
    tx
      .updateTable('records')
      .set({
        ...columns,
        // SQLite rewrites an index whenever its column is set, changed or not.
        ...(flow.status !== before.status && statusColumns(flow)),
        waitingPosition: waitingPosition(flow, context.directory),
        updatedAt: context.now,
        flow: JSON.stringify(flow),
      })
      .where('id', '=', flow.id),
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

/** Keeps To Do equal to the pending approvals. */
function taskWrites(tx: Tx, { flow: before, urgent }: StoredRecord, after: Flow): Compilable[] {
  // Keyed by row: someone on two steps may get the second within the same millisecond, and so keep the row.
  const rowsOf = (flow: Flow): Map<string, Approval> =>
    new Map(pendingApprovals(flow).map((task) => [task.approverId + task.assignedAt, task]));
  const [was, is] = [rowsOf(before), rowsOf(after)];
  const ended = [...was].filter(([key]) => !is.has(key)).map(([, task]) => task);
  const begun = [...is].filter(([key]) => !was.has(key)).map(([, task]) => task);

  const holdersByPosition = new Map<string, string[]>();
  for (const task of ended) {
    const position = taskPosition(task, urgent);
    holdersByPosition.set(position, [...(holdersByPosition.get(position) ?? []), task.approverId]);
  }
  const deletes = Array.from(holdersByPosition, ([position, holderIds]) =>
    tx.deleteFrom('tasks').where(tx.isAmong('approverId', holderIds)).where('position', '=', position),
  );
  const rows = begun.map((task) => ({
    approverId: task.approverId,
    position: taskPosition(task, urgent),
    recordId: task.recordId,
  }));
  return rows.length > 0 ? [...deletes, tx.insertInto('tasks').values(rows)] : deletes;
}
