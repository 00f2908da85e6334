import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { Refusal } from '@form-approval/core';
import { copyDatabase, openStore, type Store } from '../db';
import { syncToDisk } from '../file-store/files';
import type { Services } from '../services';
import { copyMissingFiles } from './copy-files';
import { BACKUP_DATABASE, BACKUP_FILES } from './layout';
import { describeMissingFiles, findMissingFiles, type OnMissingFiles, type StoredFile } from './missing-files';

/** Copies everything as of one moment, while servers go on writing. `folder` must be new or empty. */
export async function createBackup(services: Services, folder: string, onMissingFiles: OnMissingFiles): Promise<void> {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new Refusal('conflict', `${folder} is not empty. A backup needs a folder of its own.`);
  }
  if ((folder + sep).startsWith(services.filesFolder + sep)) {
    throw new Refusal('conflict', `${folder} is among the files that it would hold. Choose another folder.`);
  }
  await mkdir(folder, { recursive: true });

  // The database takes its name last, so a backup that was cut short is never taken for a whole one.
  const unfinished = join(folder, 'unfinished');
  try {
    await mkdir(unfinished);
    const missing = await copyInto(services, join(unfinished, BACKUP_DATABASE), join(folder, BACKUP_FILES));
    if (missing.length > 0) onMissingFiles(describeMissingFiles(missing, services.filesFolder));
    await rename(join(unfinished, BACKUP_DATABASE), join(folder, BACKUP_DATABASE));
    await rm(unfinished, { recursive: true });
    await syncToDisk(folder);
  } catch (error) {
    for (const name of readdirSync(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}

/** Gives the stored files that it could not copy. */
async function copyInto({ store, filesFolder }: Services, databaseFile: string, files: string): Promise<StoredFile[]> {
  // Files are copied on both sides of the snapshot's moment, to have those just added and those about to be deleted.
  await copyMissingFiles(filesFolder, files);
  const copy = await openStore({ kind: 'sqlite', file: databaseFile });
  try {
    await store.snapshot(async (source) => {
      // A snapshot's moment is that of its first read.
      await source.selectFrom('companies').select('code').limit(1).execute();
      await copyMissingFiles(filesFolder, files);
      await copy.writeUnscoped((target) => copyDatabase(source, target));
    });
    return await withoutDeleted(await findMissingFiles(copy.unscoped, files), store, copy);
  } finally {
    await copy.close();
  }
}

/** A file that its owner deleted during the backup is not lost, so its attachment leaves the copy too. */
async function withoutDeleted(missing: StoredFile[], live: Store, copy: Store): Promise<StoredFile[]> {
  const lost: StoredFile[] = [];
  for (const file of missing) {
    const { companyId, id, storedAs } = file;
    const current = await live
      .read(companyId)
      .selectFrom('attachments')
      .select('storedAs')
      .where('id', '=', id)
      .executeTakeFirst();
    if (current?.storedAs === storedAs) lost.push(file);
    else await copy.write(companyId, (tx) => tx.deleteFrom('attachments').where('id', '=', id).execute());
  }
  return lost;
}
