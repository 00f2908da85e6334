import { expect, test } from 'vitest';
import { normalizeValue, textShapeOf } from '..';

const text = (settings): any => ({ key: 'text', label: 'Text', type: 'text', ...settings });

test('a phone number, an IBAN and a pattern take the digits of an Arabic or a Persian keypad', () => {
  expect(normalizeValue(text({ format: 'phone' }), '+٢٠ ١٠١٢٣٤٥٦٧٨')).toBe('+20 1012345678');
  expect(normalizeValue(text({ format: 'iban' }), 'NO۹۳ ۸۶۰۱ ۱۱۱۷ ۹۴۷')).toBe('NO9386011117947');
  expect(textShapeOf(text({ mask: '##-##' }))?.complete?.('١٢٣٤')).toBe('12-34');
});
