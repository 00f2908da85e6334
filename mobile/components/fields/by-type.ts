import type { FieldType } from '@form-approval/core';

import { attachment } from './attachment';
import { checkbox } from './checkbox';
import { date } from './date';
import { daterange } from './daterange';
import { location } from './location';
import { money } from './money';
import { multiselect } from './multiselect';
import { number } from './number';
import type { FieldParts } from './parts';
import { select } from './select';
import { signature } from './signature';
import { text } from './text';
import { unknown } from './unknown';
import { user } from './user';

/** Every type but the table, which is made of the others. */
const PARTS: Partial<Record<FieldType, FieldParts>> = {
  text,
  number,
  money,
  date,
  daterange,
  select,
  multiselect,
  user,
  attachment,
  location,
  signature,
  checkbox,
};

export function partsOf(type: FieldType): FieldParts {
  return PARTS[type] ?? unknown;
}
