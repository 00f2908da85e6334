import { newFlow, notFound, planNextRound, routingOf, type PlannedStep } from '@form-approval/core';
import type { Parsed, PreviewStep, RoutePreview } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { getTemplate } from '../templates/find-templates';
import { findRecord } from './stored-record';

export function presentSteps(steps: PlannedStep[]): PreviewStep[] {
  return steps.map(({ step: { order, name, rule }, outcome, people }) => ({
    order,
    name,
    rule,
    outcome,
    approvers: people.map(({ id, name }) => ({ id, name })),
  }));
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
  const { steps, problem } = planNextRound(flow, values, routingOf(flow, template, caller.directory));
  return { steps: presentSteps(steps), problem };
}
