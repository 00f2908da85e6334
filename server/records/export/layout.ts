import {
  fieldsByKey,
  isAmount,
  isTable,
  quoteIf,
  RECORD_STATUS_LABELS,
  rowsOf,
  withinRow,
  type Company,
  type Directory,
  type Field,
  type Flow,
  type Template,
} from '@form-approval/core';
import type { Cell } from '../../spreadsheets/cell';
import { companyTime } from '../../support/company-day';
import type { StoredRecord } from '../stored-record';
import { FieldColumns } from './field-columns';
import { distinctHeadings, type Labelled } from './headings';

const LEADING = ['Serial number', 'Status', 'Applicant', 'Department', 'Submitted', 'Closed'];

const STAFF_DETAILS = [
  { heading: 'Applicant staff number', ofPerson: 'staffNo', ofSnapshot: 'applicantStaffNo' },
  { heading: 'Applicant job title', ofPerson: 'jobTitle', ofSnapshot: 'applicantJobTitle' },
] as const;

/** A form's own amounts and totals stay off its lines, where a sum would count them once for each line. */
const repeatsOnLines = (field: Field): boolean => !isTable(field) && !isAmount(field) && !field.computed;

/** Those who approved in the latest round, in order, by the names that they had then. */
function approversOf({ timeline, round }: Flow): string {
  const names = timeline.flatMap((event) => {
    if (event.type !== 'approved' || event.round !== round) return [];
    const { actorName = '', onBehalfOfName } = event;
    return quoteIf(/,|^"/, onBehalfOfName ? `${actorName} for ${onBehalfOfName}` : actorName);
  });
  return names.join(', ');
}

/** The columns of one template's export, and what a record puts in them: one row, or one for each line of a table. */
export class ExportLayout {
  readonly #tableKey: string | undefined;
  readonly #ofForm = new FieldColumns();
  readonly #ofLine = new FieldColumns();
  /** Whether any amount is in the record's own currency. */
  #hasMoney = false;

  /** Those that the company keeps for anyone. */
  readonly #staffDetails: (typeof STAFF_DETAILS)[number][];

  constructor(directory: Directory, tableKey: string | undefined) {
    const people = directory.people.values();
    this.#staffDetails = STAFF_DETAILS.filter(({ ofPerson }) => people.some((person) => person[ofPerson]));
    this.#tableKey = tableKey;
  }

  /** Whether a table was asked for that no version has. */
  get lacksTable(): boolean {
    return this.#tableKey !== undefined && this.#ofLine.labels.length === 0;
  }

  /** Give the newest version first, so that its labels are used. */
  addVersion(version: Template): void {
    const table = this.#tableIn(version);
    if (this.#tableKey !== undefined && !table) return;
    this.#ofForm.add({ version }, table && repeatsOnLines);
    if (table) this.#ofLine.add({ version, table });
    const fields = table?.columns ?? [...fieldsByKey(version.fields).values()];
    this.#hasMoney ||= fields.some((field) => isAmount(field) && !field.currencyField);
  }

  headings(): string[] {
    const isByLine = this.#tableKey !== undefined;
    // These follow the fields, because programs that count columns expect the first field in the seventh.
    const trailing = [
      'Applicant e-mail',
      ...(this.#hasMoney ? ['Currency'] : []),
      ...this.#staffDetails.map(({ heading }) => heading),
      ...(isByLine ? ['Approvers'] : []),
    ];
    const labelled = (label: string): Labelled => ({ label });
    return distinctHeadings([
      ...[...LEADING, ...(isByLine ? ['Line'] : [])].map(labelled),
      ...this.#ofLine.labels,
      ...this.#ofForm.labels,
      ...trailing.map(labelled),
    ]);
  }

  rowsFor({ flow, template: version, serialNo = '', submitted = {} }: StoredRecord, company: Company): Cell[][] {
    const { names = {}, currency = company.currency, departmentName = '', applicantEmail = '' } = flow.snapshot ?? {};
    const context = { locale: 'en', currency, nameOf: (id: string) => names[id], answers: submitted };
    const localTime = (instant?: string): Cell =>
      instant ? { type: 'datetime', text: companyTime(company, new Date(instant)).replace('T', ' ') } : '';

    const leading = [
      serialNo,
      RECORD_STATUS_LABELS[flow.status],
      names[flow.applicantId] ?? '',
      departmentName,
      localTime(flow.submittedAt),
      localTime(flow.closedAt),
    ];
    const rest = [
      ...this.#ofForm.cellsFor({ version }, submitted, context),
      applicantEmail,
      ...(this.#hasMoney ? [currency] : []),
      ...this.#staffDetails.map(({ ofSnapshot }) => flow.snapshot?.[ofSnapshot] ?? ''),
    ];
    if (this.#tableKey === undefined) return [[...leading, ...rest]];

    const table = this.#tableIn(version);
    if (!table) return [];
    const approvers = approversOf(flow);
    return rowsOf(table, submitted[table.key]).map((line, index) => {
      const cells = this.#ofLine.cellsFor({ version, table }, line, withinRow(context, table, line));
      return [...leading, index + 1, ...cells, ...rest, approvers];
    });
  }

  #tableIn({ fields }: Template): Field | undefined {
    return fields.find((field) => field.key === this.#tableKey && isTable(field));
  }
}
