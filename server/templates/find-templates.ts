import {
  isAdmin,
  isCopied,
  isInBrowseScope,
  isInScope,
  notFound,
  readsCopy,
  readsFormsFrom,
  type Directory,
  type Flow,
  type Template,
  type TemplateOutline,
  type User,
} from '@form-approval/core';
import { prepared, type CompanyDb, type Placeholders } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { loadWorkingCopy } from './working-copy';

type Head = Pick<TemplateRow, 'id' | 'status' | 'version'>;
type Access = Pick<Template, 'status' | 'confidential' | 'useScope' | 'browseScope' | 'copyTo'>;

/** A published version, with the status that its template has now. */
export async function loadVersion(
  { templates }: Services,
  db: CompanyDb,
  { id, status, version }: Head,
): Promise<Template> {
  const template = await templates.version(db, id, version);
  return status === template.status ? template : { ...template, status };
}

const selectHead = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('templates').select(['id', 'status', 'version']).where('id', '=', id),
);

export async function isCurrent(db: CompanyDb, { id, version }: Template): Promise<boolean> {
  const [head] = await selectHead(db, { id }).execute();
  return head?.version === version;
}

/** The latest published version, which may be retired. Its scopes are the ones in force. */
export async function findCurrent(services: Services, db: CompanyDb, id: string): Promise<Template | undefined> {
  const [head] = await selectHead(db, { id }).execute();
  return head?.version ? loadVersion(services, db, head) : undefined;
}

export async function listCurrent(services: Services, db: CompanyDb): Promise<TemplateOutline[]> {
  const heads = await db.selectFrom('templates').select(['id', 'status', 'version']).where('version', '>', 0).execute();
  const outlines = [];
  for (const { id, status, version } of heads) {
    outlines.push(Object.assign(await services.templates.outline(db, id, version), { status }));
  }
  return outlines;
}

export function mayUse(current: Access, user: User, directory: Directory): boolean {
  return current.status === 'published' && isInScope(current.useScope, user, directory);
}

/** Whether they may browse any of the template's records. `mayBrowseRecord` says which. */
export function mayBrowse(current: Access, user: User, directory: Directory): boolean {
  return !current.confidential && isInBrowseScope(current.browseScope, user, directory);
}

/** `departmentId` is the one that the record was sent from. A draft has none. */
export function mayBrowseRecord(
  current: Access,
  departmentId: string | undefined,
  user: User,
  directory: Directory,
): boolean {
  return !current.confidential && !!departmentId && readsFormsFrom(departmentId, current.browseScope, user, directory);
}

/** Whether a record's template lets them read it, by browsing or as a copy. `own` is the record's own version. */
export function mayReadByTemplate(
  flow: Flow,
  { own, current }: Record<'own' | 'current', Access>,
  user: User,
  directory: Directory,
): boolean {
  if (mayBrowseRecord(current, flow.snapshot?.departmentId, user, directory)) return true;
  return isCopied(flow, own) && readsCopy(flow, current, user, directory);
}

export async function listUsable(services: Services, { db, user, directory }: Caller): Promise<TemplateOutline[]> {
  return (await listCurrent(services, db)).filter((template) => mayUse(template, user, directory));
}

/** Retired templates are among them: their records stay readable. */
export async function listBrowsable(services: Services, { db, user, directory }: Caller): Promise<TemplateOutline[]> {
  return (await listCurrent(services, db)).filter((template) => mayBrowse(template, user, directory));
}

/** For those who use or browse it. Admins see any template, and of one never published, its working copy. */
export async function getTemplate(services: Services, { db, user, directory }: Caller, id: string): Promise<Template> {
  const current = await findCurrent(services, db, id);
  if (isAdmin(user)) return current ?? loadWorkingCopy(services, db, id);
  if (current && (isInScope(current.useScope, user, directory) || mayBrowse(current, user, directory))) return current;
  throw notFound('template');
}
