import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { chromiumOptions, openAppIn, type AppOptions } from './browser';
import { createCompany, type Credentials, type TestCompany } from './company';
import { watchForFaults } from './page-faults';
import { startServer, type Server, type ServerOptions } from './server';

interface TestFixtures {
  /** The built server over TLS. A worker's tests share it in turn, so a test may stop and start it. */
  server: Server;
  /** A new customer with an admin, an employee, a manager and a finance approver. */
  company: TestCompany;
  /** Opens the app in its own browser context, signed in, or freshly installed for `null`. */
  openApp: (person: Credentials | null, options?: AppOptions) => Promise<Page>;
  /** Starts another server, which stops when the test ends. */
  startServer: (options?: ServerOptions) => Promise<Server>;
}

export const test = base.extend<TestFixtures, { workerServer: Server }>({
  launchOptions: [async ({}, use) => use(await chromiumOptions()), { scope: 'worker' }],

  workerServer: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use, testInfo) {
    await workerServer.start();
    await use(workerServer);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: workerServer.output.slice(-5000) });
    }
  },

  company: async ({ server }, use) => use(await createCompany(server)),

  async startServer({}, use) {
    const servers: Server[] = [];
    await use(async (options) => {
      const server = await startServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },

  async openApp({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use((person, options) =>
      openAppIn(browser, options?.baseURL ?? server.url, person, {
        ...options,
        async prepare(page) {
          contexts.push(page.context());
          await watchForFaults(page.context(), (fault) => faults.push(fault));
          await options?.prepare?.(page);
        },
      }),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors and policy violations in the app').toEqual([]);
  },
});
