import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { startServer, submitForm } from '../testing';

const server = await startServer();

test("the catalog's Leave request takes the values of the API guide, and a shift worker's own count", async () => {
  const company = await server.addCompany();
  const ann = await company.addPerson('Ann', { managerId: company.admin.id });
  const { items } = await ann.call('GET /templates', { query: {} });
  const leave = items.find(({ name }) => name === 'Leave request');
  const guide = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const values = JSON.parse(/^values='(.*)'$/m.exec(guide)[1]);
  expect((await submitForm(ann, leave, values)).values).toEqual({ ...values, days: 5 });

  const weekend = { leaveType: 'Annual leave', dates: { start: '2027-03-06', end: '2027-03-07' }, shiftDays: 2 };
  expect((await submitForm(ann, leave, weekend)).values.workingDays).toBe(2);
});
