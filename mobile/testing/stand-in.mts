// The real server with nothing kept, in a process of its own that ends with Jest's.
import { parseArgs } from 'node:util';

import { temporaryFolder } from '../../e2e/support/temporary';
import { buildServer } from '../../server/build-server';
import { createCompany, setCompanyStatus } from '../../server/companies';
import { openStore } from '../../server/db';
import { createServices } from '../../server/services';

const services = createServices({ store: await openStore({ kind: 'memory' }), filesFolder: temporaryFolder() });
const app = await buildServer(services, { logLevel: 'error', rateLimit: 0, checkReplies: true, keepAliveTimeout: 0 });

// The command line cannot reach a database in another process's memory, so the provider's commands arrive here.
app.post('/provider', async (request) => {
  const text = { type: 'string' } as const;
  const options = { name: text, 'admin-email': text, 'time-zone': text, currency: text };
  const { values, positionals } = parseArgs({ args: request.body as string[], options, strict: false });
  const [, verb, code] = positionals;
  if (verb !== 'create') return setCompanyStatus(services, code, verb === 'suspend' ? 'suspended' : 'active');
  const { name, 'admin-email': adminEmail, 'time-zone': timeZone, currency } = values as Record<string, string>;
  const { company, invitationCode } = await createCompany(services, { name, adminEmail, timeZone, currency });
  return { code: company.code, invitationCode };
});

process.once('disconnect', () => process.exit());
process.send!(await app.listen({ host: '127.0.0.1', port: 0 }));
