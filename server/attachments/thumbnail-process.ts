// Pictures are decoded in a process of their own, so a decoder's crash cannot take the server down. It starts with the
// first picture and ends when idle, which gives all its memory back.
import { fork, type ChildProcess } from 'node:child_process';
import { access } from 'node:fs/promises';
import { Refusal } from '@form-approval/core';

const IDLE_MS = 30_000;
const PICTURES_AT_ONCE = 2;

export interface ThumbnailReply {
  path: string;
  /** Undefined if another try may work. */
  content: Buffer | undefined;
}

let worker: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;
const waiting = new Map<string, (content: Buffer | undefined) => void>();

/** Gives a WebP picture, or no bytes for a picture that cannot be drawn. One path may not be asked for twice at once. */
export async function drawThumbnail(path: string): Promise<Buffer> {
  // A file that is missing may yet be restored, so it must not be taken for a broken picture.
  await access(path);
  clearTimeout(idleTimer);
  const content = await new Promise<Buffer | undefined>((resolve) => {
    (worker ??= startWorker()).send(path);
    waiting.set(path, resolve);
  });
  waiting.delete(path);
  if (waiting.size === 0) idleTimer = setTimeout(stopWorker, IDLE_MS, worker).unref();
  if (!content) throw new Refusal('unavailable', 'The thumbnail could not be made. Try again.');
  return content;
}

function startWorker(): ChildProcess {
  const child = fork(new URL('./thumbnail-worker.js', import.meta.url), {
    // It is given none of the server's settings, which hold the database's password.
    env: { UV_THREADPOOL_SIZE: String(PICTURES_AT_ONCE) },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  child.on('message', ({ path, content }: ThumbnailReply) => waiting.get(path)?.(content));
  child.on('error', () => stopWorker(child)).on('exit', () => stopWorker(child));
  // It does not keep the server running, and ends by itself once the server has.
  child.unref();
  child.channel?.unref();
  return child;
}

function stopWorker(child: ChildProcess | undefined): void {
  if (child !== worker) return;
  worker = undefined;
  child?.kill();
  for (const answer of waiting.values()) answer(undefined);
}
