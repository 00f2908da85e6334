import { LIMITS } from '../../limits';
import { checkLength } from '../../text';
import { toFraction } from './fractions';
import { describeFunction, FUNCTION_NAMES, takesArgumentCount } from './signatures';
import { tokenize, type Token } from './tokenize';
import { callOf, catchMistake, COMPARISONS, FormulaError, type Formula, type Operator, type Span } from './tree';

/** From the loosest binding to the tightest. */
const PRECEDENCE: readonly (readonly Operator[])[] = [COMPARISONS, ['+', '-'], ['*', '/']];

const LONGEST_NUMBER = 30;

/** What is meant, or missing, where one of these signs stands alone. */
const STRAY_SIGNS = new Map([
  ['"', 'This text has no closing quote.'],
  ['{', 'This field has no closing brace.'],
  [';', 'Write a comma here, in place of the semicolon.'],
  ['%', 'Write a percentage as a decimal, such as 0.19.'],
]);

/** Reads a formula's text, or throws a `FormulaError` at the first mistake. */
export function parseFormula(text: string): Formula {
  const tooLong = checkLength(text, LIMITS.formulaLength);
  if (tooLong) throw new FormulaError(tooLong, { start: LIMITS.formulaLength, end: text.length });
  return new Parser(text).readWhole();
}

export function canParse(text: string): boolean {
  return !(catchMistake(() => parseFormula(text)) instanceof FormulaError);
}

class Parser {
  private readonly tokens: Token[];
  private readonly textEnd: Span;
  private position = 0;
  private level = 0;

  constructor(text: string) {
    this.tokens = tokenize(text);
    this.textEnd = { start: text.length, end: text.length };
  }

  readWhole(): Formula {
    // People who know spreadsheets start with an equals sign.
    this.take('=');
    if (!this.next) throw new FormulaError('Enter a formula.', this.textEnd);
    const formula = this.readOperations();
    const extra = this.tokens[this.position];
    if (!extra) return formula;
    throw this.mistake(extra.value === ')' ? 'This bracket closes nothing.' : 'A sign such as + or = is needed here.');
  }

  private get next(): Token | undefined {
    return this.tokens[this.position];
  }

  /** Moves past the next token if it is one of these symbols. */
  private take<Sign extends string>(...signs: readonly Sign[]): Sign | undefined {
    const { next } = this;
    const sign = next?.kind === 'symbol' ? signs.find((one) => one === next.value) : undefined;
    if (sign) this.position++;
    return sign;
  }

  private mistake(message: string): FormulaError {
    const { next } = this;
    return new FormulaError((next?.kind === 'symbol' && STRAY_SIGNS.get(next.value)) || message, next ?? this.textEnd);
  }

  /** From a token's start to the end of what has been read. */
  private spanFrom({ start }: Span): Span {
    return { start, end: this.tokens[this.position - 1]?.end ?? start };
  }

  private readOperations(tightness = 0): Formula {
    const operators = PRECEDENCE[tightness];
    if (!operators) return this.readOperand();
    const first = this.next ?? this.textEnd;
    let left = this.readOperations(tightness + 1);
    for (let operator = this.take(...operators); operator; operator = this.take(...operators)) {
      left = callOf(operator, [left, this.readOperations(tightness + 1)], this.spanFrom(first));
    }
    return left;
  }

  private readOperand(): Formula {
    const token = this.next;
    const sign = this.take('(', '-', '+');
    if (!token || (token.kind === 'symbol' && !sign)) throw this.mistake('A field, a number or a text is needed here.');
    if (sign === '(') return this.readBrackets(token, () => this.readOperations());
    if (sign) {
      const operand = this.readDeeper(token, () => this.readOperand());
      return sign === '-' ? callOf('negate', [operand], this.spanFrom(token)) : operand;
    }

    const { kind, value, start, end } = token;
    if (kind === 'number') this.checkNumber(token);
    this.position++;
    if (kind === 'word') return this.readWord(token);
    if (kind === 'field') return { kind, path: value, start, end };
    return { kind: 'literal', value: kind === 'number' ? toFraction(value) : value, start, end };
  }

  private checkNumber({ value, start, end }: Token): void {
    if (value.length > LONGEST_NUMBER) throw this.mistake(`A number can have at most ${LONGEST_NUMBER} digits.`);
    const [comma, digits] = [this.tokens[this.position + 1], this.tokens[this.position + 2]];
    if (comma?.value !== ',' || digits?.kind !== 'number' || digits.start !== end + 1) return;
    // MIN({cost}, 5,000) and MIN({km} * 0,45, 100) would otherwise be read as the lowest of three, and give 0.
    const isFactor = ['*', '/'].includes(this.tokens[this.position - 1]?.value ?? '');
    const isFraction = value === '0' && isFactor;
    if (!isFraction && /^0\d\d/.test(digits.value)) {
      throw new FormulaError('Write numbers without commas, such as 5000.', digits);
    }
    if (isFraction || this.level === 0) {
      throw new FormulaError('Write decimals with a point and no commas, such as 0.45.', { start, end: digits.end });
    }
  }

  private readWord(word: Token): Formula {
    const bracket = this.next;
    const isCall = this.take('(');
    if (word.value === 'TRUE' || word.value === 'FALSE') {
      if (bracket && isCall) this.readBrackets(bracket, () => undefined);
      return { kind: 'literal', value: word.value === 'TRUE', ...this.spanFrom(word) };
    }

    const name = FUNCTION_NAMES.find((known) => known === word.value);
    if (!name) {
      const advice = 'Put a field in {braces} and a text in "quotes".';
      throw new FormulaError(isCall ? `There is no function called ${word.value}.` : advice, word);
    }
    const args = bracket && isCall && this.readBrackets(bracket, () => this.readArguments());
    if (args && takesArgumentCount(name, args.length)) return callOf(name, args, this.spanFrom(word));
    throw new FormulaError(`Write it as ${describeFunction(name).usage}.`, this.spanFrom(word));
  }

  private readArguments(): Formula[] {
    if (this.next?.kind === 'symbol' && this.next.value === ')') return [];
    const args = [this.readOperations()];
    while (this.take(',')) args.push(this.readOperations());
    return args;
  }

  private readBrackets<T>(opening: Token, read: () => T): T {
    const inside = this.readDeeper(opening, read);
    if (this.take(')')) return inside;
    if (this.next) throw this.mistake('A sign, a comma or a closing bracket is needed here.');
    throw new FormulaError('This bracket is never closed.', opening);
  }

  private readDeeper<T>(opening: Token, read: () => T): T {
    if (++this.level > LIMITS.formulaLevels) {
      throw new FormulaError(`A formula can be at most ${LIMITS.formulaLevels} levels deep.`, opening);
    }
    const inside = read();
    this.level--;
    return inside;
  }
}
