import type { StreamMessage } from '@form-approval/core/api';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { hasCode } from './api-error';
import { callHeaders, failureOf, serverUrl } from './http';

export const POLL_MS = 15_000;
const HEARTBEAT_MS = 15_000;
/** Two missed heartbeats, with time to spare. */
const SILENCE_MS = 2 * HEARTBEAT_MS + 5000;
/** A stream that ends sooner has not worked, so the next try waits. */
const SETTLED_MS = 1000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type StreamState = 'connecting' | 'live' | 'reconnecting';

export interface StreamOptions<Message> {
  /** From the server's root. */
  path: string;
  headers?: Record<string, string>;
  /** The last event that the app has. The server replays those after it. */
  resumeAfter?: () => number | undefined;
  onMessage: (message: Message) => void;
  onState: (state: Exclude<StreamState, 'connecting'>) => void;
  /** Called every 15 seconds while the stream is not live. */
  poll: () => void;
  /** The user may no longer see what the stream is about. */
  onRefused?: () => void;
}

/** Half of the wait is random, so that the phones which a restart cut off do not all come back at once. */
function retryDelay(failures: number): number {
  return (Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 + Math.random())) / 2;
}

/** Reads one connection. It resolves if the server ends it, and rejects if it is refused, cut or aborted. */
async function read<Message>(
  options: StreamOptions<Message>,
  signal: AbortSignal,
  onSignOfLife: () => void,
): Promise<void> {
  const sentHeaders = callHeaders();
  const lastEventId = options.resumeAfter?.();
  const headers = {
    ...sentHeaders,
    ...options.headers,
    Accept: 'text/event-stream',
    ...(lastEventId !== undefined && { 'Last-Event-ID': String(lastEventId) }),
  };
  const response = await fetch(serverUrl(options.path), { headers, signal });
  if (!response.ok || !response.body) throw failureOf(await response.text(), sentHeaders);

  // Only what parses as a stream counts: a Wi-Fi portal's page does not.
  const parser = createParser({
    onComment: onSignOfLife,
    onEvent({ data }) {
      onSignOfLife();
      options.onMessage(JSON.parse(data) as Message);
    },
  });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Keeps a stream of server-sent events open, and polls while it is not. Returns how to stop. */
export function followStream<Message = StreamMessage>(options: StreamOptions<Message>): () => void {
  let connection: AbortController | undefined;
  let liveSince: number | undefined;
  let lastHeard = 0;
  let failures = 0;
  /** While connected, this timer detects a silent stream. Otherwise it schedules the next try. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let poller: ReturnType<typeof setInterval> | undefined = setInterval(options.poll, POLL_MS);

  function schedule(next: () => void, ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  }

  function hangUp(): void {
    clearTimeout(timer);
    connection?.abort();
    connection = undefined;
    liveSince = undefined;
  }

  function drop(endedByServer = false): void {
    const hadSettled = liveSince !== undefined && Date.now() - liveSince >= SETTLED_MS;
    if (hadSettled) failures = 0;
    hangUp();
    poller ??= setInterval(options.poll, POLL_MS);
    options.onState('reconnecting');
    // The server ends a stream when its user loses the right to it. Asking again at once is how the app learns why.
    schedule(connect, endedByServer && failures === 0 ? 0 : retryDelay(failures));
    failures += 1;
  }

  function noteSignOfLife(): void {
    lastHeard = Date.now();
    schedule(() => drop(), SILENCE_MS);
    if (liveSince !== undefined) return;
    liveSince = lastHeard;
    clearInterval(poller);
    poller = undefined;
    options.onState('live');
  }

  function connect(): void {
    hangUp();
    const own = (connection = new AbortController());
    schedule(() => drop(), SILENCE_MS);
    void read(options, own.signal, noteSignOfLife).then(
      () => connection === own && drop(true),
      (error: unknown) => {
        if (connection !== own) return;
        if (hasCode(error, 'not_found')) options.onRefused?.();
        drop();
      },
    );
  }

  /** Timers stand still while a phone sleeps, so a stream that looks live may be long dead. */
  function wake(): void {
    if (liveSince !== undefined && Date.now() - lastHeard <= HEARTBEAT_MS) return;
    drop();
    failures = 0;
    connect();
  }

  const unsubscribes = [
    focusManager.subscribe((focused) => focused && wake()),
    onlineManager.subscribe((online) => (online ? wake() : drop())),
  ];
  connect();

  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    clearInterval(poller);
    hangUp();
  };
}
