import { expect, test } from 'vitest';
import { PASSWORD, startServer } from '../testing';
import { queueHashing } from './hashing-queue';

test('a large office may fail twice for each different person who has signed in from it', async () => {
  const server = await startServer({ behindProxy: true });
  const company = await server.addCompany();
  const people = [company.admin, await company.addPerson('Ana')];
  while (people.length < 52) people.push(await company.addPerson(`Colleague${people.length}`));
  const headers = { 'x-forwarded-for': '192.0.2.1' };
  const signIn = async (email: string, companyCode = company.code) =>
    (await server.stranger.attempt('POST /auth/login', { body: { companyCode, email, password: PASSWORD }, headers }))
      .status;

  for (const { user } of [...people, company.admin]) await signIn(user.email);
  for (let failure = 0; failure < 103; failure++) await signIn('ana@example.com', 'MISTYPED');
  expect(await signIn('ana@example.com')).toBe(200);
  await signIn('ana@example.com', 'MISTYPED');
  expect(await signIn('ana@example.com')).toBe(429);
});

test("a company's hash does not wait behind another's crowd, and a thread stays free for files", async () => {
  const order: string[] = [];
  let [running, mostRunning] = [0, 0];
  const hashFor = (companyId: string) =>
    queueHashing(companyId, async () => {
      order.push(companyId);
      mostRunning = Math.max(mostRunning, ++running);
      await new Promise(setImmediate);
      running--;
    });
  const crowd = Array.from({ length: 2000 }, () => hashFor('crowd'));
  const bystander = hashFor('bystander');
  await expect(hashFor('crowd')).rejects.toMatchObject({ code: 'rate_limited' });
  await Promise.all([...crowd, bystander]);
  expect(order.indexOf('bystander')).toBeLessThan(4);
  expect(mostRunning).toBeLessThan(4);
});
