import { randomUUID } from 'node:crypto';
import type { Tx } from '../db';

/** Gives a new company its own copy of every ready-made template, published as version 1. */
export async function installCatalog(tx: Tx, now: Date): Promise<void> {
  // Only this needs the catalog, so a server starts without loading it.
  const { catalog } = await import('@form-approval/catalog');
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
