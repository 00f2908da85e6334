import { fieldIdentity, moveToVersion } from '@form-approval/core';
import { templateDefinitionSchema } from '@form-approval/core/api';
import { expect, test } from 'vitest';
import { publishForm, startServer, templateWith } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;

const net = { key: 'net', type: 'money', label: 'Net' };
const vat = (label) => ({ key: 'vat', type: 'money', label, order: 2 });
const lines = (...more) => ({ key: 'lines', type: 'table', columns: [{ ...net, order: 1 }, ...more] });
const current = ({ id }) => admin.call('GET /templates/:id', { params: { id } });

test('the key of a removed field or column is given to no other, though the same one may come back', async () => {
  const fields = [vat('VAT 5%'), lines(vat('VAT 5%'))];
  const first = await current(await publishForm(admin, { fields }));
  const params = { id: first.id };
  const saved = await admin.call('PUT /templates/:id', { params, body: templateWith({ fields: [lines()] }) });
  expect(saved.retiredKeys).toEqual(['vat', 'lines.vat']);
  expect((await admin.call('POST /templates/:id/publish', { params })).retiredKeys).toEqual(['vat', 'lines.vat']);

  const body = templateWith({ fields: [vat('VAT 20%'), lines(vat('VAT 20%'))] });
  await admin.call('PUT /templates/:id', { params, body });
  const refusal = await admin.refusal('POST /templates/:id/publish', { params });
  expect(Object.keys(refusal.fields)).toEqual(['fields.0.key', 'fields.1.columns.1.key']);

  const third = await current(await publishForm(admin, { fields }, first.id));
  const values = { vat: '5.00', lines: [{ vat: '5.00' }] };
  expect(moveToVersion(first, third, values)).toEqual({ values, changes: [] });
});

test('a field that is renamed in each version keeps a draft’s value', async () => {
  const first = await current(await publishForm(admin, { fields: [vat('VAT')] }));
  for (const label of ['Tax', 'Sales tax']) await publishForm(admin, { fields: [vat(label)] }, first.id);
  expect(moveToVersion(first, await current(first), { vat: '5.00' }).values).toEqual({ vat: '5.00' });
});

test('where stored versions share a key between two fields, a draft’s value does not move into the later one', async () => {
  const first = await current(await publishForm(admin, { fields: [net, vat('VAT 5%'), lines(vat('VAT 5%'))] }));
  const later = [
    [net, lines()],
    [net, vat('VAT 20%'), lines(vat('VAT 20%'))],
  ].map((fields, index) => ({
    templateId: first.id,
    version: index + 2,
    publishedAt: first.updatedAt,
    definition: JSON.stringify(templateDefinitionSchema.parse(templateWith({ fields }))),
  }));
  await server.services.store.write(first.companyId, async (tx) => {
    await tx.insertInto('templateVersions').values(later).execute();
    await tx.updateTable('templates').set({ version: 3 }).where('id', '=', first.id).execute();
  });

  const third = await current(first);
  expect(fieldIdentity(third, 'net')).toBe(fieldIdentity(first, 'net'));
  expect(moveToVersion(first, third, { net: '100.00', vat: '5.00', lines: [{ net: '20.00', vat: '1.00' }] })).toEqual({
    values: { net: '100.00', lines: [{ net: '20.00' }] },
    changes: ['“VAT 5%” was removed.', '“VAT 20%” is new.'],
  });
  expect((await publishForm(admin, { fields: [vat('VAT 20%')] }, first.id)).version).toBe(4);
});
