import type { Tx } from '../db';
import { newJobRow, type JobTiming } from '../db/new-job-row';
import type { WriteOptions } from '../db/store';
import type { Services } from '../services';

export interface JobRun<Payload> {
  services: Services;
  companyId: string;
  payload: Payload;
  /** The same at every attempt, so another system can tell a repeat by it. */
  id: string;
  /** Counts from 1. */
  attempt: number;
  /** A write unit that also completes the job, so that what it writes happens exactly once. */
  commit: (unit: (tx: Tx) => Promise<unknown>, options?: WriteOptions) => Promise<void>;
  /**
   * Does the same for a unit that the job opens itself. Call it before enqueuing a job of the same key. Where actions
   * replace this job while they hold a record's lock, call it after taking that lock, or the two could deadlock.
   */
  completeIn: (tx: Tx) => Promise<void>;
}

/** Work that outlives a crash. List each in `server/area-jobs.ts`. */
export interface Job<Payload> {
  /** Stored with the payload, so a later version must still understand both. */
  name: string;
  /** Runs outside any transaction, at least once. Returning completes the job, and throwing tries it again later. */
  run(run: JobRun<Payload>): Promise<void>;
  /** Marks a job of the whole service, which each worker adds if it is missing. */
  isRecurring?: boolean;
}

/** Adds a job, which exists if and only if the unit commits. It costs no round trip. */
export function enqueue<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  timing: JobTiming,
): Promise<void> {
  const { name, key, ...replaced } = newJobRow(job.name, payload, timing);
  return tx.applyAll([
    tx
      .insertInto('jobs')
      .values({ name, key, ...replaced })
      .onConflict((conflict) => conflict.columns(['name', 'key']).doUpdateSet(replaced)),
  ]);
}
