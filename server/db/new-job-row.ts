import { orderedId } from './ordered-id';
import type { JobRow } from './tables/jobs';

export interface JobTiming {
  now: Date;
  /** At once, by default. */
  dueAt?: Date;
  /** The job replaces the company's job of the same name and key, even one that is running, which then cannot commit. */
  key?: string;
}

/** A migration adds a job by inserting this row. Everything else uses `enqueue`. */
export function newJobRow(name: string, payload: unknown, { now, dueAt = now, key }: JobTiming): Readonly<JobRow> {
  const id = orderedId(now);
  return {
    name,
    key: key ?? id,
    id,
    dueAt: dueAt.getTime(),
    scheduledAt: now.getTime(),
    attempts: 0,
    payload: JSON.stringify(payload ?? null),
  };
}
