import { referencesIn, startValues, type DefaultFacts, type Field, type Values } from '@form-approval/core';

import { useKeptLists } from '@/lib/cache/kept-lists';
import { dateTimeIn } from '@/lib/format/dates';
import { currentMe } from '@/stores/session';

export interface LastAnswers {
  values: Values;
  names: Record<string, string>;
}

export function currentDefaultFacts(lastAnswers: Values = {}): DefaultFacts {
  const { user, company, departmentName, managerName = '' } = currentMe();
  return {
    now: dateTimeIn(company.timeZone, new Date()),
    me: user,
    manager: user.managerId ? { id: user.managerId, name: managerName } : undefined,
    departmentName,
    lastAnswers,
    lists: useKeptLists.getState().lists,
  };
}

/** A new form's values, with the names of the people and forms that they refer to. */
export function startContent(
  fields: readonly Field[],
  last?: LastAnswers,
): { values: Values; people: Record<string, string> } {
  const facts = currentDefaultFacts(last?.values);
  const values = startValues(fields, facts);
  const names = new Map(Object.entries(last?.names ?? {}));
  for (const person of [facts.me, facts.manager]) if (person) names.set(person.id, person.name);
  const named = [...referencesIn(fields, values, 'user'), ...referencesIn(fields, values, 'record')];
  return { values, people: Object.fromEntries([...names].filter(([id]) => named.some((one) => one.id === id))) };
}
