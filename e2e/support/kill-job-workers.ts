import assert from 'node:assert/strict';
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { ROOT } from '../../scripts/support/paths';
import type { StoreLocation } from '../../server/db';
import { atExit } from './temporary';

/** Each process's clock is a lease ahead of the last one's, so it also takes jobs that a live worker is still running. */
const CLOCK_STEP_MS = 15_000;

type Effect = { series: string; count: number };

/**
 * Kills processes that enqueue and run jobs, and checks that each acknowledged job had its effect and none had it twice.
 * Gives the number of acknowledged jobs.
 */
export async function killJobWorkers(
  location: StoreLocation,
  { workers, kills }: { workers: number; kills: number },
): Promise<number> {
  const acknowledged: string[] = [];
  let starts = 0;

  function start(env?: { DRAIN: string }): ChildProcessByStdio<null, Readable, null> {
    const child = spawn(process.execPath, ['--import', 'tsx', join(ROOT, 'e2e/support/job-process.ts')], {
      env: {
        ...process.env,
        ...env,
        LOCATION: JSON.stringify(location),
        CLOCK_AHEAD_MS: String(starts++ * CLOCK_STEP_MS),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    atExit(() => child.kill('SIGKILL'));
    return child;
  }

  async function keepKilling(): Promise<void> {
    while (starts < kills) {
      const child = start();
      let jobsUntilKill = randomInt(150, 300);
      for await (const series of createInterface(child.stdout)) {
        acknowledged.push(series);
        if (--jobsUntilKill === 0) child.kill('SIGKILL');
      }
      assert(child.killed, 'A worker ended by itself.');
    }
  }

  await Promise.all(Array.from({ length: workers }, keepKilling));
  const effects = (await json(start({ DRAIN: '1' }).stdout)) as Effect[];
  const done = new Set(effects.map(({ series }) => series));
  assert.deepEqual(
    { lost: acknowledged.filter((series) => !done.has(series)), repeated: effects.filter(({ count }) => count > 1) },
    { lost: [], repeated: [] },
  );
  return acknowledged.length;
}
