import { route, type App } from '../http';
import { findCompany } from './find-company';
import { listSettingChoices } from './setting-choices';
import { updateCompany } from './update-company';

export function companyRoutes(app: App): void {
  route(app, 'POST /company/check', (call) =>
    app.rateLimits.guardGuessing(
      call,
      async () => ({ active: (await findCompany(app.services, call.body.code))?.status === 'active' }),
      ({ active }) => !active,
    ),
  );
  route(app, 'PATCH /company', ({ caller, body }) => updateCompany(app.services, caller, body));
  route(app, 'GET /company/choices', listSettingChoices);
}
