import { foldForSearch, layerIndex, searchFor, type Directory, type RosterLayer, type User } from '@form-approval/core';

/** A position becomes a cursor, which has to stay short. */
const ORDERED_CHARACTERS = 100;

interface Placed {
  person: User;
  /** Orders people by name. */
  position: string;
}

/** One line a person, in the order of their names. One text is searched many times faster than 10,000 small ones. */
const linesOf = layerIndex((people) => {
  const fold = (text: string): string => foldForSearch(text).replace(/[\t\n]/g, ' ');
  const entries = people.map((person) => {
    const name = fold(person.name);
    return { person, position: positionOf(person, name), line: `${name}\t${fold(person.email)}\n` };
  });
  const peopleByLineStart = new Map<number, User>();
  let start = 0;
  for (const { person, line } of entries.sort(byPosition)) {
    peopleByLineStart.set(start, person);
    start += line.length;
  }
  return { text: entries.map(({ line }) => line).join(''), peopleByLineStart };
});

/** Those whose line holds the word, by name. `line` and `name` are folded for searching. */
function* linesWith(layer: RosterLayer, word: string): Generator<{ person: User; line: string; name: string }> {
  const { text, peopleByLineStart } = linesOf(layer);
  for (let at = text.indexOf(word); at >= 0 && at < text.length;) {
    const [start, end] = [text.lastIndexOf('\n', at) + 1, text.indexOf('\n', at)];
    const [person, line] = [peopleByLineStart.get(start), text.slice(start, end)];
    if (person) yield { person, line, name: line.slice(0, line.indexOf('\t')) };
    at = text.indexOf(word, end + 1);
  }
}

/** The ids of everyone, leavers too, whose name matches. */
export function findIdsByName({ people }: Directory, typed: string): string[] {
  const { longestWord, matchesFolded } = searchFor(typed);
  const found = people.select((layer) =>
    [...linesWith(layer, longestWord)].filter(({ name }) => matchesFolded(name)).map(({ person }) => person),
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
export function findPeople({ people }: Directory, { typed, accepts, after, count }: PeopleQuery): Placed[] {
  const { longestWord, matchesFolded } = searchFor(typed);
  const found = people.layers.flatMap((layer) => {
    const page: Placed[] = [];
    for (const { person, line, name } of linesWith(layer, longestWord)) {
      if (!matchesFolded(line) || !accepts(person) || !people.isCurrent(person)) continue;
      const position = positionOf(person, name);
      if (position > after) page.push({ person, position });
      if (page.length === count) break;
    }
    return page;
  });
  return found.sort(byPosition).slice(0, count);
}

function positionOf({ id }: User, foldedName: string): string {
  const isLong = foldedName.length > ORDERED_CHARACTERS;
  return `${isLong ? Array.from(foldedName).slice(0, ORDERED_CHARACTERS).join('') : foldedName}\t${id}`;
}

function byPosition(a: Placed, b: Placed): number {
  return a.position < b.position ? -1 : 1;
}
