import { isString } from '../forms/kinds/kind';
import { isCurrencyCode } from '../forms/kinds/money';
import type { Field } from '../forms/schema';
import type { ListIndex, Lists } from './list-index';

function withColumns(fields: readonly Field[]): Field[] {
  return fields.flatMap((field) => [field, ...(field.columns ?? [])]);
}

export function listOf({ listId }: Field, lists: Lists | undefined): ListIndex | undefined {
  return listId === undefined ? undefined : lists?.get(listId);
}

export function listIdsOf(fields: readonly Field[]): string[] {
  return [...new Set(withColumns(fields).flatMap(({ listId }) => listId ?? []))];
}

/** Whether a rule that compares the field with this text could never hold. */
export function listLacks(field: Field, text: string, lists: Lists | undefined): boolean {
  return listOf(field, lists)?.holdsText(text) === false;
}

/**
 * What is wrong with the items chosen in one of these `fields`. A device that lacks the list leaves that to the server,
 * which always has it.
 */
export function checkListedChoice(
  field: Field,
  value: unknown,
  fields: readonly Field[],
  lists?: Lists,
): string | undefined {
  const list = listOf(field, lists);
  if (!list) return undefined;
  const chosen = [value].flat().filter(isString);
  const withdrawn = chosen.find((name) => !list.offers(name));
  if (withdrawn !== undefined) return `“${withdrawn}” cannot be chosen now. Choose another.`;

  // The amount would otherwise pass for one in the company's own currency.
  const noCode = chosen.find((name): boolean => !isCurrencyCode(name));
  const setsCurrency = (): boolean => withColumns(fields).some(({ currencyField }) => currencyField === field.key);
  return noCode !== undefined && setsCurrency() ? `“${noCode}” is not a currency's code, such as EUR.` : undefined;
}
