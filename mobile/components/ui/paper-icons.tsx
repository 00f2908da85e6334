import type { ReactElement } from 'react';

import { Glyph, type GlyphProps } from './glyph';

const COUNTERPARTS = { 'checkbox-marked': 'check-box', 'checkbox-blank-outline': 'check-box-outline-blank' } as const;

type PaperIconProps = Omit<GlyphProps, 'name'> & { name: keyof typeof COUNTERPARTS };

/** Metro gives Paper this in place of its own icon set, whose font is over a megabyte. */
export default function PaperIcon({ name, size, color }: PaperIconProps): ReactElement {
  return <Glyph name={COUNTERPARTS[name]} size={size} color={color} />;
}
