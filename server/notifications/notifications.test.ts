import { describe, expect, test } from 'vitest';
import { decideOn, decisionOn, publishForm, roleStep, startServer, submitForm, upload } from '../testing';
import { sweepNotifications } from './notifications';

const server = await startServer();

async function team() {
  const company = await server.addCompany();
  const boss = await company.addPerson('Boss');
  const ann = await company.addPerson('Ann', { managerId: boss.id });
  return { company, boss, ann, template: await publishForm(company.admin) };
}
const listOf = async (person) => (await person.call('GET /notifications')).items;

describe('notifications', () => {
  test('approvers hear of new work and applicants of results, once, with no form values', async () => {
    const { boss, ann, template } = await team();
    const record = await submitForm(ann, template);
    await boss.call('POST /records/:id/comments', { params: { id: record.id }, body: { body: 'Private words' } });
    await Promise.all([1, 2].map(() => boss.call('POST /records/:id/decision', decisionOn(record, boss, 'returned'))));
    await decideOn(await submitForm(ann, template, undefined, { id: record.id }), boss);

    const asked = {
      id: expect.any(String),
      recordId: record.id,
      type: 'approval_requested',
      title: template.name,
      serialNo: record.serialNo,
      actorName: 'Ann',
      createdAt: expect.any(String),
      read: false,
    };
    expect(await listOf(boss)).toEqual([asked, asked]);
    expect(await listOf(ann)).toEqual(
      ['approved', 'returned', 'commented'].map((type) => ({ ...asked, type, actorName: 'Boss' })),
    );
  });

  test('come in pages, and are marked read by record or all at once, for their owner alone', async () => {
    const { boss, ann, template } = await team();
    const ids = [];
    for (let count = 0; count < 3; count++) ids.unshift((await submitForm(ann, template)).id);
    const first = await boss.call('GET /notifications', { query: { limit: 2 } });
    const second = await boss.call('GET /notifications', { query: { limit: 2, cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ recordId }) => recordId)).toEqual(ids);
    expect(second.nextCursor).toBeNull();

    const marks = async () => (await listOf(boss)).map(({ read }) => read);
    await ann.call('POST /notifications/read');
    await boss.call('POST /notifications/read', { body: { recordId: ids[1] } });
    expect(await marks()).toEqual([false, true, false]);
    await boss.call('POST /notifications/read');
    expect(await marks()).toEqual([true, true, true]);
  });

  test('reach a role of thousands', async () => {
    const { company, boss, ann } = await team();
    const staff = Array.from({ length: 9000 }, (_, index) => `Crew,crew${index}@example.com`);
    await company.admin.call('POST /users/import', { body: upload('staff.csv', ['name,email', ...staff].join('\n')) });
    const record = await submitForm(ann, await publishForm(company.admin, { route: [roleStep('employee')] }));
    expect(await listOf(boss)).toMatchObject([{ recordId: record.id }]);
  });

  test('are kept for 90 days', async () => {
    const { company, boss, ann, template } = await team();
    await submitForm(ann, template);
    server.clock.advance({ days: 2 });
    const newer = await submitForm(ann, template);
    server.clock.advance({ days: 89 });
    await sweepNotifications(server.services, server.clock.now());
    expect(await listOf(await company.signIn(boss))).toMatchObject([{ recordId: newer.id }]);
  });
});

test('a device is registered once, until it is forgotten or its session ends', async () => {
  const { company, boss, ann } = await team();
  const [phone, tablet] = [await company.signIn(ann), await company.signIn(ann)];
  const devices = async () => (await ann.call('GET /devices')).items;
  await ann.call('POST /devices', { body: { pushId: 'phone', platform: 'ios' } });
  await phone.call('POST /devices', { body: { pushId: 'phone', platform: 'ios' } });
  await tablet.call('POST /devices', { body: { pushId: 'tab/let', platform: 'android' } });
  await boss.call('DELETE /devices/:pushId', { params: { pushId: 'phone' } });
  expect(await devices()).toHaveLength(2);

  await ann.call('DELETE /devices/:pushId', { params: { pushId: 'tab/let' } });
  expect(await devices()).toEqual([{ userId: ann.id, pushId: 'phone', platform: 'ios' }]);
  await phone.call('POST /auth/logout');
  expect(await devices()).toEqual([]);
});
