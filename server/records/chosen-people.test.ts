import { expect, test } from 'vitest';
import { publishForm, saveDraft, startServer, submitForm } from '../testing';

const company = await (await startServer()).addCompany();
const { admin } = company;

test('a colleague who has left since they were chosen is an error on that field or cell', async () => {
  const [ann, leaver, stayer] = await Promise.all(['Ann', 'Lea', 'Sam'].map((name) => company.addPerson(name)));
  const who = { key: 'who', label: 'Who', type: 'user', required: false, order: 1 } as const;
  const template = await publishForm(admin, {
    fields: [who, { key: 'crew', type: 'table', columns: [who], order: 2 }],
  });
  const { id } = await saveDraft(ann, template, { who: leaver.id, crew: [{ who: stayer.id }, { who: leaver.id }] });
  await admin.call('PATCH /users/:id', { params: { id: leaver.id }, body: { status: 'deactivated' } });

  const { fields } = await ann.refusal('POST /records/:id/submit', { params: { id } });
  expect(Object.keys(fields)).toEqual(['who', 'crew.1.who']);
  expect((await submitForm(ann, template, { who: stayer.id }, { id })).status).toBe('in_review');
});
