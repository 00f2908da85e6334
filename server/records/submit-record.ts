import { isEditable, isSubmitRetry, Refusal, serialSeries, submit, type FlowContext } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { findCurrent } from '../templates/find-templates';
import { requireUsable } from '../templates/require-usable';
import { withRecord } from './act-on-record';
import { admitValues } from './admit-values';
import { formulaContextFor } from './formula-context';
import { listPosition } from './positions';
import { earlierRoundWrites } from './rounds';
import { requireRevision } from './save-record';
import { nextSerialNumber } from './serial-counter';
import { storeOutcome } from './store-outcome';
import type { StoredRecord } from './stored-record';

export function submitRecord(
  services: Services,
  caller: Caller,
  id: string,
  { round, revision }: Parsed<'POST /records/:id/submit', 'body'> = {},
): Promise<StoredRecord> {
  return withRecord(services, caller, id, async (tx, record, context) => {
    const { flow, template } = record;
    const isFirst = flow.round === 0;
    if (flow.applicantId === caller.user.id && isEditable(flow) && !isSubmitRetry(flow, round)) {
      requireRevision(record, revision);
      // Without a round or a new save, this cannot be told from a late repeat of the submit that was returned.
      if (round === undefined && !record.edits) {
        throw new Refusal('conflict', 'This form has been returned. Save it before you submit it again.');
      }
      if (isFirst) await requireCurrentVersion(services, tx, record, context);
    }

    const typed = record.edits ?? record.submitted ?? {};
    const { currency } = caller.company;
    const formulaContext = formulaContextFor(caller.company, context, await services.lists.usedBy(tx, template.fields));
    const command = { actorId: caller.user.id, values: typed, formulaContext, currency, round };
    const { values, ...routed } = submit(flow, command, context);
    if (!values) return record;

    const position = isFirst ? listPosition(id, context) : record.position;
    const entered = { values, outcome: routed, author: { user: context.applicant, directory: context.directory } };
    const { outcome, columns, writes } = await admitValues(services, tx, { ...record, position }, entered);
    await tx.applyAll([...earlierRoundWrites(tx, record), ...writes]);
    const next = { ...record, position, edits: undefined, submitted: values };

    // The counter is locked from here to the commit, so it is taken last.
    const serialNo = record.serialNo ?? (await nextSerialNumber(tx, serialSeries(template.category, context.today)));
    const departmentId = outcome.flow.snapshot?.departmentId ?? null;
    const listing = { serialNo, position, departmentId, browsable: template.confidential ? 0 : 1 } as const;
    return storeOutcome(tx, { ...next, serialNo }, outcome, context, {
      ...columns,
      edits: null,
      ...(isFirst && listing),
    });
  });
}

/** Only for a first submit. A resubmit keeps its version, even a retired one. */
async function requireCurrentVersion(
  services: Services,
  tx: Tx,
  { template }: StoredRecord,
  { applicant, directory }: FlowContext,
): Promise<void> {
  const current = await findCurrent(services, tx, template.id);
  if (requireUsable(current, applicant, directory, 'template_unavailable').version !== template.version) {
    throw new Refusal('template_changed', 'This form has been updated. Check your answers and submit again.');
  }
}
