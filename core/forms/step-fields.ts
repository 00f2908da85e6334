// The part of a form that the approver of a step fills in. A step goes by its number here.
import type { FieldErrors } from '../refusal';
import { countOf } from '../text';
import { startRow, startValues } from './defaults';
import { columnsOf, findTarget, stepOfField } from './formulas/targets';
import { rowsOf, valueAs } from './kinds';
import type { DefaultFacts } from './kinds/kind';
import { cellPath } from './references';
import type { Field, Values } from './schema';

const NOT_YOURS = 'This field is not yours to fill in.';

/** Whether that step fills in any field or column, or with no step given, whether any step does. */
export function hasStepFields(fields: readonly Field[], step?: number): boolean {
  return fields.some(
    (field) =>
      (field.step !== undefined && field.step === (step ?? field.step)) ||
      (!!field.columns && hasStepFields(field.columns, step)),
  );
}

/** The step that fills in the field with this key, or the column that `table.column` names. */
export function stepOfFieldKey(fields: readonly Field[], fieldKey: string): number | undefined {
  const target = findTarget(fieldKey, { fields });
  return target && stepOfField(target.field, target.table);
}

/** A step's own fields, and the tables that it has columns in. Each table has only that step's columns. */
export function fieldsOfStep(fields: readonly Field[], step: number): Field[] {
  return fields.flatMap((field) => {
    const columns = columnsOf(field).filter((column) => stepOfField(column, field) === step);
    if (columns.length > 0) return { ...field, columns };
    return field.step === step ? field : [];
  });
}

/** Only the values of these fields, and in a table, of its columns. */
export function pickValues(fields: readonly Field[], values: Values): Values {
  return Object.fromEntries(
    fields.flatMap((field) => {
      const value = values[field.key];
      const rows = rowsOf(field, value).map((row) => pickValues(columnsOf(field), row));
      return value === undefined ? [] : [[field.key, rows.length > 0 ? rows : value]];
    }),
  );
}

/** Puts a step's answers among the round's values. It adds no row to a table that is someone else's. */
export function withStepValues(fields: readonly Field[], step: number, submitted: Values, answers: Values): Values {
  const values = { ...submitted };
  for (const field of fieldsOfStep(fields, step)) {
    const { key } = field;
    const [rows, cells] = [rowsOf(field, submitted[key]), rowsOf(field, answers[key])];
    if (field.step === step) values[key] = answers[key];
    else if (rows.length > 0) values[key] = rows.map((row, index) => ({ ...row, ...cells[index] }));
  }
  return values;
}

/** The defaults that a step's answers start from. */
export function startStepValues(
  fields: readonly Field[],
  step: number,
  submitted: Values,
  facts: DefaultFacts,
): Values {
  const own = fieldsOfStep(fields, step);
  const answers = startValues(own, facts, step);
  for (const table of own.filter((field) => field.step !== step)) {
    answers[table.key] = rowsOf(table, submitted[table.key]).map(() => startRow({ ...table, step }, facts));
  }
  return answers;
}

/** An error on each answer that is not for this step to give. With no step, none is. */
export function checkStepOwnership(
  fields: readonly Field[],
  step: number | undefined,
  submitted: Values,
  answers: Values,
): FieldErrors {
  const own = step === undefined ? [] : fieldsOfStep(fields, step);
  const errors: FieldErrors = {};
  for (const [key, value] of Object.entries(answers)) {
    const field = own.find((one) => one.key === key);
    if (!field) {
      errors[key] = NOT_YOURS;
      continue;
    }
    const [rows, rowCount] = [valueAs('table', value), rowsOf(field, submitted[key]).length];
    if (field.step !== step && (!rows || rows.length > rowCount)) {
      errors[key] = `This table has ${countOf(rowCount, 'row')}. Give your cells for each, in order.`;
    }
    rowsOf(field, value).forEach((row, index) => {
      const foreign = Object.keys(row).find((cell) => !columnsOf(field).some((column) => column.key === cell));
      if (foreign === undefined) return;
      errors[cellPath(key, index, foreign)] = NOT_YOURS;
      errors[key] ??= `Check row ${index + 1}.`;
    });
  }
  return errors;
}
