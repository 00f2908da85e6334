// What an open form holds, and how an input reads its own part of that.
import {
  columnKey,
  findField,
  isBlank,
  isRequired,
  problemWith,
  stepOfFieldKey,
  type Field,
  type FieldErrors,
  type ResolvedFields,
  type ResolvedForm,
  type StepTurn,
  type TemplateDefinition,
  type Values,
} from '@form-approval/core';

import type { FileInfo } from '@/lib/files/file-info';

/** Everything that the user has put into a form. */
export interface FormContent {
  values: Values;
  urgent: boolean;
  /** What the ids in the values stand for, so that they can be shown offline. */
  files: Record<string, FileInfo>;
  people: Record<string, string>;
}

export const EMPTY_CONTENT: FormContent = { values: {}, urgent: false, files: {}, people: {} };

export interface FormRules extends Pick<TemplateDefinition, 'fields' | 'checks'> {
  /** Given when an approver fills the form in. Its values are then the submitted ones, with theirs among them. */
  turn?: StepTurn;
}

/** Names a field, or a cell. A row's id stays with it when rows above it come and go. */
export interface Address {
  key: string;
  row?: { table: string; id: number };
}

/** A value that is still on its way to a field, such as a position or a batch of files. */
interface PendingValue {
  label: string;
  /** Whether all of it arrived. */
  arrival: Promise<boolean>;
}

/** What a form shows of one content. It starts afresh when another is loaded. */
export interface FormView extends Pick<FormRules, 'checks'> {
  fields: readonly Field[];
  content: FormContent;
  resolved: ResolvedForm;
  rowIds: Record<string, number[]>;
  /** Each table has at most one row open for editing. */
  openRows: Record<string, number | undefined>;
  /** The inputs that the user has left or that Submit has faulted, by `inputName`. They show their errors. */
  visited: Record<string, true>;
  /** Errors that only the server or an upload could find, by `inputName`. Each lasts until its input changes. */
  refused: Record<string, string>;
  /** Those among `refused` that another answer may mend. Any change hands them back to the form's own rules. */
  refusedByRules: string[];
  /** The input that the user changed last, by `inputName`. */
  lastChanged?: string;
  /** The input to scroll to. A new object asks again. With `typing`, the keyboard goes there too. */
  target?: { name: string; typing?: boolean };
}

export interface FormState extends FormView {
  /** Goes up when the content is replaced from outside, so that the inputs start afresh. */
  edition: number;
  /** By `inputName`. Submit waits for these. */
  pending: Record<string, PendingValue>;
  /** While the form is being submitted it takes no changes, so that what is sent is what shows. */
  locked: boolean;
  /** The open page of a long form. */
  pageId: number;

  change: (address: Address, next: (current: unknown) => unknown, named?: Partial<FormContent>) => void;
  visit: (address: Address) => void;
  setUrgent: (urgent: boolean) => void;
  awaitValue: (address: Address, arrival: PendingValue['arrival']) => void;
  /** Shows content that was not entered here, such as another device's. */
  load: (rules: FormRules, content: FormContent) => void;
  /** Works the form out again, for when the day, the calendar, the applicant or a list may have changed. */
  recalculate: () => void;
  openRow: (table: string, id: number | undefined) => void;
  openPage: (id: number) => void;
  insertRow: (table: string, index: number, row: Values) => void;
  /** Starts a row at the table's end, and gives its id. With `reusesUntouched`, a last row that is as it began will do. */
  addRow: (table: Field, options?: { reusesUntouched: boolean }) => number;
  removeRow: (table: string, id: number) => void;
  /** Drops empty rows, shows every error and scrolls to the first. True if the form may be submitted. */
  validate: () => boolean;
  showRefusals: (errors: FieldErrors) => void;
}

export function inputName({ key, row }: Address): string {
  return row ? `${row.table}.${row.id}.${key}` : key;
}

/** The names of the row's cells all begin with this. */
export function nameOfRow(table: string, id: number): string {
  return inputName({ key: '', row: { table, id } });
}

export function fieldAt({ fields }: FormState, { key, row }: Address): Field | undefined {
  return findField(fields, row ? columnKey(row.table, key) : key);
}

/** Reads from the typed values or from the resolved ones, whose rows are in the same order. */
export function valueAt({ rowIds }: FormState, values: Values, { key, row }: Address): unknown {
  if (!row) return values[key];
  return (values[row.table] as Values[] | undefined)?.[rowIds[row.table]?.indexOf(row.id) ?? -1]?.[key];
}

/** What the rules make of the fields beside an input: those of its row, or the form's own. */
function resolvedAround({ resolved, rowIds }: FormState, { row }: Address): ResolvedFields | undefined {
  return row ? resolved.rows[row.table]?.[rowIds[row.table]?.indexOf(row.id) ?? -1] : resolved;
}

/** An approver is shown someone else's field where it has a check that their answers fail. They cannot type in it. */
export function isSomeoneElses({ fields, resolved }: FormState, { key, row }: Address): boolean {
  return resolved.step !== undefined && stepOfFieldKey(fields, row ? columnKey(row.table, key) : key) !== resolved.step;
}

export function isRequiredAt(state: FormState, field: Field, address: Address): boolean {
  const around = field.requiredIf && resolvedAround(state, address);
  return around ? isRequired(around, field) : field.required;
}

/**
 * An error waits until the user has left the field. One that follows from other answers, as a calculated field's or a
 * check's does, waits only until its own field has a value.
 */
export function errorAt(state: FormState, field: Field, address: Address): string | undefined {
  const name = inputName(address);
  const around = resolvedAround(state, address);
  const followsOthers = field.computed ?? (around?.failedChecks[field.key] && (state.lastChanged ?? name) !== name);
  const isDue = name in state.visited || (followsOthers && !isBlank(field.type, around?.values[field.key]));
  return state.refused[name] ?? (around && isDue ? problemWith(around, field) : undefined);
}
