import { getHeapStatistics } from 'node:v8';
import { Directory } from '@form-approval/core';
import { LRUCache } from 'lru-cache';
import { Tx, type CompanyDb } from '../db';
import { loadRowsChangedSince, saveRows, type DirectoryRows } from './directory-rows';

/** What a person takes in memory once they are in every index. */
const BYTES_PER_ENTRY = 700;
const SHARE_OF_HEAP = 1 / 3;
/** People and departments in all. With a heap of 512 MB, it is over 250,000. */
const MAX_CACHED_ENTRIES = Math.floor((getHeapStatistics().heap_size_limit * SHARE_OF_HEAP) / BYTES_PER_ENTRY);

interface Versioned {
  version: number;
  directory: Directory;
}

const EMPTY: Versioned = { version: 0, directory: new Directory([], []) };

/**
 * Keeps companies' directories in memory. Every call learns the current version anyway, so a change made by another
 * process is seen at once, and only the rows stamped since are read.
 */
export class DirectoryCache {
  readonly #committed = new LRUCache<string, Versioned>({
    maxSize: MAX_CACHED_ENTRIES,
    sizeCalculation: ({ directory }) =>
      Math.min(1 + directory.people.size + directory.departments.size, MAX_CACHED_ENTRIES),
  });
  /** What a write unit has loaded or changed. Nobody else sees it before the commit. */
  readonly #staged = new WeakMap<CompanyDb, Versioned>();
  readonly #loading = new Map<string, Promise<Versioned>>();

  /** The directory as `db` sees it. Inside a write unit pass its `tx`. */
  async of(db: CompanyDb): Promise<Directory> {
    return (await this.#current(db)).directory;
  }

  /** Waits for any other change to the company's people, and keeps the next one out until this unit ends. */
  async lock(tx: Tx): Promise<Directory> {
    const row = await tx.selectFrom('companies').select('directoryVersion').forUpdate().executeTakeFirst();
    return this.#stage(tx, await this.#current(tx, row?.directoryVersion)).directory;
  }

  /** Writes people and departments, after `lock`. */
  async save(tx: Tx, { people = [], departments = [] }: Partial<DirectoryRows>): Promise<Directory> {
    const before = await this.#current(tx);
    const version = before.version + 1;
    await saveRows(tx, { people, departments }, version);
    await tx.updateTable('companies').set({ directoryVersion: version }).execute();
    return this.#stage(tx, { version, directory: before.directory.withChanges(people, departments) }).directory;
  }

  async #current(db: CompanyDb, knownVersion = db.directoryVersion): Promise<Versioned> {
    const version = await (knownVersion ?? readVersion(db));
    const known = this.#staged.get(db) ?? this.#committed.get(db.companyId) ?? EMPTY;
    if (known.version >= version) return known;
    if (db instanceof Tx) return this.#stage(db, await catchUp(db, known, version));

    // Calls that arrive together share one load.
    const key = `${db.companyId} ${version}`;
    let loading = this.#loading.get(key);
    if (!loading) {
      loading = catchUp(db, known, version).finally(() => this.#loading.delete(key));
      this.#loading.set(key, loading);
    }
    return this.#keep(db.companyId, await loading);
  }

  #stage(tx: Tx, entry: Versioned): Versioned {
    this.#staged.set(tx, entry);
    tx.afterCommit(() => this.#keep(tx.companyId, entry));
    return entry;
  }

  #keep(companyId: string, entry: Versioned): Versioned {
    if (entry.version > (this.#committed.peek(companyId)?.version ?? 0)) this.#committed.set(companyId, entry);
    return entry;
  }
}

async function readVersion(db: CompanyDb): Promise<number> {
  return (await db.selectFrom('companies').select('directoryVersion').executeTakeFirstOrThrow()).directoryVersion;
}

async function catchUp(db: CompanyDb, known: Versioned, version: number): Promise<Versioned> {
  const { people, departments } = await loadRowsChangedSince(db, known.version);
  return { version, directory: known.directory.withChanges(people, departments) };
}
