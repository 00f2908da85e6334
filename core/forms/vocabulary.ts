export const FIELD_TYPES = [
  'text',
  'number',
  'money',
  'date',
  'time',
  'datetime',
  'daterange',
  'select',
  'multiselect',
  'user',
  'attachment',
  'location',
  'signature',
  'checkbox',
  'table',
  'record',
  'note',
] as const;

/** The settings that only some types take. Each kind lists its own. */
export const TYPE_SETTINGS = [
  'options',
  'rewordings',
  'listId',
  'columns',
  'min',
  'max',
  'computed',
  'decimals',
  'currencyField',
  'multiline',
  'format',
  'mask',
  'templateIds',
] as const;

export const TEXT_FORMATS = ['email', 'phone', 'url', 'iban'] as const;

export const DEFAULT_SOURCES = ['today', 'now', 'me', 'manager', 'department', 'staffNo', 'jobTitle', 'last'] as const;

export const CONDITION_OPS = ['eq', 'ne', 'gt', 'gte', 'lt', 'lte', 'in'] as const;

export type FieldType = (typeof FIELD_TYPES)[number];
export type ConditionOp = (typeof CONDITION_OPS)[number];
export type TextFormat = (typeof TEXT_FORMATS)[number];
export type TypeSetting = (typeof TYPE_SETTINGS)[number];
