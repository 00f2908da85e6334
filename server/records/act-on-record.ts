import {
  routingOf,
  type Company,
  type Directory,
  type Flow,
  type FlowContext,
  type Outcome,
} from '@form-approval/core';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { companyDay } from '../support/company-day';
import { storeOutcome } from './store-outcome';
import { findRecord, requireVisible, type StoredRecord } from './stored-record';

export type Action = (flow: Flow, context: FlowContext) => Outcome;

export function contextFor(
  { clock }: Services,
  company: Pick<Company, 'timeZone'>,
  directory: Directory,
  { flow, template }: StoredRecord,
): FlowContext {
  const now = clock();
  return { ...routingOf(flow, template, directory), now: now.toISOString(), today: companyDay(company, now) };
}

/** Runs `unit` in a transaction that holds the record, if the caller may see it. */
export function withRecord<Result>(
  services: Services,
  { company, user }: Caller,
  id: string,
  unit: (tx: Tx, record: StoredRecord, context: FlowContext) => Promise<Result>,
): Promise<Result> {
  return services.store.write(company.id, async (tx) => {
    const [directory, found] = await Promise.all([services.directories.of(tx), findRecord(services, tx, id)]);
    const record = await requireVisible(services, tx, { user, directory }, found);
    return unit(tx, record, contextFor(services, company, directory, record));
  });
}

export async function applyAction(
  tx: Tx,
  record: StoredRecord,
  context: FlowContext,
  action: Action,
): Promise<StoredRecord> {
  const outcome = action(record.flow, context);
  return outcome.events.length > 0 ? storeOutcome(tx, record, outcome, context) : record;
}

/** Locks the record, asks core what happens, and stores it. */
export function actOnRecord(services: Services, caller: Caller, id: string, action: Action): Promise<StoredRecord> {
  return withRecord(services, caller, id, (tx, record, context) => applyAction(tx, record, context, action));
}
