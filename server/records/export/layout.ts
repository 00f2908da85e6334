import {
  fieldIdentity,
  fieldsByKey,
  groupBySection,
  RECORD_STATUS_LABELS,
  type Company,
  type Template,
} from '@form-approval/core';
import { companyTime } from '../../support/company-day';
import type { StoredRecord } from '../stored-record';
import { cellsOf, keepAsText, type Cell } from './cells';
import { distinctHeadings, type Labelled } from './headings';

const LEADING = ['Serial number', 'Status', 'Applicant', 'Department', 'Submitted', 'Closed'];

/** The columns of one template's export, and what a record puts in them. */
export class ExportLayout {
  /** By each field's identity, since two fields of different versions may share a key. */
  readonly #fields = new Map<string, Labelled>();
  #hasMoney = false;

  /** Adds a column for each field that has none yet. Give the newest version first, so that its labels are used. */
  addVersion(version: Template): void {
    for (const { heading, fields } of groupBySection(version.fields)) {
      for (const { key, label } of fields) {
        const identity = fieldIdentity(version, key);
        if (!this.#fields.has(identity)) this.#fields.set(identity, { label, section: heading });
      }
    }
    this.#hasMoney ||= [...fieldsByKey(version.fields).values()].some(({ type }) => type === 'money');
  }

  headings(): Cell[] {
    // These follow the fields, because programs that count columns expect the first field in the seventh.
    const trailing = ['Applicant e-mail', ...(this.#hasMoney ? ['Currency'] : [])];
    const labelled = (label: string): Labelled => ({ label });
    const columns = [...LEADING.map(labelled), ...this.#fields.values(), ...trailing.map(labelled)];
    return distinctHeadings(columns).map((heading) => keepAsText(heading));
  }

  rowFor({ flow, template, serialNo = '', submitted = {} }: StoredRecord, company: Company): Cell[] {
    const { names = {}, currency = company.currency, departmentName = '', applicantEmail = '' } = flow.snapshot ?? {};
    const cells = cellsOf(template.fields, submitted, { locale: 'en', currency, nameOf: (id) => names[id] });
    const answers = new Map(
      template.fields.map((field) => [
        fieldIdentity(template, field.key),
        keepAsText(cells.get(field.key) ?? '', field),
      ]),
    );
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
    ];
  }
}
