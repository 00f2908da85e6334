import { isDeepStrictEqual } from 'node:util';
import {
  findRetiredKeys,
  notFound,
  Refusal,
  type FormVersion,
  type TemplateDefinition,
  type TemplateOutline,
  type WorkingCopy,
} from '@form-approval/core';
import { templateDefinitionSchema } from '@form-approval/core/api';
import { z } from 'zod';
import type { CompanyDb } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';
import { outlineOf } from '../services/template-cache';

type WorkingCopyOutline = TemplateOutline & Pick<WorkingCopy, 'revision' | 'hasUnpublishedChanges'>;

export async function workingCopyFrom({ templates }: Services, db: CompanyDb, row: TemplateRow): Promise<WorkingCopy> {
  const { id, status, version, revision, updatedAt, workingCopy } = row;
  const { fieldHistory: _ofVersion, ...definition }: TemplateDefinition & FormVersion = workingCopy
    ? (JSON.parse(workingCopy) as TemplateDefinition)
    : await templates.version(db, id, version);
  const hasUnpublishedChanges = workingCopy !== null;
  const retiredKeys = version > 0 ? findRetiredKeys(await templates.version(db, id, version), definition.fields) : [];
  const { companyId } = db;
  return { ...definition, id, companyId, status, version, revision, updatedAt, hasUnpublishedChanges, retiredKeys };
}

export async function findWorkingCopy(services: Services, db: CompanyDb, id: string): Promise<WorkingCopy | undefined> {
  const row = await db.selectFrom('templates').selectAll().where('id', '=', id).executeTakeFirst();
  return row && workingCopyFrom(services, db, row);
}

export async function loadWorkingCopy(services: Services, db: CompanyDb, id: string): Promise<WorkingCopy> {
  const workingCopy = await findWorkingCopy(services, db, id);
  if (!workingCopy) throw notFound('template');
  return workingCopy;
}

/** Undefined if the changes have just been published or dropped. */
async function outlineChanges(db: CompanyDb, id: string): Promise<ReturnType<typeof outlineOf> | undefined> {
  const row = await db.selectFrom('templates').select('workingCopy').where('id', '=', id).executeTakeFirst();
  const json = row?.workingCopy;
  return json ? outlineOf(JSON.parse(json) as TemplateDefinition, json.length) : undefined;
}

export async function listWorkingCopies({ templates }: Services, db: CompanyDb): Promise<WorkingCopyOutline[]> {
  const heads = await db
    .selectFrom('templates')
    .select(['id', 'status', 'version', 'revision', 'updatedAt'])
    .select((eb) => eb('workingCopy', 'is not', null).as('isChanged'))
    .execute();
  const outlines = [];
  for (const { isChanged, ...head } of heads) {
    const changed = isChanged ? await templates.oneAtATime(db, () => outlineChanges(db, head.id)) : undefined;
    const outline = changed ?? (head.version > 0 && (await templates.outline(db, head.id, head.version)));
    if (outline) outlines.push({ ...outline, ...head, companyId: db.companyId, hasUnpublishedChanges: !!changed });
  }
  return outlines;
}

/** A stored name may be one that is no longer accepted, and must still open so that it can be changed. */
const storedDefinitionSchema = templateDefinitionSchema.extend({ name: z.string() });

/** What an admin wrote, without the id, version and the like. */
export function definitionOf(template: TemplateDefinition): TemplateDefinition {
  return storedDefinitionSchema.parse(template);
}

export function isSameDefinition(a: TemplateDefinition, b: TemplateDefinition): boolean {
  return isDeepStrictEqual(definitionOf(a), definitionOf(b));
}

export function requireRevision(current: WorkingCopy, revision: number | undefined): void {
  if (revision !== undefined && revision !== current.revision) {
    throw new Refusal('stale_revision', 'Another administrator changed this template after you opened it.');
  }
}
