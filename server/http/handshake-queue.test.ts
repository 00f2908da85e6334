import { once } from 'node:events';
import { createServer } from 'node:net';
import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { queueHandshakes } from './handshake-queue';

async function start() {
  const started: unknown[] = [];
  const server = createServer((socket) => started.push(socket.remoteAddress));
  queueHandshakes(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  function arrive(remoteAddress: string) {
    const socket = Object.assign(new PassThrough(), { remoteAddress });
    server.emit('connection', socket);
    return socket;
  }
  return { server, started, arrive };
}

test('a newcomer waits for one handshake of a crowd from another address, and a broken connection gets none', async () => {
  const { started, arrive } = await start();
  arrive('broken').emit('error', new Error('ECONNRESET'));
  for (const address of ['office', 'office', 'office', 'home']) arrive(address);
  await expect.poll(() => started).toEqual(['office', 'home', 'office', 'office']);
});

test('connections that still wait when the server closes are ended', async () => {
  const { server, started, arrive } = await start();
  const socket = arrive('office');
  server.close();
  await once(socket, 'close');
  expect(started).toEqual([]);
});
