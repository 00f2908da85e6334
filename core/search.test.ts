import { expect, test } from 'vitest';
import { searchFor } from '.';

const NAMES = [
  'Işıl Yıldız',
  'İpek Öz',
  'Κώστας',
  'Weiß',
  'Łukasz',
  'Søren',
  "O'Dowd",
  'Mei Lin Chen',
  'Đặng Thị',
  '王小明',
];

test.each([
  ['YILDIZ', 'Işıl Yıldız'],
  ['ipek', 'İpek Öz'],
  ['ΚΩΣ', 'Κώστας'],
  ['WEISS', 'Weiß'],
  ['lukasz', 'Łukasz'],
  ['soren', 'Søren'],
  ['O’Dowd', "O'Dowd"],
  ['odowd', "O'Dowd"],
  ['chen mei', 'Mei Lin Chen'],
  ['\u202aChen, Mei-Lin\u202c', 'Mei Lin Chen'],
  ['dang', 'Đặng Thị'],
  ['小明', '王小明'],
])('a search for %s finds %s alone', (typed, name) => {
  expect(NAMES.filter(searchFor(typed).matches)).toEqual([name]);
});

test('an empty search matches everything', () => {
  expect(NAMES.filter(searchFor(' ').matches)).toEqual(NAMES);
});
