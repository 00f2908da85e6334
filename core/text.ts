/** Length as people count it: an emoji is one character, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function checkLength(text: string, limit: number): string | undefined {
  const fits = text.length <= limit || countCodePoints(text) <= limit;
  return fits ? undefined : `Use at most ${limit.toLocaleString('en')} characters.`;
}

/** The form in which text is compared when searching: letter case and accents do not count. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** "1 file", "2 files". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
