import { listOf } from '../../lists/listed-choices';
import { kindOf } from '../kinds';
import type { OperandType } from '../kinds/kind';
import type { Field } from '../schema';
import { calculatedCell, readCell, typedCell } from './cells';
import { findOptionTests } from './check-types';
import type { FormulaContext } from './context';
import { evaluateRule } from './evaluate';
import { ResultList, UNKNOWN } from './results';
import { prepareRule } from './rules';
import type { Reach } from './targets';
import { Workspace } from './workspace';

/** Answers that are easy to check in one's head. Successive fields of one type take them in turn. */
const EASY_ANSWERS: Partial<Record<OperandType, readonly string[]>> = {
  number: ['10', '4', '25', '2'],
  date: ['2027-03-01', '2027-03-05'],
  time: ['09:00', '17:30'],
  datetime: ['2027-03-01T09:00', '2027-03-01T17:30'],
};

interface FormulaSample {
  /** The answers that were made up. A column has one for each of two rows. */
  answers: { path: string; field: Field; values: unknown[] }[];
  /** The calculated field's value, or without such a field, whether the formula holds. It may be unknown. */
  result: unknown;
}

/** Tries a formula on made-up answers, so that its author can see what it does. */
export function sampleFormula(
  formula: string,
  reach: Reach,
  context: FormulaContext,
  calculated?: Field,
): FormulaSample | undefined {
  const rule = prepareRule({ formula }, reach);
  if (!rule) return undefined;
  const optionTests = findOptionTests(rule.formula, reach);
  const turns = new Map<unknown, number>();

  function makeUp(field: Field): unknown {
    const kind = kindOf(field.type);
    const turn = turns.get(kind.operand) ?? 0;
    turns.set(kind.operand, turn + 1);
    const easy = (kind.operand && EASY_ANSWERS[kind.operand]) ?? [];
    const answer = easy[turn % easy.length];
    if (answer !== undefined) return kind.arithmetic?.fromDecimal(answer) ?? answer;
    const tested = optionTests.find((test) => test.field === field)?.literal.value;
    const option = tested ?? listOf(field, context.lists)?.items.find(({ active }) => active)?.name;
    return kind.sample(option === undefined ? field : { ...field, options: [option] }, 'sample');
  }

  // The two ends of a range share one answer.
  const answers = new Map<string, FormulaSample['answers'][number]>();
  const inputs = rule.targets.map((target, index) => {
    const { field, isColumn, rangeEnd } = target;
    const path = rule.paths[index]?.slice(0, rangeEnd && -`.${rangeEnd}`.length) ?? '';
    const values = answers.get(path)?.values ?? (isColumn ? [field, field] : [field]).map(makeUp);
    answers.set(path, { path, field, values });
    const results = values.map((value) => readCell(typedCell(target.field, value), target));
    return target.isColumn ? new ResultList(results) : (results[0] ?? UNKNOWN);
  });
  const result = evaluateRule(rule, inputs, new Workspace(context));
  return { answers: [...answers.values()], result: calculated ? calculatedCell(calculated, result).value : result };
}
