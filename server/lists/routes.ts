import { route, type App } from '../http';
import { withSpreadsheet } from '../spreadsheets/receive-spreadsheet';
import { deleteList } from './delete-list';
import { listSummaries, loadList } from './find-lists';
import { saveList } from './save-list';

export function listRoutes(app: App): void {
  const { services } = app;

  route(app, 'GET /lists', async ({ caller }) => ({ items: await listSummaries(caller.db), nextCursor: null }));
  route(app, 'GET /lists/:id', ({ caller, params }) => loadList(caller.db, params.id));
  route(app, 'PUT /lists/:id', ({ caller, params, body }) => saveList(services, caller, params.id, body));
  route(app, 'DELETE /lists/:id', ({ caller, params }) => deleteList(services, caller, params.id));

  // The readers load when first used, which keeps their libraries out of the server's start.
  route(app, 'POST /lists/read-file', ({ caller, request }) =>
    withSpreadsheet(request, caller.company.id, async (file) => (await import('./read-sheets')).readFileSheets(file)),
  );
  route(app, 'POST /lists/read-text', async ({ body }) => (await import('./read-sheets')).readPastedSheet(body.text));
}
