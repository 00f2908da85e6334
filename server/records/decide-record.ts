import { decide, rerouteTasks, stepTurnOf } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { applyAction, withRecord } from './act-on-record';
import { admitValues } from './admit-values';
import { formulaContextFor } from './formula-context';
import { storeOutcome } from './store-outcome';
import type { StoredRecord } from './stored-record';

export function decideRecord(
  services: Services,
  caller: Caller,
  id: string,
  body: Parsed<'POST /records/:id/decision', 'body'>,
): Promise<StoredRecord> {
  return withRecord(services, caller, id, async (tx, record, context) => {
    const { flow, template, submitted = {} } = record;
    const command = { ...body, actorId: caller.user.id };
    const task = flow.approvals.find((approval) => approval.id === body.approvalId);
    const turn = stepTurnOf(flow, task, template.fields);
    if (!turn) return applyAction(tx, record, context, () => decide(flow, command, context));

    const formulaContext = formulaContextFor(caller.company, context, await services.lists.usedBy(tx, template.fields));
    const { values, ...decided } = decide(flow, { ...command, round: { submitted, formulaContext } }, context);
    if (!values) return storeOutcome(tx, record, decided, context);

    const author = { user: caller.user, directory: context.directory };
    const entered = { values, outcome: decided, author, step: turn.step };
    const { outcome, columns, writes } = await admitValues(services, tx, record, entered);
    await tx.applyAll(writes);
    const stored = await storeOutcome(tx, { ...record, submitted: values }, outcome, context, columns);
    // Someone whom the approver has just named in a person field may hold a task alongside.
    return template.confidential ? applyAction(tx, stored, context, rerouteTasks) : stored;
  });
}
