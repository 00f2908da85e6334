import { referencesIn, type Values } from '../forms';
import { firstChoiceOf, secondChoiceOf, type Routing } from './approvers';
import type { Approval, Flow, Step } from './schema';
import { neededRouteSteps, pendingApprovalsOn } from './steps';
import type { LapseReason } from './vocabulary';

function superiorsOf({ directory, applicant }: Routing): string[] {
  return [applicant.managerId, directory.headOf(applicant)?.id].filter((id) => id !== undefined);
}

/** The people whom these resolved values keep a form from: those chosen in the person fields of a confidential one. */
export function findExcludedPeople({ confidential, fields }: Routing['template'], values: Values): string[] {
  return confidential ? referencesIn(fields, values, 'user').map(({ id }) => id) : [];
}

/**
 * Whom a confidential form is kept from once it is submitted with these answers. Nobody ever leaves these lists: a
 * reader sees the earlier rounds too, and a complaint may be about a manager whom the applicant no longer has.
 */
export function exclusionsAfterSubmit({ exclusions }: Flow, values: Values, routing: Routing): Flow['exclusions'] {
  if (!routing.template.confidential) return undefined;
  return {
    namedIds: [...new Set([...(exclusions?.namedIds ?? []), ...findExcludedPeople(routing.template, values)])],
    superiorIds: [...new Set([...(exclusions?.superiorIds ?? []), ...superiorsOf(routing)])],
  };
}

/**
 * The one rule for who may hold a task on a step, however it comes to them. It also decides who may go on reading.
 *
 * The applicant never may. A confidential form is only for people whom its route names. Of those, it is kept from
 * anyone chosen in a person field, and from the applicant's manager and department head, unless by a manager step.
 */
export function eligibilityFor(flow: Flow, step: Step, routing: Routing): (personId: string) => boolean {
  const { confidential, route } = routing.template;
  if (!confidential) return (personId) => personId !== flow.applicantId;

  const named = neededRouteSteps(flow, route, step.round).flatMap((routeStep) => [
    ...firstChoiceOf(routeStep, routing).people,
    ...secondChoiceOf(routeStep, routing).people,
  ]);
  const routeStep = route[step.order - 1];
  const [askedAsManager] = routeStep?.approverType === 'manager' ? firstChoiceOf(routeStep, routing).people : [];
  const { namedIds = [], superiorIds = [] } = flow.exclusions ?? {};
  const superiors = [...superiorIds, ...superiorsOf(routing)].filter((id) => id !== askedAsManager?.id);

  const eligible = new Set(named.map(({ id }) => id));
  for (const id of [flow.applicantId, ...namedIds, ...superiors]) eligible.delete(id);
  return (personId) => eligible.has(personId);
}

/** The waiting tasks of a step whose holders have lost the right to them, each with the reason. */
export function findLapsedTasks(flow: Flow, step: Step, routing: Routing): Map<Approval, LapseReason> {
  const { directory } = routing;
  const isEligible = eligibilityFor(flow, step, routing);
  const lapsed = new Map<Approval, LapseReason>();
  for (const task of pendingApprovalsOn(flow, step.id)) {
    const owner = directory.people.get(task.onBehalfOfId ?? task.approverId);
    if (!directory.present(task.approverId)) lapsed.set(task, 'deactivated');
    else if (task.role && !owner?.roles.includes(task.role)) lapsed.set(task, 'role_lost');
    else if (!isEligible(task.approverId)) lapsed.set(task, 'excluded');
  }
  return lapsed;
}
