import { defineConfig } from 'vitest/config';

// Loading the server afresh for each file would take longer than its tests do.
const shared = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };
const server = { ...shared, include: ['server/**/*.test.ts'], setupFiles: 'server/testing/each-file.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', ...shared, include: ['core/**/*.test.ts'] } },
      { test: { name: 'catalog', ...shared, include: ['catalog/**/*.test.ts'] } },
      { test: { name: 'scripts', ...shared, include: ['scripts/**/*.test.ts'] } },
      { test: { name: 'server-sqlite', ...server } },
      { test: { name: 'server-postgres', ...server, globalSetup: 'server/testing/postgres-setup.ts' } },
    ],
  },
});
