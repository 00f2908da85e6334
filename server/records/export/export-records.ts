import { pipeline, Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { notFound, type Template } from '@form-approval/core';
import type { Parsed, Reply } from '@form-approval/core/api';
import { stringify } from 'csv-stringify';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { findCurrent, mayBrowse } from '../../templates/find-templates';
import { browseView } from '../lists/browse';
import { readFilter, type Search } from '../lists/filters';
import { rowsAt } from '../lists/page';
import { searchView } from '../lists/search-view';
import { RECORD_COLUMNS, recordFrom, type StoredRecord } from '../stored-record';
import type { Cell } from './cells';
import { ExportLayout } from './layout';

/** Small enough that other calls hardly wait on one batch. */
const BATCH_RECORDS = 200;
/** Counting stops here, for the same reason. */
const MOST_COUNTED = 10_000;

type ExportFilter = Parsed<'GET /records/export', 'query'>;

/** One row a record, newest first, read only as fast as the client takes it. */
export async function exportRecords(
  services: Services,
  caller: Caller,
  filter: ExportFilter,
): Promise<{ fileName: string; csv: Readable }> {
  const template = await requireBrowsable(services, caller, filter.templateId);
  const search = await readFilter(filter, caller.directory);
  const layout = new ExportLayout(caller.directory);
  for (let version = template.version; version > 0; version--) {
    layout.addVersion(await services.templates.version(caller.db, template.id, version));
  }

  async function* lines(): AsyncGenerator<Cell[]> {
    yield layout.headings();
    for await (const record of matchingRecords(services, caller, template, search)) {
      yield layout.rowFor(record, caller.company);
    }
  }

  // Without the byte-order mark, Excel reads the file in the system's code page.
  const writer = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
  });
  // A failure destroys the writer, which the reply then reports.
  return { fileName: `${template.name}.csv`, csv: pipeline(Readable.from(lines()), writer, () => undefined) };
}

/** How many rows the export would have. */
export async function countExport(
  services: Services,
  caller: Caller,
  filter: ExportFilter,
): Promise<Reply<'GET /records/export/count'>> {
  const template = await requireBrowsable(services, caller, filter.templateId);
  const search = await readFilter(filter, caller.directory);
  const { length } = await searchView(caller.db, browseView(caller, [template]), search, MOST_COUNTED + 1);
  return { count: Math.min(length, MOST_COUNTED), more: length > MOST_COUNTED };
}

async function requireBrowsable(services: Services, { db, user, directory }: Caller, id: string): Promise<Template> {
  const template = await findCurrent(services, db, id);
  if (!template || !mayBrowse(template, user, directory)) throw notFound('template');
  return template;
}

async function* matchingRecords(
  services: Services,
  caller: Caller,
  template: Template,
  search: Search,
): AsyncGenerator<StoredRecord> {
  const { db } = caller;
  const view = browseView(caller, [template]);
  let ceiling: string | undefined = search.ceiling;
  while (ceiling !== undefined) {
    const positions = await searchView(db, view, { ...search, ceiling }, BATCH_RECORDS);
    for (const row of await rowsAt(db, positions, ['id', ...RECORD_COLUMNS])) yield await recordFrom(services, db, row);
    ceiling = positions[BATCH_RECORDS - 1];
    await nextTurn();
  }
}
