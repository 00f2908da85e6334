import { participantsOf, routingOf, type Directory, type KeyValue } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { sql } from 'kysely';
import { prepared, type CompanyDb, type Placeholders } from '../../db';
import type { Services } from '../../services';
import type { FlowSummary } from '../flow-summary';
import { flowFrom } from '../stored-record';

export interface ListedRecord {
  row: Omit<RecordSummary, 'position'>;
  /** Its place in every view but To Do. */
  position: string;
  browsable: boolean;
  departmentId: string | undefined;
  /** Having taken part is enough to read a record, unless it is confidential. This says who may then. */
  isKeptFrom: (userId: string) => boolean;
}

const selectListed = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .selectFrom('records')
    .select(['id', 'templateId', 'templateVersion', 'applicantId', 'serialNo', 'urgent', 'revision', 'version'])
    .select(['updatedAt', 'position', 'browsable', 'departmentId', 'status', 'summary', 'keyValues'])
    // The readers of a confidential form depend on today's people, so they cannot be stored.
    .select(sql<string | null>`case when browsable = 0 and "serialNo" is not null then flow end`.as('confidentialFlow'))
    .where(db.isAmong('id', ids)),
);

/** These records as lists show them, by id. */
export async function loadListedRecords(
  { templates }: Services,
  db: CompanyDb,
  directory: Directory,
  ids: string[],
): Promise<Map<string, ListedRecord>> {
  const listed = new Map<string, ListedRecord>();
  for (const stored of ids.length > 0 ? await selectListed(db, { ids }).execute() : []) {
    const { id, templateId, applicantId, status, revision, version, updatedAt, position, confidentialFlow } = stored;
    const template = await templates.version(db, templateId, stored.templateVersion);
    const { applicantName, tasks, stepName: _stepName, ...progress } = JSON.parse(stored.summary) as FlowSummary;
    const flow = confidentialFlow === null ? undefined : flowFrom({ flow: confidentialFlow, version });
    const readerIds = flow && participantsOf(flow, routingOf(flow, template, directory));
    const row = {
      id,
      templateId,
      status,
      revision,
      updatedAt,
      seq: version,
      title: template.name,
      category: template.category,
      icon: template.icon,
      confidential: template.confidential,
      serialNo: stored.serialNo ?? undefined,
      urgent: stored.urgent === 1,
      keyValues: JSON.parse(stored.keyValues) as KeyValue[],
      applicant: { id: applicantId, name: applicantName ?? directory.refTo(applicantId).name },
      holders: tasks.map(({ approverId }) => directory.refTo(approverId)),
      ...progress,
    };
    listed.set(id, {
      row,
      position,
      browsable: stored.browsable === 1,
      departmentId: stored.departmentId ?? undefined,
      isKeptFrom: (userId) => readerIds?.has(userId) === false,
    });
  }
  return listed;
}
