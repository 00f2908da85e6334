import type { Lists } from '../../lists/list-index';
import { listLacks } from '../../lists/listed-choices';
import { findSameText } from '../../text';
import { kindOf } from '../kinds';
import type { OperandType } from '../kinds/kind';
import type { Field } from '../schema';
import { findTarget, type Reach, type Target } from './targets';
import { FormulaError, partsOf, type Call, type Formula, type Literal } from './tree';

/** `listed` comes from a shared list, which may change at any time, so only its use says what it should be. */
export type ValueType = OperandType | 'reference' | 'listed' | 'other';

const TYPE_NAMES: Record<ValueType, string> = {
  number: 'a number',
  text: 'text',
  boolean: 'a yes or no',
  date: 'a date',
  time: 'a time',
  datetime: 'a date with a time',
  range: 'a date range; use its start or its end',
  choices: 'several choices; test them with HAS',
  reference: 'a person or a form',
  listed: 'a value from a list',
  other: 'something that only ISBLANK and COUNT can read',
};

const MOMENTS = ['date', 'time', 'datetime'] as const;
const ORDERED = ['number', ...MOMENTS] as const;
const COMPARABLE = [...ORDERED, 'text', 'boolean', 'reference'] as const;

/** Throws a `FormulaError` at the first part that names no field, or whose value does not fit its place. */
export function checkTypes(formula: Formula, wanted: ValueType, reach: Reach, lists?: Lists): void {
  const types = new Map<Formula, ValueType>();

  function targetOf(part: Formula): Target | undefined {
    if (part.kind !== 'field') return undefined;
    const target = findTarget(part.path, reach);
    if (!target) throw new FormulaError(`There is no field called “${part.path}”.`, part);
    return target;
  }

  /** For a whole column, this is the type of its cells. */
  function typeOf(part: Formula): ValueType {
    let type = types.get(part);
    if (!type) types.set(part, (type = part.kind === 'call' ? typeOfCall(part) : typeOfLeaf(part, targetOf(part))));
    return type;
  }

  /** A text in quotes also serves as a date or a time, if it is spelled as one. */
  function fits(part: Formula, type: ValueType): boolean {
    const moment = MOMENTS.find((one) => one === type);
    if (moment && part.kind === 'literal') return kindOf(moment).accepts(part.value);
    return typeOf(part) === type || (typeOf(part) === 'listed' && type !== 'boolean' && type !== 'reference');
  }

  /** The one type, among those allowed, that all the parts have. */
  function sharedType(parts: Formula[], allowed: readonly [ValueType, ...ValueType[]]): ValueType {
    const shared = allowed.find((type) => parts.every((part) => fits(part, type)));
    if (shared) return parts.every((part) => typeOf(part) === 'listed') && allowed.length > 1 ? 'listed' : shared;
    const needed = parts.map(typeOf).find((type) => allowed.includes(type)) ?? allowed[0];
    const misfit = parts.find((part) => !fits(part, needed)) ?? formula;
    throw new FormulaError(`This should be ${TYPE_NAMES[needed]}, but it is ${TYPE_NAMES[typeOf(misfit)]}.`, misfit);
  }

  function singleType(parts: Formula[], allowed: readonly [ValueType, ...ValueType[]]): ValueType {
    const column = parts.find((part) => targetOf(part)?.isColumn);
    if (column) throw new FormulaError('This is a whole column. Put it in a function such as SUM.', column);
    return sharedType(parts, allowed);
  }

  /** The first two arguments of HAS, COUNTIF and SUMIF. */
  function checkSearch([list = formula, value = formula]: Formula[]): void {
    singleType([value], typeOf(list) === 'choices' ? ['text'] : COMPARABLE);
    if (targetOf(list)?.isColumn) sharedType([list, value], COMPARABLE);
    else if (typeOf(list) !== 'choices') throw new FormulaError('This should be a column, or several choices.', list);
  }

  function checkSumIf([tested = formula, , added = formula]: Formula[]): ValueType {
    const [first, second] = [targetOf(tested), targetOf(added)];
    if (first?.isColumn && second?.isColumn && first.table === second.table) return sharedType([added], ['number']);
    throw new FormulaError('SUMIF needs two columns of the same table.', first?.isColumn ? added : tested);
  }

  function checkLookUp([choice = formula, column = formula]: Formula[]): void {
    singleType([choice, column], ['text']);
    const listId = targetOf(choice)?.field.listId;
    if (!listId) throw new FormulaError('This should be a choice from a shared list.', choice);
    const names = lists?.get(listId)?.columnNames;
    if (isText(column) && names && findSameText(names, column.value) === undefined) {
      throw new FormulaError(`The list has no column called “${column.value}”.`, column);
    }
  }

  function typeOfCall({ name, args }: Call): ValueType {
    switch (name) {
      case '+':
      case '-':
      case '*':
      case '/':
      case 'negate':
      case 'ROUND':
      case 'ABS':
        return singleType(args, ['number']);
      case '=':
      case '<>':
        singleType(args, COMPARABLE);
        return 'boolean';
      case '<':
      case '<=':
      case '>':
      case '>=':
        singleType(args, ORDERED);
        return 'boolean';
      case 'AND':
      case 'OR':
      case 'NOT':
        return singleType(args, ['boolean']);
      case 'IF':
        singleType(args.slice(0, 1), ['boolean']);
        return singleType(args.slice(1), ['text', ...COMPARABLE]);
      case 'MIN':
      case 'MAX':
        return sharedType(args, ORDERED);
      case 'SUM':
        return sharedType(args, ['number']);
      case 'COUNT':
      case 'ISBLANK':
        args.forEach(typeOf);
        return name === 'COUNT' ? 'number' : 'boolean';
      case 'COUNTIF':
      case 'HAS':
        checkSearch(args);
        return name === 'COUNTIF' ? 'number' : 'boolean';
      case 'SUMIF':
        checkSearch(args);
        return checkSumIf(args);
      case 'TODAY':
        return 'date';
      case 'DAYS':
      case 'WORKDAYS':
      case 'HOURS':
        singleType(args, name === 'HOURS' ? ['time', 'datetime'] : ['date']);
        return 'number';
      case 'LOOKUP':
        checkLookUp(args);
        return 'listed';
    }
  }

  singleType([formula], [wanted]);
  for (const { field, literal } of findOptionTests(formula, reach)) {
    const isOption = field.listId
      ? !listLacks(field, literal.value, lists)
      : findSameText(field.options ?? [], literal.value) !== undefined;
    if (!isOption) {
      throw new FormulaError(`“${field.label}” has no option “${literal.value}”.`, literal);
    }
  }
}

function typeOfLeaf(part: Formula, target: Target | undefined): ValueType {
  if (isText(part)) return 'text';
  if (!target) return part.kind === 'literal' && typeof part.value !== 'boolean' ? 'number' : 'boolean';
  if (target.rangeEnd) return 'date';
  const { operand, refersTo } = kindOf(target.field.type);
  if (!operand || (operand === 'choices' && target.isColumn)) return 'other';
  return refersTo ? 'reference' : operand;
}

type TextLiteral = Literal & { value: string };

function isText(part: Formula): part is TextLiteral {
  return part.kind === 'literal' && typeof part.value === 'string';
}

/** The texts that a formula holds against a field with options, and which must therefore be among them. */
export function findOptionTests(formula: Formula, reach: Reach): { field: Field; literal: TextLiteral }[] {
  return partsOf(formula).flatMap((part) => {
    if (part.kind !== 'call' || !['=', '<>', 'HAS', 'COUNTIF', 'SUMIF'].includes(part.name)) return [];
    const pair = part.args.slice(0, 2);
    const [reference, literal] = [pair.find((one) => one.kind === 'field'), pair.find(isText)];
    const field = reference && findTarget(reference.path, reach)?.field;
    return field && literal && kindOf(field.type).settings?.includes('options') ? { field, literal } : [];
  });
}
