import { readFileSync } from 'node:fs';
import { expect, publishTemplate, test } from './support';
import { button, input, landedRecordId, openSegment, shown } from './support/filling';

/** Sample drafts and their files, as release 0.1.0 left them in a browser. */
const DEVICE = JSON.parse(readFileSync(new URL('sample-device-0.1.0.json', import.meta.url), 'utf8'));
const DRAFTS = Object.values<string>(DEVICE.localStorage).map((json) => JSON.parse(json));

/** Runs in the page. Only the owner in each key is changed. */
async function restoreStorage({ device, owner }) {
  const rekey = (key) => key.replace(/\/.*\//, `/${owner}/`);
  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('keyval', 'readwrite');
  for (const [key, { type, base64 }] of Object.entries<any>(device.indexedDbBlobs)) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    writing.objectStore('keyval').put(new Blob([bytes], { type }), rekey(key));
  }
  await new Promise((resolve) => (writing.oncomplete = resolve));
  for (const [key, json] of Object.entries<string>(device.localStorage)) localStorage.setItem(rekey(key), json);
}

test('drafts and files that release 0.1.0 left on a device open whole', async ({ company, openApp }) => {
  const { admin, employee } = company;
  const { id: templateId, fields, route } = DRAFTS[0].template;
  await publishTemplate(admin, { id: templateId, fields, route });
  for (const { id, content } of DRAFTS.filter(({ revision }) => revision > 0)) {
    const values = { ...content.values, amount: '120.00' };
    await employee.api.call('POST /records', { body: { id, templateId, values } });
  }
  const page = await openApp(employee, {
    async prepare(blank) {
      await blank.goto('/api/health');
      await blank.evaluate(restoreStorage, { device: DEVICE, owner: `${employee.session.company.id}/${employee.id}` });
    },
  });

  await openSegment(page, 'Draft');
  await expect(button(page, /Monitor arm/)).toHaveText(/150\.00.*On this device/);
  await expect(button(page, /Office chair/)).not.toContainText('On this device');
  await button(page, /Monitor arm/).tap();
  await button(page, 'Save Draft').tap();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, /Monitor arm/)).toHaveText([/150\.00/]);

  await button(page, /Desk lamp/).tap();
  await expect(input(page, 'Amount')).toHaveValue('35.00');
  await button(page, 'Submit').tap();
  const record = await employee.api.call('GET /records/:id', { params: { id: await landedRecordId(page) } });
  expect(record).toMatchObject({ urgent: true, values: { item: 'Desk lamp', amount: '35.00' } });
  expect(record.attachments.map(({ fileName }) => fileName).sort()).toEqual(['lamp.jpg', '报价.pdf']);
  for (const [key, { base64 }] of Object.entries<any>(DEVICE.indexedDbBlobs)) {
    const download = await employee.api.send('GET /attachments/:id', { params: { id: key.split('/').at(-1) } });
    expect(Buffer.from(await download.arrayBuffer()).toString('base64')).toBe(base64);
  }
});
