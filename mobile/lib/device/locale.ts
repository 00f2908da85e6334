import { getLocales } from 'expo-localization';

import { usableLanguageTag } from './language-tag';

const [{ languageTag, decimalSeparator }] = getLocales();

/** On iOS the number format is a setting of its own, and the keypad follows it, not the language. */
function withKeypadMarks(tag: string): string {
  if (!decimalSeparator || new Intl.NumberFormat(tag).format(0.5).includes(decimalSeparator)) return tag;
  return decimalSeparator === ',' ? 'en-DE' : 'en';
}

/** A BCP 47 tag that types and shows numbers as the device does. */
export const locale = withKeypadMarks(usableLanguageTag(languageTag));
