import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@form-approval/core';
import { copyDatabase, openStore, type UnscopedDb } from '../db';
import type { Services } from '../services';
import { copyMissingFiles } from './copy-files';
import { BACKUP_DATABASE, BACKUP_FILES } from './layout';
import { describeMissingFiles, findMissingFiles, type OnMissingFiles } from './missing-files';

interface RestoreOptions {
  onMissingFiles: OnMissingFiles;
  /** Hears how the upgrade of an older backup is going. */
  report: (line: string) => void;
}

export function requireBackup(folder: string): void {
  if (![BACKUP_DATABASE, BACKUP_FILES].every((name) => existsSync(join(folder, name)))) {
    throw new Refusal(
      'not_found',
      `${folder} is not a finished backup, which has ${BACKUP_DATABASE} and ${BACKUP_FILES}.`,
    );
  }
}

/** Loads a backup of this version or an older one. The rows arrive in one transaction, after the files. */
export async function restoreBackup(
  { store, filesFolder }: Services,
  folder: string,
  { onMissingFiles, report }: RestoreOptions,
): Promise<void> {
  await refuseUnlessEmpty(store.unscoped);

  // Opening a database migrates it, and the backup itself must stay as it is.
  const scratch = await mkdtemp(join(dirname(filesFolder), 'restoring-'));
  try {
    const file = join(scratch, BACKUP_DATABASE);
    await copyFile(join(folder, BACKUP_DATABASE), file);
    await chmod(file, 0o600);
    const backup = await openStore({ kind: 'sqlite', file }, { report });
    try {
      const files = join(folder, BACKUP_FILES);
      const missing = await findMissingFiles(backup.unscoped, files);
      if (missing.length > 0) onMissingFiles(describeMissingFiles(missing, files));
      await copyMissingFiles(files, filesFolder);
      await store.writeUnscoped((target) => loadRows(backup.unscoped, target));
    } finally {
      await backup.close();
    }
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function loadRows(backup: UnscopedDb, target: UnscopedDb): Promise<void> {
  await refuseUnlessEmpty(target);
  // A server that ran on the empty database has left its recurring jobs there.
  await target.deleteFrom('jobs').execute();
  await copyDatabase(backup, target);
}

async function refuseUnlessEmpty(db: UnscopedDb): Promise<void> {
  if (await db.selectFrom('companies').select('code').limit(1).executeTakeFirst()) {
    throw new Refusal(
      'conflict',
      'This database already has companies, and a restore never overwrites. Give a new --data folder or an empty database.',
    );
  }
}
