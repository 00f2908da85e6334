import { route, type App } from '../../http';
import { findLastAnswers } from './last-answers';
import { warnOfRecord, warnOfValues } from './warnings';

/** What earlier forms say about the one at hand. */
export function earlierFormRoutes(app: App): void {
  const { services } = app;
  route(app, 'GET /templates/:id/last-answers', ({ caller, params }) => findLastAnswers(services, caller, params.id));
  route(app, 'POST /templates/:id/warnings', async ({ caller, params, body }) => ({
    warnings: await warnOfValues(services, caller, params.id, body),
  }));
  route(app, 'GET /records/:id/warnings', async ({ caller, params }) => ({
    warnings: await warnOfRecord(services, caller, params.id),
  }));
}
