import { expect, test } from 'vitest';
import { startServer, type Person } from '../testing';
import { openStream } from '../testing/event-stream';

const server = await startServer();

async function workingCopy(admin: Person, name: string) {
  const { items } = await admin.call('GET /templates', { query: { manage: 'true' } });
  return admin.call('GET /templates/:id/working-copy', { params: items.find((item) => item.name === name)! });
}
const executiveLimit = async (admin: Person, name: string) =>
  (await workingCopy(admin, name)).route.at(-1)?.when?.value;

test.each([
  ['asia/tokyo', 'Asia/Tokyo'],
  ['utc', 'UTC'],
  ['europe/kyiv', 'Europe/Kyiv'],
])('the time zone %s is stored as %s', async (typed, timeZone) => {
  const { admin } = await server.addCompany();
  await admin.call('PATCH /company', { body: { timeZone: typed } });
  expect((await admin.call('GET /me')).company).toMatchObject({ timeZone });
});

test('an admin confirms or changes the time zone and the currency', async () => {
  const { admin } = await server.addCompany();
  const company = async () => (await admin.call('GET /me')).company;
  const { fields } = await admin.refusal('PATCH /company', { body: { timeZone: 'Mars/Base', currency: 'ABC' } });
  expect(Object.keys(fields)).toEqual(['timeZone', 'currency']);
  expect(await company()).toMatchObject({ timeZone: 'UTC', currency: 'USD', settingsConfirmed: false });

  await admin.call('PATCH /company', { body: { timeZone: 'Europe/Berlin' } });
  await admin.call('PATCH /company', { body: { currency: 'eur' } });
  expect(await company()).toMatchObject({ timeZone: 'Europe/Berlin', currency: 'EUR', settingsConfirmed: true });
  expect((await admin.call('GET /audit')).items[0]).toMatchObject({
    type: 'company_changed',
    data: { currency: 'EUR', rescaled: 0 },
    summary: 'Set the time zone to Europe/Berlin and the currency to EUR.',
  });
  expect((await admin.call('GET /company/choices')).currencies).toContainEqual({ id: 'JPY', name: 'Japanese Yen' });
});

test('a company in yen starts with limits that fit', async () => {
  const { admin } = await server.addCompany({ currency: 'JPY' });
  expect(await executiveLimit(admin, 'Expense claim')).toBe(500_000);
});

test('a new currency scales the ready-made templates, but none that the company has edited', async () => {
  const { admin } = await server.addCompany();
  const edit = async (name: string) => {
    const template = await workingCopy(admin, name);
    return admin.call('PUT /templates/:id', { params: template, body: { ...template, description: 'Ours' } });
  };
  const saved = await edit('Purchase request');
  const published = await admin.call('POST /templates/:id/publish', { params: await edit('Payment request') });
  await admin.call('POST /templates/:id/retire', { params: await workingCopy(admin, 'Cash advance') });

  await admin.call('PATCH /company', { body: { currency: 'JPY' } });
  expect(await executiveLimit(admin, 'Expense claim')).toBe(500_000);
  expect([await workingCopy(admin, saved.name), await workingCopy(admin, published.name)]).toEqual([saved, published]);
  expect((await workingCopy(admin, 'Cash advance')).status).toBe('retired');
  expect((await workingCopy(admin, 'Leave request')).version).toBe(1);

  await admin.call('PATCH /company', { body: { currency: 'EUR' } });
  expect(await executiveLimit(admin, 'Expense claim')).toBe(5000);
});

test('a new currency ends the open streams, so that each app fetches it', async () => {
  const company = await server.addCompany();
  const stream = await openStream(await company.addPerson('Ana'), '/api/events');
  await company.admin.call('PATCH /company', { body: { currency: 'JPY' } });
  expect(await stream.ended).toBe('clean');
});
