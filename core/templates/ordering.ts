import type { Field } from '../forms';
import type { RouteStep, TemplateDefinition } from './schema';

/** No step has this number, so Publish points at a field that is left with it. */
const REMOVED_STEP = 0;

/** Numbers the items from 1 as they stand. */
export function renumber<T extends { order: number }>(items: readonly T[]): T[] {
  return items.map((item, index) => ({ ...item, order: index + 1 }));
}

function sortByOrder<T extends { order: number }>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => a.order - b.order);
}

/** Gives the template these steps, which still carry their old numbers. Each field follows its step. */
export function withRoute(definition: TemplateDefinition, route: readonly RouteStep[]): TemplateDefinition {
  function follow(field: Field): Field {
    const index = route.findIndex(({ order }) => order === field.step);
    return {
      ...field,
      ...(field.step !== undefined && { step: index < 0 ? REMOVED_STEP : index + 1 }),
      ...(field.columns && { columns: field.columns.map(follow) }),
    };
  }
  return { ...definition, fields: definition.fields.map(follow), route: renumber(route) };
}

/** Puts fields, columns and steps in their stated order, so that from here on a position and a number agree. */
export function putInOrder(definition: TemplateDefinition): TemplateDefinition {
  const fields = sortByOrder(definition.fields).map((field) =>
    field.columns ? { ...field, columns: renumber(sortByOrder(field.columns)) } : field,
  );
  return withRoute({ ...definition, fields: renumber(fields) }, sortByOrder(definition.route));
}

/** The items keep their old numbers, by which `withRoute` follows them. */
export function moveItem<T>(items: readonly T[], from: number, to: number): T[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
