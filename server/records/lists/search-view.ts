import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CompanyDb } from '../../db';
import { hasWords, lookUpWords } from '../../db/search-index';
import { ownPositionAt, recordIdAt } from '../positions';
import { matching, narrowToSerial, newestOf, type Condition, type Search } from './filters';

/** How many of a view's records to scan in each turn. Later turns repeat the last size, and leave the index alone. */
const SCAN_SIZES = [128, 512, 2048] as const;
/** Reading this many hits from the index takes about as long as scanning one record. */
const HITS_PER_SCANNED = 8;
/** Words in this share of the scanned records fill a page sooner than the index could list their hits. */
const COMMON_SHARE = 1 / 64;
const CHECKED_AT_ONCE = 200;
const PLACED_AT_ONCE = 1024;

/** A list of records that runs from the newest to the oldest. */
export interface View {
  /** The positions of its first `count` records that match. It passes over the search's words. */
  newest: (search: Search, count: number) => Promise<string[]>;
  /** Whether a record that was found by its id is in the view. */
  holds: Condition;
  /** Where these records stand when the view does not run by the first submit. */
  positionsOf?: (ownPositions: string[]) => Promise<string[]>;
}

/** The positions of the view's first `count` records that match in any way. */
export async function searchView(db: CompanyDb, view: View, search: Search, count: number): Promise<string[]> {
  const found = await Promise.all([
    search.applicantIds?.length === 0 ? [] : view.newest(narrowToSerial(search), count),
    search.words.length === 0
      ? []
      : findByWords(db, view, { ...search, serial: undefined, applicantIds: undefined }, count),
  ]);
  return newestOf(found.flat(), count);
}

/**
 * The index gives its hits in no order, which suits a rare word. A common one is found sooner by scanning the view from
 * its start. Neither is known beforehand, so the two ways take turns, and each turn goes further.
 */
async function findByWords(db: CompanyDb, view: View, search: Search, count: number): Promise<string[]> {
  const found: string[] = [];
  let rest = search;
  for (let turn = 0; ; turn++) {
    const size = SCAN_SIZES[turn] ?? SCAN_SIZES[2];
    const scanned = await view.newest(rest, size);
    found.push(...(await keepWithWords(db, scanned, search.words)));
    const ceiling = scanned[size - 1];
    if (found.length >= count || ceiling === undefined) return found;

    rest = { ...search, ceiling };
    const needsIndex = turn < SCAN_SIZES.length && found.length < size * COMMON_SHARE;
    const hits = needsIndex && (await lookUpWords(db, search.words, size * HITS_PER_SCANNED));
    if (hits) return [...found, ...(await keepInView(db, view, rest, hits, count - found.length))];
    await nextTurn();
  }
}

async function keepWithWords(db: CompanyDb, positions: string[], words: string[]): Promise<string[]> {
  if (positions.length === 0) return [];
  const entries = db
    .selectFrom('searchEntries')
    .select('position')
    .where(db.isAmong('position', positions.map(ownPositionAt)));
  const found = new Set((await entries.where(hasWords(db, words)).execute()).map(({ position }) => position));
  return positions.filter((position) => found.has(ownPositionAt(position)));
}

/** The search index knows records by their own positions, which the view may not run by. */
async function inViewOrder({ positionsOf }: View, { order }: Search, hits: string[]): Promise<string[]> {
  if (order === 'submitted' || !positionsOf) return hits;
  const positions: string[] = [];
  for (let start = 0; start < hits.length; start += PLACED_AT_ONCE) {
    positions.push(...(await positionsOf(hits.slice(start, start + PLACED_AT_ONCE))));
    await nextTurn();
  }
  return positions;
}

/** Goes from the newest hit to the oldest, until at least `count` have passed. */
async function keepInView(db: CompanyDb, view: View, search: Search, hits: string[], count: number): Promise<string[]> {
  const positions = await inViewOrder(view, search, hits);
  const unchecked = newestOf(positions.filter((position) => position >= search.floor && position < search.ceiling));
  const kept: string[] = [];
  for (let size = count; unchecked.length > 0 && kept.length < count; size = CHECKED_AT_ONCE) {
    const batch = unchecked.splice(0, size);
    // The conditions are selected, not applied, so that no other index can draw the planner away from the ids.
    const rows = await db
      .selectFrom('records')
      .select((eb) => ['id', eb.and([view.holds(eb), matching(db, search)(eb)]).as('passes')])
      .where(db.isAmong('id', batch.map(recordIdAt)))
      .execute();
    const passedIds = new Set(rows.filter(({ passes }) => passes).map(({ id }) => id));
    kept.push(...batch.filter((position) => passedIds.has(recordIdAt(position))));
    await nextTurn();
  }
  return kept;
}
