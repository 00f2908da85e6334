import { defineConfig } from 'vitest/config';

const server = { include: ['server/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'catalog', include: ['catalog/**/*.test.ts'] } },
      { test: { name: 'server-sqlite', ...server } },
      { test: { name: 'server-postgres', ...server, globalSetup: 'server/testing/postgres-setup.ts' } },
    ],
  },
});
