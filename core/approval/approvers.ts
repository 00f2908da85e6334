import { ADMIN_ROLE, heldRoles, scopeOfRole, type Directory, type User } from '../people';
import { notFound } from '../refusal';
import type { TemplateDefinition } from '../templates';
import type { Flow, Step } from './schema';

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

/** Some people whom a step could ask. */
export interface Choice {
  people: readonly User[];
  /** Set when they would be asked as this role's holders. */
  role?: string;
  /** The department that they hold the role for, or are the head of. */
  departmentId?: string;
  /** Set when they are not the step's first choice. */
  backup?: 'second_choice' | 'fallback';
}

const only = (person: User | undefined): Choice => ({ people: person ? [person] : [] });

/** A form stays with the department that it was first sent from, wherever its applicant moves. */
export function departmentOf({ snapshot }: Flow, { applicant }: Routing): string {
  return snapshot?.departmentId ?? applicant.departmentId;
}

/** A role's holders for the form's department, then for each department above it, and last for everyone. */
function holdersOf(role: string | undefined, flow: Flow, routing: Routing): Choice[] {
  if (!role) return [];
  const { template, directory } = routing;
  // Standing in for a role gives no confidential form.
  const holders = directory.holdersOf(role).filter((one) => !template.confidential || heldRoles(one).includes(role));
  const scoped = holders.filter((one) => scopeOfRole(one, role));
  if (scoped.length === 0) return [{ role, people: holders }];
  const byDepartment = directory.lineageOf(departmentOf(flow, routing)).map((departmentId) => ({
    role,
    departmentId,
    people: scoped.filter((one) => scopeOfRole(one, role)?.includes(departmentId)),
  }));
  return [...byDepartment, { role, people: holders.filter((one) => !scopeOfRole(one, role)) }];
}

/**
 * The applicant's manager, or else their own department's head, and then each manager above that person. Higher up,
 * someone who has left is passed over.
 */
export function managerChainOf({ directory, applicant }: Routing): User[] {
  const first = directory.present(applicant.managerId) ?? directory.headOf(applicant);
  const chain = new Set(first ? [first] : []);
  // A set's iterator also visits what is added on the way.
  for (const { managerId } of chain) {
    const manager = managerId && managerId !== applicant.id && directory.people.get(managerId);
    if (manager) chain.add(manager);
  }
  return [...chain].filter(({ id }) => directory.present(id));
}

/** The nearest head who is not the applicant. With none, an applicant who is a head is the only approver. */
function nearestHeadOf(flow: Flow, routing: Routing): Choice {
  const { directory, applicant } = routing;
  const heads = directory.lineageOf(departmentOf(flow, routing)).flatMap((departmentId) => {
    const head = directory.present(directory.departments.get(departmentId)?.headId);
    return head ? [{ departmentId, people: [head] }] : [];
  });
  return heads.find(({ people }) => people[0]?.id !== applicant.id) ?? heads[0] ?? only(undefined);
}

/** Everyone whom the step names, best first, the applicant included. The step that is added for review names nobody. */
export function firstChoicesOf(flow: Flow, step: Step, routing: Routing): Choice[] {
  const { approverType, approverRef, level = 1 } = routing.template.route[step.order - 1] ?? {};
  switch (approverType) {
    case 'role':
      return holdersOf(approverRef, flow, routing);
    case 'user':
      return [only(routing.directory.present(approverRef))];
    case 'field':
      return [only(routing.directory.present(step.chosenId))];
    case 'manager':
      return [only(managerChainOf(routing).slice(0, level).at(-1))];
    case 'head':
      return [nearestHeadOf(flow, routing)];
    case undefined:
      return [];
  }
}

export function secondChoicesOf(flow: Flow, step: Step, routing: Routing): Choice[] {
  const role = routing.template.route[step.order - 1]?.secondChoice;
  return holdersOf(role, flow, routing).map((choice) => ({ ...choice, backup: 'second_choice' }));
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
  return { ...only(reviewer), backup: 'fallback' };
}
