import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export function isIconName(name: string | undefined): name is IconName {
  return name !== undefined && Object.hasOwn(MaterialIcons.glyphMap, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
