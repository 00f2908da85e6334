import type { Services } from '../services';
import { sweepSessions } from '../sessions/sessions';
import { sweepFailures } from './lockout';

export function sweepAccounts({ store }: Services, asOf: Date): Promise<void> {
  return store.writeUnscoped(async (db) => {
    await sweepSessions(db, asOf);
    await sweepFailures(db, asOf);
  });
}
