import { subscribe } from 'node:diagnostics_channel';
import { EVERYONE } from '@form-approval/core';
import { endpoints, type EndpointName } from '@form-approval/core/api';
import type { FastifyInstance } from 'fastify';
import { describe, expect, test } from 'vitest';
import { setCompanyStatus } from '../companies';
import { MIGRATIONS_TABLE } from '../db';
import { Client, decideOn, listedIds, publishForm, startServer, submitForm, upload, userStep } from '../testing';
import { furnishCompany, sampleCalls, type Furnished, type IdName, type SampleCall } from './testing/sample-calls';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /company/check',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/end-session',
];
const THEIR_MARK = 'theirsecret';

const registered: string[] = [];
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    registered.push(`${method} ${url.replace(/^\/api/, '')}`);
  });
});
const server = await startServer();
const guarded = registered.filter((name) => !PUBLIC_ROUTES.includes(name)) as EndpointName[];
const { store } = server.services;
const tables = (await store.unscoped.introspection.getTables())
  .map(({ name }) => name)
  .filter((name) => name !== MIGRATIONS_TABLE && !name.startsWith('searchIndex'));

const theirs = await furnishCompany(server, THEIR_MARK);
const suspended = await furnishCompany(server, 'suspended');
await setCompanyStatus(server.services, suspended.code, 'suspended');

const sampleOf = (name: EndpointName, ids: Furnished['ids']) => (sampleCalls(ids) as Record<string, SampleCall>)[name];

async function rowsOf({ id }: Furnished) {
  const rows = await Promise.all(
    tables.map((table) =>
      store
        .read(id)
        .selectFrom(table as 'users')
        .selectAll()
        .execute(),
    ),
  );
  return new Set(rows.flat().map((row) => JSON.stringify(row)));
}

async function send(client: Client, name: EndpointName, { params, query, body, file }: SampleCall) {
  const response = await client.send(name, {
    params,
    query,
    body: file ? upload(file.name, file.content, file.parts) : body,
  });
  const isStream = response.headers.get('content-type')?.includes('event-stream');
  if (isStream) await response.body?.cancel();
  return { status: response.status, text: isStream ? '' : await response.text() };
}

test('the server serves exactly the endpoints table, and each route has a sample call', () => {
  expect(registered.toSorted()).toEqual([...Object.keys(endpoints), 'GET /openapi.json'].sort());
  expect(Object.keys(sampleCalls(theirs.ids)).sort()).toEqual(guarded.toSorted());
});

test("no view finds another company's records, by a word of their values or by one that both use", async () => {
  const [ours, twin] = [await furnishCompany(server, 'ours'), await furnishCompany(server, 'twin')];
  const submit = ({ employee, ids }) => submitForm(employee, { id: ids.template }, { note: 'Lisbon' });
  const [ourClaim, twinClaim] = [await submit(ours), await submit(twin)];
  const found = (reader, view) => Promise.all(['lisbon', THEIR_MARK].map((q) => listedIds(reader, { view, q })));
  const onlyOurs = [[ourClaim.id], []];
  expect(await found(ours.admin, 'todo')).toEqual(onlyOurs);
  await decideOn(ourClaim, ours.admin);
  await decideOn(twinClaim, twin.admin);
  const handledIds = await listedIds(ours.admin, { view: 'handled' });
  expect(handledIds.sort()).toEqual([ourClaim.id, ours.ids.record, ours.ids.returned].sort());
  expect(await found(ours.admin, 'handled')).toEqual(onlyOurs);
  expect(await found(ours.admin, 'browse')).toEqual(onlyOurs);
  expect(await found(ours.employee, 'mine')).toEqual(onlyOurs);
});

test('a copy to everyone, a closing day and a related form all stay inside their company', async () => {
  async function approveOne(mark: string) {
    const { admin, employee } = await furnishCompany(server, mark);
    const fields = [
      { key: 'note', type: 'text' },
      { key: 'earlier', type: 'record' },
    ];
    const template = await publishForm(admin, {
      fields,
      route: [userStep(admin)],
      browseScope: EVERYONE,
      copyTo: EVERYONE,
    });
    const { id } = await decideOn(await submitForm(employee, template, { note: `Lisbon ${mark}` }), admin);
    return { admin, employee, template, id };
  }
  const [ours, twin] = [await approveOne('ours'), await approveOne('twin')];
  for (const view of ['copied', 'handled', 'browse']) {
    expect(await listedIds(ours.admin, { view, q: 'lisbon', closedFrom: '2000-01-01' })).toEqual([ours.id]);
    expect(await listedIds(ours.admin, { view, q: 'twin' })).toEqual([]);
  }
  expect(await listedIds(ours.admin, { view: 'copied' })).toEqual([ours.id]);
  await submitForm(ours.employee, ours.template, { earlier: ours.id });
  await expect(submitForm(ours.employee, ours.template, { earlier: twin.id })).rejects.toMatchObject({ status: 422 });
  expect(await twin.admin.call('GET /records/:id/related', { params: twin })).toEqual({ earlier: [], later: [] });
});

describe.each(guarded)('%s', (name) => {
  test('refuses the signed out, the suspended and, where it is for admins, the rest', async () => {
    const before = [await rowsOf(theirs), await rowsOf(suspended)];
    const refusal = async (client: Client, { ids }: Furnished) => {
      const { status, text } = await send(client, name, sampleOf(name, ids));
      return `${status} ${JSON.parse(text).error}`;
    };
    expect(await refusal(server.stranger, theirs)).toBe('401 unauthenticated');
    expect(await refusal(new Client(server.origin, 'made-up'), theirs)).toBe('401 unauthenticated');
    expect(await refusal(suspended.admin, suspended)).toBe('403 company_suspended');
    if (endpoints[name].access === 'admin') expect(await refusal(theirs.employee, theirs)).toBe('403 forbidden');
    expect([await rowsOf(theirs), await rowsOf(suspended)]).toEqual(before);
  });

  test("neither reads nor changes another company's data, given its ids", async () => {
    const ours = await furnishCompany(server, 'ours');
    const sample = sampleOf(name, ours.ids);
    const caller = sample.by ? ours.admin : ours.employee;
    const theirRows = await rowsOf(theirs);

    const used = (Object.keys(ours.ids) as IdName[]).filter((key) => JSON.stringify(sample).includes(ours.ids[key]));
    for (const foreign of [...used.map((key) => [key]), ...(used.length > 1 ? [used] : [])]) {
      const ourRows = await rowsOf(ours);
      const ids = { ...ours.ids, ...Object.fromEntries(foreign.map((key) => [key, theirs.ids[key]])) };
      const { status, text } = await send(caller, name, sampleOf(name, ids));
      expect(text).not.toContain(THEIR_MARK);
      if (foreign.every((key) => sample.mayBeForeign?.includes(key))) {
        expect(status).toBeLessThan(500);
      } else {
        expect(status, `with their ${foreign}`).toBeOneOf([404, 409, 422]);
        expect(await rowsOf(ours)).toEqual(ourRows);
      }
    }

    // With its own ids the same call works, so the refusals above were for the ids.
    const own = await send(caller, name, sample);
    expect(own.status, own.text).toBeLessThan(300);
    expect(own.text).not.toContain(THEIR_MARK);
    expect(await rowsOf(theirs)).toEqual(theirRows);
  });
});
