import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { publishForm, saveDraft, startServer, submitForm, upload } from '../testing';

const server = await startServer();
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function setUp() {
  const company = await server.addCompany();
  const boss = await company.addPerson('Boss');
  const ann = await company.addPerson('Ann', { managerId: boss.id });
  const template = await publishForm(company.admin, { fields: [{ key: 'files', type: 'attachment' }] });
  const { id } = await saveDraft(ann, template, {});
  const folder = join(server.filesFolder, company.id);
  return {
    ...{ company, boss, ann, id, folder },
    attach: (content) =>
      ann.call('POST /attachments', { body: upload('a', content, { recordId: id, fieldKey: 'files' }) }),
    thumbnail: ({ url }, reader = ann) => reader.fetch(`${url}?size=thumbnail`),
    submit: (file) => submitForm(ann, template, { files: [file.id] }, { id }),
  };
}
const metadataOf = async (reply) => sharp(await reply.arrayBuffer()).metadata();

test('a thumbnail is a small, upright picture with no metadata', async () => {
  const { attach, thumbnail } = await setUp();
  for (const format of ['jpeg', 'png', 'gif', 'webp', 'avif'] as const) {
    const reply = await thumbnail(await attach(await picture(500, 400).toFormat(format).toBuffer()));
    expect(reply.headers.get('content-type'), format).toBe('image/webp');
    expect(await metadataOf(reply)).toMatchObject({ format: 'webp', width: 360, height: 360 });
  }

  const onItsSide = await picture(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await metadataOf(await thumbnail(await attach(onItsSide)));
  expect([width, height, exif]).toEqual([100, 200, undefined]);
});

test('only those who may read a picture get its thumbnail, even once it is stored', async () => {
  const { company, boss, attach, thumbnail, submit } = await setUp();
  const readers = [undefined, boss, await company.addPerson('Colleague'), (await server.addCompany()).admin];
  const file = await attach(await picture(50, 50).jpeg().toBuffer());
  const statuses = () => Promise.all(readers.map(async (reader) => (await thumbnail(file, reader)).status));

  expect(await statuses()).toEqual([200, 404, 404, 404]);
  await submit(file);
  expect(await statuses()).toEqual([200, 200, 404, 404]);
});

test('documents, SVG, and broken or huge pictures have none, and still download', async () => {
  const { ann, attach, thumbnail } = await setUp();
  const claimsToBeHuge = await picture(16, 16).jpeg().toBuffer();
  claimsToBeHuge.writeUInt32BE(0x3000_3000, claimsToBeHuge.indexOf('ffc0', 'hex') + 5);
  const files = [
    '%PDF-1.4\n%%EOF\n',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    Buffer.from('ffd8ffe0010203', 'hex'),
    claimsToBeHuge,
    await picture(20_001, 1).png().toBuffer(),
  ];
  for (const content of files) {
    const file = await attach(content);
    expect([(await thumbnail(file)).status, (await ann.fetch(file.url)).status]).toEqual([404, 200]);
  }
});

test('a thumbnail is stored once, made again if it is lost, and deleted with its picture', async () => {
  const { ann, id, folder, attach, thumbnail } = await setUp();
  const file = await attach(await picture(50, 50).jpeg().toBuffer());
  const stored = join(folder, `${readdirSync(folder)[0]}.thumbnail`);

  const replies = await Promise.all([thumbnail(file), thumbnail(file), thumbnail(file)]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(readdirSync(folder)).toHaveLength(2);

  rmSync(stored);
  expect((await thumbnail(file)).status).toBe(200);
  expect(existsSync(stored)).toBe(true);

  await ann.call('DELETE /records/:id', { params: { id } });
  await vi.waitFor(() => expect(readdirSync(folder)).toEqual([]), 20_000);
});
