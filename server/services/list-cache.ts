import { ListIndex, listIdsOf, type Field, type ListItem, type Lists } from '@form-approval/core';
import { LRUCache } from 'lru-cache';
import type { CompanyDb } from '../db';

/** Characters of JSON in all. */
const MAX_CACHED_SIZE = 12_000_000;

/** Keeps shared lists in memory by the digest of their items, so no process can hold a stale one. */
export class ListCache {
  readonly #byDigest = new LRUCache<string, ListIndex>({ maxSize: MAX_CACHED_SIZE });

  /** The lists that these fields choose from, as they are now. A form with none costs no query. */
  async usedBy(db: CompanyDb, fields: readonly Field[]): Promise<Lists> {
    const ids = listIdsOf(fields);
    const lists = new Map<string, ListIndex>();
    if (ids.length === 0) return lists;
    const rows = await db.selectFrom('lists').select(['id', 'digest']).where(db.isAmong('id', ids)).execute();
    for (const { id, digest } of rows) lists.set(id, this.#byDigest.get(digest) ?? (await this.#load(db, id)));
    return lists;
  }

  async #load(db: CompanyDb, id: string): Promise<ListIndex> {
    const row = await db.selectFrom('lists').select(['digest', 'items']).where('id', '=', id).executeTakeFirstOrThrow();
    const index = new ListIndex(JSON.parse(row.items) as ListItem[]);
    this.#byDigest.set(row.digest, index, { size: row.items.length });
    return index;
  }
}
