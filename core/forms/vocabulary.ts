export const FIELD_TYPES = [
  'text',
  'number',
  'money',
  'date',
  'daterange',
  'select',
  'multiselect',
  'user',
  'attachment',
  'location',
  'signature',
  'checkbox',
  'table',
] as const;

export const CONDITION_OPS = ['eq', 'ne', 'gt', 'gte', 'lt', 'lte', 'in'] as const;

export type FieldType = (typeof FIELD_TYPES)[number];
export type ConditionOp = (typeof CONDITION_OPS)[number];
