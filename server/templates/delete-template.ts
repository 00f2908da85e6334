import { Refusal } from '@form-approval/core';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { loadWorkingCopy } from './working-copy';

/** Only a template that was never published, since no record can be on it. */
export function deleteTemplate(services: Services, { company }: Caller, id: string): Promise<void> {
  async function remove(tx: Tx): Promise<void> {
    const { status } = await loadWorkingCopy(services, tx, id);
    if (status !== 'draft')
      throw new Refusal('conflict', 'This template has been published, so it can only be retired.');
    await tx.deleteFrom('templates').where('id', '=', id).execute();
  }
  return services.store.write(company.id, remove, { exclusive: true });
}
