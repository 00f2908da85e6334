import {
  valuesOfTypes,
  type OldApproval,
  type OldCompany,
  type OldFlow,
  type OldTemplate,
  type OldValues,
} from './old-data';

interface Step {
  id: string;
  round: number;
  order: number;
  name: string;
  rule: string;
  state?: string;
  openedAt?: string;
  closedAt?: string;
}

interface Snapshot {
  currency: string;
  departmentId?: string;
  departmentName?: string;
  applicantEmail?: string;
  names: Record<string, string | undefined>;
}

export interface NewFlow extends OldFlow {
  steps: Step[];
  snapshot?: Snapshot;
  draftCurrency?: string;
  exclusions?: { namedIds: string[]; superiorIds: string[] };
}

const ENDINGS = ['approved', 'rejected', 'returned', 'withdrawn'];

const stepIdOf = (round: number, order: number): string => `${round}.${order}`;

/**
 * Gives a flow its steps, and the names, department and currency that hold at the upgrade. It also notes by which role
 * each waiting task is held, and whom a confidential form is kept from.
 */
export function convertFlow(flow: OldFlow, rounds: OldValues[], template: OldTemplate, company: OldCompany): NewFlow {
  if (flow.status === 'draft') return { ...flow, steps: [], draftCurrency: company.currency };
  const { people, departments, currency } = company;
  const applicant = people.get(flow.applicantId);
  const department = departments.get(applicant?.departmentId);
  const chosenIds = new Set(rounds.flatMap((values) => valuesOfTypes(template.fields, values, ['user']).map(String)));
  const namedIds = [...chosenIds].filter((id) => id !== flow.applicantId && people.has(id));
  const superiorIds = [applicant?.managerId, department?.headId].filter((id) => typeof id === 'string');

  return {
    ...flow,
    steps: replaySteps(flow, template),
    snapshot: {
      currency,
      departmentId: applicant?.departmentId,
      departmentName: department?.name,
      applicantEmail: applicant?.email,
      names: Object.fromEntries([flow.applicantId, ...namedIds].map((id) => [id, people.get(id)?.name])),
    },
    exclusions: template.confidential ? { namedIds, superiorIds } : undefined,
    approvals: flow.approvals.map((approval) =>
      Object.assign(approval, {
        stepId: stepIdOf(approval.round, approval.step),
        role: roleOf(approval, template, company),
      }),
    ),
    timeline: flow.timeline.map((event) =>
      Object.assign(event, {
        stepId: event.step === undefined ? undefined : stepIdOf(event.round, event.step),
        actorName: people.get(event.actorId)?.name,
        onBehalfOfName: people.get(event.onBehalfOfId)?.name,
      }),
    ),
  };
}

/** A task whose owner has lost the role already gets none, which lets an ordinary one stay where it is. */
function roleOf(task: OldApproval, { route }: OldTemplate, { people }: OldCompany): string | undefined {
  const { approverType, approverRef = '' } = route[task.step - 1] ?? {};
  if (task.decision !== 'pending' || approverType !== 'role') return undefined;
  const roles = JSON.parse(people.get(task.onBehalfOfId ?? task.approverId)?.roles ?? '[]') as string[];
  return roles.includes(approverRef) ? approverRef : undefined;
}

/** One past the route's end is the step that is added when nobody else would sign. */
function newStep({ route }: OldTemplate, round: number, order: number): Step {
  const id = stepIdOf(round, order);
  const planned = route[order - 1];
  if (!planned) return { id, round, order, name: 'Review', rule: 'any' };
  const { name, rule, approverType, approverRef: role = '' } = planned;
  const roleName = ['hr', 'it'].includes(role) ? role.toUpperCase() : role.charAt(0).toUpperCase() + role.slice(1);
  return {
    id,
    round,
    order,
    rule,
    name: name || { manager: 'Manager', role: roleName, user: 'Approver' }[approverType],
  };
}

/** Version 0.1.0 stored no steps, so their states and times are worked out from the events. */
function replaySteps(flow: OldFlow, template: OldTemplate): Step[] {
  const steps = new Map<string, Step>();
  for (const { type, round, at, status, currentStep, step = 0, leftOutSteps = [] } of flow.timeline) {
    const update = (order: number, changes: Partial<Step>): void => {
      const id = stepIdOf(round, order);
      steps.set(id, Object.assign(steps.get(id) ?? newStep(template, round, order), changes));
    };
    if (type === 'submitted') {
      const ahead = round === flow.round && flow.status === 'in_review' ? 'upcoming' : 'not_reached';
      for (const { order } of template.route)
        update(order, { state: leftOutSteps.includes(order) ? 'left_out' : ahead });
    }
    if (type === 'step_opened') update(step, { state: 'current', openedAt: at });
    if (type === 'step_skipped') update(step, { state: 'skipped', closedAt: at });
    // An approval on an "all" step leaves it open until the last one.
    const staysOpen = status === 'in_review' && currentStep === step;
    if (ENDINGS.includes(type) && !staysOpen) update(step, { state: type, closedAt: at });
  }
  return [...steps.values()];
}
