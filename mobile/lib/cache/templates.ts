import { CATEGORY_LABELS, searchFor, type TemplateSummary } from '@form-approval/core';

import { apiQuery, refresh } from './queries';

type Described = Pick<TemplateSummary, 'name' | 'description' | 'keywords' | 'category'>;

/** The templates that the user may use, in brief. */
export const templatesQuery = apiQuery('GET /templates/summaries');

export function templateQuery(id: string): ReturnType<typeof apiQuery<'GET /templates/:id'>> {
  return apiQuery('GET /templates/:id', { params: { id } });
}

export function refreshTemplates(): void {
  refresh('GET /templates/summaries', 'GET /templates/:id', 'GET /templates/browsable');
}

/** The templates that hold every word. Matches in the name come first, then in the keywords; otherwise the order is kept. */
export function searchTemplates<T extends Described>(templates: readonly T[], search: string): T[] {
  const { matches } = searchFor(search);
  const namesOf = ({ name, keywords = [] }: T): string => [name, ...keywords].join(' ');
  const found = templates.filter((one) =>
    matches(`${namesOf(one)} ${one.description} ${CATEGORY_LABELS[one.category]}`),
  );
  const named = found.filter((one) => matches(namesOf(one)));
  return [...new Set([...named.filter(({ name }) => matches(name)), ...named, ...found])];
}
