import { referencesIn, type Values } from '../forms';
import type { Routing } from './approvers';
import type { Flow, Snapshot } from './schema';
import type { RecordEvent } from './schema-events';

export function namesOfChosenPeople(values: Values, { template, directory }: Routing): Snapshot['names'] {
  const chosen = referencesIn(template.fields, values, 'user').flatMap(({ id }) => directory.people.get(id) ?? []);
  return Object.fromEntries(chosen.map(({ id, name }) => [id, name]));
}

/**
 * What a submit fixes on the record. A resubmit keeps the first one's currency and department, because the amounts were
 * written in that currency and the record is dated by its first submit.
 */
export function takeSnapshot(before: Flow, values: Values, currency: string, routing: Routing): Snapshot {
  const { directory, applicant } = routing;
  return {
    currency,
    departmentId: applicant.departmentId,
    departmentName: directory.departments.get(applicant.departmentId)?.name ?? '',
    ...before.snapshot,
    applicantEmail: applicant.email,
    applicantStaffNo: applicant.staffNo,
    applicantJobTitle: applicant.jobTitle,
    names: { ...before.snapshot?.names, [applicant.id]: applicant.name, ...namesOfChosenPeople(values, routing) },
  };
}

type Named = [id: string | undefined, name: string | undefined];

function actorsIn(event: RecordEvent): Named[] {
  const named: Named[] = [];
  if ('actorId' in event) named.push([event.actorId, event.actorName]);
  if ('onBehalfOfId' in event) named.push([event.onBehalfOfId, event.onBehalfOfName]);
  return named;
}

function holdersIn(event: RecordEvent): Named[] {
  if (event.type === 'assigned') return event.toIds.map((id, index) => [id, event.toNames[index]]);
  const named: Named[] = [];
  if ('fromId' in event) named.push([event.fromId, event.fromName]);
  if ('toId' in event) named.push([event.toId, event.toName]);
  return named;
}

/**
 * The names that a record keeps, by id. Someone who acted under two names has the later one here, and a hand-over
 * never replaces the name that they acted under.
 */
export function keptNames({ timeline, snapshot }: Pick<Flow, 'timeline' | 'snapshot'>): Record<string, string> {
  const names: Record<string, string> = {};
  for (const [id, name] of [...timeline.flatMap(holdersIn), ...timeline.flatMap(actorsIn)]) {
    if (id && name) names[id] = name;
  }
  return { ...names, ...snapshot?.names };
}
