import { z } from 'zod';
import { scopeSchema } from '../access/schema';
import { LIMITS } from '../limits';
import { sharedListSchema } from '../lists/schema';
import { id, listUpTo, textUpTo } from '../schema-parts';
import { CONDITION_OPS, DEFAULT_SOURCES, FIELD_TYPES, TEXT_FORMATS } from './vocabulary';

const key = z
  .string()
  .regex(/^[A-Za-z][\w-]{0,63}$/, 'A key is a letter, then up to 63 letters, digits, dashes or underscores.')
  .refine((candidate) => !(candidate in {}), 'That key is reserved.');

const comparand = z.union([z.string().max(LIMITS.textLength), z.number(), z.boolean()]);

const fieldConditionSchema = z.object({
  field: z.string().max(64),
  op: z.enum(CONDITION_OPS),
  value: z.union([comparand, listUpTo(comparand, LIMITS.optionsPerField, 'values')]),
});

// A working copy may hold one that is too long, so that it is kept. Publish refuses it.
const formula = z.string().max(10 * LIMITS.formulaLength);

const singleConditionSchema = z.union([
  fieldConditionSchema,
  z.object({ formula }),
  z.object({ applicantIn: scopeSchema }),
]);

const conditions = listUpTo(
  z.lazy(() => conditionSchema),
  LIMITS.conditionsPerGroup,
  'conditions',
);

export const conditionSchema: z.ZodType<Condition, Condition> = z
  .union(
    [...singleConditionSchema.options, z.object({ all: conditions }), z.object({ any: conditions })],
    'A condition is {field, op, value}, {all}, {any}, {formula} or {applicantIn}.',
  )
  .meta({ id: 'Condition' });

/** `field` shows the message. With `table.column` there, the check is made in each row. */
export const checkSchema = z.object({ formula, message: textUpTo(LIMITS.textLength), field: z.string().max(129) });

const computedSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('sum'), field: z.string().max(64), column: z.string().max(64) }),
  z.object({ op: z.literal('product'), columns: z.tuple([z.string().max(64), z.string().max(64)]) }),
  z.object({ op: z.literal('days'), field: z.string().max(64) }),
  z.object({ op: z.literal('formula'), formula }),
]);

const option = textUpTo(LIMITS.nameLength);
const rewordingSchema = z.object({ from: option, to: option });

const columnSchema = z.object({
  key,
  label: textUpTo(LIMITS.nameLength),
  type: z.enum(FIELD_TYPES),
  required: z.boolean().default(false),
  order: z.int(),
  options: listUpTo(option, LIMITS.optionsPerField, 'options').optional(),
  /** The shared list whose items are the options. */
  listId: id.optional(),
  /** What options were called before, so that a draft's choice follows the new wording. */
  rewordings: listUpTo(rewordingSchema, LIMITS.optionsPerField, 'rewordings').optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  /** The most decimals that a number may have. With 0 it is a whole number. */
  decimals: z.int().min(0).max(LIMITS.decimals).optional(),
  /** The key of the choice that gives an amount its currency: in its row, or else on the form. */
  currencyField: z.string().max(64).optional(),
  format: z.enum(TEXT_FORMATS).optional(),
  /** `#` is a digit, `A` a letter, and all else itself. */
  mask: textUpTo(LIMITS.nameLength).optional(),
  /** The templates that a related form may be of. With none, it may be of any. */
  templateIds: listUpTo(id, LIMITS.relatedTemplates, 'templates').optional(),
  help: textUpTo(LIMITS.textLength).optional(),
  /** A heading that starts at this field and runs to the next different one. */
  section: textUpTo(LIMITS.nameLength).optional(),
  multiline: z.boolean().optional(),
  showIf: conditionSchema.optional(),
  requiredIf: conditionSchema.optional(),
  computed: computedSchema.optional(),
  default: z
    .union(
      [z.strictObject({ from: z.enum(DEFAULT_SOURCES) }), z.strictObject({ value: z.unknown() })],
      'A default is {value} or {from}.',
    )
    .optional(),
  inSummary: z.boolean().optional(),
  /** The `order` of the step whose approver fills it in. Without one, the applicant does. */
  step: z.int().optional(),
});

export const fieldSchema = columnSchema.extend({
  columns: listUpTo(columnSchema, LIMITS.tableColumns, 'columns').optional(),
  fixedRows: z.boolean().optional(),
});

/** What a published version knows of the versions before it. A `fieldKey` is a key, or `table.column` for a column. */
export const fieldHistorySchema = z.object({
  /** By `fieldKey`, the version that added each field, where that was not the first. */
  addedIn: z.record(z.string(), z.int()),
  removed: z.array(z.object({ fieldKey: z.string(), label: z.string(), addedIn: z.int() })),
});

// No field takes a longer list, and working out the totals of a huge one would hold up every other call.
const draftValue = z
  .unknown()
  .refine(
    (value) => !Array.isArray(value) || value.length <= LIMITS.optionsPerField,
    `Use at most ${LIMITS.tableRows} rows or ${LIMITS.optionsPerField} choices.`,
  );

/** A draft may be invalid, so values are only known to fit their fields once `checkValues` has passed them. */
export const valuesSchema = z
  .record(z.string(), draftValue)
  .refine(
    (values) => Object.keys(values).length <= LIMITS.fieldsPerTemplate,
    `A form has at most ${LIMITS.fieldsPerTemplate} fields.`,
  );

/** What a round's formulas read at its submit, so that they give the same results when an approver adds to it. */
export const roundBasisSchema = z.object({
  today: z.string(),
  calendar: z.object({
    workdays: z.array(z.int()),
    workHours: z.object({ from: z.string(), to: z.string() }),
    holidays: z.array(z.string()),
  }),
  applicant: z.object({ id, roles: z.array(z.string()).readonly(), departmentIds: z.array(id).readonly() }),
  /** By the list's id, the items that were chosen. */
  listItems: z.record(z.string(), sharedListSchema.shape.items),
});

export type FieldCondition = z.infer<typeof fieldConditionSchema>;
export type SingleCondition = z.infer<typeof singleConditionSchema>;
export type Condition = SingleCondition | { all: Condition[] } | { any: Condition[] };
export type Check = z.infer<typeof checkSchema>;
export type Computed = z.infer<typeof computedSchema>;
export type Field = z.infer<typeof fieldSchema>;
export type FieldHistory = z.infer<typeof fieldHistorySchema>;
export type Rewording = z.infer<typeof rewordingSchema>;
export type RoundBasis = z.infer<typeof roundBasisSchema>;
export type Values = z.infer<typeof valuesSchema>;
