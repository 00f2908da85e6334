import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { TemplateDefinition } from '@form-approval/core';
import type { Tx } from '../db';
import type { Services } from '../services';
import { isSameDefinition, listWorkingCopies, loadWorkingCopy } from './working-copy';

/** Only this file needs the catalog, so a server starts without loading it. */
async function loadCatalog(currency: string): Promise<TemplateDefinition[]> {
  const { catalogIn } = await import('@form-approval/catalog');
  return catalogIn(currency);
}

/** Gives a new company its own copy of every ready-made template, published as version 1. */
export async function installCatalog(tx: Tx, currency: string, now: Date): Promise<void> {
  const catalog = await loadCatalog(currency);
  const at = now.toISOString();
  const versions = catalog.map((definition) => ({
    templateId: randomUUID(),
    version: 1,
    publishedAt: at,
    definition: JSON.stringify(definition),
  }));
  const published = { status: 'published', version: 1, revision: 1, workingCopy: null, updatedAt: at } as const;
  await tx.applyAll([
    tx.insertInto('templates').values(versions.map(({ templateId }) => ({ id: templateId, ...published }))),
    tx.insertInto('templateVersions').values(versions),
  ]);
}

/**
 * Fits the limits of the ready-made templates to another currency, each as a new version, and says how many changed.
 * A template that the company has edited, even without publishing it, stays as it is.
 */
export async function rescaleCatalog(
  services: Services,
  tx: Tx,
  { from, to }: { from: string; to: string },
): Promise<number> {
  if (from === to) return 0;
  const [installed, wanted] = [await loadCatalog(from), await loadCatalog(to)];
  const at = services.clock().toISOString();
  let count = 0;
  for (const template of await listWorkingCopies(services, tx)) {
    const [before, after] = [installed, wanted].map((catalog) => catalog.find(({ name }) => name === template.name));
    if (!before || isDeepStrictEqual(before, after)) continue;
    if (template.hasUnpublishedChanges) continue;
    if (!isSameDefinition(await loadWorkingCopy(services, tx, template.id), before)) continue;

    const version = template.version + 1;
    await tx.applyAll([
      tx
        .insertInto('templateVersions')
        .values({ templateId: template.id, version, publishedAt: at, definition: JSON.stringify(after) }),
      tx
        .updateTable('templates')
        .set({ version, revision: template.revision + 1, updatedAt: at })
        .where('id', '=', template.id),
    ]);
    count++;
  }
  return count;
}
