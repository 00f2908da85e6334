import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  decisionOn,
  holdersOf,
  managerStep,
  publishForm,
  saveDraft,
  startServer,
  submitForm,
  templateWith,
  userStep,
} from '../testing';

const company = await (await startServer()).addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');
const INVISIBLE = '\u200b';

async function refusedFields(template, values) {
  const { id } = await saveDraft(ann, template, values);
  return Object.keys((await ann.refusal('POST /records/:id/submit', { params: { id } })).fields);
}

test.each(['cuba', 'Cuba ', ' CUBA'])(
  'typing “%s” avoids neither the licence nor the step for Cuba',
  async (country) => {
    const officer = await company.addPerson(`Officer ${randomUUID()}`);
    const inCuba = { field: 'country', op: 'eq', value: 'Cuba' } as const;
    const template = await publishForm(admin, {
      fields: [
        { key: 'country', type: 'text' },
        { key: 'licence', type: 'text', required: true, showIf: inCuba },
      ],
      route: [{ ...userStep(officer), when: inCuba }, managerStep],
    });
    expect(await refusedFields(template, { country })).toEqual(['licence']);
    expect(holdersOf(await submitForm(ann, template, { country, licence: 'L-1' }))).toEqual([officer.id]);
  },
);

test('an invisible character is no answer, reason, comment, name or label', async () => {
  const template = await publishForm(admin, { fields: [{ key: 'why', type: 'text', required: true }] });
  expect(await refusedFields(template, { why: INVISIBLE })).toEqual(['why']);

  const record = await submitForm(ann, template, { why: 'می\u200cخواهم' });
  expect(record.values.why).toBe('می\u200cخواهم');
  const { params, body } = decisionOn(record, admin, 'rejected');
  const unlabelled = { id: randomUUID() };
  const fields = [{ key: 'a', type: 'select', label: INVISIBLE, options: [INVISIBLE] }];
  await admin.call('PUT /templates/:id', { params: unlabelled, body: templateWith({ fields }) });
  const refusals = [
    await admin.refusal('POST /records/:id/decision', { params, body: { ...body, comment: INVISIBLE } }),
    await admin.refusal('POST /records/:id/comments', { params, body: { body: INVISIBLE } }),
    await admin.refusal('PATCH /users/:id', { params: { id: ann.id }, body: { name: INVISIBLE } }),
    await admin.refusal('POST /departments', { body: { name: INVISIBLE } }),
    await admin.refusal('PUT /templates/:id', { params: unlabelled, body: templateWith({ name: INVISIBLE }) }),
    await admin.refusal('POST /templates/:id/publish', { params: unlabelled }),
  ];
  expect(refusals.flatMap((refusal) => Object.keys(refusal.fields))).toEqual([
    'comment',
    'body',
    'name',
    'name',
    'name',
    'fields.0.label',
    'fields.0.options',
  ]);
});
