import type { Lists } from '../../lists/list-index';
import type { PersonRef, User } from '../../people/schema';
import type { Field, Values } from '../schema';
import type { ConditionOp, DEFAULT_SOURCES, TypeSetting } from '../vocabulary';

export interface DisplayContext {
  locale: string;
  /** The currency of an amount that has no chosen one. */
  currency: string;
  /** The name of a person, a file or a related form. */
  nameOf: (id: string) => string | undefined;
  /** The answers around the value, where an amount finds its chosen currency. */
  answers?: Values;
}

export type DefaultSource = (typeof DEFAULT_SOURCES)[number];

/** What a default can be filled in from. */
export interface DefaultFacts {
  /** What the company's clocks show, as yyyy-MM-ddTHH:mm. */
  now: string;
  me: Pick<User, 'id' | 'name' | 'staffNo' | 'jobTitle'>;
  manager?: PersonRef;
  departmentName: string;
  /** The values of the applicant's latest form of this template. */
  lastAnswers: Values;
  lists?: Lists;
}

/** What a value is to a condition or a calculation. */
export type OperandType = 'number' | 'text' | 'boolean' | 'date' | 'time' | 'datetime' | 'range' | 'choices';

/** What an answer says about its form or its row. Summaries are picked by this. */
export type Gist = 'total' | 'amount' | 'quantity' | 'period' | 'day' | 'title' | 'choice' | 'prose';

export type ReferenceTarget = 'user' | 'attachment' | 'record';

/** By the setting's name, what is wrong with it, if anything. */
export type SettingProblems = Record<string, string | false | undefined>;

export const MATCHING_OPS = ['eq', 'ne', 'in'] as const;
export const ORDERING_OPS = ['eq', 'ne', 'gt', 'gte', 'lt', 'lte', 'in'] as const;

/** How a simple condition tests a value. */
export interface Comparison {
  ops: readonly ConditionOp[];
  /** Whether the field can ever have the value that a condition names. */
  canEqual(comparand: unknown, field: Field): boolean;
  /** The named value in words. By default it is shown as an answer is. */
  describe?(comparand: unknown, context: DisplayContext): string;
}

/** How a value enters a calculation, and how a result becomes a value. */
interface Arithmetic<T> {
  /** The decimals that a result is rounded to. Without any it stays exact. */
  decimals(field: Field): number | undefined;
  fromDecimal(decimal: string): T;
}

/** All that the rules know about one field type. Nothing outside a kind branches on a field's type. */
export interface FieldKind<T> {
  /** What the Builder calls the type. */
  name: string;
  /** The settings that it takes besides those of every field. */
  settings?: readonly TypeSetting[];
  /** What stops those settings from being published. `around` holds the fields in reach, nearest first. */
  checkSettings?(field: Field, around: readonly Field[]): SettingProblems;

  /** It only informs, so it is never required, stored or exported. */
  holdsNoValue?: true;
  /** Whether the value has this type's shape. */
  accepts(value: unknown): value is T;
  /** Shown when it has not. */
  expected: string;
  /** Whether a value of the right shape still counts as not filled in. */
  isBlank?(value: T): boolean;
  /** The answer that a shown field gives by being left alone. */
  untouched?: T;
  check?(value: T, field: Field): string | undefined;
  /** The one spelling in which the value is stored. */
  normalize?(value: T, field: Field): T;
  /** The value is the id of such a thing, or a list of their ids. */
  refersTo?: ReferenceTarget;
  /** The defaults that it takes, besides a set value and the last answer. */
  defaults?: Partial<Record<DefaultSource, (facts: DefaultFacts) => T | undefined>>;
  /** It is entered on the keyboard, so the Next key leads into it. */
  typed?: true;
  /** Whether the value carries over to a copy of its form or row. By default it does. */
  isCopied?(field: Field): boolean;
  /** What is left of a draft's value under the field's newer settings, with a sentence for each change. */
  move?(value: T, field: Field): { value: T | undefined; changes: string[] };

  operand?: OperandType;
  comparison?: Comparison;
  arithmetic?: Arithmetic<T>;
  /** It is a date or a time: conditions say "before" and "after", and spreadsheets may read it as one. */
  temporal?: true;

  gist?(field: Field): Gist;
  /** Unrelated rows often hold the same value, such as a quantity of 1 or the day of one trip. */
  oftenShared?: true;
  display(value: T, context: DisplayContext, field?: Field): string;
  /** The value in a few words that make sense without its label. By default it is what `display` gives. */
  digest?(value: T, shown: string, field: Pick<Field, 'label'>): string;
  /** The text that a search finds the form by. Without it, the value is not searched. */
  searchText?(value: T, context: DisplayContext, field: Field): string;
  /** The value in a spreadsheet. By default it is what `display` gives. */
  exportCell?(value: T): string | number;
  /** A valid answer, large where it has a size. A kind that refers to something is given the id to use. */
  sample(field: Field, id: string): T;
}

/** One part of a cell is put in quotes if it holds what separates the parts, so that it never reads as two. */
export function quoteIf(separators: RegExp, part: string): string {
  return separators.test(part) ? `"${part.replaceAll('"', '""')}"` : part;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isSetOfStrings(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(isString) && new Set(value).size === value.length;
}

export function isBetween(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}
