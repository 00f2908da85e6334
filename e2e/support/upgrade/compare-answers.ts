import { parse } from 'csv-parse/sync';
import { ask, clientOf, type Answer, type OldAnswers } from './old-data';

const REROUTED = '(confidentialWithManager|confidentialWithAdmin)';

/** What an upgrade is meant to change. Each is matched against "who path: place in the answer". */
const INTENDED_CHANGES = [
  // A first admin who holds every job role becomes a stand-in, is told, and no longer browses by those roles.
  /^ada \/me: \.user\.roles/,
  / \/users: \.items\[ada\]\.roles/,
  /^ada \/(roles|setup|templates\/browsable|records\?view=browse):/,
  /^ada \S+: answers 404, not 200$/,
  /^ada \/(notifications|audit)\S+: \.items\[\S+\] is new$/,
  /: \.upcoming\[\d\]\.approvers\[ada\] is gone$/,
  // A confidential form is taken from those whom it may no longer reach.
  new RegExp(` /records/${REROUTED}: (answers 404|\\.(approvals|people|actions)|\\.timeline\\[\\d+\\] is new)`),
  new RegExp(` /records\\S+: \\.items\\[${REROUTED}\\]`),
  /^(ada|marco) \/notifications\S+: \.items\[\S+\] is gone$/,
  /^(ada|marco) \/records\/counts: \.todo/,
  /^ada \/records\/waiting: \.items is in another order$/,
  // A request counts as read once its task has gone.
  / \/notifications\S+: \.items\[\S+\]\.read is true/,
  // An approver can also add a colleague, and an applicant can set a returned form aside.
  / \/records\/\w+: \.actions\[[45]\] is new$/,
  // Two fields that shared a key are exported apart.
  / \/records\/export\S+: \[1\]\.VAT 20% is "", not "5"$/,
];

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** Items go by their ids where they have them, so that one new item is one difference. */
function itemsByName(list: unknown[]): Map<string, unknown> {
  return new Map(
    list.map((item, index) => [isObject(item) && typeof item.id === 'string' ? item.id : `${index}`, item]),
  );
}

function* listDifferences(place: string, oldList: unknown[], newList: unknown[]): Generator<string> {
  const [old, now] = [itemsByName(oldList), itemsByName(newList)];
  for (const [name, item] of old) yield* differences(`${place}[${name}]`, item, now.get(name));
  for (const name of now.keys()) if (!old.has(name)) yield `${place}[${name}] is new`;
  const order = (items: typeof old): string =>
    [...items.keys()].filter((name) => old.has(name) && now.has(name)).join();
  if (order(old) !== order(now)) yield `${place} is in another order`;
}

/** An object may have gained keys. Anything else is a difference. */
function* differences(place: string, old: unknown, now: unknown): Generator<string> {
  if (now === undefined) yield `${place} is gone`;
  else if (Array.isArray(old) && Array.isArray(now)) yield* listDifferences(place, old, now);
  else if (isObject(old) && isObject(now)) {
    for (const key of Object.keys(old)) yield* differences(`${place}.${key}`, old[key], now[key]);
  } else if (old !== now) yield `${place} is ${JSON.stringify(now)}, not ${JSON.stringify(old)}`;
}

function answerDifferences(old: Answer, now: Answer): string[] {
  if (now.status !== old.status) return [`answers ${now.status}, not ${old.status}`];
  if (old.status !== 200) return [];
  const read = ({ path, body }: Answer): unknown =>
    path.startsWith('/records/export') ? parse(body as string, { columns: true }) : body;
  return [...differences('', read(old), read(now))];
}

/** Asks the server all that the old one was asked, and lists what differs although no rule has changed it. */
export async function unintendedChanges(server: { url: string }, old: OldAnswers): Promise<string[]> {
  const named = Object.entries({ ...old.people, ...old.forms });
  const withNames = (text: string): string => named.reduce((all, [name, { id }]) => all.replaceAll(id, name), text);
  const changes: string[] = [];
  for (const answer of old.answers) {
    const { who, path } = answer;
    const now = await ask(clientOf(server, old, who), who, path);
    changes.push(...answerDifferences(answer, now).map((change) => withNames(`${who} ${path}: ${change}`)));
  }
  return changes.filter((change) => !INTENDED_CHANGES.some((intended) => intended.test(change)));
}
