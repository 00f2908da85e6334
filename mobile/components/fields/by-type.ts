import type { FieldType } from '@form-approval/core';

import { attachment } from './attachment';
import { checkbox } from './checkbox';
import { date } from './date';
import { daterange } from './daterange';
import { datetime } from './datetime';
import { location } from './location';
import { money } from './money';
import { multiselect } from './multiselect';
import { note } from './note';
import { number } from './number';
import type { FieldParts } from './parts';
import { record } from './record';
import { select } from './select';
import { signature } from './signature';
import { text } from './text';
import { time } from './time';
import { unknown } from './unknown';
import { user } from './user';

/** Every type but the table, which is made of the others. */
const PARTS: Partial<Record<FieldType, FieldParts>> = {
  text,
  number,
  money,
  date,
  time,
  datetime,
  daterange,
  select,
  multiselect,
  user,
  attachment,
  location,
  signature,
  checkbox,
  record,
  note,
} satisfies Record<Exclude<FieldType, 'table'>, FieldParts>;

export function partsOf(type: FieldType): FieldParts {
  return PARTS[type] ?? unknown;
}
