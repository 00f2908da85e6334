import { resolve } from 'node:path';
import { createBackup, requireBackup, restoreBackup } from '../backup';
import { CommandError } from './command-error';
import { dataFolderAt, requireExisting, withExistingDatabase, withServices, type StorageOptions } from './data-folder';

interface BackupOptions extends StorageOptions {
  allowMissingFiles?: boolean;
}

function missingFilesRule({ allowMissingFiles }: BackupOptions): (description: string) => void {
  return (description) => {
    const advice = 'Check that this is the right folder. If they are lost for good, add --allow-missing-files.';
    if (!allowMissingFiles) throw new CommandError(`${description}\n${advice}`);
    console.error(description);
  };
}

export async function backUp(destination: string, options: BackupOptions): Promise<void> {
  requireExisting(dataFolderAt(options.data).files);
  await withExistingDatabase(options, (services) =>
    createBackup(services, resolve(destination), missingFilesRule(options)),
  );
  console.log(`Backed up to ${resolve(destination)}.`);
}

export async function restore(source: string, options: BackupOptions): Promise<void> {
  requireBackup(resolve(source));
  await withServices(options, (services) =>
    restoreBackup(services, resolve(source), { onMissingFiles: missingFilesRule(options), report: console.error }),
  );
  console.log(`Restored from ${resolve(source)}.`);
}
