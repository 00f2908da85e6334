import { expect, test } from 'vitest';
import {
  decideOn,
  decisionOn,
  holdersOf,
  listedIds,
  publishForm,
  reread,
  roleStep,
  startServer,
  submitForm,
  userStep,
} from '../testing';

const server = await startServer();
server.clock.set('2027-03-01T09:00:00Z');

async function office() {
  const company = await server.addCompany();
  const director = await company.addPerson('Director');
  const boss = await company.addPerson('Boss', { managerId: director.id });
  const ann = await company.addPerson('Ann', { managerId: boss.id });
  const { admin } = company;
  const deactivate = ({ id }) => admin.call('PATCH /users/:id', { params: { id }, body: { status: 'deactivated' } });
  return { company, admin, director, boss, ann, deactivate, template: await publishForm(admin) };
}

test("a leaver's tasks move to their fallback reviewer, and new forms go to the department head", async () => {
  const { admin, director, boss, ann, template, deactivate } = await office();
  const waiting = await submitForm(ann, template);
  await deactivate(boss);
  expect(await listedIds(director, { view: 'todo' })).toEqual([waiting.id]);
  expect((await reread(ann, waiting)).timeline.at(-1)).toMatchObject({
    type: 'reassigned',
    reason: 'deactivated',
    fromId: boss.id,
    toId: director.id,
  });
  expect(holdersOf(await submitForm(ann, template))).toEqual([admin.id]);
});

test('forms submitted while their approver is being deactivated never rest with the leaver', async () => {
  const { boss, ann, template, deactivate } = await office();
  const submits = Array.from({ length: 20 }, () => submitForm(ann, template));
  await Promise.race(submits).then(() => deactivate(boss));
  for (const record of await Promise.all(submits)) expect(holdersOf(await reread(ann, record))).not.toContain(boss.id);
});

test("what cannot be moved heads the admins' list, without values, and an admin can reassign it", async () => {
  const { company, admin, director, ann, template, deactivate } = await office();
  const older = await submitForm(ann, template);
  const chair = await company.addPerson('Chair', { roles: ['board'] });
  const member = await company.addPerson('Member', { roles: ['board'], managerId: chair.id });
  const stuck = await submitForm(ann, await publishForm(admin, { route: [roleStep('board', 'all')] }), {
    amount: '4321',
  });
  await decideOn(stuck, chair);
  await deactivate(member);

  const { items } = await admin.call('GET /records/waiting');
  expect(items).toMatchObject([
    { id: stuck.id, tasks: [{ holder: { name: 'Member' }, deactivated: true }] },
    { id: older.id },
  ]);
  expect(JSON.stringify(items)).not.toContain('4321.00');

  const reassign = { params: { id: stuck.id }, body: { approvalId: items[0].tasks[0].approvalId, toId: director.id } };
  await admin.call('POST /records/:id/reassign', reassign);
  await admin.call('POST /records/:id/reassign', reassign);
  expect((await admin.refusal('GET /records/:id', { params: stuck })).status).toBe(404);
  expect((await admin.call('GET /audit')).items.filter(({ type }) => type === 'form_reassigned')).toHaveLength(1);
  expect((await decideOn(await reread(director, stuck), director)).status).toBe('approved');
});

test('a passed task leaves its holder, who can still read the form but no longer decide it', async () => {
  const { director, boss, ann, template } = await office();
  const record = await submitForm(ann, template);
  const stale = decisionOn(record, boss);
  const body = { approvalId: stale.body.approvalId, toId: director.id, comment: 'Yours, I think' };
  const passed = await boss.call('POST /records/:id/pass', { params: stale.params, body });
  expect([holdersOf(passed), passed.actions]).toEqual([[director.id], ['comment']]);
  expect(await listedIds(boss, { view: 'todo' })).toEqual([]);
  expect((await boss.refusal('POST /records/:id/decision', stale)).status).toBe(409);
});

test('away dates set in advance hand waiting tasks over when they begin, and back when they end', async () => {
  const { admin, director, boss, ann } = await office();
  const template = await publishForm(admin, { route: [userStep(boss)] });
  const [record, undecided] = [await submitForm(ann, template), await submitForm(ann, template)];
  await boss.call('PATCH /me', { body: { away: { from: '2027-03-02', to: '2027-03-03', delegateId: director.id } } });
  await server.runDueJobs();
  expect(holdersOf(await reread(ann, record))).toEqual([boss.id]);

  server.clock.advance({ days: 1 });
  await server.runDueJobs();
  const approved = await decideOn(await reread(director, record), director);
  expect(approved.timeline.at(-1)).toMatchObject({ type: 'approved', actorId: director.id, onBehalfOfId: boss.id });

  server.clock.advance({ days: 2 });
  expect(holdersOf(await submitForm(ann, template))).toEqual([boss.id]);
  await server.runDueJobs();
  expect((await reread(ann, undecided)).timeline.at(-1)).toMatchObject({ reason: 'back', toId: boss.id });
  expect(await listedIds(director, { view: 'todo' })).toEqual([]);
  expect((await boss.call('GET /me')).user.away).toBeUndefined();
});

test('a task follows its owner through a delegate who goes away too, and through an early return', async () => {
  const { admin, director, boss, ann, template } = await office();
  const record = await submitForm(ann, template);
  async function holdersAfter(person, delegate) {
    const away = delegate ? { from: '2027-01-01', to: '2027-12-31', delegateId: delegate.id } : null;
    await person.call('PATCH /me', { body: { away } });
    return holdersOf(await reread(ann, record));
  }
  await holdersAfter(director, admin);
  expect(await holdersAfter(boss, director)).toEqual([boss.id]);
  expect(await holdersAfter(director, null)).toEqual([director.id]);
  expect(await holdersAfter(director, admin)).toEqual([admin.id]);
  expect(await holdersAfter(boss, null)).toEqual([boss.id]);
});

test('the first opening by an approver is noted once, and the estimate appears from ten approved rounds on', async () => {
  const { boss, ann, template } = await office();
  const record = await submitForm(ann, template);
  const params = { id: record.id };
  for (const reader of [ann, boss, boss]) await reader.call('POST /records/:id/view', { params });
  expect((await reread(ann, record)).timeline.filter(({ type }) => type === 'viewed')).toMatchObject([
    { actorId: boss.id },
  ]);

  for (let hours = 1; hours <= 10; hours++) {
    expect((await ann.call('GET /records/:id/estimate', { params })).withinMs).toBeNull();
    const next = await submitForm(ann, template);
    server.clock.advance({ hours });
    await decideOn(next, boss);
  }
  const { withinMs } = await ann.call('GET /records/:id/estimate', { params });
  expect(Math.round(withinMs / 3_600_000)).toBe(8);
});
