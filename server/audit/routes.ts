import { newestFirst } from '../db/newest-first';
import type { AuditEntryRow } from '../db/tables/accounts';
import { route, type App } from '../http';
import { describeFact, type AuditFact } from './wording';

export function auditRoutes(app: App): void {
  route(app, 'GET /audit', ({ caller, query }) =>
    newestFirst(caller.db.selectFrom('auditEntries').selectAll(), query, (row) => ({
      id: row.id,
      at: row.at,
      type: row.type,
      ...contentOf(row),
      actor: row.actorId ? caller.directory.refTo(row.actorId) : undefined,
    })),
  );
}

function contentOf(row: AuditEntryRow): { summary: string; data?: Record<string, unknown> } {
  if (row.data === null) return { summary: row.summary };
  const data = JSON.parse(row.data) as Record<string, unknown>;
  return { summary: describeFact({ type: row.type, data } as AuditFact), data };
}
