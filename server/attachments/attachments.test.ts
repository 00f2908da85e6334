import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS, NOBODY } from '@form-approval/core';
import contentDisposition from 'content-disposition';
import { describe, expect, test, vi } from 'vitest';
import { noteStray } from '../file-store/stray-files';
import { decideOn, publishForm, reread, saveDraft, startServer, submitForm, upload } from '../testing';
import { sweepAttachments } from './sweep';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const server = await startServer();

/** A company of its own, and so a folder of its own, with one draft. */
async function setUp(values = {}) {
  const company = await server.addCompany();
  const boss = await company.addPerson('Boss');
  const ann = await company.addPerson('Ann', { managerId: boss.id });
  const template = await publishForm(company.admin, {
    browseScope: { ...NOBODY, roles: ['books'] },
    fields: [
      { key: 'note', type: 'text' },
      { key: 'files', type: 'attachment' },
      { key: 'lines', type: 'table', columns: [{ key: 'receipt', label: 'Receipt', type: 'attachment', order: 1 }] },
    ],
  });
  const draft = await saveDraft(ann, template, values);
  const folder = join(server.filesFolder, company.id);
  const stored = () => (existsSync(folder) ? readdirSync(folder) : []);
  const form = (parts = {}, content: string | Uint8Array = 'text', name = 'note.txt') => ({
    body: upload(name, content, { recordId: draft.id, fieldKey: 'files', ...parts }),
  });
  return {
    ...{ company, boss, ann, draft, folder, stored, form },
    attach: (...input: Parameters<typeof form>) => ann.call('POST /attachments', form(...input)),
    refused: (...input: Parameters<typeof form>) => ann.refusal('POST /attachments', form(...input)),
    save: (next) => saveDraft(ann, template, next, { id: draft.id }),
    submit: (next) => submitForm(ann, template, next, { id: draft.id }),
    expectStored: (count: number) => vi.waitFor(() => expect(stored()).toHaveLength(count), 20_000),
  };
}
const newIds = (count: number) => Array.from({ length: count }, () => randomUUID());
const idsOf = ({ attachments }) => attachments.map(({ id }) => id).sort();

describe('uploading', () => {
  test('keeps the content and any name intact, under a generated name', async () => {
    const { ann, attach, draft, stored } = await setUp();
    const names = [
      '收據 2027 😀.png',
      'Größe "final"; 100%.png',
      '../../up.png',
      'a\r\nX-Header: 1.png',
      'x'.repeat(900),
    ];
    for (const name of names) {
      for (const attachment of [await attach({}, PNG, name), await attach({ fileName: name }, PNG)]) {
        expect(attachment).toMatchObject({ recordId: draft.id, fileName: name, mime: 'image/png', sizeBytes: 70 });
        const reply = await ann.fetch(attachment.url);
        expect(Buffer.from(await reply.arrayBuffer())).toEqual(PNG);
        const { parameters } = contentDisposition.parse(reply.headers.get('content-disposition')!);
        expect(parameters.filename).toBe(name.replace('../../', ''));
      }
    }
    expect(stored()).toEqual(Array(10).fill(expect.stringMatching(/^[\da-f-]{36}$/)));
  });

  test('takes 20 MB, and keeps nothing of a file that is larger, empty or cut short', async () => {
    const { ann, attach, refused, form, stored } = await setUp();
    const tooLarge = { status: 413, fields: { files: 'A file can be at most 20 MB.' } };
    expect(await refused({}, Buffer.alloc(LIMITS.attachmentBytes + 1))).toMatchObject(tooLarge);
    expect(await refused({}, Buffer.alloc(LIMITS.attachmentBytes * 2))).toMatchObject(tooLarge);
    expect(await refused({}, '')).toMatchObject({ status: 422, fields: { files: 'The file is empty.' } });
    for (const size of [1000, 1_000_000]) {
      const whole = new Response(form({}, Buffer.alloc(size)).body);
      const headers = { 'content-type': whole.headers.get('content-type')! };
      const body = (await whole.arrayBuffer()).slice(0, -500);
      expect((await ann.fetch('/api/attachments', { method: 'POST', headers, body })).status).toBe(422);
    }
    expect(stored()).toEqual([]);
    expect(await attach({}, Buffer.alloc(LIMITS.attachmentBytes))).toMatchObject({ sizeBytes: 20 * 1024 ** 2 });
  });

  test('a retry gives the first result, at once or after the submit', async () => {
    const { ann, attach, refused, submit, stored } = await setUp();
    const id = randomUUID();
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => attach({ id }, PNG)));
    expect(others).toEqual([first, first]);
    expect(await refused({ id, fieldKey: 'lines.receipt' })).toMatchObject({ status: 409 });
    await submit({ files: [id] });
    expect(await attach({ id }, Buffer.alloc(5_000_000))).toEqual(first);
    expect(stored()).toHaveLength(1);
    expect(await (await ann.fetch(first.url)).arrayBuffer()).toHaveProperty('byteLength', PNG.length);
  });

  test('is for the applicant, to an attachment field of a form that can be edited', async () => {
    const { ann, boss, form, refused, submit, stored } = await setUp();
    expect(await boss.refusal('POST /attachments', form())).toMatchObject({ status: 404 });
    for (const fieldKey of ['note', 'lines', 'nowhere'])
      expect(await refused({ fieldKey })).toMatchObject({ status: 422 });
    expect(await refused({ id: '../x' })).toMatchObject({ status: 422 });
    for (const body of [{}, new FormData()]) {
      expect(await ann.refusal('POST /attachments', { body })).toMatchObject({ status: 422 });
    }
    await submit({});
    expect(await boss.refusal('POST /attachments', form())).toMatchObject({ status: 403 });
    expect(await refused()).toMatchObject({ status: 409 });
    expect(stored()).toEqual([]);
  });

  test('holds a field to 10 files and a column to 10 a row, named by a save or not', async () => {
    const [crowded, spare] = [newIds(11), randomUUID()];
    const { ann, attach, refused, form, expectStored } = await setUp({
      lines: [{ receipt: crowded }, { receipt: [spare] }],
    });
    const atOnce = await Promise.all(newIds(14).map((id) => ann.attempt('POST /attachments', form({ id }))));
    expect(atOnce.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), ...Array(4).fill(422)]);

    const fieldKey = 'lines.receipt';
    for (const id of [...crowded.slice(1), spare]) await attach({ id, fieldKey });
    const { fields } = await refused({ id: crowded[0], fieldKey });
    expect(fields).toEqual({ 'lines.0.receipt': 'Attach at most 10 files.' });
    for (const id of newIds(9)) await attach({ id, fieldKey });
    expect(await refused({ fieldKey })).toMatchObject({ status: 422 });
    await expectStored(30);
  });
});

describe('downloading', () => {
  test('shows only real pictures and PDFs inline, whatever the name and the claimed type', async () => {
    const { ann, form } = await setUp();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>';
    const cases = [
      [PNG, 'text/html', 'image/png', 'inline'],
      ['%PDF-1.7\n', '', 'application/pdf', 'inline'],
      ...[svg, `<?xml version="1.0"?>${svg}`].map((text) => [text, 'image/svg+xml']),
      ['<html><script>alert(1)</script>', 'image/png'],
      ['PK\x03\x04 a broken archive', 'application/pdf'],
    ];
    for (const [content, type, servedAs = 'application/octet-stream', disposition = 'attachment'] of cases) {
      const { body } = form();
      body.set('file', new Blob([content], { type }), 'photo.png');
      const { headers } = await ann.fetch((await ann.call('POST /attachments', { body })).url);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': servedAs,
        'content-disposition': `${disposition}; filename="photo.png"`,
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      });
    }
  });

  test('follows the right to the record', async () => {
    const { company, ann, boss, attach, submit } = await setUp();
    const [viewer, colleague] = [await company.addPerson('Viewer', { roles: ['books'] }), company.admin];
    const readers = [ann, boss, viewer, colleague, (await server.addCompany()).admin, server.stranger];
    const { id, url } = await attach();
    const statuses = () => Promise.all(readers.map(async (reader) => (await reader.fetch(url)).status));
    expect(await statuses()).toEqual([200, 404, 404, 404, 404, 401]);
    await submit({ files: [id] });
    expect(await statuses()).toEqual([200, 200, 200, 404, 404, 401]);
  });
});

describe('the life of a file', () => {
  test('a form is not submitted with a file that is missing, or that belongs elsewhere', async () => {
    const { ann, draft, attach, save } = await setUp();
    const otherDraft = await saveDraft(ann, draft.template, {});
    const [inField, elsewhere] = [await attach(), await attach({ recordId: otherDraft.id })];
    await save({ files: [inField.id, elsewhere.id], lines: [{ receipt: [inField.id] }, { receipt: newIds(1) }] });
    const { status, fields } = await ann.refusal('POST /records/:id/submit', { params: { id: draft.id } });
    expect([status, Object.keys(fields)]).toEqual([422, ['files', 'lines.0.receipt', 'lines.1.receipt']]);
    expect(await reread(ann, draft)).toMatchObject({ status: 'draft', attachments: [inField] });
  });

  test('a save releases what it drops but not what was never named, and deleting the draft releases all', async () => {
    const [kept, dropped] = newIds(2);
    const { ann, draft, attach, save, expectStored } = await setUp({ files: [kept, dropped] });
    for (const id of [kept, dropped]) await attach({ id });
    const early = await attach();
    expect(idsOf(await save({ files: [kept] }))).toEqual([kept, early.id].sort());
    await expectStored(2);
    await save({ files: [kept, early.id] });
    expect(idsOf(await save({ files: [kept] }))).toEqual([kept]);
    await attach();
    await ann.call('DELETE /records/:id', { params: { id: draft.id } });
    await expectStored(0);
  });

  test("every round keeps its files, and a returned form's new ones are the applicant's alone", async () => {
    const { ann, boss, attach, save, submit, expectStored } = await setUp();
    const [old] = [await attach(), await attach()];
    const record = await decideOn(await submit({ files: [old.id] }), boss, 'returned');
    await expectStored(1);

    const replacements = newIds(10);
    await save({ files: replacements });
    for (const id of replacements) await attach({ id });
    const download = async () => (await boss.send('GET /attachments/:id', { params: { id: replacements[0] } })).status;
    expect([idsOf(await reread(boss, record)), await download()]).toEqual([[old.id], 404]);
    expect(idsOf(await reread(ann, record))).toHaveLength(11);

    await submit({ files: [replacements[0]] });
    expect([idsOf(await reread(boss, record)), await download()]).toEqual([[old.id, replacements[0]].sort(), 200]);
    await expectStored(2);
  });

  test('after a day, the sweep removes uploads that no save named and what a crash left', async () => {
    const named = randomUUID();
    const { company, ann, draft, folder, attach, expectStored } = await setUp({ files: [named] });
    await attach({ id: named });
    await attach();
    const { store, clock } = server.services;
    await store.write(company.id, (tx) => tx.applyAll([noteStray(tx, ['whole', 'half'], clock())]));
    for (const name of ['whole', 'half.part']) writeFileSync(join(folder, name), 'left by a crash');
    server.clock.advance({ hours: 23 });
    const recent = await attach();
    server.clock.advance({ hours: 2 });

    await sweepAttachments(server.services, server.clock.now());
    await expectStored(2);
    expect(idsOf(await reread(ann, draft))).toEqual([named, recent.id].sort());
  });
});
