import { isDeepStrictEqual } from 'node:util';
import {
  findRetiredKeys,
  notFound,
  Refusal,
  type FormVersion,
  type TemplateDefinition,
  type WorkingCopy,
} from '@form-approval/core';
import { templateDefinitionSchema } from '@form-approval/core/api';
import { z } from 'zod';
import type { CompanyDb } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';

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

export async function listWorkingCopies(services: Services, db: CompanyDb): Promise<WorkingCopy[]> {
  const rows = await db.selectFrom('templates').selectAll().execute();
  return Promise.all(rows.map((row) => workingCopyFrom(services, db, row)));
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
