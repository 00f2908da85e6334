import { LIMITS } from '../../limits';
import { countOf } from '../../text';
import type { Values } from '../schema';
import { isObject, type FieldKind } from './kind';

export const table: FieldKind<Values[]> = {
  name: 'Table',
  settings: ['columns'],
  checkSettings: ({ columns = [] }) => ({ columns: columns.length === 0 && 'Add at least one column.' }),
  accepts: (value): value is Values[] => Array.isArray(value) && value.every(isObject),
  expected: 'Add rows.',
  check: (rows) => (rows.length > LIMITS.tableRows ? `Use at most ${LIMITS.tableRows} rows.` : undefined),
  // A checklist is gone through afresh each time.
  isCopied: ({ fixedRows }) => !fixedRows,
  display: (rows) => countOf(rows.length, 'row'),
  sample: () => [{}],
};
