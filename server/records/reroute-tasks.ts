import { isDeepStrictEqual } from 'node:util';
import { rerouteTasks, type Directory, type FlowContext, type User } from '@form-approval/core';
import type { Tx } from '../db';
import { hasDepartmentMoved } from '../directory/department-moves';
import { enqueue, type Job } from '../jobs';
import type { Services } from '../services';
import { applyAction, contextFor } from './act-on-record';
import { forgetNotifications } from './announce';
import { recordIdAt, waitingPosition } from './positions';
import { positionsIn, type Selection } from './reroute-selection';
import { findRecord, type StoredRecord } from './stored-record';

const RECORDS_PER_CALL = 25;
/** A job's batches follow one another without a pause, so they are smaller, and no other write waits long for one. */
const RECORDS_PER_JOB = 10;

interface Batch {
  selection: Selection;
  /** Where the batch before ended. */
  after?: string;
}

/** Carries on a hand-over that is too large for the call that began it. Meanwhile the policy refuses lapsed tasks. */
export const rerouting: Job<Batch> = {
  name: 'reroute-tasks',
  run: ({ services, payload, commit }) =>
    // A first batch waits for the actions under way, which may still be giving tasks by the directory as it was.
    commit((tx) => rerouteBatches(services, tx, [payload], RECORDS_PER_JOB), {
      exclusive: payload.after === undefined,
    }),
};

/** Reroutes one batch of each selection, and leaves the rest to jobs. */
async function rerouteBatches(services: Services, tx: Tx, batches: Batch[], size = RECORDS_PER_CALL): Promise<void> {
  const ids = new Set<string>();
  for (const { selection, after = '' } of batches) {
    const positions = await positionsIn(tx, selection, after, size);
    for (const position of positions) ids.add(recordIdAt(position));
    if (positions.length === size) {
      await enqueue(tx, rerouting, { selection, after: positions.at(-1) }, { now: services.clock() });
    }
  }
  if (ids.size === 0) return;

  const directory = await services.directories.of(tx);
  const company = await tx.selectFrom('companies').select('timeZone').executeTakeFirstOrThrow();
  // One order of locking, so that two of these cannot deadlock.
  for (const id of [...ids].sort()) {
    const record = await findRecord(services, tx, id);
    if (record) await rerouteRecord(tx, record, contextFor(services, company, directory, record));
  }
}

async function rerouteRecord(tx: Tx, record: StoredRecord, context: FlowContext): Promise<void> {
  if ((await applyAction(tx, record, context, rerouteTasks)) !== record) return;
  // Even where no task could move, the form's readers and its place on the admins' list may have changed.
  const { flow } = record;
  const position = waitingPosition(flow, context.directory);
  const update = tx.updateTable('records').set({ waitingPosition: position }).where('id', '=', flow.id);
  await tx.applyAll([update.where('waitingPosition', '!=', position ?? ''), ...forgetNotifications(tx, flow, context)]);
}

/** For a day on which a person's absence begins or ends, when nothing is saved. */
export async function rerouteTasksOf(services: Services, tx: Tx, userId: string): Promise<void> {
  const holderIds = withDelegates([userId], [await services.directories.of(tx)]);
  await rerouteBatches(services, tx, [{ selection: { kind: 'held', holderIds } }]);
}

interface SavedPeople {
  before: Directory;
  after: Directory;
  /** Those whose rows were saved. */
  people: readonly User[];
  /** Whether the unit has the company to itself. */
  exclusive: boolean;
}

/** Call it in the unit that changes people or departments, after the change is saved. */
export async function rerouteAfterPeopleChange(services: Services, tx: Tx, saved: SavedPeople): Promise<void> {
  const { before, after, people, exclusive } = saved;
  const changed = people.filter((person) => affectsOwnTasks(before.people.get(person.id), person));
  // A department that moves may leave the part of the company that someone holds a role for.
  const scoped = hasDepartmentMoved(before, after) ? after.people.values().filter(({ roleScopes }) => roleScopes) : [];
  const changedIds = [...changed, ...scoped].map(({ id }) => id);
  // Any change may give a stuck form someone to ask, or change whom a confidential one is kept from.
  const batches: Batch[] = [
    { selection: { kind: 'stuck' } },
    { selection: { kind: 'confidential', status: 'in_review' } },
  ];
  if (changedIds.length > 0) {
    batches.push({ selection: { kind: 'held', holderIds: withDelegates(changedIds, [before, after]) } });
  }
  await rerouteBatches(services, tx, batches);
  // Actions that run alongside this unit do not see its change, so jobs look again once they have ended.
  if (!exclusive) for (const batch of batches) await enqueue(tx, rerouting, batch, { now: services.clock() });
}

function affectsOwnTasks(before: User | undefined, { status, away, roles, roleScopes }: User): boolean {
  if (!before) return false;
  const hasLostRole =
    before.roles.some((role) => !roles.includes(role)) || !isDeepStrictEqual(roleScopes, before.roleScopes);
  return hasLostRole || status !== before.status || !isDeepStrictEqual(away, before.away);
}

/** These people, those who name them as delegate, and the delegates of all these, who may have delegated in turn. */
function withDelegates(userIds: string[], directories: Directory[]): string[] {
  const given = new Set(userIds);
  const ids = new Set(userIds);
  for (const { id, away } of directories.flatMap(({ withAwayDates }) => withAwayDates)) {
    if (away && given.has(away.delegateId)) ids.add(id);
  }
  // A set's iterator also visits what is added on the way.
  for (const id of ids) for (const { people } of directories) ids.add(people.get(id)?.away?.delegateId ?? id);
  return [...ids];
}
