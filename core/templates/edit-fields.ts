import { takesSetting, TYPE_SETTINGS, type Field, type FieldType, type Rewording } from '../forms';
import type { Reach } from '../forms/formulas/targets';
import { LIMITS } from '../limits';
import { renumber } from './ordering';
import type { TemplateDefinition } from './schema';

/** Names a field, or with `table`, one of that table's columns. */
export interface FieldPlace {
  key: string;
  table?: string;
}

/** The field as another type, without the settings that no longer apply. */
export function withType(field: Field, type: FieldType): Field {
  const lapsed: string[] = TYPE_SETTINGS.filter((setting) => !takesSetting(type, setting));
  if (type !== field.type) lapsed.push('default', 'fixedRows');
  const settings = Object.entries({ ...field, options: field.options ?? [], columns: field.columns ?? [], type });
  return Object.fromEntries(settings.filter(([setting]) => !lapsed.includes(setting))) as Field;
}

/** The form's fields, or one table's columns. */
export function fieldsIn({ fields }: Pick<TemplateDefinition, 'fields'>, table?: string): Field[] {
  return table === undefined ? fields : (fields.find(({ key }) => key === table)?.columns ?? []);
}

/** What a rule on the form, or in one table's rows, can read. */
export function reachIn({ fields }: Pick<TemplateDefinition, 'fields'>, table?: string): Reach {
  return { fields, table: fields.find(({ key }) => key === table) };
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
