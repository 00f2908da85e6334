import type { Span } from './tree';

export interface Token extends Span {
  /** Any character that starts nothing else is a `symbol`, so that every text can be split, mistakes included. */
  kind: 'field' | 'text' | 'number' | 'word' | 'symbol';
  /** What it stands for: a field without its braces, a text without its quotes, a word in capitals. */
  value: string;
}

/** What phone keyboards and word processors put in place of the plain signs. */
const PLAIN_SIGNS = new Map(
  Object.entries({ '×': '*', '÷': '/', '−': '-', '–': '-', '≤': '<=', '≥': '>=', '≠': '<>', '“': '"', '”': '"' }),
);

// An iPhone types its quotes curly, so those count as straight. Within a text, a quote is written twice.
const TOKEN = /\{([^{}]*)\}|["“”„]((?:[^"“”„]|["“”„]{2})*)["“”„]|(\d+\.?\d*|\.\d+)|([A-Za-z_]\w*)|<=|>=|<>|\S/gu;

export function tokenize(formula: string): Token[] {
  return Array.from(formula.matchAll(TOKEN), (match): Token => {
    const [whole, field, text, number, word] = match;
    const span = { start: match.index, end: match.index + whole.length };
    if (field !== undefined) return { kind: 'field', value: field.trim(), ...span };
    if (text !== undefined) return { kind: 'text', value: text.replace(/(["“”„])./gu, '$1'), ...span };
    if (number !== undefined) return { kind: 'number', value: number, ...span };
    if (word !== undefined) return { kind: 'word', value: word.toUpperCase(), ...span };
    return { kind: 'symbol', value: PLAIN_SIGNS.get(whole) ?? whole, ...span };
  });
}

/** A text as a formula spells it. */
export function quoteText(text: string): string {
  return `"${text.replace(/["“”„]/gu, '$&$&')}"`;
}

/** The formula with some of its tokens spelled anew. All the rest stays as the admin typed it. */
export function replaceTokens(formula: string, respell: (token: Token) => string | undefined): string {
  return tokenize(formula).reduceRight((text, token) => {
    const spelling = respell(token);
    return spelling === undefined ? text : text.slice(0, token.start) + spelling + text.slice(token.end);
  }, formula);
}
