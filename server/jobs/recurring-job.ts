import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { newJobRow } from '../db/new-job-row';
import type { Services } from '../services';
import { enqueue, type Job } from './job';

/** Stands in for the company of a job that belongs to the whole service. */
const NO_COMPANY = '';
const KEY = 'recurring';

/**
 * A job of the whole service, which one server runs once in each period. `work` must be safe to repeat. What it returns
 * is stored and handed to the next run, and the first run gets null.
 */
export function recurringJob<State>(
  name: string,
  period: Duration,
  work: (services: Services, previous: State | null) => Promise<State>,
): Job<State | null> {
  const job: Job<State | null> = {
    name,
    isRecurring: true,
    async run({ services, payload, commit }) {
      const state = await work(services, payload);
      const now = services.clock();
      const dueAt = new Date(now.getTime() + milliseconds(period));
      await commit((tx) => enqueue(tx, job, state, { now, dueAt, key: KEY }));
    },
  };
  return job;
}

export async function addMissingRecurringJobs(
  { store, clock }: Services,
  jobs: readonly Job<unknown>[],
): Promise<void> {
  const rows = jobs
    .filter((job) => job.isRecurring)
    .map(({ name }) => newJobRow(name, null, { now: clock(), key: KEY }));
  await store.write(NO_COMPANY, (tx) =>
    tx.inBatches(rows, (batch) =>
      tx
        .insertInto('jobs')
        .values(batch)
        .onConflict((conflict) => conflict.doNothing()),
    ),
  );
}
