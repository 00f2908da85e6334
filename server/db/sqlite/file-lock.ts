import Database from 'better-sqlite3';

/**
 * Locks a file against other processes, and gives the function that unlocks it, or nothing if it is taken. Node has no
 * file locks, so this borrows SQLite's, which the system releases however the process ends.
 */
export function tryLockFile(file: string): (() => void) | undefined {
  const lock = new Database(file, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin immediate');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (isBusy(error)) return undefined;
    throw error;
  }
}

export function isBusy(error: unknown): boolean {
  return error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
}
