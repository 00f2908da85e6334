import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { App } from './route';

/** Runs a job again and again while the server is up. Every process runs it, so it must be safe to repeat. */
export function runEvery(period: Duration, app: App, name: string, job: () => Promise<void>): void {
  const run = (): void => void job().catch((error: unknown) => app.log.error({ err: error }, `${name} failed`));
  const timer = setInterval(run, milliseconds(period)).unref();
  app.addHook('onClose', () => clearInterval(timer));
}

export function runHourly(app: App, name: string, job: () => Promise<void>): void {
  runEvery({ hours: 1 }, app, name, job);
}
