import {
  alignWithLines,
  checkForm,
  columnKey,
  emptyRowIndexes,
  findField,
  isBlank,
  isRequired,
  isTable,
  problemWith,
  REQUIRED_MESSAGE,
  resolveForm,
  startRow,
  startsWithRow,
  stepOfFieldKey,
  valueAs,
  withoutStaleRates,
  type Field,
  type FieldErrors,
  type ResolvedFields,
  type ResolvedForm,
  type StepTurn,
  type TemplateDefinition,
  type Values,
} from '@form-approval/core';
import { createStore, type StoreApi } from 'zustand';

import type { FileInfo } from '@/lib/files/file-info';

import { currentDefaultFacts } from './default-facts';
import { pageIdOf } from './form-pages';
import { currentFormulaContext } from './formula-context';
import { canShowWhole } from './understood';

/** Everything that the user has put into a form. */
export interface FormContent {
  values: Values;
  urgent: boolean;
  /** What the ids in the values stand for, so that they can be shown offline. */
  files: Record<string, FileInfo>;
  people: Record<string, string>;
}

export const EMPTY_CONTENT: FormContent = { values: {}, urgent: false, files: {}, people: {} };

interface FormRules extends Pick<TemplateDefinition, 'fields' | 'checks'> {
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
interface FormView extends Pick<FormRules, 'checks'> {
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

/** One store per open form, so that each input can listen to its own value alone. */
export type FormStore = StoreApi<FormState>;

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

function rowsAt(values: Values, table: string): Values[] {
  return valueAs('table', values[table]) ?? [];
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

/** Whether an error comes from a check, a calculation or a condition, and so from other answers too. */
function isFromRule(state: FormState, address: Address, message: string): boolean {
  const field = fieldAt(state, address);
  if (field?.computed || (field?.requiredIf && message === REQUIRED_MESSAGE)) return true;
  return !!state.checks?.some((check) => check.message === message);
}

/** Values from elsewhere may lack a table's first row, or the lines of a checklist. */
function withFirstRows(fields: readonly Field[], loaded: Values, step: number | undefined): Values {
  const values = { ...loaded };
  for (const table of fields.filter((field) => field.step === step)) {
    if (table.fixedRows) values[table.key] = alignWithLines(table, rowsAt(loaded, table.key));
    else if (startsWithRow(table)) values[table.key] ??= [{}];
  }
  return values;
}

/** `onEdit` hears of each change that the user makes. */
export function createFormStore(
  startRules: FormRules,
  start = EMPTY_CONTENT,
  onEdit?: (content: FormContent) => void,
  lastAnswers?: () => Values | undefined,
): FormStore {
  let lastRowId = 0;
  const newRow = (table: Field, above: Values | undefined): Values =>
    startRow(table, currentDefaultFacts(lastAnswers?.()), above);

  function viewOf(rules: FormRules, loaded: FormContent, earlierIds: FormView['rowIds'] = {}): FormView {
    const { fields, checks, turn } = rules;
    const values = withFirstRows(fields, loaded.values, turn?.step);
    const tables = fields.filter(isTable).map(({ key }) => key);
    // A table that keeps its length keeps its ids, so that a pending value still finds its row.
    function idsOf(table: string): number[] {
      const [rows, earlier] = [rowsAt(values, table), earlierIds[table]];
      return earlier?.length === rows.length ? earlier : rows.map(() => ++lastRowId);
    }
    const rowIds = Object.fromEntries(tables.map((key) => [key, idsOf(key)]));
    return {
      fields,
      checks,
      content: { ...loaded, values },
      resolved: resolveForm(fields, values, currentFormulaContext(), checks, turn),
      rowIds,
      openRows: Object.fromEntries(tables.map((key) => [key, rowIds[key]?.length === 1 ? rowIds[key][0] : undefined])),
      visited: {},
      refused: {},
      refusedByRules: [],
      lastChanged: undefined,
      target: undefined,
    };
  }

  return createStore<FormState>((set, get) => {
    function edit(content: FormContent, also?: Partial<FormState>): void {
      if (get().locked) return;
      set({ ...also, content });
      onEdit?.(content);
    }

    function valuesWith(key: string, value: unknown): Values {
      const { values } = get().content;
      const { [key]: _old, ...others } = values;
      return value === undefined ? others : { ...values, [key]: value };
    }

    function setValues(values: Values, also: Partial<FormState>, named?: Partial<FormContent>): void {
      const { content } = get();
      const resolved = get().resolved.withValues(values, currentFormulaContext());
      const files = named?.files ? { ...content.files, ...named.files } : content.files;
      const people = named?.people ? { ...content.people, ...named.people } : content.people;
      const { refused, refusedByRules } = { ...get(), ...also };
      const standing = Object.fromEntries(Object.entries(refused).filter(([name]) => !refusedByRules.includes(name)));
      edit({ ...content, values, files, people }, { ...also, resolved, refused: standing });
    }

    /** Whether the row holds nothing but what a new one in its place would. */
    function isUntouched(table: Field, row: Values): boolean {
      const rows = rowsAt(get().content.values, table.key);
      const fresh = newRow(table, rows[rows.indexOf(row) - 1]);
      return (table.columns ?? []).every(({ key, type }) => isBlank(type, row[key]) || row[key] === fresh[key]);
    }

    function removeEmptyRows(): void {
      const { fields, resolved, rowIds, removeRow } = get();
      for (const table of fields.filter(({ step }) => step === resolved.step)) {
        // A row that only has its defaults is kept where they make it whole.
        const isUnwanted = (row: ResolvedFields): boolean =>
          row.shown.some((column) => problemWith(row, column)) && isUntouched(table, row.typed);
        const empty = emptyRowIndexes(resolved, table, isUnwanted);
        for (const id of rowIds[table.key]?.filter((_, index) => empty.includes(index)) ?? []) removeRow(table.key, id);
      }
    }

    /** Errors name a cell by its row's position. */
    function addressOf(path: string): Address {
      const [table = '', index, key] = path.split('.');
      const id = get().rowIds[table]?.[Number(index)];
      return key === undefined || id === undefined ? { key: table } : { key, row: { table, id } };
    }

    function showErrors(errors: FieldErrors): void {
      const addresses = Object.keys(errors).map(addressOf);
      const [first] = addresses;
      if (!first) return;
      if (first.row) get().openRow(first.row.table, first.row.id);
      const faulted = Object.fromEntries(addresses.map((address) => [inputName(address), true] as const));
      const pageId = pageIdOf(get().fields, first.row?.table ?? first.key);
      set(({ visited }) => ({ visited: { ...visited, ...faulted }, pageId, target: { name: inputName(first) } }));
    }

    return {
      ...viewOf(startRules, start),
      edition: 0,
      pending: {},
      locked: false,
      pageId: 0,

      change(address, next, named) {
        const state = get();
        // A pending value may arrive after a new version of the template has removed its field.
        if (!fieldAt(state, address)) return;
        const { key, row } = address;
        const value = next(valueAt(state, state.content.values, address));
        const { [inputName(address)]: _mended, [row?.table ?? key]: _ofTable, ...refused } = state.refused;
        const withCell = ({ table, id }: NonNullable<typeof row>): Values[] =>
          rowsAt(state.content.values, table).map((cells, index) =>
            state.rowIds[table]?.[index] === id ? { ...cells, [key]: value } : cells,
          );
        const changed = valuesWith(row?.table ?? key, row ? withCell(row) : value);
        const values = withoutStaleRates(state.fields, state.content.values, changed);
        setValues(values, { refused, lastChanged: inputName(address) }, named);
      },

      visit: (address) => set(({ visited }) => ({ visited: { ...visited, [inputName(address)]: true } })),

      setUrgent: (urgent) => edit({ ...get().content, urgent }),

      awaitValue(address, arrival) {
        const name = inputName(address);
        const label = fieldAt(get(), address)?.label ?? '';
        set(({ pending }) => ({ pending: { ...pending, [name]: { label, arrival } } }));
        void arrival.finally(() => set(({ pending: { [name]: _settled, ...pending } }) => ({ pending })));
      },

      load: (rules, content) =>
        set(({ rowIds, edition }) => ({ ...viewOf(rules, content, rowIds), edition: edition + 1 })),

      recalculate: () =>
        set(({ resolved, content }) => ({ resolved: resolved.withValues(content.values, currentFormulaContext()) })),

      openRow: (table, id) => set(({ openRows }) => ({ openRows: { ...openRows, [table]: id }, target: undefined })),

      openPage: (pageId) => set({ pageId, target: undefined }),

      addRow(table, options) {
        const rows = rowsAt(get().content.values, table.key);
        const [last, lastId] = [rows.at(-1), get().rowIds[table.key]?.at(-1)];
        if (options?.reusesUntouched && last && lastId && isUntouched(table, last)) {
          get().openRow(table.key, lastId);
          set({ target: { name: nameOfRow(table.key, lastId) } });
          return lastId;
        }
        get().insertRow(table.key, rows.length, newRow(table, last));
        return lastRowId;
      },

      insertRow(table, index, row) {
        const { content, rowIds, openRows } = get();
        const id = ++lastRowId;
        const insert = <T>(list: T[], item: T): T[] => [...list.slice(0, index), item, ...list.slice(index)];
        setValues(valuesWith(table, insert(rowsAt(content.values, table), row)), {
          rowIds: { ...rowIds, [table]: insert(rowIds[table] ?? [], id) },
          openRows: { ...openRows, [table]: id },
          target: { name: nameOfRow(table, id) },
        });
      },

      removeRow(table, id) {
        const { content, rowIds, refused } = get();
        const ids = rowIds[table] ?? [];
        const rows = rowsAt(content.values, table).filter((_, index) => ids[index] !== id);
        const { [table]: _mended, ...stillRefused } = refused;
        setValues(valuesWith(table, rows), {
          rowIds: { ...rowIds, [table]: ids.filter((other) => other !== id) },
          refused: stillRefused,
        });
      },

      validate() {
        if (!canShowWhole(get().fields)) return false;
        get().recalculate();
        removeEmptyRows();
        const errors = checkForm(get().resolved);
        showErrors(errors);
        return Object.keys(errors).length === 0;
      },

      showRefusals(errors) {
        const named = Object.entries(errors).map(([path, message]) => [inputName(addressOf(path)), message] as const);
        const refusedByRules = Object.entries(errors).flatMap(([path, message]) => {
          const address = addressOf(path);
          // A table's own error only points at its cell's.
          return isFromRule(get(), address, message) ? [inputName(address), address.row?.table ?? address.key] : [];
        });
        set({ refused: Object.fromEntries(named), refusedByRules });
        showErrors(errors);
      },
    };
  });
}
