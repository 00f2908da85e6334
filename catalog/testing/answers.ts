import { columnKey, isTable, kindOf, resolveForm, type Field, type Values } from '@form-approval/core';

interface Sources {
  colleagueId: string;
  /** Uploads a file under a field's key, and gives its id. */
  attach: (fieldKey: string) => Promise<string>;
}

/** Fills in every field that shows. Ticked boxes, last options and large amounts bring out most conditional parts. */
export async function answerAll(fields: readonly Field[], sources: Sources, tableKey?: string): Promise<Values> {
  async function answer(field: Field): Promise<unknown> {
    const { key, type, columns = [] } = field;
    if (isTable(field)) return [await answerAll(columns, sources, key)];
    const kind = kindOf(type);
    const isFile = kind.refersTo === 'attachment';
    return kind.sample(
      field,
      isFile ? await sources.attach(tableKey ? columnKey(tableKey, key) : key) : sources.colleagueId,
    );
  }
  const values: Values = {};
  for (const field of fields) {
    if (!field.computed && resolveForm(fields, values).shown.includes(field)) values[field.key] = await answer(field);
  }
  return values;
}
