import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { decide, expect, temporaryFolder, test } from '../support';
import { signIn } from '../support/company';
import { sampleSignIn } from '../support/sample-company';

/** The sample company's data folder as version 0.1.0 left it, with what that version served from it. */
function unpackOldData() {
  const data = temporaryFolder();
  const archive = readFileSync(join(import.meta.dirname, 'sample-data-0.1.0.zip'));
  for (const [name, content] of Object.entries(unzipSync(archive))) {
    mkdirSync(dirname(join(data, name)), { recursive: true });
    writeFileSync(join(data, name), content);
  }
  return { data, ...JSON.parse(readFileSync(join(data, 'as-served.json'), 'utf8')) };
}

test('a data folder of the first version opens whole, and its forms go on', async ({ startServer }) => {
  const { data, people, forms } = unpackOldData();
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
