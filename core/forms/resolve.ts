import { testCondition } from './conditions';
import { isBlank, kindOf, normalizeValue, rowsOf } from './kinds';
import type { Field, Values } from './schema';
import { computeValue } from './totals';

export interface ResolvedForm {
  /** The fields that their conditions show, in order. */
  shown: Field[];
  /** What would be submitted: computed values filled in, hidden and blank ones left out. */
  values: Values;
}

/** Applies conditions and totals to a form's values, or with a table's columns, to one of its rows. */
export function resolveForm(fields: readonly Field[], typed: Values): ResolvedForm {
  const byKey = new Map(fields.map((field) => [field.key, field]));
  // A field may depend on a later one, so each is settled on first use. Null means hidden.
  const settled = new Map<string, { value: unknown } | null>();

  function settle(key: string): { value: unknown } | null {
    const field = byKey.get(key);
    if (field && !settled.has(key)) {
      settled.set(key, null);
      if (isShown(field)) settled.set(key, { value: valueOf(field) });
    }
    return settled.get(key) ?? null;
  }

  function isShown({ showIf }: Field): boolean {
    if (!showIf) return true;
    const tested = byKey.get(showIf.field);
    const state = settle(showIf.field);
    return tested !== undefined && state !== null && testCondition(showIf, tested, state.value) === true;
  }

  function valueOf(field: Field): unknown {
    if (field.computed) return computeValue(field, fields, (key) => settle(key)?.value);
    const value = typed[field.key];
    if (value === kindOf(field.type).untouched) return value;
    if (isBlank(field.type, value)) return undefined;

    const rows = rowsOf(field, value);
    if (rows.length > 0) return rows.map((row) => resolveRow(field, row).values);
    return normalizeValue(field, value);
  }

  const shown = fields.filter(({ key }) => settle(key));
  const values: Values = {};
  for (const { key } of shown) {
    const value = settle(key)?.value;
    if (value !== undefined) values[key] = value;
  }
  return { shown, values };
}

const resolvedRows = new WeakMap<Values, { table: Field; row: ResolvedForm }>();

/** An edit replaces its row and leaves the others as they are, so a keystroke in a long table resolves one row. */
export function resolveRow(table: Field, typed: Values): ResolvedForm {
  const known = resolvedRows.get(typed);
  if (known?.table === table) return known.row;
  const row = resolveForm(table.columns ?? [], typed);
  resolvedRows.set(typed, { table, row });
  return row;
}

export interface Section {
  heading: string | undefined;
  fields: Field[];
}

/** Groups the shown fields under their headings. A heading stays even when the field that starts it is hidden. */
export function groupBySection(fields: readonly Field[], shown: readonly Field[] = fields): Section[] {
  const visible = new Set(shown);
  const sections: Section[] = [];
  for (const field of fields) {
    const startsSection = sections.length === 0 || (field.section && field.section !== sections.at(-1)?.heading);
    if (startsSection) sections.push({ heading: field.section, fields: [] });
    if (visible.has(field)) sections.at(-1)?.fields.push(field);
  }
  return sections.filter((section) => section.fields.length > 0);
}

/** On a screen an unticked box is an answer, "no". Left out, it would be blank, and keep the steps that test it. */
export function withUntickedBoxes(fields: readonly Field[], typed: Values): Values {
  const values = { ...typed };
  for (const field of fields) {
    const { untouched } = kindOf(field.type);
    if (untouched !== undefined) values[field.key] ??= untouched;
    const rows = rowsOf(field, typed[field.key]);
    if (rows.length > 0) values[field.key] = rows.map((row) => withUntickedBoxes(field.columns ?? [], row));
  }
  return values;
}

/**
 * The rows that the app drops before a submit, since nothing was put in them. A table that needs a row keeps its first
 * where that has cells to ask for.
 */
export function emptyRowIndexes(table: Field, value: unknown): number[] {
  const rows = rowsOf(table, value);
  const empty = rows.flatMap((row, index) => {
    const { shown, values } = resolveRow(table, row);
    return shown.every(({ key, type }) => isBlank(type, values[key])) ? index : [];
  });
  const keepsFirst = empty.length === rows.length && table.required && table.columns?.some(({ required }) => required);
  return keepsFirst ? empty.slice(1) : empty;
}
