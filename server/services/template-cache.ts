import { hash } from 'node:crypto';
import { extendFieldHistory, type Template, type TemplateDefinition } from '@form-approval/core';
import { LRUCache } from 'lru-cache';
import { Tx, type CompanyDb } from '../db';

/** Characters of JSON in all. */
const MAX_CACHED_SIZE = 12_000_000;
/** Enough for about 900 companies that each have the whole catalog. */
const MAX_CACHED_VERSIONS = 100_000;

type StoredDefinition = TemplateDefinition & Pick<Template, 'fieldHistory'>;

interface CachedVersion {
  definitionHash: string;
  details: Omit<Template, keyof TemplateDefinition>;
}

/**
 * Keeps published versions in memory. They never change, so no process can hold a stale one. Most are unedited copies
 * of the catalog, so versions with the same definition share one copy of it.
 */
export class TemplateCache {
  readonly #versions = new LRUCache<string, CachedVersion>({ max: MAX_CACHED_VERSIONS });
  readonly #definitions = new LRUCache<string, StoredDefinition>({ maxSize: MAX_CACHED_SIZE });

  /** A version as it was published. */
  async version(db: CompanyDb, id: string, version: number): Promise<Template> {
    const { companyId } = db;
    const key = `${companyId} ${id} ${version}`;
    const cached = this.#versions.get(key);
    const shared = cached && this.#definitions.get(cached.definitionHash);
    // A list does this for every template, and two spreads take over ten times as long.
    if (shared) return Object.assign({}, shared, cached.details);

    const { definition, publishedAt } = await db
      .selectFrom('templateVersions')
      .select(['definition', 'publishedAt'])
      .where('templateId', '=', id)
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
    const definitionHash = hash('sha256', definition, 'base64url');
    const parsed = this.#definitions.get(definitionHash) ?? (JSON.parse(definition) as StoredDefinition);
    this.#definitions.set(definitionHash, parsed, { size: definition.length });

    const details: CachedVersion['details'] = { id, companyId, version, status: 'published', updatedAt: publishedAt };
    // Release 0.1.0 stored no history, and could give a removed field's key to another field.
    if (version > 1 && !parsed.fieldHistory) {
      details.fieldHistory = extendFieldHistory(await this.version(db, id, version - 1), parsed.fields, version);
    }

    const keep = (): void => void this.#versions.set(key, { definitionHash, details });
    // A write unit may be reading a publish that is then rolled back.
    if (db instanceof Tx) db.afterCommit(keep);
    else keep();
    return { ...parsed, ...details };
  }
}
