import { comparableText, trimText } from '../../text';
import { kindOf } from '../kinds';
import type { Field } from '../schema';
import { columnsOf, findTarget, type Reach } from './targets';
import { replaceTokens, tokenize } from './tokenize';
import type { Span } from './tree';

/** A label as it can stand between braces. A quote in it could close a text that the admin has only begun. */
export function plainLabel({ label, key }: Field): string {
  return trimText(label.replace(/[{}"“”„]/g, '')) || key;
}

export interface NamedPath {
  path: string;
  /** What an admin sees in its place, such as "Lines.Amount". No two in one reach are alike. */
  name: string;
  field: Field;
}

function namesOf(field: Field, within?: NamedPath): NamedPath[] {
  const { operand, holdsNoValue } = kindOf(field.type);
  const [path, name] = [field.key, plainLabel(field)];
  const own = within
    ? { path: `${within.path}.${path}`, name: `${within.name}.${name}`, field }
    : { path, name, field };
  const ends = operand === 'range' ? ['start', 'end'] : [];
  return [
    ...(holdsNoValue ? [] : [own]),
    ...ends.map((end) => ({ path: `${own.path}.${end}`, name: `${own.name}.${end}`, field })),
    ...columnsOf(field).flatMap((column) => namesOf(column, own)),
  ];
}

/** A formula is stored with keys, so that renaming a field changes nothing in it, and shown and typed with labels. */
export class FieldNames {
  /** All that a formula in this reach can read, nearest first. */
  readonly all: NamedPath[];
  private readonly pathsByName = new Map<string, string>();

  constructor(reach: Reach) {
    this.all = [...columnsOf(reach.table), ...reach.fields]
      .flatMap((field) => namesOf(field))
      .filter(({ path, field }) => findTarget(path, reach)?.field === field)
      .map((named) => {
        let { name } = named;
        for (let count = 2; this.pathsByName.has(comparableText(name)); count++) name = `${named.name} (${count})`;
        this.pathsByName.set(comparableText(name), named.path);
        return { ...named, name };
      });
  }

  nameOf(path: string): string | undefined {
    return this.all.find((named) => named.path === path)?.name;
  }

  toLabels(formula: string): string {
    return replaceFields(formula, (path) => this.nameOf(path));
  }

  toKeys(text: string): string {
    return replaceFields(text, (name) => this.pathsByName.get(comparableText(name)));
  }
}

function replaceFields(formula: string, rename: (inBraces: string) => string | undefined): string {
  return replaceTokens(formula, ({ kind, value }) => (kind === 'field' ? `{${rename(value) ?? value}}` : undefined));
}

/** Where a stretch of a formula lies in its other spelling. The two have the same tokens. */
export function translateSpan({ start, end }: Span, from: string, to: string): Span {
  const source = tokenize(from);
  const within = tokenize(to).filter(
    (_, index) => (source[index]?.end ?? 0) > start && (source[index]?.start ?? end) < end,
  );
  return { start: within[0]?.start ?? to.length, end: within.at(-1)?.end ?? to.length };
}
