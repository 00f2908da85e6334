import type { Services } from '../services';
import { sweepFailures } from './lockout';
import { sweepSessions } from './sessions';

export function sweepAccounts({ store }: Services, asOf: Date): Promise<void> {
  return store.writeUnscoped(async (db) => {
    await sweepSessions(db, asOf);
    await sweepFailures(db, asOf);
  });
}
