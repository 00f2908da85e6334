import { kindOf } from '../kinds';
import type { Computed, Condition, FieldCondition } from '../schema';
import type { ConditionOp } from '../vocabulary';
import { toFraction } from './fractions';
import { parseFormula } from './parse';
import { findTarget, type Reach, type Target } from './targets';
import { callOf, catchMistake, FormulaError, referencesOf, type Formula, type OperationName } from './tree';

/** A condition or a calculation as a template holds it. A check has the shape of a condition. */
export type RuleSource = Condition | Computed;

/** A rule that is ready to be worked out. */
export interface Rule {
  formula: Formula;
  /** Each path that it reads, once. */
  paths: string[];
  /** What those paths name, in the same order. */
  targets: Target[];
}

const NOWHERE = { start: 0, end: 0 };
const OPERATORS = { eq: '=', ne: '=', in: '=', gt: '>', gte: '>=', lt: '<', lte: '<=' } satisfies Record<
  ConditionOp,
  OperationName
>;

const call = (name: OperationName, ...args: Formula[]): Formula => callOf(name, args, NOWHERE);
const reference = (path: string): Formula => ({ kind: 'field', path, ...NOWHERE });

/** Several choices match when any of them does. */
function comparisonTree({ field, op, value }: FieldCondition, reach: Reach): Formula {
  const tested = findTarget(field, reach)?.field;
  const name = tested && kindOf(tested.type).operand === 'choices' ? 'HAS' : OPERATORS[op];
  const tests = [value].flat().map((one) => {
    const literal = typeof one === 'number' ? toFraction(one) : one;
    return call(name, reference(field), { kind: 'literal', value: literal, ...NOWHERE });
  });
  return op === 'ne' ? call('NOT', call('OR', ...tests)) : call('OR', ...tests);
}

/** The simple forms are read into the same tree as a written formula, so that one evaluator serves them all. */
export function treeOf(source: RuleSource, reach: Reach): Formula {
  if ('formula' in source) return parseFormula(source.formula);
  if ('all' in source) return call('AND', ...source.all.map((part) => treeOf(part, reach)));
  if ('any' in source) return call('OR', ...source.any.map((part) => treeOf(part, reach)));
  if ('applicantIn' in source) return { kind: 'applicant', scope: source.applicantIn, ...NOWHERE };
  switch (source.op) {
    case 'sum':
      return call('SUM', reference(`${source.field}.${source.column}`));
    case 'product':
      return call('*', ...source.columns.map(reference));
    case 'days':
      return call('DAYS', reference(`${source.field}.start`), reference(`${source.field}.end`));
    default:
      if (!Object.hasOwn(OPERATORS, source.op)) throw new FormulaError('This rule needs a newer app.', NOWHERE);
      return comparisonTree(source, reach);
  }
}

/** Gives nothing for a rule that cannot be read, as in the preview of a template that Publish would refuse. */
export function prepareRule(source: RuleSource, reach: Reach): Rule | undefined {
  const formula = catchMistake(() => treeOf(source, reach));
  if (formula instanceof FormulaError) return undefined;
  const paths = [...new Set(referencesOf(formula).map(({ path }) => path))];
  const targets = paths.flatMap((path) => findTarget(path, reach) ?? []);
  return targets.length === paths.length ? { formula, paths, targets } : undefined;
}
