import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { publishForm, startServer, submitForm } from '../../testing';

const server = await startServer();
server.clock.set('2027-01-05T23:30:00Z');
const company = await server.addCompany({ timeZone: 'Asia/Taipei' });
const { admin } = company;
const ann = await company.addPerson('Ann', { name: '@Ann' });
const browseScope = { ...NOBODY, roles: ['finance'] };

async function exported(query) {
  const response = await admin.send('GET /records/export', { query });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { response, bytes, rows: parse(bytes, { bom: true }) };
}

test('text stays text and numbers stay numbers, in any script', async () => {
  const fields = [
    { key: 'formula', type: 'text', label: '=1+1' },
    { key: 'change', type: 'number' },
    { key: 'amount', type: 'money' },
    { key: 'note', type: 'text' },
    { key: 'account', type: 'text' },
    { key: 'day', type: 'date' },
    { key: 'items', type: 'table', columns: [{ key: 'what', label: 'What', type: 'text', order: 1 }] },
  ];
  const template = await publishForm(admin, { name: '报销/"Q1"', fields, browseScope });
  const note = '第一行\n=2+2, "quoted"';
  const items = [{ what: 'Taxi' }, { what: 'Hotel' }];
  await submitForm(ann, template, {
    formula: '=1+1',
    change: -5.5,
    amount: '1234.50',
    note,
    account: '00123',
    day: '2027-01-05',
    items,
  });

  const { response, bytes, rows } = await exported({ templateId: template.id });
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(response.headers.get('content-disposition')).toContain(encodeURIComponent('报销-"Q1".csv'));
  expect(rows).toEqual([
    [
      'Serial number',
      'Status',
      'Applicant',
      'Department',
      'Submitted',
      'Closed',
      "'=1+1",
      'change',
      'amount',
      'note',
      'account',
      'day',
      'items',
    ],
    [
      'FIN-20270106-0001',
      'In review',
      "'@Ann",
      'Acme',
      '2027-01-06 07:30',
      '',
      "'=1+1",
      '-5.5',
      '1234.5',
      note,
      "'00123",
      '2027-01-05',
      'What: Taxi\nWhat: Hotel',
    ],
  ]);
  expect((await ann.refusal('GET /records/export', { query: { templateId: template.id } })).status).toBe(404);
});

test("every matching record is there once, with older versions' fields too", async () => {
  const template = await publishForm(admin, { browseScope });
  await Promise.all(Array.from({ length: 201 }, () => submitForm(ann, template)));
  await publishForm(admin, { fields: [{ key: 'reason', type: 'text' }], browseScope }, template.id);
  await submitForm(ann, template, { reason: 'New' });

  const [headings, ...rows] = (await exported({ templateId: template.id })).rows;
  expect([headings, rows[0], rows[201]].map((row) => row.slice(-2))).toEqual([
    ['reason', 'amount'],
    ['New', ''],
    ['', '100'],
  ]);
  expect([rows.length, new Set(rows.map(([serialNo]) => serialNo)).size]).toEqual([202, 202]);
  expect((await exported({ templateId: template.id, status: 'approved' })).rows).toHaveLength(1);
});
