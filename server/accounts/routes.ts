import { route, type App } from '../http';
import { changePassword } from './change-password';
import { refuseCommonPassword } from './passwords';
import { describeMe, updateMe } from './profile';
import { register } from './register';
import { signIn } from './sign-in';
import { endSessionByHash, signOut, signOutOthers } from './sign-out';

export function accountRoutes(app: App): void {
  const { services, rateLimits } = app;

  route(app, 'POST /auth/register', async (call) => {
    await refuseCommonPassword('password', call.body.password);
    return rateLimits.guardSignIn(call, () => register(services, call.body));
  });
  route(app, 'POST /auth/login', (call) => rateLimits.guardSignIn(call, () => signIn(services, call.body)));
  route(app, 'POST /auth/logout', ({ caller }) => signOut(services, caller));
  route(app, 'POST /auth/end-session', ({ body }) => endSessionByHash(services, body.tokenSha256));
  route(app, 'POST /auth/logout-others', ({ caller }) => signOutOthers(services, caller));
  route(app, 'POST /auth/password', ({ caller, body }) => changePassword(services, caller, body));
  route(app, 'GET /me', ({ caller }) => describeMe(services, caller));
  route(app, 'PATCH /me', ({ caller, body }) => updateMe(services, caller, body));
}
