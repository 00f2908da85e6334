import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CompanyDb } from '../../db';
import { hasWords, lookUpWords } from '../../db/search-index';
import { recordIdAt } from '../positions';
import { matching, newestOf, spanOfSerial, type Condition, type Search } from './filters';

/** How many of a view's records to scan in each turn. Later turns repeat the last size, and leave the index alone. */
const SCAN_SIZES = [128, 512, 2048] as const;
/** Reading this many hits from the index takes about as long as scanning one record. */
const HITS_PER_SCANNED = 8;
const CHECKED_AT_ONCE = 200;

/** A list of records that runs from the newest to the oldest. */
export interface View {
  /** The positions of its first `count` records that match. It passes over the search's words. */
  newest: (search: Search, count: number) => Promise<string[]>;
  /** Whether a record that was found by its id is in the view. */
  holds: Condition;
}

/** The positions of the view's first `count` records that match in any way. */
export async function searchView(db: CompanyDb, view: View, search: Search, count: number): Promise<string[]> {
  const found = await Promise.all([
    search.applicantIds?.length === 0 ? [] : view.newest({ ...search, ...spanOfSerial(search) }, count),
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
    const hits = turn < SCAN_SIZES.length && (await lookUpWords(db, search.words, size * HITS_PER_SCANNED));
    if (hits) return [...found, ...(await keepInView(db, view, rest, hits, count - found.length))];
    await nextTurn();
  }
}

async function keepWithWords(db: CompanyDb, positions: string[], words: string[]): Promise<string[]> {
  if (positions.length === 0) return [];
  const entries = db.selectFrom('searchEntries').select('position').where(db.isAmong('position', positions));
  return (await entries.where(hasWords(db, words)).execute()).map(({ position }) => position);
}

/** Goes from the newest hit to the oldest, until at least `count` have passed. */
async function keepInView(db: CompanyDb, view: View, search: Search, hits: string[], count: number): Promise<string[]> {
  const ids = newestOf(hits.filter((position) => position >= search.floor && position < search.ceiling)).map(
    recordIdAt,
  );
  const kept: string[] = [];
  for (let size = count; ids.length > 0 && kept.length < count; size = CHECKED_AT_ONCE) {
    // The conditions are selected, not applied, so that no other index can draw the planner away from the ids.
    const rows = await db
      .selectFrom('records')
      .select((eb) => ['position', eb.and([view.holds(eb), matching(db, search)(eb)]).as('passes')])
      .where(db.isAmong('id', ids.splice(0, size)))
      .execute();
    kept.push(...rows.filter(({ passes }) => passes).map(({ position }) => position));
    await nextTurn();
  }
  return kept;
}
