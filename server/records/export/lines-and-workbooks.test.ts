import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { decideOn, publishForm, startServer, submitForm, userStep } from '../../testing';

const server = await startServer();
server.clock.set('2027-01-05T22:00:00Z');
const company = await server.addCompany({ timeZone: 'Asia/Taipei', currency: 'EUR' });
const { admin } = company;
const [ann, boss] = [await company.addPerson('Ann'), await company.addPerson('Boss')];
const fay = await company.addPerson('Fay', { name: 'Lin, Fay' });

const column = (key, type, rest = {}) => ({ key, label: key, type, ...rest });
const claim = (...columns) => ({
  fields: [
    { key: 'purpose', type: 'text' },
    { key: 'lines', type: 'table', columns: columns.map((one, index) => ({ ...one, order: index + 1 })) },
    { key: 'total', type: 'money', computed: { op: 'formula', formula: 'SUM({lines.amount})' } },
  ],
  route: [userStep(boss), userStep(fay)],
  browseScope: { ...NOBODY, roles: ['admin'] },
});
const download = ({ id }, query) => admin.send('GET /records/export', { query: { templateId: id, ...query } });
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test("a table's lines come with their currency, approvers and closing date, through every version", async () => {
  const template = await publishForm(admin, claim(column('amount', 'money'), column('code', 'text')));
  await submitForm(ann, template, { lines: [{ amount: '5', code: '007' }] });
  await submitForm(ann, template, { purpose: 'No lines' });
  const paid = [column('in', 'select', { options: ['GBP', 'JPY'] }), column('paid', 'money', { currencyField: 'in' })];
  await publishForm(admin, claim(column('amount', 'money'), ...paid), template.id);
  server.clock.advance({ seconds: 1 });
  const values = {
    purpose: '=Trip',
    lines: [
      { amount: '12.5', in: 'GBP', paid: '10' },
      { amount: '6', in: 'JPY', paid: '900' },
    ],
  };
  const { id } = await decideOn(await decideOn(await submitForm(ann, template, values), boss), fay, 'returned');
  await decideOn(await decideOn(await submitForm(ann, template, values, { id }), boss), fay);

  const rows = parse(await bytesOf(await download(template, { table: 'lines' })), { bom: true, columns: true });
  const ofForm = { purpose: "'=Trip", Currency: 'EUR', Approvers: 'Boss, "Lin, Fay"', Closed: '2027-01-06 06:00' };
  expect(rows).toMatchObject([
    { ...ofForm, Line: '1', amount: '12.5', paid: '10', 'paid (currency)': 'GBP', code: '' },
    { ...ofForm, Line: '2', amount: '6', paid: '900', 'paid (currency)': 'JPY' },
    { Line: '1', amount: '5', code: "'007", Approvers: '', Closed: '' },
  ]);
  expect(rows[0]).not.toHaveProperty('total');
  for (const table of ['purpose', 'nothing']) expect((await download(template, { table })).status).toBe(422);
});

test('a workbook holds numbers and dates as such, and text as it was typed', async () => {
  const columns = [column('amount', 'money'), column('day', 'date'), column('at', 'datetime'), column('code', 'text')];
  const template = await publishForm(admin, claim(...columns));
  const lines = [{ amount: '1234.50', day: '2027-01-02', at: '2027-03-04T18:00', code: '00123' }];
  const { serialNo } = await submitForm(ann, template, { purpose: '=1+1 <b> & 報銷', lines });

  const response = await download(template, { table: 'lines', format: 'xlsx' });
  expect(response.headers.get('content-type')).toContain('spreadsheetml.sheet');
  expect(response.headers.get('content-disposition')).toContain('.xlsx');
  const [{ data }] = await readWorkbook(await bytesOf(response));
  expect(Object.fromEntries(data[0].map((heading, index) => [heading, data[1][index]]))).toMatchObject({
    'Serial number': serialNo,
    Submitted: new Date('2027-01-06T06:00Z'),
    Closed: null,
    amount: 1234.5,
    day: new Date('2027-01-02'),
    at: new Date('2027-03-04T18:00Z'),
    code: '00123',
    purpose: '=1+1 <b> & 報銷',
  });
});
