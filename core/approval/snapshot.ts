import { referencesIn, type Values } from '../forms';
import type { Routing } from './approvers';
import type { Flow, Snapshot } from './schema';

/**
 * What a submit fixes on the record. A resubmit keeps the first one's currency and department, because the amounts were
 * written in that currency and the record is dated by its first submit.
 */
export function takeSnapshot(before: Flow, values: Values, currency: string, routing: Routing): Snapshot {
  const { template, directory, applicant } = routing;
  const ids = [applicant.id, ...referencesIn(template.fields, values, 'user').map(({ id }) => id)];
  const named = ids.flatMap((id) => directory.people.get(id) ?? []);
  return {
    currency,
    departmentId: applicant.departmentId,
    departmentName: directory.departments.get(applicant.departmentId)?.name ?? '',
    ...before.snapshot,
    applicantEmail: applicant.email,
    names: { ...before.snapshot?.names, ...Object.fromEntries(named.map(({ id, name }) => [id, name])) },
  };
}

/** The names that a record keeps, by id. Someone who acted under two names has the later one here. */
export function keptNames({ timeline, snapshot }: Pick<Flow, 'timeline' | 'snapshot'>): Record<string, string> {
  const names: Record<string, string> = {};
  for (const event of timeline) {
    if ('actorId' in event && event.actorId && event.actorName) names[event.actorId] = event.actorName;
    if ('onBehalfOfId' in event && event.onBehalfOfId && event.onBehalfOfName) {
      names[event.onBehalfOfId] = event.onBehalfOfName;
    }
  }
  return { ...names, ...snapshot?.names };
}
