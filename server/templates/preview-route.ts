import { findLeftOutSteps, notFound, planRoute, stepAt, type PlannedStep, type Template } from '@form-approval/core';
import type { Parsed, PreviewStep, RoutePreview } from '@form-approval/core/api';
import type { Caller } from '../accounts/authenticate';
import { findRecord } from '../records/stored-record';
import type { Services } from '../services';
import { getTemplate } from './find-templates';

export function presentSteps({ route }: Template, steps: PlannedStep[]): PreviewStep[] {
  return steps.map(({ order, outcome, approvers }) => ({
    order,
    ...stepAt(route, order),
    outcome,
    approvers: approvers.map(({ id, name }) => ({ id, name })),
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

  const routing = { template, directory: caller.directory, applicant: caller.user };
  const { steps, problem } = planRoute(routing, findLeftOutSteps(template, values));
  return { steps: presentSteps(template, steps), problem };
}
