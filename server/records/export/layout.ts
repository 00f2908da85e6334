import {
  chosenCurrency,
  fieldIdentity,
  fieldsByKey,
  groupBySection,
  holdsValue,
  isAmount,
  RECORD_STATUS_LABELS,
  type Company,
  type Directory,
  type Template,
} from '@form-approval/core';
import { companyTime } from '../../support/company-day';
import type { StoredRecord } from '../stored-record';
import { cellsOf, keepAsText, type Cell } from './cells';
import { distinctHeadings, type Labelled } from './headings';

const LEADING = ['Serial number', 'Status', 'Applicant', 'Department', 'Submitted', 'Closed'];

const currencyColumnOf = (identity: string): string => `${identity} currency`;

const STAFF_DETAILS = [
  { heading: 'Applicant staff number', ofPerson: 'staffNo', ofSnapshot: 'applicantStaffNo' },
  { heading: 'Applicant job title', ofPerson: 'jobTitle', ofSnapshot: 'applicantJobTitle' },
] as const;

/** The columns of one template's export, and what a record puts in them. */
export class ExportLayout {
  /** By each field's identity, since two fields of different versions may share a key. */
  readonly #fields = new Map<string, Labelled>();
  /** Whether any amount is in the record's own currency. */
  #hasMoney = false;

  /** Those that the company keeps for anyone. */
  readonly #staffDetails: (typeof STAFF_DETAILS)[number][];

  constructor(directory: Directory) {
    const people = directory.people.values();
    this.#staffDetails = STAFF_DETAILS.filter(({ ofPerson }) => people.some((person) => person[ofPerson]));
  }

  /** Adds a column for each field that has none yet. Give the newest version first, so that its labels are used. */
  addVersion(version: Template): void {
    for (const { heading, fields } of groupBySection(version.fields)) {
      const add = (identity: string, label: string): void => {
        if (!this.#fields.has(identity)) this.#fields.set(identity, { label, section: heading });
      };
      for (const field of fields.filter(holdsValue)) {
        const identity = fieldIdentity(version, field.key);
        add(identity, field.label);
        if (isAmount(field) && field.currencyField) add(currencyColumnOf(identity), `${field.label} (currency)`);
      }
    }
    this.#hasMoney ||= [...fieldsByKey(version.fields).values()].some(
      (field) => isAmount(field) && !field.currencyField,
    );
  }

  headings(): Cell[] {
    // These follow the fields, because programs that count columns expect the first field in the seventh.
    const trailing = [
      'Applicant e-mail',
      ...(this.#hasMoney ? ['Currency'] : []),
      ...this.#staffDetails.map(({ heading }) => heading),
    ];
    const labelled = (label: string): Labelled => ({ label });
    const columns = [...LEADING.map(labelled), ...this.#fields.values(), ...trailing.map(labelled)];
    return distinctHeadings(columns).map((heading) => keepAsText(heading));
  }

  rowFor({ flow, template, serialNo = '', submitted = {} }: StoredRecord, company: Company): Cell[] {
    const { names = {}, currency = company.currency, departmentName = '', applicantEmail = '' } = flow.snapshot ?? {};
    const context = { locale: 'en', currency, nameOf: (id: string) => names[id], answers: submitted };
    const cells = cellsOf(template.fields, submitted, context);
    const answers = new Map<string, Cell>();
    for (const field of template.fields) {
      const [identity, cell] = [fieldIdentity(template, field.key), cells.get(field.key)];
      if (cell === undefined) continue;
      answers.set(identity, keepAsText(cell, field));
      if (isAmount(field)) answers.set(currencyColumnOf(identity), chosenCurrency(field, submitted) ?? currency);
    }
    const localTime = (instant?: string): string =>
      instant ? companyTime(company, new Date(instant)).replace('T', ' ') : '';

    return [
      serialNo,
      RECORD_STATUS_LABELS[flow.status],
      keepAsText(names[flow.applicantId] ?? ''),
      keepAsText(departmentName),
      localTime(flow.submittedAt),
      localTime(flow.closedAt),
      ...Array.from(this.#fields.keys(), (identity) => answers.get(identity) ?? ''),
      applicantEmail,
      ...(this.#hasMoney ? [currency] : []),
      ...this.#staffDetails.map(({ ofSnapshot }) => keepAsText(flow.snapshot?.[ofSnapshot] ?? '')),
    ];
  }
}
