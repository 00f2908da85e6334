import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { publishForm, startServer, submitForm } from '../../testing';

const server = await startServer();
server.clock.set('2027-01-05T23:30:00Z');
const company = await server.addCompany({ timeZone: 'Asia/Taipei' });
const { admin } = company;
const ann = await company.addPerson('Ann', { name: '@Ann' });
const browseScope = { ...NOBODY, roles: ['admin'] };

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
      'Applicant e-mail',
      'Currency',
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
      'ann@example.com',
      'USD',
    ],
  ]);
  for (const name of ['GET /records/export', 'GET /records/export/count']) {
    expect((await ann.refusal(name, { query: { templateId: template.id } })).status).toBe(404);
  }
});

test("every matching record is there once, with older versions' fields too", async () => {
  const template = await publishForm(admin, { browseScope });
  await Promise.all(Array.from({ length: 201 }, () => submitForm(ann, template)));
  await publishForm(admin, { fields: [{ key: 'reason', type: 'text' }], browseScope }, template.id);
  await submitForm(ann, template, { reason: 'New' });

  const [headings, ...rows] = (await exported({ templateId: template.id })).rows;
  expect([headings, rows[0], rows[201]].map((row) => row.slice(6, 8))).toEqual([
    ['reason', 'amount'],
    ['New', ''],
    ['', '100'],
  ]);
  expect([rows.length, new Set(rows.map(([serialNo]) => serialNo)).size]).toEqual([202, 202]);
  const count = (filter) => admin.call('GET /records/export/count', { query: { templateId: template.id, ...filter } });
  expect(await count()).toEqual({ count: 202, more: false });
  expect(await count({ q: 'Nobody' })).toEqual({ count: 0, more: false });
  expect((await exported({ templateId: template.id, status: 'approved' })).rows).toHaveLength(1);
});

/** The export without the six columns that come before the fields. */
const fieldColumns = async ({ id }) => (await exported({ templateId: id })).rows.map((row) => row.slice(6));

test('a reworded field keeps its column, and one that replaces another has its own', async () => {
  const version = (fields, id?) => publishForm(admin, { fields, browseScope }, id);
  const net = { key: 'net', type: 'number', label: 'Net' };
  const template = await version([net, { key: 'vat', type: 'number', label: 'VAT 5%' }]);
  await submitForm(ann, template, { net: 100, vat: 5 });
  await version([net], template.id);
  await version(
    [
      { ...net, label: 'Before tax' },
      { key: 'vat_2', type: 'number', label: 'VAT 20%' },
    ],
    template.id,
  );
  await submitForm(ann, template, { net: 200, vat_2: 40 });

  expect(await fieldColumns(template)).toEqual([
    ['Before tax', 'VAT 20%', 'VAT 5%', 'Applicant e-mail'],
    ['200', '40', '', 'ann@example.com'],
    ['100', '', '5', 'ann@example.com'],
  ]);
});

test('no two columns have the same heading', async () => {
  const fields = [
    { label: 'Status' },
    { label: 'Status (2)' },
    { label: 'Name', section: 'Home' },
    { label: 'Phone' },
    { label: 'Phone', section: 'Work' },
    { label: 'Note' },
    { label: 'note' },
  ].map((field, index) => ({ key: `f${index}`, type: 'text', ...field }));
  expect(await fieldColumns(await publishForm(admin, { fields, browseScope }))).toEqual([
    ['Status (3)', 'Status (2)', 'Name', 'Phone (Home)', 'Phone (Work)', 'Note', 'note (2)', 'Applicant e-mail'],
  ]);
});

test('namesakes, and answers that hold a separator, are told apart', async () => {
  const columns = [
    { key: 'what', label: 'What', type: 'text', order: 1 },
    { key: 'size', label: 'Size', type: 'text', order: 2 },
    { key: 'worn', label: 'Worn', type: 'checkbox', order: 3 },
  ];
  const fields = [
    { key: 'kit', type: 'multiselect', options: ['Gloves', 'boots', 'Gloves, boots'] },
    { key: 'items', type: 'table', columns },
  ];
  const template = await publishForm(admin, { fields, browseScope });
  const namesake = await company.addPerson('Other Ann', { name: '@Ann' });
  await submitForm(ann, template, { kit: ['Gloves', 'boots'], items: [{ what: 'Hat', size: 'L' }] });
  await submitForm(namesake, template, { kit: ['Gloves, boots'], items: [{ what: 'Hat; Size: L' }] });

  expect((await fieldColumns(template)).slice(1)).toEqual([
    ['"Gloves, boots"', 'What: "Hat; Size: L"; Worn: No', 'other.ann@example.com'],
    ['Gloves, boots', 'What: Hat; Size: L; Worn: No', 'ann@example.com'],
  ]);
});
