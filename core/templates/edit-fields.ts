import {
  inputsOf,
  takesSetting,
  TYPE_SETTINGS,
  type Condition,
  type Field,
  type FieldType,
  type Rewording,
} from '../forms';
import { LIMITS } from '../limits';
import { renumber } from './ordering';
import type { RouteStep, TemplateDefinition } from './schema';
import { removeFromSection } from './sections';

/** Names a field, or with `table`, one of that table's columns. */
export interface FieldPlace {
  key: string;
  table?: string;
}

/** The field as another type, without the settings that no longer apply. */
export function withType(field: Field, type: FieldType): Field {
  const lapsed: readonly string[] = TYPE_SETTINGS.filter((setting) => !takesSetting(type, setting));
  const settings = Object.entries({ ...field, options: field.options ?? [], columns: field.columns ?? [], type });
  return Object.fromEntries(settings.filter(([setting]) => !lapsed.includes(setting))) as Field;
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
  const kept = removeFromSection(fieldsIn(definition, place.table).map(release), place.key);
  return withFields(released, kept, place.table);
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

/**
 * Notes an option's new wording, so that drafts can follow it. Each key press is a rewording, so only wordings that
 * were saved are remembered: no draft can hold another.
 */
export function withRewording(field: Field, { from, to }: Rewording, savedOptions: readonly string[]): Field {
  const earlier = field.rewordings ?? [];
  // On its way, one option's text may pass through the saved wording of another.
  const isPassingThrough = earlier.some((one) => one.to === from && savedOptions.includes(one.from));
  const wordings = new Map(earlier.map((one) => [one.from, one.to === from ? to : one.to]));
  if (savedOptions.includes(from) && !isPassingThrough) wordings.set(from, to);

  const rewordings = [...wordings].flatMap(([old, now]) => (old === now ? [] : { from: old, to: now }));
  return { ...field, rewordings: rewordings.length > 0 ? rewordings.slice(-LIMITS.optionsPerField) : undefined };
}
