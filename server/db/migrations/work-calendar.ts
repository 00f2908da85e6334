import type { Migration } from '../schema';

export const workCalendar: Migration = async (schema) => {
  await schema.addColumn('companies', 'calendar', 'text?');
};
