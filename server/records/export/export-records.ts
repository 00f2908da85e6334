import { pipeline, Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { notFound, STATUS_LABELS, type DisplayContext, type Field, type Template } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { stringify } from 'csv-stringify';
import type { Caller } from '../../accounts/authenticate';
import { companyTime } from '../../companies/company-day';
import type { Services } from '../../services';
import { findCurrent, mayBrowse } from '../../templates/find-templates';
import { browsePositions } from '../lists/browse';
import { readFilter, type Search } from '../lists/filters';
import { rowsAt } from '../lists/page';
import { RECORD_COLUMNS, recordFrom, type StoredRecord } from '../stored-record';
import { cellFor, keepAsText, type Cell } from './cells';

/** Small enough that other calls hardly wait on one batch. */
const BATCH_RECORDS = 200;
const HEADINGS = ['Serial number', 'Status', 'Applicant', 'Department', 'Submitted', 'Closed'];

/** One row a record, newest first, read only as fast as the client takes it. */
export async function exportRecords(
  services: Services,
  caller: Caller,
  filter: Parsed<'GET /records/export', 'query'>,
): Promise<{ fileName: string; csv: Readable }> {
  const template = await findCurrent(services, caller.db, filter.templateId);
  if (!template || !mayBrowse(template, caller.user, caller.directory)) throw notFound('template');
  const fields = await fieldsOfEveryVersion(services, caller, template);

  async function* lines(current: Template): AsyncGenerator<Cell[]> {
    yield [...HEADINGS, ...fields.map(({ label }) => keepAsText(label))];
    for await (const record of matchingRecords(services, caller, current, readFilter(filter, caller.directory))) {
      yield lineFor(caller, record, fields);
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
  return { fileName: `${template.name}.csv`, csv: pipeline(Readable.from(lines(template)), writer, () => undefined) };
}

/** Today's fields, then those that only older versions had. */
async function fieldsOfEveryVersion({ templates }: Services, { db }: Caller, current: Template): Promise<Field[]> {
  const fields = new Map<string, Field>();
  for (let version = current.version; version > 0; version--) {
    for (const field of (await templates.version(db, current.id, version)).fields) {
      if (!fields.has(field.key)) fields.set(field.key, field);
    }
  }
  return [...fields.values()];
}

async function* matchingRecords(
  services: Services,
  { db }: Caller,
  template: Template,
  search: Search,
): AsyncGenerator<StoredRecord> {
  let ceiling: string | undefined = search.ceiling;
  while (ceiling !== undefined) {
    const positions = await browsePositions(db, [template], { ...search, ceiling }, BATCH_RECORDS);
    for (const row of await rowsAt(db, positions, ['id', ...RECORD_COLUMNS])) yield await recordFrom(services, db, row);
    ceiling = positions[BATCH_RECORDS - 1];
    await nextTurn();
  }
}

function lineFor({ company }: Caller, record: StoredRecord, fields: Field[]): Cell[] {
  const { flow, template, serialNo = '', rounds } = record;
  const { names = {}, currency = company.currency, departmentName = '' } = flow.snapshot ?? {};
  const context: DisplayContext = {
    locale: 'en',
    currency,
    nameOf: (id) => names[id],
  };
  const localTime = (instant?: string): string =>
    instant ? companyTime(company, new Date(instant)).replace('T', ' ') : '';

  return [
    serialNo,
    STATUS_LABELS[flow.status],
    keepAsText(names[flow.applicantId] ?? ''),
    keepAsText(departmentName),
    localTime(flow.submittedAt),
    localTime(flow.closedAt),
    ...fields.map(({ key }) => {
      const field = template.fields.find((own) => own.key === key);
      return field ? keepAsText(cellFor(field, rounds.at(-1)?.[key], context), field) : '';
    }),
  ];
}
