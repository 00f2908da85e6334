import { describeRound, RECORD_STATUS_LABELS, type DisplayContext, type Field } from '@form-approval/core';
import type { FormRecord, Me } from '@form-approval/core/api';

import { submittedValuesOf } from '@/components/detail/round-values';
import { describeWhoEntered } from '@/components/fields/entered-by';
import { wholeRecordOf } from '@/lib/cache/record-cache';
import { locale } from '@/lib/device/locale';
import { instantFormatIn } from '@/lib/format/dates';
import { html, type Html } from '@/lib/print/html';
import { printHtml } from '@/lib/print/print-html';
import { useSession } from '@/stores/session';

import { historyEntryOf } from './history-entry';
import { printAttachments } from './print-attachments';
import { printFields, typed } from './print-values';
import { RECORD_STYLE } from './record-style';

/** Times are the company's, so that they agree with the serial number and the export whoever prints the form. */
function printHistory(record: FormRecord, timeZone: string): Html {
  const { timeline, people } = record;
  const formatInstant = instantFormatIn(timeZone);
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
    <small>Time zone: ${timeZone}</small>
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
  const { template, serialNo, status, urgent, people, applicantId, attachments, snapshot } = record;
  const display: DisplayContext = {
    locale,
    currency: snapshot?.currency ?? company.currency,
    nameOf: (id) => people[id] ?? attachments.find((file) => file.id === id)?.fileName,
  };
  const values = submittedValuesOf(record);
  const whoEntered = (field: Field): string[] => describeWhoEntered(record, record.round, field, values);
  return html`${RECORD_STYLE}
    <header>
      <div>
        <small>${company.name}</small>
        <h1>${template.name}</h1>
        ${typed(people[applicantId])}${snapshot && html` · ${typed(snapshot.departmentName)}`}
      </div>
      <div>
        <small>Version ${template.version}</small><strong>${serialNo}</strong
        ><br />${RECORD_STATUS_LABELS[status]}${urgent && ' · Urgent'}
      </div>
    </header>
    ${printFields(template.fields, values, display, whoEntered)} ${printHistory(record, company.timeZone)}`;
}

/** Prints a form, or saves it as a PDF: its values, tables, signatures, sign-off history and receipts. */
export async function printRecord(shown: FormRecord): Promise<void> {
  const record = await wholeRecordOf(shown);
  const company = useSession.getState().me?.company;
  if (!company) return;
  const page = html`${recordPage(record, company)}${await printAttachments(record, submittedValuesOf(record))}`;
  await printHtml(`${record.serialNo ?? 'Draft'} ${record.template.name}`, page);
}
