import { ListIndex, type ListCell } from '../lists';
import { DEFAULT_CALENDAR, Directory, renumber, type Department, type Field, type FormulaContext, type User } from '..';

export const fieldsOf = (...fields: (Partial<Field> & Pick<Field, 'key' | 'type'>)[]): Field[] =>
  renumber(fields.map((field) => ({ label: field.key, required: false, order: 0, ...field })));

export const formulaContext: FormulaContext = {
  today: '2027-03-02',
  calendar: DEFAULT_CALENDAR,
  applicant: { id: 'ann', roles: ['employee'], departmentIds: ['sales', 'root'] },
  lists: new Map(),
};

/** Accounts are as old as their place in `people`. Everyone is in the department "root" unless they say otherwise. */
export function directoryOf(
  people: Record<string, Partial<User>>,
  departments: Record<string, Partial<Department>> = {},
) {
  return new Directory(
    Object.entries(people).map(([id, { roles = [], ...rest }], index) => ({
      id,
      companyId: 'acme',
      name: id,
      email: `${id}@example.com`,
      departmentId: 'root',
      roles: ['employee', ...roles],
      standsIn: [],
      status: 'active',
      createdAt: new Date(index).toISOString(),
      ...rest,
    })),
    Object.entries({ root: {}, ...departments }).map(([id, rest]) => ({ id, companyId: 'acme', name: id, ...rest })),
  );
}

/** By id, lists that each hold one item, "Standard", with the given rate. */
export const standardRates = (rates: Record<string, ListCell>) =>
  new Map(
    Object.entries(rates).map(([id, rate]) => [
      id,
      new ListIndex([{ name: 'Standard', active: true, columns: { rate } }]),
    ]),
  );
