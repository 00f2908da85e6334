import {
  alignWithLines,
  checkForm,
  emptyRowIndexes,
  isBlank,
  isTable,
  problemWith,
  REQUIRED_MESSAGE,
  resolveForm,
  startRow,
  startsWithRow,
  valueAs,
  withoutStaleRates,
  type Field,
  type FieldErrors,
  type ResolvedFields,
  type Values,
} from '@form-approval/core';
import { createStore, type StoreApi } from 'zustand';

import { currentDefaultFacts } from './default-facts';
import { pageIdOf } from './form-pages';
import {
  EMPTY_CONTENT,
  fieldAt,
  inputName,
  nameOfRow,
  valueAt,
  type Address,
  type FormContent,
  type FormRules,
  type FormState,
  type FormView,
} from './form-state';
import { currentFormulaContext } from './formula-context';
import { canShowWhole } from './understood';

/** One store per open form, so that each input can listen to its own value alone. */
export type FormStore = StoreApi<FormState>;

function rowsAt(values: Values, table: string): Values[] {
  return valueAs('table', values[table]) ?? [];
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
        setValues(valuesWith(table, rowsAt(content.values, table).toSpliced(index, 0, row)), {
          rowIds: { ...rowIds, [table]: (rowIds[table] ?? []).toSpliced(index, 0, id) },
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
