import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from './text';

export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="strong"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
