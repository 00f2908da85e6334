import { randomUUID } from 'node:crypto';
import { countApprovals, describeRound, NOBODY } from '@form-approval/core';
import { describe, expect, test, vi } from 'vitest';
import { startSession } from '../sessions/sessions';
import {
  Client,
  decideOn,
  decisionOn,
  publishForm,
  reread,
  roleStep,
  startServer,
  submitForm,
  userStep,
} from '../testing';
import { openStream, preferring } from '../testing/event-stream';

const CREW = 30;
const headers = { prefer: 'brief-records' };

const server = await startServer();
const { store } = server.services;
const company = await server.addCompany();
const { admin } = company;
const ann = await company.addPerson('Ann');
const crew = [];
for (let index = 0; index < CREW; index++) {
  const body = { name: `Crew ${index}`, email: `crew${index}@example.com`, roles: ['crew'] };
  const { id } = (await admin.call('POST /users', { body })).user;
  const token = await store.write(company.id, (tx) => startSession(tx, id, new Date()));
  crew.push(Object.assign(new Client(server.origin, token), { id }));
}
const [first, second] = crew;
const readBrief = (reader, { id }, query = {}) => reader.call('GET /records/:id', { params: { id }, query, headers });
const storedFlowOf = ({ id }) =>
  store.read(company.id).selectFrom('records').select('flow').where('id', '=', id).execute();

describe('a brief record', () => {
  test('is the whole record while its history is short', async () => {
    const record = await submitForm(ann, await publishForm(admin, { route: [userStep(first)] }));
    await first.call('POST /records/:id/view', { params: record });
    await first.call('POST /records/:id/comments', { params: record, body: { body: 'Why?' } });
    expect(await readBrief(ann, record)).toEqual({ ...(await reread(ann, record)), version: 4, partial: false });
  });

  test("cuts a large step short, but keeps its counts and the reader's own task", async () => {
    const record = await submitForm(
      ann,
      await publishForm(admin, { route: [roleStep('crew', 'all'), roleStep('crew')] }),
    );
    const inTaskOrder = record.approvals.map(({ approverId }) => crew.find(({ id }) => id === approverId));
    for (const person of inTaskOrder.slice(0, 12)) await decideOn(record, person);
    const last = inTaskOrder.at(-1);

    const brief = await last.call('POST /records/:id/view', { params: record, headers });
    const [step] = describeRound(brief);
    expect(countApprovals(step)).toEqual({ total: CREW, approved: 12, pending: 18 });
    expect(step.omitted).toEqual({ pending: 7, approved: 2, events: 2 });
    expect(brief.approvals.at(-1)).toMatchObject({ approverId: last.id, viewedAt: expect.any(String) });
    expect(brief).toMatchObject({ partial: true, upcoming: [{ approverCount: CREW, approvers: { length: 10 } }] });
    expect(Object.keys(brief.people)).toHaveLength(22);

    const decided = await last.call('POST /records/:id/decision', { ...decisionOn(brief, last), headers });
    const whole = await reread(ann, record);
    expect(whole.timeline.map(({ seq }) => seq - 1)).toEqual([...Array(decided.version).keys()]);
    expect(await readBrief(ann, record, { perStep: CREW })).toMatchObject({
      approvals: whole.approvals,
      partial: false,
    });
    const [row] = (await ann.call('GET /records', { query: { templateId: record.templateId } })).items;
    expect([row.holders.length, row.holderCount, row.seq]).toEqual([3, 17, whole.version]);
  });

  test('holds the latest comments and the round before, and more on request', async () => {
    const template = await publishForm(admin, { route: [userStep(first)] });
    let record = await submitForm(ann, template, { amount: '1' });
    for (let index = 0; index < 25; index++) {
      await ann.call('POST /records/:id/comments', { params: record, body: { body: `${index}` } });
    }
    for (const amount of ['2', '3', '4']) {
      await decideOn(record, first, 'returned');
      record = await submitForm(ann, template, { amount }, { id: record.id });
    }
    const held = ({ comments, commentCount, earlierRounds }) => [
      comments[0].body,
      commentCount,
      ...earlierRounds.map(({ values }) => values.amount),
    ];
    expect(held(record)).toEqual(['0', 25, '1.00', '2.00', '3.00']);
    expect(held(await readBrief(first, record))).toEqual(['5', 25, '3.00']);
    expect(held(await readBrief(first, record, { comments: 23, round: 1 }))).toEqual(['2', 25, '1.00', '3.00']);
  });
});

test('views and comments leave the stored flow alone, count once, and are replayed in their places', async () => {
  const record = await submitForm(ann, await publishForm(admin, { route: [roleStep('crew')] }));
  const stored = await storedFlowOf(record);
  const comment = { params: record, body: { id: randomUUID(), body: 'Looking' } };
  for (let attempt = 0; attempt < 2; attempt++) {
    await first.call('POST /records/:id/view', { params: record });
    await first.call('POST /records/:id/comments', comment);
    await first.call('POST /records/:id/comments', { params: record, body: { body: 'More' } });
  }
  expect(await storedFlowOf(record)).toEqual(stored);

  await decideOn(record, second);
  const { messages } = await openStream(ann, `/api/records/${record.id}/events`, 2);
  await vi.waitUntil(() => messages.length === 5, 10_000);
  expect(messages.map(({ seq, type }) => `${seq} ${type}`).join()).toBe(
    '3 viewed,4 commented,5 commented,6 commented,7 approved',
  );
});

describe('a stream with list updates', () => {
  async function follow(person) {
    const stream = await openStream(preferring(person, 'list-updates'), '/api/events');
    return { ...stream, next: async () => (await vi.waitUntil(() => stream.messages.shift(), 10_000)).lists };
  }

  test('says where the row now stands, exactly as the lists would', async () => {
    const template = await publishForm(admin, {
      route: [roleStep('crew')],
      browseScope: { ...NOBODY, userIds: [first.id] },
    });
    const [approver, applicant] = [await follow(first), await follow(ann)];
    const record = await submitForm(ann, template);
    const rowIn = async (view) =>
      (await first.call('GET /records', { query: { view, templateId: template.id } })).items[0];
    const [{ position: todo, ...row }, { position }] = [await rowIn('todo'), await rowIn('browse')];
    const counts = await first.call('GET /records/counts');
    expect(await approver.next()).toEqual({ row, positions: { todo, browse: position }, counts });
    expect((await applicant.next()).positions).toEqual({ mine: position });

    await decideOn(record, second);
    const after = await approver.next();
    expect([after.row.status, after.positions, after.counts.todo]).toEqual([
      'approved',
      { browse: position },
      counts.todo - 1,
    ]);
  });

  test('gives no row to someone who has lost a confidential form, or whose session has ended', async () => {
    const template = await publishForm(admin, { route: [roleStep('crew')], confidential: true });
    await submitForm(ann, template);
    const [excluded, signedOut] = [await follow(first), await follow(second)];
    await second.call('POST /auth/logout');
    await admin.call('PATCH /users/:id', { params: ann, body: { managerId: first.id } });
    await signedOut.ended;
    expect(signedOut.messages).toEqual([]);
    expect(await excluded.next()).toEqual({ positions: {}, counts: expect.anything() });
  });
});
