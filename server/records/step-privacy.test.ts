import { NOBODY } from '@form-approval/core';
import { expect, test } from 'vitest';
import { decisionOn, publishForm, reread, roleStep, startServer, submitForm, upload, userStep } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann', { roles: ['hr', 'legal'] });
const ivy = await company.addPerson('Ivy');
const fay = await company.addPerson('Fay', { roles: ['finance'] });
const fred = await company.addPerson('Fred', { roles: ['finance'] });

function approvalWith(record, approver, values) {
  const { params, body } = decisionOn(record, approver);
  return approver.attempt('POST /records/:id/decision', { params, body: { ...body, values } });
}

test('only whoever fills in a step learns of the applicant’s roles, and only of those that the fields test', async () => {
  const template = await publishForm(admin, {
    fields: [{ key: 'code', type: 'text', step: 1, requiredIf: { applicantIn: { ...NOBODY, roles: ['hr'] } } }],
    route: [roleStep('finance'), { ...userStep(ivy), alongside: true }],
  });
  const sent = await submitForm(ann, template, {});
  for (const reader of [ann, ivy]) expect(await reread(reader, sent)).not.toHaveProperty('basis');
  expect((await reread(fay, sent)).basis.applicant).toEqual({ id: ann.id, roles: ['hr'], departmentIds: [] });

  expect((await approvalWith(sent, fay, {})).status).toBe(422);
  const { status, body } = await approvalWith(sent, fay, { code: 'A' });
  expect([status, body.basis]).toEqual([200, undefined]);
});

test('an approver’s file is kept from the step’s other holders until it goes with an approval', async () => {
  const template = await publishForm(admin, {
    fields: [{ key: 'proof', type: 'attachment', step: 1 }],
    route: [roleStep('finance')],
  });
  const sent = await submitForm(ann, template, {});
  const file = (more) => ({ body: upload('note.txt', 'text', { recordId: sent.id, fieldKey: 'proof', ...more }) });
  const { id } = await fay.call('POST /attachments', file({}));
  const statusFor = async (reader) => (await reader.attempt('GET /attachments/:id', { params: { id } })).status;

  expect((await reread(fred, sent)).attachments).toEqual([]);
  expect([await statusFor(fay), await statusFor(fred)]).toEqual([200, 404]);
  expect((await fred.refusal('POST /attachments', file({ id }))).status).toBe(409);
  expect((await approvalWith(sent, fred, { proof: [id] })).status).toBe(422);

  await approvalWith(sent, fay, { proof: [id] });
  expect(await statusFor(fred)).toBe(200);
});
