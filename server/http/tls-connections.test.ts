import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect as connectHttp2 } from 'node:http2';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { connect as connectTls } from 'node:tls';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { startServer, temporaryFolder } from '../testing';

const MEGABYTE = 1024 ** 2;
const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], { keyType: 'ec' });
const trust = { ca: cert, servername: 'localhost' };
const webRoot = temporaryFolder();
const { origin, app } = await startServer({ tls: { cert, key }, webRoot });

test('an HTTP/2 client may send a megabyte before it hears back', async () => {
  const session = connectHttp2(origin, trust);
  onTestFinished(() => session.destroy());
  await once(session.request({ ':path': '/api/health' }).resume(), 'end');
  expect([session.remoteSettings.initialWindowSize, session.state.remoteWindowSize]).toEqual([MEGABYTE, MEGABYTE]);
});

test('a large HTTP/1.1 request is answered though it arrives while the last reply is still leaving', async () => {
  writeFileSync(join(webRoot, 'large.bin'), Buffer.alloc(32 * MEGABYTE));
  const client = connectTls({ host: '127.0.0.1', port: Number(new URL(origin).port), ...trust });
  const [serverSide] = await once(app.server, 'secureConnection');
  client.write('GET /large.bin HTTP/1.1\r\nhost: localhost\r\n\r\n');
  await expect.poll(() => serverSide.writableNeedDrain, { timeout: 20_000 }).toBe(true);

  const body = '{"code":"NOPE"}'.padEnd(40_000);
  const headers = `host: localhost\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
  client.write(`POST /api/company/check HTTP/1.1\r\n${headers}\r\n\r\n${body}`);
  await once(app.server, 'request');

  expect((await text(client)).match(/HTTP\/1\.1 \d+/g)).toEqual(['HTTP/1.1 200', 'HTTP/1.1 200']);
});
