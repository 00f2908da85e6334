import { EVERYONE } from '@form-approval/core';
import { expect, test } from 'vitest';
import { decideOn, publishForm, reread, startServer, submitForm } from '../testing';

const server = await startServer();

async function setUp() {
  const company = await server.addCompany({ currency: 'EUR' });
  const { admin } = company;
  const sales = await admin.call('POST /departments', { body: { name: 'Sales' } });
  const boss = await company.addPerson('Boss');
  const guest = await company.addPerson('Guest');
  const ann = await company.addPerson('Ann', { managerId: boss.id, departmentId: sales.id });
  const fields = [
    { key: 'amount', type: 'money' },
    { key: 'guest', type: 'user' },
  ];
  const template = await publishForm(admin, { fields, browseScope: EVERYONE });
  const submit = (rest) => submitForm(ann, template, { amount: '10.00', guest: guest.id }, rest);
  const change = ({ id }, body) => admin.call('PATCH /users/:id', { params: { id }, body });
  const setCurrency = (currency) =>
    server.services.store.write(company.id, (tx) => tx.updateTable('companies').set({ currency }).execute());
  return { admin, sales, boss, guest, ann, template, submit, change, setCurrency };
}

test('a closed form, its row and its export stay the same when people, departments and the currency change', async () => {
  const { admin, sales, boss, guest, ann, template, submit, change, setCurrency } = await setUp();
  const record = await decideOn(await submit(), boss);
  const read = async () => ({
    record: await reread(admin, record),
    rows: (await admin.call('GET /records', { query: { view: 'browse', q: 'Ann' } })).items,
    csv: await admin.call('GET /records/export', { query: { templateId: template.id } }),
  });
  const before = await read();
  expect(before).toMatchObject({
    record: { snapshot: { currency: 'EUR' }, people: { [boss.id]: 'Boss' } },
    rows: [{ currency: 'EUR', applicant: { name: 'Ann' } }],
    csv: expect.stringMatching(/Ann,Sales,.*Guest/),
  });

  await change(ann, { name: 'Nina', email: 'nina@example.com', departmentId: admin.user.departmentId });
  await change(boss, { name: 'Successor', email: 'successor@example.com' });
  await change(guest, { name: 'Another guest' });
  await admin.call('PATCH /departments/:id', { params: { id: sales.id }, body: { name: 'Revenue' } });
  await setCurrency('JPY');
  expect(await read()).toEqual(before);
});

test('each round keeps its own names, and a resubmit keeps the first currency and department', async () => {
  const { admin, boss, ann, submit, change, setCurrency } = await setUp();
  const { id } = await decideOn(await submit(), boss, 'returned');
  await change(ann, { name: 'Ann Married', departmentId: admin.user.departmentId });
  await change(boss, { name: 'Successor' });
  await setCurrency('JPY');

  const { timeline, snapshot } = await decideOn(await submit({ id }), boss);
  expect(timeline.flatMap(({ actorName }) => actorName ?? [])).toEqual(['Ann', 'Boss', 'Ann Married', 'Successor']);
  expect(snapshot).toMatchObject({ currency: 'EUR', departmentName: 'Sales', names: { [ann.id]: 'Ann Married' } });
  expect((await submit()).snapshot).toMatchObject({ currency: 'JPY', departmentName: 'Acme' });
});
