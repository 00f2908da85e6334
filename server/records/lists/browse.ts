import { browsedDepartments, SEGMENT_OF, SEGMENTS, type Template } from '@form-approval/core';
import type { RecordFilter } from '@form-approval/core/api';
import { sql } from 'kysely';
import type { CompanyDb } from '../../db';
import type { Caller } from '../../sessions/authenticate';
import { ownPositionIn } from '../positions';
import { matching, newestOf, within, type Condition, type Order, type Search, type Span } from './filters';
import { rowsAt } from './page';
import type { View } from './search-view';

/** Looking up one person's forms takes about as long as scanning this many records. */
const RECORDS_PER_SEEK = 8;
/** A page is first sought among the company's newest records, up to this many for each of its rows. */
const NEWEST_PER_ROW = 40;
const LEAST_DEPTH = 8;
const DEPTH_GROWTH = 4;
const WHOLE_DAY = 'yyyyMMdd'.length;

type BrowsedTemplate = Pick<Template, 'id' | 'category' | 'browseScope'>;

/** Some templates whose records someone browses: all of them, or only those sent from `departmentIds`. */
interface Reach {
  templates: BrowsedTemplate[];
  departmentIds: string[] | undefined;
}

/** The runs of an index that are each in order: one for each template, or for each template in each department. */
interface Runs {
  templateIds: string[];
  departmentIds: string[] | undefined;
}

/** Written as the partial indexes have it. */
const isBrowsable: Condition = (eb) => eb('browsable', '=', sql.lit(1));

/** Asked for days of closing, Browse runs by the closing too, so that those days are one range of an index. */
export function browseOrder({ closedFrom, closedTo }: RecordFilter): Order {
  return (closedFrom ?? closedTo) ? 'closed' : 'submitted';
}

const columnOf = ({ order }: Search): string => (order === 'closed' ? 'records.closedPosition' : 'records.position');

function reachesOf({ user, directory }: Caller, templates: BrowsedTemplate[]): Reach[] {
  const reaches = new Map<string | undefined, Reach>();
  for (const template of templates) {
    const departmentIds = browsedDepartments(template.browseScope, user, directory);
    const key = departmentIds?.join();
    if (!reaches.has(key)) reaches.set(key, { templates: [], departmentIds });
    reaches.get(key)?.templates.push(template);
  }
  return [...reaches.values()];
}

function sentFrom(db: CompanyDb, departmentIds: string[] | undefined): Condition[] {
  return departmentIds ? [() => db.isAmongUnindexed('departmentId', departmentIds)] : [];
}

/** What the caller may browse of these templates' records. */
export function browseView(caller: Caller, browsed: BrowsedTemplate[]): View {
  const { db } = caller;
  const reaches = reachesOf(caller, browsed);
  const isIn =
    ({ templates, departmentIds }: Reach): Condition =>
    (eb) => {
      const templateIds = templates.map(({ id }) => id);
      return eb.and([
        db.isAmongUnindexed('templateId', templateIds),
        ...sentFrom(db, departmentIds).map((is) => is(eb)),
      ]);
    };
  return {
    holds: (eb) => eb.and([isBrowsable(eb), eb.or(reaches.map((reach) => isIn(reach)(eb)))]),
    positionsOf: async (ownPositions) =>
      (await rowsAt(db, ownPositions, ['id', 'closedPosition'])).flatMap(({ closedPosition }) => closedPosition ?? []),
    async newest(search, count) {
      const found = await Promise.all(reaches.map((reach) => browsePositions(db, reach, search, count)));
      return newestOf(found.flat(), count);
    },
  };
}

/**
 * The positions of the newest `count` matching records of these templates. One index finds the candidates: the serial
 * numbers', the company's, the applicants', the departments' or the templates'. The other filters are checked on each
 * candidate.
 */
async function browsePositions(
  db: CompanyDb,
  { templates, departmentIds }: Reach,
  search: Search,
  count: number,
): Promise<string[]> {
  const { templateId, status, submitted, serial, applicantIds } = search;
  const column = columnOf(search);
  const isSerialOfOneDay = serial?.dayStart.length === WHOLE_DAY;
  const templateIds = templates
    .filter(({ id }) => templateId === undefined || id === templateId)
    // A template may have changed category, so a search within one day, which is cheap, looks in all of them.
    .filter(({ category }) => !serial || isSerialOfOneDay || category === serial.category)
    .map(({ id }) => id);
  if (templateIds.length === 0) return [];

  const always = [isBrowsable];
  if (submitted) always.push(() => within(ownPositionIn(column), submitted));
  const newest = async (conditions: Condition[], span: Span, limit: number): Promise<string[]> => {
    const rows = await db
      .selectFrom('records')
      .select(sql.ref<string>(column).as('position'))
      .where(within(column, span))
      .where((eb) => eb.and([...always, ...conditions].map((condition) => condition(eb))))
      .orderBy(sql.ref(column), 'desc')
      .limit(limit)
      .execute();
    return rows.map(({ position }) => position);
  };

  const inTemplates: Condition = () => db.isAmongUnindexed('templateId', templateIds);
  const inReach = [inTemplates, ...sentFrom(db, departmentIds)];
  if (isSerialOfOneDay) return newest([matching(db, { serial, status }), ...inReach], search, count);

  const inSegments: Condition = (eb) => eb('segment', 'in', status ? [SEGMENT_OF[status]] : SEGMENTS);
  const byApplicant = [matching(db, { applicantIds, status }), inSegments, ...inReach];
  // The departments' index runs by the submit. Most records are approved ones, so any other status narrows a search more.
  const isByDepartment =
    departmentIds !== undefined && search.order !== 'closed' && (status ?? 'approved') === 'approved';
  const runs = { templateIds, departmentIds: isByDepartment ? departmentIds : undefined };
  const byTemplate: Condition[] = [() => db.isAmong('templateId', templateIds), matching(db, { status })];
  if (isByDepartment) byTemplate.push(() => db.isAmong('departmentId', departmentIds));
  else byTemplate.push(...sentFrom(db, departmentIds));
  if (serial) byTemplate.push(() => sql`"serialNo" like ${`${serial.serialStart}%`}`);
  if (applicantIds) byTemplate.push(() => db.isAmongUnindexed('applicantId', applicantIds));

  let depth = Math.max(Math.ceil(count / templateIds.length), LEAST_DEPTH);
  const arePeopleFew = (): boolean =>
    applicantIds !== undefined && applicantIds.length * RECORDS_PER_SEEK <= depth * templateIds.length;

  if (templateIds.length === 1 && !isByDepartment && !applicantIds) return newest(byTemplate, search, count);
  if (search.order === 'submitted' && !serial && !arePeopleFew()) {
    const ofPeople: Condition[] = applicantIds ? [() => db.isAmongUnindexed('applicantId', applicantIds)] : [];
    const page = await scanNewest(db, [matching(db, { status }), ...inReach, ...ofPeople], search, count);
    if (page.length === count) return page;
  }

  // Reads ever deeper into the templates' records, unless reading each named person's has become the shorter way.
  const found: string[] = [];
  for (let { ceiling } = search; found.length < count && ceiling > search.floor; depth *= DEPTH_GROWTH) {
    const floor = arePeopleFew() ? search.floor : await floorAtDepth(db, runs, { ...search, ceiling }, depth);
    found.push(...(await newest(arePeopleFew() ? byApplicant : byTemplate, { floor, ceiling }, count - found.length)));
    ceiling = floor;
  }
  return found;
}

/** One short read that fills the page whenever matches are common. Otherwise it gives fewer than `count`. */
async function scanNewest(db: CompanyDb, conditions: Condition[], span: Span, count: number): Promise<string[]> {
  const newest = db
    .selectFrom('records')
    .select(['position', 'templateId', 'status', 'applicantId', 'departmentId'])
    .where(isBrowsable)
    .where('templateVersion', '>', sql.lit(0))
    .where(within('position', span))
    .orderBy('position', 'desc')
    .limit(count * NEWEST_PER_ROW);
  const rows = await db
    .selectFrom(newest.as('records'))
    .select('position')
    .where((eb) => eb.and(conditions.map((condition) => condition(eb))))
    .orderBy('position', 'desc')
    .limit(count)
    .execute();
  return rows.map(({ position }) => position);
}

/**
 * The indexes order each run's records apart, and neither database merges them. So this finds a position above
 * which no run has more than `depth` records, and only those few need sorting, however many there are in all.
 */
async function floorAtDepth(
  db: CompanyDb,
  { templateIds, departmentIds }: Runs,
  search: Search,
  depth: number,
): Promise<string> {
  const { floor } = await db
    .selectFrom('templates')
    .where(db.isAmong('templates.id', templateIds))
    .$if(!!departmentIds, (query) =>
      query.innerJoin('departments', (join) => join.on(db.isAmong('departments.id', departmentIds ?? []))),
    )
    .select((eb) =>
      eb.fn
        .max(
          eb
            .selectFrom('records')
            .select(sql.ref<string>(columnOf(search)).as('position'))
            .whereRef('records.templateId', '=', 'templates.id')
            .$if(!!departmentIds, (query) =>
              query.where('records.departmentId', '=', sql.ref<string>('departments.id')),
            )
            .where(isBrowsable)
            .where(matching(db, { status: search.status }))
            .where(within(columnOf(search), search))
            .orderBy(sql.ref(columnOf(search)), 'desc')
            .limit(1)
            .offset(depth - 1),
        )
        .as('floor'),
    )
    .$castTo<{ floor: string | null }>()
    .executeTakeFirstOrThrow();
  return floor ?? search.floor;
}
