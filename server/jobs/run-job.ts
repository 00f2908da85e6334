import { milliseconds } from 'date-fns/milliseconds';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Job, JobRun } from './job';
import { completeJob, LEASE_MS, LeaseLostError, postponeJob, type LeasedJob } from './leases';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = milliseconds({ minutes: 15 });

/** Makes one attempt. A job that fails is never given up: it waits twice as long each time, up to a limit. */
export async function runJob(services: Services, job: Job<unknown>, leased: LeasedJob): Promise<void> {
  const { companyId, id, attempts: attempt } = leased;
  const state = { isComplete: false };

  async function completeIn(tx: Tx): Promise<void> {
    if (state.isComplete) throw new Error(`The job ${job.name} commits twice`);
    await completeJob(tx, leased);
    tx.afterCommit(() => (state.isComplete = true));
  }
  const commit: JobRun<unknown>['commit'] = async (unit, options) => {
    await services.store.write(companyId, (tx) => completeIn(tx).then(() => unit(tx)), options);
  };
  // If this fails, the lease runs out, which also leads to another attempt.
  const postpone = (delayMs: number): Promise<void> => postponeJob(services, leased, delayMs).catch(() => undefined);

  let renewing: Promise<unknown> | undefined;
  const renew = (): void => void (renewing ??= postpone(LEASE_MS).then(() => (renewing = undefined)));
  const renewal = setInterval(renew, LEASE_MS / 3).unref();
  try {
    await job.run({ services, companyId, payload: JSON.parse(leased.payload), id, attempt, commit, completeIn });
    if (!state.isComplete) await services.store.write(companyId, completeIn);
  } catch (error) {
    if (error instanceof LeaseLostError) return;
    clearInterval(renewal);
    await renewing;
    await postpone(Math.min(FIRST_RETRY_MS * 2 ** (attempt - 1), LONGEST_RETRY_MS));
    throw error;
  } finally {
    clearInterval(renewal);
  }
}
