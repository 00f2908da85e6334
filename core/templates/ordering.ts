import type { TemplateDefinition } from './schema';

/** Numbers the items from 1 as they stand. */
export function renumber<T extends { order: number }>(items: readonly T[]): T[] {
  return items.map((item, index) => ({ ...item, order: index + 1 }));
}

function sortByOrder<T extends { order: number }>(items: readonly T[]): T[] {
  return renumber([...items].sort((a, b) => a.order - b.order));
}

/** Puts fields, columns and steps in their stated order, so that from here on a position and a number agree. */
export function putInOrder(definition: TemplateDefinition): TemplateDefinition {
  return {
    ...definition,
    fields: sortByOrder(definition.fields).map((field) =>
      field.columns ? { ...field, columns: sortByOrder(field.columns) } : field,
    ),
    route: sortByOrder(definition.route),
  };
}

export function moveItem<T extends { order: number }>(items: readonly T[], from: number, to: number): T[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return renumber(moved);
}
