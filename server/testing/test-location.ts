import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import type { StoreLocation } from '../db';
import { createDatabase } from './postgres-cluster';

const cleanups: (() => unknown)[] = [];

export async function cleanUpAfterFile(): Promise<void> {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
}

export function afterThisFile(cleanUp: () => unknown): void {
  cleanups.push(cleanUp);
}

export const onPostgres = inject('postgresUrl') !== undefined;

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'form-approval-test-'));
  afterThisFile(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database of the kind that this test project runs on. */
export async function testLocation(): Promise<StoreLocation> {
  const clusterUrl = inject('postgresUrl');
  return clusterUrl
    ? { kind: 'postgres', url: await createDatabase(clusterUrl) }
    : { kind: 'sqlite', file: join(temporaryFolder(), 'test.sqlite') };
}
