import { expect, test } from 'vitest';
import { holdersOf, publishForm, reread, startServer, submitForm, userStep } from '../testing';

async function office() {
  const server = await startServer();
  server.clock.set('2027-03-01T09:00:00Z');
  const company = await server.addCompany();
  const { admin } = company;
  const [boss, ann] = [await company.addPerson('Boss'), await company.addPerson('Ann')];
  const record = await submitForm(ann, await publishForm(admin, { route: [userStep(boss)] }));
  const away = { from: '2027-03-01', to: '2027-03-05', delegateId: admin.id };
  await boss.call('PATCH /me', { body: { away } });
  await server.runDueJobs();

  const db = server.services.store.read(company.id);
  const stored = async () => ({
    sessions: (await db.selectFrom('sessions').selectAll().execute()).length,
    notifications: (await db.selectFrom('notifications').selectAll().execute()).length,
    absences: (await db.selectFrom('users').select('id').where('away', 'is not', null).execute()).length,
  });
  async function runFor(hours: number) {
    for (let hour = 0; hour < hours; hour++) {
      server.clock.advance({ hours: 1 });
      await server.runDueJobs();
    }
  }
  return { clock: server.clock, admin, boss, ann, record, away, stored, runFor };
}

test('nothing is deleted when the clock jumps a year ahead and back', async () => {
  const { clock, admin, boss, ann, record, away, stored, runFor } = await office();
  const before = await stored();
  expect(Object.values(before)).not.toContain(0);

  clock.advance({ years: 1 });
  await runFor(5);
  clock.advance({ years: -1 });
  await runFor(2);
  expect(await stored()).toMatchObject({
    ...before,
    notifications: expect.toSatisfy((count) => count >= before.notifications),
  });
  expect((await admin.call('GET /notifications')).items.at(-1)?.createdAt).toMatch(/^2027-03-01T09/);
  expect((await boss.call('GET /me')).user.away).toEqual(away);
  expect(holdersOf(await reread(ann, record))).toEqual([admin.id]);
});

test('after a long stop, what has grown old is deleted once the clock has held for a week', async () => {
  const { clock, stored, runFor } = await office();
  clock.advance({ days: 40 });
  await runFor(1);
  clock.advance({ years: 1 });
  await runFor(7 * 24);
  expect(await stored()).toEqual({ sessions: 0, notifications: 0, absences: 0 });
});
