import { referencesIn, type Values } from '../forms';
import { hasRoleFor } from '../people';
import { departmentOf, firstChoicesOf, secondChoicesOf, type Choice, type Routing } from './approvers';
import { choosingFieldOf } from './chosen-approvers';
import { findBarredPeople } from './distinct';
import type { Approval, Flow, Step } from './schema';
import { neededSteps, openTasksOn } from './steps';
import type { LapseReason } from './vocabulary';

const idsIn = (choices: Choice[]): string[] => choices.flatMap(({ people }) => people.map(({ id }) => id));

function superiorsOf({ directory, applicant }: Routing): string[] {
  return [applicant.managerId, directory.headOf(applicant)?.id].filter((id) => id !== undefined);
}

/** Whom these resolved values keep a confidential form from: those in its person fields, but for a chosen approver. */
export function findExcludedPeople(template: Routing['template'], values: Values): string[] {
  if (!template.confidential) return [];
  const choosing = template.route.map(({ order }) => choosingFieldOf(template, order));
  const others = template.fields.filter((field) => !choosing.includes(field));
  return referencesIn(others, values, 'user').map(({ id }) => id);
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
 * anyone chosen in a person field, and from the applicant's manager and department head, unless by a manager or
 * head step.
 */
export function eligibilityFor(flow: Flow, step: Step, routing: Routing): (personId: string) => boolean {
  const { confidential, route } = routing.template;
  if (!confidential) return (personId) => personId !== flow.applicantId;

  const named = neededSteps(flow, step.round).flatMap((needed) => [
    ...firstChoicesOf(flow, needed, routing),
    ...secondChoicesOf(flow, needed, routing),
  ]);
  const type = route[step.order - 1]?.approverType;
  const askedAsSuperior = type === 'manager' || type === 'head' ? idsIn(firstChoicesOf(flow, step, routing)) : [];
  const { namedIds = [], superiorIds = [] } = flow.exclusions ?? {};
  const superiors = [...superiorIds, ...superiorsOf(routing)].filter((id) => !askedAsSuperior.includes(id));

  const eligible = new Set(idsIn(named));
  for (const id of [flow.applicantId, ...namedIds, ...superiors]) eligible.delete(id);
  return (personId) => eligible.has(personId);
}

/** Those of a step's waiting tasks whose holders have lost the right to them, each with the reason. */
export function findLapsedTasks(
  flow: Flow,
  step: Step,
  routing: Routing,
  tasks = openTasksOn(flow, step.id),
): Map<Approval, LapseReason> {
  const { directory } = routing;
  const isEligible = eligibilityFor(flow, step, routing);
  const barred = findBarredPeople(flow, step);
  const departmentId = departmentOf(flow, routing);
  const lapsed = new Map<Approval, LapseReason>();
  for (const task of tasks) {
    const ownerId = task.onBehalfOfId ?? task.approverId;
    const owner = directory.people.get(ownerId);
    if (!directory.present(task.approverId)) lapsed.set(task, 'deactivated');
    else if (task.role && !(owner && hasRoleFor(owner, task.role, departmentId, directory)))
      lapsed.set(task, 'role_lost');
    else if (!isEligible(task.approverId)) lapsed.set(task, 'excluded');
    else if (barred.has(task.approverId) || barred.has(ownerId)) lapsed.set(task, 'has_approved');
  }
  return lapsed;
}
