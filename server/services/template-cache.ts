import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { extendFieldHistory, type Template, type TemplateDefinition, type TemplateOutline } from '@form-approval/core';
import { LRUCache } from 'lru-cache';
import { Tx, type CompanyDb } from '../db';
import { CompanyQueues } from '../support/company-queues';

// These sizes are in characters of JSON.
const MAX_DEFINITIONS_SIZE = 12_000_000;
const MAX_OUTLINES_SIZE = 8_000_000;
/** Enough for about 900 companies that each have the whole catalog. */
const MAX_VERSIONS_SIZE = 24_000_000;

type StoredDefinition = TemplateDefinition & Pick<Template, 'fieldHistory'>;
type VersionDetails = Omit<Template, keyof TemplateDefinition>;
type DefinitionOutline = Omit<TemplateOutline, keyof VersionDetails>;

interface CachedVersion {
  definitionHash: string;
  details: VersionDetails;
}

const sizeCalculation = (value: object): number => JSON.stringify(value).length;

export function outlineOf(definition: StoredDefinition, size: number): DefinitionOutline {
  const { fields: _fields, checks: _checks, route: _route, fieldHistory: _history, ...outline } = definition;
  return { ...outline, size };
}

function keyOf({ companyId }: CompanyDb, id: string, version: number): string {
  return `${companyId} ${id} ${version}`;
}

/**
 * Keeps published versions in memory. They never change, so no process can hold a stale one. Most are unedited copies
 * of the catalog, so versions with the same definition share one copy of it. Outlines are kept apart, so that a list
 * needs none of the definitions, which may not all fit.
 */
export class TemplateCache {
  readonly #versions = new LRUCache<string, CachedVersion>({ maxSize: MAX_VERSIONS_SIZE, sizeCalculation });
  readonly #definitions = new LRUCache<string, StoredDefinition>({ maxSize: MAX_DEFINITIONS_SIZE });
  readonly #outlines = new LRUCache<string, DefinitionOutline>({ maxSize: MAX_OUTLINES_SIZE, sizeCalculation });
  readonly #queues = new CompanyQueues(1);

  /** A version as it was published. */
  async version(db: CompanyDb, id: string, version: number): Promise<Template> {
    return this.#cached(keyOf(db, id, version), this.#definitions) ?? (await this.#load(db, id, version)).template;
  }

  async outline(db: CompanyDb, id: string, version: number): Promise<TemplateOutline> {
    const cached = (): TemplateOutline | undefined => this.#cached(keyOf(db, id, version), this.#outlines);
    // Another call may load it while this one waits.
    return cached() ?? this.oneAtATime(db, async () => cached() ?? (await this.#load(db, id, version)).outline);
  }

  /**
   * For each read of a call that goes through all of a company's templates. However many such calls there are, the
   * company parses one template in a turn of the event loop, and uses one connection.
   */
  async oneAtATime<Result>(db: CompanyDb, read: () => Promise<Result>): Promise<Result> {
    const readInNextTurn = (): Promise<Result> => nextTurn().then(read);
    // A write unit holds a connection and a lock, so it must not wait behind a read that needs one.
    return db instanceof Tx ? readInNextTurn() : this.#queues.run(db.companyId, readInNextTurn);
  }

  #cached<Part extends object>(key: string, parts: LRUCache<string, Part>): (Part & VersionDetails) | undefined {
    const cached = this.#versions.get(key);
    const shared = cached && parts.get(cached.definitionHash);
    // A list does this for every template, and two spreads take over ten times as long.
    return shared && Object.assign({}, shared, cached.details);
  }

  async #load(db: CompanyDb, id: string, version: number): Promise<{ template: Template; outline: TemplateOutline }> {
    const { companyId } = db;
    const { definition, publishedAt } = await db
      .selectFrom('templateVersions')
      .select(['definition', 'publishedAt'])
      .where('templateId', '=', id)
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
    const definitionHash = hash('sha256', definition, 'base64url');
    const parsed = this.#definitions.get(definitionHash) ?? (JSON.parse(definition) as StoredDefinition);
    this.#definitions.set(definitionHash, parsed, { size: definition.length });
    const outline = outlineOf(parsed, definition.length);
    this.#outlines.set(definitionHash, outline);

    const details: VersionDetails = { id, companyId, version, status: 'published', updatedAt: publishedAt };
    // Release 0.1.0 stored no history, and could give a removed field's key to another field.
    if (version > 1 && !parsed.fieldHistory) {
      details.fieldHistory = extendFieldHistory(await this.version(db, id, version - 1), parsed.fields, version);
    }

    const keep = (): void => void this.#versions.set(keyOf(db, id, version), { definitionHash, details });
    // A write unit may be reading a publish that is then rolled back.
    if (db instanceof Tx) db.afterCommit(keep);
    else keep();
    return { template: { ...parsed, ...details }, outline: { ...outline, ...details } };
  }
}
