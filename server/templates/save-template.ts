import {
  checkTemplatePeople,
  putInOrder,
  refuseIfInvalid,
  type TemplateDefinition,
  type WorkingCopy,
} from '@form-approval/core';
import type { Tx } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { findWorkingCopy, isSameDefinition, requireRevision, workingCopyFrom } from './working-copy';

/** Saves the working copy, which may be unfinished. The published version stays live. */
export function saveTemplate(
  services: Services,
  { company }: Caller,
  id: string,
  { revision, ...input }: TemplateDefinition & { revision?: number },
): Promise<WorkingCopy> {
  const definition = putInOrder(input);

  async function save(tx: Tx): Promise<WorkingCopy> {
    const directory = await services.directories.of(tx);
    refuseIfInvalid(checkTemplatePeople(definition, directory), 'This template cannot be saved.');
    const before = await findWorkingCopy(services, tx, id);
    if (before && isSameDefinition(before, definition)) return before;
    if (before) requireRevision(before, revision);

    const published = before?.version ? await services.templates.version(tx, id, before.version) : undefined;
    const change = {
      revision: (before?.revision ?? 0) + 1,
      updatedAt: services.clock().toISOString(),
      workingCopy: published && isSameDefinition(published, definition) ? null : JSON.stringify(definition),
    };
    const row: TemplateRow = { id, status: before?.status ?? 'draft', version: before?.version ?? 0, ...change };
    await tx
      .insertInto('templates')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(change))
      .execute();
    return workingCopyFrom(services, tx, row);
  }

  return services.store.write(company.id, save, { exclusive: true });
}
