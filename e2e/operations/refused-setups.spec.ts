import { existsSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { createCompany, expect, temporaryFolder, test } from '../support';
import { tryCli } from '../support/cli';
import { WriteLoad } from '../support/write-load';

test('a second server on one embedded database is refused until the first has died', async ({ startServer }) => {
  const first = await startServer();
  await expect(startServer({ data: first.data })).rejects.toThrow('Another server is already using');
  await first.stop('SIGKILL');
  expect(await (await startServer({ data: first.data })).api.call('GET /health')).toEqual({ status: 'ok' });
});

test('backup and restore name the files that are missing or damaged, and go on only when told to', async ({
  startServer,
}) => {
  const server = await startServer();
  const company = await createCompany(server);
  await (await WriteLoad.start(company, 2)).finish();
  const files = join(server.data, 'files', company.admin.session.company.id);
  const [lost, damaged] = readdirSync(files);
  rmSync(join(files, lost));
  truncateSync(join(files, damaged), 10);

  const backup = temporaryFolder();
  for (const command of [
    ['backup', backup, '--data', server.data],
    ['restore', backup, '--data', temporaryFolder()],
  ]) {
    const refused = await tryCli(command);
    expect(refused.exitCode).toBe(1);
    for (const named of ['2 missing or damaged files', lost, damaged, 'quote.txt'])
      expect(refused.stderr).toContain(named);
    expect(existsSync(join(backup, 'database.sqlite'))).toBe(command[0] === 'restore');
    expect(await tryCli([...command, '--allow-missing-files'])).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining(lost),
    });
  }
});
