import type { BackfillDb } from '../../backfill';

// These types describe the data as 0.1.0 stored it. They do not follow core's, which will go on changing.

export interface OldRecordRow {
  companyId: string;
  id: string;
  templateId: string;
  templateVersion: number;
  applicantId: string;
  serialNo: string | null;
  urgent: number;
  revision: number;
  createdAt: string;
  updatedAt: string;
  position: string;
  browsable: number;
  status: string;
  segment: string;
  waitingPosition: string | null;
  approvedInMs: number | null;
  keyValues: string;
  flow: string;
  edits: string | null;
  rounds: string;
}

export interface OldApproval {
  id: string;
  round: number;
  step: number;
  approverId: string;
  onBehalfOfId?: string;
  decision: string;
  decidedAt?: string;
}

export interface OldEvent {
  seq: number;
  type: string;
  round: number;
  at: string;
  status: string;
  currentStep: number;
  step?: number;
  leftOutSteps?: number[];
  actorId?: string;
  onBehalfOfId?: string;
  commentId?: string;
  reason?: string;
}

export interface OldFlow {
  applicantId: string;
  status: string;
  round: number;
  currentStep: number;
  submittedAt?: string;
  closedAt?: string;
  approvals: OldApproval[];
  timeline: OldEvent[];
}

interface OldField {
  key: string;
  type: string;
  columns?: OldField[];
}

export interface OldTemplate {
  confidential?: boolean;
  fields: OldField[];
  route: {
    order: number;
    name?: string;
    approverType: 'manager' | 'role' | 'user';
    approverRef?: string;
    rule: string;
  }[];
}

export type OldValues = Record<string, unknown>;

export interface OldCompany {
  id: string;
  currency: string;
  timeZone: string;
  people: Map<string | undefined, Record<'name' | 'email' | 'roles' | 'departmentId' | 'managerId', string>>;
  departments: Map<string | undefined, Record<'name' | 'headId', string>>;
  templateOf: (record: OldRecordRow) => Promise<OldTemplate>;
}

export async function loadCompany(db: BackfillDb): Promise<OldCompany> {
  const read = <Column extends string>(table: string, ...columns: Column[]): Promise<Record<Column, string>[]> =>
    db.selectFrom(table).select<string>(columns).$castTo<Record<Column, string>>().execute();
  const [company] = await read('companies', 'currency', 'timeZone');
  const people = await read('users', 'id', 'name', 'email', 'roles', 'departmentId', 'managerId');
  const departments = await read('departments', 'id', 'name', 'headId');
  const templates = new Map<string, OldTemplate>();

  async function templateOf({ templateId, templateVersion }: OldRecordRow): Promise<OldTemplate> {
    const key = `${templateId} ${templateVersion}`;
    let template = templates.get(key);
    if (!template) {
      const { definition } = await db
        .selectFrom('templateVersions')
        .select('definition')
        .where('templateId', '=', templateId)
        .where('version', '=', templateVersion)
        .executeTakeFirstOrThrow();
      template = JSON.parse(String(definition)) as OldTemplate;
      templates.set(key, template);
    }
    return template;
  }

  return {
    id: db.companyId,
    currency: company?.currency ?? '',
    timeZone: company?.timeZone ?? 'UTC',
    people: new Map(people.map((person) => [person.id, person])),
    departments: new Map(departments.map((department) => [department.id, department])),
    templateOf,
  };
}

/** The values of the fields and table cells of these types. */
export function valuesOfTypes(fields: OldField[], values: OldValues, types: string[]): unknown[] {
  return fields.flatMap(({ key, type, columns = [] }) => {
    const value = Object.hasOwn(values, key) ? values[key] : null;
    if (value === null) return [];
    if (type === 'table') return (value as OldValues[]).flatMap((row) => valuesOfTypes(columns, row, types));
    return types.includes(type) ? [value] : [];
  });
}
