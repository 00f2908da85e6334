import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { publishForm, startServer, templateWith } from '../testing';

const { admin } = await (await startServer()).addCompany();
const save = ({ id }, name) => admin.call('PUT /templates/:id', { params: { id }, body: templateWith({ name }) });
const publishOf = ({ id }, body) => ['POST /templates/:id/publish', { params: { id }, body }] as const;

test('a retired template comes back as it was, and its saved changes stay unpublished', async () => {
  const template = await publishForm(admin, { name: 'Finished' });
  await save(template, 'Unfinished');
  await admin.call('POST /templates/:id/retire', { params: template });

  expect(await admin.call(...publishOf(template, { withoutChanges: true }))).toMatchObject({
    status: 'published',
    name: 'Unfinished',
    hasUnpublishedChanges: true,
  });
  expect(await admin.call('GET /templates/:id', { params: template })).toMatchObject({ name: 'Finished', version: 1 });

  const draft = await save({ id: randomUUID() }, 'Never published');
  expect((await admin.refusal(...publishOf(draft, { withoutChanges: true }))).status).toBe(409);
});

test('asked for a unique name, Publish refuses one that is in use, but not one that is retired or already shared', async () => {
  const unique = { uniqueName: true };
  const second = await save({ id: randomUUID() }, 'expense CLAIM');
  expect((await admin.refusal(...publishOf(second, unique))).fields.name).toContain('Another template');

  await admin.call(...publishOf(second, {}));
  await save(second, 'Expense claim');
  expect((await admin.call(...publishOf(second, unique))).version).toBe(2);

  const old = await publishForm(admin, { name: 'Book order' });
  await admin.call('POST /templates/:id/retire', { params: old });
  await admin.call(...publishOf(await save({ id: randomUUID() }, 'Book order'), unique));
  expect((await admin.refusal(...publishOf(old, unique))).status).toBe(422);
});
