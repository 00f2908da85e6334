import { randomUUID } from 'node:crypto';
import { EVERYONE, NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import { decideOn, publishForm, reread, saveDraft, startServer, submitForm, templateWith, userStep } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');
const usableBy = async (person) => (await person.call('GET /templates')).items.map(({ id }) => id);
const submitOf = ({ id }) => ['POST /records/:id/submit', { params: { id } }] as const;

test('the published version stays live until Publish adds exactly 1, and with nothing changed it adds none', async () => {
  const params = { id: randomUUID() };
  expect(await admin.call('PUT /templates/:id', { params, body: templateWith() })).toMatchObject({
    version: 0,
    status: 'draft',
  });
  expect((await ann.refusal('GET /templates/:id', { params })).status).toBe(404);
  expect((await admin.call('POST /templates/:id/publish', { params })).version).toBe(1);

  await admin.call('PUT /templates/:id', { params, body: templateWith({ name: 'Renamed' }) });
  expect(await ann.call('GET /templates/:id', { params })).toMatchObject({ name: 'Test expense', version: 1 });
  const publishes = await Promise.all([0, 1].map(() => admin.call('POST /templates/:id/publish', { params })));
  expect(publishes).toMatchObject([{ version: 2 }, { version: 2 }]);
  expect(await publishForm(admin, { name: 'Renamed' }, params.id)).toMatchObject({
    version: 2,
    hasUnpublishedChanges: false,
  });
});

test('an unfinished template is saved but not published, and one that names strangers is not even saved', async () => {
  const params = { id: randomUUID() };
  await admin.call('PUT /templates/:id', { params, body: templateWith({ route: [], useScope: NOBODY }) });
  expect(await admin.refusal('POST /templates/:id/publish', { params })).toMatchObject({
    status: 422,
    fields: { route: expect.any(String), useScope: expect.any(String) },
  });
  const body = templateWith({ route: [userStep((await server.addCompany()).admin)] });
  expect((await admin.refusal('PUT /templates/:id', { params, body })).fields).toHaveProperty(['route.0.approverRef']);
});

test('a template can be deleted only until it is first published', async () => {
  const params = { id: randomUUID() };
  await admin.call('PUT /templates/:id', { params, body: templateWith() });
  await admin.call('DELETE /templates/:id', { params });
  expect((await admin.refusal('GET /templates/:id/working-copy', { params })).status).toBe(404);

  const published = await publishForm(admin);
  expect((await admin.refusal('DELETE /templates/:id', { params: published })).status).toBe(409);
  await admin.call('POST /templates/:id/retire', { params: published });
  expect((await admin.refusal('DELETE /templates/:id', { params: published })).status).toBe(409);
});

test('of two admins who edit at once, the second is told', async () => {
  const { id, revision } = await publishForm(admin);
  const save = (name) =>
    admin.attempt('PUT /templates/:id', { params: { id }, body: templateWith({ name, revision }) });
  expect((await save('First')).status).toBe(200);
  expect((await save('First')).status).toBe(200);
  expect(await save('Second')).toMatchObject({ status: 409, body: { error: 'stale_revision' } });
  expect((await admin.refusal('POST /templates/:id/publish', { params: { id }, body: { revision } })).status).toBe(409);
});

test('a record keeps its labels and options through a new version and retirement, and can still be resubmitted', async () => {
  const choice = { key: 'choice', type: 'select', label: 'Choice', options: ['A', 'C'] };
  const template = await publishForm(admin, { fields: [choice] });
  const record = await decideOn(await submitForm(ann, template, { choice: 'C' }), admin, 'returned');
  await publishForm(admin, { fields: [{ ...choice, label: 'Pick', options: ['A'] }] }, template.id);
  await admin.call('POST /templates/:id/retire', { params: template });

  expect(await reread(ann, record)).toMatchObject({
    values: { choice: 'C' },
    template: { version: 1, fields: [choice] },
  });
  expect(await submitForm(ann, template, { choice: 'C' }, { id: record.id })).toMatchObject({
    round: 2,
    templateVersion: 1,
  });
});

test('a first submit must be on the current version of a usable template, and the draft stays', async () => {
  const template = await publishForm(admin);
  const draft = await saveDraft(ann, template);
  await publishForm(admin, { name: 'Second' }, template.id);
  expect(await ann.refusal(...submitOf(draft))).toMatchObject({ status: 409, error: 'template_changed' });

  await saveDraft(ann, template, draft.values, { id: draft.id, templateVersion: 2 });
  await admin.call('POST /templates/:id/retire', { params: template });
  expect(await usableBy(ann)).not.toContain(template.id);
  expect(await ann.refusal(...submitOf(draft))).toMatchObject({
    error: 'template_unavailable',
    message: expect.stringContaining('retired'),
  });

  expect((await admin.call('POST /templates/:id/publish', { params: template })).version).toBe(2);
  expect((await ann.call(...submitOf(draft))).status).toBe('in_review');
});

test('a use scope that excludes a department hides the template from it and from those below', async () => {
  const sales = await admin.call('POST /departments', { body: { name: 'Sales' } });
  const team = await admin.call('POST /departments', { body: { name: 'Export', parentId: sales.id } });
  const seller = await company.addPerson('Sam', { departmentId: team.id });
  const { id } = await publishForm(admin, { useScope: { ...EVERYONE, excludeDepartmentIds: [sales.id] } });

  expect(await usableBy(ann)).toContain(id);
  expect(await usableBy(seller)).not.toContain(id);
  const refusals = [
    await seller.refusal('GET /templates/:id', { params: { id } }),
    await seller.refusal('POST /templates/:id/route-preview', { params: { id }, body: { values: {} } }),
    await seller.refusal('POST /records', { body: { id: randomUUID(), templateId: id, values: {} } }),
    await seller.refusal('GET /templates', { query: { manage: 'true' } }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 403]);
});
