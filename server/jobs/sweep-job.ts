import { milliseconds } from 'date-fns/milliseconds';
import type { Services } from '../services';
import type { Job } from './job';
import { recurringJob } from './recurring-job';

const PERIOD = { hours: 1 };
const PERIOD_MS = milliseconds(PERIOD);
/** A clock that has leapt ahead is believed once it has run on from there for a week. */
const RUNS_UNTIL_BELIEVED = milliseconds({ weeks: 1 }) / PERIOD_MS;

interface TrustedTime {
  at: number;
  doubtedRuns: number;
}

/**
 * An hourly job that deletes what has grown old. Deleting cannot be undone, so the time that `sweep` gets does not
 * follow a leap ahead. A long stop looks like such a leap, which only keeps old rows for a week longer.
 */
export function sweepJob(
  name: string,
  sweep: (services: Services, asOf: Date) => Promise<void>,
): Job<TrustedTime | null> {
  return recurringJob<TrustedTime>(name, PERIOD, async (services, previous) => {
    const now = services.clock().getTime();
    // The first run has nothing to check the clock against.
    if (!previous) return { at: now, doubtedRuns: 0 };
    const trusted = advance(previous, now);
    await sweep(services, new Date(trusted.at));
    return trusted;
  });
}

function advance({ at, doubtedRuns }: TrustedTime, now: number): TrustedTime {
  if (now <= at + 2 * PERIOD_MS || doubtedRuns >= RUNS_UNTIL_BELIEVED) return { at: now, doubtedRuns: 0 };
  // The leap itself made the first of these runs due. The later ones are at least a period apart.
  return { at: doubtedRuns === 0 ? at : at + PERIOD_MS, doubtedRuns: doubtedRuns + 1 };
}
