import { route, type App } from '../http';
import { deleteTemplate } from './delete-template';
import { getTemplate } from './find-templates';
import { listBrowseChoices, listSummaries, listTemplates } from './list-templates';
import { publishTemplate, retireTemplate } from './publish-template';
import { saveTemplate } from './save-template';
import { loadWorkingCopy } from './working-copy';

export function templateRoutes(app: App): void {
  const { services } = app;

  route(app, 'GET /templates', ({ caller, query }) => listTemplates(services, caller, query));
  route(app, 'GET /templates/summaries', ({ caller, query }) => listSummaries(services, caller, query));
  route(app, 'GET /templates/browsable', ({ caller }) => listBrowseChoices(services, caller));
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
