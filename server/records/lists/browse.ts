import { SEGMENT_OF, SEGMENTS, type Template } from '@form-approval/core';
import { sql } from 'kysely';
import type { CompanyDb } from '../../db';
import { matching, within, type Condition, type Search, type Span } from './filters';
import type { View } from './search-view';

/** Looking up one person's forms takes about as long as scanning this many records. */
const RECORDS_PER_SEEK = 8;
const LEAST_DEPTH = 8;
const DEPTH_GROWTH = 4;
const WHOLE_DAY = 'yyyyMMdd'.length;

type BrowsedTemplate = Pick<Template, 'id' | 'category'>;

/** Written as the partial indexes have it. */
const isBrowsable: Condition = (eb) => eb('browsable', '=', sql.lit(1));

export function browseView(db: CompanyDb, templates: BrowsedTemplate[]): View {
  const templateIds = templates.map(({ id }) => id);
  return {
    holds: (eb) => eb.and([isBrowsable(eb), db.isAmongUnindexed('templateId', templateIds)]),
    newest: (search, count) => browsePositions(db, templates, search, count),
  };
}

/**
 * The positions of the newest `count` matching records of these templates. One index finds the candidates: the serial
 * numbers', the applicants' or the templates'. The other filters are checked on each candidate.
 */
async function browsePositions(
  db: CompanyDb,
  templates: BrowsedTemplate[],
  search: Search,
  count: number,
): Promise<string[]> {
  const { templateId, status, serial, applicantIds } = search;
  const isSerialOfOneDay = serial?.dayStart.length === WHOLE_DAY;
  const templateIds = templates
    .filter(({ id }) => templateId === undefined || id === templateId)
    // A template may have changed category, so a search within one day, which is cheap, looks in all of them.
    .filter(({ category }) => !serial || isSerialOfOneDay || category === serial.category)
    .map(({ id }) => id);
  if (templateIds.length === 0) return [];

  const newest = async (conditions: Condition[], span: Span, limit: number): Promise<string[]> => {
    const rows = await db
      .selectFrom('records')
      .select('position')
      .where((eb) => eb.and([isBrowsable, within(span), ...conditions].map((condition) => condition(eb))))
      .orderBy('position', 'desc')
      .limit(limit)
      .execute();
    return rows.map(({ position }) => position);
  };

  const inTemplates: Condition = () => db.isAmongUnindexed('templateId', templateIds);
  if (isSerialOfOneDay) return newest([matching(db, { serial, status }), inTemplates], search, count);

  const inSegments: Condition = (eb) => eb('segment', 'in', status ? [SEGMENT_OF[status]] : SEGMENTS);
  const byApplicant = [matching(db, { applicantIds, status }), inSegments, inTemplates];
  const byTemplate: Condition[] = [() => db.isAmong('templateId', templateIds), matching(db, { status })];
  if (serial) byTemplate.push(() => sql`"serialNo" like ${`${serial.serialStart}%`}`);
  if (applicantIds) byTemplate.push(() => db.isAmongUnindexed('applicantId', applicantIds));

  let depth = Math.max(Math.ceil(count / templateIds.length), LEAST_DEPTH);
  const arePeopleFew = (): boolean =>
    applicantIds !== undefined && applicantIds.length * RECORDS_PER_SEEK <= depth * templateIds.length;

  if (templateIds.length === 1 && !applicantIds) return newest(byTemplate, search, count);

  // Reads ever deeper into the templates' records, unless reading each named person's has become the shorter way.
  const found: string[] = [];
  for (let { ceiling } = search; found.length < count && ceiling > search.floor; depth *= DEPTH_GROWTH) {
    const floor = arePeopleFew() ? search.floor : await floorAtDepth(db, templateIds, { ...search, ceiling }, depth);
    found.push(...(await newest(arePeopleFew() ? byApplicant : byTemplate, { floor, ceiling }, count - found.length)));
    ceiling = floor;
  }
  return found;
}

/**
 * The indexes order each template's records apart, and neither database merges them. So this finds a position above
 * which no template has more than `depth` records, and only those few need sorting, however many there are in all.
 */
async function floorAtDepth(db: CompanyDb, templateIds: string[], search: Search, depth: number): Promise<string> {
  const { floor } = await db
    .selectFrom('templates')
    .where(db.isAmong('templates.id', templateIds))
    .select((eb) =>
      eb.fn
        .max(
          eb
            .selectFrom('records')
            .select('position')
            .whereRef('records.templateId', '=', 'templates.id')
            .where(isBrowsable)
            .where(matching(db, { status: search.status }))
            .where(within(search))
            .orderBy('position', 'desc')
            .limit(1)
            .offset(depth - 1),
        )
        .as('floor'),
    )
    .$castTo<{ floor: string | null }>()
    .executeTakeFirstOrThrow();
  return floor ?? search.floor;
}
