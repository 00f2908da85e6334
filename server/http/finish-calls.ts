import { setTimeout as sleep } from 'node:timers/promises';
import type { App } from './route';

const PATIENCE_MS = 5000;
const CHECK_EVERY_MS = 10;

/** Closing cuts every connection, so the calls under way get a few seconds to finish first. New ones get a 503. */
export function finishCallsBeforeClosing(app: App): void {
  let underWay = 0;
  const noteEnd = (): void => void (underWay -= 1);
  app.addHook('onRequest', (_request, reply, done) => {
    underWay += 1;
    reply.raw.once('close', noteEnd);
    done();
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + PATIENCE_MS;
    while (underWay > 0 && performance.now() < deadline) await sleep(CHECK_EVERY_MS);
  });
}
