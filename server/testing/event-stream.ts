import type { StreamMessage } from '@form-approval/core/api';
import { createParser } from 'eventsource-parser';
import type { Client } from './client';

export interface EventStream {
  /** Grows as messages arrive. */
  messages: StreamMessage[];
  heartbeats: string[];
  /** Settles when the stream ends: `clean` if the server finished it, `cut` if the connection broke. */
  ended: Promise<'clean' | 'cut'>;
  close: () => void;
}

/** The same client with a `Prefer` header, for `openStream`. */
export function preferring(api: Client, prefer: string): Pick<Client, 'fetch'> {
  return { fetch: (path, init) => api.fetch(path, { ...init, headers: { prefer } }) };
}

/** Opens `/api/events` or `/api/records/ID/events`. */
export async function openStream(api: Pick<Client, 'fetch'>, path: string, lastEventId?: number): Promise<EventStream> {
  const abort = new AbortController();
  const headers = lastEventId === undefined ? undefined : { 'last-event-id': String(lastEventId) };
  const reply = await api.fetch(path, { headers, signal: abort.signal });
  if (!reply.ok || !reply.body) throw new Error(`${path} answered ${reply.status}: ${await reply.text()}`);

  const messages: StreamMessage[] = [];
  const heartbeats: string[] = [];
  const parser = createParser({
    onEvent: ({ data }) => messages.push(JSON.parse(data) as StreamMessage),
    onComment: (comment) => heartbeats.push(comment),
  });
  const decoder = new TextDecoder();
  const read = async (body: AsyncIterable<Uint8Array>): Promise<'clean'> => {
    for await (const chunk of body) parser.feed(decoder.decode(chunk, { stream: true }));
    return 'clean';
  };
  return { messages, heartbeats, ended: read(reply.body).catch(() => 'cut'), close: () => abort.abort() };
}
