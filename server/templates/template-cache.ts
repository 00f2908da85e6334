import { extendFieldHistory, type Template, type TemplateDefinition } from '@form-approval/core';
import { LRUCache } from 'lru-cache';
import { Tx, type CompanyDb } from '../db';

/** Characters of JSON in all. */
const MAX_CACHED_SIZE = 12_000_000;

/** Keeps published versions in memory. They never change, so no process can hold a stale one. */
export class TemplateCache {
  readonly #versions = new LRUCache<string, Template>({ maxSize: MAX_CACHED_SIZE });

  /** A version as it was published. */
  async version(db: CompanyDb, id: string, version: number): Promise<Template> {
    const { companyId } = db;
    const key = `${companyId} ${id} ${version}`;
    const cached = this.#versions.get(key);
    if (cached) return cached;

    const { definition, publishedAt } = await db
      .selectFrom('templateVersions')
      .select(['definition', 'publishedAt'])
      .where('templateId', '=', id)
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
    const template: Template = {
      ...(JSON.parse(definition) as TemplateDefinition),
      id,
      companyId,
      version,
      status: 'published',
      updatedAt: publishedAt,
    };
    // Release 0.1.0 stored no history, and could give a removed field's key to another field.
    if (version > 1) {
      template.fieldHistory ??= extendFieldHistory(await this.version(db, id, version - 1), template.fields, version);
    }

    const keep = (): void => void this.#versions.set(key, template, { size: definition.length });
    // A write unit may be reading a publish that is then rolled back.
    if (db instanceof Tx) db.afterCommit(keep);
    else keep();
    return template;
  }
}
