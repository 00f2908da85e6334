import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const colors = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
