import { milliseconds } from 'date-fns/milliseconds';
import { sql } from 'kysely';
import { pathOfFile, removeFile } from '../file-store/files';
import { forgetStray, releaseAttachments } from '../file-store/stray-files';
import { findRecord } from '../records/stored-record';
import type { Services } from '../services';

const GRACE_MS = milliseconds({ days: 1 });

/** Removes uploads that no save has named within a day, and the files that a crash left behind. */
export async function sweepAttachments(services: Services, asOf: Date): Promise<void> {
  const cutoff = new Date(asOf.getTime() - GRACE_MS).toISOString();
  await releaseUnheld(services, cutoff);
  await removeStrays(services, cutoff);
}

async function releaseUnheld(services: Services, cutoff: string): Promise<void> {
  const { store } = services;
  const records = await store.unscoped
    .selectFrom('attachments')
    .select(['companyId', 'recordId'])
    .where('heldBy', '=', sql.lit('nothing'))
    .where('createdAt', '<', cutoff)
    .execute();
  for (const { companyId, recordId } of records) {
    await store.write(companyId, async (tx) => {
      // The record's lock keeps out a save that would name them just now.
      await findRecord(services, tx, recordId);
      const unheld = await tx
        .selectFrom('attachments')
        .select(['id', 'storedAs'])
        .where('recordId', '=', recordId)
        .where('heldBy', '=', 'nothing')
        .where('createdAt', '<', cutoff)
        .execute();
      await releaseAttachments(services, tx, unheld);
    });
  }
}

async function removeStrays(services: Services, cutoff: string): Promise<void> {
  const { store } = services;
  const strays = await store.unscoped.selectFrom('strayFiles').selectAll().where('since', '<', cutoff).execute();
  for (const { companyId, storedAs } of strays) {
    await removeFile(pathOfFile(services, companyId, storedAs));
    await store.write(companyId, (tx) => tx.executeQuery(forgetStray(tx, storedAs)));
  }
}
