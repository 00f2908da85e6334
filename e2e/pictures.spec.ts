import sharp from 'sharp';
import { expect, publishTemplate, test } from './support';
import { attachFiles, button, landedRecordId, shown, startForm } from './support/filling';

const PLACE = 'Secret-place';

async function photo(name, width, height, orientation = 1) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'wheat' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 1/1 58/1', GPSMapDatum: PLACE } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

test('pictures arrive legible, upright and with no position, and the approver fetches only what they open', async ({
  company: { admin, employee, manager },
  openApp,
}) => {
  const template = await publishTemplate(admin, { fields: [{ key: 'proof', label: 'Proof', type: 'attachment' }] });
  const page = await openApp(employee);
  await startForm(page, template.name);

  const library = page.waitForEvent('filechooser');
  await button(page, 'Choose photos for Proof').tap();
  await (
    await library
  ).setFiles([
    await photo('long.jpg', 1080, 9600),
    await photo('sideways.jpg', 2400, 1800, 6),
    await photo('small.jpg', 1280, 960, 6),
  ]);
  await attachFiles(page, 'Proof', await photo('scan.jpg', 2480, 3508));
  await expect(button(page, 'Remove scan.jpg')).toBeVisible();
  await button(page, 'Submit').tap();

  const id = await landedRecordId(page);
  const sizes = {};
  for (const { fileName, url } of (await manager.api.call('GET /records/:id', { params: { id } })).attachments) {
    const content = Buffer.from(await (await manager.api.fetch(url)).arrayBuffer());
    expect(content.includes(PLACE), `${fileName} has a position`).toBe(false);
    sizes[fileName] = (await sharp(content).metadata()).autoOrient;
  }
  expect(sizes).toEqual({
    'long.jpg': { width: 1080, height: 9600 },
    'sideways.jpg': { width: 1200, height: 1600 },
    'small.jpg': { width: 960, height: 1280 },
    'scan.jpg': { width: 2480, height: 3508 },
  });

  const fullSize = [];
  const reader = await openApp(manager, {
    path: `/records/${id}`,
    prepare: (blank) => blank.on('request', (sent) => /attachments\/[\w-]+$/.test(sent.url()) && fullSize.push(sent)),
  });
  await expect(button(reader, /^Open .*\.jpg/).locator('img')).toHaveCount(4);
  expect(fullSize).toHaveLength(0);

  await button(reader, /^Open long/).tap();
  await button(reader, 'Zoom in').tap();
  const receipt = reader.getByRole('dialog').locator('img').first();
  await expect.poll(async () => (await receipt.boundingBox())?.height).toBeCloseTo((390 * 9600) / 1080, 0);
  expect(fullSize).toHaveLength(1);
});

/** Runs in the page. Puts a picture in the place of the draft's one file, untouched, as release 0.1.0 kept it. */
async function replaceKeptFile(bytes) {
  const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const store = (await done(indexedDB.open('keyval-store'))).transaction('keyval', 'readwrite').objectStore('keyval');
  const key = (await done(store.getAllKeys())).find((one) => one.startsWith('draft-file/'));
  store.put(new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' }), key);
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
}

test('a picture that release 0.1.0 kept in a draft is sent with no position', async ({
  company: { admin, employee },
  openApp,
}) => {
  const template = await publishTemplate(admin, { fields: [{ key: 'proof', label: 'Proof', type: 'attachment' }] });
  const page = await openApp(employee);
  await startForm(page, template.name);
  const picture = await photo('old.jpg', 1280, 960);
  expect(picture.buffer.includes(PLACE)).toBe(true);
  await attachFiles(page, 'Proof', picture);
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.evaluate(replaceKeptFile, [...picture.buffer]);
  await page.reload();
  await button(page, 'Submit').tap();

  const { attachments } = await employee.api.call('GET /records/:id', { params: { id: await landedRecordId(page) } });
  const content = Buffer.from(await (await employee.api.fetch(attachments[0].url)).arrayBuffer());
  expect(content.includes(PLACE)).toBe(false);
  expect(await sharp(content).metadata()).toMatchObject({ width: 1280, height: 960 });
});
