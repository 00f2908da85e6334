import { ADMIN_ROLE, type Directory, type User } from '../people';
import { notFound } from '../refusal';
import type { RouteStep, TemplateDefinition } from '../templates';
import type { Flow } from './schema';

/** What it takes to say who signs one applicant's form. */
export interface Routing {
  template: Pick<TemplateDefinition, 'fields' | 'route' | 'confidential'>;
  directory: Directory;
  applicant: User;
}

export function routingOf({ applicantId }: Flow, template: Routing['template'], directory: Directory): Routing {
  const applicant = directory.people.get(applicantId);
  if (!applicant) throw notFound('person');
  return { template, directory, applicant };
}

/** Everyone whom the step names, the applicant included. A manager step never climbs to a parent department. */
export function namedBy({ approverType, approverRef }: RouteStep, { directory, applicant }: Routing): readonly User[] {
  if (approverType === 'role') return directory.holdersOf(approverRef ?? '');
  const person =
    approverType === 'user'
      ? directory.present(approverRef)
      : (directory.present(applicant.managerId) ?? directory.headOf(applicant));
  return person ? [person] : [];
}

/** A confidential form is never moved to the applicant's manager or department head. */
export function isKeptFrom(personId: string, { template, directory, applicant }: Routing): boolean {
  return template.confidential && (personId === applicant.managerId || personId === directory.headOf(applicant)?.id);
}

/** Who stands in for a person: their manager, their department head or an admin, but never the applicant. */
export function fallbackReviewerOf(person: User, routing: Routing): User | undefined {
  const { directory, applicant } = routing;
  return [directory.present(person.managerId), directory.headOf(person), ...directory.holdersOf(ADMIN_ROLE)].find(
    (candidate) =>
      candidate?.status === 'active' &&
      candidate.id !== person.id &&
      candidate.id !== applicant.id &&
      !isKeptFrom(candidate.id, routing),
  );
}
