import {
  displayValue,
  groupBySection,
  isBlank,
  resolveForm,
  resolveRow,
  rowsOf,
  valueAs,
  type DisplayContext,
  type Field,
  type Values,
} from '@form-approval/core';

import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX, signaturePath } from '@/components/fields/signature-path';
import { html, type Html } from '@/lib/print/html';

/** More columns than this cannot be read side by side on an upright page. */
const MOST_COLUMNS_ACROSS = 6;

/** Isolated, so that right-to-left text does not reorder what stands beside it. */
export const typed = (text: string | undefined): Html => html`<bdi>${text}</bdi>`;

function printValue(field: Field, value: unknown, display: DisplayContext): Html {
  if (field.type === 'checkbox') return typed(displayValue('checkbox', value === true, display));
  if (isBlank(field.type, value)) return html`–`;
  if (field.type === 'table') {
    const fitsAcross = (field.columns ?? []).length <= MOST_COLUMNS_ACROSS;
    return (fitsAcross ? printTable : printRowBlocks)(field, value, display);
  }
  const signature = field.type === 'signature' && valueAs('signature', value);
  if (!signature) return typed(displayValue(field.type, value, display));
  return html`<svg viewBox="${SIGNATURE_VIEW_BOX}" stroke-width="${SIGNATURE_BOX.pen}">
    <path d="${signaturePath(signature.strokes)}" />
  </svg>`;
}

function printTable(table: Field, value: unknown, display: DisplayContext): Html {
  const { columns = [] } = table;
  const rows = rowsOf(table, value).map((row, index) => {
    const { shown } = resolveRow(table, row);
    const cells = columns.map(
      (one) => html`<td class="${one.type}">${shown.includes(one) && printValue(one, row[one.key], display)}</td>`,
    );
    return html`<tr>
      <td class="place">${index + 1}</td>
      ${cells}
    </tr>`;
  });
  const headings = columns.map(({ type, label }) => html`<th class="${type}">${label}</th>`);
  return html`<table>
    <thead>
      <tr>
        <th class="place">No.</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Each row is laid out as a small form of its own. */
function printRowBlocks(table: Field, value: unknown, display: DisplayContext): Html {
  const blocks = rowsOf(table, value).map(
    (row, index) =>
      html`<section class="row">
        <strong>${index + 1}</strong>
        <div>${printFields(table.columns ?? [], row, display)}</div>
      </section>`,
  );
  return html`${blocks}`;
}

export function printFields(fields: readonly Field[], answers: Values, display: DisplayContext): Html[] {
  const { shown, values } = resolveForm(fields, answers);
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
