import { describe, expect, test } from 'vitest';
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
  userStep,
} from '../testing';

const server = await startServer();
const company = await server.addCompany();
const { admin } = company;
const boss = await company.addPerson('Boss');
const ann = await company.addPerson('Ann', { managerId: boss.id });
const auditors = [];
for (const name of ['Uma', 'Vic', 'Wes']) auditors.push(await company.addPerson(name, { roles: ['audit'] }));
const [uma, vic, wes] = auditors;
const twoSteps = await publishForm(admin, { route: [managerStep, roleStep('audit')] });
const toDo = (person) => listedIds(person, { view: 'todo', limit: 100 });
const typesOf = (record) => record.timeline.map(({ type }) => type);

describe('the way through a route', () => {
  test('each step opens when the one before closes, and the last approves the form', async () => {
    const submitted = await submitForm(ann, twoSteps);
    expect(submitted).toMatchObject({ status: 'in_review', round: 1, currentStep: 1 });
    expect(submitted.upcoming).toMatchObject([
      { order: 2, approvers: [{ name: 'Uma' }, { name: 'Vic' }, { name: 'Wes' }] },
    ]);
    expect(await toDo(boss)).toContain(submitted.id);

    const second = await decideOn(submitted, boss);
    expect(holdersOf(second)).toEqual([uma.id, vic.id, wes.id]);
    expect(await toDo(boss)).not.toContain(submitted.id);

    const done = await decideOn(second, vic);
    expect(done).toMatchObject({ status: 'approved', closedAt: expect.any(String), actions: [] });
    expect(done.approvals.map(({ decision }) => decision)).toEqual(['approved', 'cancelled', 'approved', 'cancelled']);
    expect(done.timeline.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
    expect(await toDo(uma)).not.toContain(submitted.id);
  });

  test('a reject at step 1 needs a reason, and leaves nothing pending and step 2 not reached', async () => {
    const record = await submitForm(ann, twoSteps);
    const { params, body } = decisionOn(record, boss, 'rejected');
    expect(await boss.refusal('POST /records/:id/decision', { params, body: { ...body, comment: ' ' } })).toMatchObject(
      {
        status: 422,
        fields: { comment: expect.any(String) },
      },
    );
    expect(holdersOf(await decideOn(record, boss, 'rejected'))).toEqual([]);
    const { items } = await ann.call('GET /records', { query: { segment: 'done' } });
    expect(items.find(({ id }) => id === record.id)).toMatchObject({ steps: ['rejected', 'not_reached'] });

    const edit = { body: { id: record.id, templateId: twoSteps.id, values: { amount: '1.00' } } };
    expect((await ann.refusal('POST /records', edit)).status).toBe(409);
    expect((await ann.refusal('DELETE /records/:id', { params })).status).toBe(409);
    expect((await ann.refusal('POST /records/:id/comments', { params, body: { body: 'Why?' } })).status).toBe(409);
  });

  test('after a change of manager, the old one keeps the open task and the new round goes to the new one', async () => {
    const cal = await company.addPerson('Cal', { managerId: boss.id });
    const first = await submitForm(cal, twoSteps);
    await admin.call('PATCH /users/:id', { params: { id: cal.id }, body: { managerId: uma.id } });
    expect(holdersOf(await reread(cal, first))).toEqual([boss.id]);

    await decideOn(first, boss, 'returned');
    const second = await submitForm(cal, twoSteps, { amount: '90' }, { id: first.id });
    expect(second).toMatchObject({ round: 2, currentStep: 1, serialNo: first.serialNo, values: { amount: '90.00' } });
    expect(second.earlierRounds).toEqual([{ round: 1, values: { amount: '100.00' } }]);
    expect(holdersOf(second)).toEqual([uma.id]);
  });

  test('a decision made on a screen from before a resubmit is refused', async () => {
    const template = await publishForm(admin, { route: [roleStep('audit')] });
    const stale = await submitForm(ann, template);
    await decideOn(stale, uma, 'returned');
    await submitForm(ann, template, { amount: '10000' }, { id: stale.id });
    expect((await vic.refusal('POST /records/:id/decision', decisionOn(stale, vic))).status).toBe(409);
    expect(await reread(vic, stale)).toMatchObject({ status: 'in_review', values: { amount: '10000.00' } });
  });

  test('a withdrawn form leaves the To Do of all who held it, and opens read-only', async () => {
    const record = await submitForm(ann, await publishForm(admin, { route: [roleStep('audit')] }));
    const params = { id: record.id };
    const before = await wes.call('GET /records/counts');
    await uma.call('POST /records/:id/comments', { params, body: { body: 'Comments do not stop a withdrawal' } });
    expect((await uma.refusal('POST /records/:id/withdraw', { params })).status).toBe(403);
    const withdrawn = await ann.call('POST /records/:id/withdraw', { params });
    expect(await ann.call('POST /records/:id/withdraw', { params })).toEqual(withdrawn);

    for (const auditor of auditors) {
      expect(await toDo(auditor)).not.toContain(record.id);
      expect(await reread(auditor, record)).toMatchObject({ status: 'withdrawn', actions: [] });
    }
    expect((await wes.call('GET /records/counts')).todo).toBe(before.todo - 1);
  });

  test('a form cannot be withdrawn once someone has decided', async () => {
    const { id } = await decideOn(await submitForm(ann, twoSteps), boss);
    expect((await ann.refusal('POST /records/:id/withdraw', { params: { id } })).status).toBe(409);
  });

  test('an applicant who holds the role gets no task, and alone in it, the skip is logged', async () => {
    const withColleagues = await submitForm(uma, await publishForm(admin, { route: [roleStep('audit', 'all')] }));
    expect(holdersOf(withColleagues)).toEqual([vic.id, wes.id]);
    expect(withColleagues.actions).not.toContain('approve');
    expect((await uma.refusal('POST /records/:id/decision', decisionOn(withColleagues, vic))).status).toBe(403);

    const solo = await company.addPerson('Solo', { roles: ['treasury'] });
    const alone = await submitForm(solo, await publishForm(admin, { route: [roleStep('treasury'), userStep(boss)] }));
    expect(alone.timeline).toMatchObject([{ type: 'submitted' }, { type: 'step_skipped', step: 1 }, { step: 2 }]);
    expect(await toDo(solo)).toEqual([]);
  });
});

describe('retries and races', () => {
  test('one person on two steps who sends the first decision again, in turn and at once, decides once', async () => {
    const record = await submitForm(ann, await publishForm(admin, { route: [userStep(boss), userStep(boss)] }));
    await Promise.all([decideOn(record, boss), decideOn(record, boss), decideOn(record, boss)]);
    const after = await decideOn(record, boss);
    expect(after).toMatchObject({ status: 'in_review', currentStep: 2 });
    expect(typesOf(after)).toEqual(['submitted', 'step_opened', 'approved', 'step_opened']);
    expect((await toDo(boss)).filter((id) => id === record.id)).toHaveLength(1);
  });

  test.each([
    ['all', 3],
    ['any', 1],
  ])('parallel approvals on an "%s" step open the next step once', async (rule, accepted) => {
    const record = await submitForm(ann, await publishForm(admin, { route: [roleStep('audit', rule), managerStep] }));
    const replies = await Promise.all(
      auditors.map((auditor) => auditor.attempt('POST /records/:id/decision', decisionOn(record, auditor))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200].fill(409, accepted));
    const after = await reread(ann, record);
    expect(holdersOf(after)).toEqual([boss.id]);
    expect(typesOf(after).filter((type) => type === 'step_opened')).toHaveLength(2);
  });

  test('of an approve, a reject and a withdraw at once, exactly one wins', async () => {
    const template = await publishForm(admin, { route: [roleStep('audit')] });
    for (let attempt = 0; attempt < 5; attempt++) {
      const record = await submitForm(ann, template);
      const replies = await Promise.all([
        uma.attempt('POST /records/:id/decision', decisionOn(record, uma)),
        vic.attempt('POST /records/:id/decision', decisionOn(record, vic, 'rejected')),
        ann.attempt('POST /records/:id/withdraw', { params: { id: record.id } }),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
      expect((await reread(ann, record)).status).toBe(replies.find(({ status }) => status === 200).body.status);
    }
  });

  test('a comment sent twice under one id is one comment', async () => {
    const record = await submitForm(ann, twoSteps);
    const input = { params: { id: record.id }, body: { id: crypto.randomUUID(), body: '<b>收据</b>?' } };
    const [first, second] = await Promise.all([0, 1].map(() => boss.call('POST /records/:id/comments', input)));
    expect(second).toEqual(first);
    expect((await reread(ann, record)).comments).toEqual([{ ...first, authorId: boss.id, body: '<b>收据</b>?' }]);
  });
});
