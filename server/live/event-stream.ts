import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { ReadMessage, StreamMessage } from '@form-approval/core/api';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../sessions/authenticate';

/** Unsent bytes, beyond what the system's own buffers hold, at which a reader counts as too slow. */
const MAX_BACKLOG_BYTES = 32 * 1024;
const FAREWELL_MS = 1000;

export const HEARTBEAT = ': heartbeat\n\n';

export function frameOf(message: StreamMessage | ReadMessage, id?: number): string {
  return `${id === undefined ? '' : `id: ${id}\n`}data: ${JSON.stringify(message)}\n\n`;
}

/** One open reply of server-sent events, on HTTP/1.1 or HTTP/2. */
export class EventStream {
  readonly companyId: string;
  readonly userId: string;
  readonly tokenHash: string;
  /** Resolves once the reply is over, whichever side ended it. */
  readonly closed: Promise<void>;
  readonly #response: ServerResponse;

  constructor(reply: FastifyReply, { user, tokenHash }: Caller) {
    this.companyId = user.companyId;
    this.userId = user.id;
    this.tokenHash = tokenHash;
    const response = (this.#response = reply.hijack().raw);
    // Each stream would otherwise keep the company's whole directory, as it was then, in memory.
    reply.request.caller = undefined;

    const hasLeft = response.socket?.destroyed ?? true;
    this.closed = new Promise((resolve) => (hasLeft ? resolve() : response.once('close', resolve)));
    if (hasLeft) response.destroy();
    else response.writeHead(200, headersFor(reply)).write(HEARTBEAT);
  }

  /** A reader that has fallen behind is dropped. It loses nothing: it comes back and asks for what it missed. */
  write(text: string): void {
    const response = this.#response;
    if (response.writableEnded) return;
    if (response.writableLength > MAX_BACKLOG_BYTES) response.destroy();
    else response.write(text);
  }

  end(): void {
    const response = this.#response;
    if (response.writableEnded) return;
    response.end();
    const impatience = setTimeout(() => response.destroy(), FAREWELL_MS);
    void this.closed.then(() => clearTimeout(impatience));
  }
}

function headersFor(reply: FastifyReply): OutgoingHttpHeaders {
  return {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream',
    // These keep proxies from holding events back, to compress them or, as nginx does by default, to buffer them.
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
    ...(reply.request.raw.httpVersionMajor === 1 && { connection: 'close' }),
  };
}
