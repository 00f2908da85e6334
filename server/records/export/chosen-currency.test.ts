import { NOBODY } from '@form-approval/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { publishForm, startServer, submitForm } from '../../testing';

const company = await (await startServer()).addCompany({ currency: 'USD' });

test('each amount in a chosen currency is exported with that currency, and no other is named beside it', async () => {
  const paidIn = { key: 'paidIn', label: 'Paid in', type: 'select' as const, options: ['EUR', 'JPY'], order: 1 };
  const cost = { key: 'cost', label: 'Cost', type: 'money' as const, currencyField: 'paidIn', order: 2 };
  const template = await publishForm(company.admin, {
    fields: [paidIn, cost, { key: 'lines', label: 'Lines', type: 'table', columns: [paidIn, cost] as any }],
    browseScope: { ...NOBODY, roles: ['admin'] },
  });
  const lines = [{ paidIn: 'JPY', cost: '900' }, { cost: '5' }];
  await submitForm(await company.addPerson('Ann'), template, { paidIn: 'EUR', cost: '12.50', lines });

  const csv = await (await company.admin.send('GET /records/export', { query: { templateId: template.id } })).text();
  const [row] = parse(csv, { bom: true, columns: true });
  expect(row).toMatchObject({
    Cost: '12.5',
    'Cost (currency)': 'EUR',
    Lines: 'Paid in: JPY; Cost: 900 JPY\nCost: 5 USD',
  });
  expect(row).not.toHaveProperty('Currency');
});
