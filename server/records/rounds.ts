import { searchTextsOf, type Flow, type Values } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { Compilable } from 'kysely';
import { prepared, type CompanyDb, type Placeholders, type Tx } from '../db';
import type { SearchEntryRow } from '../db/tables/forms';
import { entryWords } from '../support/search-words';
import type { StoredRecord } from './stored-record';

const putSearchEntry = prepared((db, entry: Placeholders<SearchEntryRow>) =>
  db
    .insertInto('searchEntries')
    .values(entry)
    .onConflict((conflict) => conflict.column('position').doUpdateSet((eb) => ({ words: eb.ref('excluded.words') }))),
);

/** Makes a new round's values the ones that a search finds the record by. */
export function searchEntryWrite(
  tx: Tx,
  { position, template, submitted = {} }: StoredRecord,
  { snapshot, applicantId }: Flow,
): Compilable {
  const { names = {}, currency = '' } = snapshot ?? {};
  const texts = searchTextsOf(template.fields, submitted, { locale: 'en', currency, nameOf: (id) => names[id] });
  // A row shows the name that its applicant had then, so that name must find it after they are renamed.
  return putSearchEntry(tx, { position, words: entryWords([names[applicantId] ?? '', ...texts]) });
}

/** Keeps the values of the record's latest round, which a resubmit is about to replace. */
export function earlierRoundWrites(tx: Tx, { flow: { id: recordId, round }, submitted }: StoredRecord): Compilable[] {
  return submitted
    ? [tx.insertInto('earlierRounds').values({ recordId, round, submitted: JSON.stringify(submitted) })]
    : [];
}

/** The values of the rounds before the latest, or of `only` those among them. */
export async function loadEarlierRounds(
  db: CompanyDb,
  flow: Flow,
  only?: number[],
): Promise<FormRecord['earlierRounds']> {
  if (flow.round < 2) return [];
  const all = db
    .selectFrom('earlierRounds')
    .select(['round', 'submitted'])
    .where('recordId', '=', flow.id)
    .where('round', '<', flow.round);
  const rows = await (only ? all.where('round', 'in', only) : all).orderBy('round').execute();
  return rows.map(({ round, submitted }) => ({ round, values: JSON.parse(submitted) as Values }));
}
