import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 44, round }: IconTileProps): ReactElement {
  const colors = usePalette();
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.md };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
