import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  // Each worker runs a server and a browser.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tour', testDir: 'e2e/tour' },
    { name: 'app', testDir: 'e2e', testMatch: /e2e[\\/][^\\/]+\.spec\.ts$/ },
    { name: 'operations', testDir: 'e2e/operations' },
    { name: 'webkit', testDir: 'e2e/webkit' },
    { name: 'cluster', testDir: 'e2e/cluster' },
  ],
});
