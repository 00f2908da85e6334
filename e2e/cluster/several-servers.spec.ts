import { decide, expect, on, openStream, publishTemplate, submitForm } from '../support';
import { WriteLoad } from '../support/write-load';
import { test } from './fixtures';

test('serial numbers run on and files are shared, while each server is killed in turn', async ({
  cluster,
  company,
}) => {
  const load = await WriteLoad.start(company, 12);
  for (const server of cluster.servers) {
    await load.progress(15);
    await server.stop('SIGKILL');
    await load.progress(15);
    await server.start();
  }
  await load.progress(15);
  await load.finish();
  await load.verify();
});

test('of two actions that race on different servers, one wins', async ({ cluster, company }) => {
  const [first, second] = cluster.servers;
  const { admin, employee, manager } = company;
  const template = await publishTemplate(admin);

  const race = async (rival: 'rejected' | 'withdrawn') => {
    const { id, approvals } = await submitForm(employee, template);
    const params = { id };
    const decision = (decision: string) => ({
      params,
      body: { approvalId: approvals[0].id, decision, comment: 'Seen' },
    });
    const answers = await Promise.all([
      on(first, manager).api.attempt('POST /records/:id/decision', decision('approved')),
      rival === 'rejected'
        ? on(second, manager).api.attempt('POST /records/:id/decision', decision('rejected'))
        : on(second, employee).api.attempt('POST /records/:id/withdraw', { params }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { timeline } = await employee.api.call('GET /records/:id', { params });
    const outcome = answers[0].status === 200 ? ['approved', 'step_opened'] : [rival];
    expect(timeline.map(({ type }) => type)).toEqual(['submitted', 'step_opened', ...outcome]);
  };
  for (let round = 0; round < 10; round++) await Promise.all([race('rejected'), race('withdrawn')]);
});

test('failed sign-ins add up across servers, and changes to people and companies hold on all', async ({
  cluster,
  company,
}) => {
  const { servers } = cluster;
  const { code, admin, employee, manager, finance } = company;
  const signIn = (turn: number, password: string) =>
    servers[turn % 2].api.refusal('POST /auth/login', { body: { companyCode: code, email: employee.email, password } });
  for (let turn = 0; turn < 10; turn++) await signIn(turn, 'not the password');
  for (const turn of [0, 1]) expect(await signIn(turn, employee.password)).toMatchObject({ error: 'account_locked' });

  const answersTo = (person: typeof admin) =>
    Promise.all(servers.map(async (server) => (await on(server, person).api.attempt('GET /me')).body.error));
  expect(await answersTo(finance)).toEqual([undefined, undefined]);
  await on(servers[0], admin).api.call('PATCH /users/:id', { params: finance, body: { status: 'deactivated' } });
  expect(await answersTo(finance)).toEqual(['unauthenticated', 'unauthenticated']);

  await servers[0].cli('company', 'suspend', code);
  expect(await answersTo(manager)).toEqual(['company_suspended', 'company_suspended']);
});

test('events reach the streams of every server, and pass through nginx unbuffered', async ({ cluster, company }) => {
  const [first, second] = cluster.servers;
  const { admin, employee, manager, finance } = company;
  const record = await submitForm(employee, await publishTemplate(admin));
  const path = `/api/records/${record.id}/events`;
  const streams = await Promise.all(
    [first, second, cluster].map((server) => openStream(on(server, employee).api, path)),
  );
  const inbox = await openStream(on(second, finance).api, '/api/events');

  await decide(on(first, manager), record);
  await expect.poll(() => inbox.messages.map((it) => it.notification?.type)).toContain('approval_requested');
  await decide(on(second, finance), record);
  for (const { messages } of streams) await expect.poll(() => messages.map(({ seq }) => seq)).toEqual([3, 4, 5]);
});

test('users’ streams end when another server dies, so that their apps fetch what it never sent', async ({
  cluster,
  company,
}) => {
  const [first, second] = cluster.servers;
  const inbox = await openStream(on(second, company.manager).api, '/api/events');
  await first.stop('SIGKILL');
  expect(await inbox.ended).toBe('clean');
});

test('a forwarded address that the client made up does not dodge the limit on failures', async ({
  cluster,
  company,
}) => {
  const check = (turn: number) =>
    company.admin.api.attempt('POST /company/check', {
      body: { code: 'NOPE' },
      headers: { 'x-forwarded-for': `192.0.2.${turn}` },
    });
  await cluster.servers[1].stop();
  for (let turn = 0; turn < 100; turn++) expect((await check(turn)).status).toBe(200);
  expect((await check(100)).status).toBe(429);
});
