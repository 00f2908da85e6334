import { pendingApprovals, type Approval, type Flow } from '@form-approval/core';
import type { Compilable } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';
import { taskPosition } from './positions';
import type { StoredRecord } from './stored-record';

/** Holders go in as one list, so that a role of thousands stays within the databases' limits on parameters. */
interface TaskGroup {
  recordId: string;
  position: string;
  holderIds: string[];
}

const deleteTasks = prepared((db, { position, holderIds }: Placeholders<TaskGroup>) =>
  db.deleteFrom('tasks').where(db.isAmong('approverId', holderIds)).where('position', '=', position),
);

const insertTasks = prepared((db, { recordId, position, holderIds }: Placeholders<TaskGroup>) =>
  db
    .insertInto('tasks')
    .columns(['approverId', 'position', 'recordId'])
    .expression(
      db
        .selectFrom('users')
        .select(['users.id', position.as('position'), recordId.as('recordId')])
        .where(db.isAmong('users.id', holderIds)),
    ),
);

/** Keeps To Do equal to the pending approvals. */
export function taskWrites(tx: Tx, { flow: before, urgent }: StoredRecord, after: Flow): Compilable[] {
  const [was, is] = [pendingByRow(before), pendingByRow(after)];
  const ended = [...was].filter(([key]) => !is.has(key)).map(([, task]) => task);
  const begun = [...is].filter(([key]) => !was.has(key)).map(([, task]) => task);
  return [
    ...grouped(ended, urgent).map((group) => deleteTasks(tx, group)),
    ...grouped(begun, urgent).map((group) => insertTasks(tx, group)),
  ];
}

/** Someone on two steps may get the second within the same millisecond, and so keep the row. */
function pendingByRow(flow: Flow): Map<string, Approval> {
  return new Map(pendingApprovals(flow).map((task) => [task.approverId + task.assignedAt, task]));
}

function grouped(tasks: Approval[], urgent: boolean): TaskGroup[] {
  const groups = new Map<string, TaskGroup>();
  for (const task of tasks) {
    const position = taskPosition(task, urgent);
    if (!groups.has(position)) groups.set(position, { recordId: task.recordId, position, holderIds: [] });
    groups.get(position)?.holderIds.push(task.approverId);
  }
  return [...groups.values()];
}
