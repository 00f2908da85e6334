import { sql } from 'kysely';
import type { BackfillDb } from '../backfill';
import type { Migration } from '../schema';
import { templateReader } from './template-reader';

// These types describe the data as it stood before this migration, so they do not follow core's.
interface Row {
  id: string;
  templateId: string;
  templateVersion: number;
  flow: string;
  rounds: string;
}

interface Flow {
  applicantId: string;
  timeline: { actorId?: string; onBehalfOfId?: string }[];
}

interface Field {
  key: string;
  type: string;
  columns?: Field[];
}

type Values = Record<string, unknown>;

interface Company {
  id: string;
  currency: string;
  people: Map<string | undefined, Record<'id' | 'name' | 'email' | 'departmentId', string>>;
  departmentNames: Map<string | undefined, string>;
}

/** Gives each submitted record the names, the department and the currency that hold at the upgrade. */
export const recordSnapshots: Migration = (schema) => {
  const templateOf = templateReader();
  let company: Company | undefined;
  return schema.backfill<Row>(
    'records',
    { key: ['id'], read: ['templateId', 'templateVersion', 'flow', 'rounds'], where: sql`status <> 'draft'` },
    async (rows, db) => {
      if (company?.id !== db.companyId) company = await loadCompany(db);
      const changed = [];
      for (const row of rows) {
        const { fields } = await templateOf(db, row);
        changed.push({ id: row.id, flow: withSnapshot(row, company, fields.filter(namesPeople)) });
      }
      await db.updateAll('records', ['id'], changed);
    },
  );
};

async function loadCompany(db: BackfillDb): Promise<Company> {
  const read = <Column extends string>(table: string, ...columns: Column[]): Promise<Record<Column, string>[]> =>
    db.selectFrom(table).select<string>(columns).$castTo<Record<Column, string>>().execute();
  const [company] = await read('companies', 'currency');
  const people = await read('users', 'id', 'name', 'email', 'departmentId');
  const departments = await read('departments', 'id', 'name');
  return {
    id: db.companyId,
    currency: company?.currency ?? '',
    people: new Map(people.map((person) => [person.id, person])),
    departmentNames: new Map(departments.map(({ id, name }) => [id, name])),
  };
}

const namesPeople = ({ type, columns = [] }: Field): boolean => type === 'user' || columns.some(namesPeople);

function peopleIn(fields: Field[], values: Values): string[] {
  return fields.flatMap(({ key, type, columns = [] }) => {
    const value = values[key];
    if (type === 'table' && Array.isArray(value)) return (value as Values[]).flatMap((row) => peopleIn(columns, row));
    return type === 'user' && typeof value === 'string' ? [value] : [];
  });
}

function withSnapshot(row: Row, { currency, people, departmentNames }: Company, personFields: Field[]): string {
  const flow = JSON.parse(row.flow) as Flow;
  const rounds = personFields.length > 0 ? (JSON.parse(row.rounds) as Values[]) : [];
  const namedIds = [flow.applicantId, ...rounds.flatMap((values) => peopleIn(personFields, values))];
  const applicant = people.get(flow.applicantId);
  return JSON.stringify({
    ...flow,
    snapshot: {
      currency,
      departmentId: applicant?.departmentId,
      departmentName: departmentNames.get(applicant?.departmentId),
      applicantEmail: applicant?.email,
      names: Object.fromEntries(namedIds.map((id) => [id, people.get(id)?.name])),
    },
    timeline: flow.timeline.map((event) => ({
      ...event,
      actorName: people.get(event.actorId)?.name,
      onBehalfOfName: people.get(event.onBehalfOfId)?.name,
    })),
  });
}
