import type { Field } from '../forms';
import { treeOf } from '../forms/formulas/rules';
import { columnsOf } from '../forms/formulas/targets';
import { catchMistake, FormulaError, referencesOf } from '../forms/formulas/tree';
import type { TemplateDefinition } from './schema';
import { rulesOf, type TemplateRule } from './template-rules';

function keysReadBy({ source, reach }: TemplateRule): string[] {
  const tree = catchMistake(() => treeOf(source, reach));
  return tree instanceof FormulaError ? [] : referencesOf(tree).flatMap(({ path }) => path.split('.', 1));
}

/** The fields whose answers can change who is asked: those that the route reads, and those that they read in turn. */
export function fieldsBehindRoute(definition: TemplateDefinition): Field[] {
  const { fields, route, confidential } = definition;
  const rules = rulesOf(definition);
  const keysReadAt = (path: string): string[] =>
    rules.filter((rule) => rule.path.startsWith(`${path}.`)).flatMap(keysReadBy);
  const namesPeople = (field: Field): boolean => [field, ...columnsOf(field)].some(({ type }) => type === 'user');
  const keys = new Set([
    ...keysReadAt('route'),
    ...route.flatMap(({ approverType, approverRef }) => (approverType === 'field' && approverRef ? approverRef : [])),
    ...fields.flatMap((field) => (confidential && namesPeople(field) ? field.key : [])),
  ]);
  // A set's iterator also visits what is added on the way.
  for (const key of keys) {
    const field = fields.find((one) => one.key === key);
    if (!field) continue;
    const currencyKeys = [field, ...columnsOf(field)].flatMap(({ currencyField }) => currencyField ?? []);
    for (const read of [...keysReadAt(`fields.${fields.indexOf(field)}`), ...currencyKeys]) keys.add(read);
  }
  return fields.filter(({ key }) => keys.has(key));
}
