import { milliseconds } from 'date-fns/milliseconds';
import type { App } from './route';

/** Runs a tidying job each hour while the server is up. Every process runs it, so it must be safe to repeat. */
export function runHourly(app: App, name: string, job: () => Promise<void>): void {
  const run = (): void => void job().catch((error: unknown) => app.log.error({ err: error }, `${name} failed`));
  const timer = setInterval(run, milliseconds({ hours: 1 })).unref();
  app.addHook('onClose', () => clearInterval(timer));
}
