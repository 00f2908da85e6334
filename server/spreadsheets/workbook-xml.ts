// The parts of an Excel workbook, as ECMA-376 defines them.
import type { Cell, MomentCell } from './cell';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** Built-in number formats, which a spreadsheet shows in its own country's way. */
const FORMAT_IDS = { number: 0, text: 49, date: 14, time: 20, datetime: 22 };
const STYLES = Object.keys(FORMAT_IDS);

const DAY_MS = 86_400_000;
const DAY_ZERO = '1899-12-30';
/** Excel counts a 29 February 1900, so spreadsheets disagree about the days before this one. */
const FIRST_SAFE_DAY = '1900-03-01';
/** Excel takes a workbook with longer text in a cell for a damaged one. */
const LONGEST_TEXT = 32_767;
/** In characters. A date that does not fit its column shows as ####. */
const COLUMN_WIDTH = 20;

/** XML cannot hold control characters, so they are written `_x0001_`. Text that reads like that is escaped too. */
function escapeText(text: string): string {
  return text
    .replace(
      /[^\P{Cc}\n\t]|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu,
      (mark) => `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function daysOf({ type, text }: MomentCell): number {
  const moment = { date: `${text}T00:00`, time: `${DAY_ZERO}T${text}`, datetime: text.replace(' ', 'T') }[type];
  return (Date.parse(`${moment}Z`) - Date.parse(DAY_ZERO)) / DAY_MS;
}

function columnName(index: number): string {
  return (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

function cellXml(cell: Cell, place: string): string {
  if (cell === '') return '';
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') {
    if (cell.type !== 'time' && cell.text < FIRST_SAFE_DAY) return cellXml(cell.text, place);
    return `<c r="${place}" s="${STYLES.indexOf(cell.type)}"><v>${daysOf(cell)}</v></c>`;
  }
  const text = escapeText(cell.length > LONGEST_TEXT ? `${cell.slice(0, LONGEST_TEXT - 1)}…` : cell);
  return `<c r="${place}" s="${STYLES.indexOf('text')}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

/** Rows count from 1. */
export function rowXml(cells: Cell[], number: number): string {
  return `<row r="${number}">${cells.map((cell, index) => cellXml(cell, `${columnName(index)}${number}`)).join('')}</row>`;
}

/** The headings stay in sight as the sheet scrolls. */
export function sheetStart(headings: Cell[]): string {
  return `${DECLARATION}<worksheet xmlns="${MAIN}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols><col min="1" max="${headings.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
    <sheetData>${rowXml(headings, 1)}`;
}

export const SHEET_END = '</sheetData></worksheet>';

export const sheetPath = (number: number): string => `xl/worksheets/sheet${number}.xml`;

function relationshipsXml(targets: [type: string, target: string][]): string {
  const entries = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

/** Everything but the sheets, each with its path. */
export function otherParts(sheetCount: number): [path: string, xml: string][] {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const typeOf = (path: string, type: string): string =>
    `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const formats = Object.values(FORMAT_IDS).map(
    (id) => `<xf numFmtId="${id}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${typeOf('xl/workbook.xml', 'sheet.main')}${typeOf('xl/styles.xml', 'styles')}
      ${numbers.map((number) => typeOf(sheetPath(number), 'worksheet')).join('')}
    </Types>`,
    '_rels/.rels': relationshipsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationshipsXml([
      ...numbers.map((number): [string, string] => ['worksheet', `worksheets/sheet${number}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>
      ${numbers.map((number) => `<sheet name="Sheet${number}" sheetId="${number}" r:id="rId${number}"/>`).join('')}
    </sheets></workbook>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
      <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
      <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="${formats.length}">${formats.join('')}</cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`,
  };
  return Object.entries(parts).map(([path, xml]) => [path, DECLARATION + xml]);
}
