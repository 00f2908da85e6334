import { route, type App } from '../http';
import { findCompany } from './find-company';

export function companyRoutes(app: App): void {
  route(app, 'POST /company/check', (call) =>
    app.rateLimits.guardGuessing(
      call,
      async () => ({ active: (await findCompany(app.services, call.body.code))?.status === 'active' }),
      ({ active }) => !active,
    ),
  );
}
