import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { publishForm } from '../testing/forms';

const server = await startServer();
const { admin } = await server.addCompany();

const saveList = (items, id: string = randomUUID()) =>
  admin.call('PUT /lists/:id', { params: { id }, body: { name: 'Goods', items } });

test('an item that a published rule tests for can be made inactive, and cannot be renamed', async () => {
  const { id } = await saveList([{ name: 'Paper' }, { name: 'Solvent' }]);
  const template = await publishForm(admin, {
    fields: [{ key: 'goods', type: 'select', listId: id }],
    route: [{ approverType: 'manager', rule: 'any', when: { field: 'goods', op: 'eq', value: 'Solvent' } }],
  });
  const renamed = [{ name: 'Solvents' }];
  await expect(saveList(renamed, id)).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('“Solvent”'),
  });
  expect(await saveList([{ name: 'SOLVENT', active: false }], id)).toMatchObject({ revision: 2 });

  await admin.call('POST /templates/:id/retire', { params: { id: template.id } });
  expect(await saveList(renamed, id)).toMatchObject({ revision: 3 });
});

test('Publish refuses a currency from a list that holds none', async () => {
  const { id: listId } = await saveList([{ name: 'Paper' }]);
  const fields = [
    { key: 'goods', type: 'select', listId },
    { key: 'cost', type: 'money', currencyField: 'goods' },
  ];
  await expect(publishForm(admin, { fields })).rejects.toMatchObject({
    fields: { 'fields.1.currencyField': expect.stringContaining('codes') },
  });
});
