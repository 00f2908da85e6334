import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function EmptyState({ icon, message, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.block}>
      <Icon name={icon} size={48} color="outline" />
      <Text variant="label" color="secondary" centered>
        {message}
      </Text>
      {!!hint && (
        <Text variant="small" color="muted" centered>
          {hint}
        </Text>
      )}
      {action && <Button {...action} variant="tinted" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: space.hero,
  },
  action: { minWidth: 160, marginTop: space.sm },
});
