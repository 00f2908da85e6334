import { mapSingleConditions, type Computed, type Condition, type Field, type SingleCondition } from '../forms';
import { findOptionTests } from '../forms/formulas/check-types';
import { currencyChoiceOf } from '../forms/formulas/currencies';
import { plainLabel } from '../forms/formulas/labels';
import { parseFormula } from '../forms/formulas/parse';
import { treeOf } from '../forms/formulas/rules';
import { columnsOf, findTarget, type Reach } from '../forms/formulas/targets';
import { quoteText, replaceTokens, tokenize } from '../forms/formulas/tokenize';
import { catchMistake, FormulaError, referencesOf } from '../forms/formulas/tree';
import { isSameText } from '../text';
import { mapDefaultValues } from './edit-defaults';
import { fieldsIn, withFields, type FieldPlace } from './edit-fields';
import type { TemplateDefinition } from './schema';
import { removeFromSection } from './sections';
import { reachOfCheck, rulesOf, singlesOf, type TemplateRule } from './template-rules';

type Single = SingleCondition | Computed;
type RuleChange = <T extends Single>(single: T, reach: Reach) => T | undefined;

/** The template with each calculation, check and single condition replaced or dropped. */
function mapRules(definition: TemplateDefinition, change: RuleChange): TemplateDefinition {
  const { fields, route, checks } = definition;
  const mapCondition = (condition: Condition | undefined, table?: Field): Condition | undefined =>
    condition && mapSingleConditions(condition, (single) => change(single, { fields, table }));
  const mapField = (field: Field, table?: Field): Field => ({
    ...field,
    showIf: mapCondition(field.showIf, table),
    requiredIf: mapCondition(field.requiredIf, table),
    computed: field.computed && change(field.computed, { fields, table }),
    columns: field.columns?.map((column) => mapField(column, field)),
  });
  return {
    ...definition,
    fields: fields.map((field) => mapField(field)),
    route: route.map((step) => ({ ...step, when: mapCondition(step.when) })),
    checks: checks?.flatMap((check) => change(check, reachOfCheck(check, fields)) ?? []),
  };
}

function fieldAt(definition: TemplateDefinition, { key, table }: FieldPlace): Field | undefined {
  return fieldsIn(definition, table).find((field) => field.key === key);
}

/** Whether the path names the field, or one of its columns. */
function names(path: string, field: Field | undefined, reach: Reach): boolean {
  const target = findTarget(path, reach);
  return !!field && (target?.field === field || target?.table === field);
}

/** A formula is only split into tokens, since one that is half written does not parse. */
function reads(single: Single, field: Field | undefined, reach: Reach): boolean {
  if (!('formula' in single)) return referencesOf(treeOf(single, reach)).some(({ path }) => names(path, field, reach));
  return tokenize(single.formula).some(({ kind, value }) => kind === 'field' && names(value, field, reach));
}

export interface Dependent {
  rule: TemplateRule;
  /** Without the field, the rule goes, loses some of the conditions that it combines, or has a formula to mend. */
  fate: 'dropped' | 'reduced' | 'broken';
}

/** The rules that need a field, and what removing it would do to each. */
export function dependentsOf(definition: TemplateDefinition, place: FieldPlace): Dependent[] {
  const field = fieldAt(definition, place);
  return rulesOf(definition).flatMap((rule): Dependent[] => {
    if (rule.setting === 'check' && names(rule.source.field, field, definition)) return [{ rule, fate: 'dropped' }];
    const singles = singlesOf(rule);
    const readers = singles.filter((single) => reads(single, field, rule.reach));
    if (readers.some((single) => 'formula' in single)) return [{ rule, fate: 'broken' }];
    return readers.length > 0 ? [{ rule, fate: readers.length < singles.length ? 'reduced' : 'dropped' }] : [];
  });
}

/** The amounts that take their currency from a field. */
export function amountsPricedBy(definition: TemplateDefinition, place: FieldPlace): Field[] {
  const choice = fieldAt(definition, place);
  return definition.fields
    .flatMap((field) => [{ field }, ...columnsOf(field).map((column) => ({ field: column, table: field }))])
    .flatMap((amount) => (choice && currencyChoiceOf(amount, definition)?.field === choice ? amount.field : []));
}

/**
 * Simple rules go with the field. A formula stays, with a mark where the field stood, so that Publish points at it and
 * it never comes to read another field that has the same key.
 */
export function withoutField(definition: TemplateDefinition, place: FieldPlace): TemplateDefinition {
  const field = fieldAt(definition, place);
  if (!field) return definition;
  const checks = definition.checks?.filter((check) => !names(check.field, field, definition));
  const released = mapRules({ ...definition, checks }, (single, reach) => {
    if (!('formula' in single)) return reads(single, field, reach) ? undefined : single;
    const formula = replaceTokens(single.formula, ({ kind, value }) =>
      kind === 'field' && names(value, field, reach) ? `{${plainLabel(field)} (removed)}` : undefined,
    );
    return { ...single, formula };
  });
  return withFields(
    { ...released, fields: mapDefaultValues(released.fields, place, () => undefined) },
    removeFromSection(fieldsIn(released, place.table), place.key),
    place.table,
  );
}

/** Makes the conditions, formulas and defaults that name one of a field's options name its new wording. */
export function followOption(
  definition: TemplateDefinition,
  place: FieldPlace,
  from: string,
  to: string,
): TemplateDefinition {
  const field = fieldAt(definition, place);
  const reword = <Value>(value: Value): Value | string => (value === from ? to : value);

  function followInFormula(formula: string, reach: Reach): string {
    const tests = catchMistake(() => findOptionTests(parseFormula(formula), reach));
    if (tests instanceof FormulaError) return formula;
    const stale = tests.filter((test) => test.field === field && isSameText(test.literal.value, from));
    return replaceTokens(formula, ({ start }) =>
      stale.some(({ literal }) => literal.start === start) ? quoteText(to) : undefined,
    );
  }

  const followed = mapRules(definition, (single, reach) => {
    if (!reads(single, field, reach)) return single;
    if ('formula' in single) return { ...single, formula: followInFormula(single.formula, reach) };
    if (!('value' in single)) return single;
    return { ...single, value: Array.isArray(single.value) ? single.value.map(reword) : reword(single.value) };
  });
  const rewordAll = (value: unknown): unknown => (Array.isArray(value) ? value.map<unknown>(reword) : reword(value));
  return { ...followed, fields: mapDefaultValues(followed.fields, place, rewordAll) };
}

/** The items of a shared list that the template's conditions and formulas test for. */
export function itemsTestedBy(definition: TemplateDefinition, listId: string): string[] {
  return rulesOf(definition)
    .flatMap((rule) => singlesOf(rule).flatMap((single) => findOptionTests(treeOf(single, rule.reach), rule.reach)))
    .flatMap(({ field, literal }) => (field.listId === listId && literal.value !== '' ? literal.value : []));
}
