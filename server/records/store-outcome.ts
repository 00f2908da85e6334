import {
  lastEvent,
  pendingApprovals,
  SEGMENT_OF,
  type Approval,
  type Flow,
  type FlowContext,
  type Outcome,
} from '@form-approval/core';
import { sql, type Compilable } from 'kysely';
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

  // Holders go in as one list, so that a role of thousands stays within the databases' limits on parameters.
  const holdersByPosition = (tasks: Approval[]): [string, string[]][] => {
    const groups = new Map<string, string[]>();
    for (const task of tasks) {
      const position = taskPosition(task, urgent);
      if (!groups.has(position)) groups.set(position, []);
      groups.get(position)?.push(task.approverId);
    }
    return [...groups];
  };
  return [
    ...holdersByPosition(ended).map(([position, holderIds]) =>
      tx.deleteFrom('tasks').where(tx.isAmong('approverId', holderIds)).where('position', '=', position),
    ),
    ...holdersByPosition(begun).map(([position, holderIds]) =>
      tx
        .insertInto('tasks')
        .columns(['approverId', 'position', 'recordId'])
        .expression(
          tx
            .selectFrom('users')
            .select(['users.id', sql.val(position).as('position'), sql.val(after.id).as('recordId')])
            .where(tx.isAmong('users.id', holderIds)),
        ),
    ),
  ];
}
