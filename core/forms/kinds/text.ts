import { LIMITS } from '../../limits';
import { checkLength, isBlankText } from '../../text';
import { isString, MATCHING_OPS, type FieldKind } from './kind';
import { checkMask, textShapeOf } from './text-shapes';

export const text: FieldKind<string> = {
  name: 'Text',
  settings: ['multiline', 'format', 'mask', 'computed'],
  checkSettings: ({ format, mask }) => ({
    mask: mask !== undefined && (format ? 'Use a format or a pattern, not both.' : checkMask(mask)),
  }),
  accepts: isString,
  expected: 'Enter text.',
  check(value, field) {
    const shape = textShapeOf(field);
    return checkLength(value, LIMITS.textLength) ?? (shape && !shape.fits(value) ? shape.expected : undefined);
  },
  normalize(value, field) {
    const shape = textShapeOf(field);
    return shape ? (shape.normalize?.(value) ?? value.trim()) : value;
  },
  defaults: {
    me: ({ me }) => me.name,
    manager: ({ manager }) => manager?.name,
    department: ({ departmentName }) => departmentName,
    staffNo: ({ me }) => me.staffNo,
    jobTitle: ({ me }) => me.jobTitle,
  },
  typed: true,
  operand: 'text',
  comparison: {
    ops: MATCHING_OPS,
    canEqual: (comparand) => isString(comparand) && !isBlankText(comparand),
  },
  gist: ({ multiline, format }) => (multiline || format ? 'prose' : 'title'),
  display: (value, _, field) => (field && textShapeOf(field)?.display?.(value)) ?? value,
  searchText: (value, _, field) => [value, textShapeOf(field)?.display?.(value) ?? []].flat().join(' '),
  exportCell: (value) => value,
  sample: (field) => textShapeOf(field)?.example ?? `Sample ${field.label}`,
};
