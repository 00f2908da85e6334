import {
  displayAnswer,
  groupBySection,
  hasSomethingToShow,
  holdsValue,
  isTable,
  kindOf,
  rowsOf,
  shownAsSubmitted,
  withinRow,
  type DisplayContext,
  type Field,
  type Values,
} from '@form-approval/core';

import { partsOf } from '@/components/fields/by-type';
import { html, type Html } from '@/lib/print/html';

/** More columns than this cannot be read side by side on an upright page. */
const MOST_COLUMNS_ACROSS = 6;

/** Isolated, so that right-to-left text does not reorder what stands beside it. */
export const typed = (text: string | undefined): Html => html`<bdi>${text}</bdi>`;

function printValue(field: Field, value: unknown, display: DisplayContext): Html {
  if (!hasSomethingToShow(field, value)) return html`–`;
  if (isTable(field)) {
    const fitsAcross = (field.columns ?? []).length <= MOST_COLUMNS_ACROSS;
    return (fitsAcross ? printTable : printRowBlocks)(field, value, display);
  }
  return partsOf(field.type).print?.(value, field) ?? typed(displayAnswer(field, value, display));
}

const classOf = ({ type }: Field): string => (kindOf(type).operand === 'number' ? 'figure' : '');

function printTable(table: Field, value: unknown, display: DisplayContext): Html {
  const columns = table.columns?.filter(holdsValue) ?? [];
  const rows = rowsOf(table, value).map((row, index) => {
    const shown = shownAsSubmitted(table.columns ?? [], row);
    const inRow = withinRow(display, table, row);
    const cells = columns.map(
      (one) => html`<td class="${classOf(one)}">${shown.includes(one) && printValue(one, row[one.key], inRow)}</td>`,
    );
    return html`<tr>
      <td class="place">${index + 1}</td>
      ${cells}
    </tr>`;
  });
  const headings = columns.map((one) => html`<th class="${classOf(one)}">${one.label}</th>`);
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
        <div>${printFields(table.columns ?? [], row, withinRow(display, table, row))}</div>
      </section>`,
  );
  return html`${blocks}`;
}

export function printFields(
  fields: readonly Field[],
  values: Values,
  display: DisplayContext,
  whoEntered?: (field: Field) => string[],
): Html[] {
  const shown = shownAsSubmitted(fields, values);
  const amongValues = { ...display, answers: { ...display.answers, ...values } };
  return groupBySection(fields, shown).map((section) => {
    const pairs = section.fields.map((field) => {
      const isWide = isTable(field) || !holdsValue(field) || field.multiline;
      return html`<div class="${isWide && 'wide'} ${field.computed && 'total'}">
        <small>${field.label}</small>${printValue(field, values[field.key], amongValues)}
        ${whoEntered?.(field).map((line) => html`<small>${typed(line)}</small>`)}
      </div>`;
    });
    return html`${!!section.heading && html`<h2>${section.heading}</h2>`}
      <div class="fields">${pairs}</div>`;
  });
}
