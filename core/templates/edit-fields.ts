import { inputsOf, type Condition, type Field, type FieldType } from '../forms';
import { renumber } from './ordering';
import type { RouteStep, TemplateDefinition } from './schema';

/** Names a field, or with `table`, one of that table's columns. */
export interface FieldPlace {
  key: string;
  table?: string;
}

/** The field as another type, without the settings that no longer apply. */
export function withType(field: Field, type: FieldType): Field {
  const { options = [], columns = [], min, max, computed, multiline, ...common } = field;
  if (type === 'select' || type === 'multiselect') return { ...common, type, options };
  if (type === 'number' || type === 'money') return { ...common, type, min, max, computed };
  if (type === 'table') return { ...common, type, columns };
  return type === 'text' ? { ...common, type, multiline } : { ...common, type };
}

/** The form's fields, or one table's columns. */
export function fieldsIn({ fields }: Pick<TemplateDefinition, 'fields'>, table?: string): Field[] {
  return table === undefined ? fields : (fields.find(({ key }) => key === table)?.columns ?? []);
}

export function withFields(definition: TemplateDefinition, list: readonly Field[], table?: string): TemplateDefinition {
  const numbered = renumber(list);
  if (table === undefined) return { ...definition, fields: numbered };
  const fields = definition.fields.map((field) => (field.key === table ? { ...field, columns: numbered } : field));
  return { ...definition, fields };
}

export function withField(definition: TemplateDefinition, field: Field, table?: string): TemplateDefinition {
  const list = fieldsIn(definition, table).map((one) => (one.key === field.key ? field : one));
  return withFields(definition, list, table);
}

/** What reads a field: the conditions and calculations beside it, a column's totals, and a field's steps. */
export function dependentsOf(
  definition: TemplateDefinition,
  { key, table }: FieldPlace,
): { conditional: Field[]; calculated: Field[]; steps: RouteStep[] } {
  const siblings = fieldsIn(definition, table);
  const totals = definition.fields.filter(
    ({ computed }) => computed?.op === 'sum' && computed.field === table && computed.column === key,
  );
  return {
    conditional: siblings.filter(({ showIf }) => showIf?.field === key),
    calculated: [...siblings.filter(({ computed }) => computed && inputsOf(computed).includes(key)), ...totals],
    steps: definition.route.filter(({ when }) => table === undefined && when?.field === key),
  };
}

/** Its dependents stay: a field is then always shown or typed in, and a step is always asked. */
export function withoutField(definition: TemplateDefinition, place: FieldPlace): TemplateDefinition {
  const { conditional, calculated, steps } = dependentsOf(definition, place);
  const release = (field: Field): Field => ({
    ...field,
    ...(conditional.includes(field) && { showIf: undefined }),
    ...(calculated.includes(field) && { computed: undefined }),
  });
  const released = {
    ...definition,
    fields: definition.fields.map(release),
    route: definition.route.map((step) => (steps.includes(step) ? { ...step, when: undefined } : step)),
  };
  const kept = fieldsIn(definition, place.table).filter(({ key }) => key !== place.key);
  return withFields(released, kept.map(release), place.table);
}

/** Makes the conditions that compare a field with one of its options compare it with the option's new wording. */
export function followOption(
  definition: TemplateDefinition,
  place: FieldPlace,
  from: string,
  to: string,
): TemplateDefinition {
  const { conditional, steps } = dependentsOf(definition, place);
  const reword = <Value>(value: Value): Value | string => (value === from ? to : value);
  const follow = (condition: Condition | undefined): Condition | undefined =>
    condition && {
      ...condition,
      value: Array.isArray(condition.value) ? condition.value.map(reword) : reword(condition.value),
    };
  const list = fieldsIn(definition, place.table).map((field) =>
    conditional.includes(field) ? { ...field, showIf: follow(field.showIf) } : field,
  );
  const route = definition.route.map((step) => (steps.includes(step) ? { ...step, when: follow(step.when) } : step));
  return withFields({ ...definition, route }, list, place.table);
}
