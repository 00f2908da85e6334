import { SEGMENT_OF, SEGMENTS, type Template } from '@form-approval/core';
import { sql } from 'kysely';
import type { CompanyDb } from '../../db';
import { matching, within, type Condition, type Search, type Span } from './filters';

/** Up to this many people, reading each one's forms beats sifting everyone's. */
const FEW_APPLICANTS = 60;
const DEPTH_GROWTH = 4;
const WHOLE_DAY = 'yyyyMMdd'.length;

/** Written as the partial indexes have it. */
const isBrowsable: Condition = (eb) => eb('browsable', '=', sql.lit(1));

/** The positions of the newest `count` matching records of these templates. */
export async function browsePositions(
  db: CompanyDb,
  templates: Template[],
  search: Search,
  count: number,
): Promise<string[]> {
  const { templateId, serial, applicantIds } = search;
  const templateIds = templates
    .filter(({ id }) => templateId === undefined || id === templateId)
    // A template may have changed category, so a search within one day, which is cheap, looks in all of them.
    .filter(({ category }) => !serial || serial.dayStart.length === WHOLE_DAY || category === serial.category)
    .map(({ id }) => id);
  if (templateIds.length === 0 || applicantIds?.length === 0) return [];

  const newest = async (span: Span, source: Condition, limit: number): Promise<string[]> => {
    const rows = await db
      .selectFrom('records')
      .select('position')
      .where(source)
      .where(db.isAmong('templateId', templateIds))
      .where(matching(db, { ...search, templateId: undefined }))
      .where(within(span))
      .orderBy('position', 'desc')
      .limit(limit)
      .execute();
    return rows.map(({ position }) => position);
  };

  if (applicantIds && applicantIds.length <= FEW_APPLICANTS) return newest(search, viaApplicants(search), count);

  const found: string[] = [];
  for (let depth = count, { ceiling } = search; found.length < count && ceiling > search.floor; depth *= DEPTH_GROWTH) {
    const floor = await floorAtDepth(db, templateIds, { ...search, ceiling }, depth);
    found.push(...(await newest({ floor, ceiling }, isBrowsable, count - found.length)));
    ceiling = floor;
  }
  return found;
}

/** Not in the partial indexes' words, which leaves the planner only the applicant's index. */
function viaApplicants({ status }: Search): Condition {
  return (eb) => eb.and([eb('browsable', '>', 0), eb('segment', 'in', status ? [SEGMENT_OF[status]] : SEGMENTS)]);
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
