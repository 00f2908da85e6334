import { foldForSearch } from '@form-approval/core';

// Stored words must agree with typed ones, so a change to these rules needs a migration that writes the entries again.

const WORD_CHARACTERS = 40;
/** PostgreSQL indexes at most a megabyte of one row, and each word takes a few bytes more than its own. */
const ENTRY_BYTES = 1_000_000;
const OVERHEAD_BYTES = 12;

/** Scripts in which a space does not mark where each word ends. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
/** Both databases keep this inside a word, unlike a dot or a comma. */
const DECIMAL_MARK = '·';

const UNSPACED_RUN = new RegExp(`${UNSPACED}+`, 'gu');
const SPACED_WORD = new RegExp(String.raw`(?:[\p{L}\p{M}\p{N}]|(?<=\d)${DECIMAL_MARK})+`, 'gu');
/** A number in any country's style. A dot or a comma before exactly three digits is taken to group thousands. */
const NUMBER = /(?<!\d[.,]?)([1-9]\d{0,2}(?:,\d\d)*(?:[., ]\d{3})+|\d+)(?:[.,](\d+))?(?![.,]?\d)/g;
const SPACE_IN_NUMBER = /(?<=\d) (?=\d{3})/g;
const DIGITS_AFTER_LETTERS = /(?<=\p{L})\d.*/u;

const shorten = (word: string): string =>
  word.length > WORD_CHARACTERS ? Array.from(word).slice(0, WORD_CHARACTERS).join('') : word;

function spacedWordsOf(folded: string, leastDecimals: number): string[] {
  const plain = folded.replace(UNSPACED_RUN, '\n').replace(NUMBER, (_number, whole: string, decimals?: string) => {
    const digits = whole.replace(/\D/g, '');
    return decimals === undefined ? digits : digits + DECIMAL_MARK + decimals.padEnd(leastDecimals, '0');
  });
  return plain.match(SPACED_WORD)?.map(shorten) ?? [];
}

/** For each run of an unspaced script, every character together with the next. The last one stands alone. */
function pairsOf(folded: string): string[][] {
  return (folded.match(UNSPACED_RUN) ?? []).map((run) =>
    Array.from(run).map((character, index, all) => character + (all[index + 1] ?? '')),
  );
}

/** Folding takes Korean syllables and voiced kana apart, so they are put together again. */
const fold = (text: string): string => foldForSearch(text).normalize('NFC');

/** What a search asks for. A record matches when each of these starts one of its words. */
export function typedWords(typed: string): string[] {
  const folded = fold(typed);
  const pairs = pairsOf(folded).flatMap((run) => (run.length > 1 ? run.slice(0, -1) : run));
  return [...new Set([...spacedWordsOf(folded, 0), ...pairs])];
}

function* storedWordsOf(text: string): Generator<string> {
  const folded = fold(text);
  // "12 345" may be one number or two.
  for (const reading of new Set([folded, folded.replace(SPACE_IN_NUMBER, '\n')])) {
    for (const word of spacedWordsOf(reading, 2)) {
      yield word;
      // "INV00412" is also found by its number.
      yield* DIGITS_AFTER_LETTERS.exec(word) ?? [];
    }
  }
  yield* pairsOf(folded).flat();
}

/** The different words of these texts, each after a space. */
export function entryWords(texts: readonly string[]): string {
  const words = new Set(['']);
  let bytes = 0;
  for (const text of texts) {
    for (const word of storedWordsOf(text)) {
      if (!words.has(word)) bytes += Buffer.byteLength(word) + OVERHEAD_BYTES;
      if (bytes > ENTRY_BYTES) return [...words].join(' ');
      words.add(word);
    }
  }
  return [...words].join(' ');
}
