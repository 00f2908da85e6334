import { randomUUID } from 'node:crypto';
import { EVERYONE, NOBODY } from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { expect, test } from 'vitest';
import { publishForm, startServer, submitForm, templateWith } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');

const options = Array.from({ length: 500 }, (_, index) => `Sample cost centre number ${index}`);
const fields = ['a', 'b', 'c'].map((key) => ({ key, type: 'select' as const, options }));
const large = [];
for (const name of ['Large A', 'Large B', 'Large C']) {
  large.push(await publishForm(admin, { name, fields, browseScope: EVERYONE }));
}
const hidden = await publishForm(admin, { name: 'Hidden', useScope: { ...NOBODY, userIds: [admin.id] } });
/** The catalog's templates all have a description. */
const isOwn = ({ description }) => !description;

test('the list holds whole templates by name, and the brief list the same ones without their bulk', async () => {
  const whole = await ann.call('GET /templates');
  expect(whole).toEqual({
    items: await Promise.all(whole.items.map((params) => ann.call('GET /templates/:id', { params }))),
    nextCursor: null,
  });
  expect(whole.items.filter(isOwn).map(({ name }) => name)).toEqual(['Large A', 'Large B', 'Large C']);

  const brief = await ann.call('GET /templates/summaries');
  expect(brief.items).toMatchObject(whole.items.map(({ id, name }) => ({ id, name, version: 1 })));
  expect(JSON.stringify(brief.items.filter(isOwn)).length).toBeLessThan(1000);
  expect(brief.items.find(isOwn)!.size / JSON.stringify(whole.items.find(isOwn)).length).toBeCloseTo(1, 1);
});

test('`ids` narrows the list, and opens nothing that the caller may not use', async () => {
  const { items } = await ann.call('GET /templates', { query: { ids: [large[1].id, hidden.id, 'nonsense'].join() } });
  expect(items.map(({ name }) => name)).toEqual(['Large B']);
  expect(await ann.call('GET /templates', { query: { ids: '' } })).toEqual({ items: [], nextCursor: null });
});

test("the admins' lists show working copies, and are theirs alone", async () => {
  await admin.call('PUT /templates/:id', { params: hidden, body: templateWith({ name: 'Being renamed' }) });
  await admin.call('PUT /templates/:id', { params: { id: randomUUID() }, body: templateWith({ name: 'A start' }) });
  const query = { manage: 'true' } as const;
  const expected = [
    { name: 'A start', status: 'draft', version: 0, hasUnpublishedChanges: true },
    { name: 'Being renamed', status: 'published', version: 1, hasUnpublishedChanges: true },
    ...large.map(({ name }) => ({ name, hasUnpublishedChanges: false })),
  ];
  for (const name of ['GET /templates', 'GET /templates/summaries'] as const) {
    expect(endpoints[name].reply.parse(await admin.call(name, { query })).items.filter(isOwn)).toMatchObject(expected);
    expect((await ann.refusal(name, { query })).status).toBe(403);
  }
});

test.each(['GET /templates', 'GET /templates/summaries', 'GET /templates/browsable', 'GET /templates/:id'] as const)(
  '%s is a 304 until a template changes',
  async (name) => {
    const params = large[0];
    const headers = { 'if-none-match': (await ann.send(name, { params })).headers.get('etag')! };
    expect(await ann.attempt(name, { params, headers })).toEqual({ status: 304, body: undefined });

    await publishForm(admin, { name: `Changed for ${name}`, fields, browseScope: EVERYONE }, params.id);
    const { status, body } = await ann.attempt(name, { params, headers });
    expect(status).toBe(200);
    expect(JSON.stringify(body)).toContain(`Changed for ${name}`);
  },
);

test('a tag gives no 304 for a template that the caller may not read', async () => {
  const refusal = await ann.refusal('GET /templates/:id', { params: hidden, headers: { 'if-none-match': '*' } });
  expect(refusal.status).toBe(404);
});

test('large reads are compressed for a client that accepts it, and small ones and streams are not', async () => {
  async function encodingOf(name, input = {}) {
    const response = await ann.send(name, input);
    expect(response.status).toBe(200);
    await response.body?.cancel();
    return response.headers.get('content-encoding');
  }
  expect(await encodingOf('GET /templates')).toBe('gzip');
  expect(await encodingOf('GET /templates/:id', { params: large[1] })).toBe('gzip');
  expect(await encodingOf('GET /templates', { headers: { 'accept-encoding': 'identity' } })).toBeNull();
  expect(await encodingOf('GET /me')).toBeNull();
  expect(await encodingOf('GET /records/:id/events', { params: await submitForm(ann, large[1], {}) })).toBeNull();
});
