import { roleLabel } from '../people';
import { countOf } from '../text';
import { managerChainOf, type Routing } from './approvers';
import { choosingFieldOf } from './chosen-approvers';
import type { PlannedStep } from './plan-route';

function explainManager(level: number, routing: Routing): string {
  const { applicant, directory } = routing;
  const reached = Math.min(level, managerChainOf(routing).length);
  if (reached < level)
    return `${applicant.name} has only ${countOf(reached, 'level')} above them, so the top one is asked.`;
  if (level > 1) return `The manager ${level} levels above ${applicant.name}.`;
  return directory.present(applicant.managerId)
    ? `${applicant.name}’s manager.`
    : `${applicant.name} has no manager, so their department’s head is asked.`;
}

function explainPeople({ step, role, departmentId, backup, people }: PlannedStep, routing: Routing): string {
  const { template, directory, applicant } = routing;
  const { approverType, level = 1 } = template.route[step.order - 1] ?? {};
  const department = departmentId && directory.departments.get(departmentId)?.name;
  if (backup === 'fallback') return `No other step asks anyone, so ${applicant.name}’s fallback reviewer is asked.`;
  if (role) {
    const standsIn = people.every((person) => person.standsIn.includes(role));
    const holders = standsIn
      ? `Stands in for ${roleLabel(role)}, which nobody holds yet.`
      : `${people.length > 1 ? 'They hold' : 'Holds'} ${roleLabel(role)} for ${department ?? 'the whole company'}.`;
    return backup ? `The step has nobody else, so its second choice is asked. ${holders}` : holders;
  }
  if (approverType === 'manager') return explainManager(level, routing);
  if (department) return `The head of ${department}, who is the nearest head above ${applicant.name}.`;
  const field = choosingFieldOf(template, step.order);
  return field ? `The person chosen in “${field.label}”.` : 'The step names this person.';
}

function explainNobody({ step }: PlannedStep, { template, applicant }: Routing): string {
  const { approverType = 'user', approverRef = '' } = template.route[step.order - 1] ?? {};
  const needed = {
    user: 'its person to be active',
    role: `a holder of ${roleLabel(approverRef)} for ${applicant.name}’s department`,
    manager: `a manager or department head for ${applicant.name}`,
    head: `a head of ${applicant.name}’s department, or of one above it`,
    field: `a colleague chosen in “${choosingFieldOf(template, step.order)?.label ?? approverRef}”`,
  };
  const secrecy = template.confidential ? ' Nobody counts from whom this confidential form is kept.' : '';
  return `It needs ${needed[approverType]}.${secrecy}`;
}

/** For an admin who tries a route: why a step would ask these people, or nobody. */
export function explainStep(planned: PlannedStep, routing: Routing): string {
  const { step, outcome } = planned;
  if (outcome === 'skipped')
    return `${routing.applicant.name} is its only approver, and nobody approves their own form.`;
  const reason = (outcome === 'asked' ? explainPeople : explainNobody)(planned, routing);
  return step.distinct ? `${reason} Whoever approves an earlier step is not asked.` : reason;
}
