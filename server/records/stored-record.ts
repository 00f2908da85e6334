import {
  canViewRecord,
  hasTakenPart,
  notFound,
  routingOf,
  type Directory,
  type Flow,
  type Template,
  type User,
  type Values,
} from '@form-approval/core';
import { prepared, Tx, type CompanyDb, type Placeholders } from '../db';
import type { RecordRow } from '../db/tables/forms';
import type { Services } from '../services';
import { findCurrent, mayReadByTemplate } from '../templates/find-templates';

export interface StoredRecord {
  /** Without its comments and views: see `side-events.ts`. */
  flow: Flow;
  commentCount: number;
  /** The record's own version. */
  template: Template;
  serialNo?: string;
  urgent: boolean;
  revision: number;
  createdAt: string;
  position: string;
  /** The applicant's unsubmitted values, which nobody else sees. */
  edits?: Values;
  /** The values that the latest round was submitted with. */
  submitted?: Values;
}

export interface Viewer {
  user: User;
  directory: Directory;
}

export const RECORD_COLUMNS = [
  'templateId',
  'templateVersion',
  'serialNo',
  'urgent',
  'revision',
  'createdAt',
  'position',
  'version',
  'commentCount',
  'flow',
  'edits',
  'submitted',
] as const;

/** The version has a column of its own, because a comment or a view raises it without rewriting the flow. */
export function flowFrom({ flow, version }: Pick<RecordRow, 'flow' | 'version'>): Flow {
  return Object.assign(JSON.parse(flow) as Flow, { version });
}

export async function recordFrom(
  { templates }: Services,
  db: CompanyDb,
  row: Pick<RecordRow, (typeof RECORD_COLUMNS)[number]>,
): Promise<StoredRecord> {
  return {
    flow: flowFrom(row),
    commentCount: row.commentCount,
    template: await templates.version(db, row.templateId, row.templateVersion),
    serialNo: row.serialNo ?? undefined,
    urgent: row.urgent === 1,
    revision: row.revision,
    createdAt: row.createdAt,
    position: row.position,
    edits: row.edits === null ? undefined : (JSON.parse(row.edits) as Values),
    submitted: row.submitted === null ? undefined : (JSON.parse(row.submitted) as Values),
  };
}

const selectRecord = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('records').select(RECORD_COLUMNS).where('id', '=', id),
);
const lockRecord = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('records').select(RECORD_COLUMNS).where('id', '=', id).forUpdate(),
);

/** Inside a write unit this locks the record, so whatever is checked afterwards still holds at the commit. */
export async function findRecord(services: Services, db: CompanyDb, id: string): Promise<StoredRecord | undefined> {
  const [row] = await (db instanceof Tx ? lockRecord : selectRecord)(db, { id }).execute();
  return row && recordFrom(services, db, row);
}

type RecordWithoutValues = Pick<StoredRecord, 'flow' | 'template'>;

/** `current` is the template's latest version, whose scopes are in force. Someone who has taken part needs none. */
export function mayView(
  { user, directory }: Viewer,
  { flow, template }: RecordWithoutValues,
  current?: Template,
): boolean {
  const isAdmitted = current !== undefined && mayReadByTemplate(flow, { own: template, current }, user, directory);
  return canViewRecord(flow, user.id, routingOf(flow, template, directory), isAdmitted);
}

export async function isVisible(
  services: Services,
  db: CompanyDb,
  viewer: Viewer,
  record: RecordWithoutValues,
): Promise<boolean> {
  if (hasTakenPart(record.flow, viewer.user.id)) return mayView(viewer, record);
  return mayView(viewer, record, await findCurrent(services, db, record.template.id));
}

/** A record that may not be seen is answered like one that does not exist. */
export async function requireVisible(
  services: Services,
  db: CompanyDb,
  viewer: Viewer,
  record: StoredRecord | undefined,
): Promise<StoredRecord> {
  if (!record || !(await isVisible(services, db, viewer, record))) throw notFound('form');
  return record;
}

export async function loadVisibleRecord(
  services: Services,
  db: CompanyDb,
  viewer: Viewer,
  id: string,
): Promise<StoredRecord> {
  return requireVisible(services, db, viewer, await findRecord(services, db, id));
}
