import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:http2';
import { join } from 'node:path';
import { createCompany, expect, openStream, publishTemplate, saveDraft, submitForm, test, upload } from '../support';
import type { Server, TestCompany } from '../support';
import { testCertificate } from '../support/certificate';
import { afterShell } from '../support/server';
import { startUpload } from '../support/slow-upload';
import { WriteLoad } from '../support/write-load';

const SCAN = 'scanned page '.repeat(200_000);

async function draftForFiles({ admin, employee }: TestCompany) {
  const template = await publishTemplate(admin, { fields: [{ key: 'scan', label: 'Scan', type: 'attachment' }] });
  const id = randomUUID();
  const draft = await saveDraft(employee, template, { scan: [id] });
  const attachments = async () => (await employee.api.call('GET /records/:id', { params: draft })).attachments;
  return { parts: { recordId: draft.id, fieldKey: 'scan', id }, attachments };
}

function filesOf(server: Server, { admin }: TestCompany) {
  const paths = readdirSync(join(server.data, 'files'), { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.startsWith(`${admin.session.company.id}/`));
}

test('kill -9 under write load loses nothing acknowledged and applies nothing by half', async ({ server, company }) => {
  const load = await WriteLoad.start(company, 8);
  for (let kill = 0; kill < 3; kill++) {
    await load.progress(5);
    await server.restart('SIGKILL');
  }
  await load.finish();
  expect(load.retriedCalls).toBeGreaterThan(0);
  await load.verify();
});

test('a full disk refuses writes, goes on serving reads, and loses nothing', async ({ startServer }) => {
  const server = await startServer();
  const company = await createCompany(server);
  const { parts, attachments } = await draftForFiles(company);
  await server.stop();
  // No file may grow past a megabyte or two, which to a writer is a full disk.
  await server.start({ command: afterShell('ulimit -f 2048') });

  const refusal = await company.employee.api.refusal('POST /attachments', { body: upload('scan.txt', SCAN, parts) });
  expect(refusal).toMatchObject({ status: 503, error: 'unavailable' });
  expect(await attachments()).toEqual([]);
  expect(filesOf(server, company)).toEqual([]);

  const load = await WriteLoad.start(company, 2);
  await expect.poll(() => load.retriedCalls, { timeout: 60_000 }).toBeGreaterThan(5);
  expect(await attachments()).toEqual([]);

  await server.restart();
  await load.progress(3);
  await load.finish();
  await load.verify();
});

test('an upload cut halfway leaves nothing, and its retry arrives whole', async ({ server, company }) => {
  const { employee } = company;
  const { parts, attachments } = await draftForFiles(company);
  const halfSent = await startUpload(employee, SCAN, parts);
  await expect.poll(() => filesOf(server, company)).toHaveLength(1);
  await halfSent.cut();
  await expect.poll(() => filesOf(server, company)).toEqual([]);
  expect(await attachments()).toEqual([]);

  const { url } = await employee.api.call('POST /attachments', { body: upload('scan.txt', SCAN, parts) });
  expect((await (await employee.api.fetch(url)).text()) === SCAN).toBe(true);
  expect(await attachments()).toHaveLength(1);
});

test('SIGTERM ends open streams, finishes the call under way and exits cleanly', async ({ server, company }) => {
  const { admin, employee, manager } = company;
  const record = await submitForm(employee, await publishTemplate(admin));
  const path = `/api/records/${record.id}/events`;
  const streams = await Promise.all([openStream(employee.api, path), openStream(manager.api, '/api/events')]);
  const browser = connect(server.url, { ca: readFileSync((await testCertificate()).file) });
  const overHttp2 = browser.request({ ':path': path, authorization: `Bearer ${employee.api.token}` });
  await once(overHttp2, 'data');
  const endedOverHttp2 = once(overHttp2.resume(), 'end');

  const { parts, attachments } = await draftForFiles(company);
  const halfSent = await startUpload(employee, SCAN, parts);
  await expect.poll(() => filesOf(server, company)).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  expect(await Promise.all(streams.map(({ ended }) => ended))).toEqual(['clean', 'clean']);
  await endedOverHttp2;
  expect((await halfSent.finish()).status).toBe(200);
  expect(await exitCode).toBe(0);

  await server.start();
  expect(await attachments()).toHaveLength(1);
  await manager.api.call('POST /records/:id/comments', { params: record, body: { body: 'While you were away' } });
  const resumed = await openStream(employee.api, path, record.timeline.length);
  await expect.poll(() => resumed.messages.map(({ type }) => type)).toEqual(['commented']);
  resumed.close();
});
