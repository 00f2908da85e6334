import {
  checkTemplate,
  checkTemplatePeople,
  EVERYONE,
  explainStep,
  findLeftOutSteps,
  invalidField,
  newFlow,
  NOBODY,
  planNextRound,
  putInOrder,
  refuseIfInvalid,
  resolveForm,
  routingOf,
  stepAt,
  type TemplateDefinition,
} from '@form-approval/core';
import type { Parsed, RouteTrial } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { companyDay } from '../support/company-day';
import { formulaContextFor } from './formula-context';
import { presentStep } from './preview-route';

/** What a template needs besides, none of which bears on its route. */
const REST: Omit<TemplateDefinition, 'fields' | 'route' | 'confidential'> = {
  name: 'Trial',
  description: '',
  category: 'admin',
  useScope: EVERYONE,
  browseScope: NOBODY,
};

/** Plans a route as a submit by this person would, and stores nothing. */
export async function tryRoute(
  services: Services,
  { db, company, directory }: Caller,
  { applicantId, values, ...input }: Parsed<'POST /templates/try-route', 'body'>,
): Promise<RouteTrial> {
  if (!directory.present(applicantId)) throw invalidField('applicantId', 'Choose someone who works at your company.');
  const template = putInOrder({ ...REST, ...input.template });
  const { fields, route } = template;
  const lists = await services.lists.usedBy(db, fields);
  const problems = { ...checkTemplate(template, lists), ...checkTemplatePeople(template, directory) };
  refuseIfInvalid(problems, `This template needs mending first. ${Object.values(problems)[0] ?? ''}`);

  const flow = newFlow('trial', applicantId);
  const routing = routingOf(flow, template, directory);
  const today = companyDay(company, services.clock());
  const form = resolveForm(fields, values, formulaContextFor(company, { ...routing, today }, lists));
  const { steps, problem } = planNextRound(flow, form, routing);
  const explained: RouteTrial['steps'] = steps.map((planned) => {
    const when = route[planned.step.order - 1]?.when;
    const unsettled =
      when && form.test(when) === undefined ? ' These answers do not settle its condition, so it stays.' : '';
    return { ...presentStep(planned, steps, route), why: explainStep(planned, routing) + unsettled };
  });
  for (const order of findLeftOutSteps(route, form)) {
    explained.push({
      order,
      ...stepAt(route, order),
      outcome: 'left_out',
      approvers: [],
      why: 'Its condition is not met.',
    });
  }
  return { steps: explained.sort((a, b) => a.order - b.order), problem };
}
