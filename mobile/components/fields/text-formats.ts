import { withFallback, wordsOfCode, type Field, type TextFormat } from '@form-approval/core';
import type { TextInputProps } from 'react-native';

interface FormatParts {
  /** What the Builder calls it. */
  name: string;
  keypad?: TextInputProps;
  /** Where a tap on the value leads. */
  link?: (text: string) => string;
}

const VERBATIM: TextInputProps = { autoCorrect: false, spellCheck: false, autoCapitalize: 'none' };
const CODE: TextInputProps = { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' };

export const FORMAT_PARTS = withFallback<TextFormat, FormatParts>(
  {
    email: {
      name: 'E-mail address',
      keypad: { ...VERBATIM, inputMode: 'email' },
      link: (address) => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`,
    },
    phone: {
      name: 'Phone number',
      keypad: { ...VERBATIM, inputMode: 'tel' },
      // The 0 in "+44 (0)20" is dialled only without the country's code.
      link: (number) => `tel:${number.replace(/(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '')}`,
    },
    url: { name: 'Link', keypad: { ...VERBATIM, inputMode: 'url' }, link: (url) => url },
    iban: { name: 'IBAN', keypad: CODE },
  },
  (format) => ({ name: wordsOfCode(format) }),
);

/** A mask with no letters gets the number pad, since the app puts in the characters between the digits. */
export function keypadFor({ format, mask }: Field): TextInputProps | undefined {
  if (format) return FORMAT_PARTS[format].keypad;
  if (!mask) return undefined;
  return mask.includes('A') ? CODE : { ...VERBATIM, autoComplete: 'off', inputMode: 'numeric' };
}

export function linkFor({ format }: Field, text: string): string | undefined {
  return format && FORMAT_PARTS[format].link?.(text);
}
