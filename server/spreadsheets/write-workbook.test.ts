import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { writeWorkbook } from './write-workbook';

test('rows that a sheet cannot hold go on in the next', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => [index, `Line ${index}`]);
  const sheets = await readWorkbook(await buffer(writeWorkbook(['No.', 'What'], Readable.from(rows), 3001)));
  expect(sheets.map(({ data }) => data)).toEqual(
    [rows.slice(0, 3000), rows.slice(3000)].map((part) => [['No.', 'What'], ...part]),
  );
});

test('what a spreadsheet cannot hold as it is does not damage the file', async () => {
  const row = [
    'a\u0001_x0041_',
    { type: 'date', text: '1850-05-01' },
    { type: 'time', text: '06:00' },
    'x'.repeat(40_000),
  ];
  const files = unzipSync(await buffer(writeWorkbook(Array(28).fill('Heading'), Readable.from([row]))));
  const sheet = strFromU8(files['xl/worksheets/sheet1.xml']);
  for (const part of [
    '>a_x0001__x005f_x0041_<',
    '>1850-05-01<',
    '<v>0.25</v>',
    `>${'x'.repeat(32_766)}…<`,
    'r="AB1"',
  ]) {
    expect(sheet.includes(part), part.slice(0, 30)).toBe(true);
  }
});
