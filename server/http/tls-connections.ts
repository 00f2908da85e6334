import type { Http2SecureServer } from 'node:http2';
import type { TLSSocket } from 'node:tls';
import { queueHandshakes } from './handshake-queue';

/** How much a client may send before it hears back. HTTP/2's default of 64 KB would slow uploads over a long way. */
const UPLOAD_WINDOW_BYTES = 1024 ** 2;

/** Admits connections fairly, and lets large calls pass quickly and whole over either protocol. */
export function tuneTlsConnections(server: Http2SecureServer): void {
  queueHandshakes(server);

  // Each stream has a window, and so has the connection as a whole.
  server.updateSettings({ initialWindowSize: UPLOAD_WINDOW_BYTES });
  server.on('session', (session) => session.setLocalWindowSize(UPLOAD_WINDOW_BYTES));

  server.on('secureConnection', (socket: TLSSocket) => {
    if (socket.alpnProtocol === 'h2') return;
    // Only HTTP/2 gets this by default. Without it, a reply's later parts wait for the first to be acknowledged.
    socket.setNoDelay();
    // Node pauses an HTTP/1.1 connection while a large reply is leaving. TLS goes on handing the paused parser what it
    // has already received of the next request, and Node then cuts the connection (HPE_PAUSED). Once a socket has a
    // reader, its bytes pass through the stream's own buffer, which honours the pause.
    socket.on('data', () => undefined);
  });
}
