import { newestFirst } from '../db/newest-first';
import { route, type App } from '../http';

export function auditRoutes(app: App): void {
  route(app, 'GET /audit', ({ caller, query }) =>
    newestFirst(caller.db.selectFrom('auditEntries').selectAll(), query, ({ id, at, type, summary, actorId }) => ({
      id,
      at,
      type,
      summary,
      actor: actorId ? caller.directory.refTo(actorId) : undefined,
    })),
  );
}
