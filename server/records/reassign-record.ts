import { notFound, reassignTask } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { auditEntry } from '../audit/audit-entry';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { applyAction, contextFor } from './act-on-record';
import { findRecord } from './stored-record';

/** An admin moves a task without gaining any right to read the form. */
export function reassignRecord(
  services: Services,
  { company, user }: Caller,
  id: string,
  move: Parsed<'POST /records/:id/reassign', 'body'>,
): Promise<void> {
  return services.store.write(company.id, async (tx) => {
    const directory = await services.directories.of(tx);
    const record = await findRecord(services, tx, id);
    if (!record?.serialNo) throw notFound('form');

    const context = contextFor(services, company, directory, record);
    const moved = await applyAction(tx, record, context, (flow) =>
      reassignTask(flow, { ...move, actorId: user.id }, context),
    );
    if (moved === record) return;
    // A serial number tells a form's category and day, which admins are not to learn of a confidential one.
    const serialNo = record.template.confidential ? undefined : record.serialNo;
    const data = { serialNo, to: directory.refTo(move.toId) };
    await auditEntry(tx, services.clock(), { type: 'form_reassigned', data, actorId: user.id }).execute();
  });
}
