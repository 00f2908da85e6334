// A process with the server's own store and job worker, and a job whose effect would show if it happened twice. It
// enqueues without pause and prints each acknowledged job. With DRAIN set it runs what is left and prints the effects.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openStore, type StoreLocation } from '../../server/db';
import { enqueue, JobWorker, type Job } from '../../server/jobs';
import { createServices } from '../../server/services';

const { LOCATION = '', CLOCK_AHEAD_MS, DRAIN } = process.env;
const COMPANIES = ['first', 'second', 'third'];

const countOnce: Job<string> = {
  name: 'count-once',
  async run({ payload: series, commit }) {
    await sleep(Math.random() * 10);
    await commit((tx) =>
      tx
        .insertInto('serialCounters')
        .values({ series, count: 1 })
        .onConflict((conflict) =>
          conflict.column('series').doUpdateSet((row) => ({ count: row('serialCounters.count', '+', 1) })),
        )
        .execute(),
    );
  },
};

const clock = (): Date => new Date(Date.now() + Number(CLOCK_AHEAD_MS));
const store = await openStore(JSON.parse(LOCATION) as StoreLocation);
const worker = new JobWorker(createServices({ store, filesFolder: '', clock }), [countOnce]);

async function keepEnqueuing(companyId: string): Promise<never> {
  for (;;) {
    const series = randomUUID();
    await store.write(companyId, (tx) => enqueue(tx, countOnce, series, { now: clock() }));
    console.log(series);
    await sleep(5);
  }
}

if (DRAIN) {
  await worker.runDue();
  console.log(JSON.stringify(await store.unscoped.selectFrom('serialCounters').select(['series', 'count']).execute()));
  await store.close();
} else {
  worker.start(console.error);
  await Promise.all(COMPANIES.map(keepEnqueuing));
}
