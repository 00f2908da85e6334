import { CATEGORY_LABELS, searchFor, type Template, type TemplateDefinition } from '@form-approval/core';

import { apiQuery } from './queries';
import { queryClient } from './query-client';

/** The templates that the user may use, with their fields, so that any of them can be started offline. */
export const templatesQuery = apiQuery('GET /templates');

export function templateQuery(id: string): ReturnType<typeof apiQuery<'GET /templates/:id'>> {
  return apiQuery('GET /templates/:id', { params: { id } });
}

export async function findTemplate(id: string): Promise<Template> {
  const listed = queryClient.getQueryData(templatesQuery.queryKey)?.items.find((template) => template.id === id);
  return listed ?? queryClient.query(templateQuery(id));
}

/** The templates that hold every word. Those with all of them in the name come first; otherwise the order is kept. */
export function searchTemplates<T extends TemplateDefinition>(templates: readonly T[], search: string): T[] {
  const { matches } = searchFor(search);
  const found = templates.filter((one) => matches(`${one.name} ${one.description} ${CATEGORY_LABELS[one.category]}`));
  return [...new Set([...found.filter(({ name }) => matches(name)), ...found])];
}
