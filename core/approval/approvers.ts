import { ADMIN_ROLE, roleLabel, type Directory, type User } from '../people';
import type { RouteStep, TemplateDefinition } from '../templates';

/** What it takes to say who signs one applicant's form. */
export interface Routing {
  template: Pick<TemplateDefinition, 'fields' | 'route' | 'confidential'>;
  directory: Directory;
  applicant: User;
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

/** The step with this number. One past the route's end is the step added when nobody else would sign. */
export function stepAt(route: readonly RouteStep[], order: number): Required<Pick<RouteStep, 'name' | 'rule'>> {
  const step = route[order - 1];
  if (!step) return { name: 'Review', rule: 'any' };
  const byType = { manager: 'Manager', role: roleLabel(step.approverRef ?? ''), user: 'Approver' };
  return { name: step.name || byType[step.approverType], rule: step.rule };
}
