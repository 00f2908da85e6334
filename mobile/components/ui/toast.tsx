import { createRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type Toasts from 'react-native-toast-notifications';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { noticeIcons } from './notice';
import { Text } from './text';
import { ToastStack } from './toast-stack';
import { Touchable } from './touchable';

type ToastTone = keyof typeof noticeIcons;

interface ToastOptions {
  tone?: ToastTone;
  title?: string;
  onPress?: () => void;
}

const stack = createRef<Toasts>();

/** A short message at the top of the screen. It replaces the one before it. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const needsTime = options.tone === 'danger' || options.onPress;
  stack.current?.hideAll();
  stack.current?.show(<ToastCard message={message} {...options} />, { duration: needsTime ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToasts(): void {
  stack.current?.hideAll();
}

export function ToastHost(): ReactElement {
  // Clear of the header, whose buttons must stay in reach.
  return <ToastStack ref={stack} offset={size.touch + space.lg} />;
}

function ToastCard({ message, tone = 'success', title, onPress }: ToastOptions & { message: string }): ReactElement {
  const styles = useStyles();
  const card = (
    <View role="status" style={styles.card}>
      <Icon name={noticeIcons[tone]} size={22} color={tone} />
      <View style={styles.words}>
        {!!title && <Text variant="smallStrong">{title}</Text>}
        <Text variant="small">{message}</Text>
      </View>
    </View>
  );
  if (!onPress) return card;
  return (
    <Touchable
      aria-label={title ? `${title}. ${message}` : message}
      onPress={() => {
        hideToasts();
        onPress();
      }}
    >
      {card}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.raised,
    boxShadow: '0 4px 8px rgba(0, 0, 0, 0.16)',
  },
  words: { flexShrink: 1 },
}));
