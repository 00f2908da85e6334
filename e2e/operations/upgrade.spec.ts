import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decide, expect, temporaryFolder, test } from '../support';
import { runCli } from '../support/cli';
import { signIn } from '../support/company';
import { sampleSignIn } from '../support/sample-company';
import { expectUpgraded } from '../support/upgrade/expect-upgraded';
import { unpack, unpackOldData } from '../support/upgrade/old-data';

test('a data folder of 0.1.0 answers as it did, and its forms go on', async ({ startServer }) => {
  const old = unpackOldData();
  await expectUpgraded(await startServer({ data: old.dataFolder, env: old.env }), old);
});

test('a backup of 0.1.0 restores into a data folder', async ({ startServer }) => {
  const old = unpackOldData();
  const data = temporaryFolder();
  await runCli(['restore', old.backupFolder, '--data', data], old.env);
  await expectUpgraded(await startServer({ data, env: old.env }), old);
});

test('the sample company of 0.1.0 opens whole, and its forms go on', async ({ startServer }) => {
  const data = unpack(join(import.meta.dirname, 'sample-data-0.1.0.zip'));
  const { people, forms } = JSON.parse(readFileSync(join(data, 'as-served.json'), 'utf8'));
  const server = await startServer({ data, args: ['--demo'] });
  const [employee, finance, admin] = await Promise.all(
    ['employee', 'finance', 'admin'].map((who) => signIn(server.url, sampleSignIn(server, who))),
  );

  expect((await admin.api.call('GET /users', { query: { limit: 100 } })).items).toMatchObject(people);
  const { items } = await employee.api.call('GET /records', { query: { limit: 100 } });
  expect(items).toMatchObject(forms.map(({ record: { id, status } }) => ({ id, status })));
  for (const { record, files } of forms) {
    const opened = await employee.api.call('GET /records/:id', { params: { id: record.id } });
    expect(opened).toMatchObject(record);
    const contents = opened.attachments.map(async ({ url }) => (await employee.api.fetch(url)).text());
    expect(await Promise.all(contents)).toEqual(files);
  }

  const claim = items.find(({ title, status }) => title === 'Expense claim' && status === 'in_review');
  const toDo = await finance.api.call('GET /records', { query: { view: 'todo' } });
  expect(toDo.items.map(({ id }) => id)).toContain(claim.id);
  expect((await decide(finance, claim)).timeline.at(-1)).toMatchObject({ type: 'approved' });
});
