import {
  chosenCurrency,
  columnKey,
  fieldIdentity,
  groupBySection,
  holdsValue,
  isAmount,
  type DisplayContext,
  type Field,
  type Template,
  type Values,
} from '@form-approval/core';
import type { Cell } from '../../spreadsheets/cell';
import { cellsOf } from './cells';
import type { Labelled } from './headings';

const currencyColumnOf = (identity: string): string => `${identity} currency`;

/** A version's own fields, or the columns of one of its tables. */
interface Source {
  version: Template;
  table?: Field;
}

const fieldsIn = ({ version, table }: Source): Field[] => (table ? (table.columns ?? []) : version.fields);

const identityOf = ({ version, table }: Source, { key }: Field): string =>
  fieldIdentity(version, table ? columnKey(table.key, key) : key);

/** An export's columns for some fields, through all the versions of their template. */
export class FieldColumns {
  /** By each field's identity, since two fields of different versions may share a key. */
  readonly #columns = new Map<string, Labelled>();

  get labels(): Labelled[] {
    return [...this.#columns.values()];
  }

  /** Adds a column for each wanted field that has none yet. */
  add(source: Source, isWanted: (field: Field) => boolean = () => true): void {
    for (const { heading, fields } of groupBySection(fieldsIn(source))) {
      const add = (identity: string, label: string): void => {
        if (!this.#columns.has(identity)) this.#columns.set(identity, { label, section: heading });
      };
      for (const field of fields.filter(holdsValue).filter(isWanted)) {
        const identity = identityOf(source, field);
        add(identity, field.label);
        if (isAmount(field) && field.currencyField) add(currencyColumnOf(identity), `${field.label} (currency)`);
      }
    }
  }

  cellsFor(source: Source, values: Values, context: DisplayContext): Cell[] {
    const fields = fieldsIn(source);
    const cells = cellsOf(fields, values, context);
    const answers = new Map<string, Cell>();
    for (const field of fields) {
      const [identity, cell] = [identityOf(source, field), cells.get(field.key)];
      if (cell === undefined) continue;
      answers.set(identity, cell);
      if (isAmount(field))
        answers.set(currencyColumnOf(identity), chosenCurrency(field, context.answers) ?? context.currency);
    }
    return Array.from(this.#columns.keys(), (identity) => answers.get(identity) ?? '');
  }
}
