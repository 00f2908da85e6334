import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import type { ReactElement } from 'react';

import type { GlyphProps } from './glyph';

export { GLYPHS };

/** One element in place of the library's four components, since a long form shows hundreds of icons. The page declares the font. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const font = `${size}px/1 material`;
  return (
    <span
      aria-hidden
      style={{ position: 'relative', flex: 'none', width: size, height: size, font, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </span>
  );
}
