import type { Template, TemplateSummary } from './schema';

/** A template without the parts that can be large. It is enough to list the template, and to tell who may use it. */
export type TemplateOutline = Omit<Template, 'fields' | 'checks' | 'route' | 'fieldHistory'> &
  Pick<TemplateSummary, 'size'>;

/** What the app's lists show of a template. */
export function summarizeTemplate(template: TemplateSummary): TemplateSummary {
  const { id, name, description, keywords, icon, category, version, status, size, hasUnpublishedChanges } = template;
  return { id, name, description, keywords, icon, category, version, status, size, hasUnpublishedChanges };
}
