import type { Field } from '../schema';

export interface DisplayContext {
  locale: string;
  currency: string;
  /** The name of a person or a file. */
  nameOf: (id: string) => string | undefined;
}

/** What the rules need to know about one field type. */
export interface FieldKind<T> {
  /** Whether the value has this type's shape. */
  accepts(value: unknown): value is T;
  /** Shown when it has not. */
  expected: string;
  /** Whether a value of the right shape still counts as not filled in. */
  isBlank?(value: T): boolean;
  check?(value: T, field: Field): string | undefined;
  /** The one spelling in which the value is stored. */
  normalize?(value: T): T;
  /** Whether the value is the one that a condition names. By default it must be exactly that. */
  equals?(value: T, comparand: unknown): boolean;
  display(value: T, context: DisplayContext): string;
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
