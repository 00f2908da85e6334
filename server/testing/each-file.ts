// Runs before every test file. The files of one worker share their modules, so each must leave nothing behind.
import { afterAll, vi } from 'vitest';
import { cleanUpAfterFile } from './test-location';

afterAll(async () => {
  await cleanUpAfterFile();
  vi.useRealTimers();
});
