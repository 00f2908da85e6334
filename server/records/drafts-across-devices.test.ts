import { expect, test } from 'vitest';
import { decideOn, publishForm, reread, saveDraft, startServer, submitForm } from '../testing';
import { openStream } from '../testing/event-stream';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');
const template = await publishForm(admin);
const returnedForm = async () => decideOn(await submitForm(ann, template), admin, 'returned');

test('a repeated submit with no round does not resubmit a returned form, until it is saved', async () => {
  const { id } = await returnedForm();
  const params = { id };
  expect(await ann.refusal('POST /records/:id/submit', { params })).toMatchObject({ status: 409, error: 'conflict' });
  expect(await reread(ann, params)).toMatchObject({ status: 'returned', round: 1 });

  await saveDraft(ann, template, undefined, params);
  expect(await ann.call('POST /records/:id/submit', { params })).toMatchObject({ status: 'in_review', round: 2 });
});

test('a returned form is resubmitted unchanged when the submit names the new round', async () => {
  const { id } = await returnedForm();
  expect((await ann.call('POST /records/:id/submit', { params: { id }, body: { round: 2 } })).round).toBe(2);
});

test('a save for a round that has been submitted does not change the returned form', async () => {
  const { id, revision, values } = await returnedForm();
  const body = { id, templateId: template.id, revision, values: { amount: '7.00' } };
  expect((await ann.refusal('POST /records', { body: { ...body, round: 1 } })).error).toBe('stale_revision');
  expect((await reread(ann, { id })).values).toEqual(values);
  expect((await ann.call('POST /records', { body: { ...body, round: 2 } })).values).toEqual(body.values);
});

test('a draft that is deleted and saved again refuses every revision from before', async () => {
  const { id } = await saveDraft(ann, template);
  const params = { id };
  for (const stale of [1, 2]) {
    await ann.call('DELETE /records/:id', { params });
    expect((await saveDraft(ann, template, { amount: '7' }, { id, revision: 0 })).revision).toBe(stale + 1);
    const body = { id, templateId: template.id, revision: stale, values: { amount: '8' } };
    expect((await ann.refusal('POST /records', { body })).error).toBe('stale_revision');
  }
  expect(await reread(ann, params)).toMatchObject({ revision: 3, values: { amount: '7' } });
});

test('saves and deletions reach only the streams of the applicant that ask for them', async () => {
  const asking = (person) => ({
    fetch: (path, init) => person.fetch(path, { ...init, headers: { prefer: 'draft-events' } }),
  });
  const streams = await Promise.all([asking(ann), ann, asking(admin)].map((one) => openStream(one, '/api/events')));
  const { id } = await saveDraft(ann, template);
  await saveDraft(ann, template, { amount: '2' }, { id });
  await ann.call('DELETE /records/:id', { params: { id } });
  await submitForm(ann, template);

  await expect
    .poll(() => streams.map(({ messages }) => messages.map(({ type }) => type)), { timeout: 20_000 })
    .toEqual([['saved', 'saved', 'deleted', 'saved', 'submitted'], ['submitted'], ['submitted']]);
  expect(streams[0].messages[0]).toMatchObject({ recordId: id, status: 'draft', seq: 0 });
});
