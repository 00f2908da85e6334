import { findSeparators, isUnreadableNumber, writeTypedNumber, type TypedNumber } from './typed-numbers';

/**
 * A number's text while it is being edited. It is never rewritten, which would move the caret and break off an IME's
 * composition. Edits leave the app's own thousands separators in odd places, where one could pass for a decimal mark,
 * so their places are followed and they are passed over in reading.
 */
export interface NumberEdit {
  text: string;
  /** The places of the separators that the app wrote and the user has left in. */
  separators: number[];
  /** After a paste or a cut, what looks like the app's separator may be the user's own decimal mark. */
  isKeyByKey: boolean;
}

export function startNumberEdit(value: unknown, locale: string): NumberEdit {
  const text = writeTypedNumber(value, locale);
  return { text, separators: isUnreadableNumber(value) ? [] : findSeparators(text, locale), isKeyByKey: true };
}

export function continueNumberEdit({ text: old, separators, isKeyByKey }: NumberEdit, text: string): NumberEdit {
  const shorter = Math.min(old.length, text.length);
  let [sameAtStart, sameAtEnd] = [0, 0];
  while (sameAtStart < shorter && old[sameAtStart] === text[sameAtStart]) sameAtStart++;
  while (sameAtStart + sameAtEnd < shorter && old.at(-1 - sameAtEnd) === text.at(-1 - sameAtEnd)) sameAtEnd++;

  const before = separators.filter((at) => at < sameAtStart);
  const after = separators.filter((at) => at >= old.length - sameAtEnd).map((at) => at + text.length - old.length);
  const changedLength = Math.max(old.length, text.length) - sameAtStart - sameAtEnd;
  return { text, separators: [...before, ...after], isKeyByKey: isKeyByKey && changedLength <= 1 };
}

export function readNumberEdit(
  { text, separators, isKeyByKey }: NumberEdit,
  read: (text: string) => TypedNumber,
): TypedNumber {
  const asShown = read(text);
  if (separators.length === 0) return asShown;

  const ungrouped = read(
    text
      .split('')
      .filter((_, at) => !separators.includes(at))
      .join(''),
  );
  if (isUnreadableNumber(ungrouped)) return asShown;
  const isCertain = isKeyByKey || isUnreadableNumber(asShown) || asShown === ungrouped;
  return isCertain ? ungrouped : { typed: text, problem: 'ambiguous' };
}
