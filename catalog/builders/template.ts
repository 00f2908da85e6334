import {
  EVERYONE,
  NOBODY,
  renumber,
  type Category,
  type Field,
  type JobRole,
  type RouteStep,
  type TemplateDefinition,
} from '@form-approval/core';

export interface Form {
  name: string;
  description: string;
  /** Everyday words for it that its name and description lack. */
  keywords?: string[];
  /** A MaterialIcons name. */
  icon: string;
  /** The role that runs the process and may browse its records. Nobody browses a confidential form. */
  owner: JobRole | 'confidential';
  fields: (Field | Field[])[];
  route: RouteStep[];
}

export function inCategory(category: Category, ...groups: Form[][]): TemplateDefinition[] {
  return groups.flat().map(({ owner, fields, route, ...about }) => ({
    ...about,
    category,
    confidential: owner === 'confidential',
    fields: renumber(fields.flat()),
    route: renumber(route),
    useScope: EVERYONE,
    browseScope: owner === 'confidential' ? NOBODY : { ...NOBODY, roles: [owner] },
  }));
}
