import { setTimeout as sleep } from 'node:timers/promises';
import { StoreSetupError } from './engine';
import { MigrationLog, type MigrationConnection, type Progress, type RunStep } from './migration-log';
import { Schema, type Migration } from './schema';

const REPORT_EVERY_MS = 2000;
const LOCK_RETRY_MS = 50;

export interface MigrateOptions {
  migrations: Record<string, Migration>;
  /** Hears how an upgrade is going, a line at a time. */
  report: (line: string) => void;
}

/** Processes that start together take turns, so only the first finds anything to migrate. */
export async function waitForTurnToMigrate<Lock>(
  tryLock: () => Lock | undefined | Promise<Lock | undefined>,
  { report }: MigrateOptions,
): Promise<Lock> {
  for (let waitedMs = 0; ; waitedMs += LOCK_RETRY_MS) {
    const lock = await tryLock();
    if (lock !== undefined) return lock;
    if (waitedMs === REPORT_EVERY_MS) report('Waiting for another process to finish upgrading the database.');
    await sleep(LOCK_RETRY_MS);
  }
}

/** Brings the schema up to date. If it fails, closing the connection undoes the work since the last checkpoint. */
export async function migrate(connection: MigrationConnection, { migrations, report }: MigrateOptions): Promise<void> {
  const log = new MigrationLog(connection);
  const begun = await log.read();
  refuseNewerDatabase([...begun.keys()].filter((name) => !Object.hasOwn(migrations, name)));
  const pending = Object.entries(migrations).filter(([name]) => begun.get(name) !== null);
  if (pending.length === 0) return;

  // A new database is made in one transaction, with nothing to report.
  const isUpgrade = begun.size > 0;
  if (isUpgrade) await refuseWhileInUse(connection);
  await log.begin();
  await log.addProgressColumn();
  for (const [index, [name, migration]] of pending.entries()) {
    const heading = `Upgrading the database, part ${index + 1} of ${pending.length} (${name})`;
    if (isUpgrade) report(heading);
    const progress = begun.get(name) ?? { stepsDone: 0 };
    const runStep = stepRunner(log, { name, progress, isUpgrade, report: (detail) => report(`${heading}: ${detail}`) });
    await migration(new Schema(log.db, connection.flavor, runStep));
    await log.note(name, null);
  }
  await log.commit();
  if (isUpgrade) report('The database is up to date.');
}

interface MigrationRun extends Pick<MigrateOptions, 'report'> {
  name: string;
  progress: Progress;
  isUpgrade: boolean;
}

function stepRunner(log: MigrationLog, { name, progress, isUpgrade, report }: MigrationRun): RunStep {
  let stepsSeen = 0;
  let reportedAt = performance.now();
  return async (work) => {
    const stepsDone = stepsSeen++;
    if (stepsDone < progress.stepsDone) return;
    await work({
      connection: log.connection,
      db: log.db,
      resumeFrom: stepsDone === progress.stepsDone ? progress.backfill : undefined,
      async checkpoint(backfill, description) {
        await log.checkpoint(name, { stepsDone, backfill });
        if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
        reportedAt = performance.now();
        report(description);
      },
    });
    if (isUpgrade) await log.checkpoint(name, { stepsDone: stepsDone + 1 });
  };
}

function refuseNewerDatabase(unknownMigrations: string[]): void {
  if (unknownMigrations.length === 0) return;
  throw new StoreSetupError(
    `This database was written by a newer version of form-approval (it has ${unknownMigrations.join(', ')}). ` +
      'Upgrade form-approval, or restore a backup made by this version.',
  );
}

async function refuseWhileInUse(connection: MigrationConnection): Promise<void> {
  const users = await connection.findOtherUsers();
  if (users === undefined) return;
  throw new StoreSetupError(
    `The database needs an upgrade, but it is in use by ${users}. Stop every server first, then try again. ` +
      'Nothing has been changed.',
  );
}
