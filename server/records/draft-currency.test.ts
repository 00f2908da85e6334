import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { publishForm, reread, saveDraft, submitForm, userStep } from '../testing/forms';

const server = await startServer();

async function draftBeforeYen(values: Record<string, string>) {
  const { admin, addPerson } = await server.addCompany();
  const applicant = await addPerson('Emma');
  const template = await publishForm(admin, { fields: [{ key: 'amount', type: 'money' }], route: [userStep(admin)] });
  const draft = await saveDraft(applicant, template, values);
  await admin.call('PATCH /company', { body: { currency: 'JPY' } });
  return { applicant, template, params: { id: draft.id } };
}

test('amounts that were saved in dollars are not filed in yen until they are saved again', async () => {
  const { applicant, template, params } = await draftBeforeYen({ amount: '100.00' });
  expect(await reread(applicant, params)).toMatchObject({ draftCurrency: 'USD' });
  expect((await applicant.call('GET /records')).items).toMatchObject([{ currency: 'USD' }]);
  expect(await applicant.refusal('POST /records/:id/submit', { params })).toMatchObject({
    error: 'conflict',
    message: expect.stringContaining('now in JPY, not USD'),
  });

  const record = await submitForm(applicant, template, { amount: '100.00' }, params);
  expect(record.snapshot?.currency).toBe('JPY');
  expect(record.draftCurrency).toBeUndefined();
});

test('a device that has not heard of the new currency cannot file in it', async () => {
  const { applicant, template, params } = await draftBeforeYen({});
  await saveDraft(applicant, template, { amount: '100.00' }, { ...params, currency: 'USD' });
  expect(await applicant.refusal('POST /records/:id/submit', { params })).toMatchObject({ error: 'conflict' });
});

test('a draft without amounts is not held up by a new currency', async () => {
  const { applicant, params } = await draftBeforeYen({});
  expect(await applicant.call('POST /records/:id/submit', { params })).toMatchObject({ status: 'in_review' });
});
