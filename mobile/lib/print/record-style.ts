import { html } from './html';

export const RECORD_STYLE = html`<style>
  header {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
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
    padding: 3pt 5pt;
    text-align: start;
    vertical-align: top;
    border-bottom: 0.5pt solid #c7c7cc;
  }
  th {
    font-size: 8pt;
    color: #55555a;
  }
  td {
    max-width: 200pt;
  }
  tr,
  svg {
    break-inside: avoid;
  }
  .number,
  .money {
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
