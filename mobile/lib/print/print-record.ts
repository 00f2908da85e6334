import {
  describeRound,
  displayValue,
  groupBySection,
  isBlank,
  resolveForm,
  rowsOf,
  STATUS_LABELS,
  valueAs,
  type DisplayContext,
  type Field,
} from '@form-approval/core';
import type { FormRecord, Me } from '@form-approval/core/api';

import { formatInstant } from '@/lib/dates';
import { locale } from '@/lib/locale';
import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX, signaturePath } from '@/lib/signature-path';
import { useSession } from '@/stores/session';

import { historyEntryOf } from './history-entry';
import { html, type Html } from './html';
import { printHtml } from './print-html';
import { RECORD_STYLE } from './record-style';

/** Isolated, so that right-to-left text does not reorder what stands beside it. */
const typed = (text: string | undefined): Html => html`<bdi>${text}</bdi>`;

function printValue(field: Field, value: unknown, display: DisplayContext): Html {
  if (field.type === 'checkbox') return typed(displayValue('checkbox', value === true, display));
  if (isBlank(field.type, value)) return html`–`;
  if (field.type === 'table') return printTable(field, value, display);
  const signature = field.type === 'signature' && valueAs('signature', value);
  if (!signature) return typed(displayValue(field.type, value, display));
  return html`<svg viewBox="${SIGNATURE_VIEW_BOX}" stroke-width="${SIGNATURE_BOX.pen}">
    <path d="${signaturePath(signature.strokes)}" />
  </svg>`;
}

function printTable(table: Field, value: unknown, display: DisplayContext): Html {
  const { columns = [] } = table;
  const rows = rowsOf(table, value).map((row, index) => {
    const cells = columns.map((one) => html`<td class="${one.type}">${printValue(one, row[one.key], display)}</td>`);
    return html`<tr>
      <td>${index + 1}</td>
      ${cells}
    </tr>`;
  });
  const headings = columns.map(({ type, label }) => html`<th class="${type}">${label}</th>`);
  return html`<table>
    <thead>
      <tr>
        <th>No.</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function printFields({ template: { fields }, values: own }: FormRecord, display: DisplayContext): Html[] {
  const { shown, values } = resolveForm(fields, own);
  return groupBySection(fields, shown).map((section) => {
    const pairs = section.fields.map((field) => {
      const isWide = field.type === 'table' || field.multiline;
      return html`<div class="${isWide && 'wide'} ${field.computed && 'total'}">
        <small>${field.label}</small>${printValue(field, values[field.key], display)}
      </div>`;
    });
    return html`${!!section.heading && html`<h2>${section.heading}</h2>`}
      <div class="fields">${pairs}</div>`;
  });
}

function printHistory(record: FormRecord): Html {
  const { timeline, people } = record;
  const row = (...cells: (string | undefined)[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${typed(cell)}</td>`)}
    </tr>`;

  const past = timeline.flatMap((event) => {
    const entry = historyEntryOf(record, event);
    return entry ? row(formatInstant(event.at), entry.stepName, entry.who, entry.action, entry.comment) : [];
  });
  const waiting = describeRound(record).flatMap(({ name, approvals }) =>
    approvals
      .filter(({ decision }) => decision === 'pending')
      .map(({ approverId }) => row('', name, people[approverId], 'Pending', '')),
  );
  const headings = ['When', 'Step', 'Who', 'Action', 'Comment'].map((heading) => html`<th>${heading}</th>`);
  return html`<h2>Sign-off history</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${past}${waiting}
      </tbody>
    </table>`;
}

function recordPage(record: FormRecord, company: Me['company']): Html {
  const { template, serialNo, status, urgent, people, applicantId, attachments } = record;
  const display: DisplayContext = {
    locale,
    currency: record.snapshot?.currency ?? company.currency,
    nameOf: (id) => people[id] ?? attachments.find((file) => file.id === id)?.fileName,
  };
  return html`${RECORD_STYLE}
    <header>
      <div>
        <small>${company.name}</small>
        <h1>${template.name}</h1>
        ${typed(people[applicantId])}
      </div>
      <div>
        <small>Version ${template.version}</small><strong>${serialNo}</strong
        ><br />${STATUS_LABELS[status]}${urgent && ' · Urgent'}
      </div>
    </header>
    ${printFields(record, display)} ${printHistory(record)}`;
}

/** Prints a form, or saves it as a PDF: its values, tables, signatures and sign-off history. */
export async function printRecord(record: FormRecord): Promise<void> {
  const company = useSession.getState().me?.company;
  if (company) await printHtml(`${record.serialNo ?? 'Draft'} ${record.template.name}`, recordPage(record, company));
}
