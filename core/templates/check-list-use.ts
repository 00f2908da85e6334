import { offersCurrencies, rowsOf, type Field, type SettingProblems } from '../forms';
import { currencyChoiceOf } from '../forms/formulas/currencies';
import type { Lists } from '../lists';
import { checkListedChoice } from '../lists/listed-choices';

function presetOf({ default: preset }: Field): unknown {
  return preset && 'value' in preset ? preset.value : undefined;
}

/** What is wrong with the shared lists that fields choose from, and with the items that they start with, by path. */
export function checkListUse(fields: readonly Field[], lists: Lists): SettingProblems {
  const problems: SettingProblems = {};

  function check(field: Field, path: string, table?: Field): void {
    const { listId, columns = [] } = field;
    const rows = rowsOf(field, presetOf(field));
    const presetProblem =
      checkListedChoice(field, presetOf(field), fields, lists) ??
      columns
        .map((column) =>
          checkListedChoice(
            column,
            rows.flatMap((row) => row[column.key]),
            fields,
            lists,
          ),
        )
        .find(Boolean);
    if (presetProblem) problems[`${path}.default`] = presetProblem;
    if (listId && !lists.has(listId)) problems[`${path}.listId`] = 'There is no such shared list.';
    const choice = currencyChoiceOf({ field, table }, { fields })?.field;
    if (choice?.listId && !offersCurrencies(choice, lists)) {
      problems[`${path}.currencyField`] = `The items of “${choice.label}” must be codes, such as EUR and USD.`;
    }
    columns.forEach((column, index) => check(column, `${path}.columns.${index}`, field));
  }

  fields.forEach((field, index) => check(field, `fields.${index}`));
  return problems;
}
