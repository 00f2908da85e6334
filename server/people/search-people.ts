import { foldForSearch, layerIndex, searchFor, type Directory, type User } from '@form-approval/core';

/** A position becomes a cursor, which has to stay short. */
const ORDERED_CHARACTERS = 100;

interface SearchEntry {
  person: User;
  /** These two are folded for searching. */
  name: string;
  nameAndAddress: string;
  /** Orders people by name. */
  position: string;
}

// Each change makes a new layer of the recently changed people, most of whom were folded before.
const entriesByPerson = new WeakMap<User, SearchEntry>();
const entriesOf = layerIndex((people) => people.map(entryOf).sort(byPosition));

/** The ids of everyone, leavers too, whose name matches. */
export function findIdsByName({ people }: Directory, typed: string): string[] {
  const { matchesFolded } = searchFor(typed);
  const found = people.select((layer) =>
    entriesOf(layer)
      .filter(({ name }) => matchesFolded(name))
      .map(({ person }) => person),
  );
  return found.map(({ id }) => id);
}

interface PeopleQuery {
  /** Is sought in names and addresses. */
  typed: string;
  accepts: (person: User) => boolean;
  /** The position after which the page starts. */
  after: string;
  count: number;
}

/** The first people who match, by name. */
export function findPeople({ people }: Directory, { typed, accepts, after, count }: PeopleQuery): SearchEntry[] {
  const { matchesFolded } = searchFor(typed);
  const found = people.select((layer, isCurrent) => {
    const page: User[] = [];
    for (const { person, position, nameAndAddress } of entriesOf(layer)) {
      if (matchesFolded(nameAndAddress) && position > after && accepts(person) && isCurrent(person)) page.push(person);
      if (page.length === count) break;
    }
    return page;
  });
  return found.map(entryOf).sort(byPosition).slice(0, count);
}

function entryOf(person: User): SearchEntry {
  let entry = entriesByPerson.get(person);
  if (!entry) {
    const name = foldForSearch(person.name);
    const start = name.length > ORDERED_CHARACTERS ? Array.from(name).slice(0, ORDERED_CHARACTERS).join('') : name;
    const nameAndAddress = [name, foldForSearch(person.email)].join(' ');
    entry = { person, name, nameAndAddress, position: [start, person.id].join('\t') };
    entriesByPerson.set(person, entry);
  }
  return entry;
}

function byPosition(a: SearchEntry, b: SearchEntry): number {
  return a.position < b.position ? -1 : 1;
}
