import { html } from '@/lib/print/html';

export const RECORD_STYLE = html`<style>
  header {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    overflow-wrap: anywhere;
    padding-bottom: 8pt;
    border-bottom: 1.5pt solid #cc4a12;
  }
  header > :last-child {
    flex: none;
    text-align: end;
  }
  h1 {
    margin: 0;
    font-size: 17pt;
  }
  h2 {
    margin: 14pt 0 5pt;
    font-size: 11pt;
    break-after: avoid;
  }
  small {
    display: block;
    font-size: 8pt;
    color: #55555a;
    break-after: avoid;
  }
  .fields {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 7pt 14pt;
    margin-top: 8pt;
  }
  .wide {
    grid-column: 1 / -1;
  }
  .total bdi {
    font-weight: bold;
  }
  bdi {
    white-space: pre-wrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 9pt;
  }
  th,
  td {
    min-width: 52pt;
    max-width: 200pt;
    padding: 3pt 5pt;
    overflow-wrap: anywhere;
    text-align: start;
    vertical-align: top;
    border-bottom: 0.5pt solid #c7c7cc;
  }
  th {
    font-size: 8pt;
    color: #55555a;
  }
  td.figure,
  .place {
    min-width: 0;
    overflow-wrap: normal;
  }
  .row {
    display: grid;
    grid-template-columns: 26pt minmax(0, 1fr);
    padding: 5pt 0;
    font-size: 9pt;
    border-bottom: 0.5pt solid #c7c7cc;
  }
  .row .fields {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 3pt 10pt;
    margin: 0;
  }
  .pictures {
    break-before: page;
  }
  figure {
    margin: 0 0 10pt;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 210mm;
  }
  figure,
  .row,
  tr,
  svg {
    break-inside: avoid;
  }
  .figure {
    text-align: end;
  }
  svg {
    display: block;
    width: 110pt;
    fill: none;
    stroke: #11181c;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
</style>`;
