import { LIMITS } from '../limits';
import type { FieldErrors } from '../refusal';
import { checkLength, comparableText, isBlankText } from '../text';
import type { ListItem } from './schema';

const MOST_PROBLEMS = 100;

/** In the order in which they first appear. */
export function columnNamesOf(items: readonly ListItem[]): string[] {
  const names = new Set<string>();
  for (const { columns } of items) for (const name in columns) names.add(name);
  return [...names];
}

export function checkColumnNames(names: readonly string[]): string | undefined {
  if (names.length > LIMITS.listColumns) return `A list has at most ${LIMITS.listColumns} columns.`;
  if (names.some(isBlankText)) return 'A column has no name.';
  const folded = names.map(comparableText);
  const repeated = names.find((name, index) => folded.indexOf(comparableText(name)) < index);
  if (repeated) return `Two columns are called “${repeated}”.`;
  return names.map((name) => checkLength(name, LIMITS.nameLength)).find(Boolean);
}

/** What stops a list from being saved. Formulas compare text loosely, so they could not tell `Car` from `car `. */
export function checkListItems(items: readonly ListItem[]): FieldErrors {
  const columnProblem = checkColumnNames(columnNamesOf(items));
  const problems: [string, string][] = columnProblem ? [['items', columnProblem]] : [];
  const seen = new Set<string>();
  items.forEach(({ name }, index) => {
    const folded = comparableText(name);
    if (seen.has(folded)) problems.push([`items.${index}.name`, `“${name}” is in the list twice.`]);
    seen.add(folded);
  });
  return Object.fromEntries(problems.slice(0, MOST_PROBLEMS));
}

export interface MergedItems {
  items: ListItem[];
  added: number;
  changed: number;
  /** Active items that the imported ones do not include. */
  missing: number;
}

/** An imported item updates the one of its name, and leaves alone the `columnNames` that the import does not have. */
export function mergeItems(
  current: readonly ListItem[],
  imported: { items: readonly ListItem[]; columnNames: readonly string[] },
  deactivateMissing: boolean,
): MergedItems {
  const unmatched = new Map(imported.items.map((item) => [comparableText(item.name), item]));
  const spellings = new Map(columnNamesOf(current).map((name) => [comparableText(name), name]));
  const replaced = new Map(imported.columnNames.map((name) => [name, spellings.get(comparableText(name)) ?? name]));
  let changed = 0;
  let missing = 0;

  function updated(item: ListItem, { active, columns = {} }: ListItem): ListItem {
    const cells = new Map(Object.entries(item.columns ?? {}));
    for (const [importedName, name] of replaced) {
      const cell = Object.hasOwn(columns, importedName) ? columns[importedName] : undefined;
      if (cell === undefined) cells.delete(name);
      else cells.set(name, cell);
    }
    return { name: item.name, active, ...(cells.size > 0 && { columns: Object.fromEntries(cells) }) };
  }

  const kept = current.map((item) => {
    const key = comparableText(item.name);
    const match = unmatched.get(key);
    if (!match) {
      missing += Number(item.active);
      return deactivateMissing ? { ...item, active: false } : item;
    }
    unmatched.delete(key);
    const next = updated(item, match);
    changed += Number(JSON.stringify(next) !== JSON.stringify(item));
    return next;
  });
  const added = [...unmatched.values()].map((item) => updated({ name: item.name, active: true }, item));
  return { items: [...kept, ...added], added: added.length, changed, missing };
}
