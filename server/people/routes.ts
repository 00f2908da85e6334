import { listRoles, reviewSetup } from '@form-approval/core';
import type { ListedUser } from '@form-approval/core/api';
import { route, type App } from '../http';
import { addUser } from './add-user';
import { requirePerson } from './change-people';
import { inviteAgain, inviteAllWaiting, revokeInvitation } from './invite';
import { asListed, listDepartments, listUsers } from './list-people';
import { addDepartment, updateDepartment } from './save-department';
import { updateUser } from './update-user';

export function peopleRoutes(app: App): void {
  const { services } = app;

  route(app, 'GET /departments', ({ caller }) => ({ items: listDepartments(caller.directory), nextCursor: null }));
  route(app, 'POST /departments', ({ caller, body }) => addDepartment(services, caller, body));
  route(app, 'PATCH /departments/:id', ({ caller, params, body }) =>
    updateDepartment(services, caller, params.id, body),
  );

  route(app, 'GET /users', ({ caller, query }) => listUsers(caller, query));
  route(app, 'GET /users/:id', async ({ caller, params }) => {
    const [person] = await asListed(caller, [requirePerson(caller.directory, params.id)]);
    return person as ListedUser;
  });
  route(app, 'POST /users', ({ caller, body }) => addUser(services, caller, body));
  route(app, 'PATCH /users/:id', ({ caller, params, body }) => updateUser(services, caller, params.id, body));

  route(app, 'POST /users/:id/invitation', ({ caller, params }) => inviteAgain(services, caller, params.id));
  route(app, 'DELETE /users/:id/invitation', ({ caller, params }) => revokeInvitation(services, caller, params.id));
  route(app, 'POST /invitations', async ({ caller }) => ({ invitations: await inviteAllWaiting(services, caller) }));

  route(app, 'GET /roles', ({ caller }) => ({ items: listRoles(caller.directory), nextCursor: null }));
  route(app, 'GET /setup', ({ caller }) => reviewSetup(caller.directory));
}
