import type { Flow, RouteStep } from '@form-approval/core';
import { sql } from 'kysely';
import type { BackfillDb } from '../backfill';
import { newJobRow } from '../new-job-row';
import type { Migration } from '../schema';
import { templateReader, type OnTemplate } from './template-reader';

interface Row extends OnTemplate {
  id: string;
  status: string;
  flow: string;
}

type People = Map<string, { roles: string[]; superiorIds: string[] }>;

const IS_CONFIDENTIAL = sql<boolean>`browsable = 0 and "serialNo" is not null`;

/**
 * Notes by which role each waiting task is held, and whom each confidential form is kept from. Jobs then take
 * confidential forms from those who may no longer have them.
 */
export const confidentialRouting: Migration = async (schema) => {
  await schema.index('records_confidential', 'records', ['status', 'position'], { where: IS_CONFIDENTIAL });

  const templateOf = templateReader();
  let company: { id: string; people: People } | undefined;
  await schema.backfill<Row>(
    'records',
    {
      key: ['id'],
      read: ['templateId', 'templateVersion', 'status', 'flow'],
      where: sql`status = 'in_review' or (${IS_CONFIDENTIAL})`,
    },
    async (rows, db) => {
      if (company?.id !== db.companyId) company = { id: db.companyId, people: await loadPeople(db) };
      const changed = [];
      const confidentialStatuses = new Set<string>();
      for (const row of rows) {
        const { route, confidential } = await templateOf(db, row);
        const flow = JSON.parse(row.flow) as Flow;
        noteRoles(flow, route, company.people);
        if (confidential) {
          noteExclusions(flow, company.people);
          confidentialStatuses.add(row.status);
        }
        changed.push({ id: row.id, flow: JSON.stringify(flow) });
      }
      await db.updateAll('records', ['id'], changed);
      for (const status of confidentialStatuses) await addReroutingJob(db, status);
    },
  );
};

async function loadPeople(db: BackfillDb): Promise<People> {
  const departments = await db.selectFrom('departments').select(['id', 'headId']).execute();
  const heads = new Map(departments.map(({ id, headId }) => [id, headId]));
  const users = await db.selectFrom('users').select(['id', 'roles', 'managerId', 'departmentId']).execute();
  return new Map(
    users.map(({ id, roles, managerId, departmentId }) => {
      const superiorIds = [managerId, heads.get(departmentId)].filter((superior) => typeof superior === 'string');
      return [String(id), { roles: JSON.parse(String(roles)) as string[], superiorIds }];
    }),
  );
}

/** A task whose owner has lost the role already gets none, which lets an ordinary one stay where it is. */
function noteRoles({ approvals }: Flow, route: RouteStep[], people: People): void {
  for (const task of approvals.filter(({ decision }) => decision === 'pending')) {
    const { approverType, approverRef = '' } = route[task.step - 1] ?? {};
    const owner = people.get(task.onBehalfOfId ?? task.approverId);
    if (approverType === 'role' && owner?.roles.includes(approverRef)) task.role = approverRef;
  }
}

/** The snapshot lists the applicant, and everyone whom a person field of any round names. */
function noteExclusions(flow: Flow, people: People): void {
  const namedIds = Object.keys(flow.snapshot?.names ?? {}).filter((id) => id !== flow.applicantId);
  flow.exclusions = { namedIds, superiorIds: people.get(flow.applicantId)?.superiorIds ?? [] };
}

async function addReroutingJob(db: BackfillDb, status: string): Promise<void> {
  const batch = { selection: { kind: 'confidential', status } };
  await db
    .insertInto('jobs')
    .values({ ...newJobRow('reroute-tasks', batch, { now: new Date(), key: `upgrade ${status}` }) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
