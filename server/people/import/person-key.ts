import { foldForSearch, normalizeEmail, type User } from '@form-approval/core';

/** An address, or a name in a form in which "Müller, Zoë" and "Zoe Muller" are the same. */
export function personKey(typed: string): string {
  return typed.includes('@')
    ? normalizeEmail(typed)
    : foldForSearch(typed)
        .split(/[\s,]+/)
        .sort()
        .join(' ');
}

/** Two are enough to know that a name is ambiguous. */
const MOST_KEPT = 2;

/** Whom each name's `personKey` could mean. A leaver counts only when nobody present has the same name. */
export function peopleByName(people: Iterable<User>): Map<string, User[]> {
  const found = new Map<string, User[]>();
  for (const person of people) {
    const key = personKey(person.name);
    const namesakes = [...(found.get(key) ?? []), person];
    const present = namesakes.filter(({ status }) => status !== 'deactivated');
    found.set(key, (present.length > 0 ? present : namesakes).slice(0, MOST_KEPT));
  }
  return found;
}
