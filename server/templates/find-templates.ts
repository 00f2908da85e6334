import {
  isAdmin,
  isInBrowseScope,
  isInScope,
  notFound,
  type Directory,
  type Template,
  type User,
} from '@form-approval/core';
import { prepared, type CompanyDb, type Placeholders } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { loadWorkingCopy } from './working-copy';

type Head = Pick<TemplateRow, 'id' | 'status' | 'version'>;

async function latestVersion({ templates }: Services, db: CompanyDb, { id, status, version }: Head): Promise<Template> {
  const template = await templates.version(db, id, version);
  return status === template.status ? template : { ...template, status };
}

const selectHead = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('templates').select(['id', 'status', 'version']).where('id', '=', id),
);

/** The latest published version, which may be retired. Its scopes are the ones in force. */
export async function findCurrent(services: Services, db: CompanyDb, id: string): Promise<Template | undefined> {
  const [head] = await selectHead(db, { id }).execute();
  return head?.version ? latestVersion(services, db, head) : undefined;
}

export async function listCurrent(services: Services, db: CompanyDb): Promise<Template[]> {
  const heads = await db.selectFrom('templates').select(['id', 'status', 'version']).where('version', '>', 0).execute();
  return Promise.all(heads.map((head) => latestVersion(services, db, head)));
}

export function mayUse(current: Template, user: User, directory: Directory): boolean {
  return current.status === 'published' && isInScope(current.useScope, user, directory);
}

export function mayBrowse(current: Template, user: User, directory: Directory): boolean {
  return !current.confidential && isInBrowseScope(current.browseScope, user, directory);
}

export async function listUsable(services: Services, { db, user, directory }: Caller): Promise<Template[]> {
  return (await listCurrent(services, db)).filter((template) => mayUse(template, user, directory));
}

/** Retired templates are among them: their records stay readable. */
export async function listBrowsable(services: Services, { db, user, directory }: Caller): Promise<Template[]> {
  return (await listCurrent(services, db)).filter((template) => mayBrowse(template, user, directory));
}

/** For those who use or browse it. Admins see any template, and of one never published, its working copy. */
export async function getTemplate(services: Services, { db, user, directory }: Caller, id: string): Promise<Template> {
  const current = await findCurrent(services, db, id);
  if (isAdmin(user)) return current ?? loadWorkingCopy(services, db, id);
  if (current && (isInScope(current.useScope, user, directory) || mayBrowse(current, user, directory))) return current;
  throw notFound('template');
}

const collator = new Intl.Collator('en');

export function sortByName<T extends { name: string }>(templates: T[]): T[] {
  return templates.sort((a, b) => collator.compare(a.name, b.name));
}
