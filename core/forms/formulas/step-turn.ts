import { ListIndex } from '../../lists/list-index';
import { rowsOf } from '../kinds';
import type { Field, RoundBasis, Values } from '../schema';
import type { FormulaContext } from './context';

/** Where a round stands while the approver of one of its steps fills in that step's fields. Steps go by their numbers. */
export interface StepTurn {
  step: number;
  /** The steps whose fields have been filled in. */
  filled: readonly number[];
  /** The other steps whose fields may yet be. */
  pending: readonly number[];
  basis: RoundBasis;
}

/** Keeps what these values were worked out against. An item that the round has kept already stays as it was then. */
export function takeBasis(
  fields: readonly Field[],
  values: Values,
  context: FormulaContext,
  earlier?: RoundBasis,
): RoundBasis {
  const listItems = { ...earlier?.listItems };
  function keepChosenItems(field: Field, value: unknown): void {
    for (const row of rowsOf(field, value))
      field.columns?.forEach((column) => keepChosenItems(column, row[column.key]));
    const { listId } = field;
    if (!listId) return;
    for (const name of [value].flat()) {
      const [item, kept = []] = [context.lists.get(listId)?.find(String(name)), listItems[listId]];
      if (item && !kept.some((one) => one.name === name)) listItems[listId] = [...kept, item];
    }
  }
  for (const field of fields) keepChosenItems(field, values[field.key]);

  const { today, applicant, calendar } = context;
  const { workdays, workHours, holidays } = calendar;
  return { today, applicant, calendar: { workdays, workHours, holidays }, ...earlier, listItems };
}

/** The context of the round's submit. Only what is chosen anew comes from today's lists. */
export function contextOfBasis({ listItems, ...basis }: RoundBasis, { lists }: FormulaContext): FormulaContext {
  const keptItems = new Map(Object.entries(listItems).map(([id, items]) => [id, new ListIndex(items)]));
  return { ...basis, lists, keptItems };
}
