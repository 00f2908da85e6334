import { randomUUID } from 'node:crypto';
import { addComment, decide, markViewed, notFound, passTask, remind, withdraw } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import contentDisposition from 'content-disposition';
import { route, type App } from '../http';
import type { Caller } from '../sessions/authenticate';
import { actOnRecord, type Action } from './act-on-record';
import { deleteDraft } from './delete-draft';
import { estimateFor } from './estimate';
import { countExport, exportRecords } from './export/export-records';
import { countRecords, listRecords } from './lists/list-records';
import { listWaiting } from './lists/list-waiting';
import { commentsOf, presentRecord } from './present-record';
import { previewRoute } from './preview-route';
import { reassignRecord } from './reassign-record';
import { saveRecord } from './save-record';
import { loadVisibleRecord } from './stored-record';
import { submitRecord } from './submit-record';

export function recordRoutes(app: App): void {
  listRoutes(app);
  applicantRoutes(app);
  actionRoutes(app);
}

function listRoutes(app: App): void {
  const { services } = app;
  route(app, 'GET /records', ({ caller, query }) => listRecords(services, caller, query));
  route(app, 'GET /records/counts', ({ caller }) => countRecords(caller));
  route(app, 'GET /records/waiting', ({ caller, query }) => listWaiting(services, caller, query));
  route(app, 'GET /records/export', async ({ caller, query, reply }) => {
    const { fileName, csv } = await exportRecords(services, caller, query);
    void reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', contentDisposition(fileName.replace(/[/\\]/g, '-')));
    return csv;
  });
  route(app, 'GET /records/export/count', ({ caller, query }) => countExport(services, caller, query));
  route(app, 'GET /records/:id', async ({ caller, params }) =>
    presentRecord(services, caller, await loadVisibleRecord(services, caller.db, caller, params.id)),
  );
  route(app, 'GET /records/:id/estimate', async ({ caller, params }) =>
    estimateFor(caller.db, (await loadVisibleRecord(services, caller.db, caller, params.id)).template.id),
  );
}

function applicantRoutes(app: App): void {
  const { services } = app;
  route(app, 'POST /templates/:id/route-preview', ({ caller, params, body }) =>
    previewRoute(services, caller, params.id, body),
  );
  route(app, 'POST /records', async ({ caller, body }) =>
    presentRecord(services, caller, await saveRecord(services, caller, body)),
  );
  route(app, 'POST /records/:id/submit', async ({ caller, params, body }) =>
    presentRecord(services, caller, await submitRecord(services, caller, params.id, body)),
  );
  route(app, 'DELETE /records/:id', ({ caller, params }) => deleteDraft(services, caller, params.id));
}

function actionRoutes(app: App): void {
  const { services } = app;
  const act = async (caller: Caller, id: string, action: Action): Promise<FormRecord> =>
    presentRecord(services, caller, await actOnRecord(services, caller, id, action));

  route(app, 'POST /records/:id/decision', ({ caller, params, body }) =>
    act(caller, params.id, (flow, context) => decide(flow, { ...body, actorId: caller.user.id }, context)),
  );
  route(app, 'POST /records/:id/pass', ({ caller, params, body }) =>
    act(caller, params.id, (flow, context) => passTask(flow, { ...body, actorId: caller.user.id }, context)),
  );
  route(app, 'POST /records/:id/withdraw', ({ caller, params }) =>
    act(caller, params.id, (flow, context) => withdraw(flow, caller.user.id, context)),
  );
  route(app, 'POST /records/:id/remind', ({ caller, params }) =>
    act(caller, params.id, (flow, context) => remind(flow, caller.user.id, context)),
  );
  route(app, 'POST /records/:id/view', ({ caller, params }) =>
    act(caller, params.id, (flow, context) => markViewed(flow, caller.user.id, context)),
  );
  route(app, 'POST /records/:id/reassign', ({ caller, params, body }) =>
    reassignRecord(services, caller, params.id, body),
  );
  route(app, 'POST /records/:id/comments', async ({ caller, params, body: { id = randomUUID(), body } }) => {
    const { flow } = await actOnRecord(services, caller, params.id, (before, context) =>
      addComment(before, { actorId: caller.user.id, commentId: id, body }, context),
    );
    const comment = commentsOf(flow).find((candidate) => candidate.id === id);
    if (!comment) throw notFound('comment');
    return comment;
  });
}
