interface Signature {
  /** A last one of "…" takes any number more. */
  parameters: readonly string[];
  /** How many must be given, if not all. */
  needed?: number;
  purpose: string;
}

const SIGNATURES = {
  IF: { parameters: ['test', 'then', 'otherwise'], needed: 2, purpose: 'One value or another' },
  AND: { parameters: ['test', '…'], needed: 1, purpose: 'Whether every test holds' },
  OR: { parameters: ['test', '…'], needed: 1, purpose: 'Whether any test holds' },
  NOT: { parameters: ['test'], purpose: 'The opposite of a test' },
  ROUND: { parameters: ['number', 'decimals'], needed: 1, purpose: 'Rounds half away from zero' },
  ABS: { parameters: ['number'], purpose: 'A number without its sign' },
  MIN: { parameters: ['value', '…'], needed: 1, purpose: 'The lowest number, or the earliest date' },
  MAX: { parameters: ['value', '…'], needed: 1, purpose: 'The highest number, or the latest date' },
  SUM: { parameters: ['number or column', '…'], needed: 1, purpose: 'The total' },
  COUNT: { parameters: ['field or column', '…'], needed: 1, purpose: 'How many are filled in' },
  COUNTIF: { parameters: ['column', 'value'], purpose: 'How many rows have that value' },
  SUMIF: { parameters: ['column', 'value', 'column to add'], purpose: 'The total of the rows that have that value' },
  HAS: { parameters: ['choices', 'value'], purpose: 'Whether that option is among those chosen' },
  ISBLANK: { parameters: ['field'], purpose: 'Whether it is empty or hidden' },
  TODAY: { parameters: [], purpose: 'The day in the company’s time zone' },
  DAYS: { parameters: ['from', 'to'], purpose: 'The days between two dates, counting both' },
  WORKDAYS: { parameters: ['from', 'to'], purpose: 'The company’s working days between two dates, counting both' },
  HOURS: { parameters: ['from', 'to'], purpose: 'The hours between two times, past midnight too' },
  LOOKUP: { parameters: ['choice', '"column"'], purpose: 'What a shared list holds for the chosen item' },
} satisfies Record<string, Signature>;

export type FunctionName = keyof typeof SIGNATURES;

export const FUNCTION_NAMES = Object.keys(SIGNATURES) as FunctionName[];

/** How a function is written, such as "DAYS(from, to)", and what it gives. */
export function describeFunction(name: FunctionName): { usage: string; purpose: string } {
  const { parameters, purpose } = SIGNATURES[name];
  return { usage: `${name}(${parameters.join(', ')})`, purpose };
}

export function takesArgumentCount(name: FunctionName, count: number): boolean {
  const { parameters, needed = parameters.length }: Signature = SIGNATURES[name];
  return count >= needed && (count <= parameters.length || parameters.at(-1) === '…');
}
