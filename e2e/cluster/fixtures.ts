import { Client } from '../../server/testing/client';
import { createDatabase, startPostgresCluster, type PostgresCluster } from '../../server/testing/postgres-cluster';
import { test as base, createCompany, temporaryFolder, type Server } from '../support';
import { startNginx } from '../support/nginx';

interface Cluster {
  /** nginx, which hands calls to the servers in turn. */
  url: string;
  servers: Server[];
  databaseUrl: string;
}

export const test = base.extend<{ cluster: Cluster }, { postgres: PostgresCluster }>({
  postgres: [
    async ({}, use) => {
      const postgres = await startPostgresCluster();
      await use(postgres);
      postgres.destroy();
    },
    { scope: 'worker' },
  ],

  // The two start together on an empty database, so each test also shows that they migrate it once.
  async cluster({ postgres, startServer }, use) {
    const databaseUrl = await createDatabase(postgres.url);
    const options = { databaseUrl, data: temporaryFolder(), args: ['--behind-proxy'] };
    const servers = await Promise.all([startServer(options), startServer(options)]);
    const nginx = await startNginx(servers);
    await use({ url: nginx.url, servers, databaseUrl });
    await nginx.stop();
  },

  /** Its people call through nginx. */
  company: async ({ cluster: { url, servers } }, use) =>
    use(await createCompany({ url, api: new Client(url), cli: (...args) => servers[0].cli(...args) })),
});
