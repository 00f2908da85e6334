import { z } from 'zod';
import { parseInput, route, type App } from '../http';
import { prefers } from '../http/prefers';
import { forgetDevice, listDevices, registerDevice } from '../notifications/devices';
import { listNotifications, markNotificationsRead } from '../notifications/notifications';
import { loadVisibleRecord } from '../records/stored-record';
import { LiveHub } from './live-hub';

const resumeHeader = z.object({ 'last-event-id': z.coerce.number().int().min(0).optional() });

export async function liveRoutes(app: App): Promise<void> {
  const { services } = app;
  await streamRoutes(app);

  route(app, 'GET /notifications', ({ caller, query }) => listNotifications(caller, query));
  route(app, 'POST /notifications/read', ({ caller, body }) => markNotificationsRead(services, caller, body?.recordId));

  route(app, 'GET /devices', ({ caller }) => listDevices(services, caller));
  route(app, 'POST /devices', ({ caller, body }) => registerDevice(services, caller, body));
  route(app, 'DELETE /devices/:pushId', ({ caller, params }) => forgetDevice(services, caller, params.pushId));
}

async function streamRoutes(app: App): Promise<void> {
  const { services } = app;
  const hub = new LiveHub(services, app.log);
  const unsubscribe = await services.store.broadcast.subscribe(hub);
  app.addHook('preClose', async () => {
    unsubscribe();
    await hub.close();
  });

  route(app, 'GET /events', ({ caller, request, reply }) =>
    hub.followUser(reply, caller, {
      withDrafts: prefers(request, 'draft-events'),
      withLists: prefers(request, 'list-updates'),
      withReads: prefers(request, 'read-events'),
    }),
  );
  route(app, 'GET /records/:id/events', async ({ caller, params, request, reply }) => {
    const { flow } = await loadVisibleRecord(services, caller.db, caller, params.id);
    const { 'last-event-id': lastEventId = Infinity } = parseInput(resumeHeader, request.headers);
    // An id from beyond the end, as after a restore from backup, must not mute the events to come.
    hub.followRecord(reply, caller, flow.id, Math.min(lastEventId, flow.version));
  });
}
