import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  checkListItems,
  columnNamesOf,
  LIMITS,
  Refusal,
  refuseIfInvalid,
  type ListDefinition,
  type ListSummary,
} from '@form-approval/core';
import { auditEntry } from '../audit/audit-entry';
import type { Tx } from '../db';
import type { JsonText } from '../http';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { listSummaries, presentList } from './find-lists';
import { requireTestedItems } from './list-use';

/** Creates a list or replaces it. Every form follows at once, with no new version of its template. */
export async function saveList(
  services: Services,
  { company, user }: Caller,
  id: string,
  { name, items, revision }: ListDefinition & { revision?: number },
): Promise<JsonText> {
  const { store, clock } = services;
  // Reading a long list's body has taken a while, so other calls go first.
  await nextTurn();
  const problems = checkListItems(items);
  refuseIfInvalid(problems, Object.values(problems)[0] ?? '');
  const json = JSON.stringify(items);
  const content = {
    name,
    itemCount: items.length,
    columnNames: columnNamesOf(items),
    digest: hash('sha256', json, 'base64url'),
  };

  async function save(tx: Tx): Promise<ListSummary> {
    const all = await listSummaries(tx);
    const before = all.find((list) => list.id === id);
    if (before?.digest === content.digest && before.name === name) return before;
    if (revision !== undefined && revision !== (before?.revision ?? 0)) {
      throw new Refusal('stale_revision', 'Someone else has changed this list since you opened it.');
    }
    if (!before && all.length >= LIMITS.listsPerCompany) {
      throw new Refusal('invalid', `A company has at most ${LIMITS.listsPerCompany} lists.`);
    }
    await requireTestedItems(services, tx, id, items);

    const now = clock();
    const summary = { id, ...content, revision: (before?.revision ?? 0) + 1, updatedAt: now.toISOString() };
    const row = { ...summary, columnNames: JSON.stringify(summary.columnNames), items: json };
    await tx.deleteFrom('lists').where('id', '=', id).execute();
    await tx.applyAll([
      tx.insertInto('lists').values(row),
      auditEntry(tx, now, { type: 'list_saved', data: { id, name, itemCount: items.length }, actorId: user.id }),
    ]);
    return summary;
  }

  return presentList(await store.write(company.id, save, { exclusive: true }), json);
}
