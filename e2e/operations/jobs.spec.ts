import { join } from 'node:path';
import { expect, temporaryFolder, test } from '../support';
import { killJobWorkers } from '../support/kill-job-workers';

test('kill -9 loses no job and repeats no job’s effect', async () => {
  const file = join(temporaryFolder(), 'database.sqlite');
  expect(await killJobWorkers({ kind: 'sqlite', file }, { workers: 1, kills: 2 })).toBeGreaterThan(0);
});
