import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect as connectHttp2 } from 'node:http2';
import { join } from 'node:path';
import { connect as connectTls, type ConnectionOptions } from 'node:tls';
import { LIMITS } from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { generate } from 'selfsigned';
import { describe, expect, test } from 'vitest';
import { PASSWORD, startServer, temporaryFolder } from '../testing';

const logLines: string[] = [];
const server = await startServer({ logLevel: 'debug', logStream: { write: (line) => logLines.push(line) } });
const company = await server.addCompany();
const { admin } = company;

async function post(path: string, body: string, type = 'application/json') {
  const response = await admin.fetch(path, { method: 'POST', body, headers: { 'content-type': type } });
  return { status: response.status, ...(response.status !== 204 && ((await response.json()) as object)) };
}

describe('input', () => {
  test('that breaks a rule is a 422 naming each field', async () => {
    const { status, fields } = await admin.refusal('POST /users', {
      body: { name: ' ', email: 'nope', roles: ['ok', 7] },
    });
    expect([status, Object.keys(fields).sort()]).toEqual([422, ['email', 'name', 'roles.1']]);
    expect((await admin.refusal('GET /users', { query: { limit: 101 } })).message).toMatch(/at most 100 rows/);
  });

  test.each([
    ['broken JSON', '{"name":', 422, /not valid JSON/],
    ['a poisoned prototype', '{"name":"a","__proto__":{"x":1}}', 422, /not valid JSON/],
    ['no body', '', 422, /body/],
    ['endless nesting', '['.repeat(500_000) + ']'.repeat(500_000), 422, /nest/],
  ])('of %s is refused with the cause', async (_kind, body, status, message) => {
    expect(await post('/api/departments', body)).toMatchObject({ status, message: expect.stringMatching(message) });
  });

  test('over 2 MB is refused with the limit', async () => {
    const headers = { 'content-type': 'application/json' };
    const response = await server.app.inject({
      method: 'POST',
      url: '/api/company/check',
      headers,
      body: ' '.repeat(LIMITS.jsonBodyBytes + 1),
    });
    expect([response.statusCode, response.json().message]).toEqual([413, expect.stringContaining('2 MB')]);
  });

  test('may be empty, under any label, where no body is needed', async () => {
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      expect(await post('/api/auth/logout-others', '', type)).toEqual({ status: 204 });
    }
    expect(await post('/api/departments', 'name=Sales', 'text/plain')).toMatchObject({ status: 422 });
  });

  test('with NUL or half a surrogate pair is stored alike by every database', async () => {
    const { id } = await admin.call('POST /departments', { body: { name: 'a\0b\ud83dc\\u0000😀' } });
    const stored = await server.services.store
      .read(company.id)
      .selectFrom('departments')
      .select('name')
      .where('id', '=', id)
      .execute();
    expect(stored).toEqual([{ name: 'a\ufffdb\ufffdc\\u0000😀' }]);
    expect(await post('/api/departments', '{"name":"\\ud83d\\ude00"}')).toMatchObject({ name: '😀' });
    expect((await admin.attempt('GET /audit', { query: { cursor: '\0' } })).status).toBe(200);
  });

  test('with a bad address gets an error of the usual shape', async () => {
    expect(await (await admin.fetch('/api/nothing')).json()).toMatchObject({ error: 'not_found' });
    expect(await (await admin.fetch('/api/users/%zz')).json()).toMatchObject({ error: 'invalid' });
  });
});

describe('rate limits', () => {
  test('count each signed-in user apart', async () => {
    const limited = await startServer({ sharing: server, rateLimit: 3 });
    const ana = (await company.addPerson('Ana')).on(limited);
    for (let call = 0; call < 3; call++) await ana.call('GET /me');
    const response = await ana.send('GET /me');
    expect([response.status, await response.text()]).toEqual([429, expect.stringContaining('3 calls a minute')]);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    await admin.on(limited).call('GET /me');
  });

  test('stop a network address after 100 failures, count no successes and believe only the last forwarded hop', async () => {
    const { stranger } = await startServer({ sharing: server, behindProxy: true });
    const from = (address: string, claim = 0) => ({ 'x-forwarded-for': `198.51.100.${claim}, ${address}` });
    const check = async (code: string, headers: Record<string, string>) =>
      (await stranger.attempt('POST /company/check', { body: { code }, headers })).status;
    const credentials = { companyCode: company.code, email: 'a@example.com', password: PASSWORD, invitationCode: 'X' };

    for (let claim = 0; claim < 98; claim++) {
      expect([await check('WRONG', from('192.0.2.1', claim)), await check(company.code, from('192.0.2.1'))]).toEqual([
        200, 200,
      ]);
    }
    for (const name of ['POST /auth/login', 'POST /auth/register'] as const) {
      expect((await stranger.refusal(name, { body: credentials, headers: from('192.0.2.1') })).status).not.toBe(429);
    }
    expect([await check(company.code, from('192.0.2.1')), await check(company.code, from('192.0.2.2'))]).toEqual([
      429, 200,
    ]);
  });
});

test('logs are JSON lines without tokens, passwords, queries or values', async () => {
  logLines.length = 0;
  await company.signIn(admin);
  await admin.call('GET /users', { query: { q: 'private-search' } });
  await admin.refusal('POST /users', { body: { name: 'private-name' } });
  await admin.fetch('/join/private-path?code=private-code');
  await expect.poll(() => logLines).toHaveLength(4);
  expect(JSON.parse(logLines[1])).toMatchObject({ method: 'GET', route: '/api/users', status: 200, userId: admin.id });
  expect(logLines.join()).not.toMatch(new RegExp(`private|${PASSWORD}|${admin.token}`));
});

test('the OpenAPI document describes every endpoint, and its references resolve', async () => {
  const text = await (await server.stranger.fetch('/api/openapi.json')).text();
  const document = JSON.parse(text);
  for (const name of Object.keys(endpoints)) {
    const [method, path] = name.split(' ');
    expect(document.paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`], name).toHaveProperty(method.toLowerCase());
  }
  for (const [, reference] of text.matchAll(/"\$ref":"#\/([^"]+)"/g))
    expect(document).toHaveProperty(reference.split('/'));
  expect(document.paths['/api/auth/login'].post.requestBody.content['application/json'].schema.required).toContain(
    'password',
  );
});

test('the web build is served at any screen address, under a strict policy', async () => {
  const webRoot = temporaryFolder();
  mkdirSync(join(webRoot, '_expo'));
  writeFileSync(join(webRoot, 'index.html'), '<p>app</p>');
  writeFileSync(join(webRoot, '_expo', 'entry-1a2b.js'), '1');
  const { stranger } = await startServer({ sharing: server, webRoot });

  for (const path of ['/', '/records/42?tab=a.b']) {
    const page = await stranger.fetch(path);
    expect([await page.text(), page.headers.get('cache-control')]).toEqual(['<p>app</p>', 'no-cache']);
    expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'none'; script-src 'self';/);
  }
  expect((await stranger.fetch('/_expo/entry-1a2b.js')).headers.get('cache-control')).toContain('immutable');
  for (const path of ['/_expo/gone.js', '/api/nothing']) expect((await stranger.fetch(path)).status).toBe(404);
});

test('TLS is 1.2 or later, with HTTP/2, HTTP/1.1 and HSTS', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }]);
  const { origin } = await startServer({ sharing: server, tls: { cert, key } });
  const trust = { ca: cert, servername: 'localhost' };
  async function negotiate(options: ConnectionOptions) {
    const socket = connectTls({ host: '127.0.0.1', port: Number(new URL(origin).port), ...trust, ...options });
    await once(socket, 'secureConnect');
    const protocol = socket.alpnProtocol;
    socket.destroy();
    return protocol;
  }
  expect(await negotiate({ maxVersion: 'TLSv1.2', ALPNProtocols: ['http/1.1'] })).toBe('http/1.1');
  await expect(
    negotiate({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' }),
  ).rejects.toThrow(/protocol version/);

  const session = connectHttp2(origin, trust);
  const [headers] = await once(session.request({ ':path': '/api/health' }).resume(), 'response');
  session.destroy();
  expect(headers).toMatchObject({
    ':status': 200,
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
  });
});
