import { upload } from '../../server/testing/client';
import type { Person } from './company';

export interface SlowUpload {
  /** Sends the second half, and gives the answer. */
  finish: () => Promise<Response>;
  /** Breaks the connection. */
  cut: () => Promise<void>;
}

/** Sends the first half of an upload and holds the rest back. */
export async function startUpload(person: Person, content: string, parts: Record<string, string>): Promise<SlowUpload> {
  const whole = new Response(upload('scan.txt', content, parts));
  const bytes = new Uint8Array(await whole.arrayBuffer());
  const { readable, writable } = new TransformStream<Uint8Array>();
  const writer = writable.getWriter();
  const abort = new AbortController();
  const headers = { 'content-type': String(whole.headers.get('content-type')), 'content-length': String(bytes.length) };
  const init = { method: 'POST', headers, body: readable, duplex: 'half', signal: abort.signal };
  const answer = person.api.fetch('/api/attachments', init);
  const ended = Promise.allSettled([answer]);

  const middle = Math.floor(bytes.length / 2);
  await writer.write(bytes.subarray(0, middle));
  return {
    async finish() {
      await writer.write(bytes.subarray(middle));
      await writer.close();
      return answer;
    },
    async cut() {
      abort.abort();
      await ended;
    },
  };
}
