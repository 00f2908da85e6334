import { resolve } from 'node:path';
import { createBackup, requireBackup, restoreBackup } from '../backup';
import { dataFolderAt, requireExisting, withExistingDatabase, withServices, type StorageOptions } from './data-folder';

export async function backUp(destination: string, options: StorageOptions): Promise<void> {
  requireExisting(dataFolderAt(options.data).files);
  await withExistingDatabase(options, (services) => createBackup(services, resolve(destination)));
  console.log(`Backed up to ${resolve(destination)}.`);
}

export async function restore(source: string, options: StorageOptions): Promise<void> {
  requireBackup(resolve(source));
  await withServices(options, (services) => restoreBackup(services, resolve(source)));
  console.log(`Restored from ${resolve(source)}.`);
}
