import { ADMIN_ROLE, heldRoles, type Directory, type User } from '../people';
import { notFound } from '../refusal';
import type { RouteStep, TemplateDefinition } from '../templates';
import type { Flow } from './schema';

/** What it takes to say who signs one applicant's form. */
export interface Routing {
  template: Pick<TemplateDefinition, 'fields' | 'checks' | 'route' | 'confidential'>;
  directory: Directory;
  applicant: User;
}

export function routingOf({ applicantId }: Flow, template: Routing['template'], directory: Directory): Routing {
  const applicant = directory.people.get(applicantId);
  if (!applicant) throw notFound('person');
  return { template, directory, applicant };
}

/** Some people whom a step could ask. `role` is set when they would be asked as that role's holders. */
export interface Choice {
  people: readonly User[];
  role?: string;
}

function holdersOf(role: string | undefined, { template, directory }: Routing): Choice {
  if (!role) return { people: [] };
  const holders = directory.holdersOf(role);
  // Standing in for a role gives no confidential form.
  return { role, people: template.confidential ? holders.filter((one) => heldRoles(one).includes(role)) : holders };
}

/** Everyone whom the step names, the applicant included. A manager step never climbs to a parent department. */
export function firstChoiceOf({ approverType, approverRef }: RouteStep, routing: Routing): Choice {
  if (approverType === 'role') return holdersOf(approverRef, routing);
  const { directory, applicant } = routing;
  const person =
    approverType === 'user'
      ? directory.present(approverRef)
      : (directory.present(applicant.managerId) ?? directory.headOf(applicant));
  return { people: person ? [person] : [] };
}

export function secondChoiceOf({ secondChoice }: RouteStep, routing: Routing): Choice {
  return holdersOf(secondChoice, routing);
}

/**
 * Who takes over from a person: their manager, their department head or an admin, but never the applicant. A
 * confidential form has no fallback reviewer, because its route does not name one.
 */
export function fallbackReviewerOf(person: User, { template, directory, applicant }: Routing): User | undefined {
  if (template.confidential) return undefined;
  return [directory.present(person.managerId), directory.headOf(person), ...directory.holdersOf(ADMIN_ROLE)].find(
    (candidate) => candidate?.status === 'active' && candidate.id !== person.id && candidate.id !== applicant.id,
  );
}

/** The applicant's fallback reviewer, for a step that has nobody else. */
export function lastChoiceOf(routing: Routing): Choice {
  const reviewer = fallbackReviewerOf(routing.applicant, routing);
  return { people: reviewer ? [reviewer] : [] };
}
