import { EVERYONE, NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import { decideOn, listedIds, publishForm, reread, startServer, submitForm, upload, userStep } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const [ann, boss, omar] = await Promise.all(['Ann', 'Boss', 'Omar'].map((name) => company.addPerson(name)));
const form = { fields: [{ key: 'note', type: 'text' }], route: [userStep(boss)] };
const toRole = (role) => ({ ...form, copyTo: { ...NOBODY, roles: [role] } });

const submit = (template, note = 'Lisbon', applicant = ann) => submitForm(applicant, template, { note });
const copied = (person, filter = {}) => listedIds(person, { view: 'copied', ...filter });
const canRead = async (person, { id }) => (await person.send('GET /records/:id', { params: { id } })).ok;
const toldOf = async (person) =>
  (await person.call('GET /notifications')).items
    .filter(({ type }) => type === 'copied')
    .map(({ recordId }) => recordId);

test('those in copy-to read a form once it is approved, and are told once', async () => {
  const hana = await company.addPerson('Hana', { roles: ['hr'] });
  const template = await publishForm(admin, toRole('hr'));
  const [first, rejected] = [await submit(template), await submit(template)];
  await decideOn(rejected, boss, 'rejected');
  expect([await canRead(hana, first), await canRead(hana, rejected), await copied(hana)]).toEqual([false, false, []]);

  server.clock.advance({ seconds: 1 });
  const second = await decideOn(await submit(template, 'Porto'), boss);
  server.clock.advance({ seconds: 1 });
  await decideOn(first, boss);
  await decideOn(first, boss);
  expect(await copied(hana)).toEqual([first.id, second.id]);
  expect(await toldOf(hana)).toEqual([first.id, second.id]);
  expect(await copied(hana, { q: 'porto' })).toEqual([second.id]);
  expect(await reread(hana, first)).toMatchObject({ values: { note: 'Lisbon' }, actions: [] });
  expect(await listedIds(hana, { view: 'browse' })).toEqual([]);
  expect([await canRead(omar, first), await copied(omar), await toldOf(omar)]).toEqual([false, [], []]);

  await admin.call('PATCH /users/:id', { params: hana, body: { removeRoles: ['hr'] } });
  expect([await canRead(hana, first), await copied(hana), await copied(hana, { q: 'lisbon' })]).toEqual([
    false,
    [],
    [],
  ]);
});

test('a new copy-to opens no earlier form, and a changed one holds at once', async () => {
  const [lena, ivo] = [
    await company.addPerson('Lena', { roles: ['legal'] }),
    await company.addPerson('Ivo', { roles: ['it'] }),
  ];
  const template = await publishForm(admin, form);
  const earlier = await decideOn(await submit(template), boss);
  await publishForm(admin, toRole('legal'), template.id);
  const [done, underWay] = [await decideOn(await submit(template), boss), await submit(template)];
  expect([await canRead(lena, earlier), await canRead(lena, done)]).toEqual([false, true]);

  await publishForm(admin, toRole('it'), template.id);
  await decideOn(underWay, boss);
  await server.runDueJobs();
  expect([await canRead(lena, done), await copied(lena), await toldOf(lena)]).toEqual([false, [], [done.id]]);
  expect([await copied(ivo), await toldOf(ivo)]).toEqual([[underWay.id], [underWay.id]]);
});

test('a role that is held for one site is copied on that site alone, and a stand-in on nothing', async () => {
  const site = await admin.call('POST /departments', { body: { name: 'Porto' } });
  const pia = await company.addPerson('Pia', { departmentId: site.id });
  const fay = await company.addPerson('Fay', { roles: ['finance'], roleScopes: { finance: [site.id] } });
  const template = await publishForm(admin, { ...form, copyTo: { ...NOBODY, roles: ['finance', 'executive'] } });
  const [theirs, other] = [
    await decideOn(await submit(template, 'Taxi', pia), boss),
    await decideOn(await submit(template), boss),
  ];
  expect([await copied(fay), await canRead(fay, other)]).toEqual([[theirs.id], false]);
  expect([await copied(admin), await canRead(admin, theirs)]).toEqual([[], false]);
});

test('a large scope is told by a job, each person once', async () => {
  const large = await server.addCompany();
  const [sender, reader] = [await large.addPerson('Sender'), await large.addPerson('Reader')];
  const staff = Array.from({ length: 450 }, (_, index) => `Person ${index},p${index}@example.com`);
  await large.admin.call('POST /users/import', { body: upload('staff.csv', ['name,email', ...staff].join('\n')) });
  const template = await publishForm(large.admin, { ...form, route: [userStep(large.admin)], copyTo: EVERYONE });
  const record = await decideOn(await submit(template, 'Notice', sender), large.admin);
  expect([await canRead(reader, record), await toldOf(reader)]).toEqual([true, []]);

  await server.runDueJobs();
  expect([await copied(reader), await toldOf(reader)]).toEqual([[record.id], [record.id]]);
  const notices = server.services.store.read(large.id).selectFrom('notifications').select('userId');
  expect(await notices.where('type', '=', 'copied').execute()).toHaveLength(451);
});

test("a confidential template has no copy-to, and none names another company's people", async () => {
  const refusal = { status: 422, fields: { copyTo: expect.any(String) } };
  await expect(publishForm(admin, { ...toRole('hr'), confidential: true })).rejects.toMatchObject(refusal);
  const copyTo = { ...NOBODY, userIds: [(await server.addCompany()).admin.id] };
  await expect(publishForm(admin, { ...form, copyTo })).rejects.toMatchObject(refusal);
});
