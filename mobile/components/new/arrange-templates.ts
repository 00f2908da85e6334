import { CATEGORIES, CATEGORY_LABELS, type Category, type TemplateSummary } from '@form-approval/core';

import { searchTemplates } from '@/lib/cache/templates';

const RECENT_SHOWN = 4;

export interface TemplateChoice {
  category: Category | undefined;
  search: string;
  /** The latest first. */
  recentIds: readonly string[];
}

/** The New tab's list: recently used first, then by category. A string is a heading. A search has no headings. */
export function arrangeTemplates(
  all: readonly TemplateSummary[],
  choice: TemplateChoice,
): (TemplateSummary | string)[] {
  const offered = all.filter(({ category }) => category === (choice.category ?? category));
  const used = choice.recentIds.flatMap((id) => offered.find((template) => template.id === id) ?? []);
  if (choice.search.trim()) return searchTemplates([...new Set([...used, ...offered])], choice.search);

  const recent = used.slice(0, RECENT_SHOWN);
  const others = offered.filter((template) => !recent.includes(template));
  const under = (heading: string, templates: TemplateSummary[]): (TemplateSummary | string)[] =>
    templates.length > 0 ? [heading, ...templates] : [];
  // A later server may have categories that this app does not know.
  const categories = new Set([...CATEGORIES, ...others.map(({ category }) => category)]);
  return [
    ...under('Recently used', recent),
    ...[...categories].flatMap((one) =>
      under(
        CATEGORY_LABELS[one],
        others.filter(({ category }) => category === one),
      ),
    ),
  ];
}
