import { isAdmin, Refusal } from '@form-approval/core';
import type { Page } from '@form-approval/core/api';
import { route, type App } from '../http';
import { deleteTemplate } from './delete-template';
import { getTemplate, listBrowsable, listUsable, sortByName } from './find-templates';
import { publishTemplate, retireTemplate } from './publish-template';
import { saveTemplate } from './save-template';
import { listWorkingCopies, loadWorkingCopy } from './working-copy';

function onePage<T extends { name: string }>(templates: T[]): Page<T> {
  return { items: sortByName(templates), nextCursor: null };
}

export function templateRoutes(app: App): void {
  const { services } = app;

  route(app, 'GET /templates', async ({ caller, query }) => {
    if (query.manage !== 'true') return onePage(await listUsable(services, caller));
    if (!isAdmin(caller.user)) throw new Refusal('forbidden', 'Only an administrator can manage templates.');
    return onePage(await listWorkingCopies(services, caller.db));
  });
  route(app, 'GET /templates/browsable', async ({ caller }) => {
    const templates = await listBrowsable(services, caller);
    return onePage(templates.map(({ id, name, category, icon }) => ({ id, name, category, icon })));
  });
  route(app, 'GET /templates/:id', ({ caller, params }) => getTemplate(services, caller, params.id));
  route(app, 'GET /templates/:id/working-copy', ({ caller, params }) =>
    loadWorkingCopy(services, caller.db, params.id),
  );
  route(app, 'PUT /templates/:id', ({ caller, params, body }) => saveTemplate(services, caller, params.id, body));
  route(app, 'DELETE /templates/:id', ({ caller, params }) => deleteTemplate(services, caller, params.id));
  route(app, 'POST /templates/:id/publish', ({ caller, params, body }) =>
    publishTemplate(services, caller, params.id, body),
  );
  route(app, 'POST /templates/:id/retire', ({ caller, params }) => retireTemplate(services, caller, params.id));
}
