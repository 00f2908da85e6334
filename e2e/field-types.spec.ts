import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, publishTemplate, test } from './support';
import {
  attachFiles,
  button,
  chip,
  drawSignature,
  input,
  landedRecordId,
  receiptPhoto,
  shown,
  startForm,
} from './support/filling';
import { EVERY_TYPE } from './support/sample-forms';

const TITLE = '<img src=x onerror=alert(1)> 台北廠 & "Söhne"';
const REPORT = { name: '報告 "final" 100%.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };

test('every field type is filled in Taipei, then read and printed in Los Angeles', async ({ company, openApp }) => {
  await publishTemplate(company.admin, EVERY_TYPE);
  const page = await openApp(company.employee, {
    path: '/new',
    timezoneId: 'Asia/Taipei',
    permissions: ['geolocation'],
    geolocation: { latitude: 25.033, longitude: 121.5654, accuracy: 12 },
  });
  const previews = [];
  page.on('request', (request) => request.url().endsWith('/route-preview') && previews.push(request));
  await startForm(page, EVERY_TYPE.name);
  const route = page.getByRole('list', { name: 'Who will be asked' }).getByRole('listitem');

  await test.step('words, dates and choices', async () => {
    await input(page, 'Title').fill(TITLE);
    await input(page, 'Notes').fill('First line\nSecond line');
    await input(page, 'Reported on').fill('2027-01-05');
    await input(page, 'Stay, from').fill('2027-01-02');
    await input(page, 'Stay, to').fill('2027-01-01');
    await input(page, 'Stay, to').blur();
    await expect(page.getByRole('alert')).toHaveText('The end date cannot be before the start date.');
    await expect(input(page, 'Stay, to')).toHaveAttribute('aria-invalid', 'true');
    await input(page, 'Stay, to').fill('2027-01-31');
    await expect(page.getByRole('alert')).toHaveText('Out of range: must be at most 10.');
    await input(page, 'Stay, to').fill('2027-01-04');
    await expect(input(page, 'Days on site: 3')).toBeVisible();

    await expect(input(page, 'Kilometres')).toHaveCount(0);
    await chip(page, 'Travel', 'Own car').tap();
    await input(page, 'Kilometres').fill('1234.5');
    await button(page, 'Site: Choose').tap();
    await page.getByRole('searchbox', { name: 'Search options' }).fill('37');
    await page.getByRole('radio', { name: 'Plant 37' }).tap();
    for (const name of ['Training', 'Inspection']) await page.getByRole('checkbox', { name }).tap();
    await button(page, 'Went with: Choose a person').tap();
    await page.getByRole('searchbox', { name: 'Search people' }).fill('ada');
    await page.getByRole('radio', { name: 'Ada Admin' }).tap();
  });

  await test.step('a table whose total decides the route', async () => {
    await input(page, 'Advance').fill('0');
    await button(page, 'Add row to Parts').tap();
    await input(page, 'Part').fill('Bearing');
    await input(page, 'Quantity').fill('3');
    await input(page, 'Price').fill('9');
    await expect(route).toHaveText([/Marco Manager/]);
    const asked = previews.length;
    await page.keyboard.type('99.99');
    await expect(input(page, 'Line total: $2,999.97')).toBeVisible();
    expect(previews).toHaveLength(asked);

    for (const part of ['Spare', 'Seal']) {
      await button(page, 'Duplicate').tap();
      await input(page, 'Part').fill(part);
    }
    await button(page, /Spare/).tap();
    await button(page, 'Remove').tap();
    await button(page.getByRole('dialog'), 'Remove').tap();
    await expect(input(page, 'Total: $5,999.94')).toBeVisible();
    await expect(route).toHaveText([/Marco Manager/, /Fiona Finance/]);
  });

  await test.step('files, a position and a signature', async () => {
    const tooLarge = { name: 'video.bin', mimeType: 'video/mp4', buffer: Buffer.alloc(20 * 1024 ** 2 + 1) };
    await attachFiles(page, 'Evidence', await receiptPhoto(page, 'wide.jpg', 2000, 1000), tooLarge, REPORT);
    await expect(page.getByRole('alert')).toHaveText('“video.bin” was not attached. A file can be at most 20 MB.');
    await button(page, 'Use my location for Place').tap();
    await page.getByRole('checkbox', { name: 'All of this is true' }).tap();
    await button(page, 'Signature: Tap to sign').tap();
    await drawSignature(page);
    await button(page, 'Done').tap();
  });

  await button(page, 'Submit').tap();
  const id = await landedRecordId(page);
  const { values, attachments } = await company.employee.api.call('GET /records/:id', { params: { id } });
  expect(values).toEqual({
    title: TITLE,
    notes: 'First line\nSecond line',
    reported: '2027-01-05',
    stay: { start: '2027-01-02', end: '2027-01-04' },
    days: 3,
    travel: 'Own car',
    km: 1234.5,
    site: 'Plant 37',
    work: ['Inspection', 'Training'],
    with: company.admin.id,
    advance: '0.00',
    parts: ['Bearing', 'Seal'].map((part) => ({ part, count: 3, price: '999.99', sum: '2999.97' })),
    total: '5999.94',
    files: ['wide.jpg', REPORT.name].map((name) => attachments.find(({ fileName }) => fileName === name).id),
    place: { lat: 25.033, lng: 121.5654, accuracyM: 12, capturedAt: expect.any(String) },
    true: true,
    signed: { strokes: [expect.arrayContaining([[expect.closeTo(0.1, 1), expect.closeTo(0.5, 1)]])] },
  });

  const reader = await openApp(company.manager, {
    path: `/records/${id}`,
    timezoneId: 'America/Los_Angeles',
    prepare: (blank) => blank.addInitScript(() => (window.print = () => undefined)),
  });
  const texts = [TITLE, '5 Jan 2027', '2 Jan – 4 Jan 2027', 'Own car', '1,234.5', 'Plant 37', 'Inspection, Training'];
  texts.push('Ada Admin', '$0.00', 'Seal', '$2,999.97', '$5,999.94', '25.03300, 121.56540 (±12 m)', 'Yes', REPORT.name);

  await test.step('Form Detail shows it all', async () => {
    for (const text of texts) await expect(shown(reader, text).first()).toBeVisible();
    await expect(reader.getByRole('img', { name: 'Signature: Signed' })).toBeVisible();
    await expectAccessible(reader);

    await button(reader, /^Open wide\.jpg/).tap();
    const photo = reader.getByRole('dialog').locator('img').first();
    await expect.poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual([2000, 1000]);
    await button(reader, 'Close').tap();

    await reader.evaluate(() => void Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }));
    const download = reader.waitForEvent('download');
    await button(reader, /^Open 報告/).tap();
    expect(await readFile(await (await download).path())).toEqual(REPORT.buffer);
  });

  await test.step('so does the printed page, where typed markup stays text', async () => {
    await button(reader, 'More actions').tap();
    await button(reader, /Print/).tap();
    const sheet = reader.frameLocator('iframe').locator('body');
    for (const text of [...texts, 'Sign-off history', 'Marco Manager']) await expect(sheet).toContainText(text);
    await expect(sheet.locator('svg path')).toHaveCount(1);
    // The attached photo is the only picture, so the title's markup made none.
    await expect(sheet.locator('img')).toHaveCount(1);
    await expect(sheet.locator('img')).toHaveAttribute('src', /^data:image\//);
  });
});
