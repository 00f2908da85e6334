import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import fresh from 'fresh';
import manifest from '../../package.json' with { type: 'json' };

/** Other calls get their turn after this many characters. */
const CHUNK_LENGTH = 64_000;

/** A whole list that may be too large to hold in memory. Its items are read only as fast as the client takes them. */
export class StreamedPage<Item> {
  constructor(
    readonly items: AsyncIterable<Item>,
    /** Something small that changes whenever an item does. */
    readonly fingerprint: unknown,
  ) {}
}

async function* pageText(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let chunk = '{"items":[';
  let separator = '';
  for await (const item of items) {
    chunk += separator + JSON.stringify(item);
    separator = ',';
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    await nextTurn();
  }
  yield `${chunk}],"nextCursor":null}`;
}

/** Sends an answer as JSON with an ETag, or a 304 to a client that has it already. */
export function sendTagged(reply: FastifyReply, answer: unknown): FastifyReply {
  const isStreamed = answer instanceof StreamedPage;
  const json = JSON.stringify(isStreamed ? [manifest.version, answer.fingerprint] : answer);
  // The tag is weak, since it stands for the compressed form too.
  const etag = `W/"${hash('sha256', json, 'base64url')}"`;
  void reply.header('etag', etag);
  // Only this header counts: `fetch` adds `Cache-Control: no-cache` to it, which is meant for caches on the way.
  if (fresh({ 'if-none-match': reply.request.headers['if-none-match'] }, { etag })) return reply.code(304).send();
  return reply
    .type('application/json; charset=utf-8')
    .send(isStreamed ? Readable.from(pageText(answer.items), { objectMode: false }) : json);
}
