import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { Glyph, GLYPHS, type GlyphProps } from './glyph';

export type IconName = GlyphProps['name'];

export function isIconName(name: string | undefined): name is IconName {
  return name !== undefined && Object.hasOwn(GLYPHS, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[color]} />;
}
