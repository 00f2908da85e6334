import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { enqueue, JobWorker, recurringJob, type Job } from '.';
import type { Tx } from '../db';
import { startServer } from '../testing';
import { gate } from '../testing/gate';

const { services, clock } = await startServer();
const { store } = services;

const count = (tx: Tx, series: string) =>
  tx
    .insertInto('serialCounters')
    .values({ series, count: 1 })
    .onConflict((conflict) =>
      conflict.column('series').doUpdateSet((row) => ({ count: row('serialCounters.count', '+', 1) })),
    )
    .execute();

/** A company and a job of its own, whose effect is to count its payload. */
function setUp(before: (run: Parameters<Job<string>['run']>[0]) => unknown = () => {}) {
  const company = randomUUID();
  const job: Job<string> = {
    name: randomUUID(),
    async run(run) {
      await before(run);
      await run.commit((tx) => count(tx, run.payload));
    },
  };
  return {
    company,
    job,
    newWorker: () => new JobWorker(services, [job]),
    add: (payload: string, timing = {}, companyId: string = company) =>
      store.write(companyId, (tx) => enqueue(tx, job, payload, { now: clock.now(), ...timing })),
    async counts(companyId: string = company) {
      const rows = await store.read(companyId).selectFrom('serialCounters').selectAll().execute();
      return Object.fromEntries(rows.map((row) => [row.series, row.count]));
    },
  };
}

test('a job runs once it is due, and only if its unit committed', async () => {
  const { company, job, newWorker, add, counts } = setUp();
  await add('now');
  await add('later', { dueAt: new Date(clock.now().getTime() + 3_600_000) });
  const failing = store.write(company, async (tx) => {
    await enqueue(tx, job, 'never', { now: clock.now() });
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');

  await newWorker().runDue();
  expect(await counts()).toEqual({ now: 1 });
  clock.advance({ hours: 1 });
  await newWorker().runDue();
  expect(await counts()).toEqual({ now: 1, later: 1 });
});

test('workers that share a database give each job one effect', async () => {
  const { newWorker, add, counts } = setUp();
  await Promise.all(Array.from({ length: 40 }, () => add('done')));
  await Promise.all([1, 2, 3].map(() => newWorker().runDue()));
  expect(await counts()).toEqual({ done: 40 });
});

test.each(['runs out', 'is replaced'])('a job whose lease %s cannot commit', async (fate) => {
  const [started, stalled] = [gate(), gate()];
  const stall = vi.fn().mockImplementationOnce(() => (started.open(), stalled.opened));
  const { newWorker, add, counts } = setUp(stall);
  await add('first', { key: 'one' });
  const slow = newWorker().runDue();
  await started.opened;

  if (fate === 'runs out') clock.advance({ seconds: 30 });
  else await add('second', { key: 'one' });
  await newWorker().runDue();
  stalled.open();
  await slow;
  expect(await counts()).toEqual(fate === 'runs out' ? { first: 1 } : { second: 1 });
});

test('a failing job keeps its id, waits longer each time and is never given up', async () => {
  const ids = new Set<string>();
  const { company, newWorker, add, counts } = setUp(({ id, attempt }) => {
    ids.add(id);
    if (attempt <= 11) throw new Error('not yet');
  });
  await add('done');
  const waits = [];
  for (let attempt = 1; attempt <= 11; attempt++) {
    await expect(newWorker().runDue()).rejects.toThrow('not yet');
    const { dueAt, scheduledAt } = await store.read(company).selectFrom('jobs').selectAll().executeTakeFirstOrThrow();
    waits.push((dueAt - scheduledAt) / 1000);
    clock.advance({ minutes: 15 });
  }
  await newWorker().runDue();
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]);
  expect([await counts(), ids.size]).toEqual([{ done: 1 }, 1]);
});

test('one company’s many slow jobs do not hold up another’s', async () => {
  const stalled = gate();
  const busy = randomUUID();
  const { newWorker, add, counts } = setUp(({ companyId }) => companyId === busy && stalled.opened);
  await Promise.all(Array.from({ length: 30 }, () => add('slow', {}, busy)));
  const [worker, onFailure] = [newWorker(), vi.fn()];
  worker.start(onFailure);
  await add('quick');
  await expect.poll(counts, { timeout: 30_000 }).toEqual({ quick: 1 });
  stalled.open();
  await expect.poll(() => counts(busy), { timeout: 30_000 }).toEqual({ slow: 30 });
  await worker.stop();
  expect(onFailure).not.toHaveBeenCalled();
});

test('a recurring job runs once a period on all servers together, also after the clock was ahead', async () => {
  let runs = 0;
  const job = recurringJob<number>('count', { hours: 1 }, async (_services, previous) => (runs = (previous ?? 0) + 1));
  const workers = [new JobWorker(services, [job]), new JobWorker(services, [job])];
  const runsAfter = async (duration: object) => {
    clock.advance(duration);
    await Promise.all(workers.map((worker) => worker.runDue()));
    return runs;
  };
  expect(await runsAfter({})).toBe(1);
  expect(await runsAfter({ minutes: 30 })).toBe(1);
  expect(await runsAfter({ years: 1 })).toBe(2);
  expect(await runsAfter({ years: -1 })).toBe(2);
  expect(await runsAfter({ hours: 1 })).toBe(3);
});
