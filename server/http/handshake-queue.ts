import type { Server, Socket } from 'node:net';
import { FairQueue, type Waiter } from '../db/fair-queue';

/** As long as Node allows for the handshake itself. */
const PATIENCE_MS = 120_000;
/** While connections keep arriving, taking them in may put the next handshake off by this long. */
const INTAKE_MS = 100;
/** More would hold up other calls, and with fewer the line would barely move on a busy server. */
const HANDSHAKES_AT_A_TIME = 3;

/**
 * Lets network addresses take turns at TLS handshakes. Node accepts one connection in each turn of the event loop, and
 * a handshake makes that turn take milliseconds, so a newcomer would wait behind a whole office that has just
 * connected. Here connections are accepted first, which costs little, and then wait in a line for each address.
 */
export function queueHandshakes(server: Server): void {
  const waiting = new FairQueue<Waiter & { socket: Socket }>(PATIENCE_MS);
  // A TLS server starts its handshake on this event.
  const listeners = server.listeners('connection');
  let draining: Promise<void> | undefined;

  function startNext(): void {
    const socket = waiting.take()?.socket;
    if (!socket?.writable || !server.listening) socket?.destroy();
    else for (const listener of listeners) listener.call(server, socket);
  }

  async function drain(): Promise<void> {
    while (!waiting.isEmpty) {
      await waiting.gather(INTAKE_MS);
      for (let count = 0; count < HANDSHAKES_AT_A_TIME; count++) startNext();
    }
    draining = undefined;
  }

  server.removeAllListeners('connection').on('connection', (socket) => {
    const reject = (): void => void socket.destroy();
    waiting.add(socket.remoteAddress ?? '', { socket: socket.on('error', reject), reject });
    draining ??= drain();
  });
}
