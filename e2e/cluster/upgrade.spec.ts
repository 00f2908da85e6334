import pg from 'pg';
import { createDatabase } from '../../server/testing/postgres-cluster';
import { temporaryFolder } from '../support';
import { runCli } from '../support/cli';
import { expectUpgraded } from '../support/upgrade/expect-upgraded';
import { unpackOldData } from '../support/upgrade/old-data';
import { test } from './fixtures';

test('a PostgreSQL database of 0.1.0 answers as it did, and its forms go on', async ({ postgres, startServer }) => {
  const old = unpackOldData();
  const databaseUrl = await createDatabase(postgres.url);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(old.postgresDump).finally(() => client.end());
  await expectUpgraded(await startServer({ data: old.postgresFolder, databaseUrl, env: old.env }), old);
});

test('a backup of 0.1.0 restores into PostgreSQL', async ({ postgres, startServer }) => {
  const old = unpackOldData();
  const [data, databaseUrl] = [temporaryFolder(), await createDatabase(postgres.url)];
  await runCli(['restore', old.backupFolder, '--data', data, '--database-url', databaseUrl], old.env);
  await expectUpgraded(await startServer({ data, databaseUrl, env: old.env }), old);
});
