import { addApprover, passTask, remind, removeApprover, setAside, withdraw } from '@form-approval/core';
import type { FormRecord, RecordExtent } from '@form-approval/core/api';
import contentDisposition from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import { route, type App } from '../http';
import { prefers } from '../http/prefers';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { actOnRecord, type Action } from './act-on-record';
import { decideRecord } from './decide-record';
import { deleteDraft } from './delete-draft';
import { estimateFor } from './estimate';
import { countExport, exportRecords } from './export/export-records';
import { countRecords } from './lists/count-records';
import { listRecords } from './lists/list-records';
import { listWaiting } from './lists/list-waiting';
import { presentRecord } from './present-record';
import { previewRoute } from './preview-route';
import { reassignRecord } from './reassign-record';
import { listRelated } from './related/list-related';
import { saveRecord } from './save-record';
import { commentOnRecord, viewRecord } from './side-actions';
import { loadVisibleRecord, type StoredRecord } from './stored-record';
import { submitRecord } from './submit-record';
import { tryRoute } from './try-route';

interface RecordCall {
  services: Services;
  caller: Caller;
  request: FastifyRequest;
}

/** Every call that answers with a record does so through this, so that each can be asked for a brief one. */
function present(
  { services, caller, request }: RecordCall,
  record: StoredRecord,
  extent: RecordExtent = {},
): Promise<FormRecord> {
  return presentRecord(services, caller, record, prefers(request, 'brief-records') ? extent : undefined);
}

async function act(call: RecordCall & { params: { id: string } }, action: Action): Promise<FormRecord> {
  return present(call, await actOnRecord(call.services, call.caller, call.params.id, action));
}

export function recordRoutes(app: App): void {
  listRoutes(app);
  applicantRoutes(app);
  actionRoutes(app);
}

function listRoutes(app: App): void {
  const { services } = app;
  route(app, 'GET /records', ({ caller, query }) => listRecords(services, caller, query));
  route(app, 'GET /records/counts', async ({ caller: { db, user } }) => (await countRecords(db, [user.id]))(user.id));
  route(app, 'GET /records/waiting', ({ caller, query }) => listWaiting(services, caller, query));
  route(app, 'GET /records/export', async ({ caller, query, reply }) => {
    const { fileName, mime, content } = await exportRecords(services, caller, query);
    void reply.type(mime).header('content-disposition', contentDisposition(fileName.replace(/[/\\]/g, '-')));
    return content;
  });
  route(app, 'GET /records/export/count', ({ caller, query }) => countExport(services, caller, query));
  route(app, 'GET /records/:id', async (call) =>
    present(call, await loadVisibleRecord(services, call.caller.db, call.caller, call.params.id), call.query),
  );
  route(app, 'GET /records/:id/related', ({ caller, params }) => listRelated(services, caller, params.id));
  route(app, 'GET /records/:id/estimate', async ({ caller, params }) =>
    estimateFor(caller.db, (await loadVisibleRecord(services, caller.db, caller, params.id)).template.id),
  );
}

function applicantRoutes(app: App): void {
  const { services } = app;
  route(app, 'POST /templates/:id/route-preview', ({ caller, params, body }) =>
    previewRoute(services, caller, params.id, body),
  );
  route(app, 'POST /templates/try-route', ({ caller, body }) => tryRoute(services, caller, body));
  route(app, 'POST /records', async (call) => present(call, await saveRecord(services, call.caller, call.body)));
  route(app, 'POST /records/:id/submit', async (call) =>
    present(call, await submitRecord(services, call.caller, call.params.id, call.body)),
  );
  route(app, 'DELETE /records/:id', ({ caller, params }) => deleteDraft(services, caller, params.id));
}

function actionRoutes(app: App): void {
  const { services } = app;
  route(app, 'POST /records/:id/decision', async (call) =>
    present(call, await decideRecord(services, call.caller, call.params.id, call.body)),
  );
  route(app, 'POST /records/:id/pass', (call) =>
    act(call, (flow, context) => passTask(flow, { ...call.body, actorId: call.caller.user.id }, context)),
  );
  route(app, 'POST /records/:id/add-approver', (call) =>
    act(call, (flow, context) => addApprover(flow, { ...call.body, actorId: call.caller.user.id }, context)),
  );
  route(app, 'POST /records/:id/remove-approver', (call) =>
    act(call, (flow, context) => removeApprover(flow, { ...call.body, actorId: call.caller.user.id }, context)),
  );
  route(app, 'POST /records/:id/set-aside', (call) =>
    act(call, (flow, context) => setAside(flow, call.caller.user.id, context)),
  );
  route(app, 'POST /records/:id/withdraw', (call) =>
    act(call, (flow, context) => withdraw(flow, call.caller.user.id, context)),
  );
  route(app, 'POST /records/:id/remind', (call) =>
    act(call, (flow, context) => remind(flow, call.caller.user.id, context)),
  );
  route(app, 'POST /records/:id/view', async (call) =>
    present(call, await viewRecord(services, call.caller, call.params.id)),
  );
  route(app, 'POST /records/:id/reassign', ({ caller, params, body }) =>
    reassignRecord(services, caller, params.id, body),
  );
  route(app, 'POST /records/:id/comments', ({ caller, params, body }) =>
    commentOnRecord(services, caller, params.id, body),
  );
}
