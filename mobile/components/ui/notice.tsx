import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const noticeIcons = {
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
} as const;

export interface NoticeProps {
  tone?: keyof typeof noticeIcons;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A tinted message that stays on the page. */
export function Notice({ tone = 'info', icon, title, message, action, children }: NoticeProps): ReactElement {
  const colors = usePalette();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? noticeIcons[tone]} size={20} color={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text variant="small">{message}</Text>}
        {children}
        {action && (
          <Button
            {...action}
            size="small"
            variant="outline"
            style={[styles.action, { backgroundColor: colors.surface }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', minWidth: 96, marginTop: space.sm },
});
