import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import type { Job } from './job';
import {
  CLOCK_TOLERANCE_MS,
  companiesWithDueJobs,
  leaseJobs,
  rescheduleJobsFromTheFuture,
  type LeasedJob,
} from './leases';
import { addMissingRecurringJobs } from './recurring-job';
import { runJob } from './run-job';

const POLL_MS = 250;
const STOP_PATIENCE_MS = 5000;
const JOBS_AT_ONCE = 16;
const JOBS_AT_ONCE_PER_COMPANY = 4;

type OnFailure = (error: unknown, job?: Pick<LeasedJob, 'name' | 'id' | 'companyId' | 'attempts'>) => void;

/** Runs the jobs that are due. Companies take turns, and none may fill the worker. Any number may share a database. */
export class JobWorker {
  readonly #services: Services;
  readonly #jobs: Map<string, Job<unknown>>;
  /** Each place that is taken, with its company. */
  readonly #places = new Map<Promise<void>, string>();
  #lastServed = '';
  #lastLookedAt?: number;
  #jobsRun = 0;
  #isStopping = false;
  #loop?: Promise<void>;
  #wake?: () => void;

  constructor(services: Services, jobs: readonly Job<unknown>[]) {
    this.#services = services;
    this.#jobs = new Map(jobs.map((job) => [job.name, job]));
    if (this.#jobs.size < jobs.length) throw new Error('Two jobs have the same name');
  }

  start(onFailure: OnFailure): void {
    this.#loop ??= this.#workUntilStopped(onFailure);
  }

  /** Gives the jobs under way a few seconds. One that takes longer runs again at the next start. */
  async stop(): Promise<void> {
    this.#isStopping = true;
    this.#wake?.();
    await Promise.race([this.#loop, sleep(STOP_PATIENCE_MS, undefined, { ref: false })]);
  }

  /** Runs what is due, and what that makes due, to the end. It throws if a job fails. */
  async runDue(): Promise<void> {
    const failures: unknown[] = [];
    for (let runBefore = -1; runBefore < this.#jobsRun && failures.length === 0;) {
      runBefore = this.#jobsRun;
      await this.#startDueJobs((error) => failures.push(error));
      await Promise.all(this.#places.keys());
    }
    if (failures.length > 0) throw failures[0];
  }

  async #workUntilStopped(onFailure: OnFailure): Promise<void> {
    let isOut = false;
    // An outage of the database is reported when it begins, and not at every poll.
    const report: OnFailure = (error, job) => {
      if (job || !isOut) onFailure(error, job);
      isOut ||= !job;
    };
    const poll = setInterval(() => this.#wake?.(), POLL_MS).unref();
    while (!this.#isStopping) {
      const runBefore = this.#jobsRun;
      const woken = new Promise<void>((resolve) => (this.#wake = resolve));
      await this.#startDueJobs(report).catch(report);
      await woken;
      if (this.#jobsRun > runBefore) isOut = false;
    }
    clearInterval(poll);
    await Promise.all(this.#places.keys());
  }

  async #startDueJobs(onFailure: OnFailure): Promise<void> {
    await this.#repairSchedule();
    const due = await companiesWithDueJobs(this.#services);
    const lastServed = this.#lastServed;
    for (const companyId of [...due.filter((id) => id > lastServed), ...due.filter((id) => id <= lastServed)]) {
      const taken = [...this.#places.values()].filter((holder) => holder === companyId).length;
      const count = Math.min(JOBS_AT_ONCE - this.#places.size, JOBS_AT_ONCE_PER_COMPANY - taken);
      if (count > 0 && !this.#isStopping) this.#startJobsOf(companyId, count, onFailure);
    }
  }

  /** Does not wait for the lease, since the company may be locked. */
  #startJobsOf(companyId: string, count: number, onFailure: OnFailure): void {
    this.#lastServed = companyId;
    const leasing = leaseJobs(this.#services, companyId, [...this.#jobs.keys()], count).catch((error: unknown) => {
      onFailure(error);
      return [];
    });
    for (let index = 0; index < count; index++) {
      const place: Promise<void> = leasing.then(async ({ [index]: leased }) => {
        if (leased) await this.#run(leased, onFailure);
        this.#places.delete(place);
        if (leased) this.#wake?.();
      });
      this.#places.set(place, companyId);
    }
  }

  async #run(leased: LeasedJob, onFailure: OnFailure): Promise<void> {
    const { name, id, companyId, attempts } = leased;
    const job = this.#jobs.get(name);
    if (!job) return;
    await runJob(this.#services, job, leased).catch((error: unknown) =>
      onFailure(error, { name, id, companyId, attempts }),
    );
    this.#jobsRun += 1;
  }

  /** Acts at the first look, and whenever the clock has been put back. */
  async #repairSchedule(): Promise<void> {
    const now = this.#services.clock().getTime();
    if (now < (this.#lastLookedAt ?? Infinity) - CLOCK_TOLERANCE_MS) {
      await addMissingRecurringJobs(this.#services, [...this.#jobs.values()]);
      await rescheduleJobsFromTheFuture(this.#services);
    }
    this.#lastLookedAt = now;
  }
}
