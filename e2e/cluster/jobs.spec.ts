import { createDatabase } from '../../server/testing/postgres-cluster';
import { expect } from '../support';
import { killJobWorkers } from '../support/kill-job-workers';
import { test } from './fixtures';

test('kill -9 of either of two workers loses no job and repeats no job’s effect', async ({ postgres }) => {
  const url = await createDatabase(postgres.url);
  expect(await killJobWorkers({ kind: 'postgres', url }, { workers: 2, kills: 4 })).toBeGreaterThan(0);
});
