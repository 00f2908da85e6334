const APOSTROPHES = /['`´ʻʼ‘’′＇]/g;
/** Accents, the vowel signs of Hebrew and Arabic, and characters that show nothing. */
const MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]|\p{Cf}/gu;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which text is compared when searching: letter case, accents and apostrophes do not count. */
export function foldForSearch(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(MARKS, '')
    .toLowerCase()
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .trim();
}

export interface TextSearch {
  matches: (text: string) => boolean;
  /** For text that is searched often, and so is kept as `foldForSearch` gave it. */
  matchesFolded: (folded: string) => boolean;
  /** Every match holds it, so an index can start from it. It is folded too. */
  longestWord: string;
}

/** A text matches when it holds each of the typed words, whole or as part of a longer one, in any order. */
export function searchFor(typed: string): TextSearch {
  const words = foldForSearch(typed).split(/[\s,\-\u2010-\u2015]+/);
  const matchesFolded = (folded: string): boolean => words.every((word) => folded.includes(word));
  const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest));
  return { longestWord, matchesFolded, matches: (text) => matchesFolded(foldForSearch(text)) };
}

/** Makes a search that folds each list only once, which keeps it quick among thousands of items. */
export function searchAmong<Item>(
  textOf: (item: Item) => string,
): <One extends Item>(items: readonly One[], typed: string) => readonly One[] {
  const foldedByList = new WeakMap<readonly Item[], string[]>();
  return (items, typed) => {
    const folded = foldedByList.get(items) ?? items.map((item) => foldForSearch(textOf(item)));
    foldedByList.set(items, folded);
    const { matchesFolded } = searchFor(typed);
    return items.filter((_, index) => matchesFolded(folded[index] ?? ''));
  };
}
