import { setImmediate as nextTurn } from 'node:timers/promises';
import { foldForSearch, layerIndex, searchFor, type Directory, type User } from '@form-approval/core';

/** A position becomes a cursor, which has to stay short. */
const ORDERED_CHARACTERS = 100;
const PEOPLE_PER_SEGMENT = 500;

interface Placed {
  person: User;
  /** Orders people by name. */
  position: string;
}

/** One line a person, in the order of their names. One text is searched many times faster than hundreds of small ones. */
interface Segment {
  text: string;
  peopleByLineStart: Map<number, User>;
}

function buildSegment(people: User[]): Segment {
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
}

/** Built a segment at a time, so that other companies' calls go on while a large one is indexed. */
const segmentsOfLayer = layerIndex(async (people) => {
  const segments: Segment[] = [];
  for (let start = 0; start < people.length; start += PEOPLE_PER_SEGMENT) {
    if (start > 0) await nextTurn();
    segments.push(buildSegment(people.slice(start, start + PEOPLE_PER_SEGMENT)));
  }
  return segments;
});

async function segmentsOf({ people }: Directory): Promise<Segment[]> {
  return (await Promise.all(people.layers.map(segmentsOfLayer))).flat();
}

/** Those whose line holds the word, by name. `line` and `name` are folded for searching. */
function* linesWith(
  { text, peopleByLineStart }: Segment,
  word: string,
): Generator<{ person: User; line: string; name: string }> {
  for (let at = text.indexOf(word); at >= 0 && at < text.length;) {
    const [start, end] = [text.lastIndexOf('\n', at) + 1, text.indexOf('\n', at)];
    const [person, line] = [peopleByLineStart.get(start), text.slice(start, end)];
    if (person) yield { person, line, name: line.slice(0, line.indexOf('\t')) };
    at = text.indexOf(word, end + 1);
  }
}

/** The ids of everyone, leavers too, whose name matches. */
export async function findIdsByName(directory: Directory, typed: string): Promise<string[]> {
  const { longestWord, matchesFolded } = searchFor(typed);
  return (await segmentsOf(directory))
    .flatMap((segment) => [...linesWith(segment, longestWord)])
    .filter(({ person, name }) => matchesFolded(name) && directory.people.isCurrent(person))
    .map(({ person }) => person.id);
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
export async function findPeople(
  directory: Directory,
  { typed, accepts, after, count }: PeopleQuery,
): Promise<Placed[]> {
  const { longestWord, matchesFolded } = searchFor(typed);
  const found = (await segmentsOf(directory)).flatMap((segment) => {
    const page: Placed[] = [];
    for (const { person, line, name } of linesWith(segment, longestWord)) {
      if (!matchesFolded(line) || !accepts(person) || !directory.people.isCurrent(person)) continue;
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
