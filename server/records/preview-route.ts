import {
  newFlow,
  notFound,
  planNextRound,
  resolveForm,
  routingOf,
  stageAt,
  type PlannedStep,
  type RouteStep,
} from '@form-approval/core';
import type { Parsed, PreviewStep, RoutePreview } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { companyDay } from '../support/company-day';
import { getTemplate } from '../templates/find-templates';
import { formulaContextFor } from './formula-context';
import { findRecord } from './stored-record';

/** One of a plan's steps. It runs alongside only if an earlier step of its stage is asked too. */
export function presentStep(
  { step, outcome, people }: PlannedStep,
  plan: PlannedStep[],
  route: readonly RouteStep[],
): PreviewStep {
  const { order, name, rule, distinct } = step;
  const isAskedBefore = (other: RouteStep): boolean =>
    other.order < order && plan.some((planned) => planned.step.order === other.order && planned.outcome !== 'skipped');
  const alongside = step.alongside && stageAt(route, order).some(isAskedBefore);
  return { order, name, rule, alongside, distinct, outcome, approvers: people.map(({ id, name }) => ({ id, name })) };
}

export function presentSteps(plan: PlannedStep[], route: readonly RouteStep[]): PreviewStep[] {
  return plan.map((planned) => presentStep(planned, plan, route));
}

export async function previewRoute(
  services: Services,
  caller: Caller,
  templateId: string,
  { values, recordId }: Parsed<'POST /templates/:id/route-preview', 'body'>,
): Promise<RoutePreview> {
  const record = recordId === undefined ? undefined : await findRecord(services, caller.db, recordId);
  const isOwnResubmit = record?.flow.applicantId === caller.user.id && record.flow.round > 0;
  const template = isOwnResubmit ? record.template : await getTemplate(services, caller, templateId);
  if (template.id !== templateId) throw notFound('template');

  const flow = isOwnResubmit ? record.flow : newFlow('preview', caller.user.id);
  const routing = routingOf(flow, template, caller.directory);
  const today = companyDay(caller.company, services.clock());
  const lists = await services.lists.usedBy(caller.db, template.fields);
  const form = resolveForm(template.fields, values, formulaContextFor(caller.company, { ...routing, today }, lists));
  const { steps, problem } = planNextRound(flow, form, routing);
  return { steps: presentSteps(steps, template.route), problem };
}
