import { Calculation, type CalculationInput } from './formulas/calculation';
import type { FormulaContext } from './formulas/context';
import { Plan } from './formulas/plan';
import type { ResolvedFields } from './formulas/sheet';
import type { StepTurn } from './formulas/step-turn';
import { isBlank, kindOf, rowsOf } from './kinds';
import type { Check, Condition, Field, Values } from './schema';

export interface ResolvedForm extends ResolvedFields {
  fields: readonly Field[];
  /** The step whose approver is filling it in, unless the applicant is. */
  step?: number;
  /** The rows of each shown table, by its key. */
  rows: Record<string, ResolvedFields[] | undefined>;
  /** Whether a condition, such as a step's, holds. There is no answer while it is blank or unknown. */
  test: (condition: Condition) => boolean | undefined;
  /** The same form with other values. It works out only what they change, and an unchanged row keeps its object. */
  withValues: (typed: Values, context: FormulaContext) => ResolvedForm;
}

/**
 * Applies a form's conditions, calculations and checks to values that have yet to be submitted. With `turn`, they are
 * a submitted round's values with one step's answers among them.
 */
export function resolveForm(
  fields: readonly Field[],
  typed: Values,
  context: FormulaContext,
  checks?: readonly Check[],
  turn?: StepTurn,
): ResolvedForm {
  return resolve({ fields, typed, context, checks, turn });
}

function resolve(input: CalculationInput, previous?: Calculation): ResolvedForm {
  const calculation = new Calculation(input, previous);
  return {
    ...calculation.form,
    fields: input.fields,
    step: input.turn?.step,
    rows: calculation.rows,
    test: (condition) => calculation.test(condition),
    withValues: (typed, context) => resolve({ ...input, typed, context }, calculation),
  };
}

/**
 * The fields that a submitted round showed, or with a table's columns, that one of its rows did. It reads the stored
 * values alone, so the answer stays the same whatever becomes of the date, the calendar, the lists and the applicant.
 */
export function shownAsSubmitted(fields: readonly Field[], values: Values): Field[] {
  return new Calculation({ fields, typed: values, isSubmitted: true }).form.shown;
}

/** The calculated fields of a submitted round that have no value, although an answer that they read was given. */
export function unknownAsSubmitted(fields: readonly Field[], values: Values): Field[] {
  const answered = new Set<Field>();
  return Plan.of(fields).order.flatMap(({ field, table, computed }) => {
    const places = table ? rowsOf(table, values[table.key]) : [values];
    const hasValue = places.some((place) => !isBlank(field.type, place[field.key]));
    const isUnknown = !hasValue && !!computed?.targets.some((target) => answered.has(target.field));
    if (hasValue || isUnknown) answered.add(field);
    return isUnknown ? field : [];
  });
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
 * where that has cells to ask for. `isUnwanted` names further rows, such as those that hold only their defaults.
 */
export function emptyRowIndexes(
  form: ResolvedForm,
  table: Field,
  isUnwanted?: (row: ResolvedFields) => boolean,
): number[] {
  const rows = (!table.fixedRows && form.rows[table.key]) || [];
  const empty = rows.flatMap((row, index) =>
    row.shown.every(({ key, type, computed }) => computed ?? isBlank(type, row.values[key])) || isUnwanted?.(row)
      ? index
      : [],
  );
  const keepsFirst = empty.length === rows.length && table.required && table.columns?.some(({ required }) => required);
  return keepsFirst ? empty.slice(1) : empty;
}
