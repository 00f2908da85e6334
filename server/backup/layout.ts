/** A backup is a folder. Its database is an SQLite file whichever kind it came from, so it restores into either. */
export const BACKUP_DATABASE = 'database.sqlite';
export const BACKUP_FILES = 'files';
