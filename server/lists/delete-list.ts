import { notFound, Refusal } from '@form-approval/core';
import { auditEntry } from '../audit/audit-entry';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { findTemplateUsing } from './list-use';

export function deleteList({ store, clock }: Services, { company, user }: Caller, id: string): Promise<void> {
  async function remove(tx: Tx): Promise<void> {
    const list = await tx.selectFrom('lists').select('name').where('id', '=', id).executeTakeFirst();
    if (!list) throw notFound('list');
    const template = await findTemplateUsing(tx, id);
    if (template)
      throw new Refusal('conflict', `“${template.name}” uses or has used this list, so it cannot be deleted.`);
    await tx.applyAll([
      tx.deleteFrom('lists').where('id', '=', id),
      auditEntry(tx, clock(), { type: 'list_deleted', data: { id, name: list.name }, actorId: user.id }),
    ]);
  }
  return store.write(company.id, remove, { exclusive: true });
}
