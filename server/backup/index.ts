export { createBackup } from './create-backup';
export { requireBackup, restoreBackup } from './restore-backup';
