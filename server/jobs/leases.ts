import { sql } from 'kysely';
import type { Tx } from '../db';
import type { JobRow } from '../db/tables/jobs';
import type { Services } from '../services';

/** How long a dead server's job waits. A worker renews the lease of a job that takes longer. */
export const LEASE_MS = 10_000;
/** Servers' clocks may differ by this much without counting as wrong. */
export const CLOCK_TOLERANCE_MS = 60_000;

export type LeasedJob = JobRow & { companyId: string };

/** The job was replaced, or its lease ran out and another worker took it. */
export class LeaseLostError extends Error {
  override name = 'LeaseLostError';
}

export async function companiesWithDueJobs({ store, clock }: Services): Promise<string[]> {
  const { rows } = await sql<{ companyId: string }>`
    with due as materialized (select "companyId" from jobs where "dueAt" <= ${clock().getTime()})
    select distinct "companyId" from due order by "companyId"`.execute(store.unscoped);
  return rows.map(({ companyId }) => companyId);
}

/** Takes a company's longest-due jobs. Those of other names are left for a version that knows them. */
export function leaseJobs(
  { store, clock }: Services,
  companyId: string,
  names: string[],
  limit: number,
): Promise<LeasedJob[]> {
  return store.write(companyId, async (tx) => {
    const now = clock().getTime();
    const due = await tx
      .selectFrom('jobs')
      .select('id')
      .where('dueAt', '<=', now)
      .where(tx.isAmongUnindexed('name', names))
      .orderBy('dueAt')
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .execute();
    const ids = due.map(({ id }) => id);
    return tx
      .updateTable('jobs')
      .set((job) => ({ dueAt: now + LEASE_MS, scheduledAt: now, attempts: job('attempts', '+', 1) }))
      .where(tx.isAmong('id', ids))
      .returningAll()
      .execute();
  });
}

/** Makes a job due after a delay, if this lease still holds it. */
export async function postponeJob({ store, clock }: Services, job: LeasedJob, delayMs: number): Promise<void> {
  await store.write(job.companyId, (tx) => {
    const now = clock().getTime();
    return tx
      .updateTable('jobs')
      .set({ dueAt: now + delayMs, scheduledAt: now })
      .where('id', '=', job.id)
      .where('attempts', '=', job.attempts)
      .execute();
  });
}

export async function completeJob(tx: Tx, { id, attempts }: LeasedJob): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('jobs')
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new LeaseLostError();
}

/** Jobs that were scheduled while the clock was ahead keep their delay, counted from now. */
export async function rescheduleJobsFromTheFuture({ store, clock }: Services): Promise<void> {
  const now = clock().getTime();
  await store.writeUnscoped((db) =>
    db
      .updateTable('jobs')
      .set({ dueAt: sql`"dueAt" - "scheduledAt" + ${now}`, scheduledAt: now })
      .where('scheduledAt', '>', now + CLOCK_TOLERANCE_MS)
      .execute(),
  );
}
