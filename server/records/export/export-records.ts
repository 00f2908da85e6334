import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { EXPORT_MIME_TYPES, notFound, refuseIfInvalid, type Template } from '@form-approval/core';
import type { Parsed, Reply } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import type { Cell } from '../../spreadsheets/cell';
import { writeCsv } from '../../spreadsheets/write-csv';
import { writeWorkbook } from '../../spreadsheets/write-workbook';
import { findCurrent, mayBrowse } from '../../templates/find-templates';
import { browseOrder, browseView } from '../lists/browse';
import { readFilter, type Search } from '../lists/filters';
import { rowsAt } from '../lists/page';
import { searchView } from '../lists/search-view';
import { RECORD_COLUMNS, recordFrom, type StoredRecord } from '../stored-record';
import { ExportLayout } from './layout';

/** Small enough that other calls hardly wait on one batch, and that its memory is soon free again. */
const BATCH_RECORDS = 50;
const ROWS_A_TURN = 500;
/** Counting stops here, so that other calls do not wait on it. */
const MOST_COUNTED = 10_000;

const FORMATS = {
  csv: { write: writeCsv, mime: `${EXPORT_MIME_TYPES.csv}; charset=utf-8` },
  xlsx: { write: writeWorkbook, mime: EXPORT_MIME_TYPES.xlsx },
};

type ExportFilter = Parsed<'GET /records/export/count', 'query'>;

/** In the order of Browse, and read only as fast as the client takes it. */
export async function exportRecords(
  services: Services,
  caller: Caller,
  { table, format, ...filter }: Parsed<'GET /records/export', 'query'>,
): Promise<{ fileName: string; mime: string; content: Readable }> {
  const template = await requireBrowsable(services, caller, filter.templateId);
  const search = await readFilter(filter, browseOrder(filter), caller.directory);
  const layout = new ExportLayout(caller.directory, table);
  for (let version = template.version; version > 0; version--) {
    layout.addVersion(await services.templates.version(caller.db, template.id, version));
  }
  if (layout.lacksTable) refuseIfInvalid({ table: 'Give the key of a table.' }, 'This template has no such table.');

  async function* rows(): AsyncGenerator<Cell[]> {
    let count = 0;
    for await (const record of matchingRecords(services, caller, template, search)) {
      for (const row of layout.rowsFor(record, caller.company)) {
        yield row;
        if (++count % ROWS_A_TURN === 0) await nextTurn();
      }
    }
  }

  const { write, mime } = FORMATS[format];
  return { fileName: `${template.name}.${format}`, mime, content: write(layout.headings(), rows()) };
}

/** How many records the export would hold. */
export async function countExport(
  services: Services,
  caller: Caller,
  filter: ExportFilter,
): Promise<Reply<'GET /records/export/count'>> {
  const template = await requireBrowsable(services, caller, filter.templateId);
  const search = await readFilter(filter, browseOrder(filter), caller.directory);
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
