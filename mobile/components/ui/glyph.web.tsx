import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { GlyphProps } from './glyph';

/** One element in place of the library's four components, since a long form shows hundreds of icons. The page declares the font. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const font = `${size}px/1 ${MaterialIcons.getFontFamily()}`;
  return (
    <span
      aria-hidden
      style={{ position: 'relative', flex: 'none', width: size, height: size, font, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(MaterialIcons.glyphMap[name] as number)}
    </span>
  );
}
