import { expect, test } from 'vitest';
import {
  decideOn,
  decisionOn,
  holdersOf,
  listedIds,
  managerStep,
  publishForm,
  reread,
  roleStep,
  startServer,
  submitForm,
  templateWith,
  userStep,
} from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const lee = await company.addPerson('Lee', { roles: ['legal'] });
const ann = await company.addPerson('Ann', { managerId: lee.id });
const [fay, fred] = [
  await company.addPerson('Fay', { roles: ['finance'] }),
  await company.addPerson('Fred', { roles: ['finance'] }),
];
const tess = await company.addPerson('Tess');

const isInToDo = async (person, { id }) => (await listedIds(person, { view: 'todo' })).includes(id);
const adding = (record, by, { id: userId }, when) => ({
  params: record,
  body: { approvalId: decisionOn(record, by).body.approvalId, userId, when },
});

test('steps alongside are decided at once without a conflict, and wait for an added specialist', async () => {
  const template = await publishForm(admin, { route: [roleStep('legal'), { ...userStep(fay), alongside: true }] });
  const record = await submitForm(ann, template);
  const added = await lee.call('POST /records/:id/add-approver', adding(record, lee, tess, 'before'));
  expect([await isInToDo(lee, record), await isInToDo(tess, record)]).toEqual([false, true]);
  expect(await listedIds(lee, { view: 'handled' })).toContain(record.id);
  expect(await lee.refusal('POST /records/:id/decision', decisionOn(record, lee))).toMatchObject({ status: 409 });

  await Promise.all([decideOn(added, tess), decideOn(record, fay)]);
  expect(await isInToDo(lee, record)).toBe(true);
  expect(await decideOn(record, lee)).toMatchObject({ status: 'approved' });
});

test('two holders who race on a payment give one signature each', async () => {
  const template = await publishForm(admin, {
    route: [roleStep('finance'), { ...roleStep('finance'), distinct: true }],
  });
  const record = await submitForm(ann, template);
  const replies = await Promise.all(
    [fay, fred].map((one) => one.attempt('POST /records/:id/decision', decisionOn(record, one))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(holdersOf(await reread(ann, record))).toEqual([replies[0].status === 200 ? fred.id : fay.id]);
});

test('of a take-back and the added person’s rejection, only one happens', async () => {
  const record = await submitForm(ann, await publishForm(admin));
  const waiting = await decideOn(
    await lee.call('POST /records/:id/add-approver', adding(record, lee, tess, 'after')),
    lee,
  );
  const rejection = decisionOn(waiting, tess, 'rejected');
  const [takenBack, rejected] = await Promise.all([
    lee.attempt('POST /records/:id/remove-approver', rejection),
    tess.attempt('POST /records/:id/decision', rejection),
  ]);
  expect([takenBack.status, rejected.status].sort()).toEqual([200, 409]);
  expect((await reread(ann, record)).status).toBe(takenBack.status === 200 ? 'approved' : 'rejected');
});

test('a form that is set aside leaves the badge until it is returned again', async () => {
  const template = await publishForm(admin);
  const returnedCount = async () => (await ann.call('GET /records/counts')).returned;
  const record = await submitForm(ann, template);
  expect(await ann.refusal('POST /records/:id/set-aside', { params: record })).toMatchObject({ status: 409 });
  await decideOn(record, lee, 'returned');
  expect(await lee.refusal('POST /records/:id/set-aside', { params: record })).toMatchObject({ status: 403 });
  expect(await returnedCount()).toBe(1);

  const aside = await ann.call('POST /records/:id/set-aside', { params: record });
  expect(await ann.call('POST /records/:id/set-aside', { params: record })).toEqual(aside);
  expect(await returnedCount()).toBe(0);
  const { items } = await ann.call('GET /records', { query: { view: 'mine', segment: 'returned' } });
  expect(items).toMatchObject([{ status: 'returned', setAside: true }]);
  await decideOn(await submitForm(ann, template, { amount: '5.00' }, { id: record.id }), lee, 'returned');
  expect(await returnedCount()).toBe(1);
});

test('an admin tries an unsaved route as someone else, and learns why', async () => {
  const route = [
    { ...managerStep, level: 3 },
    { ...roleStep('finance'), alongside: true },
    { approverType: 'head', rule: 'any', when: { field: 'amount', op: 'gt', value: 500 } },
    { ...roleStep('legal'), distinct: true, alongside: true },
  ];
  const body = { template: templateWith({ route }), applicantId: ann.id, values: { amount: '20.00' } };
  expect(await admin.call('POST /templates/try-route', { body })).toMatchObject({
    problem: 'No approver for step 4; contact your administrator.',
    steps: [
      { approvers: [{ name: 'Lee' }], why: 'Ann has only 1 level above them, so the top one is asked.' },
      { alongside: true, why: 'They hold Finance for the whole company.' },
      { outcome: 'left_out' },
      { outcome: 'no_approver', alongside: false, why: expect.stringContaining('a holder of Legal') },
    ],
  });
  expect(await ann.refusal('POST /templates/try-route', { body })).toMatchObject({ status: 403 });
});
