import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { PASSWORD, startServer } from '../testing/test-server';
import { provideSampleCompany } from '.';

test('the sample company has forms in every state, full To Do lists, real files and an estimate', async () => {
  const { services, origin, stranger } = await startServer();
  await provideSampleCompany(services, PASSWORD, { resetPasswords: false });
  async function signIn(who: string) {
    const body = { companyCode: 'sample', email: `${who}@sample.example`, password: PASSWORD };
    return new Client(origin, (await stranger.call('POST /auth/login', { body })).token);
  }

  const employee = await signIn('employee');
  const { items } = await employee.call('GET /records');
  const statuses = new Set(items.map(({ status }) => status));
  expect(statuses).toEqual(new Set(['draft', 'in_review', 'approved', 'rejected', 'returned', 'withdrawn']));
  for (const { updatedAt } of items) expect(Date.parse(updatedAt)).toBeLessThan(Date.now());

  for (const approver of ['manager', 'finance']) {
    const toDo = await (await signIn(approver)).call('GET /records', { query: { view: 'todo' } });
    expect(toDo.items.map(({ urgent }) => urgent).slice(0, 5)).toEqual([true, false, false, false, false]);
  }

  const params = items.find(({ title, status }) => title === 'Expense claim' && status === 'in_review');
  expect((await employee.call('GET /records/:id/estimate', { params })).withinMs).toBeGreaterThan(0);
  const { attachments } = await employee.call('GET /records/:id', { params });
  expect((await employee.fetch(attachments[0].url)).headers.get('content-type')).toBe('application/pdf');
});

test('a customer that holds the sample’s code is left alone', async () => {
  const { services, addCompany } = await startServer();
  const customer = await addCompany({ code: 'SAMPLE' });
  await expect(provideSampleCompany(services, 'another password', { resetPasswords: true })).rejects.toThrow(
    'Acme has',
  );
  await customer.signIn(customer.admin);
});
