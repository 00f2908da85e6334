import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { connect } from 'node:http2';
import { once } from 'node:events';
import { join } from 'node:path';
import { connect as connectTls } from 'node:tls';
import Database from 'better-sqlite3';
import { expect, PASSWORD, temporaryFolder, test } from '../support';
import { runCli, tryCli } from '../support/cli';
import { sampleSignIn } from '../support/sample-company';

test('the provider creates, lists, suspends and reactivates companies on a running server', async ({
  server,
  company,
}) => {
  const { code, employee } = company;
  const isActive = async () => (await server.api.call('POST /company/check', { body: { code } })).active;
  expect(await server.cli('company', 'list')).toMatch(new RegExp(`${code} +active +4 +0 +UTC +USD +Harbor Works`));

  expect(await server.cli('company', 'suspend', code.toLowerCase())).toContain('is suspended');
  expect(await isActive()).toBe(false);
  expect(await employee.api.refusal('GET /me')).toMatchObject({ status: 403, error: 'company_suspended' });

  await server.cli('company', 'activate', code);
  expect(await isActive()).toBe(true);

  const email = 'rescuer@example.com';
  const { invitationCode } = JSON.parse(await server.cli('company', 'invite-admin', code, '--email', email, '--json'));
  const body = { companyCode: code, invitationCode, email, password: PASSWORD };
  expect((await server.api.call('POST /auth/register', { body })).user.roles).toContain('admin');
});

test('bad input gets one clear message and no stack trace', async ({ server, company }) => {
  const data = ['--data', server.data];
  const create = ['company', 'create', ...data, '--name', 'Acme', '--admin-email'];
  const cases: [string[], RegExp][] = [
    [['serve', ...data, '--port', new URL(server.url).port], /Another program is using that port/],
    [['serve', '--port', '70000'], /whole number from 0 to 65535/],
    [['serve', '--rate-limit', 'lots'], /whole number/],
    [['serve', '--tls-cert', 'package.json'], /both --tls-cert and --tls-key/],
    [['serve', ...data, '--tls-cert', 'package.json', '--tls-key', 'package.json'], /not a PEM certificate/],
    [['serve', '--behind-proxy', '--host', '0.0.0.0'], /only on loopback/],
    [['serve', '--memory', '--database-url', 'postgres://127.0.0.1/forms'], /either --memory or --database-url/],
    [['serve', ...data, '--database-url', 'forms.db'], /must look like postgres:/],
    [['serve', '--data', 'package.json'], /not a directory/],
    [[...create, 'nobody'], /--admin-email: Enter an e-mail address/],
    [[...create, 'a@example.com', '--time-zone', 'Mars/Olympus'], /--time-zone: Use a time zone name/],
    [[...create, 'a@example.com', '--code', company.code], /--code: Another company has the code/],
    [['company', 'suspend', 'NOPE', ...data], /No company has the code NOPE/],
    [['company', 'list', '--data', join(server.data, 'typo')], /does not exist/],
  ];
  for (const [args, message] of cases) {
    const { exitCode, stderr } = await tryCli(args);
    expect({ args, exitCode, stderr }).toEqual({ args, exitCode: 1, stderr: expect.stringMatching(message) });
    expect(stderr).not.toMatch(/^\s+at /m);
  }
});

test('options come from the environment too, where "false" switches a flag off', async ({ startServer }) => {
  const env = { FORM_APPROVAL_DATA: temporaryFolder(), FORM_APPROVAL_NAME: 'Acme', FORM_APPROVAL_CODE: 'ACME' };
  const printed = await runCli(['company', 'create', '--admin-email', 'a@example.com'], {
    ...env,
    FORM_APPROVAL_JSON: '1',
  });
  expect(JSON.parse(printed)).toEqual({ code: 'ACME', invitationCode: expect.any(String) });

  const server = await startServer({
    data: env.FORM_APPROVAL_DATA,
    env: { FORM_APPROVAL_MEMORY: 'false', FORM_APPROVAL_DEMO: '0', FORM_APPROVAL_DATABASE_URL: '' },
  });
  expect(await server.api.call('POST /company/check', { body: { code: 'acme' } })).toEqual({ active: true });
  expect(JSON.parse(await server.cli('company', 'list', '--json'))).toHaveLength(1);
});

test('a self-signed certificate is made once, kept private, and serves HTTP/2 and HTTP/1.1', async ({
  startServer,
}) => {
  const server = await startServer({ selfSigned: true });
  const ca = readFileSync(join(server.data, 'self-signed.pem'), 'utf8');
  await server.restart();

  const session = connect(server.url, { ca });
  const [headers] = await once(session.request({ ':path': '/api/health' }).resume(), 'response');
  session.close();
  expect(headers[':status']).toBe(200);

  const socket = connectTls({ ca, host: '127.0.0.1', port: Number(new URL(server.url).port) });
  socket.write('GET /api/health HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\r\n');
  expect((await socket.toArray()).join('')).toMatch(/^HTTP\/1.1 200/);

  const openToOthers = readdirSync(server.data).filter((name) => statSync(join(server.data, name)).mode & 0o077);
  expect(openToOthers).toEqual([]);
});

test('the sample company is added once, with a password of its own', async ({ startServer }) => {
  const [server, other] = await Promise.all([
    startServer({ args: ['--demo'] }),
    startServer({ args: ['--demo', '--memory'] }),
  ]);
  const first = sampleSignIn(server, 'employee');
  expect(sampleSignIn(other, 'employee').password).not.toBe(first.password);
  expect(readdirSync(other.data)).toEqual([]);

  await server.restart();
  expect(sampleSignIn(server, 'employee')).toEqual(first);
  for (const who of ['employee', 'manager', 'finance', 'admin']) {
    const { company, user } = await server.api.call('POST /auth/login', { body: sampleSignIn(server, who) });
    expect(company.name).toContain('(sample)');
    expect(server.output).toContain(user.email);
  }
  expect(JSON.parse(await server.cli('company', 'list', '--json'))).toHaveLength(1);

  rmSync(join(server.data, 'sample-password'));
  await server.restart();
  expect((await server.api.attempt('POST /auth/login', { body: first })).status).toBe(401);
  expect((await server.api.attempt('POST /auth/login', { body: sampleSignIn(server, 'employee') })).status).toBe(200);
});

test('a database from a newer version is refused and left as it is', async () => {
  const data = temporaryFolder();
  await runCli(['company', 'create', '--data', data, '--name', 'Acme', '--admin-email', 'a@example.com']);
  const file = join(data, 'database.sqlite');
  new Database(file).exec("insert into migrations (name) values ('from-the-future')").close();
  const before = readFileSync(file);

  for (const args of [
    ['serve', '--port', '0', '--data', data],
    ['restore', data, '--data', temporaryFolder()],
  ]) {
    expect(await tryCli(args)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('a newer version') });
  }
  expect(readFileSync(file).equals(before)).toBe(true);
});
