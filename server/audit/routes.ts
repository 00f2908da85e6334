import { route, type App } from '../http';

export function auditRoutes(app: App): void {
  route(app, 'GET /audit', async ({ caller, query: { cursor, limit } }) => {
    const newestFirst = caller.db
      .selectFrom('auditEntries')
      .selectAll()
      .orderBy('id', 'desc')
      .limit(limit + 1);
    const rows = await (cursor ? newestFirst.where('id', '<', cursor) : newestFirst).execute();
    const items = rows.slice(0, limit).map(({ id, at, type, summary, actorId }) => ({
      id,
      at,
      type,
      summary,
      actor: actorId ? caller.directory.refTo(actorId) : undefined,
    }));
    return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
  });
}
