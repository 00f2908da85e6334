import type Fraction from 'fraction.js';
import type { Scope } from '../../access/schema';
import type { FunctionName } from './signatures';

/** A stretch of a formula's text. The parts of a rule that was not written as a formula have an empty one. */
export interface Span {
  start: number;
  end: number;
}

export const COMPARISONS = ['=', '<>', '<', '<=', '>', '>='] as const;

export type Operator = (typeof COMPARISONS)[number] | '+' | '-' | '*' | '/';
export type OperationName = Operator | 'negate' | FunctionName;

export type Literal = Span & { kind: 'literal'; value: Fraction | string | boolean };
/** `path` is what stands between the braces. */
export type FieldReference = Span & { kind: 'field'; path: string };
type ApplicantTest = Span & { kind: 'applicant'; scope: Scope };
export type Call = Span & { kind: 'call'; name: OperationName; args: Formula[]; readsFields: boolean };

/** Every condition, calculation and check is read into this tree. */
export type Formula = Literal | FieldReference | ApplicantTest | Call;

export function readsFields(formula: Formula): boolean {
  return formula.kind === 'field' || (formula.kind === 'call' && formula.readsFields);
}

export function callOf(name: OperationName, args: Formula[], { start, end }: Span): Call {
  return { kind: 'call', name, args, readsFields: args.some(readsFields), start, end };
}

/** The formula and every part within it, from left to right. */
export function partsOf(formula: Formula, found: Formula[] = []): Formula[] {
  found.push(formula);
  if (formula.kind === 'call') for (const arg of formula.args) partsOf(arg, found);
  return found;
}

export function referencesOf(formula: Formula): FieldReference[] {
  return partsOf(formula).filter((part) => part.kind === 'field');
}

/** A mistake in a formula, with a message for the admin who wrote it. */
export class FormulaError extends Error {
  readonly span: Span;

  constructor(message: string, { start, end }: Span) {
    super(message);
    this.name = 'FormulaError';
    this.span = { start, end };
  }
}

/** Gives the mistake that `read` runs into in place of its result. */
export function catchMistake<T>(read: () => T): T | FormulaError {
  try {
    return read();
  } catch (error) {
    if (error instanceof FormulaError) return error;
    throw error;
  }
}
