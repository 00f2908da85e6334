import { focusManager } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';

import { coalesce } from '@/lib/coalesce';
import { useSession } from '@/stores/session';

import { followStream } from './event-stream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const connect = jest.mocked(fetch);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const listener = { onMessage: jest.fn(), onState: jest.fn(), poll: jest.fn() };
let stop: () => void;

/** The next connection succeeds. The test plays the server. */
function accept() {
  const chunks: (Uint8Array | undefined)[] = [];
  let wake = () => {};
  async function read() {
    while (chunks.length === 0) await new Promise<void>((resolve) => (wake = resolve));
    const value = chunks.shift();
    return { value, done: !value };
  }
  function send(chunk?: string | Uint8Array) {
    chunks.push(typeof chunk === 'string' ? Buffer.from(chunk) : chunk);
    wake();
  }
  connect.mockResolvedValueOnce({ ok: true, body: { getReader: () => ({ read }) } } as any);
  send(': heartbeat\n\n');
  return { send, end: () => send() };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  connect.mockReset().mockRejectedValue(new Error('No route to the server'));
  useSession.setState({ token: 'token' });
});

afterEach(() => {
  stop?.();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a message split inside a character arrives whole, and a reconnection resumes after it', async () => {
  const server = accept();
  stop = followStream({ ...listener, path: '/events', resumeAfter: () => listener.onMessage.mock.lastCall?.[0].seq });
  const frame = Buffer.from('id: 7\ndata: {"seq":7,"name":"陈"}\n\n');
  server.send(frame.subarray(0, -5));
  server.send(frame.subarray(-5));
  await pass(2000);
  expect(listener.onMessage.mock.calls).toEqual([[{ seq: 7, name: '陈' }]]);

  server.end();
  await pass(1);
  expect(connect.mock.lastCall![1]!.headers).toMatchObject({ 'Last-Event-ID': '7', Authorization: 'Bearer token' });
});

test('heartbeats keep a stream live, and silence hands over to the poll', async () => {
  const server = accept();
  stop = followStream({ ...listener, path: '/events' });
  for (let beat = 0; beat < 4; beat++) {
    await pass(15_000);
    server.send(': heartbeat\n\n');
  }
  await pass(34_000);
  expect(listener.onState.mock.calls).toEqual([['live']]);
  expect(listener.poll).not.toHaveBeenCalled();

  await pass(1000 + 30_000);
  expect(connect.mock.calls[0]![1]!.signal!.aborted).toBe(true);
  expect(listener.onState).toHaveBeenLastCalledWith('reconnecting');
  expect(listener.poll).toHaveBeenCalledTimes(2);
});

test('tries grow apart up to 30 seconds, with jitter, and a return to the app tries at once', async () => {
  const times: number[] = [];
  connect.mockImplementation(async () => {
    times.push(Date.now());
    throw new Error('No route to the server');
  });
  stop = followStream({ ...listener, path: '/events' });
  await pass(300_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]!);
  gaps.forEach((gap, failures) => {
    const longest = Math.min(1000 * 2 ** failures, 30_000);
    expect(gap).toBeGreaterThanOrEqual(longest / 2);
    expect(gap).toBeLessThanOrEqual(longest);
  });
  expect(new Set(gaps.slice(5)).size).toBeGreaterThan(1);

  accept();
  focusManager.setFocused(true);
  await pass(0);
  expect(listener.onState).toHaveBeenLastCalledWith('live');
});

test('a server that ends every stream at once is not called in a loop', async () => {
  for (let count = 0; count < 20; count++) accept().end();
  stop = followStream({ ...listener, path: '/events' });
  await pass(3000);
  expect(connect.mock.calls.length).toBeLessThanOrEqual(4);
});

test('a stream that the server ends is asked for again at once, which finds an ended session', async () => {
  const server = accept();
  const refusal = JSON.stringify({ error: 'unauthenticated', message: 'Sign in again.' });
  connect.mockResolvedValueOnce({ ok: false, text: async () => refusal } as any);
  stop = followStream({ ...listener, path: '/events' });
  await pass(5000);
  server.end();
  await pass(1);
  expect(useSession.getState()).toMatchObject({ token: undefined, ended: 'expired' });
});

test('a burst of events makes one fetch, and those during it one more', async () => {
  const refetch = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 50)));
  const onEvent = coalesce(refetch, 100);
  for (let count = 0; count < 10; count++) onEvent();
  await pass(10);
  expect(refetch).toHaveBeenCalledTimes(1);
  for (let count = 0; count < 10; count++) onEvent();
  await pass(1000);
  expect(refetch).toHaveBeenCalledTimes(2);
});
