/** Length as people count it: an emoji is one character, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function checkLength(text: string, limit: number): string | undefined {
  const fits = text.length <= limit || countCodePoints(text) <= limit;
  return fits ? undefined : `Use at most ${limit.toLocaleString('en')} characters.`;
}

/** What draws nothing: joiners, direction marks, fillers and the blank Braille cell. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Whether the text shows nothing, since it has only spaces, control codes and invisible characters. */
export function isBlankText(text: string): boolean {
  return !/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

/** The text without its outer spaces, or "" if it shows nothing. Joiners stay, since words and emoji need them. */
export function trimText(text: string): string {
  return isBlankText(text) ? '' : text.trim();
}

/** What is left of a text to compare. Letter case, outer spaces, invisible characters and a quote's curl are not. */
export function comparableText(text: string): string {
  const plain = text.replace(INVISIBLE, '').normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”„]/g, '"').trim();
  // Going through both cases makes ß match SS and ς match σ. A Turkish İ leaves a dot behind in lower case.
  return plain.toLowerCase().replaceAll('i\u0307', 'i').toUpperCase();
}

/** Whether two texts say the same. Accents count. */
export function isSameText(a: string, b: string): boolean {
  return comparableText(a) === comparableText(b);
}

const spellingsByTexts = new WeakMap<readonly string[], Map<string, string>>();

/** The one of `texts` that says the same. They are folded only once, since a form's rules may ask thousands of times. */
export function findSameText(texts: readonly string[], text: string): string | undefined {
  let spellings = spellingsByTexts.get(texts);
  if (!spellings) spellingsByTexts.set(texts, (spellings = new Map(texts.map((one) => [comparableText(one), one]))));
  return spellings.get(comparableText(text));
}

/** "1 file", "2 files". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "set_aside" as "Set aside". */
export function wordsOfCode(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
}

/** The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits that phone keypads offer. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** A keypad may offer no other digits than its own script's. */
export function withAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\u0660-\u1049]/g, (character) => {
    const digit = ZEROS.map((zero) => character.charCodeAt(0) - zero).find((offset) => offset >= 0 && offset <= 9);
    return digit === undefined ? character : String(digit);
  });
}
