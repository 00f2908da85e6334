import type { Compilable } from 'kysely';
import type { Tx } from '../db';
import type { AttachmentRow } from '../db/tables/attachments';
import type { Services } from '../services';
import { pathOfFile, removeFile } from './files';

// A file is noted as stray before it is written and before it is removed. So whatever a crash leaves behind is on
// record, and the sweep never has to guess which files in the folder are unwanted.

export function noteStray(tx: Tx, storedNames: readonly string[], now: Date): Compilable {
  return tx.insertInto('strayFiles').values(storedNames.map((storedAs) => ({ storedAs, since: now.toISOString() })));
}

export function forgetStray(tx: Tx, storedAs: string): Compilable {
  return tx.deleteFrom('strayFiles').where('storedAs', '=', storedAs);
}

/** Deletes attachments, and their files once that has committed. */
export async function releaseAttachments(
  services: Services,
  tx: Tx,
  rows: readonly Pick<AttachmentRow, 'id' | 'storedAs'>[],
): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  const storedNames = rows.map(({ storedAs }) => storedAs);
  await tx.deleteFrom('attachments').where(tx.isAmong('id', ids)).execute();
  await tx.inBatches(storedNames, (batch) => noteStray(tx, batch, services.clock()));
  tx.afterCommit(() => void discardFiles(services, tx.companyId, storedNames));
}

/** Never fails: a file that cannot be removed now is still noted as stray, and the sweep tries again. */
export async function discardFiles(
  services: Services,
  companyId: string,
  storedNames: readonly string[],
): Promise<void> {
  await Promise.allSettled(storedNames.map((storedAs) => removeFile(pathOfFile(services, companyId, storedAs))));
}
