import { statSync } from 'node:fs';
import { join } from 'node:path';
import { countOf } from '@form-approval/core';
import type { Kysely } from 'kysely';
import type { UnscopedDb } from '../db';
import type { PlainTables } from '../db/bulk-sql';
import { pagesOf } from '../db/pages';
import { pathOfFile } from '../file-store/files';

const MOST_NAMED = 20;
const COLUMNS = ['companyId', 'id', 'storedAs', 'fileName', 'recordId'] as const;

export type StoredFile = Record<(typeof COLUMNS)[number], string>;

/** It throws to refuse the backup or the restore, which then leaves nothing behind. */
export type OnMissingFiles = (description: string) => void;

/** The attachments whose file is not in the folder, or has another size than it was stored with. */
export async function findMissingFiles(db: UnscopedDb, folder: string): Promise<StoredFile[]> {
  const attachments = (db as unknown as Kysely<PlainTables>)
    .selectFrom('attachments')
    .select([...COLUMNS, 'sizeBytes']);
  const missing: StoredFile[] = [];
  for await (const page of pagesOf(attachments, ['companyId', 'id'])) {
    for (const file of page as (StoredFile & { sizeBytes: number })[]) {
      const found = statSync(pathOfFile({ filesFolder: folder }, file.companyId, file.storedAs), {
        throwIfNoEntry: false,
      });
      if (found?.size !== file.sizeBytes) missing.push(file);
    }
  }
  return missing;
}

export function describeMissingFiles(missing: StoredFile[], folder: string): string {
  const lines = missing
    .slice(0, MOST_NAMED)
    .map(
      (file) => `${join(file.companyId, file.storedAs)} (${JSON.stringify(file.fileName)} of form ${file.recordId})`,
    );
  if (missing.length > MOST_NAMED) lines.push(`and ${missing.length - MOST_NAMED} more`);
  return [`${folder} has ${countOf(missing.length, 'missing or damaged file')}:`, ...lines].join('\n  ');
}
