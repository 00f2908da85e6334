import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const NOTIFICATION = 'A'.charCodeAt(0);

export interface FaultyLink {
  /** The database's address through this link. */
  url: string;
  /** The open connections stay open and carry nothing more, as behind a firewall that forgot them. New ones work. */
  silence(): void;
  close(): void;
}

/** Passes on PostgreSQL's messages but for its notifications, as a pooler in transaction mode does. */
function withoutNotifications(send: (message: Buffer) => void): (chunk: Buffer) => void {
  let unread = Buffer.alloc(0);
  return (chunk) => {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= 5 && unread.length > unread.readInt32BE(1)) {
      const length = 1 + unread.readInt32BE(1);
      if (unread[0] !== NOTIFICATION) send(unread.subarray(0, length));
      unread = unread.subarray(length);
    }
  };
}

/** A relay on loopback in front of a test's PostgreSQL. */
export async function startFaultyLink(databaseUrl: string, { dropsNotifications = false } = {}): Promise<FaultyLink> {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);
  const sockets = new Set<Socket>();
  const silenced = new Set<Socket>();

  function relay(from: Socket, to: Socket, filtered: boolean): void {
    const send = (chunk: Buffer): void => void (silenced.has(from) || to.write(chunk));
    const end = (): void => void (silenced.has(from) || to.end());
    sockets.add(from.setNoDelay());
    from
      .on('data', filtered ? withoutNotifications(send) : send)
      .on('end', end)
      .on('error', end);
  }
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(databasePort, '127.0.0.1');
    relay(client, database, false);
    relay(database, client, dropsNotifications);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    silence: () => sockets.forEach((socket) => silenced.add(socket)),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
