import type { FormulaContext } from '@form-approval/core';
import type { Me } from '@form-approval/core/api';

import { useKeptLists } from '@/lib/cache/kept-lists';
import { dayIn } from '@/lib/format/dates';
import { useSession } from '@/stores/session';

const MINUTE_MS = 60_000;

let latest: { me: Me; minute: number; context: FormulaContext } | undefined;

/**
 * What the signed-in user's forms are worked out against. It comes from what the device remembers, so it holds offline.
 * It stays the same object until something in it changes, since a form takes a new one as a reason to start afresh.
 */
export function currentFormulaContext(): FormulaContext {
  const { me } = useSession.getState();
  if (!me) throw new Error('Nobody has signed in.');
  const minute = Math.floor(Date.now() / MINUTE_MS);
  const { lists } = useKeptLists.getState();
  const earlier = latest?.me === me && latest.context.lists === lists ? latest : undefined;
  if (earlier?.minute === minute) return earlier.context;

  const { user, company, departmentIds } = me;
  const today = dayIn(company.timeZone, new Date());
  const applicant = { id: user.id, roles: user.roles, departmentIds };
  const unchanged = earlier?.context.today === today ? earlier.context : undefined;
  latest = { me, minute, context: unchanged ?? { today, calendar: company, applicant, lists } };
  return latest.context;
}
