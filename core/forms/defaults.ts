// What a form or a row starts with. Only the app fills in defaults, and only once.
import { checkListedChoice } from '../lists/listed-choices';
import { alignWithLines } from './fixed-rows';
import { withoutStaleRates } from './formulas/rates';
import { columnsOf, stepOfField } from './formulas/targets';
import { isBlank, isTable, kindOf, rowsOf } from './kinds';
import type { DefaultFacts, DefaultSource } from './kinds/kind';
import { copyValues } from './move-draft';
import type { Field, Values } from './schema';
import { checkValue } from './validate';
import { DEFAULT_SOURCES } from './vocabulary';

/** Evidence and declarations, which are never copied, are never filled in for the user either. */
export function takesDefault(field: Field): boolean {
  const kind = kindOf(field.type);
  return !kind.holdsNoValue && !field.computed && (isTable(field) || kind.isCopied?.(field) !== false);
}

/** No related form is one that every applicant may see. */
export function takesDefaultValue(field: Field): boolean {
  return takesDefault(field) && kindOf(field.type).refersTo !== 'record';
}

export function defaultSourcesFor(field: Field): DefaultSource[] {
  const { defaults = {} } = kindOf(field.type);
  return takesDefault(field) ? DEFAULT_SOURCES.filter((source) => source === 'last' || source in defaults) : [];
}

function sourceOf({ default: preset }: Field): DefaultSource | undefined {
  return preset && 'from' in preset ? preset.from : undefined;
}

/** Whether the field, or one of its columns, starts from the applicant's last answer. */
export function needsLastAnswer(field: Field): boolean {
  return sourceOf(field) === 'last' || !!field.columns?.some(needsLastAnswer);
}

/** What the defaults need of the applicant's last form. Its currencies say what its rates were for. */
export function lastAnswersIn(fields: readonly Field[], values: Values): Values {
  const currencyKeys = fields.flatMap((field) => [field, ...columnsOf(field)]).map((field) => field.currencyField);
  const needed = fields.filter((field) => needsLastAnswer(field) || currencyKeys.includes(field.key));
  // A checklist is never copied whole, but one of its columns may ask for its last answers.
  return copyValues(
    needed.map((field) => ({ ...field, fixedRows: false })),
    values,
  );
}

/** The shared lists that say whether a default can still be chosen. */
export function listIdsOfDefaults(fields: readonly Field[]): string[] {
  return fields.flatMap(
    ({ default: preset, listId, columns = [] }) => (preset && listId) ?? listIdsOfDefaults(columns),
  );
}

function defaultOf(field: Field, facts: DefaultFacts, last: Values): unknown {
  const { default: preset, type, key } = field;
  if (!preset || !takesDefault(field)) return undefined;
  const ifOffered = (value: unknown): unknown => (checkListedChoice(field, value, [], facts.lists) ? undefined : value);
  if ('value' in preset) return ifOffered(preset.value);
  const value = preset.from === 'last' ? last[key] : kindOf(type).defaults?.[preset.from]?.(facts);
  // A department may not be among the options, and an old answer may break a newer rule.
  return checkValue(field, value) ? undefined : ifOffered(value);
}

function defaultsOf(fields: readonly Field[], facts: DefaultFacts, last: Values = {}): Values {
  const values = Object.fromEntries(fields.map((field) => [field.key, defaultOf(field, facts, last)]));
  // The last rate is repeated only along with the currency that it was for.
  const repeatable = withoutStaleRates(fields, last, values);
  return Object.fromEntries(
    fields.flatMap((field) => {
      const value = (sourceOf(field) === 'last' ? repeatable : values)[field.key];
      return isBlank(field.type, value) ? [] : [[field.key, value]];
    }),
  );
}

/** The columns that are filled in by whoever adds the table's rows. */
function firstColumnsOf(table: Field): Field[] {
  return columnsOf(table).filter((column) => stepOfField(column, table) === table.step);
}

/** A table that needs a row starts with one, which saves a tap. */
export function startsWithRow(table: Field): boolean {
  return table.required && firstColumnsOf(table).some((column) => column.required);
}

/** A new row takes its first date, and any "last answer", from the row above. */
export function startRow(table: Field, facts: DefaultFacts, above?: Values): Values {
  const columns = firstColumnsOf(table);
  const row = defaultsOf(columns, facts, above ?? rowsOf(table, facts.lastAnswers[table.key]).at(-1));
  const date = columns.find(({ type }) => kindOf(type).operand === 'date');
  return date && above?.[date.key] ? { ...row, [date.key]: above[date.key] } : row;
}

/** A line's "last answer" is the one that the same line had. */
function startLines(table: Field, lines: readonly Values[], facts: DefaultFacts): Values[] {
  const answered = alignWithLines(table, rowsOf(table, facts.lastAnswers[table.key]));
  return lines.map((line, index) => ({ ...defaultsOf(firstColumnsOf(table), facts, answered[index]), ...line }));
}

/** What the applicant's fields start with, or with `step`, that step's. */
export function startValues(allFields: readonly Field[], facts: DefaultFacts, step?: number): Values {
  const fields = allFields.filter((field) => field.step === step);
  const values = defaultsOf(fields, facts, facts.lastAnswers);
  for (const table of fields.filter(isTable)) {
    const [given, row] = [rowsOf(table, values[table.key]), startRow(table, facts)];
    if (table.fixedRows) values[table.key] = startLines(table, given, facts);
    else if (given.length > 0) values[table.key] = given.map((cells) => ({ ...row, ...cells }));
    else if (startsWithRow(table)) values[table.key] = [row];
  }
  return values;
}

/** "Use as a new form" repeats the answers, apart from those that say when the form was started. */
export function startFromCopy(fields: readonly Field[], values: Values, facts: DefaultFacts): Values {
  const timed = fields.filter((field) => !field.step && ['today', 'now'].includes(sourceOf(field) ?? ''));
  return { ...copyValues(fields, values), ...defaultsOf(timed, facts) };
}
