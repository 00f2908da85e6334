import { cpSync } from 'node:fs';
import { expect, temporaryFolder } from '../support';
import { tryCli } from '../support/cli';
import { WriteLoad } from '../support/write-load';
import { test } from './fixtures';

test('a server or a backup with another files folder is refused, even with a copy of the right one', async ({
  cluster: { servers, databaseUrl },
  company,
  startServer,
}) => {
  const data = temporaryFolder();
  cpSync(servers[0].data, data, { recursive: true });
  await servers[0].restart();
  await (await WriteLoad.start(company, 1)).finish();

  await expect(startServer({ databaseUrl, data })).rejects.toThrow('keeps its files in another folder');
  expect(await tryCli(['backup', temporaryFolder(), '--data', data, '--database-url', databaseUrl])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('quote.txt'),
  });
});
