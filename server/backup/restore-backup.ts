import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@form-approval/core';
import { copyDatabase, openStore, type UnscopedDb } from '../db';
import type { Services } from '../services';
import { copyMissingFiles } from './copy-files';
import { BACKUP_DATABASE, BACKUP_FILES } from './layout';

export function requireBackup(folder: string): void {
  if (![BACKUP_DATABASE, BACKUP_FILES].every((name) => existsSync(join(folder, name)))) {
    throw new Refusal(
      'not_found',
      `${folder} is not a finished backup, which has ${BACKUP_DATABASE} and ${BACKUP_FILES}.`,
    );
  }
}

/** Loads a backup of this version or an older one. The rows arrive in one transaction, after the files. */
export async function restoreBackup({ store, filesFolder }: Services, folder: string): Promise<void> {
  await refuseUnlessEmpty(store.unscoped);

  // Opening a database migrates it, and the backup itself must stay as it is.
  const scratch = await mkdtemp(join(dirname(filesFolder), 'restoring-'));
  try {
    const file = join(scratch, BACKUP_DATABASE);
    await copyFile(join(folder, BACKUP_DATABASE), file);
    await chmod(file, 0o600);
    const backup = await openStore({ kind: 'sqlite', file });
    await copyMissingFiles(join(folder, BACKUP_FILES), filesFolder);
    await store
      .writeUnscoped(async (target) => {
        await refuseUnlessEmpty(target);
        // A server that ran on the empty database has left its recurring jobs there.
        await target.deleteFrom('jobs').execute();
        await copyDatabase(backup.unscoped, target);
      })
      .finally(() => backup.close());
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function refuseUnlessEmpty(db: UnscopedDb): Promise<void> {
  if (await db.selectFrom('companies').select('code').limit(1).executeTakeFirst()) {
    throw new Refusal(
      'conflict',
      'This database already has companies, and a restore never overwrites. Give a new --data folder or an empty database.',
    );
  }
}
